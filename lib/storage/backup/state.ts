import { type BackupState, MOST_COUNTED } from '../../domain/backup/state';
import type { Sql } from '../database';

export async function readBackupState(sql: Sql): Promise<BackupState> {
  const [row] = await sql.all<Omit<BackupState, 'sent'> & { sent: string }>(
    `SELECT last_backup_at AS lastBackupAt, put_off_at AS putOffAt, folder, sent,
       changes_since_backup AS changesSinceBackup,
       (SELECT created_at FROM entries ORDER BY seq LIMIT 1) AS startedAt
     FROM backup_state`,
  );
  return { ...row!, sent: JSON.parse(row!.sent) };
}

export async function changeBackupState(sql: Sql, changes: Partial<BackupState>): Promise<void> {
  const state = { ...(await readBackupState(sql)), ...changes };
  await sql.run(
    'UPDATE backup_state SET last_backup_at = ?, put_off_at = ?, folder = ?, sent = ?, changes_since_backup = ?',
    [state.lastBackupAt, state.putOffAt, state.folder, JSON.stringify(state.sent), state.changesSinceBackup],
  );
}

export async function countChange(sql: Sql): Promise<void> {
  await sql.run(
    'UPDATE backup_state SET changes_since_backup = changes_since_backup + 1 WHERE folder IS NOT NULL',
  );
}

/** Counts the entries stored or edited since `sinceMs`. A result over `MOST_COUNTED` means that many or more. */
export async function countEntriesSince(sql: Sql, sinceMs: number | null): Promise<number> {
  const [row] = await sql.all<{ count: number }>(
    `SELECT count(*) AS count FROM (
       SELECT updated_at FROM entries NOT INDEXED WHERE deleted_at IS NULL AND NOT is_duplicate
       ORDER BY seq DESC LIMIT ${MOST_COUNTED + 1}
     ) WHERE updated_at > ?`,
    [sinceMs ?? 0],
  );
  return row!.count;
}
