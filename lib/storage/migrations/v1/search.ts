// Search reads these without touching the table. A bare reading in range, the bulk of an import, is in none.
export const SEARCH_INDEXES = `
CREATE INDEX lows_by_time ON entries (at_ms, seq, offset_min) WHERE deleted_at IS NULL AND glucose_mgdl < 70;
CREATE INDEX highs_by_time ON entries (at_ms, seq, offset_min, glucose_mgdl)
  WHERE deleted_at IS NULL AND glucose_mgdl > 180;
CREATE INDEX logged_for_search
  ON entries (at_ms, seq, offset_min, glucose_mgdl, context, carbs_g, medication_id, note_folded, note_tags)
  WHERE deleted_at IS NULL AND is_bare = 0;
`;
