import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { CONTEXTS } from '@/lib/domain/entry';
import { MINUTE_MS } from '@/lib/domain/time';
import { readBackupState } from '@/lib/storage/backup/state';
import { CARRIED_TABLES } from '@/lib/storage/backup/tables';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { entryById, updateEntry } from '@/lib/storage/entries';
import { allMedications, putMedication } from '@/lib/storage/medications';
import { readSettings } from '@/lib/storage/settings';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { backupOf, contentsOf, openUsedDiary, restoreBytes } from '@/tests/support/backup';
import { fakeBackupFiles } from '@/tests/fakes/backupFiles';
import { exportText, importText } from '@/tests/support/csv';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { basalAt, checkAt } from '@/tests/support/reminders';
import { deleteEntry, purgeEntries } from '../deleteEntry';
import { setCustomTarget } from '../profile/targets';
import { saveReminder } from '../reminders/edit';
import { changeSettings } from '../settings';
import { openWithCopy } from './copies';
import { finishRestore } from './restore';

const NOW_MS = Date.parse(NOW);

/** Its ids are not those of any other test diary. */
async function openNewPhone(options) {
  let lastId = 0;
  return { ...(await openTestDiary(options)), newId: () => `new-phone-${++lastId}` };
}

const count = async ({ sql }, from = 'entries') => (await sql.all(`SELECT count(*) AS n FROM ${from}`))[0].n;

test('backup, wipe and restore gives an equal diary', async () => {
  const awkward = fc.constantFrom(...'=\'",;\t\r\n\\ \ufeff\0я😀#'.match(/./gsu));
  const text = (minLength) =>
    fc.oneof(
      fc.string({ unit: awkward, minLength }),
      fc.string({ unit: 'binary', minLength, maxLength: 500 }),
    );
  const moment = {
    atMs: fc.oneof(fc.constant(NOW_MS), fc.integer({ min: 86_400_000, max: NOW_MS })),
    offsetMin: fc.integer({ min: -720, max: 840 }),
  };
  const entry = fc.record({
    ...moment,
    glucoseMgdl: fc.integer({ min: 20, max: 600 }),
    context: fc.option(fc.constantFrom(...CONTEXTS)),
    carbsGrams: fc.option(fc.nat(400).map((tenths) => (tenths / 10) * 12)),
    dose: fc.option(fc.tuple(fc.integer({ min: 50, max: 10_000 }), fc.constantFrom(RAPID.id, BASAL.id))),
    note: text(0),
    source: fc.constantFrom('manual', 'csv', 'health'),
    fate: fc.constantFrom('kept', 'kept', 'edited', 'deleted', 'purged'),
  });
  const diaryModel = fc.record({
    entries: fc.array(entry, { maxLength: 15 }),
    notes: fc.array(
      fc.record({ ...moment, note: text(1).map((note) => `n${note}`.slice(0, 250).toWellFormed()) }),
      {
        maxLength: 4,
      },
    ),
    archived: fc.boolean(),
    settings: fc.record({
      glucoseUnit: fc.constantFrom('mgdl', 'mmol'),
      carbUnit: fc.constantFrom('g', 'bu'),
      gramsPerBU: fc.integer({ min: 10, max: 15 }),
      targetSet: fc.constantFrom('ada', 'ru', 'older', 'custom'),
      individualA1c: fc.constantFrom(6.5, 7, 8.5),
      analyticsOn: fc.boolean(),
      healthWrite: fc.boolean(),
    }),
    targets: fc.subarray([...CONTEXTS]),
    reminders: fc.subarray([
      basalAt('22:00', { medicationId: BASAL.id }),
      checkAt('07:00', { enabled: false }),
    ]),
  });

  await fc.assert(
    fc.asyncProperty(diaryModel, async ({ entries, notes, archived, settings, targets, reminders }) => {
      const old = await openTestDiary({ medications: [{ ...RAPID, archived }, BASAL] });
      await changeSettings(old, { ...settings, disclaimerAccepted: true, onboarded: true });
      for (const { dose, source, fate, ...rest } of entries) {
        const values = { ...rest, insulinUnits: dose && dose[0] / 100, medicationId: dose && dose[1] };
        const [id] = await addEntries(old, [values], source);
        if (fate === 'edited') await updateEntry(old.sql, id, { ...values, glucoseMgdl: 99 }, NOW_MS + 5);
        if (fate === 'deleted' || fate === 'purged') await deleteEntry(old, id);
        if (fate === 'purged') await purgeEntries(old, id);
      }
      for (const note of notes) await putDiaryNote(old.sql, old.newId(), note, NOW_MS);
      for (const context of targets) await setCustomTarget(old, context, { lowMgdl: 80, highMgdl: 140 });
      for (const reminder of reminders) await saveReminder(old, reminder);
      const [backup, before] = [await backupOf(old), await contentsOf(old)];

      const wiped = await openNewPhone();
      await restoreBytes(wiped, backup);
      expect(await contentsOf(wiped)).toEqual(before);
      expect(await restoreBytes(wiped, backup)).toMatchObject({ added: 0, updated: 0 });
      expect(await contentsOf(wiped)).toEqual(before);
    }),
    { numRuns: process.env.EXHAUSTIVE ? 200 : 20 },
  );
});

test('a sensor diary of many pages comes back whole, in under 50 bytes a reading', async () => {
  const old = await openTestDiary({ medications: [RAPID, BASAL] });
  await fillDiary(old, { count: 20_000, sensor: true });
  const [backup, wiped] = [await backupOf(old), await openNewPhone()];
  expect(await restoreBytes(wiped, backup)).toMatchObject({ added: 20_000 });
  expect(await contentsOf(wiped)).toEqual(await contentsOf(old));
  expect(backup.length).toBeLessThan(20_000 * 50 + 3000 * 150);
  expect((await readBackupState(wiped.sql)).lastBackupAt).toBe(NOW_MS);
});

test('each table is either carried or known to belong to one phone', async () => {
  const { sql } = await openTestDiary();
  const tables = await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name");
  expect(
    tables.map(({ name }) => name).filter((name) => !CARRIED_TABLES.some((table) => table.name === name)),
  ).toEqual([
    'backup_state',
    'editor_draft',
    'follow_ups',
    'import_changes',
    'imports',
    'reminder_events',
    'unanswered_rings',
    'usage_counters',
  ]);
});

test('nothing logged since is lost, the later edit wins, and the diary keeps its own settings', async () => {
  const old = await openUsedDiary(3);
  const [editedHere, editedThere] = await addEntries(old, [
    valuesAt(NOW, { glucoseMgdl: 100 }),
    valuesAt(NOW, { glucoseMgdl: 200 }),
  ]);
  const phone = await openNewPhone();
  await restoreBytes(phone, await backupOf(old));
  const edit = (diary, id, glucoseMgdl, afterMs) =>
    updateEntry(diary.sql, id, valuesAt(NOW, { glucoseMgdl }), NOW_MS + afterMs);
  await edit(old, editedHere, 101, 10);
  await edit(phone, editedHere, 102, 20);
  await edit(phone, editedThere, 201, 10);
  await edit(old, editedThere, 202, 20);
  await putDiaryNote(old.sql, 'fever', { ...valuesAt(NOW), note: 'Fever gone' }, NOW_MS + 30);
  const [loggedSince] = await addEntries(phone, [valuesAt(NOW, { carbsGrams: 30 })]);
  await changeSettings(phone, { glucoseUnit: 'mgdl' });

  expect(await restoreBytes(phone, await backupOf(old))).toMatchObject({ added: 0, updated: 2 });
  expect(
    await Promise.all([editedHere, editedThere, loggedSince].map((id) => entryById(phone.sql, id))),
  ).toMatchObject([{ glucoseMgdl: 102 }, { glucoseMgdl: 202 }, { carbsGrams: 30 }]);
  expect(await phone.sql.all('SELECT note FROM diary_notes')).toEqual([{ note: 'Fever gone' }]);
  expect((await readSettings(phone.sql)).glucoseUnit).toBe('mgdl');
});

test('what came by a CSV file first is not doubled, nor are its insulins or a reminder set up again', async () => {
  const old = await openUsedDiary(200);
  const dose = valuesAt(NOW, { insulinUnits: 2, medicationId: RAPID.id });
  await addEntries(old, [dose]);
  const phone = await openNewPhone();
  await importText(phone, await exportText(old));
  const basal = (await allMedications(phone.sql)).find(({ kind }) => kind === 'basal');
  await saveReminder(phone, { ...basalAt('22:00', { medicationId: basal.id }), id: 'again' });
  await addEntries(old, [dose]);

  expect(await restoreBytes(phone, await backupOf(old))).toMatchObject({ added: 1 });
  expect(await exportText(phone)).toBe(await exportText(old));
  expect((await allMedications(phone.sql)).map(({ name }) => name)).toEqual(['Fiasp', 'Tresiba', 'Lantus']);
  expect(await count(phone, 'reminders')).toBe(1);
});

test('a sensor reading that the new phone has from the health store is kept once', async () => {
  const readings = (afterMs) =>
    Array.from({ length: 288 }, (_, index) =>
      valuesAt(NOW_MS - index * 5 * MINUTE_MS - afterMs, { glucoseMgdl: 110 }),
    );
  const [old, phone] = [await openTestDiary(), await openNewPhone()];
  await addEntries(old, readings(0), 'csv');
  await addEntries(phone, readings(20_000).slice(0, 100), 'health');
  await restoreBytes(phone, await backupOf(old));
  expect(await count(phone)).toBe(288);
});

test('the health switches stay as they are, and nothing restored queues for the health store', async () => {
  const old = await openTestDiary();
  await changeSettings(old, { healthWrite: true, healthRead: true, lastHealthImport: NOW_MS });
  const [written] = await addEntries(old, [valuesAt(NOW, { glucoseMgdl: 100 })]);
  await old.sql.exec('UPDATE health_samples SET pending = 0, is_written = 1');
  const backup = await backupOf(old);

  const wiped = await openNewPhone();
  await restoreBytes(wiped, backup);
  expect(await readSettings(wiped.sql)).toMatchObject({
    healthWrite: false,
    healthRead: false,
    lastHealthImport: null,
  });

  const syncing = await openNewPhone();
  await changeSettings(syncing, { healthWrite: true });
  await restoreBytes(syncing, backup);
  expect((await readSettings(syncing.sql)).healthWrite).toBe(true);
  expect(await count(syncing, 'health_samples WHERE pending > 0')).toBe(0);
  await deleteEntry(syncing, written);
  await purgeEntries(syncing);
  expect(await count(syncing, 'health_samples WHERE pending > 0')).toBe(1);
});

test('a backup of format 1 restores to what migrating that diary gives', async () => {
  const files = fakeBackupFiles();
  const sql = await openMemorySqlite(gunzipSync(readFileSync('tests/fixtures/diary-v1.db.gz')));
  await openWithCopy(sql, files, NOW_MS, () => {});
  const copy = files.own.get(`kept-${NOW_MS}`);
  expect(copy.toString()).toMatch(/^GLUCOSE-DIARY-BACKUP 1\n/);
  const wiped = await openNewPhone();
  await restoreBytes(wiped, copy);
  expect(await contentsOf(wiped)).toEqual(await contentsOf({ sql }));
});

const lines = (backup) => backup.toString().split(/(?<=\n)/);

test.each([
  ['foreign', () => Buffer.from('SQLite format 3\0')],
  ['foreign', () => Buffer.alloc(0)],
  ['foreign', () => Buffer.from('\ufefftimestamp,glucose_mgdl\n')],
  ['newer', (backup) => Buffer.from(backup.toString().replace(/\d+/, '99'))],
  ['altered', (backup) => Buffer.from(backup.toString().replace(/\d+/, '1'))],
  ['altered', (backup) => Buffer.from(backup.toString().replaceAll('\n', '\r\n'))],
  ['altered', (backup) => Buffer.from(lines(backup).toSpliced(2, 1).join(''))],
  ['incomplete', (backup) => Buffer.from(lines(backup).slice(0, -1).join(''))],
  ['incomplete', (backup) => backup.subarray(0, backup.length >> 1)],
])('a file is refused as %s, and nothing changes', async (reason, spoil) => {
  const phone = await openNewPhone();
  await expect(restoreBytes(phone, spoil(await backupOf(await openUsedDiary(20))))).rejects.toMatchObject({
    reason,
  });
  expect(await contentsOf(phone)).toEqual(await contentsOf(await openNewPhone()));
});

test('a change to any one bit is refused', async () => {
  const [backup, phone] = [await backupOf(await openUsedDiary(5)), await openNewPhone()];
  await fc.assert(
    fc.asyncProperty(fc.nat(backup.length - 1), fc.nat(7), async (place, bit) => {
      const spoiled = Buffer.from(backup);
      spoiled[place] ^= 1 << bit;
      await expect(restoreBytes(phone, spoiled)).rejects.toHaveProperty('reason');
    }),
    { numRuns: process.env.EXHAUSTIVE ? 1000 : 100 },
  );
});

test('a restore that is cut short at any write is finished by the next start', async () => {
  const old = await openUsedDiary(10);
  await addEntries(old, Array(3100).fill(valuesAt(NOW, { carbsGrams: 1 })));
  const backup = await backupOf(old);
  for (let writes = 0; ; writes++) {
    const [phone, files] = [await openNewPhone(), fakeBackupFiles()];
    const [own] = await addEntries(phone, [valuesAt(NOW_MS + 1, { glucoseMgdl: 77 })]);
    let left = writes;
    const write = (...args) => (left-- > 0 ? phone.db.write(...args) : Promise.reject(new Error('killed')));
    const outcome = await restoreBytes({ db: { ...phone.db, write } }, backup, files).catch(() => 'killed');
    await finishRestore(phone.db, files);
    const { entries } = await contentsOf(phone);
    expect(entries.pop().id).toBe(own);
    expect(entries.map(({ id }) => id)).toEqual((await contentsOf(old)).entries.map(({ id }) => id));
    expect(await files.list()).toEqual([]);
    if (outcome !== 'killed') return expect(writes).toBeGreaterThan(3);
  }
});

test('a new diary gets the backup’s settings, wherever the restore is cut short', async () => {
  const old = await openUsedDiary(10);
  const backup = await backupOf(old);
  for (let writes = 0; writes < 6; writes++) {
    const [phone, files] = [await openNewPhone(), fakeBackupFiles()];
    await changeSettings(phone, { disclaimerAccepted: true, onboarded: true });
    let left = writes;
    const write = (...args) => (left-- > 0 ? phone.db.write(...args) : Promise.reject(new Error('killed')));
    await restoreBytes({ db: { ...phone.db, write } }, backup, files).catch(() => {});
    await finishRestore(phone.db, files);
    expect(await contentsOf(phone)).toEqual(await contentsOf(old));
  }
});

test.each([
  ['backup', (diary) => backupOf(diary)],
  ['restore', async (diary, backup) => restoreBytes(diary, backup)],
])('a Save does not wait for a %s', async (_, job) => {
  const big = await openTestDiary({ medications: [RAPID, BASAL] });
  await fillDiary(big, { count: 15_000, sensor: true });
  const backup = await backupOf(big);
  const order = [];
  let steps = 0;
  const stepping =
    (step) =>
    (...args) => {
      if (++steps === 6)
        void addEntries(big, [valuesAt(NOW, { glucoseMgdl: 123 })]).then(() => order.push(steps));
      return step(...args);
    };
  await job(
    { ...big, db: { ...big.db, read: stepping(big.db.read), write: stepping(big.db.write) } },
    backup,
  );
  expect(order[0]).toBeLessThanOrEqual(7);
  expect(steps).toBeGreaterThan(10);
});

test('a dose of an insulin that is added while the backup is written comes back with it', async () => {
  const old = await openTestDiary({ medications: [RAPID, BASAL] });
  await fillDiary(old, { count: 7000, sensor: true });
  let reads = 0;
  function read(work) {
    if (++reads === 6) {
      void old.db.write(['medications'], (sql) => putMedication(sql, { ...RAPID, id: 'pen', name: 'Pen' }));
      void addEntries(old, [valuesAt(NOW, { insulinUnits: 3, medicationId: 'pen' })]);
    }
    return old.db.read(work);
  }
  const wiped = await openNewPhone();
  await restoreBytes(wiped, await backupOf({ ...old, db: { ...old.db, read } }));
  expect(await count(wiped, "entries WHERE medication_id = 'pen'")).toBe(1);
});
