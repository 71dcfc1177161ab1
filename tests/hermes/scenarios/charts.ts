import { totalText } from '@/lib/domain/charts/amounts';
import { dailyBarsChart } from '@/lib/domain/charts/dailyBars';
import { hourTicks, instantsOf } from '@/lib/domain/charts/dayAxis';
import { paintOf, swatchOf } from '@/lib/domain/charts/drawing';
import { keyFigures, rangeText } from '@/lib/domain/charts/figures';
import { labResultText } from '@/lib/domain/charts/labResult';
import { periodSince, stepped, withFirstDay } from '@/lib/domain/charts/period';
import { isEmpty, withSource } from '@/lib/domain/charts/review';
import { targetFigures } from '@/lib/domain/charts/targetFigures';
import { stopTapped, stopText, stopUnder } from '@/lib/domain/charts/touch';
import { traceOf } from '@/lib/domain/charts/trace';
import { trendChart, trendContexts } from '@/lib/domain/charts/trend';
import { typicalDayChart } from '@/lib/domain/charts/typicalDay';
import { partHours, partName, periodName } from '@/lib/domain/charts/wording';
import { DAY_PARTS, mealtimeOf } from '@/lib/domain/dayParts';
import { CONTEXTS } from '@/lib/domain/entry';
import { dayAndTime } from '@/lib/domain/format';
import { readTypedTarget } from '@/lib/domain/profile/customTarget';
import { lacksA1c, TARGET_SETS, targetsFor, under } from '@/lib/domain/targets';
import { dayOf } from '@/lib/domain/time';
import { momentOfWallTime } from '@/lib/domain/zone';
import { putDiaryNote } from '@/lib/storage/diaryNotes';
import { ADA, everyMinutes, hoursAgo, meterDays, reviewOf, testCanvas } from '@/tests/support/charts';
import { NOW, valuesAt } from '@/tests/support/diary';

const canvases = () => [
  testCanvas({ targets: ADA }),
  testCanvas({ targets: ADA, language: 'ru', glucoseUnit: 'mmol', carbUnit: 'bu', uses24Hours: false }),
];

const meter = meterDays(20, [
  ['07:00', 'fasting', (daysAgo) => 60 + 7 * daysAgo],
  ['07:40', 'beforeMeal', (daysAgo) => 150 - daysAgo],
  ['09:30', 'afterMeal', (daysAgo) => 430 - 15 * daysAgo],
]).map((entry, index) => ({
  ...entry,
  carbsGrams: 40,
  insulinUnits: 4.5,
  medicationId: index % 3 ? 'rapid' : 'basal',
}));
const curve = (count) =>
  Array.from({ length: count }, (_, index) => Math.round(130 + 80 * Math.sin(index / 9)));
const sensor = [
  ...everyMinutes(15, '2027-01-03T22:00:00+01:00', curve(104)),
  ...everyMinutes(5, '2027-01-05T00:00:00+01:00', curve(300)),
];

async function fill({ sql }) {
  for (const [hours, note] of [
    [50, '#a1c 7.2%'],
    [74, 'Fever #sick'],
    [98, '#Sick #gym'],
  ]) {
    await putDiaryNote(sql, note, { ...valuesAt(hoursAgo(hours)), note }, 1);
  }
}

function drawn(chart) {
  if (!chart) return null;
  const finger = { x: 200, y: 50 };
  return {
    ...chart,
    key: chart.key.map(({ text, shape }) => [text, swatchOf(shape), paintOf(shape, 'red')]),
    stops: chart.stops.map((stop) => stopText(chart, stop)),
    touched: [stopUnder(chart.stops, finger)?.x, stopTapped(chart.stops, finger)?.x],
  };
}

function screenOf(review, canvas) {
  const key = keyFigures(review, canvas);
  return {
    name: periodName(canvas, review.span),
    isEmpty: isEmpty(review),
    key,
    ranges: key?.ranges.map((row) => rangeText(canvas, row)),
    lab: labResultText(canvas, review.labResult),
    carbs: totalText(canvas, review.totals, 'carbs'),
    targets: targetFigures(review, canvas, 'ada'),
    parts: review.parts,
    charts: [
      typicalDayChart(review, canvas),
      dailyBarsChart(review, canvas),
      ...[undefined, ...trendContexts(review)].map((context) => trendChart(review, canvas, context)),
    ].map(drawn),
  };
}

export const scenarios = {
  'Charts for a meter, a sensor and both': async () => {
    const screens = [];
    for (const options of [
      { length: 7 },
      { length: 1, imported: sensor },
      { length: 120, imported: sensor },
    ]) {
      const review = await reviewOf(meter, { ...options, fill });
      for (const canvas of canvases()) screens.push(screenOf(review, canvas));
      if (review.other) screens.push(screenOf(withSource(review, review.other.source), canvases()[0]));
    }
    return screens;
  },

  'a day’s trace and its hours': async () => {
    const { span, series } = await reviewOf(meter, { length: 1, last: '2027-01-05', imported: sensor });
    const moments = [sensor[104], sensor[380]];
    const instants = instantsOf(span, moments);
    const { line, marks, meterMarks } = traceOf(series, {
      span: instants,
      box: { left: 0, top: 0, width: 300, height: 100 },
      unit: 'mgdl',
    });
    return [line, marks, meterMarks, hourTicks(instants, new Map([[6, '06']]), moments)];
  },

  periods: async () => [
    stepped(periodSince(20_000, 20_100), -1, 20_100),
    withFirstDay({ firstDay: 20_000, lastDay: 20_050 }, 19_990, 20_100),
  ],

  'targets and their words': async () => [
    ['', '80', '120', 'x'].map((lowMgdl) => readTypedTarget({ lowMgdl, highMgdl: '95' }, 'mgdl')),
    meter.slice(0, 3).map(mealtimeOf),
    TARGET_SETS.map((targetSet) => {
      const choice = { targetSet, individualA1c: 7 };
      const { format } = testCanvas({ targets: targetsFor(choice, { fasting: under(95) }) });
      const words = (context) => [
        format.yourTarget(context),
        format.status(75, context),
        format.spokenStatus(160, context),
      ];
      return [lacksA1c(choice), CONTEXTS.map(words)];
    }),
  ],

  'dates, times and failures': async () =>
    canvases().map((canvas) => {
      const [{ format }, now] = [canvas, valuesAt(NOW)];
      return [
        DAY_PARTS.map((part) => [partName(canvas, part), partHours(canvas, part)]),
        [0, 0.5, 30, 9000].map((hours) => [
          format.age(hoursAgo(hours), now.atMs),
          dayAndTime(format, valuesAt(hoursAgo(hours)), dayOf(now)),
        ]),
        format.failure(new Error('disk is full')),
        momentOfWallTime('GMT+03:00', now.atMs),
      ];
    }),
};
