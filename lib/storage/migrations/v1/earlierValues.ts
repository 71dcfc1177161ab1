const COLUMNS = ['at_ms', 'glucose_mgdl', 'carbs_g', 'insulin_units', 'medication_id'];

const valuesOf = (row: 'OLD' | 'NEW'): string => COLUMNS.map((column) => `${row}.${column}`).join(', ');

// What entries held before each edit. An older export still has those values, and must not import as new entries.
export const EARLIER_VALUES = `
CREATE TABLE earlier_values (
  entry_seq INTEGER NOT NULL,
  at_ms INTEGER NOT NULL,
  glucose_mgdl INTEGER,
  carbs_g REAL,
  insulin_units REAL,
  medication_id TEXT
) STRICT;
CREATE INDEX earlier_values_by_time ON earlier_values (at_ms);
CREATE INDEX earlier_values_by_entry ON earlier_values (entry_seq);

CREATE TRIGGER earlier_values_kept AFTER UPDATE ON entries WHEN (${valuesOf('OLD')}) IS NOT (${valuesOf('NEW')})
BEGIN
  INSERT INTO earlier_values VALUES (OLD.seq, ${valuesOf('OLD')});
END;

CREATE TRIGGER earlier_values_purged AFTER DELETE ON entries
BEGIN
  DELETE FROM earlier_values WHERE entry_seq = OLD.seq;
END;
`;
