// Readings from the health store are there already, and a CSV file's entries were written by the old phone.
const QUEUE_NEW_SAMPLES = `
  INSERT OR IGNORE INTO health_samples (entry_id, kind)
  SELECT NEW.id, kind FROM settings, (
    SELECT 'glucose' AS kind WHERE NEW.glucose_mgdl IS NOT NULL AND NEW.source = 'manual'
    UNION ALL SELECT 'carbs' WHERE NEW.carbs_g IS NOT NULL
    UNION ALL SELECT 'insulin' WHERE NEW.insulin_units IS NOT NULL
  ) WHERE health_write = 1;`;

const sampled = (row: 'OLD' | 'NEW'): string =>
  `(${row}.at_ms, ${row}.glucose_mgdl, ${row}.context, ${row}.carbs_g, ${row}.insulin_units, ${row}.medication_id)`;

// Triggers note what the health store is owed in the entry's own transaction, so none of it can be lost.
export const HEALTH_TABLES = `
CREATE TABLE health_samples (
  entry_id TEXT NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('glucose', 'carbs', 'insulin')),
  -- Changes that the store has yet to see.
  pending INTEGER NOT NULL DEFAULT 1 CHECK (pending >= 0),
  failures INTEGER NOT NULL DEFAULT 0,
  is_written INTEGER NOT NULL DEFAULT 0 CHECK (is_written IN (0, 1)),
  PRIMARY KEY (entry_id, kind)
) STRICT, WITHOUT ROWID;
CREATE INDEX pending_samples ON health_samples (failures) WHERE pending > 0;

CREATE TRIGGER health_entry_added AFTER INSERT ON entries WHEN NEW.source = 'manual'
BEGIN ${QUEUE_NEW_SAMPLES} END;

CREATE TRIGGER health_entry_edited AFTER UPDATE ON entries
WHEN NEW.source <> 'csv' AND ${sampled('OLD')} IS NOT ${sampled('NEW')}
BEGIN
  UPDATE health_samples SET pending = pending + 1 WHERE entry_id = NEW.id;
  ${QUEUE_NEW_SAMPLES}
END;

CREATE TRIGGER health_entry_purged AFTER DELETE ON entries
BEGIN
  UPDATE health_samples SET pending = pending + 1 WHERE entry_id = OLD.id;
END;

CREATE TRIGGER health_insulin_kind_changed AFTER UPDATE OF kind ON medications WHEN OLD.kind <> NEW.kind
BEGIN
  UPDATE health_samples SET pending = pending + 1
  WHERE kind = 'insulin' AND entry_id IN (SELECT id FROM entries WHERE medication_id = NEW.id);
END;

-- When imported readings that the user deleted or corrected were taken. The time also stops the copy that
-- a second app holds under another id, and it keeps no deleted value.
CREATE TABLE dismissed_readings (at_second INTEGER PRIMARY KEY) STRICT;

CREATE TRIGGER imported_reading_dismissed AFTER UPDATE OF at_ms, glucose_mgdl, deleted_at ON entries
WHEN OLD.source <> 'manual' AND OLD.glucose_mgdl IS NOT NULL
BEGIN
  INSERT OR IGNORE INTO dismissed_readings VALUES (OLD.at_ms / 1000);
END;
`;
