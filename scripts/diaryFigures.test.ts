import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { everyMinutes, meterDays } from '@/tests/support/charts';
import { importPublicDiary } from '@/tests/support/csv';
import { addEntries, openTestDiary } from '@/tests/support/diary';
import { hasPublicData, publicDataPath } from '@/tests/support/publicData';
import { diaryFigures, periodOption } from './diaryFigures';

const toHundredths = (figures) =>
  JSON.parse(JSON.stringify(figures), (key, value) =>
    key === 'mean_mgdl' && value ? Number(value.toFixed(2)) : value,
  );

test.each([
  [{ from: '2024-02-30', to: '2024-03-01' }, '--from needs a date'],
  [{ from: '2024-02-01' }, '--to needs a date'],
  [{ from: '2024-02-02', to: '2024-02-01' }, '--to is before --from'],
  [{ from: '2024-02-01', to: '2024-02-02', days: 'mondays' }, '--days is weekdays or weekends'],
])('%o is refused', (options, message) => {
  expect(() => periodOption(options)).toThrow(message);
});

describe.skipIf(!hasPublicData)('chosen dates of the public diaries', () => {
  test.each(['t1d-sensor.csv', 'meter-diary.csv'])('%s has the expected figures', async (name) => {
    const diary = await openTestDiary();
    await importPublicDiary(diary, name);
    const periods = JSON.parse(readFileSync(publicDataPath('expected-periods.json'), 'utf8')).filter(
      ({ file }) => file === name,
    );
    expect(periods).not.toEqual([]);
    for (const { file: _, from, to, days, ...expected } of periods) {
      const figures = await diaryFigures(
        diary,
        { imported: 0, skipped: [] },
        periodOption({ from, to, days }),
      );
      expect(toHundredths(figures)).toMatchObject(expected);
    }
  });
});

test('the targets are given by meal, for the contexts that have one', async () => {
  const diary = await openTestDiary();
  const checks = [
    ['07:00', 'fasting', (daysAgo) => 79 + 52 * daysAgo],
    ['09:00', 'afterMeal', () => 180],
    ['11:00', 'other', () => 99],
  ];
  await addEntries(diary, meterDays(2, checks));
  expect((await diaryFigures(diary, { imported: 0, skipped: [] })).targets).toEqual({
    fasting: { reading_count: 2, mean_mgdl: 105, under: 1, over: 1 },
    afterBreakfast: { reading_count: 2, mean_mgdl: 180, under: 0, over: 2 },
  });
});

test.skipIf(!hasPublicData)(
  'the public meter diaries have the expected figures against their targets',
  async () => {
    const files = Object.entries(JSON.parse(readFileSync(publicDataPath('expected-targets.json'), 'utf8')));
    expect(files).toHaveLength(2);
    for (const [name, expected] of files) {
      const diary = await openTestDiary();
      await importPublicDiary(diary, name);
      expect((await diaryFigures(diary, { imported: 0, skipped: [] })).targets).toEqual(expected);
    }
  },
);

test('sensors of different intervals are pooled, and also weighted as in Charts', async () => {
  const diary = await openTestDiary();
  await addEntries(diary, everyMinutes(15, '2027-01-04T00:00:00+01:00', Array(96).fill(220)), 'csv');
  await addEntries(diary, everyMinutes(5, '2027-01-05T00:00:00+01:00', Array(288).fill(120)), 'csv');
  expect(await diaryFigures(diary, { imported: 0, skipped: [] })).toMatchObject({
    mean_mgdl: 145,
    weighted_by_interval: { mean_mgdl: 170, in_range_percent: 50 },
  });
});
