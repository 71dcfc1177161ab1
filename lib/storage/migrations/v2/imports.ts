// Each import gave its ids one prefix. The health store has no such mark for the app that wrote a reading, so
// there two are twins only if they are closer than a one-minute sensor's own readings ever are.
const MARK_DUPLICATES = `
ALTER TABLE entries ADD COLUMN is_duplicate INTEGER NOT NULL DEFAULT 0;

WITH close_pairs (one_seq, other_seq, gap_ms) AS MATERIALIZED (
  SELECT one.seq, other.seq, other.at_ms - one.at_ms
  FROM entries AS one INDEXED BY readings_by_time CROSS JOIN entries AS other INDEXED BY readings_by_time
  WHERE one.deleted_at IS NULL AND one.glucose_mgdl IS NOT NULL
    AND other.deleted_at IS NULL AND other.glucose_mgdl IS NOT NULL
    AND other.at_ms BETWEEN one.at_ms AND one.at_ms + 59999 AND other.seq <> one.seq
    AND abs(other.glucose_mgdl - one.glucose_mgdl) <= 2
)
UPDATE entries SET is_duplicate = 1 WHERE seq IN (
  -- The one with a note or context counts, or else the one that came first.
  SELECT iif(later.is_bare, later.seq, earlier.seq)
  FROM close_pairs
    CROSS JOIN entries AS earlier ON earlier.seq = min(one_seq, other_seq)
    CROSS JOIN entries AS later ON later.seq = max(one_seq, other_seq)
  WHERE earlier.source <> 'manual' AND later.source <> 'manual' AND (earlier.is_bare OR later.is_bare)
    AND iif(
      earlier.source = 'health' AND later.source = 'health',
      gap_ms < 50000,
      earlier.source <> later.source
        OR substr(earlier.id, 1, instr(earlier.id, '.')) <> substr(later.id, 1, instr(later.id, '.'))
    )
);`;

// An older export names an insulin as it was then. Version 1 kept no such history, which a null name stands for.
const EARLIER_NAMES = `
CREATE TABLE earlier_names (medication_id TEXT NOT NULL, name TEXT, kind TEXT) STRICT;
INSERT INTO earlier_names (medication_id) SELECT id FROM medications;

CREATE TRIGGER earlier_name_kept AFTER UPDATE ON medications WHEN (OLD.name, OLD.kind) <> (NEW.name, NEW.kind)
BEGIN
  INSERT INTO earlier_names VALUES (OLD.id, OLD.name, OLD.kind);
END;

CREATE TRIGGER earlier_names_dropped AFTER DELETE ON medications
BEGIN
  DELETE FROM earlier_names WHERE medication_id = OLD.id;
END;`;

const IMPORT_TABLES = `
-- The last import, and any that is under way. What it adds has an id that starts with its own and a dot.
CREATE TABLE imports (
  id TEXT NOT NULL UNIQUE,
  at_ms INTEGER NOT NULL,
  added INTEGER NOT NULL DEFAULT 0,
  -- Also 0 from the start of an undo. The app takes such an import back before it shows the diary.
  is_whole INTEGER NOT NULL DEFAULT 0 CHECK (is_whole IN (0, 1))
) STRICT;

-- What an entry held before an import gave it a note or context.
CREATE TABLE import_changes (
  import_id TEXT NOT NULL REFERENCES imports (id) ON DELETE CASCADE,
  entry_id TEXT NOT NULL,
  had_context INTEGER NOT NULL,
  had_note INTEGER NOT NULL,
  updated_before INTEGER NOT NULL,
  updated_after INTEGER NOT NULL,
  PRIMARY KEY (import_id, entry_id)
) STRICT;

CREATE TABLE import_answers (
  header TEXT PRIMARY KEY,
  answers TEXT NOT NULL CHECK (json_valid(answers))
) STRICT;`;

export const IMPORTS = [MARK_DUPLICATES, EARLIER_NAMES, IMPORT_TABLES].join('\n');
