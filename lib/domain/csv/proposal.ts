// What a whole table's columns are proposed as. A wrong guess is worse than a question.
import { pairs, sum } from 'd3-array';
import { type GlucoseUnit, toMgdl } from '../glucose';
import { median } from '../quantile';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';
import { isText, mostly, numberIn, numbersIn, wordsOf } from './cells';
import { AMOUNTS, CARBS, type Column, DOSES, type Meaning, READINGS, TIMES } from './columns';
import type { Profile } from './layouts/layout';
import { amountOf, isTimeName, namesIn, textOf, timeOf, unitOf } from './meanings';
import { hasAny, hasOnly, kindOf, READING_WORDS, type Word } from './names';
import { CsvRefusal } from './refusal';
import { clockText, dateText, dayIn, isDate, readClock } from './timestamp';
import { having, isFilled, isTooEarly, type MarkedColumn, markColumns } from './timings';

/** Under a title such as "Before lunch", a lower median could as well be grams of carbs. */
const LOWEST_CHECK_MGDL = 70;
const NUTRIENT = / (?:proteins?|fat|fib(?:er|re)|calories|kcal|белки|ккал|калори\S*) /;

/** The unit of a logbook's checks. Null if their numbers could as well be doses or carbs. */
function checkUnitOf(columns: Column[]): GlucoseUnit | null {
  const hasMgdl = columns.some((column) => column.name.has('glucose') && unitOf(column) === 'mgdl');
  const numbers = columns.filter(({ isCheck }) => isCheck).flatMap(({ values }) => numbersIn(values));
  if (median(numbers)! >= LOWEST_CHECK_MGDL) return 'mgdl';
  return !hasMgdl && numbers.some((number) => !Number.isInteger(number)) ? 'mmol' : null;
}

/** The columns whose numbers are readings, carbs or doses, as each row's type or unit says. */
function valueColumnsOf(columns: Column[], labels: Column[]): Column[] {
  const numeric = columns.filter(({ title, values }) => title && values[0] && !mostly(values, isText));
  if (labels.length === 0 || numeric.some(({ name }) => name.has('glucose'))) return [];
  const named = (...words: Word[]): Column[] => numeric.filter(({ name }) => hasOnly(name, ...words));
  const doses = named('insulin', 'units');
  // With no glucose among the types, they are the insulin's, and a column of readings is not theirs.
  if (!labels.flatMap(namesIn).some((name) => hasAny(name, ...READING_WORDS)))
    return doses.length > 0 ? [] : named('value').slice(0, 1);

  // These words do not say what was measured: ketones are in mmol/L too.
  const [vague, other] = named('value', 'reading', 'testing', 'glucoseUnit');
  if (vague) return other ? [] : [vague];
  // A paper logbook may give each day a row of readings, a row of carbs and a row of doses.
  const checks = columns.filter(({ isCheck }) => isCheck);
  return checks.length > 0 ? checks : doses;
}

/** Of several columns of dates, those to read: the plainly named ones, with times only if no other column has them. */
function datesToRead(columns: Column[], meanings: Meaning[]): Column[] {
  const all = columns.filter(({ place }) => meanings[place] === 'date' || meanings[place] === 'dateTime');
  const named = all.filter(({ name }) => isTimeName(name));
  const distinct = (named.length > 0 ? named : all).filter(
    (column, index, list) => !list.slice(0, index).some(({ cells }) => `${cells}` === `${column.cells}`),
  );
  const dates = distinct.filter(({ place }) => meanings[place] === 'date');
  const timed = distinct.filter((column) => !dates.includes(column));
  if (!dates[0] || !timed[0]) return distinct;
  // A form's own timestamp may say when a row was typed, and not the day that it is about.
  const agree = dates[0].cells.every((cell, row) => !cell || dayIn(cell) === dayIn(timed[0]!.cells[row]!));
  return agree && !meanings.includes('time') ? timed : dates;
}

const isCorrection = ({ name }: Column): boolean => /^(?:correc|коррек|подкол)/.test(name.get('rapid') ?? '');
const isPartOfDose = (column: Column): boolean =>
  isCorrection(column) || column.name.has('food') || /^carb/.test(column.name.get('rapid') ?? '');

/** Whether reading this column as well as the others would double a reading, a meal or a dose. */
function isDoubled(column: Column, columns: Column[], meanings: Meaning[]): boolean {
  const beside = columns.filter((one) => one !== column && one.when === column.when);
  const others = (...wanted: Meaning[]): Column[] =>
    beside.filter((one) => wanted.includes(meanings[one.place]!));
  function amountAt({ cells, place }: Column, row: number): number {
    const unit = meanings[place] as GlucoseUnit;
    if (READINGS.includes(unit)) return toMgdl(numberIn(cells[row], unit) || 0, unit);
    return numberIn(cells[row], 'insulin') || 0;
  }
  function isSum(total: Column, parts: Column[], within = 0.01): boolean {
    const rows = total.cells.flatMap((_, row) => (amountAt(total, row) ? row : []));
    const isRight = (row: number): boolean =>
      Math.abs(sum(parts, (part) => amountAt(part, row)) - amountAt(total, row)) <= within;
    return rows.length > 0 && rows.every(isRight);
  }
  const repeats = (alike: Column[], within?: number): boolean =>
    alike.some((one) => one.place < column.place && isSum(column, [one], within));

  const meaning = meanings[column.place]!;
  // A rounded mmol/L is up to 1 mg/dL off.
  if (READINGS.includes(meaning)) return repeats(others(...READINGS), 1);
  if (meaning === 'breadUnits') return others('grams').some(({ values }) => values.length > 0);
  if (meaning === 'grams') return repeats(others('grams'));
  if (!DOSES.includes(meaning) || hasAny(column.name, 'basal', 'brand')) return false;
  const boluses = others('rapid', 'insulin');
  // A part is left out where a whole dose is read in each of its rows, since that may include it.
  const mayInclude = (whole: Column): boolean =>
    !isPartOfDose(whole) &&
    column.cells.every((_, row) => !amountAt(column, row) || amountAt(whole, row)) &&
    !isDoubled(whole, columns, meanings);
  if (isPartOfDose(column) && boluses.some(mayInclude)) return true;
  if (isCorrection(column)) return false;
  return repeats(boluses) || [boluses, others(...DOSES)].some((parts) => parts[1] && isSum(column, parts));
}

function proposeMeanings(columns: Column[], profile: Profile): Meaning[] {
  const texts = columns.map((column) => timeOf(column) ?? textOf(column));
  const rest = columns.filter(({ place }) => !texts[place]);
  const labels = columns.filter(({ place }) => texts[place] === 'label');
  const [checkUnit, valueColumns] = [checkUnitOf(rest), valueColumnsOf(rest, labels)];
  const isFoodLog = rest.some(({ title }) => NUTRIENT.test(wordsOf(title)));
  const hasBasal = columns.some(({ name }) => name.has('basal'));

  function meaningOf(column: Column): Meaning | null {
    const { name, values } = column;
    const text = texts[column.place];
    if (text === 'label' && valueColumns.length === 0)
      return namesIn(column).some(kindOf) ? 'insulinName' : null;
    if (text) return text;
    if (valueColumns.includes(column)) return 'value';
    // Beside protein or calories, it is the sugar that was eaten.
    if (isFoodLog && name.size === 1 && /^(?:sugar|сахар)/.test(name.get('glucose') ?? '')) return null;
    if (column.isCheck) return values.length === 0 || unitOf(column) === checkUnit ? checkUnit : null;
    const amount = amountOf(column, profile);
    // An app with no basal column, such as xDrip+, writes every dose under "bolus".
    const isBolus = name.has('bolus') && !hasAny(name, 'rapid', 'food');
    return amount === 'rapid' && isBolus && !hasBasal ? 'insulin' : amount;
  }

  const meanings = columns.map((column) => meaningOf(column) ?? 'none');
  const dates = datesToRead(columns, meanings);
  function isWanted(column: Column, meaning: Meaning): boolean {
    if (meaning === 'date' || meaning === 'dateTime') return dates.includes(column);
    if (meaning === 'insulinName') return meanings.includes('value') || meanings.includes('insulin');
    return !isDoubled(column, columns, meanings);
  }
  return meanings.map((meaning, place) => (isWanted(columns[place]!, meaning) ? meaning : 'none'));
}

/** Whether the times look like a 12-hour clock's with no AM or PM: all from 1:00 to 12:59, and out of order. */
function lacksAmPm(columns: MarkedColumn[]): boolean {
  const [date] = having(columns, 'date', 'dateTime');
  const [times, labels] = [having(columns, ...TIMES), having(columns, 'context', 'note')];
  const areUnderThirteen = ({ values }: Column): boolean =>
    values.every((cell) => /^(?:0?[1-9]|1[0-2]):\d\d(?::00)?$/.test(clockText(cell)) || !readClock(cell));
  if (!date || having(columns, 'amPm').length > 0 || !times.every(areUnderThirteen)) return false;

  // Each step is 1 or -1 to another day, and 2 or -2 within a day.
  const steps = new Set<number>();
  let [day, last] = [NaN, { day: NaN, msOfDay: 0 }];
  for (const [row, cell] of date.cells.entries()) {
    day = dayIn(cell) ?? day;
    for (const { cells, title } of times) {
      const msOfDay = readClock(cells[row]!)?.msOfDay;
      if (msOfDay === undefined) continue;
      if (isTooEarly(msOfDay, [title, ...labels.map((label) => label.cells[row]!)])) return true;
      steps.add(day === last.day ? Math.sign(msOfDay - last.msOfDay) * 2 : Math.sign(day - last.day));
      last = { day, msOfDay };
    }
  }
  return (steps.has(-2) && (steps.has(1) || steps.has(2))) || (steps.has(2) && steps.has(-1));
}

/** Whether amounts follow each other too closely to be meals or doses, as a pump's rates do. */
function isTooFrequent({ cells, meaning, timing }: MarkedColumn, columns: MarkedColumn[]): boolean {
  const [date] = having(columns, 'date', 'dateTime');
  const time = columns[timing?.[0] as number];
  if (!date || !time || ![...CARBS, ...DOSES].includes(meaning!)) return false;
  const msAt = (row: number): number =>
    dayIn(date.cells[row]!)! * DAY_MS + (readClock(time.cells[row]!)?.msOfDay ?? NaN);
  const moments = cells.flatMap((cell, row) => (isFilled(cell) ? msAt(row) : []));
  const gaps = pairs(moments, (one, next) => Math.abs(next - one));
  const shortestMs = meaning === 'basal' ? 6 * HOUR_MS : 15 * MINUTE_MS;
  return gaps.length > 1 && mostly(gaps, (ms) => ms > 0 && ms <= shortestMs);
}

/** A column that is not plainly known is `none`, for the user to mark. Times that may lack AM and PM are null. */
export function proposeColumns(columns: Column[], profile: Profile): (Meaning | null)[] {
  const marked = markColumns(columns, proposeMeanings(columns, profile));
  const asksAmPm = lacksAmPm(marked);
  return marked.map((column) => {
    if (asksAmPm && TIMES.includes(column.meaning!)) return null;
    return isTooFrequent(column, marked) ? 'none' : column.meaning;
  });
}

/** The first thing that the user must settle before the table can be read. */
export function problemOf(columns: MarkedColumn[]): CsvRefusal | null {
  const open = columns.find(({ meaning }) => meaning === null);
  if (open) return new CsvRefusal('noAmPm', { name: open.title || open.place + 1 });
  const dates = having(columns, 'date', 'dateTime');
  const lacksYear = ({ values }: Column): boolean =>
    mostly(values, (cell) => !isDate(cell) && isDate(`${dateText(cell).replace(/\.$/, '')}/2024`));
  if ((dates.length > 0 ? dates : columns.filter(({ name }) => name.has('date'))).some(lacksYear))
    return new CsvRefusal('noYear');
  if (dates.length === 0) return new CsvRefusal('noDate');
  if (having(columns, 'date').length > 1) return new CsvRefusal('twoDates');
  const amounts = having(columns, ...AMOUNTS);
  const untimed = amounts.find(({ timing, values }) => timing === null && values.length > 0);
  if (untimed) return new CsvRefusal('noTime', { name: untimed.title || untimed.place + 1 });
  return amounts.length === 0 ? new CsvRefusal('noValues') : null;
}
