// With these two columns in the index, a sensor's readings are still read without touching the table.
export const READINGS = `
DROP INDEX readings_by_time;
CREATE INDEX readings_by_time ON entries (at_ms, seq, offset_min, glucose_mgdl, is_bare, is_duplicate)
  WHERE deleted_at IS NULL AND glucose_mgdl IS NOT NULL;
`;
