export const BACKUP = `
CREATE TABLE backup_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  last_backup_at INTEGER,
  put_off_at INTEGER,
  folder TEXT,
  sent TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(sent)),
  changes_since_backup INTEGER NOT NULL DEFAULT 0
) STRICT;
INSERT INTO backup_state (id) VALUES (1);

-- Until this is set, set-up suggests the region's targets in place of the stored default.
ALTER TABLE settings ADD COLUMN targets_chosen INTEGER NOT NULL DEFAULT 0 CHECK (targets_chosen IN (0, 1));
`;
