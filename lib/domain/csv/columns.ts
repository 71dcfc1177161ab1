/** The app's own format. */
export const CSV_COLUMNS = [
  'timestamp',
  'glucose_mgdl',
  'context',
  'carbs_g',
  'insulin_units',
  'medication',
  'medication_kind',
  'note',
] as const;
export type CsvColumn = (typeof CSV_COLUMNS)[number];
