import { median, sum } from 'd3-array';
import { type GlucoseUnit, shownGlucose, toMgdl, VALID_MGDL } from '../glucose';
import { contextIn, glucoseUnitIn, kindIn, numberIn, textIn, wordsOf } from './cells';
import { readDate } from './dates';
import { SAME_READING } from './days';
import { brandIn } from './insulins';
import { dateText, readClock } from './timestamp';

/** What a column of any table can hold. `insulin` is a dose whose kind the column does not give. */
export const MEANINGS = [
  'date',
  'time',
  'dateTime',
  'mgdl',
  'mmol',
  'grams',
  'breadUnits',
  'rapid',
  'basal',
  'insulin',
  'insulinName',
  'context',
  'note',
  'none',
] as const;
export type Meaning = (typeof MEANINGS)[number];

/** These leave the unit, or the kind of time, to the column's values. */
export type LooseMeaning = Meaning | 'glucose' | 'carbs' | 'when';

export const AMOUNTS: LooseMeaning[] = [
  'mgdl',
  'mmol',
  'glucose',
  'grams',
  'breadUnits',
  'carbs',
  'rapid',
  'basal',
  'insulin',
];

export const HIGHEST_MMOL = shownGlucose(VALID_MGDL.max, 'mmol');

// Matched against `wordsOf`, which turns й into и. The first that fits decides.
const NAMES: [RegExp, LooseMeaning | null][] = [
  // Settings, sums and other measures that borrow the diary's words.
  [
    / (?:target|goal|ratio|factor|sensitivity|rate|average|avg|mean|total|max|min|delta|trend|change|estimated?|suggested|recommended|calculated|programmed|selected|active|board|iob|cob|temp|temporary|duration|percent\S*|numeric|servings|number|reason|source|status|preset|original|bolus type|bg input|ketones?|cholesterol|(?:hb )?\S*a1c|pressure|weight|zone|timezone|birth|id|u h|raw|цел[еь]\S*|коэф\S*|средн\S*|всего|итого|кетон\S*|давление|вес) /,
    null,
  ],
  [/ (?:notes?|comments?|remarks?|description|details|memo) | (?:замет|примеч|коммент|описан)/, 'note'],
  [
    / (?:context|tags?|label|timing|period|marker|slot|relation|meal ?time|метк\S*|контекст|когда|период) /,
    'context',
  ],
  [/ (?:date|day|time|timestamp|datetime|clock|when|datum|zeit|uhrzeit|дата|день|время|число) /, 'when'],
  [
    / (?:medication|medicine|drug|препарат) |(?:insulin|инсулина?) (?:type|name|kind|brand) | (?:type|kind) of insulin|(?:тип|вид|название) инсулина/,
    'insulinName',
  ],
  // What is swallowed is neither a reading nor insulin.
  [
    / (?:tablets?|tabs|pills?|таблет\S*) | (?:dos[ea]|доза).* (?:mg|мг) | (?:sugars?|сахара?) (?:g|г) $/,
    null,
  ],
  [/ (?:bu|be|ke|cp|bread units?|carb\S* (?:portion|exchange|choice)s?|хе|хлебн\S*) /, 'breadUnits'],
  [/ (?:carb|cho |ch |kh |kohlenhydrat|углев)/, 'carbs'],
  [/ (?:insulin|bolus|basal|dos[ea]|units $|инсулин|болюс|доза)/, 'insulin'],
  [
    / (?:\S*gl[uy][ck]|(?:blood)?sugar|blutzucker|f?b[gs]l? |smbg |glc? |sgv? |cgms? |mmol|mg ?dl |сахар|глюк|гликем|ск |гк |ммоль|мг дл )/,
    'glucose',
  ],
  [/^ (?:food|meal|еда|блюдо|прием пищи) $/, 'note'],
];

/** In "Bed time glucose" and "Mealtime insulin" it only says which. */
const PART_OF_DAY = / (?:bed|night|day|meal|breakfast|lunch|dinner|supper|tea) ?time (?=\S)/;

export function meaningOfName(name: string): LooseMeaning | null {
  const words = wordsOf(name);
  const rest = PART_OF_DAY.test(words) && meaningOfName(words.replace(PART_OF_DAY, ' '));
  if (rest && AMOUNTS.includes(rest)) return rest;
  const found = NAMES.find(([pattern]) => pattern.test(words));
  if (found && found[1] !== 'insulin') return found[1];
  const brand = brandIn(name);
  // Alone, "long" and "short" are insulins. In "long walk" they are not.
  const kind = found || /^ \S+ (?:acting )?(?:i?u |ед )?$/.test(words) ? kindIn(name) : null;
  return brand?.kind ?? kind ?? (found || brand ? 'insulin' : null);
}

const isDate = (cell: string): boolean => {
  const { dayFirst, monthFirst } = readDate(dateText(cell));
  return (dayFirst ?? monthFirst) !== null;
};
const timeIn = (cell: string): number | undefined => readClock(cell)?.msOfDay;
const isNumber = (cell: string): boolean => /^[-+]?[\d.,]/.test(cell) && !cell.includes(':') && !isDate(cell);

/** No header has such a cell. */
export const isDateOrTime = (cell: string): boolean =>
  cell.length < 64 &&
  (isDate(cell) || (cell.includes(':') && /^\s*\d/.test(cell) && timeIn(cell) !== undefined));

/** Names a time and something else that a diary holds, and has no time of its own. */
export function isHeader(cells: string[]): boolean {
  if (cells.some((cell) => /^\s*\d/.test(cell))) return false;
  const meanings = cells.map(meaningOfName).filter(Boolean);
  return meanings.length > 1 && meanings.includes('when');
}

const mostly = (values: string[], test: (cell: string) => boolean): boolean =>
  values.filter(test).length * 2 > values.length;

function timeMeaningOf(values: string[], isNamed: boolean): Meaning | null {
  // A spreadsheet pads a date with midnight, and a time with its first day.
  if (mostly(values, (cell) => isDate(cell) && !/1899|1900/.test(cell))) {
    return values.some((cell) => cell.includes(':') && timeIn(cell)) ? 'dateTime' : 'date';
  }
  // Under "Bed time", 145 and 152 are readings.
  if (values.every((cell) => Number(cell) < VALID_MGDL.max && /^\d+$/.test(cell))) return null;
  return mostly(values, (cell) => (isNamed || cell.includes(':')) && timeIn(cell) !== undefined)
    ? 'time'
    : null;
}

/** The values outweigh the name: nobody's readings are mostly under 34 mg/dL, or over 34 mmol/L. */
function unitOf(name: string, values: string[]): GlucoseUnit | null {
  const middle = median(values, (cell) => numberIn(cell, glucoseUnitIn(cell) ?? 'mgdl') || null);
  if (middle === undefined || (values.length < 3 && glucoseUnitIn(name))) return glucoseUnitIn(name);
  return middle <= HIGHEST_MMOL ? 'mmol' : 'mgdl';
}

interface Column {
  name: string;
  /** Its first cells that are not empty. */
  values: string[];
}

export function columnsOf(header: string[], rows: string[][]): Column[] {
  return header.map((name, place) => ({
    name: name.trim(),
    values: rows.map((cells) => textIn(cells[place])).filter(Boolean),
  }));
}

function looseMeaningOf({ name, values }: Column, next: Column | undefined): LooseMeaning {
  const named = meaningOfName(name);
  if (named === 'when' || named === null || named === 'context') {
    const time = /birth|рожд/i.test(name) ? null : timeMeaningOf(values, named === 'when');
    if (time) return time;
  }
  if (named === 'when' || named === null) {
    if (mostly(values, (cell) => !isNumber(cell) && !!contextIn(cell) && cell.length < 20)) return 'context';
  }
  if (named === 'when') return 'none';
  const holdsText = mostly(values, (cell) => !isNumber(cell));
  if (named === null) {
    const hasUnit = (cell: string): boolean => glucoseUnitIn(cell) !== null;
    const isUnitNext = !holdsText && next && mostly(next.values, (cell) => hasUnit(cell) && !isNumber(cell));
    const isReading = !holdsText && (mostly(values, hasUnit) || (values.length > 0 && !!contextIn(name)));
    return isUnitNext || isReading ? 'glucose' : 'none';
  }
  if (!holdsText || named === 'context' || named === 'note' || named === 'insulinName') return named;
  return named === 'insulin' && !/unit/i.test(name) ? 'insulinName' : 'none';
}

/** Whether a column only restates others, so that reading it too would double a reading, a meal or a dose. */
function isRestated(place: number, columns: Column[], meanings: LooseMeaning[]): boolean {
  const column = columns[place]!;
  const others = (...wanted: LooseMeaning[]): Column[] =>
    columns.filter((_, index) => index !== place && wanted.includes(meanings[index]!));
  function readingsOf({ name, values }: Column): number[] {
    const unit = unitOf(name, values) ?? 'mgdl';
    return values.map((cell) => toMgdl(numberIn(cell, unit) ?? 0, unit)).filter(Boolean);
  }
  const unitsIn = ({ values }: Column): number => sum(values, (cell) => numberIn(cell, 'insulin'));

  switch (meanings[place]) {
    case 'glucose': {
      const first = columns[meanings.indexOf('glucose')]!;
      if (unitOf(first.name, first.values) === unitOf(column.name, column.values)) return false;
      const [own, held] = [readingsOf(column), readingsOf(first)];
      const isHeld = (mgdl: number, row: number): boolean =>
        Math.abs(mgdl - held[row]!) <= SAME_READING.withinMgdl;
      return own.length > 0 && own.every(isHeld);
    }
    case 'breadUnits':
      return others('carbs').length > 0;
    case 'carbs':
      return others('carbs').length > 0 && wordsOf(column.name).includes(' net ');
    case 'rapid':
    case 'insulin': {
      const parts = others('rapid', 'insulin').filter(unitsIn);
      const hasCorrection = parts.some(({ name }) => /correct|коррек/i.test(name));
      return hasCorrection && parts.length > 1 && Math.abs(sum(parts, unitsIn) - unitsIn(column)) < 0.01;
    }
    default:
      return false;
  }
}

/** Settles what `loose` leaves open. Without it, each column's name and values propose its meaning. */
export function proposeMeanings(
  columns: Column[],
  usualUnit: GlucoseUnit,
  loose?: LooseMeaning[],
): Meaning[] {
  const meanings = columns.map((column, place) =>
    loose ? (loose[place] ?? 'none') : looseMeaningOf(column, columns[place + 1]),
  );
  const units = columns.map(
    ({ name, values }, place) => meanings[place] === 'glucose' && unitOf(name, values),
  );
  const first = (meaning: LooseMeaning): number => meanings.indexOf(meaning);
  const isFoodLog = columns.some(({ name }) => / (?:proteins?|fib(?:er|re)|белки) /.test(wordsOf(name)));
  const hasBoth = first('date') >= 0 && first('time') >= 0;

  return meanings.map((meaning, place): Meaning => {
    const { name, values } = columns[place]!;
    if (!loose && isRestated(place, columns, meanings)) return 'none';
    // Scans beside a sensor's own record would skew the figures.
    if (!loose && meaning === 'glucose' && /scan|скан/i.test(name) && units.filter(Boolean).length > 1)
      return 'none';
    // In a food log, beside protein and fat, it is the sugar that was eaten.
    if (!loose && isFoodLog && /^ (?:sugars?|сахара?) $/.test(wordsOf(name))) return 'none';
    // There too, "total carbohydrate" is a label's term for one food, and no day's sum.
    if (!loose && isFoodLog && first('carbs') < 0 && wordsOf(name).startsWith(' total carb')) return 'grams';
    if (meaning === 'glucose') return units[place] || units.find(Boolean) || usualUnit;
    if (meaning === 'carbs') return 'grams';
    if (meaning === 'when') return timeMeaningOf(values, true) ?? 'none';
    if (loose) return meaning;
    if (meaning === 'dateTime') return place === first(meaning) && !hasBoth ? meaning : 'none';
    // A sheet with a row for each day has a time before each meal's columns.
    if (meaning === 'time' && place > first('time')) {
      const since = meanings.slice(meanings.lastIndexOf('time', place - 1), place);
      return hasBoth && since.some((other) => AMOUNTS.includes(other)) ? meaning : 'none';
    }
    if (meaning === 'date' || meaning === 'time') {
      return place === first(meaning) && (hasBoth || first('dateTime') < 0) ? meaning : 'none';
    }
    // An app with no basal column, as xDrip+ is, writes every dose under "bolus".
    if (meaning === 'rapid' && /bolus|болюс/i.test(name) && first('basal') < 0) return 'insulin';
    const hasDoses = first('insulin') >= 0 || first('rapid') >= 0;
    return meaning === 'insulinName' && !hasDoses ? 'none' : meaning;
  });
}

/** What a table lacks before it can be read. */
export function lackOf(meanings: Meaning[]): 'noDate' | 'noTime' | 'noValues' | null {
  const has = (...wanted: Meaning[]): boolean => wanted.some((meaning) => meanings.includes(meaning));
  if (!has('date', 'dateTime')) return 'noDate';
  if (!has('time', 'dateTime')) return 'noTime';
  return meanings.some((meaning) => AMOUNTS.includes(meaning)) ? null : 'noValues';
}
