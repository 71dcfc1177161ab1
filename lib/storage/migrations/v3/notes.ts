export const NOTES = '';
