// A target that is an upper limit alone, such as "under 95", is stored with the floor of 70 that it implies.
export const TARGETS = `
ALTER TABLE target_ranges ADD COLUMN is_under INTEGER NOT NULL DEFAULT 0
  CHECK (is_under = 0 OR (is_under = 1 AND low_mgdl = 70));

-- The latest lab result is found without reading other notes.
CREATE INDEX lab_results_in_notes ON diary_notes (at_ms) WHERE deleted_at IS NULL AND instr(note_tags, ' #a1c ');
CREATE INDEX lab_results_in_entries ON entries (at_ms) WHERE deleted_at IS NULL AND instr(note_tags, ' #a1c ');
`;
