export const ENTRY_TABLES = `
CREATE TABLE entries (
  -- Above every other at its insert, so it breaks ties in time by order of creation. A purge can free it.
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  at_ms INTEGER NOT NULL CHECK (at_ms >= 86400000),
  offset_min INTEGER NOT NULL CHECK (offset_min BETWEEN -1080 AND 1080),
  glucose_mgdl INTEGER CHECK (glucose_mgdl BETWEEN 20 AND 600),
  context TEXT CHECK (
    context IS NULL OR context IN ('fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'night', 'other')
  ),
  carbs_g REAL CHECK (carbs_g BETWEEN 0 AND 500),
  insulin_units REAL CHECK (insulin_units BETWEEN 0.5 AND 100),
  medication_id TEXT REFERENCES medications (id),
  note TEXT NOT NULL CHECK (length(note) <= 500),
  -- For search: the note without case or accents, and its folded tags as ' #one #two '.
  note_folded TEXT NOT NULL,
  note_tags TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source = 'csv' OR source = 'health' OR source = 'manual'),
  external_id TEXT,
  deleted_at INTEGER,
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  local_day INTEGER GENERATED ALWAYS AS ((at_ms + offset_min * 60000) / 86400000) STORED,
  -- An imported reading with nothing else to it. Enough of them in a day are sensor readings.
  is_bare INTEGER GENERATED ALWAYS AS (
    source <> 'manual' AND context IS NULL AND carbs_g IS NULL AND insulin_units IS NULL AND note = ''
  ) STORED,
  CHECK (coalesce(glucose_mgdl, carbs_g, insulin_units) IS NOT NULL),
  CHECK ((insulin_units IS NULL) = (medication_id IS NULL))
) STRICT;

-- A partial index serves only the queries that repeat its condition.
CREATE INDEX entries_by_day ON entries (local_day, at_ms) WHERE deleted_at IS NULL;
CREATE INDEX readings_by_time ON entries (at_ms, seq, offset_min, glucose_mgdl)
  WHERE deleted_at IS NULL AND glucose_mgdl IS NOT NULL;
CREATE INDEX logged_by_time ON entries (at_ms) WHERE deleted_at IS NULL AND is_bare = 0;
CREATE INDEX tagged_by_time ON entries (at_ms) WHERE deleted_at IS NULL AND note_tags <> '';
CREATE INDEX doses_by_medication ON entries (medication_id, at_ms) WHERE medication_id IS NOT NULL;
CREATE INDEX deleted_entries ON entries (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE UNIQUE INDEX entries_by_external_id ON entries (external_id) WHERE external_id IS NOT NULL;

CREATE TABLE editor_draft (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  draft TEXT NOT NULL CHECK (json_valid(draft)),
  changed_at INTEGER NOT NULL
) STRICT;
`;
