export const BACKUP = '';
