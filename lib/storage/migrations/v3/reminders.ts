const CONTEXTS = "'fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'night', 'other'";
const KINDS = "'scheduled', 'postMeal', 'basal', 'note', 'recheck'";
const BASAL_INSULINS = "(SELECT id FROM medications WHERE kind = 'basal' AND archived = 0)";

// In formats 1 and 2, every basal reminder was for the only basal insulin, whichever one it named.
const STORE_INSULINS = `
UPDATE reminders SET medication_id = (
  SELECT id FROM ${BASAL_INSULINS} AS insulin
  WHERE insulin.id = reminders.medication_id OR (SELECT count(*) FROM ${BASAL_INSULINS}) = 1
) WHERE type = 'basal';`;

// Formats 1 and 2 could have two reminders alike, which the form refuses. The first keeps the days that they share.
const SHARED_DAYS = `(
  SELECT coalesce(sum(DISTINCT earlier.weekdays & day.value), 0)
  FROM old_reminders AS earlier, json_each('[1, 2, 4, 8, 16, 32, 64]') AS day
  WHERE earlier.rowid < reminder.rowid AND earlier.enabled AND reminder.enabled
    AND (earlier.type, earlier.minute_of_day, earlier.offset_minutes, earlier.medication_id)
      IS (reminder.type, reminder.minute_of_day, reminder.offset_minutes, reminder.medication_id)
)`;

// SQLite cannot change a CHECK, so the two tables that list the types are made again.
const ADD_NOTE_TYPE = `
ALTER TABLE reminders RENAME TO old_reminders;
CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  type TEXT NOT NULL CHECK (type IN ('scheduled', 'postMeal', 'basal', 'note')),
  minute_of_day INTEGER CHECK (minute_of_day BETWEEN 0 AND 1439),
  offset_minutes INTEGER CHECK (offset_minutes BETWEEN 60 AND 120),
  -- One bit for each day, with Monday as the lowest.
  weekdays INTEGER NOT NULL CHECK (weekdays BETWEEN 1 AND 127),
  context TEXT CHECK (context IN (${CONTEXTS})),
  medication_id TEXT REFERENCES medications (id) ON DELETE SET NULL,
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  note TEXT CHECK (length(note) BETWEEN 1 AND 500),
  CHECK ((type = 'postMeal') = (minute_of_day IS NULL)),
  CHECK ((type = 'postMeal') = (offset_minutes IS NOT NULL)),
  CHECK (type <> 'postMeal' OR context = 'afterMeal'),
  CHECK (type = 'basal' OR medication_id IS NULL),
  CHECK ((type = 'note') = (note IS NOT NULL)),
  CHECK ((type = 'note') = (context IS NULL))
) STRICT;
INSERT INTO reminders SELECT * FROM (
  SELECT id, type, minute_of_day, offset_minutes, weekdays & ~${SHARED_DAYS} AS days, context, medication_id, enabled, NULL
  FROM old_reminders AS reminder
) WHERE days > 0;
DROP TABLE old_reminders;

ALTER TABLE follow_ups RENAME TO old_follow_ups;
CREATE TABLE follow_ups (
  source_id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN (${KINDS})),
  context TEXT CHECK (context IN (${CONTEXTS})),
  since_ms INTEGER NOT NULL,
  due_ms INTEGER NOT NULL
) STRICT;
INSERT INTO follow_ups SELECT * FROM old_follow_ups;
DROP TABLE old_follow_ups;
CREATE UNIQUE INDEX one_recheck ON follow_ups (kind) WHERE kind = 'recheck';`;

const UNANSWERED_RINGS = `
-- What the banner shows, so that it is still there after a restart.
CREATE TABLE unanswered_rings (
  source_id TEXT PRIMARY KEY,
  kind TEXT NOT NULL CHECK (kind IN (${KINDS})),
  context TEXT CHECK (context IN (${CONTEXTS})),
  request_id TEXT NOT NULL,
  at_ms INTEGER NOT NULL
) STRICT;`;

const TAKE_FIRST_INSULIN = `
BEGIN
  UPDATE reminders SET medication_id = NEW.id
  WHERE type = 'basal' AND medication_id IS NULL AND (SELECT count(*) FROM ${BASAL_INSULINS}) = 1;
END;`;

// A basal reminder made before any insulin takes the first, whether the form, an import or a restore adds it.
const FIRST_INSULIN = `
CREATE TRIGGER first_basal_added AFTER INSERT ON medications
WHEN NEW.kind = 'basal' AND NEW.archived = 0 ${TAKE_FIRST_INSULIN}

CREATE TRIGGER first_basal_changed AFTER UPDATE OF kind, archived ON medications
WHEN NEW.kind = 'basal' AND NEW.archived = 0 AND (OLD.kind <> 'basal' OR OLD.archived = 1) ${TAKE_FIRST_INSULIN}`;

export const REMINDERS = [STORE_INSULINS, ADD_NOTE_TYPE, UNANSWERED_RINGS, FIRST_INSULIN].join('\n');
