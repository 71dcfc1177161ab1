// The Diary, Charts, Search and the report each have queries of their own. On any diary they must agree.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sendReport } from '@/lib/actions/sendReport';
import { spanOf, todaySpan } from '@/lib/domain/charts/period';
import { BLANK_SEARCH } from '@/lib/domain/search/search';
import { momentIn, momentNow } from '@/lib/domain/zone';
import { diaryDays } from '@/lib/storage/diaryDays';
import { readSummary } from '@/lib/storage/diarySummary';
import { readReview } from '@/lib/storage/review';
import { findEntries } from '@/lib/storage/search';
import { ADA, dayNumber, MEDICATIONS, nearly, withTargetCounts } from './support/charts';
import { addEntries, openTestDiary, valuesAt } from './support/diary';
import { testFormat } from './support/format';
import { plainLows, plainReadings, plainReview } from './support/plainReview';
import { seededRandom } from './support/random';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
/** Berlin's clocks go back on 25 October, and St John's on 1 November. */
const START_MS = Date.parse('2026-10-21T00:00Z');
const ZONES = ['Europe/Berlin', 'Europe/Berlin', 'Asia/Tokyo', 'Pacific/Honolulu', 'America/St_Johns'];

const total = (values) => values.reduce((sum, value) => sum + value, 0);
const dateOf = (day) => new Date(day * DAY).toISOString().slice(0, 10);

function timestamp(zone, atMs) {
  const { offsetMin } = momentIn(zone, atMs);
  const offset = new Date(Math.abs(offsetMin) * MINUTE).toISOString().slice(11, 16);
  return `${new Date(atMs + offsetMin * MINUTE).toISOString().slice(0, 19)}${offsetMin < 0 ? '-' : '+'}${offset}`;
}

/** Some hours in one zone, with or without a sensor. The next one starts where it ends, as after a flight. */
const stay = fc.record({
  zone: fc.constantFrom(...ZONES),
  hours: fc.oneof(fc.integer({ min: 1, max: 8 }), fc.integer({ min: 20, max: 90 })),
  sensorMinutes: fc.constantFrom(null, null, 5, 15, 17),
  isMeterImported: fc.boolean(),
});

/** The rows that count, and others that must be in no figure: deleted, stored twice, or from a wrong clock. */
function generateLife(stays, random) {
  const [rows, ignored] = [[], []];
  const blank = { mgdl: null, carbs: null, rapid: null, basal: null, context: null, note: '' };
  const phase = random() * 100;
  const curve = (atMs) => Math.round(125 + 70 * Math.sin(atMs / HOUR / 1.3 + phase) + random() * 12);
  const sometimes = (value, chance = 0.5) => (random() < chance ? value : null);
  let fromMs = START_MS;
  for (const { zone, hours, sensorMinutes, isMeterImported } of stays) {
    const toMs = fromMs + hours * HOUR;
    const rowAt = (atMs, values) => ({ ...blank, time: timestamp(zone, atMs), mgdl: curve(atMs), ...values });
    // A sensor reads on even seconds and a meter on odd ones, so that no two rows tie.
    for (
      let atMs = fromMs;
      sensorMinutes && atMs < toMs;
      atMs += sensorMinutes * MINUTE + random.between(-1, 20) * 2000
    ) {
      rows.push(rowAt(atMs, { isImported: true, note: sometimes('shaky', 0.005) ?? '' }));
      if (random() < 0.02) ignored.push(rowAt(atMs + 4000, { isImported: true, mgdl: 41 }));
    }
    for (let atMs = fromMs + 1000; atMs < toMs; atMs += random.pick([10, 15, 16, 240, 300, 420]) * MINUTE) {
      const insulin = sometimes({ [random.pick(['rapid', 'basal'])]: random.between(1, 30) / 2 });
      const context = sometimes(
        random.pick(['fasting', 'beforeMeal', 'afterMeal', 'bedtime', 'other']),
        0.75,
      );
      rows.push(
        rowAt(atMs, {
          isImported: isMeterImported,
          context,
          carbs: sometimes(random.between(0, 90)),
          ...insulin,
        }),
      );
      if (random() < 0.05) ignored.push(rowAt(atMs + 2000, { mgdl: 42, carbs: 499 }));
    }
    fromMs = toMs;
  }
  const { zone } = stays.at(-1);
  ignored.push({ ...blank, time: timestamp(zone, fromMs + 365 * DAY), mgdl: 43, carbs: 498 });
  return { rows, ignored, zone, now: timestamp(zone, fromMs) };
}

async function store({ rows, ignored, zone, now }) {
  const diary = await openTestDiary({ medications: MEDICATIONS, now, zone });
  for (const source of ['manual', 'csv']) {
    const own = [...rows, ...ignored].filter(({ isImported }) => !!isImported === (source === 'csv'));
    const entries = own.map(({ time, mgdl, context, note, carbs, rapid, basal }) =>
      valuesAt(time, {
        glucoseMgdl: mgdl,
        context,
        note,
        carbsGrams: carbs,
        insulinUnits: rapid ?? basal,
        medicationId: rapid ? 'rapid' : basal ? 'basal' : null,
      }),
    );
    await addEntries(diary, entries, source);
  }
  await diary.sql.run('UPDATE entries SET is_duplicate = 1 WHERE glucose_mgdl = 41');
  await diary.sql.run('UPDATE entries SET deleted_at = 1 WHERE glucose_mgdl = 42');
  return diary;
}

async function expectDiary({ sql, clock }, rows, span) {
  const now = momentNow(clock);
  const today = todaySpan(now);
  // What a zone further east has dated tomorrow is listed under today.
  const listedOn = ({ time }) => Math.min(dayNumber(time.slice(0, 10)), today.lastDay);
  const lows = plainLows(plainReadings(rows));
  const days = await diaryDays(sql, span, today);
  const listed = rows.map(listedOn).filter((day) => day >= span.firstDay && day <= span.lastDay);
  expect(new Set(days.map(({ day }) => day))).toEqual(new Set(listed));

  const figuresOn = (day) => {
    const own = rows.filter((row) => listedOn(row) === day);
    const sumOf = (name) =>
      own.some((row) => row[name] !== null) ? total(own.map((row) => row[name])) : null;
    const totals = { carbsGrams: sumOf('carbs'), rapidUnits: sumOf('rapid'), basalUnits: sumOf('basal') };
    return { mgdl: own.map(({ mgdl }) => mgdl), totals };
  };
  for (const { day, entries, sensor, ...shown } of days) {
    const { mgdl, totals } = figuresOn(day);
    expect(shown).toMatchObject(
      nearly(expect, { meanMgdl: mgdl.length > 1 ? total(mgdl) / mgdl.length : null, ...totals }),
    );
    expect(entries.length + (sensor?.count ?? 0)).toBe(mgdl.length);
    if (!sensor) continue;
    const lowest = lows
      .filter(([first]) => listedOn(first) === day)
      .map((low) => Math.min(...low.map((row) => row.mgdl)));
    expect(sensor.lows.map((low) => low.lowest.mgdl)).toEqual(lowest);
  }

  const summary = await readSummary(sql, now);
  const { mgdl, totals } = figuresOn(today.lastDay);
  expect(summary.today).toMatchObject(totals);
  expect([summary.today.mgdl.length, total(summary.today.mgdl)]).toEqual([mgdl.length, total(mgdl)]);
  expect(summary.latest[0].atMs).toBe(Math.max(...rows.map(({ time }) => Date.parse(time))));
}

async function expectSearch({ sql }, review, plain) {
  const find = (filters) =>
    findEntries(
      sql,
      { ...BLANK_SEARCH, span: review.span, ...filters },
      { medications: MEDICATIONS, unit: 'mgdl', limit: 10_000 },
    );
  const { mgdl } = review.allReadings;
  expect((await find({ level: 'lows' })).count).toBe(mgdl.filter((value) => value < 70).length);
  expect((await find({ level: 'highs' })).count).toBe(mgdl.filter((value) => value > 180).length);
  // A row's words and the counts of Your targets come from different code.
  const { format } = testFormat({ targets: ADA });
  for (const { context, count, over, under } of [plain, plain.other].flatMap((own) => own?.targets ?? [])) {
    const { entries } = await find({ context });
    const words = entries.map(({ glucoseMgdl }) => format.status(glucoseMgdl, context));
    const reading = (pattern) => (ADA[context] ? words.filter((word) => pattern.test(word)).length : 0);
    expect([entries.length, reading(/over|high/i), reading(/under|low/i)]).toEqual([count, over, under]);
  }
  const carbsOf = (some) => total(some.map(({ carbsGrams }) => carbsGrams));
  expect(carbsOf((await find({ hasCarbs: true })).entries)).toBe(carbsOf(review.totals));
}

async function expectReport(diary, period, plain) {
  let html;
  const printer = { render: async (made) => void (html = made), share: async () => {} };
  const request = {
    period,
    paper: 'A4',
    delivery: 'share',
    chooseLength: async () => 'full',
    onProgress() {},
  };
  const { t, format } = testFormat({ targets: ADA });
  await sendReport(diary, printer, { t, format, ...request });
  const text = html.replace(/<style.*<\/style>|<[^>]*>|&nbsp;/gs, ' ').replace(/\s+/g, ' ');

  for (const { statistics } of [plain, plain.other].filter((own) => own?.statistics?.count >= 3)) {
    expect(text).toContain(`Mean ${Math.round(statistics.meanMgdl)} `);
    expect(text).toContain(`Readings ${statistics.count.toLocaleString('en')} `);
  }
  const targets = [plain, plain.other].flatMap((own) => own?.targets ?? []);
  for (const { context, meals, ...own } of targets.filter((row) => ADA[row.context])) {
    for (const { mealtime, meanMgdl, over, count } of [own, ...meals]) {
      const name =
        mealtime ?? `${format.contextName(context)} ${format.target(ADA[context])}(, app default)?`;
      expect(text).toMatch(new RegExp(`${name} ${Math.round(meanMgdl)} ${over} of ${count} over`, 'i'));
    }
  }
  if (plain.lows.length > 0) expect(text).toMatch(new RegExp(`Lows ${plain.lows.length} lows? under`));
  const inLogbook = [...text.matchAll(/\d{4}(?:, [^·]{1,20})? · (\d+) lows?/g)].map(([, count]) =>
    Number(count),
  );
  expect(total(inLogbook)).toBe(plain.lows.length);
}

test('the Diary, Charts, Search and the report agree with each other and with the plain reference', async () => {
  const seen = new Set();
  const choice = fc.record({
    length: fc.constantFrom(2, 3, 7, 14),
    daysBack: fc.constantFrom(0, 0, 1, 3),
    days: fc.constantFrom('all', 'all', 'weekdays', 'weekends'),
  });
  const property = fc.asyncProperty(
    fc.array(stay, { minLength: 2, maxLength: 9, size: 'max' }),
    choice,
    fc.nat(),
    async (stays, { length, daysBack, days }, seed) => {
      const life = generateLife(stays, seededRandom(seed));
      const diary = await store(life);
      const today = dayNumber(life.now.slice(0, 10));
      const lastDay = today - daysBack;
      const until = daysBack === 0 ? `${dateOf(today + 1)}T00:00${life.now.slice(19)}` : undefined;
      const plain = plainReview(life.rows, dateOf(lastDay - length + 1), dateOf(lastDay), { days, until });

      const period = { length, lastDay: daysBack === 0 ? null : lastDay, days };
      const span = spanOf(period, momentNow(diary.clock));
      const review = await readReview(diary.sql, span, 'mgdl');
      expect(withTargetCounts(review)).toMatchObject(nearly(expect, plain));
      await expectDiary(diary, life.rows, span);
      await expectReport(diary, period, plain);
      // Search has no filter for weekdays.
      if (days === 'all') await expectSearch(diary, review, plain);

      if (plain.other) seen.add('a split period');
      if (review.series.weight) seen.add('sensors of different intervals');
      if (plain.previousTargets.length > 0) seen.add('targets with a "was"');
      if (plain.previous) seen.add('a "was"');
      if (plain.days.some(({ day }) => day > today)) seen.add('entries dated tomorrow');
      if (review.continuedLows.length > 0) seen.add('a low from before the period');
      if ([...review.dayKinds.values()].includes('sensorPart')) seen.add('a sensor’s part day');
    },
  );
  const overDateLine = [
    { zone: 'Asia/Tokyo', hours: 72, sensorMinutes: 15 },
    { zone: 'Pacific/Honolulu', hours: 3, sensorMinutes: 15 },
  ];
  await fc.assert(property, {
    numRuns: process.env.EXHAUSTIVE ? 200 : 24,
    examples: [[overDateLine, { length: 7, daysBack: 0, days: 'all' }, 1]],
  });
  expect(seen.size, `only ${[...seen].join(', ')}`).toBe(7);
}, 120_000);
