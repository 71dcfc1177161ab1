export const DRAFT = '';
