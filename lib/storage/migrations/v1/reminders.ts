export const REMINDER_TABLES = `
CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('scheduled', 'postMeal', 'basal')),
  minute_of_day INTEGER CHECK (minute_of_day BETWEEN 0 AND 1439),
  offset_minutes INTEGER CHECK (offset_minutes BETWEEN 60 AND 120),
  -- One bit for each day, with Monday as the lowest.
  weekdays INTEGER NOT NULL CHECK (weekdays BETWEEN 1 AND 127),
  context TEXT NOT NULL CHECK (context IN ('fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'night', 'other')),
  medication_id TEXT REFERENCES medications (id) ON DELETE SET NULL,
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  CHECK ((type = 'postMeal') = (minute_of_day IS NULL)),
  CHECK ((type = 'postMeal') = (offset_minutes IS NOT NULL)),
  CHECK (type <> 'postMeal' OR context = 'afterMeal'),
  CHECK (type = 'basal' OR medication_id IS NULL)
) STRICT;

-- Snoozes and the recheck. The source is a reminder or a low entry, and either may be deleted and restored.
CREATE TABLE follow_ups (
  source_id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN ('scheduled', 'postMeal', 'basal', 'recheck')),
  context TEXT CHECK (context IN ('fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'night', 'other')),
  since_ms INTEGER NOT NULL,
  due_ms INTEGER NOT NULL
) STRICT;
CREATE UNIQUE INDEX one_recheck ON follow_ups (kind) WHERE kind = 'recheck';

-- What must happen only once, across restarts: each tap on a notification, and the offer of exact alarms.
CREATE TABLE reminder_events (
  name TEXT PRIMARY KEY,
  at_ms INTEGER NOT NULL
) STRICT;
`;
