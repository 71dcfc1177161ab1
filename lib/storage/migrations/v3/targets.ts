// A target that is an upper limit alone, such as "under 95", is stored with the floor of 70 that it implies.
export const TARGETS = `
ALTER TABLE target_ranges ADD COLUMN is_under INTEGER NOT NULL DEFAULT 0
  CHECK (is_under = 0 OR (is_under = 1 AND low_mgdl = 70));
`;
