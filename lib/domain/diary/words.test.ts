import { expect, test } from 'vitest';
import { NOW, RAPID, valuesAt, ZONE } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { dayOf, MINUTE_MS } from '../time';
import { lastLoggedRows } from './lastLogged';
import { changeWords, entryWords, foreignOffset, historyWords } from './words';

const NOW_MS = Date.parse(NOW);
const plain = (text) => text.replaceAll('\u00a0', ' ');

test.each([
  [0, '', 'down', 'down 12.1 since the previous reading'],
  [5, 'in 5 min', 'down', 'down 12.1 in 5 min'],
  [20, 'in 20 min', 'down', 'down 12.1 in 20 min'],
  [21, 'in 21 min', null, 'down 12.1 in 21 min'],
  [105, 'in 1 h 45 min', null, 'down 12.1 in 1 h 45 min'],
  [667, 'in 11 h', null, 'down 12.1 in 11 h'],
])('a fall over %i minutes says "%s", with the arrow %s', (minutes, time, arrow, spoken) => {
  const readings = [
    valuesAt(NOW_MS, { glucoseMgdl: 56 }),
    valuesAt(NOW_MS - minutes * MINUTE_MS, { glucoseMgdl: 274 }),
  ];
  const words = changeWords(readings, testFormat({ glucoseUnit: 'mmol' }));
  expect([words.amount, plain(words.time), words.arrow, plain(words.spoken)]).toEqual([
    '−12.1',
    time,
    arrow,
    spoken,
  ]);
});

test.each([
  [162, 'fasting', 'Over target', 'Over target, in range 70–180'],
  [75, 'fasting', 'Under target', 'Under target, in range 70–180'],
  [130, 'fasting', 'In range', 'In range'],
  [162, null, 'In range', 'In range'],
  [181, 'fasting', 'High', 'High'],
])('%i with the context %s reads "%s"', (glucoseMgdl, context, range, spokenRange) => {
  const wording = {
    ...testFormat({ targets: { fasting: { lowMgdl: 80, highMgdl: 130 } } }),
    medications: [],
  };
  expect(entryWords(valuesAt(NOW, { glucoseMgdl, context }), wording)).toMatchObject({ range, spokenRange });
});

test.each([
  [57, [4], 'Fiasp 4 units', '57 min ago'],
  [719, [60, 60], 'Fiasp 120 units (60 + 60)', '11 h 59 min ago'],
  [720, [4], 'Fiasp 4 units', 'Today, 00:29'],
  [45 * 60 + 34, [4], 'Fiasp 4 units', 'Mon 4 Jan, 14:55'],
])(
  'a dose from %i minutes ago, in the parts %j, is last logged as "%s", "%s"',
  (minutes, parts, ...words) => {
    const dose = { ...valuesAt(NOW_MS - minutes * MINUTE_MS), name: 'Fiasp', parts };
    const [{ what, when }] = lastLoggedRows([dose], [], valuesAt(NOW), ZONE, testFormat());
    expect([what, when].map(plain)).toEqual(words);
  },
);

test('a reminder’s text is last logged at a day and time, or says how far back it was looked for', () => {
  const lines = [
    { text: 'Metformin 500', loggedAt: valuesAt(NOW_MS - 12 * MINUTE_MS) },
    { text: 'Ozempic', loggedAt: null, searchedDays: 90 },
  ];
  expect(lastLoggedRows([], lines, valuesAt(NOW), ZONE, testFormat())).toEqual([
    { what: 'Metformin 500', when: 'Today, 12:17' },
    { what: 'Ozempic', when: 'None in 90 days' },
  ]);
});

test('after a flight, Last logged says which zone’s clock a time is on', () => {
  const inTokyo = valuesAt('2027-01-06T08:00:00+09:00');
  const dose = { ...inTokyo, name: 'Tresiba', parts: [14] };
  const line = { text: 'Metformin 500', loggedAt: inTokyo };
  const rows = lastLoggedRows([dose], [line], valuesAt(NOW), ZONE, testFormat());
  expect(rows.map(({ when }) => when)).toEqual(['Today, 08:00 UTC+9', 'Today, 08:00 UTC+9']);
});

test('a history is spoken with its values, and with the dates that "was" stands for', () => {
  const history = {
    context: 'fasting',
    readings: [{ mgdl: 151 }, { mgdl: 137 }],
    meanMgdl: 137,
    previousMeanMgdl: 151,
  };
  expect(plain(historyWords(history, dayOf(valuesAt(NOW)), testFormat()).spoken)).toBe(
    'Fasting, last 14 days: 151; 137. Mean of the last 7 days: 137 mg/dL. 24 Dec – 30 Dec 2026: was 151',
  );
});

test.each([
  ['2027-01-05T08:00:00+01:00', ''],
  ['2026-07-05T08:00:00+02:00', ''],
  ['2026-07-05T08:00:00+01:00', 'UTC+1'],
  ['2027-01-05T08:00:00+00:00', 'UTC'],
  ['2027-01-05T08:00:00+05:45', 'UTC+5:45'],
  ['2027-01-05T08:00:00-03:30', 'UTC−3:30'],
])('in Berlin, %s is marked "%s"', (time, mark) => {
  expect(foreignOffset(valuesAt(time), 'Europe/Berlin')).toBe(mark);
});

test.each([
  ['Fiasp\u202e', 'Fiasp 12.5 units'],
  ['لانتوس', '\u200e\u2068لانتوس\u2069 12.5 units'],
])('the name %j cannot reorder its dose', (name, insulin) => {
  const entry = valuesAt(NOW, { insulinUnits: 12.5, medicationId: RAPID.id });
  expect(plain(entryWords(entry, { ...testFormat(), medications: [{ ...RAPID, name }] }).insulin)).toBe(
    insulin,
  );
});
