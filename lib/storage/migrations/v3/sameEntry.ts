const COLUMNS = 'entry_id, source, at_ms, offset_min, part, amount, medication_id, is_deleted';

// Each of a row's values before an update: its part, amount and insulin, and whether the update changes it.
const OLD_NUMBERS = `
  SELECT 'reading', OLD.glucose_mgdl, '', OLD.glucose_mgdl IS NOT NEW.glucose_mgdl UNION ALL
  SELECT 'carbs', OLD.carbs_g, '', OLD.carbs_g IS NOT NEW.carbs_g UNION ALL
  SELECT 'dose', OLD.insulin_units, OLD.medication_id,
    (OLD.insulin_units, OLD.medication_id) IS NOT (NEW.insulin_units, NEW.medication_id) UNION ALL`;
const OLD_NOTE = " SELECT 'note', nullif(length(OLD.note), 0), '', OLD.note <> NEW.note";

/** Only the user's edits raise `updated_at`, so what an import fills in is not recorded. Undo forgets a delete. */
const keepFormerValues = (table: string, source: string, values: string): string => `
CREATE TRIGGER ${table}_changed AFTER UPDATE OF deleted_at, updated_at ON ${table}
WHEN coalesce(OLD.deleted_at, NEW.deleted_at) IS NOT NULL OR NEW.updated_at > OLD.updated_at
BEGIN
  DELETE FROM former_values WHERE entry_id = OLD.id AND is_deleted;
  INSERT INTO former_values (${COLUMNS})
  SELECT OLD.id, ${source}, OLD.at_ms, OLD.offset_min, part, amount, insulin, NEW.deleted_at IS NOT NULL
  FROM (WITH was (part, amount, insulin, is_changed) AS (${values}) SELECT * FROM was)
  WHERE amount IS NOT NULL AND (is_changed OR NEW.at_ms <> OLD.at_ms OR NEW.deleted_at IS NOT NULL)
  ON CONFLICT DO UPDATE SET is_deleted = excluded.is_deleted;
END;`;

/** A diary note has no source, but only an import's ids have a dot. */
const noteSource = (id: string): string => `iif(instr(${id}, '.'), 'csv', 'manual')`;

const FORMER_VALUES = `
-- What the user edited away or deleted, so that no import brings it back. An id with no live row is deleted.
CREATE TABLE former_values (
  entry_id TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('csv', 'health', 'manual')),
  at_ms INTEGER NOT NULL,
  offset_min INTEGER NOT NULL,
  part TEXT NOT NULL CHECK (part IN ('reading', 'carbs', 'dose', 'note')),
  -- In mg/dL, grams or units. Of a note only the length is kept. A reading or a note of 0 was not recorded.
  amount REAL NOT NULL,
  -- Empty except for a dose, since a unique key takes no two nulls as equal.
  medication_id TEXT NOT NULL,
  -- The value went with its whole row. A repair tells a deleted row from a lost one by this.
  is_deleted INTEGER NOT NULL CHECK (is_deleted IN (0, 1)),
  local_day INTEGER GENERATED ALWAYS AS ((at_ms + offset_min * 60000) / 86400000) STORED,
  UNIQUE (entry_id, part, at_ms, amount, medication_id)
) STRICT;
CREATE INDEX former_values_by_day ON former_values (local_day);

${keepFormerValues('entries', 'OLD.source', OLD_NUMBERS + OLD_NOTE)}
${keepFormerValues('diary_notes', noteSource('OLD.id'), OLD_NOTE)}`;

const earlierValues = (part: string, column: string, insulin = "''"): string => `
INSERT OR IGNORE INTO former_values (${COLUMNS})
SELECT id, source, was.at_ms, offset_min, '${part}', was.${column}, ${insulin}, 0
FROM earlier_values AS was CROSS JOIN entries ON seq = entry_seq
WHERE was.${column} IS NOT NULL AND (was.at_ms, was.${column}, ${insulin})
  IS NOT (entries.at_ms, entries.${column}, ${insulin.replace('was.', 'entries.')});`;

const WEEK_MS = 7 * 86_400_000;

// Format 2 also dismissed a reading that only got a note, or whose delete or import was undone. A true dismissal
// has no reading left at its second, and has imported readings around it.
const CARRY_OVER = `
DROP TRIGGER imported_reading_dismissed;
DROP TRIGGER earlier_values_kept;
DROP TRIGGER earlier_values_purged;

-- Sets the new triggers off for rows that are deleted but not yet purged.
UPDATE entries SET deleted_at = deleted_at WHERE deleted_at IS NOT NULL;
UPDATE diary_notes SET deleted_at = deleted_at WHERE deleted_at IS NOT NULL;
${earlierValues('reading', 'glucose_mgdl')}
${earlierValues('carbs', 'carbs_g')}
${earlierValues('dose', 'insulin_units', 'was.medication_id')}

INSERT INTO former_values (${COLUMNS})
SELECT id, ${noteSource('id')}, at_ms, offset_min, 'note', 0, '', 0 FROM diary_notes WHERE updated_at > created_at;

INSERT OR IGNORE INTO former_values (${COLUMNS})
SELECT 'dismissed-' || at_second, 'csv', at_second * 1000, (
    SELECT offset_min FROM entries INDEXED BY readings_by_time
    WHERE deleted_at IS NULL AND glucose_mgdl IS NOT NULL AND source <> 'manual'
      AND at_ms BETWEEN at_second * 1000 - ${WEEK_MS} AND at_second * 1000 + ${WEEK_MS}
  ), 'reading', 0, '', 1
FROM dismissed_readings
WHERE NOT EXISTS (
    SELECT 1 FROM entries INDEXED BY readings_by_time
    WHERE deleted_at IS NULL AND glucose_mgdl IS NOT NULL AND source <> 'manual' AND NOT is_duplicate
      AND at_ms BETWEEN at_second * 1000 AND at_second * 1000 + 999
  )
  AND at_second NOT IN (SELECT at_ms / 1000 FROM former_values WHERE part = 'reading' AND source <> 'manual');

DROP TABLE dismissed_readings;
DROP TABLE earlier_values;`;

const IS_OTHER_SIDE = `(near.glucose_mgdl < 70, near.glucose_mgdl < 54)
  <> (hidden.glucose_mgdl < 70, hidden.glucose_mgdl < 54)`;

const hasReadingNear = (condition: string): string => `EXISTS (
    SELECT 1 FROM entries AS near INDEXED BY readings_by_time
    WHERE near.deleted_at IS NULL AND near.glucose_mgdl IS NOT NULL
      AND near.at_ms BETWEEN hidden.at_ms - 59999 AND hidden.at_ms + 59999
      AND abs(near.glucose_mgdl - hidden.glucose_mgdl) <= 2 AND ${condition}
  )`;

// Format 2 took a 69 for a copy of a 71. Of several hidden on one side of a limit, the first is shown.
const SHOW_HIDDEN_LOWS = `
UPDATE entries SET is_duplicate = 0 WHERE seq IN (
  SELECT seq FROM entries AS hidden INDEXED BY readings_by_time
  WHERE deleted_at IS NULL AND glucose_mgdl IS NOT NULL AND is_duplicate AND ${hasReadingNear(IS_OTHER_SIDE)}
    AND NOT ${hasReadingNear(`NOT ${IS_OTHER_SIDE} AND (NOT near.is_duplicate OR near.seq < hidden.seq)`)}
);`;

// An insulin that format 2 renamed or archived counts as edited, earlier than any edit from now on.
const INSULIN_EDITS = `
-- -1 marks an insulin whose name and kind were lost to damage, so that any backup's version is later.
ALTER TABLE medications ADD COLUMN edited_at INTEGER NOT NULL DEFAULT 0;
UPDATE medications SET edited_at = iif(
  kind = 'rapid' AND (name GLOB 'Unknown insulin [0-9]*' OR name GLOB 'Неизвестный инсулин [0-9]*'),
  -1,
  archived + (SELECT count(name) FROM earlier_names WHERE medication_id = medications.id)
);
DROP TRIGGER earlier_name_kept;
DROP TRIGGER earlier_names_dropped;
DROP TABLE earlier_names;

CREATE TRIGGER medication_edited AFTER UPDATE OF name, kind, archived ON medications
WHEN NEW.edited_at = OLD.edited_at AND (NEW.name, NEW.kind, NEW.archived) <> (OLD.name, OLD.kind, OLD.archived)
BEGIN
  UPDATE medications SET edited_at = max(CAST(unixepoch('subsec') * 1000 AS INTEGER), OLD.edited_at + 1)
  WHERE id = NEW.id;
END;`;

// Format 2 counted a filled-in note or context as an edit.
const IMPORT_UNDO = `
ALTER TABLE import_changes RENAME TO old_import_changes;

-- The fields of a row before an import changed it, as JSON.
CREATE TABLE import_changes (
  import_id TEXT NOT NULL REFERENCES imports (id) ON DELETE CASCADE,
  entry_id TEXT NOT NULL,
  before TEXT NOT NULL CHECK (json_valid(before)),
  PRIMARY KEY (entry_id, import_id)
) STRICT;

INSERT INTO import_changes
SELECT import_id, entry_id,
  json_object('context', iif(had_context, context, NULL), 'note', iif(had_note, note, ''), 'updatedAt', updated_before)
FROM old_import_changes JOIN entries ON id = entry_id WHERE updated_at = updated_after;

UPDATE entries SET updated_at = updated_before FROM old_import_changes
WHERE id = entry_id AND updated_at = updated_after;
DROP TABLE old_import_changes;

-- A repair must not bring these back from a copy that is older than the undo.
CREATE TABLE undone_imports (id TEXT PRIMARY KEY) STRICT;`;

export const SAME_ENTRY = [FORMER_VALUES, CARRY_OVER, SHOW_HIDDEN_LOWS, INSULIN_EDITS, IMPORT_UNDO].join(
  '\n',
);
