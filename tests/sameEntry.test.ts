import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { keepDailyCopy } from '@/lib/actions/backup/copies';
import { repairDiary } from '@/lib/actions/backup/repair';
import { finishRestore } from '@/lib/actions/backup/restore';
import { previewImport } from '@/lib/actions/csv/compareFile';
import { importCsv } from '@/lib/actions/csv/importCsv';
import { undoImport } from '@/lib/actions/csv/undoImport';
import { deleteEntry, purgeEntries, restoreEntry } from '@/lib/actions/deleteEntry';
import { setCustomTarget } from '@/lib/actions/profile/targets';
import { deleteReminder, saveReminder } from '@/lib/actions/reminders/edit';
import { saveDiaryNote, saveEntries } from '@/lib/actions/saveEntries';
import { changeSettings } from '@/lib/actions/settings';
import { PAGE_BYTES } from '@/lib/domain/backup/sqliteFile';
import { startBackup } from '@/lib/domain/backup/format';
import { DAY_MS, MINUTE_MS } from '@/lib/domain/time';
import { ENTRY_COLUMNS, entryById, insertEntries } from '@/lib/storage/entries';
import { allMedications, putMedication } from '@/lib/storage/medications';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { openDiaryDatabase } from '@/lib/storage/open';
import { allReminders } from '@/lib/storage/reminders';
import { readSettings } from '@/lib/storage/settings';
import { openMemorySqlite } from '@/scripts/memorySqlite';
import { fakeBackupFiles } from './fakes/backupFiles';
import { backupOf, restoreBytes } from './support/backup';
import { csvOf, exportText, importText, libreViewOf, readText } from './support/csv';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from './support/diary';
import { openSyncedDiary } from './support/health';
import { publicDataPath } from './support/publicData';
import { basalAt } from './support/reminders';

const at = (time) => `2027-01-05T${time}:00+01:00`;
const dose = (time, insulinUnits, { id } = RAPID) => valuesAt(at(time), { insulinUnits, medicationId: id });
const libreView = (...records) =>
  libreViewOf(records.map(([time, ...rest]) => [`05.01.2027 ${time}`, ...rest]));

let lastId = 0;
async function openPhone(medications = []) {
  const phone = { ...(await openTestDiary({ medications })), newId: () => `id-${++lastId}` };
  await changeSettings(phone, { onboarded: true });
  return phone;
}

const entries = ({ sql }) =>
  sql.all(`SELECT ${ENTRY_COLUMNS} FROM entries WHERE deleted_at IS NULL ORDER BY at_ms, seq`);
const notes = ({ sql }) => sql.all('SELECT id, note FROM diary_notes WHERE deleted_at IS NULL');
const readings = async (phone) => (await entries(phone)).flatMap(({ glucoseMgdl }) => glucoseMgdl ?? []);

async function units({ sql }) {
  const rows = await sql.all(
    `SELECT name, sum(insulin_units) AS units FROM entries JOIN medications ON medications.id = medication_id
     WHERE deleted_at IS NULL GROUP BY name`,
  );
  return Object.fromEntries(rows.map(({ name, units }) => [name, units]));
}

async function edit(phone, id, changes) {
  const entry = await entryById(phone.sql, id);
  phone.clock.now += MINUTE_MS;
  await saveEntries(phone, [{ ...entry, ...changes }], entry);
}

const remove = (phone, id) => deleteEntry(phone, id).then(() => purgeEntries(phone));

/** Resolves to the new diary. `lostTable` names a table of one page, which is zeroed first. */
async function repaired(phone, files, source, lostTable = '') {
  const file = Buffer.from(phone.sql.bytes());
  for (const { page } of await phone.sql.all('SELECT rootpage AS page FROM sqlite_schema WHERE name = ?', [
    lostTable,
  ]))
    file.fill(0, (page - 1) * PAGE_BYTES, page * PAGE_BYTES);
  files.diary = () => file;
  await repairDiary({ ...phone, files, unknownInsulin: 'Unknown insulin' }, source);
  const next = await openTestDiary();
  await finishRestore(next.db, files);
  return next;
}

describe('a dose is not doubled', () => {
  const MY_SUGR = publicDataPath('../imports/mysugr-en.csv');

  test.skipIf(!existsSync(MY_SUGR))(
    'by a mySugr file under another insulin’s name, and then a backup',
    async () => {
      const [old, phone] = [await openPhone([RAPID, BASAL]), await openPhone()];
      for (const diary of [old, phone]) await importText(diary, readFileSync(MY_SUGR));
      await restoreBytes(phone, await backupOf(old));
      expect(await units(phone)).toEqual(await units(old));
      expect((await units(phone)).Fiasp).toBe(360);
    },
  );

  test.each(['by hand', 'from the same file'])(
    'by a file as "Rapid insulin", then a backup with it %s',
    async (how) => {
      const [old, phone] = [await openPhone([RAPID]), await openPhone()];
      const file = libreView(['08:01', 'rapid', 12], ['08:01', 'carbs', 60], ['13:01', 'rapid', 17]);
      if (how === 'by hand') await addEntries(old, [dose('08:00', 12), dose('13:00', 17)]);
      else await importText(old, file);
      await importText(phone, file);
      expect(await units(phone)).toEqual({ 'Rapid insulin': 29 });

      for (const next of [async () => restoreBytes(phone, await backupOf(old)), () => undoImport(phone)]) {
        await next();
        expect(await units(phone)).toEqual({ Fiasp: 29 });
        expect(await allMedications(phone.sql)).toEqual([RAPID]);
      }
    },
  );

  test('when one was moved away from another’s time', async () => {
    const phone = await openPhone([RAPID]);
    const [moved] = await addEntries(phone, [dose('13:00', 6), dose('13:01', 6)]);
    await edit(phone, moved, dose('08:00', 6));
    await importText(phone, libreView(['08:02', 'rapid', 6], ['13:00', 'rapid', 6]));
    expect(await units(phone)).toEqual({ Fiasp: 12 });
  });

  test('by a repair, after it was deleted and logged again', async () => {
    const [phone, files] = [await openPhone([RAPID]), fakeBackupFiles()];
    const [wrong] = await addEntries(phone, [dose('08:00', 40)]);
    await keepDailyCopy(phone, files);
    await remove(phone, wrong);
    await addEntries(phone, [dose('08:00', 4)]);
    expect(await units(await repaired(phone, files, 'latestCopy'))).toEqual({ Fiasp: 4 });
  });

  test('across the midnight between two batches of days', async () => {
    const phone = await openPhone([RAPID]);
    await addEntries(phone, [
      valuesAt('2026-11-30T23:59:00+01:00', { insulinUnits: 4, medicationId: RAPID.id }),
    ]);
    const days = Array.from(
      { length: 30 },
      (_, day) => `2026-11-${String(day + 1).padStart(2, '0')}T12:00+01:00,100`,
    );
    const doses = ['11-30T23:58', '12-01T00:01'].map((time) => `2026-${time}+01:00,,,,4,Fiasp,rapid`);
    await importText(phone, csvOf(...days, ...doses));
    expect(await units(phone)).toEqual({ Fiasp: 8 });
  });
});

describe('a correction stays', () => {
  test.each([
    [
      'an import filled in its context',
      (other) => importText(other, csvOf(`${at('08:00')},100,fasting,,40,Fiasp,rapid`)),
      { context: 'fasting' },
    ],
    ['the user added a note', (other, id) => edit(other, id, { note: 'Pizza' }), { note: 'Pizza' }],
  ])('against a later backup in which %s', async (_, change, gained) => {
    const [phone, other] = [await openPhone([RAPID]), await openPhone()];
    const [id] = await addEntries(phone, [{ ...dose('08:00', 40), glucoseMgdl: 100 }]);
    await restoreBytes(other, await backupOf(phone));
    await edit(phone, id, { insulinUnits: 4 });
    other.clock.now += DAY_MS;
    await change(other, id);
    expect(await entries(other)).toMatchObject([gained]);
    await restoreBytes(phone, await backupOf(other));
    await restoreBytes(other, await backupOf(phone));
    for (const diary of [phone, other]) expect(await units(diary)).toEqual({ Fiasp: 4 });
  });

  test('against the hand-logged original of the copy that was corrected', async () => {
    const [old, phone] = [await openPhone([RAPID]), await openPhone()];
    await addEntries(old, [{ ...dose('08:00', 40), glucoseMgdl: 100 }]);
    await importText(phone, await exportText(old));
    await edit(phone, (await entries(phone))[0].id, { insulinUnits: 4 });
    await restoreBytes(phone, await backupOf(old));
    expect(await entries(phone)).toMatchObject([{ glucoseMgdl: 100, insulinUnits: 4 }]);
  });

  test.each([
    ['edited', valuesAt(at('09:00'), { note: 'Fever since noon' })],
    ['moved', valuesAt('2027-01-01T07:00:00+01:00', { note: 'Fever' })],
  ])('in a diary note that was %s, against its original', async (_, changed) => {
    const [old, phone] = [await openPhone(), await openPhone()];
    await saveDiaryNote(old, 'fever', valuesAt(at('09:00'), { note: 'Fever' }));
    const [file, backup] = [await exportText(old), await backupOf(old)];
    await importText(phone, file);
    for (const diary of [old, phone]) {
      await saveDiaryNote(diary, (await notes(diary))[0].id, changed);
      await importText(diary, file);
      await restoreBytes(diary, backup);
      expect(await notes(diary)).toMatchObject([{ note: changed.note }]);
    }
  });

  test('in an insulin’s name, whichever phone’s backup is restored', async () => {
    const [phone, other] = [await openPhone([RAPID]), await openPhone([RAPID])];
    await putMedication(phone.sql, { ...RAPID, name: 'Fiasp pen' });
    await restoreBytes(phone, await backupOf(other));
    await restoreBytes(other, await backupOf(phone));
    for (const { sql } of [phone, other])
      expect(await allMedications(sql)).toMatchObject([{ name: 'Fiasp pen' }]);
  });
});

test('a repair gets a corrected entry that damage took from the latest copy, and leaves a deleted one out', async () => {
  const [phone, files] = [await openPhone([RAPID]), fakeBackupFiles()];
  const [corrected, undeleted, deleted] = await addEntries(phone, [
    dose('08:00', 40),
    dose('12:00', 6),
    dose('18:00', 9),
  ]);
  await edit(phone, corrected, { insulinUnits: 4 });
  await keepDailyCopy(phone, files);
  await deleteEntry(phone, undeleted).then(() => restoreEntry(phone, undeleted));
  await remove(phone, deleted);
  const next = await repaired(phone, files, 'latestCopy', 'entries');
  expect(await units(next)).toEqual({ Fiasp: 10 });
});

describe('no reading is lost', () => {
  test('from an export of two sensors, 1 mg/dL apart', async () => {
    const [old, phone] = [await openPhone(), await openPhone()];
    const times = Array.from({ length: 96 }, (_, index) => Date.parse(at('00:00')) + index * 15 * MINUTE_MS);
    for (const more of [0, 1])
      await addEntries(
        old,
        times.map((atMs) => valuesAt(atMs + more * 3000, { glucoseMgdl: 100 + more })),
        'csv',
      );
    const file = await exportText(old);
    expect(await importText(phone, file)).toMatchObject({ imported: 192 });
    expect(await importText(phone, file)).toMatchObject({ imported: 0 });
  });

  test('when a hand-logged 69 meets a sensor’s 71', async () => {
    const phone = await openPhone();
    await addEntries(phone, [valuesAt(at('08:00'), { glucoseMgdl: 71 })], 'health');
    await importText(phone, csvOf(`${at('08:00')},69,,,,,,shaky`));
    expect(await entries(phone)).toMatchObject([
      { glucoseMgdl: 71, note: '' },
      { glucoseMgdl: 69, note: 'shaky' },
    ]);
  });

  test('when it is timed 40 s after a health reading that got a note', async () => {
    const { diary, store, sync } = await openSyncedDiary();
    store.sensorWrites(at('08:00'), 80);
    await sync();
    await edit(diary, (await entries(diary))[0].id, { note: 'Shaky' });
    store.sensorWrites(Date.parse(at('08:00')) + 40_000, 52);
    await sync();
    expect(await readings(diary)).toEqual([80, 52]);
  });

  test.each([
    ['and the delete', restoreEntry],
    ['after the purge', (phone) => purgeEntries(phone)],
  ])('when it was deleted, and its import is undone %s', async (_, next) => {
    const [phone, file] = [await openPhone(), libreView(['03:00', 'historic', 48])];
    await importText(phone, file);
    const [{ id }] = await entries(phone);
    await deleteEntry(phone, id);
    await next(phone, id);
    await undoImport(phone);
    expect(await importText(phone, file)).toMatchObject({ imported: 1, alreadyPresent: 0, deleted: 0 });
    expect(await readings(phone)).toEqual([48]);
  });
});

describe('what was deleted', () => {
  const file = libreView(
    ['08:00', 'strip', 99],
    ['08:00', 'carbs', 48],
    ['08:00', 'rapid', 5],
    ['08:00', 'note', 'Private'],
  );
  async function phoneThatDeleted() {
    const phone = await openPhone();
    await importText(phone, file);
    const backup = await backupOf(phone);
    await remove(phone, (await entries(phone))[0].id);
    return { phone, backup };
  }

  test('stays deleted, whole, and the preview counts it, though its text is not kept', async () => {
    const { phone } = await phoneThatDeleted();
    const read = await readText(phone, file);
    expect((await previewImport(phone, read)).report).toMatchObject({ imported: 0, deleted: 1 });
    await importCsv(phone, read);
    expect([await entries(phone), await notes(phone)]).toEqual([[], []]);
    expect(Buffer.from(phone.sql.bytes()).includes('Private')).toBe(false);
  });

  test('comes back with a restore', async () => {
    const { phone, backup } = await phoneThatDeleted();
    expect(await restoreBytes(phone, backup)).toMatchObject({ added: 1 });
    expect(await importText(phone, file)).toMatchObject({ alreadyPresent: 1, deleted: 0 });
  });

  test('goes from a new phone that imported the file before the backup came', async () => {
    const [{ phone }, next] = [await phoneThatDeleted(), await openPhone()];
    await importText(next, file);
    expect(await restoreBytes(next, await backupOf(phone))).toMatchObject({ removed: 1 });
    expect([await entries(next), await notes(next)]).toEqual([[], []]);
  });

  test('is forgotten by Undo import, also where an older backup remembers it', async () => {
    const { phone } = await phoneThatDeleted();
    const backup = await backupOf(phone);
    await undoImport(phone);
    await importText(phone, file);
    expect(await restoreBytes(phone, backup)).toMatchObject({ removed: 0 });
    expect(await readings(phone)).toEqual([99]);
  });

  test('by Undo import does not come back with a repair', async () => {
    const [phone, files] = [await openPhone(), fakeBackupFiles()];
    await importText(phone, file);
    await keepDailyCopy(phone, files);
    await undoImport(phone);
    const next = await repaired(phone, files, 'latestCopy');
    expect(await entries(next)).toEqual([]);
    next.clock.now += MINUTE_MS;
    expect(await entries(await repaired(next, files, 'latestCopy'))).toEqual([]);
  });

  test('by Undo import, and then restored, is in the copy that a repair uses', async () => {
    const [phone, files] = [await openPhone(), fakeBackupFiles()];
    await importText(phone, file);
    const backup = await backupOf(phone);
    await undoImport(phone);
    await restoreBytes(phone, backup);
    await keepDailyCopy(phone, files);
    expect(await readings(await repaired(phone, files, 'latestCopy', 'entries'))).toEqual([99]);
  });
});

describe('a restore', () => {
  const TOUJEO = { ...BASAL, id: 'toujeo', name: 'Toujeo' };
  const TARGET = { lowMgdl: 85, highMgdl: 120 };

  test.each([
    ['its replacement’s', [basalAt('08:00', { id: 'new', medicationId: TOUJEO.id })]],
    ['none', []],
  ])('leaves a replaced insulin archived, with no reminder but %s', async (_, reminders) => {
    const phone = await openPhone([BASAL]);
    await addEntries(phone, [dose('22:00', 14, BASAL)]);
    await saveReminder(phone, basalAt('22:00', { id: 'old', medicationId: BASAL.id }));
    const backup = await backupOf(phone);
    await deleteReminder(phone, 'old');
    for (const insulin of [{ ...BASAL, archived: true }, TOUJEO]) await putMedication(phone.sql, insulin);
    for (const reminder of reminders) await saveReminder(phone, reminder);
    await restoreBytes(phone, backup);
    expect(await allReminders(phone.sql)).toMatchObject(reminders);
    expect(await allMedications(phone.sql)).toMatchObject([{ archived: true }, TOUJEO]);
  });

  test.each([[['fasting']], [['fasting', 'bedtime']]])(
    'brings back no removed target of %j',
    async (contexts) => {
      const phone = await openPhone([RAPID]);
      await addEntries(phone, [dose('08:00', 4)]);
      await changeSettings(phone, { targetSet: 'custom' });
      for (const context of contexts) await setCustomTarget(phone, context, TARGET);
      const backup = await backupOf(phone);
      await setCustomTarget(phone, 'fasting', null);
      const before = await readSettings(phone.sql);
      await restoreBytes(phone, backup);
      expect(await readSettings(phone.sql)).toEqual(before);
    },
  );

  test('leaves the settings of a diary of one note', async () => {
    const [old, phone] = [await openPhone(), await openPhone()];
    await changeSettings(old, { glucoseUnit: 'mmol' });
    await saveDiaryNote(phone, 'fever', valuesAt(at('09:00'), { note: 'Fever' }));
    await restoreBytes(phone, await backupOf(old));
    expect((await readSettings(phone.sql)).glucoseUnit).toBe('mgdl');
  });

  test('gives insulins that a repair left unknown their names and kinds', async () => {
    const phone = await openPhone([RAPID, BASAL]);
    await addEntries(phone, [dose('08:00', 6), dose('22:00', 18, BASAL)]);
    const backup = await backupOf(phone);
    const next = await repaired(phone, fakeBackupFiles(), 'readable', 'medications');
    expect(Object.keys(await units(next))).toEqual(['Unknown insulin 1', 'Unknown insulin 2']);
    expect(await importText(next, await exportText(phone))).toMatchObject({ imported: 0 });
    await restoreBytes(next, backup);
    expect(await units(next)).toEqual({ Fiasp: 6, Tresiba: 18 });
    expect(await allMedications(next.sql)).toEqual([RAPID, BASAL]);
  });

  test.each([0, 1])('counts the rows that it cannot take, beside %i entries', async (count) => {
    const [phone, pieces] = [await openPhone([RAPID]), []];
    await addEntries(phone, Array(count).fill(dose('08:00', 4)));
    const writeLine = await startBackup(
      MIGRATIONS.length,
      async (bytes) => void pieces.push(bytes),
      fakeBackupFiles().sha256,
    );
    const same = {
      at_ms: 1e12,
      offset_min: 0,
      note: '',
      note_folded: '',
      note_tags: '',
      source: 'manual',
      created_at: 0,
      updated_at: 0,
    };
    await writeLine(
      { table: 'entries', count: 2, same, columns: ['id', 'glucose_mgdl'] },
      '[["a",100],["b",null]]',
    );
    await writeLine({ summary: { format: MIGRATIONS.length, createdAt: 1e12, entries: 2, notes: 0 } }, '[]');
    expect(await restoreBytes(phone, Buffer.concat(pieces))).toMatchObject({ added: 1, skipped: 1 });
  });
});

describe('a row that is corrected and imported again', () => {
  const fileWith = (glucose, ...more) =>
    libreView(['08:00', 'strip', glucose], ['08:00', 'note', 'Pizza'], ...more);

  test.each([
    ['its entry', [['08:00', 'carbs', 45]], { carbsGrams: 45 }],
    ['its note', [], {}],
  ])('joins %s, and Undo import parts them again', async (_, more, values) => {
    const phone = await openPhone();
    await importText(phone, fileWith(1420, ...more));
    const before = await exportText(phone);
    expect(await importText(phone, fileWith(142, ...more))).toMatchObject({ imported: 1, alreadyPresent: 0 });
    expect(await importText(phone, fileWith(142, ...more))).toMatchObject({ imported: 0, alreadyPresent: 1 });
    expect([await entries(phone), await notes(phone)]).toMatchObject([
      [{ glucoseMgdl: 142, note: 'Pizza', ...values }],
      [],
    ]);
    await undoImport(phone);
    expect(await exportText(phone)).toBe(before);
  });
});

test('screens hear of an import’s new insulin before its first dose is stored', async () => {
  const phone = await openPhone();
  let heard;
  phone.db.onChange((topics) => topics.includes('medications') && (heard ??= phone.db.read(allMedications)));
  await importCsv(phone, await readText(phone, libreView(['08:00', 'rapid', 4])), () =>
    expect(heard).toBeDefined(),
  );
  expect(await heard).toMatchObject([{ name: 'Rapid insulin' }]);
});

test('the preview’s average day is of the whole file, whatever the diary has of it', async () => {
  const phone = await openPhone([RAPID, BASAL]);
  await addEntries(phone, [dose('08:00', 4)]);
  const file = libreViewOf([
    ['05.01.2027 08:00', 'rapid', 4],
    ['05.01.2027 08:00', 'carbs', 45],
    ['05.01.2027 22:00', 'basal', 14],
    ['06.01.2027 08:00', 'historic', 100],
  ]);
  const { whole } = await previewImport(phone, await readText(phone, file));
  expect(whole).toEqual({ readings: 1, meals: 1, carbs: 45, doses: 2, units: 18, notes: 0 });
});

describe('what format 2 recorded', () => {
  const file = libreView(['03:00', 'historic', 48], ['03:15', 'historic', 80]);

  /** `change` is SQL, as format 2 ran it, on a diary that has the file's readings as `i.0` and `i.1`. */
  async function upgraded(change) {
    const sql = await openMemorySqlite();
    await openDiaryDatabase(sql, MIGRATIONS.slice(0, 2));
    const rows = [valuesAt(at('03:00'), { glucoseMgdl: 48 }), valuesAt(at('03:15'), { glucoseMgdl: 80 })];
    await insertEntries(
      sql,
      rows.map((row, place) => ({ ...row, id: `i.${place}` })),
      'csv',
      5,
    );
    await sql.exec(change);
    return openTestDiary({ file: sql.bytes() });
  }
  const DELETE = "UPDATE entries SET deleted_at = 9 WHERE id = 'i.0'";

  test.each([
    ['a deleted reading', `${DELETE}; DELETE FROM entries WHERE id = 'i.0'`, [80]],
    ['a delete that was not yet purged', DELETE, [80]],
    [
      'a corrected reading',
      "UPDATE entries SET glucose_mgdl = 84, updated_at = 9 WHERE id = 'i.0'",
      [84, 80],
    ],
    ['a delete whose import was undone', `${DELETE}; DELETE FROM entries`, [48, 80]],
  ])('of %s holds for the next import', async (_, change, expected) => {
    const phone = await upgraded(change);
    await importText(phone, file);
    expect(await readings(phone)).toEqual(expected);
  });

  test('of a reading that only got a note is cleared', async () => {
    const { sql } = await upgraded(
      "UPDATE entries SET glucose_mgdl = 48, note = 'x', updated_at = 9 WHERE id = 'i.0'",
    );
    expect(await sql.all('SELECT * FROM former_values')).toEqual([]);
  });

  test('of a filled-in context is no edit, and can still be undone', async () => {
    const phone = await upgraded(`
      INSERT INTO imports VALUES ('last', 9, 0, 1); INSERT INTO import_changes VALUES ('last', 'i.0', 0, 0, 5, 9);
      UPDATE entries SET context = 'night', updated_at = 9 WHERE id = 'i.0'`);
    expect(await entryById(phone.sql, 'i.0')).toMatchObject({ context: 'night', updatedAt: 5 });
    await undoImport(phone);
    expect(await entryById(phone.sql, 'i.0')).toMatchObject({ context: null, glucoseMgdl: 48 });
  });
});
