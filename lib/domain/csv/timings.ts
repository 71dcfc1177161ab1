import { sum } from 'd3-array';
import type { Context } from '../entry';
import { HOUR_MS } from '../time';
import { mostly, numberIn } from './cells';
import { AMOUNTS, CARBS, type Column, DOSES, type Meaning, READINGS, TIMES } from './columns';
import { contextOf, hasAny, MEALS, type Name, readName, type Word } from './names';
import { isClock, readClock } from './timestamp';

/** A logbook has a column for each check and no times, so its readings get these. */
export const CHECKS = {
  night: { hour: 3, context: 'night' },
  fasting: { hour: 7, context: 'fasting' },
  beforeBreakfast: { hour: 7, context: 'beforeMeal' },
  afterBreakfast: { hour: 9, context: 'afterMeal' },
  beforeLunch: { hour: 12, context: 'beforeMeal' },
  afterLunch: { hour: 14, context: 'afterMeal' },
  beforeDinner: { hour: 18, context: 'beforeMeal' },
  afterDinner: { hour: 20, context: 'afterMeal' },
  bedtime: { hour: 22, context: 'bedtime' },
} satisfies Record<string, { hour: number; context: Context }>;
export type Check = keyof typeof CHECKS;

/**
 * When a column's values were taken: at a check, or some minutes after the time in the column at `place`. That
 * column holds times or names a check in each row. If it is the values' own column, its title is the time.
 */
export type Timing = Check | [place: number, minutesLater: number];

export interface MarkedColumn extends Column {
  /** Null while the user has yet to say how its times are meant. */
  meaning: Meaning | null;
  /** For amounts. Null while the user has yet to choose. */
  timing: Timing | null;
}

const PARTS_OF_DAY: Word[] = [...MEALS, 'fasting', 'bedtime', 'night'];

export const having = (columns: MarkedColumn[], ...wanted: Meaning[]): MarkedColumn[] =>
  columns.filter(({ meaning }) => wanted.includes(meaning!));

const isReading = ({ meaning }: MarkedColumn): boolean => [...READINGS, 'value'].includes(meaning!);

/** A meal's carbs and dose are at its start. A reading named only "Lunch" could be before it or after. */
function checkOf(name: Name, isOfReading: boolean): Check | null {
  const context = contextOf(name) ?? (isOfReading || hasAny(name, 'before', 'after') ? null : 'beforeMeal');
  if (context === 'fasting' || context === 'bedtime' || (context === 'night' && isOfReading)) return context;
  const [meal, otherMeal] = MEALS.filter((word) => name.has(word));
  if (!meal || otherMeal || name.has('otherPart') || !context?.endsWith('Meal')) return null;
  return context.replace('Meal', meal[0]!.toUpperCase() + meal.slice(1)) as Check;
}

export const contextOfColumn = ({ name, timing }: MarkedColumn): Context | undefined =>
  typeof timing === 'string' ? CHECKS[timing].context : timing?.[1] ? 'afterMeal' : contextOf(name);

/** The check that a cell and its amounts' column name together, such as "Lunch" and "Glucose after". */
export const checkIn = (cell: string, column: MarkedColumn): Check | null =>
  checkOf(readName(`${cell} ${column.title}`), isReading(column));

function minutesLater(name: Name): number | null {
  const text = name.get('later');
  if (!text) return null;
  const count = Number(/\d+(?: 5)?/.exec(text)?.[0].replace(' ', '.') ?? (/two|два/.test(text) ? 2 : 1));
  return /min|мин/.test(text) ? count : count * 60;
}

/** The words by which times and amounts are paired, with those that go without saying. `food` is a meal's start. */
function keysOf(column: MarkedColumn): string[] {
  const { name, meaning } = column;
  const isTime = TIMES.includes(meaning!);
  const hasSide = hasAny(name, 'before', 'after', 'later');
  const keys = {
    before: name.has('before') || (!isTime && !isReading(column) && !hasSide),
    after: hasAny(name, 'after', 'later'),
    glucose: isTime ? hasAny(name, 'glucose', 'reading', 'testing') : isReading(column),
    insulin: isTime ? hasAny(name, 'insulin', 'bolus', 'dosing') : DOSES.includes(meaning!),
    food: isTime ? hasAny(name, 'food', 'carbs') && !hasSide : hasSide || !isReading(column),
  };
  return [
    ...Object.entries(keys).flatMap(([key, isSet]) => (isSet ? key : [])),
    ...PARTS_OF_DAY.filter((word) => name.has(word)),
    ...[name.get('number'), name.get('otherPart')].flatMap((text) => text ?? []),
  ];
}

/** The columns of times whose names fit this column's most closely. */
function timesFor(column: MarkedColumn, times: MarkedColumn[]): MarkedColumn[] {
  const keys = keysOf(column);
  const fitting = times.filter((time) => keysOf(time).every((key) => keys.includes(key)));
  // A reading or a dose prefers a time of its own to its meal's.
  const closeness = (time: MarkedColumn): number => sum(keysOf(time), (key) => (key === 'food' ? 0.5 : 1));
  const best = Math.max(...fitting.map(closeness));
  return fitting.filter((time) => closeness(time) === best);
}

export const isFilled = (cell: string): boolean => cell !== '' && numberIn(cell, 'insulin') !== 0;
const shareRows = (one: Column, other: Column): boolean =>
  one.cells.some((cell, row) => isFilled(cell) && isFilled(other.cells[row]!));

/** Whether two columns hold the same sort of amount, so that they cannot both belong to one moment. */
function areAlike(one: MarkedColumn, other: MarkedColumn): boolean {
  if (isReading(one) || isReading(other))
    return isReading(one) && isReading(other) && one.name.has('sensor') === other.name.has('sensor');
  return CARBS.includes(one.meaning!) === CARBS.includes(other.meaning!) && one.when !== other.when;
}

function proposeTiming(column: MarkedColumn, columns: MarkedColumn[]): Timing | null {
  const { name, place } = column;
  const checkFor = (one: MarkedColumn): Check | null => checkOf(one.name, isReading(one));
  const [check, later] = [checkFor(column), minutesLater(name)];
  if (isClock(column.title)) return [place, 0];
  const times = having(columns, ...TIMES);
  const [time, tie] = timesFor(column, times);
  if (tie) return null;
  if (!time) {
    const namesChecks = ({ values }: Column): boolean =>
      mostly(values.slice(0, 20), (cell) => checkIn(cell, column));
    const tags = times.length === 0 ? having(columns, 'context').find(namesChecks) : undefined;
    return check ?? (tags ? [tags.place, 0] : null);
  }

  const timeKeys = keysOf(time);
  if (timeKeys.includes('after')) return [time.place, 0];
  const beside = having(columns, ...AMOUNTS).filter(
    (one) => one !== column && timesFor(one, times).includes(time) && shareRows(one, column),
  );
  const rivals = beside.filter((one) => areAlike(one, column));
  const isMealTime = timeKeys.includes('food') || hasAny(time.name, ...MEALS);
  // Where a day's checks share a single time, it belongs only to the check that is near it.
  if (check && rivals.length > 0 && rivals.every(checkFor) && !isMealTime) {
    const isNear = (cell: string): boolean =>
      Math.abs((readClock(cell)?.msOfDay ?? 0) - CHECKS[check].hour * HOUR_MS) < HOUR_MS;
    return mostly(time.values, isNear) ? [time.place, 0] : check;
  }
  if (contextOf(name) === 'afterMeal' && (isMealTime || (later ? beside : rivals).length > 0))
    return later ? [time.place, later] : null;
  return rivals.length > 0 && !isReading(column) && timeKeys.length === 0 ? check : [time.place, 0];
}

/** Gives each column of amounts the timing that the user chose, or else the one that the names make plain. */
export function markColumns(
  columns: Column[],
  meanings: (Meaning | null)[],
  chosen: Record<number, Timing> = {},
): MarkedColumn[] {
  const marked: MarkedColumn[] = columns.map((one) => ({
    ...one,
    meaning: meanings[one.place]!,
    timing: null,
  }));
  const amounts = having(marked, ...AMOUNTS);
  for (const column of amounts) {
    const choice = chosen[column.place];
    const isOffered = timingOptions(column, marked).some((option) => `${option}` === `${choice}`);
    column.timing = choice && isOffered ? choice : proposeTiming(column, marked);
    // A column that names each row's meal gives "before" and "after" different times.
    const isByRow = marked[column.timing?.[0] as number]?.meaning === 'context';
    // Two readings of one row were not taken at the same moment, so the second one's time is unknown.
    const collides = (one: MarkedColumn): boolean =>
      `${one.timing}` === `${column.timing}` &&
      one.place < column.place &&
      areAlike(one, column) &&
      shareRows(one, column) &&
      !(isByRow && one.when !== column.when);
    if (!isOffered && isReading(column) && amounts.some(collides)) column.timing = null;
  }
  return marked;
}

export function timingOptions(column: MarkedColumn, columns: MarkedColumn[]): Timing[] {
  const later = minutesLater(column.name);
  const delays = [...new Set([0, ...(isReading(column) ? [60, 120] : []), later ?? 0])];
  return [
    ...(isClock(column.title) ? [[column.place, 0] as Timing] : []),
    ...having(columns, ...TIMES).flatMap(({ place }) => delays.map((minutes): Timing => [place, minutes])),
    ...having(columns, 'context').map(({ place }): Timing => [place, 0]),
    ...(Object.keys(CHECKS) as Check[]),
  ];
}

/** Whether a time with no AM or PM is far too early for the check that its labels name. Undefined if they name none. */
export function isTooEarly(msOfDay: number, labels: string[]): boolean | undefined {
  const names = labels.map(readName).filter((name) => !name.has('unknown'));
  const check = names.map((name) => checkOf(name, false)).find(Boolean);
  return check ? CHECKS[check].hour * HOUR_MS - msOfDay > 7 * HOUR_MS : undefined;
}
