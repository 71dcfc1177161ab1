export const SAME_ENTRY = '';
