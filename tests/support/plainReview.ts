// The rules for Charts, worked out the slow and obvious way from timestamps as text. It imports nothing of the app's.

const total = (values) => values.reduce((sum, value) => sum + value, 0);
const dateOf = ({ time }) => time.slice(0, 10);
const hourOf = ({ time }) => Number(time.slice(11, 13));
const distinct = (values) => [...new Set(values)].sort((a, b) => (a < b ? -1 : 1));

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

function statistics(readings) {
  if (readings.length === 0) return null;
  const values = readings.map(({ mgdl }) => mgdl);
  const count = values.length;
  const meanMgdl = total(values) / count;
  const sdMgdl =
    count < 2 ? null : Math.sqrt(total(values.map((value) => (value - meanMgdl) ** 2)) / (count - 1));
  const between = (from, to) => values.filter((value) => value >= from && value <= to).length;
  const continuesLow = (now, before) =>
    before?.mgdl < 70 && Date.parse(now.time) - Date.parse(before.time) <= 15 * 60_000;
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
    lowEpisodes: readings.filter((now, index) => now.mgdl < 70 && !continuesLow(now, readings[index - 1]))
      .length,
    daysWithReadings: distinct(readings.map(dateOf)).length,
  };
}

/** `rows` are { time, mgdl, carbs, rapid, basal }, null where absent. The dates are as in 2027-01-31. */
export function plainReview(rows, firstDate, lastDate) {
  const within = rows
    .filter((row) => dateOf(row) >= firstDate && dateOf(row) <= lastDate)
    .sort((a, b) => Date.parse(a.time) - Date.parse(b.time));
  const readings = within.filter(({ mgdl }) => mgdl !== null);
  const amounts = within.filter(({ carbs, rapid, basal }) => (carbs ?? rapid ?? basal) !== null);
  const on = (date, some) => some.filter((row) => dateOf(row) === date);
  const dayTotal = (date, name) => {
    const values = on(date, amounts).flatMap((row) => row[name] ?? []);
    return values.length > 0 ? total(values) : null;
  };
  const day = (date) => Date.parse(date) / 86_400_000;
  return {
    statistics: statistics(readings),
    hours: distinct(readings.map(hourOf)).map((hour) => ({
      hour,
      ...spread(readings.filter((row) => hourOf(row) === hour)),
    })),
    days: distinct(readings.map(dateOf)).map((date) => ({ day: day(date), ...spread(on(date, readings)) })),
    totals: distinct(amounts.map(dateOf)).map((date) => ({
      day: day(date),
      carbsGrams: dayTotal(date, 'carbs'),
      rapidUnits: dayTotal(date, 'rapid'),
      basalUnits: dayTotal(date, 'basal'),
    })),
  };
}
