import { describe, expect, test } from 'vitest';
import { everyMinutes, hoursAgo, reading, reviewOf } from '@/tests/support/charts';
import { valuesAt } from '@/tests/support/diary';
import { testFormat } from '@/tests/support/format';
import { dailyAverageText } from './amounts';
import { keyFigures } from './figures';
import { withSource } from './review';

const wording = testFormat();
const midnight = (daysAgo) => `${new Date(hoursAgo(daysAgo * 24)).toISOString().slice(0, 10)}T00:00:00+01:00`;
const eachDay = (from, to, entriesOn) =>
  Array.from({ length: from - to + 1 }, (_, index) => entriesOn(midnight(from - index))).flat();
const sticks = (from, to, mgdl = 219) =>
  eachDay(from, to, (start) => everyMinutes(180, start, Array(4).fill(mgdl)));
const sensor = (from, to, mgdl = 120) =>
  eachDay(from, to, (start) => everyMinutes(15, start, Array(48).fill(mgdl)));
const figuresOf = (review) => keyFigures(review, wording).figures;

describe('sensor and meter', () => {
  test('76 days of finger sticks are not outweighed by 14 of a sensor', async () => {
    const review = await reviewOf(sticks(89, 14), { length: 90, imported: sensor(13, 0) });
    expect(review.source).toBe('meter');
    expect(figuresOf(review)).toMatchObject({
      mean: { value: '219' },
      ea1c: { value: '9.3%' },
      inRange: { value: '0%' },
    });
    const switched = withSource(review, 'sensor');
    expect(figuresOf(switched)).toMatchObject({ mean: { value: '120' }, readings: { value: '672' } });
    expect(switched.parts[0].statistics.meanMgdl).toBe(120);
    expect(withSource(switched, 'meter').statistics).toEqual(review.statistics);
  });

  test('each source’s eA1c has its dates', async () => {
    const review = await reviewOf(sticks(29, 14), { length: 30, imported: sensor(13, 0) });
    const dates = [review, withSource(review, 'sensor')].map((own) => figuresOf(own).ea1c.dates);
    expect(dates).toEqual(['8 Dec – 23 Dec 2026', '24 Dec 2026 – 6 Jan 2027']);
  });

  test('a reading with a note makes no sensor day, but stays the sensor’s on one', async () => {
    const dayOf = (count) => {
      const [first, ...rest] = everyMinutes(30, midnight(1), Array(count).fill(100));
      return reviewOf([], { imported: [{ ...first, note: 'shaky' }, ...rest] });
    };
    expect([...(await dayOf(25)).dayKinds.values()]).toEqual(['meter']);
    expect((await dayOf(26)).series.isSensor).toEqual(Array(26).fill(1));
  });

  test('lows cover every reading, whichever source is shown', async () => {
    const review = await reviewOf([...sticks(6, 4), ...sticks(3, 3, 60)], {
      imported: [...sensor(2, 1), ...sensor(0, 0, 50)],
    });
    expect([review, withSource(review, 'sensor')].map((shown) => figuresOf(shown).lows.value)).toEqual([
      '5',
      '5',
    ]);
  });

  test.each([
    ['a fifth of the days', 4, true],
    ['less than a fifth', 5, false],
  ])('with a meter on %s', async (_, sensorDays, isSplit) => {
    const review = await reviewOf(sticks(6, 6), { imported: sensor(sensorDays, 1) });
    expect([review.source, review.other !== null]).toEqual(['sensor', isSplit]);
    expect(review.statistics.count).toBe(sensorDays * 48 + (isSplit ? 0 : 4));
  });

  test('the first hours of today are no meter day', async () => {
    const imported = [...sensor(1, 1), ...everyMinutes(15, midnight(0), [100, 100, 100])];
    expect(await reviewOf([], { imported })).toMatchObject({ other: null, statistics: { count: 51 } });
  });

  test('the last 24 hours are the meter’s if the sensor stopped before them', async () => {
    const entries = [20, 14, 4].map((hours) => reading(hoursAgo(hours), 150));
    expect(await reviewOf(entries, { length: 1, imported: sensor(1, 1) })).toMatchObject({
      source: 'meter',
      other: null,
      statistics: { count: 3 },
    });
  });

  test('a meter’s imported readings are a meter’s', async () => {
    const review = await reviewOf([], { imported: [...sticks(6, 3), ...sensor(2, 0)] });
    expect(review).toMatchObject({
      source: 'meter',
      statistics: { count: 16 },
      other: { statistics: { count: 144 } },
    });
  });
});

describe('sensors of different intervals', () => {
  const week = (from, minutes, mgdl) =>
    everyMinutes(minutes, midnight(from), Array((7 * 1440) / minutes).fill(mgdl));
  const reviewOfSensor = (imported) => reviewOf([], { length: 14, last: '2027-01-05', imported });

  test('a week at 220 every 15 minutes and one at 120 every 5 weigh the same', async () => {
    const review = await reviewOfSensor([...week(14, 15, 220), ...week(7, 5, 120)]);
    const { figures, ranges } = keyFigures(review, wording);
    expect(figures).toMatchObject({
      inRange: { value: '50%' },
      mean: { value: '170' },
      cv: { value: '29.4%' },
      readings: { value: '2,688' },
    });
    expect(ranges[3]).toMatchObject({ percent: 50, readings: 672 });
    expect(review.parts.map(({ statistics }) => statistics.meanMgdl)).toEqual(Array(5).fill(170));
  });

  test.each([
    ['a 5-minute sensor that loses readings', 5, (all) => all.filter((_, index) => index % 6 < 4)],
    [
      'a 15-minute sensor that is often scanned',
      15,
      (all) =>
        all.flatMap((row, index) =>
          index % 2 ? row : [row, { ...row, atMs: row.atMs + (2 + (index % 11)) * 60_000 }],
        ),
    ],
  ])('%s keeps its interval', async (_, minutes, change) => {
    const review = await reviewOfSensor([...week(14, minutes, 220), ...change(week(7, minutes, 120))]);
    expect(review.series.weight).toBeUndefined();
  });
});

describe('"was"', () => {
  test.each([
    ['11 days before 90 full ones', 100, undefined],
    ['44 days', 133, undefined],
    ['45 days', 134, 'was 100'],
  ])('after %s', async (_, first, before) => {
    const review = await reviewOf([...sticks(first, 90, 100), ...sticks(89, 0)], { length: 90 });
    expect(figuresOf(review).mean.before).toBe(before);
    expect(keyFigures(review, wording).wasNote).toBe(before ? '“Was” is 11 Jul – 8 Oct 2026' : null);
  });

  test('never compares a sensor with a meter', async () => {
    const figures = figuresOf(await reviewOf(sticks(13, 7), { imported: sensor(6, 0) }));
    expect(Object.values(figures).flatMap(({ before }) => before ?? [])).toEqual([]);
  });

  test('takes the sensor’s part of a split span before, and leaves out its lows', async () => {
    const figures = figuresOf(
      await reviewOf(sticks(13, 11), { imported: [...sensor(10, 7, 150), ...sensor(6, 0)] }),
    );
    expect([figures.mean.before, figures.lows.before]).toEqual(['was 150', undefined]);
  });
});

describe('daily averages', () => {
  const carbs = (daysAgo, carbsGrams) => valuesAt(hoursAgo(daysAgo * 24), { carbsGrams });
  const averageOf = async (entries, options) =>
    dailyAverageText(wording, await reviewOf(entries, options), 'carbs').replaceAll('\u00a0', ' ');

  test('count whole days, and say how many', async () => {
    const entries = [...[1, 2, 3, 4, 5].map((daysAgo) => carbs(daysAgo, 200)), carbs(0, 40)];
    expect(await averageOf(entries)).toBe('Carbs 200 g a day, over 5 days');
    expect(await averageOf(entries, { last: '2027-01-05' })).toBe('Carbs 200 g a day, over 5 days');
    expect(await averageOf(entries, { days: 'weekends' })).toBe('Carbs 200 g a day, over 2 days');
  });

  test('never pass today’s part off as a whole day', async () => {
    expect(await averageOf([carbs(0, 40)])).toBe('Carbs 40 g so far today');
  });

  test('give all of today after a flight west, as the Diary does', async () => {
    const entries = [
      valuesAt('2027-01-07T01:00:00+09:00', { carbsGrams: 15 }),
      valuesAt('2027-01-06T12:00:00-10:00', { carbsGrams: 100 }),
    ];
    const inHonolulu = { now: '2027-01-06T20:00:00-10:00', zone: 'Pacific/Honolulu' };
    expect(await averageOf(entries, inHonolulu)).toBe('Carbs 115 g so far today');
  });
});

test('after Tokyo to Honolulu, 7 d holds every past entry, and none that is ahead of the clock', async () => {
  const entries = [
    reading('2027-01-06T20:00:00+09:00', 100),
    reading('2027-01-07T08:00:00+09:00', 110, { carbsGrams: 50 }),
    reading('2027-01-06T14:00:00-10:00', 120),
    reading('2028-01-06T14:00:00-10:00', 250),
  ];
  const review = await reviewOf(entries, { now: '2027-01-06T15:00:00-10:00', zone: 'Pacific/Honolulu' });
  expect(review).toMatchObject({ series: { mgdl: [100, 110, 120] }, totals: [{ carbsGrams: 50 }] });
  expect(figuresOf(review).readings.remark).toMatch(/^on 2 of 8\sdays$/);
});

test('a reading that was stored twice counts once', async () => {
  const fill = ({ sql }) => sql.run('UPDATE entries SET is_duplicate = 1 WHERE glucose_mgdl = 61');
  const review = await reviewOf([], { imported: [...sensor(1, 1), ...sensor(1, 1, 61)], fill });
  expect(review).toMatchObject({ statistics: { count: 48, meanMgdl: 120 }, lows: [], days: [{ count: 48 }] });
});

test('a sensor’s first and last hour stay the sensor’s on days that also have finger sticks', async () => {
  const imported = everyMinutes(5, '2027-01-04T23:00:00+01:00', Array(12 + 288 + 12).fill(120));
  const sticks = [reading('2027-01-04T08:00:00+01:00', 300), reading('2027-01-06T07:30:00+01:00', 200)];
  const { statistics, other } = await reviewOf(sticks, { imported });
  expect(statistics).toMatchObject({ count: 2, meanMgdl: 250 });
  expect(other.statistics).toMatchObject({ count: 312, meanMgdl: 120 });
});
