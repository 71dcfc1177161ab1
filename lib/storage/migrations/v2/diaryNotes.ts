// A table of their own keeps diary notes out of every figure, reminder and health sample.
export const DIARY_NOTES = `
CREATE TABLE diary_notes (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  at_ms INTEGER NOT NULL CHECK (at_ms >= 86400000),
  offset_min INTEGER NOT NULL CHECK (offset_min BETWEEN -1080 AND 1080),
  note TEXT NOT NULL CHECK (length(note) BETWEEN 1 AND 500),
  note_folded TEXT NOT NULL,
  note_tags TEXT NOT NULL,
  deleted_at INTEGER,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  local_day INTEGER GENERATED ALWAYS AS ((at_ms + offset_min * 60000) / 86400000) STORED
) STRICT;
CREATE INDEX diary_notes_by_time ON diary_notes (at_ms) WHERE deleted_at IS NULL;
CREATE INDEX diary_notes_by_day ON diary_notes (local_day, at_ms) WHERE deleted_at IS NULL;
CREATE INDEX deleted_diary_notes ON diary_notes (deleted_at) WHERE deleted_at IS NOT NULL;
`;
