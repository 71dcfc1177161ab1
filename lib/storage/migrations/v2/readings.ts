export const READINGS = '';
