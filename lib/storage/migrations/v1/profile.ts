export const PROFILE_TABLES = `
CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  glucose_unit TEXT NOT NULL DEFAULT 'mgdl' CHECK (glucose_unit IN ('mgdl', 'mmol')),
  carb_unit TEXT NOT NULL DEFAULT 'g' CHECK (carb_unit IN ('g', 'bu')),
  grams_per_bu REAL NOT NULL DEFAULT 12 CHECK (grams_per_bu BETWEEN 10 AND 15),
  diabetes_type TEXT CHECK (diabetes_type IN ('type1', 'type2', 'other')),
  target_set TEXT NOT NULL DEFAULT 'ada' CHECK (target_set IN ('ada', 'ru', 'older', 'custom')),
  individual_a1c REAL CHECK (individual_a1c BETWEEN 6.5 AND 8.5),
  disclaimer_accepted INTEGER NOT NULL DEFAULT 0 CHECK (disclaimer_accepted IN (0, 1)),
  onboarded INTEGER NOT NULL DEFAULT 0 CHECK (onboarded IN (0, 1)),
  health_write INTEGER NOT NULL DEFAULT 0 CHECK (health_write IN (0, 1)),
  health_read INTEGER NOT NULL DEFAULT 0 CHECK (health_read IN (0, 1)),
  analytics_on INTEGER NOT NULL DEFAULT 1 CHECK (analytics_on IN (0, 1)),
  last_health_import INTEGER,
  last_export INTEGER,
  chart_period INTEGER NOT NULL DEFAULT 7 CHECK (chart_period IN (1, 7, 14, 30, 90)),
  CHECK (target_set <> 'ru' OR individual_a1c IS NOT NULL)
) STRICT;
INSERT INTO settings (id) VALUES (1);

CREATE TABLE target_ranges (
  context TEXT PRIMARY KEY
    CHECK (context IN ('fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'night', 'other')),
  low_mgdl INTEGER NOT NULL,
  high_mgdl INTEGER NOT NULL,
  CHECK (70 <= low_mgdl AND low_mgdl < high_mgdl AND high_mgdl <= 600)
) STRICT;

CREATE TABLE medications (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  kind TEXT NOT NULL CHECK (kind IN ('rapid', 'basal')),
  rxcui TEXT,
  archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1))
) STRICT;

CREATE TABLE usage_counters (
  name TEXT PRIMARY KEY,
  count INTEGER NOT NULL CHECK (count > 0)
) STRICT;
`;
