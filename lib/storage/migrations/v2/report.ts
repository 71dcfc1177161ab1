export const REPORT = `
CREATE TABLE report_options (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  name TEXT NOT NULL DEFAULT '',
  questions TEXT NOT NULL DEFAULT '',
  summary_only INTEGER NOT NULL DEFAULT 0 CHECK (summary_only IN (0, 1))
) STRICT;
INSERT INTO report_options (id) VALUES (1);
`;
