import { checkBackup } from '@/lib/actions/backup/backupFile';
import { backUpTo } from '@/lib/actions/backup/folder';
import { restoreBackup } from '@/lib/actions/backup/restore';
import { setCustomTarget } from '@/lib/actions/profile/targets';
import { saveReminder } from '@/lib/actions/reminders/edit';
import { changeSettings } from '@/lib/actions/settings';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { putMedication } from '@/lib/storage/medications';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { openDiaryDatabase } from '@/lib/storage/open';
import { bytesAsFile } from '@/scripts/bytesAsFile';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { fakeBackupFiles } from '../fakes/backupFiles';
import { BASAL, NOW, openTestDiary, RAPID, valuesAt } from './diary';
import { fillDiary } from './generatedDiary';
import { basalAt } from './reminders';

export async function backupOf(diary) {
  const files = fakeBackupFiles();
  await backUpTo(diary, files, 'picked');
  return [...files.folders.picked.values()][0];
}

export async function restoreBytes({ db }, bytes, files = fakeBackupFiles()) {
  const file = bytesAsFile(new Uint8Array(bytes));
  return restoreBackup(db, files, { file, summary: await checkBackup(files, file), isOffPhone: true });
}

/** Something in each table that a user would miss, in a diary that has RAPID and BASAL. */
export async function fillEverything(diary, count = 300) {
  await fillDiary(diary, { count });
  await putMedication(diary.sql, { id: 'old', name: 'Lantus', kind: 'basal', rxcui: null, archived: true });
  await putDiaryNote(diary.sql, 'fever', { ...valuesAt(NOW), note: 'Fever #ill' }, diary.clock.nowMs());
  await changeSettings(diary, {
    disclaimerAccepted: true,
    onboarded: true,
    glucoseUnit: 'mmol',
    targetSet: 'custom',
  });
  await setCustomTarget(diary, 'fasting', { lowMgdl: 85, highMgdl: 120 });
  await saveReminder(diary, basalAt('22:00', { medicationId: BASAL.id }));
}

export async function openUsedDiary(count) {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  await fillEverything(diary, count);
  return diary;
}

/** An empty, onboarded diary as version 1.0.0 made it, with RAPID and BASAL. */
export async function openFormat1Diary(now) {
  const sql = await openMemorySqlite();
  const db = await openDiaryDatabase(sql, MIGRATIONS.slice(0, 1));
  for (const medication of [RAPID, BASAL]) await putMedication(sql, medication);
  await sql.exec('UPDATE settings SET disclaimer_accepted = 1, onboarded = 1');
  return { ...(await openTestDiary({ now })), sql, db };
}

/** All that a user has in a diary. Notes are in hex, because a NUL would end their text on the way out. */
export async function contentsOf({ sql }) {
  async function rows(table, rest, omitted = []) {
    const columns = await sql.all('SELECT name FROM pragma_table_xinfo(?)', [table]);
    const cells = columns
      .filter(({ name }) => !omitted.includes(name))
      .map(({ name }) => (name.startsWith('note') ? `hex(${name}) AS ${name}` : name));
    return sql.all(`SELECT ${cells.join()} FROM ${table} ${rest}`);
  }
  return {
    entries: await rows('entries', 'WHERE deleted_at IS NULL ORDER BY at_ms, seq', ['seq']),
    notes: await rows('diary_notes', 'WHERE deleted_at IS NULL ORDER BY at_ms, seq', ['seq']),
    medications: await rows('medications', 'ORDER BY rowid'),
    settings: await rows('settings', '', ['health_write', 'health_read', 'last_health_import']),
    targets: await rows('target_ranges', 'ORDER BY context'),
    reminders: await rows('reminders', 'ORDER BY id'),
  };
}
