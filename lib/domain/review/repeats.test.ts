import { describe, expect, test } from 'vitest';
import { dayOf, DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { fisherP, repeatKey, repeatsOf, repeatWords } from './repeats';
import { dayNumber, everyMinutes, reading, testCanvas } from '@/tests/support/charts';
import { importPublicDiary } from '@/tests/support/csv';
import { openTestDiary, valuesAt } from '@/tests/support/diary';
import { addAll, plain, readRecords } from '@/tests/support/periodRecords';
import { hasPublicData } from '@/tests/support/publicData';
import { seededRandom } from '@/tests/support/random';

const FIRST_MS = Date.parse('2026-11-01T00:00:00+01:00');
/** An hour of one of the 60 days from 1 November. */
const on = (day, hour) => FIRST_MS + day * DAY_MS + Math.round(hour * 60) * MINUTE_MS;
const daysUpTo = (count, step = 1) => Array.from({ length: count }, (_, index) => index * step);
const mornings = daysUpTo(60).map((day) => reading(on(day, 8), 120));

async function repeatsFor({ entries = [], notes = [], imported = [] }, period) {
  const diary = await openTestDiary();
  await addAll(diary, { entries: [...mornings, ...entries], imported });
  const records = await readRecords(diary, { length: 60, last: '2026-12-30', ...period });
  const noted = notes.map(([atMs, note]) => valuesAt(atMs, { note }));
  const logged = [...records.loggedAround, ...noted].sort((a, b) => a.atMs - b.atMs);
  return repeatsOf(records, logged);
}

const linesOf = (repeats, wording = testCanvas()) =>
  repeats.map((repeat) => {
    const { text, comparison } = repeatWords(wording, repeat);
    return plain([text, comparison].filter(Boolean).join('. '));
  });

test('night lows after #gym give a line for the time and one for the tag, each with its lows', async () => {
  const repeats = await repeatsFor({
    notes: daysUpTo(10, 5).map((day) => [on(day, 18), day % 2 ? 'Legs #Gym' : '#gym #work']),
    entries: [...daysUpTo(8, 5).map((day) => reading(on(day + 1, 3), 56)), reading(on(2, 22), 60)],
  });
  expect(linesOf(repeats)).toEqual([
    'Lows from 02:00 to 05:00 on 8 of 60 days',
    'A low within 12 h of #Gym on 8 of 10 days. On other days, at those hours: 1 of 50',
    'A low within 12 h of #work on 4 of 5 days. On other days, at those hours: 5 of 55',
  ]);
  expect(linesOf(repeats, testCanvas({ language: 'ru' }))[0]).toBe('Гипо с 02:00 до 05:00: 8 из 60 дней');
  expect(repeats.map((repeat) => [repeatKey(repeat), repeat.lows.length])).toEqual([
    ['time', 8],
    ['#gym', 8],
    ['#work', 4],
  ]);
});

test('a time needs three days and a tenth of the days with readings, and may cross midnight', async () => {
  const lows = (count) =>
    daysUpTo(count, 3).map((day) => reading(on(day, [23.5, 0.5, 1.5][(day % 9) / 3]), 60));
  expect(await repeatsFor({ entries: lows(5) })).toEqual([]);
  expect(linesOf(await repeatsFor({ entries: lows(6) }))).toEqual([
    'Lows from 23:00 to 02:00 on 6 of 60 days',
  ]);
  const week = { length: 7, last: '2026-11-07' };
  expect(await repeatsFor({ entries: [...lows(2), reading(on(3, 1.5), 60)] }, week)).toEqual([]);
  expect(await repeatsFor({ entries: lows(3) }, week)).toHaveLength(1);
});

test('a tag that is logged with a low or its treatment is not counted', async () => {
  const days = daysUpTo(5, 7);
  const entries = days.flatMap((day) => [
    reading(on(day, 10), 55, { note: '#hypo' }),
    valuesAt(on(day, 10.4), { carbsGrams: 15, note: '#juice' }),
    reading(on(day, 16), 60),
  ]);
  expect(await repeatsFor({ entries, notes: days.map((day) => [on(day, 9.9), '#shaky']) })).toEqual([]);
  const earlier = await repeatsFor({ entries, notes: days.map((day) => [on(day, 9), '#run']) });
  expect(earlier.map(({ tag, lows }) => [tag, lows.length])).toEqual([['#run', 10]]);
});

test('a tag is set beside the same hours of other days, so an evening tag gains nothing from night lows', async () => {
  const repeats = await repeatsFor({
    entries: daysUpTo(60).map((day) => reading(on(day, 3), 60)),
    notes: daysUpTo(20, 3).map((day) => [on(day, day % 2 ? 9 : 21), '#tea']),
  });
  expect(repeats.map(repeatKey)).toEqual(['time']);
});

test('a tag from the weeks with a sensor is set beside sensor days only', async () => {
  const sensorDay = (day, hasLow) =>
    everyMinutes(15, on(day, 12), [...Array(30).fill(120), hasLow ? 60 : 120]);
  const notes = daysUpTo(6, 2).map((day) => [on(day, 13), '#new']);
  const linesWith = async (hasLow) =>
    linesOf(
      await repeatsFor({ notes, imported: daysUpTo(14).flatMap((day) => sensorDay(day, hasLow(day))) }),
    );
  expect(await linesWith(() => true)).toHaveLength(1);
  expect((await linesWith((day) => day % 2 === 0))[1]).toBe(
    'A low within 12 h of #new on 6 of 6 days. Sensor days only. On the others, at those hours: 1 of 8',
  );
});

test('a Friday’s tag keeps Saturday night’s low when only weekdays are chosen', async () => {
  const fridays = daysUpTo(4, 7).map((day) => day + 5);
  const rows = {
    entries: [...fridays.map((day) => reading(on(day + 1, 3), 60)), reading(on(2, 12), 60)],
    notes: fridays.map((day) => [on(day, 21), '#pub']),
  };
  expect(await repeatsFor(rows, { days: 'weekdays' })).toMatchObject([{ days: { withLow: 4, total: 4 } }]);
});

test('Fisher’s test gives the values of the lady tasting tea', () => {
  const p = (right) => fisherP({ withLow: right, total: 4 }, { withLow: 4 - right, total: 4 });
  expect([p(4), p(3), p(0)]).toEqual([1 / 70, 17 / 70, 1].map((value) => expect.closeTo(value, 12)));
});

describe.skipIf(!hasPublicData).each([
  ['t1d-sensor.csv', '2024-02-20'],
  ['meter-diary.csv', '1990-11-08'],
  ['meter-diary-dirty.csv', '1991-09-23'],
  ['meter-diary-meals.csv', '1990-08-12'],
])('%s', (name, last) => {
  const TRIALS = process.env.EXHAUSTIVE ? 2000 : 150;

  test('five random tags seldom give a line, and a planted one is found', { timeout: 120_000 }, async () => {
    const diary = await openTestDiary();
    await importPublicDiary(diary, name);
    const records = await readRecords(diary, { length: 90, last });
    const days = [...records.dayKinds.keys()];
    const { offsetMin } = records.lows[0].start;
    const noteAt = (wallMs, note) => ({ atMs: wallMs - offsetMin * MINUTE_MS, offsetMin, note });
    const random = seededRandom(dayNumber(last));
    // Some tags keep their hour, as a habit does, and some come at any time.
    const randomTags = () =>
      ['#a', '#b', '#c', '#d', '#e'].flatMap((tag) => {
        const [share, hour, spread] = [0.05 + random() * 0.45, random() * 24, random.pick([1, 1, 24])];
        return days
          .filter(() => random() < share)
          .map((day) => noteAt(day * DAY_MS + Math.floor(((hour + random() * spread) % 24) * HOUR_MS), tag));
      });
    const tagsFound = (notes) => repeatsOf(records, notes).flatMap(({ tag }) => tag ?? []);

    const falseLines = daysUpTo(TRIALS).filter(() => tagsFound(randomTags()).length > 0).length;
    expect(falseLines / TRIALS).toBeLessThanOrEqual(0.05);

    const planted = records.lows
      .filter((low, index, lows) => low.day !== lows[index - 1]?.day)
      .slice(0, 17)
      .map(({ start }) => ({ ...start, atMs: start.atMs - 6 * HOUR_MS, note: '#gym' }));
    expect(new Set(planted.map(dayOf)).size).toBeGreaterThan(3);
    expect(tagsFound([...planted, ...randomTags()])).toContain('#gym');
  });
});
