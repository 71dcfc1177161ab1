import { sum } from 'd3-array';
import { VALID_UNITS } from '../entry';
import { type GlucoseUnit, shownGlucose, toMgdl, VALID_MGDL } from '../glucose';
import { median } from '../quantile';
import { bareName, contextIn, glucoseUnitIn, numberIn, textIn, wordsOf } from './cells';
import { readDate } from './dates';
import type { Profile } from './layouts/layout';
import { hasAny, hasOnly, kindOf, type Name, readName, type Word } from './names';
import { dateText, readClock } from './timestamp';

/** What a column of any table can hold. */
export const MEANINGS = [
  'date',
  'time',
  'dateTime',
  'time12',
  'amPm',
  'mgdl',
  'mmol',
  'grams',
  'breadUnits',
  'rapid',
  'basal',
  'insulin',
  'insulinName',
  // A number that is a reading, carbs or a dose, as the row's `label` columns say.
  'value',
  'label',
  'context',
  'control',
  'note',
  'none',
] as const;
export type Meaning = (typeof MEANINGS)[number];

export const READINGS: Meaning[] = ['mgdl', 'mmol'];
export const CARBS: Meaning[] = ['grams', 'breadUnits'];
export const DOSES: Meaning[] = ['rapid', 'basal', 'insulin'];
export const AMOUNTS: Meaning[] = [...READINGS, ...CARBS, ...DOSES, 'value'];

export const HIGHEST_MMOL = shownGlucose(VALID_MGDL.max, 'mmol');
/** A column whose median is lower holds something else, such as ketones or glucose in g/L. */
const LOWEST_MEDIAN = { mmol: 2.5, mgdl: 40, mgdlUnnamed: 70 };

export const MARK = /^(?:[xх+✓✔1]|y|yes|true|да)$/i;
export const NO_MARK = /^(?:0|n|no|false|нет)$/i;
export const CONTROL_TEST = /^control$|control (?:test|solution)|контрольн\S* раствор/i;
const NOTE_NAME = / (?:notes?|comments?|remarks?|description|details|memo) | (?:замет|примеч|коммент|описан)/;
const CONTEXT_NAME = / (?:context|tags?|label|timing|period|marker|slot|метк\S*|контекст|когда|период) /;
const LABEL_NAME = / (?:type|kind|category|event|measurement|units?|uom|тип|вид|показатель|ед|единиц\S*) /;
const INSULIN_NAME =
  / (?:medication|medicine|drug|препарат) |(?=.* (?:insulin|инсулина?) ).* (?:type|name|kind|brand|тип|вид|название) /;

/** Words that say when in the day. */
export const WHEN: Word[] = [
  'before',
  'after',
  'breakfast',
  'lunch',
  'dinner',
  'fasting',
  'bedtime',
  'night',
  'otherPart',
];
const DETAILS: Word[] = [...WHEN, 'food', 'number', 'value'];
const DOSE_WORDS: Word[] = ['insulin', 'units', 'bolus', 'rapid', 'basal', 'mixed', 'brand'];
const READING_WORDS: Word[] = ['glucose', 'glucoseUnit', 'reading', 'sensor'];

export interface Column {
  place: number;
  title: string;
  name: Name;
  /** From the file's first rows. */
  cells: string[];
  /** The cells that are not empty. */
  values: string[];
}

export function columnOf(title: string, cells: string[], place: number): Column {
  return { place, title: title.trim(), name: readName(title), cells, values: cells.filter(Boolean) };
}

export function columnsOf({ header, rows }: { header: string[]; rows: string[][] }): Column[] {
  const cellsAt = (place: number): string[] => rows.map((cells) => textIn(cells[place]));
  return header.map((title, place) => columnOf(title, cellsAt(place), place));
}

export const mostly = <Value>(values: Value[], test: (value: Value) => unknown): boolean =>
  values.filter(test).length * 2 > values.length;

export function dayIn(cell: string): number | null {
  const { dayFirst, monthFirst } = readDate(dateText(cell));
  return dayFirst ?? monthFirst;
}

export const isDate = (cell: string): boolean => cell.length < 64 && dayIn(cell) !== null;
export const isClock = (cell: string): boolean => /^\s*\d\d?:/.test(cell) && readClock(cell) !== null;
const isText = (cell: string): boolean => !/^[-+]?[\d.,]/.test(cell);

const numbersIn = (values: string[], unit?: Parameters<typeof numberIn>[1]): number[] =>
  values.map((cell) => numberIn(cell, unit ?? glucoseUnitIn(cell) ?? 'mgdl')!).filter(Boolean);

/** The values outweigh the name: nobody's readings are mostly under 34 mg/dL, or over 34 mmol/L. */
export function unitOf({ title, values }: Column): GlucoseUnit | null {
  const named = glucoseUnitIn(title) ?? glucoseUnitIn(values[0]);
  const middle = median(numbersIn(values));
  if (middle === undefined || (named && values.length < 3)) return named;
  const unit = middle <= HIGHEST_MMOL ? 'mmol' : 'mgdl';
  return named === unit || middle >= LOWEST_MEDIAN[unit] ? unit : null;
}

/** A reading, carbs or a dose, only if every word of the name is known and the values are likely ones. */
export function amountOf(column: Column, { glucoseUnit, medications }: Profile): Meaning | null {
  const { title, name, values } = column;
  const own = medications.find((medication) => bareName(medication.name) === bareName(title));
  if (own && name.has('unknown')) return own.kind;
  if (hasAny(name, ...DOSE_WORDS) && hasOnly(name, ...DOSE_WORDS, ...DETAILS, 'dosing')) {
    const [kind, doses] = [kindOf(name), numbersIn(values, 'insulin')];
    // A pump's basal rates, such as 0.85, are smaller and finer than any injection.
    const isRate = (units: number): boolean => kind === 'basal' && (units < 2 || units % 0.5 !== 0);
    return mostly(doses, (units) => units > VALID_UNITS.max || isRate(units)) ? null : (kind ?? 'insulin');
  }
  if (name.has('breadUnits') && hasOnly(name, 'breadUnits', 'carbs', 'eating', ...DETAILS))
    return 'breadUnits';
  if (name.has('carbs') && hasOnly(name, 'carbs', 'grams', 'eating', ...DETAILS)) {
    // With no unit and no meal of 10 or more, these may be portions.
    const amounts = numbersIn(values, 'grams');
    return name.has('grams') || amounts.length === 0 || amounts.some((grams) => grams >= 10) ? 'grams' : null;
  }
  const isNamed =
    hasAny(name, ...READING_WORDS) || mostly(values, (cell) => !isText(cell) && glucoseUnitIn(cell));
  if (!isNamed || !hasOnly(name, ...READING_WORDS, ...DETAILS, 'later', 'testing')) return null;
  return unitOf(column) ?? (numbersIn(values).length === 0 ? glucoseUnit : null);
}

/** Named only by when, as a logbook's "Before lunch" and "7:00" are. */
const isCheck = ({ name, title }: Column): boolean =>
  isClock(title) || (hasAny(name, ...WHEN, 'later') && hasOnly(name, ...DETAILS, 'later', 'testing'));

/** The unit of a logbook's checks. Null if their numbers could as well be doses or carbs. */
function checkUnitOf(columns: Column[]): GlucoseUnit | null {
  const numbers = columns.filter(isCheck).flatMap(({ values }) => numbersIn(values));
  const middle = median(numbers) ?? 0;
  if (middle >= LOWEST_MEDIAN.mgdlUnnamed) return 'mgdl';
  const isMmol = middle >= LOWEST_MEDIAN.mmol && middle <= HIGHEST_MMOL;
  return isMmol && numbers.some((number) => !Number.isInteger(number)) ? 'mmol' : null;
}

/** A column of dates is plain from its values. One of times needs its name too, or it may be a duration. */
function timeOf({ title, name, values }: Column): Meaning | null {
  // A spreadsheet pads a date with midnight, and a time with its first day.
  if (mostly(values, (cell) => isDate(cell) && !/1899|1900/.test(cell)) && !/birth|dob|рожд/i.test(title)) {
    return values.some((cell) => cell.includes(':') && readClock(cell)?.msOfDay) ? 'dateTime' : 'date';
  }
  if (values.length > 0 && values.every((cell) => /^[ap]\.?m\.?$/i.test(cell))) return 'amPm';
  if (!title) return mostly(values, isClock) ? 'time' : null;
  // Under "Lunch time", 145 and 152 are readings.
  const areSmallNumbers = values.every((cell) => /^\d+$/.test(cell) && Number(cell) < VALID_MGDL.max);
  return isTimeName(name) && name.has('time') && !areSmallNumbers && mostly(values, readClock)
    ? 'time'
    : null;
}

const isTimeName = (name: Name): boolean => hasAny(name, 'date', 'time') && !name.has('unknown');

/** What a column of words holds. */
function textOf({ title, name, values }: Column, isCheckName: boolean): Meaning | null {
  const words = wordsOf(title);
  const isPartOfDay = (cell: string): boolean => !!contextIn(cell) || hasOnly(readName(cell), ...WHEN);
  const distinct = [...new Set(values)].slice(0, 30);
  if (NOTE_NAME.test(words)) return 'note';
  if (CONTROL_TEST.test(title) || distinct.some((cell) => /^control$/i.test(cell))) return 'control';
  if (isCheckName && mostly(values, (cell) => MARK.test(cell) || NO_MARK.test(cell))) return 'context';
  if (mostly(values, (cell) => !isText(cell))) return null;
  if (CONTEXT_NAME.test(words) || mostly(distinct, (cell) => cell.length < 25 && isPartOfDay(cell)))
    return 'context';
  if (INSULIN_NAME.test(words)) return 'insulinName';
  const labels = distinct.map(readName);
  const namesAmount = (label: Name): boolean => hasAny(label, ...READING_WORDS, ...DOSE_WORDS, 'carbs');
  if (LABEL_NAME.test(words) && labels.some(namesAmount)) return 'label';
  if (name.has('food') && hasOnly(name, 'food', 'eating')) return 'note';
  return labels.some((label) => label.has('brand')) ? 'insulinName' : null;
}

/** Whether a column repeats others, so that reading it too would double a reading, a meal or a dose. */
function isRestated(column: Column, columns: Column[], meanings: Meaning[]): boolean {
  const when = ({ name, title }: Column): string =>
    `${[...WHEN, 'later' as const].map((word) => name.get(word))}${isClock(title) && title}`;
  const others = (...wanted: Meaning[]): Column[] =>
    columns.filter(
      (one) => one !== column && wanted.includes(meanings[one.place]!) && when(one) === when(column),
    );
  function amountAt({ cells, place }: Column, row: number): number {
    const meaning = meanings[place] as GlucoseUnit;
    return (
      (READINGS.includes(meaning)
        ? toMgdl(numberIn(cells[row], meaning)!, meaning)
        : numberIn(cells[row], 'insulin')) || 0
    );
  }
  const filledRows = column.cells.flatMap((_, row) => (amountAt(column, row) ? row : []));
  const isSumOf = (parts: Column[], within = 0.01): boolean =>
    filledRows.length > 0 &&
    filledRows.every(
      (row) => Math.abs(sum(parts, (part) => amountAt(part, row)) - amountAt(column, row)) <= within,
    );
  const repeats = (earlier: Column[], within?: number): boolean =>
    earlier.some((one) => one.place < column.place && isSumOf([one], within));

  const meaning = meanings[column.place]!;
  // A rounded mmol/L is up to 1 mg/dL off.
  if (READINGS.includes(meaning)) return repeats(others(...READINGS), 1);
  if (meaning === 'breadUnits') return others('grams').some(({ values }) => values.length > 0);
  if (meaning === 'grams') return repeats(others('grams'));
  if (!DOSES.includes(meaning) || hasAny(column.name, 'basal', 'brand')) return false;
  const isCorrection = /^(?:correc|коррек|подкол)/.test(column.name.get('rapid') ?? '');
  const sums = [others('rapid', 'insulin'), others(...DOSES)].filter((parts) => parts.length > 1);
  return !isCorrection && (sums.some((parts) => isSumOf(parts)) || repeats(others('rapid', 'insulin')));
}

/** Proposes only what a column's name and values make plain. The rest is `none`, for the user to mark. */
export function proposeMeanings(columns: Column[], profile: Profile): Meaning[] {
  const checkUnit = checkUnitOf(columns);
  const texts = columns.map((column) => timeOf(column) ?? textOf(column, isCheck(column)));
  const isFoodLog = columns.some(({ title }) =>
    / (?:proteins?|fat|fib(?:er|re)|белки) /.test(wordsOf(title)),
  );
  const hasBasal = columns.some(({ name }) => name.has('basal'));

  const meanings = columns.map((column, place): Meaning => {
    const { name, values } = column;
    if (texts[place]) return texts[place];
    const isVague = name.size > 0 && hasOnly(name, 'value', 'reading', 'testing', 'insulin', 'units');
    if (isVague && texts.includes('label') && mostly(values, (cell) => !isText(cell))) return 'value';
    // Beside protein and fat, it is the sugar that was eaten.
    if (isFoodLog && name.size === 1 && /^(?:sugar|сахар)/.test(name.get('glucose') ?? '')) return 'none';
    const amount = amountOf(column, profile);
    // An app with no basal column, such as xDrip+, writes every dose under "bolus".
    if (amount === 'rapid' && !hasBasal && !hasAny(name, 'rapid', 'food')) return 'insulin';
    return amount ?? ((isCheck(column) && !mostly(values, isText) && checkUnit) || 'none');
  });

  const has = (...wanted: Meaning[]): boolean => wanted.some((meaning) => meanings.includes(meaning));
  const dates = columns.filter(({ place }) => meanings[place] === 'date' || meanings[place] === 'dateTime');
  const namedDates = dates.filter(({ name }) => isTimeName(name));
  return meanings.map((meaning, place) => {
    const column = columns[place]!;
    if (dates.includes(column)) {
      // Of several, such as a start and an end, only those with a plain name count.
      const usable = namedDates.length > 0 ? namedDates : dates;
      const wanted =
        has('time') || !usable.some((one) => meanings[one.place] === 'dateTime') ? 'date' : 'dateTime';
      const best = usable.filter((one) => meanings[one.place] === wanted);
      const isRepeat = best.some((one) => one.place < place && `${one.cells}` === `${column.cells}`);
      return usable.includes(column) && !isRepeat && (best.length === 0 || best.includes(column))
        ? meaning
        : 'none';
    }
    if (meaning === 'label' && !has('value')) return 'none';
    if (meaning === 'insulinName' && !has('insulin', 'value')) return 'none';
    return isRestated(column, columns, meanings) ? 'none' : meaning;
  });
}

/** Whether a title so much as mentions something that a diary holds. */
export const namesDiaryData = (title: string): boolean =>
  hasAny(readName(title), ...READING_WORDS, ...DOSE_WORDS, ...WHEN, 'carbs', 'breadUnits', 'food') ||
  NOTE_NAME.test(wordsOf(title));

export function isHeader(cells: string[]): boolean {
  if (cells.some((cell) => /^\s*\d[\d\s.,:/-]*$/.test(cell))) return false;
  return cells.some((cell) => isTimeName(readName(cell))) && cells.some(namesDiaryData);
}
