// The rules for Charts, worked out the slow and obvious way from timestamps as text. It imports nothing of the app's.
// A row is { time, mgdl, carbs, rapid, basal, context, note, isImported }, with null where a value is absent.

const total = (values) => values.reduce((sum, value) => sum + value, 0);
const dateOf = ({ time }) => time.slice(0, 10);
const hourOf = ({ time }) => Number(time.slice(11, 13));
const distinct = (values) => [...new Set(values)].sort((a, b) => (a < b ? -1 : 1));
const minutesBetween = (a, b) => Math.abs(Date.parse(a.time) - Date.parse(b.time)) / 60_000;
const dayOf = (date) => Date.parse(date) / 86_400_000;
const dateAfter = (date, days) => new Date((dayOf(date) + days) * 86_400_000).toISOString().slice(0, 10);
const on = (date, rows) => rows.filter((row) => dateOf(row) === date);

const PARTS = ['night', 'morning', 'midday', 'evening', 'bedtime'];
const clockOf = ({ time }) => time.slice(11, 16);

function mealOf(row) {
  const starts = { beforeMeal: ['10:00', '15:30'], afterMeal: ['12:00', '17:00'] }[row.context];
  if (!starts) return null;
  if (clockOf(row) < '04:00' || clockOf(row) >= starts[1]) return 'dinner';
  return clockOf(row) < starts[0] ? 'breakfast' : 'lunch';
}

function partOf(row) {
  const hour = hourOf(row);
  if (row.context === 'fasting' && hour < 12) return 'morning';
  if (mealOf(row) && hour >= 4)
    return { breakfast: 'morning', lunch: 'midday', dinner: 'evening' }[mealOf(row)];
  if (hour < 6) return 'night';
  return hour < 11 ? 'morning' : hour < 16 ? 'midday' : hour < 21 ? 'evening' : 'bedtime';
}

/** The ADA's targets in mg/dL, both ends included. */
const ADA = { fasting: [80, 130], beforeMeal: [80, 130], afterMeal: [70, 179], bedtime: [90, 150] };

function plainPlace({ mgdl, context }) {
  if (!ADA[context]) return null;
  return mgdl < ADA[context][0] ? 'under' : mgdl > ADA[context][1] ? 'over' : 'within';
}

/** The rows of Your targets, against the ADA's. */
function targetRows(readings) {
  const counts = (own) => ({
    count: own.length,
    meanMgdl: total(own.map(({ mgdl }) => mgdl)) / own.length,
    over: own.filter((row) => plainPlace(row) === 'over').length,
    under: own.filter((row) => plainPlace(row) === 'under').length,
  });
  return ['fasting', 'afterMeal', 'beforeMeal', 'bedtime', 'night', 'other'].flatMap((context) => {
    const own = readings.filter((row) => row.context === context);
    const meals = ['breakfast', 'lunch', 'dinner']
      .map((mealtime) => ({ mealtime, ...counts(own.filter((row) => mealOf(row) === mealtime)) }))
      .filter(({ count }) => count > 0);
    return own.length > 0 ? { context, ...counts(own), meals } : [];
  });
}

function spread(readings) {
  const sorted = readings.map(({ mgdl }) => mgdl).sort((a, b) => a - b);
  const percentile = (percent) => {
    const place = ((sorted.length - 1) * percent) / 100;
    const [below, above] = [sorted[Math.floor(place)], sorted[Math.ceil(place)]];
    return below + (above - below) * (place % 1);
  };
  const [min, p5, p25, median, p75, p95, max] = [0, 5, 25, 50, 75, 95, 100].map(percentile);
  return { count: sorted.length, min, p5, p25, median, p75, p95, max };
}

function valueStatistics(readings) {
  if (readings.length === 0) return null;
  const values = readings.map(({ mgdl }) => mgdl);
  const count = values.length;
  const weightOf = (some, valueOf = () => 1) => total(some.map((row) => (row.weight ?? 1) * valueOf(row)));
  const meanMgdl = weightOf(readings, ({ mgdl }) => mgdl) / weightOf(readings);
  const variance = weightOf(readings, ({ mgdl }) => (mgdl - meanMgdl) ** 2) / weightOf(readings);
  const sdMgdl = count < 2 ? null : Math.sqrt((variance * count) / (count - 1));
  const between = (from, to) => values.filter((value) => value >= from && value <= to).length;
  return {
    count,
    meanMgdl,
    sdMgdl,
    cvPercent: count < 2 ? null : (100 * sdMgdl) / meanMgdl,
    minMgdl: Math.min(...values),
    maxMgdl: Math.max(...values),
    rangeCounts: {
      veryLow: between(0, 53),
      low: between(54, 69),
      inRange: between(70, 180),
      high: between(181, 250),
      veryHigh: between(251, 600),
    },
    rangeWeights: { inRange: weightOf(readings.filter(({ mgdl }) => mgdl >= 70 && mgdl <= 180)) },
  };
}

function statistics(readings) {
  const figures = valueStatistics(readings);
  return figures && { ...figures, daysWithReadings: distinct(readings.map(dateOf)).length };
}

/** Every reading in time order, with the kind of its day and whether it is a sensor's. */
export function plainReadings(rows) {
  const readings = rows
    .filter(({ mgdl }) => mgdl !== null)
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time))
    .map((row, index, all) => ({
      ...row,
      wait:
        index > 0 && dateOf(all[index - 1]) === dateOf(row) ? minutesBetween(row, all[index - 1]) : Infinity,
      isBare: !!row.isImported && (row.context ?? row.carbs ?? row.rapid ?? row.basal ?? null) === null,
      hasNeighbour: [all[index - 1], all[index + 1]].some(
        (other) => other && minutesBetween(row, other) <= 20,
      ),
    }));
  const kindOf = (own) => {
    const bare = own.filter(({ isBare, note }) => isBare && !note).length;
    if (bare > 24) return 'sensor';
    return bare > 0 && own.every(({ hasNeighbour }) => hasNeighbour) ? 'sensorPart' : 'meter';
  };
  const intervalOf = (own) => {
    const waits = own.filter(({ wait }) => wait >= 0.5 && wait <= 20).map(({ wait }) => Math.round(wait));
    const times = (wait) => waits.filter((other) => other === wait).length;
    const [usual] = distinct(waits).sort((a, b) => times(b) - times(a));
    return usual && (usual <= 3 ? 1 : usual <= 10 ? 5 : 15);
  };
  const days = distinct(readings.map(dateOf)).map((date) => [date, on(date, readings)]);
  const kinds = Object.fromEntries(days.map(([date, own]) => [date, kindOf(own)]));
  const intervals = Object.fromEntries(
    days.map(([date, own]) => [date, kinds[date] !== 'meter' && intervalOf(own)]),
  );
  // Whether an unbroken run of readings leads from this one to a sensor day, with no part day's sensor in between.
  const leadsToSensorDay = (index, step) => {
    const [row, next] = [readings[index], readings[index + step]];
    if (!next || minutesBetween(row, next) > 20) return false;
    if (kinds[dateOf(next)] === 'sensor') return true;
    return !(kinds[dateOf(next)] === 'sensorPart' && next.isBare) && leadsToSensorDay(index + step, step);
  };
  return readings.map((row, index) => ({
    ...row,
    kind: kinds[dateOf(row)],
    interval: intervals[dateOf(row)],
    isSensor:
      row.isBare &&
      (kinds[dateOf(row)] !== 'meter' || leadsToSensorDay(index, -1) || leadsToSensorDay(index, 1)),
  }));
}

/** Each low of the whole diary, as the list of its readings. */
export function plainLows(readings) {
  const lows = [];
  for (const now of readings.filter(({ mgdl }) => mgdl < 70)) {
    const before = lows.at(-1)?.at(-1);
    const limit = now.context === 'other' ? 30 : now.isSensor && before?.isSensor ? 20 : 15;
    if (before && minutesBetween(now, before) <= limit) lows.at(-1).push(now);
    else lows.push([now]);
  }
  return lows;
}

/** The readings behind each source's figures, the source with more days first. */
function bySource(readings) {
  const kinds = distinct(readings.map(dateOf)).map(
    (date) => readings.find((row) => dateOf(row) === date).kind,
  );
  const meterDays = kinds.filter((kind) => kind === 'meter').length;
  const [first, second] = meterDays > kinds.length - meterDays ? ['meter', 'sensor'] : ['sensor', 'meter'];
  const intervals = distinct(readings.flatMap(({ kind, interval }) => (kind === 'sensor' && interval) || []));
  const weighed = (source, own) =>
    source === 'sensor' && intervals.length > 1
      ? own.map((row) => ({ ...row, weight: row.interval || intervals[0] }))
      : own;
  if (!kinds.includes('sensor') || meterDays < kinds.length / 5) return { [first]: weighed(first, readings) };
  const from = (source) =>
    weighed(
      source,
      readings.filter(({ isSensor }) => isSensor === (source === 'sensor')),
    );
  return { [first]: from(first), [second]: from(second) };
}

/**
 * The dates are as in 2027-01-31. `days` is weekdays or weekends, and `until` is the end of today, for a period
 * that ends today.
 */
export function plainReview(rows, firstDate, lastDate, { days = 'all', until } = {}) {
  const isAllowed = (row) =>
    days === 'all' || [0, 6].includes(new Date(dateOf(row)).getUTCDay()) === (days === 'weekends');
  const isBeforeEnd = (row) => (until ? Date.parse(row.time) < Date.parse(until) : dateOf(row) <= lastDate);
  const isWithin = (row) => dateOf(row) >= firstDate && isBeforeEnd(row) && isAllowed(row);
  const earlierFirst = dateAfter(firstDate, dayOf(firstDate) - dayOf(lastDate) - 1);
  const isEarlier = (row) => dateOf(row) >= earlierFirst && dateOf(row) < firstDate && isAllowed(row);

  const all = plainReadings(rows);
  const readings = all.filter(isWithin);
  const lows = plainLows(all).filter(([first]) => isWithin(first));
  const earlier = bySource(all.filter(isEarlier));
  const [main, other = null] = Object.entries(bySource(readings)).map(([source, own]) => {
    const [now, was] = [statistics(own), statistics(earlier[source] ?? [])];
    const isComparable =
      now?.count >= 3 && was?.count >= 3 && was.daysWithReadings >= now.daysWithReadings / 2;
    return {
      source,
      targets: targetRows(own),
      previousTargets: isComparable && own.some(({ context }) => context) ? targetRows(earlier[source]) : [],
      statistics: now,
      previous: isComparable ? was : null,
      hours: distinct(own.map(hourOf)).map((hour) => ({
        hour,
        ...spread(own.filter((row) => hourOf(row) === hour)),
      })),
      parts: PARTS.map((part) => ({
        part,
        statistics: valueStatistics(own.filter((row) => partOf(row) === part)),
        lowCount: lows.filter(([first]) => partOf(first) === part).length,
      })),
    };
  });

  const amounts = rows.filter((row) => isWithin(row) && (row.carbs ?? row.rapid ?? row.basal) !== null);
  const dayTotal = (date, name) => {
    const values = on(date, amounts).flatMap((row) => row[name] ?? []);
    return values.length > 0 ? total(values) : null;
  };
  return {
    ...main,
    other,
    lows: lows.map((low) => ({
      day: dayOf(dateOf(low[0])),
      part: partOf(low[0]),
      start: { atMs: Date.parse(low[0].time) },
      end: { atMs: Date.parse(low.at(-1).time) },
      lowest: { mgdl: Math.min(...low.map(({ mgdl }) => mgdl)) },
    })),
    days: distinct(readings.map(dateOf)).map((date) => ({ day: dayOf(date), ...spread(on(date, readings)) })),
    totals: distinct(amounts.map(dateOf)).map((date) => ({
      day: dayOf(date),
      carbsGrams: dayTotal(date, 'carbs'),
      rapidUnits: dayTotal(date, 'rapid'),
      basalUnits: dayTotal(date, 'basal'),
    })),
  };
}
