import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import {
  ADA,
  dayNumber,
  everyMinutes,
  hoursAgo,
  meterDays,
  reading,
  reviewOf,
  testCanvas,
} from '@/tests/support/charts';
import { valuesAt } from '@/tests/support/diary';
import { textWidth } from '../textWidth';
import { dailyBarsChart } from './dailyBars';
import { stopTapped, stopText } from './touch';
import { trendChart, trendContexts } from './trend';
import { typicalDayChart } from './typicalDay';

const canvas = testCanvas();
const at = (date, time) => `2027-01-0${date}T${time}:00+01:00`;
const dose = (time, medicationId, insulinUnits) => valuesAt(time, { medicationId, insulinUnits });
const pieces = (shape) => shape.path.match(/M/g)?.length ?? 0;
const inked = (chart, ink) => chart.shapes.filter((shape) => shape.ink === ink);
const texts = (chart) => chart.stops.map((stop) => stopText(chart, stop).replaceAll('\u00a0', ' '));

describe('the typical day', () => {
  const chartOf = async (entries, options, room = canvas) =>
    typicalDayChart(await reviewOf(entries, options), room);
  const twice = (hours) =>
    hours.flatMap((hour) => [4, 5].map((date) => reading(at(date, `${hour}:00`), 100 + date)));
  const drawn = (chart) =>
    inked(chart, 'median')
      .filter(pieces)
      .map((shape) => (shape.stroke ? 'stroke' : shape.opacity));

  test('gives lone hours a box and whiskers, and a run of hours its bands', async () => {
    expect(drawn(await chartOf(twice([12, 18, 19])))).toEqual([0.38, 'stroke', 'stroke']);
    const chart = await chartOf(twice([10, 11, 12, 13, 14, 16, 17, 18, 19, 20]));
    expect(drawn(chart)).toEqual([0.14, 0.28, 'stroke']);
    expect(inked(chart, 'median').map(pieces).filter(Boolean)).toEqual([2, 2, 2]);
    expect(chart.stops[0].opens).toEqual({ hour: 10 });
  });

  test.each([
    ['mgdl', ['70', '180', '400+', '250', '120', '300', '350']],
    ['mmol', ['3.9', '10.0', '22.2+', '13.9', '7.0', '18.0']],
  ])('stops at 400 mg/dL in %s, with higher readings on its edge', async (glucoseUnit, values) => {
    const chart = await chartOf(
      [reading(at(4, '08:00'), 400), reading(at(4, '12:00'), 600)],
      {},
      testCanvas({ glucoseUnit }),
    );
    expect(chart.labels.filter(({ anchor }) => anchor === 'end').map(({ text }) => text)).toEqual(values);
    const tops = [...inked(chart, 'veryHigh')[0].path.matchAll(/ ([\d.]+)h/g)].map(([, top]) => Number(top));
    expect(tops).toEqual([9, 9]);
    expect(texts(chart)[1]).toMatch(/Median (600|33\.3)/);
  });

  test('draws only a dot for an hour with one reading', async () => {
    const times = [
      at(4, '07:10'),
      at(5, '07:50'),
      at(5, '08:30'),
      at(4, '09:00'),
      at(5, '09:59'),
      at(4, '10:00'),
      at(5, '10:00'),
    ];
    const chart = await chartOf(times.map((time, index) => reading(time, 100 + index * 10)));
    expect(pieces(inked(chart, 'median').filter(pieces).at(-1))).toBe(3);
    expect(inked(chart, 'inRange').map(pieces)).toEqual([7]);
    expect(texts(chart).slice(0, 2)).toEqual([
      '07:00 · Median 105 · 25–75% 103–108 · 5–95% 101–110 · Readings 2',
      '08:00 · Median 120 · Readings 1',
    ]);
    expect(chart.summary).toMatch(
      /lowest in the hour from 07:00, at 105.*highest in the hour from 10:00, at 155/,
    );
  });

  test('draws a meter’s dots over its boxes', async () => {
    expect((await chartOf(twice([12]))).shapes.at(-1).ink).toBe('inRange');
  });

  test('takes a few paths for 90 days of sensor readings, and keeps a lone low', async () => {
    const entries = Array.from({ length: 25_000 }, (_, index) =>
      reading(hoursAgo(index / 12), index === 9000 ? 69 : 70 + ((index * 7) % 230)),
    );
    const chart = await chartOf([], { length: 90, imported: entries });
    const inks = chart.shapes.filter(pieces).map(({ ink }) => ink);
    expect(inks.length).toBeLessThan(15);
    expect(inks.indexOf('inRange')).toBeLessThan(inks.indexOf('median'));
    expect(chart.shapes.reduce((sum, shape) => sum + pieces(shape), 0)).toBeLessThan(5000);
    expect(inked(chart, 'low').map(pieces)).toEqual([1]);
  });
});

test('the trend’s line stops at a day without readings, and days with a low are marked', async () => {
  const entries = [
    reading(at(1, '08:00'), 100),
    reading(at(2, '08:00'), 60),
    reading(at(2, '09:00'), 200),
    reading(at(4, '08:00'), 120),
  ];
  const chart = trendChart(await reviewOf(entries), canvas);
  expect(inked(chart, 'median').map(pieces)).toEqual([2]);
  expect(inked(chart, 'low').map(pieces)).toEqual([1]);
  expect(texts(chart)[1]).toBe('Sat 2 Jan · Median 130 · Span 60–200 · Lows 1 · Readings 2');
});

test('the trend marks the diary notes that have a tag, on a day without readings too', async () => {
  const fill = async ({ sql }) => {
    await putDiaryNote(sql, 'a', { ...valuesAt(at(2, '09:00')), note: 'Changed #basal to 16' }, 1);
    await putDiaryNote(sql, 'b', { ...valuesAt(at(3, '09:00')), note: 'no tag' }, 1);
  };
  const chart = trendChart(await reviewOf([reading(at(1, '08:00'), 100)], { fill }), canvas);
  expect(texts(chart)).toEqual([
    'Fri 1 Jan · Median 100 · Readings 1',
    'Sat 2 Jan · Note Changed #basal to 16',
  ]);
  expect(chart.labels.find(({ text }) => text === '#basal').x).toBe(chart.stops[1].x);
});

describe('the trend’s tags', () => {
  async function tagsOf(length, notes) {
    const fill = ({ sql }) =>
      Promise.all(
        notes.map(([daysAgo, note], index) =>
          putDiaryNote(sql, `${index}`, { ...valuesAt(hoursAgo(daysAgo * 24)), note }, 1),
        ),
      );
    const chart = trendChart(await reviewOf([reading(hoursAgo(1), 100)], { length, fill }), canvas);
    const tags = chart.labels.map(({ text }) => text).filter((text) => text.startsWith('#'));
    return { tags, lines: pieces(chart.shapes.find(({ dashes }) => dashes)) };
  }
  const every = (step, days, note) =>
    Array.from({ length: Math.ceil(days / step) }, (_, index) => [index * step, note]);

  test('leave out a habit, and name the sick days beside a lab result', async () => {
    const sick = [20, 21, 22].map((daysAgo) => [daysAgo, '#gym skipped, #sick']);
    const notes = [...every(2, 90, 'Legs #Gym'), ...every(7, 90, '#injection'), ...sick, [15, '#a1c 7.2%']];
    expect(await tagsOf(90, notes)).toEqual({ tags: ['#a1c', '#sick'], lines: 4 });
  });

  test('leave out a tag of every day', async () => {
    expect(await tagsOf(7, every(1, 7, '#tablet'))).toEqual({ tags: [], lines: 0 });
  });
});

test('the trend of one context has only its readings, over its target, with misses as rings', async () => {
  const review = await reviewOf(
    meterDays(3, [
      ['07:00', 'fasting', (daysAgo) => [150, 100, 60][daysAgo]],
      ['09:00', 'afterMeal', (daysAgo) => [300, 50, 300][daysAgo]],
    ]),
  );
  expect(trendContexts(review)).toEqual(['fasting', 'afterMeal']);
  const chart = trendChart(review, testCanvas({ targets: ADA }), 'fasting');
  expect(texts(chart)).toEqual([
    'Mon 4 Jan · Median 60 · Lows 1 · Readings 1',
    'Tue 5 Jan · Median 100 · Readings 1',
    'Wed 6 Jan · Median 150 · Readings 1',
  ]);
  expect(chart.labels.slice(0, 3).map(({ text }) => text)).toEqual(['80', '130', '180']);
  expect(chart.key.map(({ text }) => text)).toEqual([
    'Median',
    'Your target, 80–130',
    'Outside target',
    'Day with a low',
  ]);
  expect(inked(chart, 'inRange').map(pieces)).toEqual([1]);
});

test('the trend of one context counts each low that has such a reading', async () => {
  const entries = [
    ['08:00', 60, 'beforeMeal'],
    ['08:05', 62, 'beforeMeal'],
    ['13:00', 64, 'beforeMeal'],
    ['22:00', 55, 'bedtime'],
  ].map(([time, mgdl, context]) => reading(at(5, time), mgdl, { context }));
  expect(texts(trendChart(await reviewOf(entries), canvas, 'beforeMeal'))).toEqual([
    'Tue 5 Jan · Median 62 · Span 60–64 · Lows 2 · Readings 3',
  ]);
});

test('a sensor’s trend offers no contexts', async () => {
  const imported = everyMinutes(15, at(5, '00:00'), Array(96).fill(100));
  expect(
    trendContexts(await reviewOf([reading(at(5, '07:01'), 100, { context: 'fasting' })], { imported })),
  ).toEqual([]);
});

test('past 90 days the trend and the bars go by week, and a sensor day does not outweigh the rest', async () => {
  const entries = [1, 2, 3, 8].map((days) =>
    reading(hoursAgo(days * 24), 200 + days, { carbsGrams: 100 * Math.min(days, 4) }),
  );
  const imported = everyMinutes(5, at(2, '00:00'), Array(288).fill(100));
  const today = valuesAt(at(6, '08:00'), { carbsGrams: 10 });
  const review = await reviewOf([...entries, today], { length: 91, imported });
  expect(texts(trendChart(review, canvas))).toEqual([
    '24 Dec – 30 Dec · Median day 208 · Readings 1',
    '31 Dec – 6 Jan · Median day 202 · Daily medians 100–203 · Readings 291',
  ]);
  expect(texts(dailyBarsChart(review, canvas))).toEqual([
    '24 Dec – 30 Dec · Carbs 400 g',
    '31 Dec – 6 Jan · Carbs 200 g',
  ]);
  expect(trendChart(await reviewOf(entries, { length: 90 }), canvas).stops).toHaveLength(4);
});

test('today’s bar is paler and says that it is a part of the day', async () => {
  const entries = [5, 6].map((date) => valuesAt(at(date, '08:00'), { carbsGrams: 40 }));
  const chart = dailyBarsChart(await reviewOf(entries), canvas);
  expect(texts(chart)).toEqual(['Tue 5 Jan · Carbs 40 g', 'Wed 6 Jan, so far · Carbs 40 g']);
  expect(inked(chart, 'carbs').map(({ opacity }) => opacity)).toEqual([undefined, 0.4]);
});

test('daily bars leave gaps, average the logged days only, and show a logged 0 g', async () => {
  const entries = [
    valuesAt(at(1, '08:00'), { carbsGrams: 120 }),
    valuesAt(at(3, '08:00'), { carbsGrams: 0 }),
    dose(at(3, '08:00'), 'rapid', 2.35),
    dose(at(3, '12:00'), 'rapid', 4),
    dose(at(5, '22:00'), 'basal', 14),
  ];
  const chart = dailyBarsChart(await reviewOf(entries), testCanvas({ carbUnit: 'bu' }));
  expect(inked(chart, 'carbs').map(pieces)).toEqual([2, 0]);
  expect(chart.summary).toMatch(
    /Carbs 5\.0\sBU a day, over 2\sdays; Rapid 6\.4\sunits a day, over 1\sday; Basal 14\s/,
  );
  expect(texts(chart)).toEqual([
    'Fri 1 Jan · Carbs 10.0 BU',
    'Sun 3 Jan · Carbs 0.0 BU · Rapid 6.35 units',
    'Tue 5 Jan · Basal 14 units',
  ]);
  expect([inked(chart, 'rapid')[0].dashes, inked(chart, 'basal')[0].dashes]).toEqual([
    undefined,
    expect.any(Array),
  ]);
  expect(stopTapped(chart.stops, { x: chart.stops[1].x + 5, y: 0 }).opens).toEqual({
    day: dayNumber('2027-01-03'),
  });
});

test('labels never overlap or leave the chart, at any size and in either language', async () => {
  const entry = fc.record({
    hours: fc.oneof(fc.double({ min: 0, max: 23, noNaN: true }), fc.integer({ min: 0, max: 2000 })),
    glucoseMgdl: fc.integer({ min: 20, max: 600 }),
    carbsGrams: fc.integer({ min: 0, max: 500 }),
    insulinUnits: fc.integer({ min: 1, max: 200 }).map((halves) => halves / 2),
    medicationId: fc.constantFrom('rapid', 'basal'),
  });
  const setting = fc.record({
    width: fc.integer({ min: 240, max: 680 }),
    fontSize: fc.constantFrom(14, 18, 28),
    language: fc.constantFrom('en', 'ru'),
    glucoseUnit: fc.constantFrom('mgdl', 'mmol'),
    uses24Hours: fc.boolean(),
  });
  const property = fc.asyncProperty(
    fc.array(entry, { minLength: 1, maxLength: 60, size: 'max' }),
    fc.constantFrom(1, 7, 90, 366),
    setting,
    async (drawn, length, options) => {
      const review = await reviewOf(
        drawn.map(({ hours, ...values }) => valuesAt(Math.round(hoursAgo(hours)), values)),
        {
          length,
          fill: ({ sql }) =>
            Promise.all(
              drawn
                .slice(0, 5)
                .map(({ hours }, index) =>
                  putDiaryNote(
                    sql,
                    `n${index}`,
                    { ...valuesAt(Math.round(hoursAgo(hours))), note: `#${'Щ'.repeat(1 + index * 6)}` },
                    1,
                  ),
                ),
            ),
        },
      );
      const room = testCanvas(options);
      const charts = [typicalDayChart, trendChart, dailyBarsChart].map((draw) => draw(review, room));
      for (const { labels, shapes, width, height, fontSize } of charts.filter(Boolean)) {
        const boxes = labels.map(({ text, x, y, anchor }) => {
          const length = textWidth(text, fontSize);
          const left = x - length * ({ start: 0, end: 1 }[anchor] ?? 0.5);
          return { text, left, right: left + length, top: y - fontSize * 0.8, bottom: y + fontSize * 0.1 };
        });
        const touches = (a, b) =>
          a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
        expect(boxes.filter((box) => boxes.some((other) => touches(box, other)))).toEqual([]);
        expect(
          boxes.filter(
            (box) => box.left < -0.1 || box.right > width + 0.1 || box.top < 0 || box.bottom > height,
          ),
        ).toEqual([]);
        expect(shapes.map(({ path }) => path).join()).not.toMatch(/NaN|Infinity|undefined/);
      }
    },
  );
  await fc.assert(property, { numRuns: process.env.EXHAUSTIVE ? 80 : 30 });
});
