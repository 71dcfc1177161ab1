import { expect, test, vi } from 'vitest';
import { hoursAgo, MEDICATIONS, reading } from '@/tests/support/charts';
import { addEntries, NOW, openTestDiary, RAPID, valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { SOURCES } from '../domain/sources';
import { sendReport } from './sendReport';

const words = (html) =>
  html
    .replace(/<style.*<\/style>|<[^>]*>/gs, ' ')
    .replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code))
    .replace(/\s+/g, ' ');
const sensor = (count, mgdlAt = () => 120) =>
  Array.from({ length: count }, (_, index) => reading(hoursAgo(index / 12), mgdlAt(index)));

async function reportOf({
  typed = [],
  imported = [],
  length = 30,
  lastDay = null,
  medications = MEDICATIONS,
  ...conventions
}) {
  const diary = await openTestDiary({ medications });
  await addEntries(diary, typed);
  await addEntries(diary, imported, 'csv');
  const share = vi.fn(async () => {});
  await sendReport(
    diary,
    { share, render: async (html) => html },
    { ...testFormat(conventions), period: { length, lastDay }, delivery: 'share' },
  );
  const [html, fileName] = share.mock.lastCall;
  const text = words(html);
  return { html, fileName, text, logbook: text.slice(text.indexOf('Logbook'), text.lastIndexOf('Sources')) };
}

test('has the screen’s figures, each part, every source’s address, and months by name', async () => {
  const { text, fileName } = await reportOf({
    typed: [100, 200, 300].map((mgdl, index) => reading(hoursAgo(index * 24), mgdl)),
  });
  expect(text).toMatch(
    /8 Dec 2026 – 6 Jan 2027.*Key numbers.*Mean 200.*needs 14 days.*CV 50% unstable.*Typical day.*Daily totals.*Logbook.*Sources/,
  );
  expect(text).toContain('% of readings');
  expect(text).not.toContain('AGP');
  for (const { url } of SOURCES) expect(text).toContain(url);
  expect(fileName).toBe('glucose-report-2027-01-06-30d.pdf');
});

test.each([1, 30])('notes and names stay text over %i days', async (length) => {
  const note = '<b>& "</td><script>alert(1)</script>';
  const medications = [{ ...RAPID, name: '<img src=x>' }];
  const typed = [valuesAt(NOW, { insulinUnits: 2.35, medicationId: RAPID.id, note })];
  const { html, logbook } = await reportOf({ typed, medications, length });
  expect(html).not.toMatch(/<script|<img/);
  expect(logbook).toContain(`<img src=x> 2.35 units ${note}`);
});

test('with under 3 readings, the totals, logbook and sources remain', async () => {
  const { text } = await reportOf({ typed: [valuesAt(NOW, { carbsGrams: 45 })] });
  expect(text).toMatch(/Not enough data.*Daily totals.*45 g.*Logbook.*12:29 45 g.*Sources/);
});

test.each([1, 90])('an empty period of %i days says so', async (length) => {
  expect((await reportOf({ length })).logbook).toContain('Nothing was logged');
});

test('a day’s sensor readings are one line with their lows, and 24 imported readings keep their rows', async () => {
  const imported = sensor(25, (index) => ({ 3: 60, 4: 52, 20: 68 })[index] ?? 120);
  const { logbook } = await reportOf({ imported, typed: [reading(NOW, 130)] });
  expect(logbook).toMatch(/25 sensor readings, 10:29–12:29.*Lows: 68 at 10:49; 52 at 12:09 12:29 130 mg\/dL/);
  expect((await reportOf({ imported: sensor(24) })).logbook.match(/120 mg\/dL/g)).toHaveLength(24);
});

test('the logbook of 24 h holds only those hours', async () => {
  const typed = [valuesAt(hoursAgo(25), { carbsGrams: 11 }), valuesAt(hoursAgo(23), { carbsGrams: 22 })];
  const { text, logbook } = await reportOf({ typed, imported: sensor(600), length: 1 });
  expect(text).toContain('24 hours to 6 Jan 2027, 12:29');
  expect(logbook).toMatch(/139 sensor readings, 12:29–23:59.*22 g.*150 sensor readings/);
  expect(logbook).not.toContain('11 g');
});

test('follows the user’s language and units', async () => {
  const typed = [valuesAt(NOW, { glucoseMgdl: 150, carbsGrams: 36 })];
  const { text } = await reportOf({ typed, language: 'ru', glucoseUnit: 'mmol', carbUnit: 'bu' });
  expect(text).toMatch(/1 ХЕ = 12 г.*Журнал.*8,3 ммоль\/л · В диапазоне 3,0 ХЕ/);
});
