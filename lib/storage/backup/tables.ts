import type { Sql } from '../database';

interface CarriedTable {
  name: string;
  /** Columns that belong to one file or one phone. */
  omitted?: string[];
  where?: string;
  /** The text column to page by, where there is no rowid. */
  key?: string;
  /** One row, which a restore overwrites. */
  isSingle?: true;
}

const LIVE_ROWS = { omitted: ['seq', 'deleted_at'], where: 'deleted_at IS NULL' };

/** What a backup holds, with every column that is not omitted. A table comes after those that it refers to. */
export const CARRIED_TABLES: CarriedTable[] = [
  { name: 'medications' },
  { name: 'entries', ...LIVE_ROWS },
  { name: 'diary_notes', ...LIVE_ROWS },
  { name: 'former_values' },
  // Only formats 1 and 2 have these three.
  { name: 'earlier_names' },
  { name: 'earlier_values' },
  { name: 'dismissed_readings' },
  // So that editing or deleting a restored entry still puts the health store right.
  { name: 'health_samples', where: 'is_written = 1', key: 'entry_id' },
  { name: 'import_answers' },
  { name: 'undone_imports' },
  { name: 'target_ranges' },
  { name: 'reminders' },
  { name: 'report_options', omitted: ['id'], isSingle: true },
  { name: 'settings', omitted: ['id', 'health_write', 'health_read', 'last_health_import'], isSingle: true },
];

export interface Column {
  name: string;
  type: 'INTEGER' | 'REAL' | 'TEXT';
  isRequired: 0 | 1;
  isKey: 0 | 1;
  hasDefault: 0 | 1;
  isGenerated: 0 | 1;
}

/** None if the file's format has no such table. */
export function columnsOf(sql: Sql, table: string): Promise<Column[]> {
  return sql.all(
    `SELECT name, type, "notnull" AS isRequired, pk > 0 AS isKey, dflt_value IS NOT NULL AS hasDefault,
       hidden > 0 AS isGenerated
     FROM pragma_table_xinfo(?)`,
    [table],
  );
}
