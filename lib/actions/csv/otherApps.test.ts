import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CsvRefusal } from '@/lib/domain/csv/refusal';
import { describeImport } from '@/lib/domain/csv/report';
import { putMedication } from '@/lib/storage/medications';
import { describeRefusal } from '@/scripts/inspectImport';
import { csvOf, exportText, importText, libreViewOf, readText } from '@/tests/support/csv';
import { addEntries, BASAL, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { deleteEntry, purgeEntries } from '../deleteEntry';
import { previewImport } from './compareFile';
import { importCsv } from './importCsv';

const pad = (number) => String(number).padStart(2, '0');
/** Each day has 24 readings, a meal with its dose, and a diary note. */
function daysOf(first, last) {
  const days = Array.from({ length: last - first + 1 }, (_, index) => `${first + index}-01-2024`);
  return libreViewOf([
    ...days.flatMap((day) =>
      Array.from({ length: 24 }, (_, hour) => [`${day} ${pad(hour)}:03`, 'historic', 100 + (hour % 2)]),
    ),
    ...days.map((day) => [`${day} 08:00`, 'rapid', 4]),
    ...days.map((day) => [`${day} 08:00`, 'carbs', 45]),
    ...days.map((day) => [`${day} 15:00`, 'note', 'Walk']),
  ]);
}

describe.each(['Europe/Berlin', 'Asia/Tokyo', 'America/Los_Angeles'])('with the phone now in %s', (zone) => {
  test.each([
    ['an overlapping', 15],
    ['the following', 17],
  ])('%s export adds its new days whole, and nothing else', async (_, first) => {
    const diary = await openTestDiary();
    await importText(diary, daysOf(14, 16));
    diary.clock.zone = zone;
    expect(await importText(diary, daysOf(first, 18))).toMatchObject({
      imported: 52,
      alreadyPresent: (17 - first) * 26,
    });
    expect(await importText(diary, daysOf(14, 18))).toMatchObject({ imported: 0 });
  });

  test('readings that the health store brought are not added again', async () => {
    const diary = await openTestDiary({ zone });
    const readings = Array.from({ length: 24 }, (_, hour) =>
      valuesAt(`2024-01-14T${pad(hour)}:03:41+01:00`, { glucoseMgdl: 102 }),
    );
    await addEntries(diary, readings, 'health');
    expect(await importText(diary, daysOf(14, 14))).toMatchObject({ imported: 2, alreadyPresent: 24 });
  });
});

test.each([
  ['both, 5 minutes later', '08:05', { carbsGrams: 45, insulinUnits: 4, medicationId: RAPID.id }, 2, []],
  ['the dose alone', '07:57', { insulinUnits: 4, medicationId: RAPID.id }, 1, [',,45,,,,']],
  [
    'the same units of basal',
    '08:00',
    { insulinUnits: 4, medicationId: BASAL.id },
    0,
    [',,45,4,Fiasp,rapid,'],
  ],
  ['another amount', '08:00', { carbsGrams: 40 }, 0, [',,45,4,Fiasp,rapid,']],
  [
    'both, 6 minutes later',
    '08:06',
    { carbsGrams: 45, insulinUnits: 4, medicationId: RAPID.id },
    0,
    [',,45,4,Fiasp,rapid,'],
  ],
])('of a meal and its dose, the user logged %s', async (_, time, values, loggedByHand, added) => {
  const diary = await openTestDiary({ medications: [RAPID, BASAL] });
  await addEntries(diary, [valuesAt(`2024-01-14T${time}:00+01:00`, { ...values, note: 'Mine' })]);
  const file = libreViewOf([
    ['14-01-2024 08:00', 'rapid', 4],
    ['14-01-2024 08:00', 'carbs', 45],
  ]);
  expect(await importText(diary, file)).toMatchObject({ loggedByHand });
  expect(await importText(diary, file)).toMatchObject({ imported: 0 });
  const rows = (await exportText(diary)).split('\r\n').slice(1, -1);
  expect(rows.filter((row) => !row.endsWith('Mine')).map((row) => row.slice(26))).toEqual(added);
});

test('one dose logged by hand stands for only one of the file’s two', async () => {
  const diary = await openTestDiary({ medications: [RAPID] });
  await addEntries(diary, [
    valuesAt('2024-01-14T08:02:00+01:00', { insulinUnits: 2, medicationId: RAPID.id }),
  ]);
  const file = libreViewOf(['08:00', '08:04'].map((time) => [`14-01-2024 ${time}`, 'rapid', 2]));
  expect(await importText(diary, file)).toMatchObject({ imported: 1, loggedByHand: 1 });
  expect(await importText(diary, file)).toMatchObject({ imported: 0 });
});

test('a false reading that the user deleted does not come back with the next export', async () => {
  const diary = await openTestDiary();
  await importText(diary, daysOf(14, 14));
  const [{ id }] = await diary.sql.all('SELECT id FROM entries WHERE is_bare');
  await deleteEntry(diary, id);
  await purgeEntries(diary);
  expect(await importText(diary, daysOf(14, 14))).toMatchObject({ imported: 0 });
});

test('the preview stores nothing, and foretells the import', async () => {
  const diary = await openTestDiary({ medications: [RAPID] });
  await importText(diary, daysOf(14, 14));
  const before = await exportText(diary);
  const read = await readText(diary, daysOf(14, 16));
  const { report, span, added, samples } = await previewImport(diary, read);
  expect(await exportText(diary)).toBe(before);
  expect(span.lastDay - span.firstDay).toBe(2);
  expect(added).toMatchObject({ readings: 48, meals: 2, doses: 2, notes: 2 });
  expect(samples).toMatchObject([
    { glucoseMgdl: 100 },
    { carbsGrams: 45, medicationId: RAPID.id },
    { note: 'Walk' },
  ]);
  expect(await importCsv(diary, read)).toEqual(report);
});

test.each([
  ['the only one of its kind', [RAPID, BASAL], 'Fiasp'],
  ['a new one where there is none', [BASAL, { ...RAPID, archived: true }], 'Rapid insulin'],
  ['a new one where there are two', [RAPID, { ...RAPID, id: 'other', name: 'Humalog' }], 'Rapid insulin'],
])('the insulin proposed is %s', async (_, medications, name) => {
  const { answers } = await readText(await openTestDiary({ medications }), daysOf(14, 14));
  expect(Object.values(answers.insulins)).toEqual([{ name, kind: 'rapid' }]);
});

test('doses that the user leaves out are counted, and their meals kept', async () => {
  const diary = await openTestDiary();
  const read = await readText(diary, daysOf(14, 14));
  for (const label of read.contents.insulins.keys()) read.answers.insulins[label] = null;
  expect(await importCsv(diary, read)).toMatchObject({ imported: 26, dosesLeftOut: 1 });
  expect(await exportText(diary)).toContain('08:00:00+01:00,,,45,,,,');
});

test('answers are remembered for the same header, until their insulin is gone', async () => {
  const diary = await openTestDiary();
  const answers = {
    columns: ['date', 'time', 'glucose', 'insulin'],
    dateOrder: 'monthFirst',
    insulin: 'basal',
  };
  await importText(diary, 'a,b,c,d\n01/02/2024,8:30,5.5,14\n', answers);
  await importText(diary, 'A;B;C;D\n03/04/2024;8:30;6,1;15\n');
  expect(await exportText(diary)).toContain('2024-03-04T08:30:00+01:00,110,,,15,Basal insulin,basal,');

  const [medication] = await diary.sql.all('SELECT * FROM medications');
  await putMedication(diary.sql, { ...medication, archived: true });
  await expect(importText(diary, 'a,b,c,d\n01/02/2024,9:30,5.5,14\n')).rejects.toMatchObject({
    reason: 'insulinNeeded',
  });
});

const MY_SUGR = Array.from(
  { length: 26 },
  (_, place) => ({ 3: 'mg/dL', 11: 'Factor 1', 14: '1 2 3' })[place] ?? 'x',
);
const CLEAN_FILES = {
  'the app’s own': csvOf(
    '2024-02-01T08:30:00+01:00,112,beforeMeal,7.5,2.35,Fiasp,rapid,Café',
    '13/02/2024 22:00,,note,,,,,Ill',
  ),
  LibreView: libreViewOf(
    ['historic', 'scan', 'strip', 'rapid', 'carbs', 'note'].map((kind) => ['27-10-2024 02:30', kind, 55]),
  ),
  Clarity:
    'Timestamp (x),Event Type,Event Subtype,Glucose Value (mg/dL),Insulin Value,Carb Value\n,Alert,High,270,,\n' +
    '2024-01-24T08:00:07,EGV,,Low,,\n2024-01-24T09:00:00,Insulin,Slow,,21,5\n',
  mySugr: `${MY_SUGR}\n"Jan 24, 2024",8:30 AM,Fasting,99,1,17,,4,1,,,45,Soup,,,,,Late,,,,,,,,GMT+02:00\n`,
  'a table':
    'Date;Time;Sugar;BU;Insulin;Medication;Tag;Note\n24.01.2024;8.30;5,5;2;4;Fiasp;Lunch;Tea\n;22:00;;;14;Lantus;;\n',
};

test.each(Object.entries(CLEAN_FILES))('%s file, mangled, gets a report or a message', async (_, clean) => {
  const diary = await openTestDiary();
  const { t, format } = testFormat();
  expect((await importText(diary, clean)).imported).toBeGreaterThan(0);
  const pieces = [
    '"',
    '""',
    ',',
    ';',
    '\t',
    '\n',
    '\r',
    '\0',
    "'",
    '-',
    ':',
    '.',
    'e9',
    '0',
    '99999',
    '😀',
    ' ',
  ];
  const piece = fc.oneof(
    { weight: 1, arbitrary: fc.uint8Array({ maxLength: 3 }) },
    {
      weight: 6,
      arbitrary: fc.constantFrom(...pieces, 'x'.repeat(600), 'constructor').map((text) => Buffer.from(text)),
    },
  );
  const edits = fc.array(fc.tuple(fc.nat(clean.length), fc.nat(8), piece), { minLength: 1, maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(edits, async (changes) => {
      const bytes = changes.reduce(
        (file, [place, cut, inserted]) =>
          Buffer.concat([file.subarray(0, place), inserted, file.subarray(place + cut)]),
        Buffer.from(clean),
      );
      const text = await importText(diary, bytes, { insulin: 'rapid' }).then(
        (report) => describeImport(t, format, report).details.join(),
        (error) => (error instanceof CsvRefusal ? describeRefusal(t, error) : Promise.reject(error)),
      );
      expect(text).not.toMatch(/{{|csv\./);
    }),
    { numRuns: Number(process.env.FUZZ_RUNS ?? 300) },
  );
});
