export const IMPORTS = `
-- A sensor reading that version 1 also stored by another route. It is kept, and is in no figure.
ALTER TABLE entries ADD COLUMN is_duplicate INTEGER NOT NULL DEFAULT 0;
`;
