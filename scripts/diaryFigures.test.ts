import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { importPublicDiary } from '@/tests/support/csv';
import { openTestDiary } from '@/tests/support/diary';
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
