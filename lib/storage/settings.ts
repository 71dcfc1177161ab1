import type { Settings } from '../domain/settings';
import type { Sql } from './database';
import { CUSTOM_TARGETS_JSON, parseCustomTargets } from './targets';

type StoredSettings = Omit<Settings, 'customTargets'>;

const COLUMNS: Record<keyof StoredSettings, string> = {
  glucoseUnit: 'glucose_unit',
  carbUnit: 'carb_unit',
  gramsPerBU: 'grams_per_bu',
  diabetesType: 'diabetes_type',
  targetSet: 'target_set',
  individualA1c: 'individual_a1c',
  disclaimerAccepted: 'disclaimer_accepted',
  onboarded: 'onboarded',
  targetsChosen: 'targets_chosen',
  healthWrite: 'health_write',
  healthRead: 'health_read',
  analyticsOn: 'analytics_on',
  lastHealthImport: 'last_health_import',
  chartPeriod: 'chart_period',
};

const SWITCHES = [
  'disclaimerAccepted',
  'onboarded',
  'targetsChosen',
  'healthWrite',
  'healthRead',
  'analyticsOn',
] as const;

export async function readSettings(sql: Sql): Promise<Settings> {
  const columns = Object.entries(COLUMNS).map(([name, column]) => `${column} AS ${name}`);
  const [row] = await sql.all<StoredSettings & { customTargets: string }>(
    `SELECT ${columns.join()}, ${CUSTOM_TARGETS_JSON} AS customTargets FROM settings`,
  );
  if (!row) throw new Error('The diary is corrupt: its settings are missing');
  return {
    ...row,
    ...Object.fromEntries(SWITCHES.map((name) => [name, Boolean(row[name])])),
    customTargets: parseCustomTargets(row.customTargets),
  };
}

export async function writeSettings(sql: Sql, changes: Partial<StoredSettings>): Promise<void> {
  const entries = Object.entries(changes);
  await sql.run(
    `UPDATE settings SET ${entries.map(([name]) => `${COLUMNS[name as keyof StoredSettings]} = ?`).join()}`,
    entries.map(([, value]) => (typeof value === 'boolean' ? Number(value) : value)),
  );
}
