export const TARGETS = '';
