export const REPORT = '';
