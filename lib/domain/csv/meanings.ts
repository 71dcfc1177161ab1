import { VALID_UNITS } from '../entry';
import { type GlucoseUnit, shownGlucose, VALID_MGDL } from '../glucose';
import { median } from '../quantile';
import { bareName, glucoseUnitIn, isText, mostly, numbersIn, wordsOf } from './cells';
import type { Column, Meaning } from './columns';
import type { Profile } from './layouts/layout';
import {
  contextIn,
  DETAILS,
  DOSE_WORDS,
  hasAny,
  hasOnly,
  kindOf,
  type Name,
  READING_WORDS,
  readName,
  WHEN,
} from './names';
import { isClock, isDate, readClock } from './timestamp';

export const HIGHEST_MMOL = shownGlucose(VALID_MGDL.max, 'mmol');
/** A column whose median is lower holds something else, such as ketones or glucose in g/L. */
const LOWEST_MEDIAN = { mmol: 2.5, mgdl: 40 };

const MARK = /^(?:[xх+✓✔1]|y|yes|true|да)$/i;
const NO_MARK = /^(?:0|n|no|false|нет)$/i;
/** A tag on a row whose blood was not the user's, or whose insulin never went in. */
export const NOT_TAKEN =
  /^(?:control|prim(?:e|ing)(?: dose)?|air ?shot|cancell?ed)$|control (?:test|solution)|контрольн\S* раствор/i;
const NOTE_NAME = / (?:notes?|comments?|remarks?|description|details|memo) | (?:замет|примеч|коммент|описан)/;
const CONTEXT_NAME = / (?:context|tags?|label|timing|period|marker|slot|метк\S*|контекст|когда|период) /;
const LABEL_NAME = / (?:type|kind|category|event|measurement|units?|uom|тип|вид|показатель|ед|единиц\S*) /;
const INSULIN_NAME =
  / (?:medication|medicine|drug|препарат) |(?=.* (?:insulin|инсулина?) ).* (?:type|name|kind|brand|тип|вид|название) /;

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
  if (
    hasAny(name, ...DOSE_WORDS) &&
    hasOnly(name, ...DOSE_WORDS, ...DETAILS, 'dosing') &&
    !name.has('later')
  ) {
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
  if (!isNamed || !hasOnly(name, ...READING_WORDS, ...DETAILS, 'testing')) return null;
  return unitOf(column) ?? (numbersIn(values).length === 0 ? glucoseUnit : null);
}

/** A column of dates is plain from its values. One of times needs its name too, or it may be a duration. */
export function timeOf({ title, name, values }: Column): Meaning | null {
  // A spreadsheet pads a date with midnight, and a time with its first day.
  if (mostly(values, (cell) => isDate(cell) && !/1899|1900/.test(cell)) && !/birth|dob|рожд/i.test(title)) {
    return values.some((cell) => cell.includes(':') && readClock(cell)?.msOfDay) ? 'dateTime' : 'date';
  }
  if (values.length > 0 && values.every((cell) => /^[ap]\.?m\.?$/i.test(cell))) return 'amPm';
  if (!title) return mostly(values, isClock) ? 'time' : null;
  // Under "Lunch time", 145 and 152 are readings.
  const areSmallNumbers = values.every((cell) => /^\d+$/.test(cell) && Number(cell) < VALID_MGDL.max);
  const isNamed = isTimeName(name) && name.has('time');
  return isNamed && !areSmallNumbers && mostly(values, readClock) ? 'time' : null;
}

export const isTimeName = (name: Name): boolean => hasAny(name, 'date', 'time') && !name.has('unknown');

/** Only the first few, since reading a name is slow. */
const distinctIn = ({ values }: Column): string[] => [...new Set(values)].slice(0, 30);
export const namesIn = (column: Column): Name[] => distinctIn(column).map(readName);

/** What a column of words holds. */
export function textOf(column: Column): Meaning | null {
  const { title, name, cells, values, isCheck } = column;
  const words = wordsOf(title);
  const isPartOfDay = (cell: string): boolean => !!contextIn(cell) || hasOnly(readName(cell), ...WHEN);
  const distinct = distinctIn(column);
  if (NOTE_NAME.test(words)) return 'note';
  if ([title, ...distinct].some((text) => text.length < 25 && NOT_TAKEN.test(text))) return 'context';
  if (isCheck && mostly(values, (cell) => MARK.test(cell) || NO_MARK.test(cell))) return 'context';
  if (mostly(values, (cell) => !isText(cell))) return null;
  if (CONTEXT_NAME.test(words) || mostly(distinct, (cell) => cell.length < 25 && isPartOfDay(cell)))
    return 'context';
  if (INSULIN_NAME.test(words)) return 'insulinName';
  if (name.has('food') && hasOnly(name, 'food', 'eating')) return 'note';
  const labels = namesIn(column);
  const namesAmount = (label: Name): boolean => hasAny(label, ...READING_WORDS, ...DOSE_WORDS, 'carbs');
  if (LABEL_NAME.test(words) && labels.some(namesAmount)) return 'label';
  // Under any title, "Glucose" shows that other rows measure something else. A sparse column lists treatments.
  const isGlucose = (label: Name): boolean => label.has('glucose') && hasOnly(label, 'glucose', 'testing');
  if (labels.some(isGlucose) && mostly(cells, Boolean)) return 'label';
  return labels.some((label) => label.has('brand')) ? 'insulinName' : null;
}

/** In a column of ticks, such as "Before meal", a tick stands for the column's title. */
export const tagIn = (text: string, { title }: Column): string =>
  MARK.test(text) ? title : NO_MARK.test(text) ? '' : text;

/** Whether a title so much as mentions something that a diary holds. */
export const namesDiaryData = (title: string): boolean =>
  hasAny(readName(title), ...READING_WORDS, ...DOSE_WORDS, ...WHEN, 'carbs', 'breadUnits', 'food') ||
  NOTE_NAME.test(wordsOf(title));

export const isHeader = (cells: string[]): boolean =>
  !cells.some((cell) => /^\s*\d[\d\s.,:/-]*$/.test(cell)) &&
  cells.map(readName).some(isTimeName) &&
  cells.some(namesDiaryData);
