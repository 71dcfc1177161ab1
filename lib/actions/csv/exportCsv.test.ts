import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CONTEXTS } from '@/lib/domain/entry';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { updateEntry } from '@/lib/storage/entries';
import { writeSettings } from '@/lib/storage/settings';
import { CSV_HEADER, exportText, importText } from '@/tests/support/csv';
import { addEntries, BASAL, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { fillDiary } from '@/tests/support/generatedDiary';
import { deleteEntry } from '../deleteEntry';
import { exportCsv, writeCsv } from './exportCsv';

const AT = '2024-01-31T08:30:00+01:00';

const contents = ({ sql }) =>
  sql.all(`SELECT at_ms, offset_min, glucose_mgdl, context, carbs_g, insulin_units, name, kind, hex(note) AS note
    FROM entries LEFT JOIN medications ON medications.id = medication_id ORDER BY at_ms, offset_min, seq`);

test('the file is in mg/dL and grams with each entry’s own offset, and holds nothing deleted', async () => {
  const diary = await openTestDiary({ medications: [RAPID] });
  await writeSettings(diary.sql, { glucoseUnit: 'mmol', carbUnit: 'bu' });
  const [, , deleted] = await addEntries(diary, [
    valuesAt('2024-06-10T07:00:00+12:00', { carbsGrams: 36, insulinUnits: 4.5, medicationId: RAPID.id }),
    valuesAt('2024-01-31T08:30:05.020-03:30', { glucoseMgdl: 150, context: 'fasting', note: 'чай, "к чаю"' }),
    valuesAt(AT, { glucoseMgdl: 62 }),
  ]);
  await deleteEntry(diary, deleted);
  expect((await exportText(diary)).split('\r\n')).toEqual([
    `\ufeff${CSV_HEADER}`,
    '2024-01-31T08:30:05.020-03:30,150,fasting,,,,,"чай, ""к чаю"""',
    '2024-06-10T07:00:00+12:00,,,36,4.5,Fiasp,rapid,',
    '',
  ]);
});

test.each(['=1+1', '+2', '-3 after a run', '@home', ' =1', '\tx', '=1\n2'])(
  'a spreadsheet will not run the note %j',
  async (note) => {
    const diary = await openTestDiary();
    await addEntries(diary, [valuesAt(AT, { glucoseMgdl: 100, note })]);
    expect(await exportText(diary)).toContain(`,"'${note}"\r\n`);
  },
);

test('export then import is exact, and adds nothing to the diary that it came from', async () => {
  const awkward = fc.constantFrom(...'=\'",;\t\r\n -+@\ufeff\0я😀#'.match(/./gsu));
  const note = fc.oneof(fc.string({ unit: awkward }), fc.string({ unit: 'binary', maxLength: 500 }));
  const name = fc.constantFrom('Fiasp', '=Lantus', "'=x", 'Mix 70/30, "pen"', 'Левемир');
  const entry = fc.record({
    atMs: fc.integer({ min: 86_400_000, max: Date.parse(NOW) }),
    offsetMin: fc.integer({ min: -720, max: 840 }),
    glucoseMgdl: fc.option(fc.integer({ min: 20, max: 600 })),
    context: fc.option(fc.constantFrom(...CONTEXTS)),
    carbsGrams: fc.option(fc.nat(500_000).map((thousandths) => thousandths / 1000)),
    insulinUnits: fc.integer({ min: 50, max: 10_000 }).map((hundredths) => hundredths / 100),
    medicationId: fc.constant(BASAL.id),
    note,
  });
  await fc.assert(
    fc.asyncProperty(fc.array(entry, { maxLength: 12 }), name, async (entries, medicationName) => {
      const old = await openTestDiary({ medications: [{ ...BASAL, name: medicationName }] });
      await addEntries(old, entries);
      const file = await exportText(old);
      const fresh = await openTestDiary();
      await importText(fresh, file);
      expect(await contents(fresh)).toEqual(await contents(old));
      expect(await importText(old, file)).toMatchObject({ imported: 0, alreadyPresent: entries.length });
    }),
    { numRuns: process.env.EXHAUSTIVE ? 200 : 40 },
  );
});

test('a diary of many pages and chunks moves whole', async () => {
  const old = await openTestDiary({ medications: [RAPID, BASAL] });
  await fillDiary(old, { count: 6000, sensor: true });
  await addEntries(old, Array(6000).fill(valuesAt(AT, { carbsGrams: 1, note: 'ёж 😀\r\n"ещё", строка' })));
  const fresh = await openTestDiary();
  expect(await importText(fresh, await exportText(old))).toMatchObject({ imported: 12_000, skipped: [] });
  expect(await contents(fresh)).toEqual(await contents(old));
});

test('an archived insulin keeps its name and kind beside what the new phone has', async () => {
  const old = await openTestDiary({ medications: [{ ...BASAL, archived: true }] });
  const dose = valuesAt(AT, { insulinUnits: 14, medicationId: BASAL.id });
  await addEntries(old, [dose, valuesAt(AT, { glucoseMgdl: 100 }), valuesAt(AT, { carbsGrams: 20 })]);
  const fresh = await openTestDiary();
  await addEntries(fresh, [valuesAt(NOW, { glucoseMgdl: 120 })]);
  await importText(fresh, await exportText(old));
  expect(await contents(fresh)).toMatchObject([
    { name: 'Tresiba', kind: 'basal' },
    {},
    {},
    { glucose_mgdl: 120 },
  ]);
});

test('a file that could not be written whole is not offered', async () => {
  const diary = await openTestDiary();
  const broken = { append: () => Promise.reject(new Error('No space left')), share: expect.unreachable };
  await expect(exportCsv(diary, { create: async () => broken })).rejects.toThrow('No space left');
});

test.each(['x;=1+1', 'x\t=1+1', 'x|=1+1'])(
  'the note %j is quoted, whatever a spreadsheet splits at',
  async (note) => {
    const diary = await openTestDiary();
    await addEntries(diary, [valuesAt(AT, { glucoseMgdl: 100, note })]);
    expect(await exportText(diary)).toContain(`,"${note}"\r\n`);
  },
);

test('diary notes are rows among the entries, also where a page ends between them', async () => {
  const old = await openTestDiary();
  await addEntries(old, [
    ...Array(3999).fill(valuesAt(AT, { carbsGrams: 1 })),
    valuesAt(NOW, { carbsGrams: 2 }),
  ]);
  for (const note of ['Fever', '=run']) await putDiaryNote(old.sql, note, { ...valuesAt(AT), note }, 0);
  const text = await exportText(old);
  expect(text.split('\r\n').slice(-5)).toEqual([
    `${AT},,,1,,,,`,
    `${AT},,note,,,,,Fever`,
    `${AT},,note,,,,,"'=run"`,
    `${NOW},,,2,,,,`,
    '',
  ]);
  const fresh = await openTestDiary();
  await importText(fresh, text);
  expect(await exportText(fresh)).toBe(text);
});

function memoryFiles(onAppend) {
  const texts = new Map();
  async function create(name) {
    texts.set(name, '');
    return { append: async (text) => void (texts.set(name, texts.get(name) + text), await onAppend?.(text)) };
  }
  return { texts, create };
}

test('a diary too large for one import is written in parts that each import', async () => {
  const old = await openTestDiary({ medications: [RAPID, BASAL] });
  await fillDiary(old, { count: 13_000, sensor: true });
  const [files, fresh] = [memoryFiles(), await openTestDiary()];
  await writeCsv(old, files, undefined, 350_000);
  expect([...files.texts.keys()]).toEqual([
    'glucose-diary-2027-01-06.csv',
    'glucose-diary-2027-01-06-part-2.csv',
  ]);
  for (const text of files.texts.values()) {
    expect(Buffer.byteLength(text)).toBeLessThanOrEqual(350_000);
    await importText(fresh, text);
  }
  expect(await exportText(fresh)).toBe(await exportText(old));
});

test('a Save goes through during an export, and an entry that it moves is written once', async () => {
  const diary = await openTestDiary();
  const [id] = await addEntries(diary, [valuesAt(AT, { glucoseMgdl: 77 })]);
  await addEntries(diary, Array(5000).fill(valuesAt(AT, { carbsGrams: 1 })));
  const moved = valuesAt(NOW, { glucoseMgdl: 77 });
  const files = memoryFiles(
    (text) =>
      text.includes(`${AT},77`) && diary.db.write(['entries'], (sql) => updateEntry(sql, id, moved, 0)),
  );
  expect(await writeCsv(diary, files)).toMatchObject({ entries: 5001 });
  expect([...files.texts.values()].join().match(/.*,77,/g)).toEqual([`${NOW},77,`]);
});
