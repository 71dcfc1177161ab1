import { toGrams } from '../../carbs';
import type { GlucoseUnit } from '../../glucose';
import { memoize } from '../../memoize';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time';
import { amountIn, glucoseUnitIn, numberIn, textIn } from '../cells';
import { AMOUNTS, CARBS, columnOf, READINGS, TIMES } from '../columns';
import { amountOf, isHeader, NOT_TAKEN, tagIn, unitOf } from '../meanings';
import { brandIn, contextIn, hasAny, hasOnly, kindOf, readName } from '../names';
import { clockText, dateText, readClock } from '../timestamp';
import { checkIn, CHECKS, contextOfColumn, having, isTooEarly, type MarkedColumn } from '../timings';
import { type InsulinLabel, joinNotes, type Layout, type Profile, type RowValues } from './layout';

const HALF_DAY_MS = DAY_MS / 2;
/** Under one date, a time that is this much earlier than the one before it is past midnight. */
const PAST_MIDNIGHT_MS = 16 * HOUR_MS;

const textsIn = (cells: string[], columns: MarkedColumn[]): string[] =>
  columns.map(({ place }) => textIn(cells[place])).filter(Boolean);

type AmountReader = (cells: string[]) => RowValues | null;

function amountReader(column: MarkedColumn, columns: MarkedColumn[], profile: Profile): AmountReader {
  const { place, meaning, name, title } = column;
  if (meaning === 'value') return labelledReader(column, columns, profile);
  if (READINGS.includes(meaning!)) {
    const glucoseUnit = meaning as GlucoseUnit;
    const [reading, context] = name.has('sensor')
      ? (['sensor', null] as const)
      : [undefined, contextOfColumn(column)];
    return (cells) => {
      const glucose = numberIn(cells[place], glucoseUnit);
      return glucose === null ? null : { glucose, glucoseUnit, reading, context };
    };
  }
  if (CARBS.includes(meaning!)) {
    const units = { carbUnit: meaning === 'grams' ? 'g' : 'bu', gramsPerBU: profile.gramsPerBU } as const;
    return (cells) => {
      const amount = amountIn(cells[place], meaning as 'grams' | 'breadUnits');
      return amount === null ? null : { carbsGrams: toGrams(amount, units) };
    };
  }
  const names = meaning === 'insulin' ? having(columns, 'insulinName') : [];
  const labelOf = memoize((lines: string): InsulinLabel => {
    if (meaning === 'rapid' || meaning === 'basal')
      return { name: name.get('brand') ?? (name.has('unknown') ? title : ''), kind: meaning };
    // One column may give the name and another the kind. "Temp basal" gives neither.
    const texts = lines.split('\n');
    const isPlain = (text: string): boolean => brandIn(text) !== undefined || !readName(text).has('unknown');
    return { name: texts[0] || title, kind: kindOf(readName(texts.filter(isPlain).join(' '))) };
  });
  return (cells) => {
    const insulinUnits = amountIn(cells[place], 'insulin');
    if (insulinUnits === null) return null;
    return { insulinUnits, insulin: labelOf(textsIn(cells, names).join('\n')) };
  };
}

/** Reads the rows of each type and unit as a column of their own, so that 45 g is not taken for a low of 45. */
function labelledReader(column: MarkedColumn, columns: MarkedColumn[], profile: Profile): AmountReader {
  const labels = having(columns, 'label');
  const rowLabels = column.cells.map((_, row) => labels.map(({ cells }) => cells[row]).join('\n'));
  const readerFor = memoize((lines: string): AmountReader => {
    const isVague = lines.trim() && !hasAny(column.name, 'insulin', 'glucoseUnit');
    const title = isVague ? lines : `${lines} ${column.title}`;
    const cells = column.cells.filter((_, row) => rowLabels[row] === lines);
    const part = columnOf(title.replace(/\s+/g, ' '), cells, column.place);
    // Units of something unknown may be a dose, and the preview asks.
    const isInUnits = lines.split('\n').some((label) => label && hasOnly(readName(label), 'units'));
    const meaning = amountOf(part, profile) ?? (isInUnits ? 'insulin' : null);
    if (meaning) return amountReader({ ...column, ...part, meaning }, columns, profile);
    return (row) => (textIn(row[column.place]) ? { remark: 'otherMeasure' } : null);
  });
  return (cells) => readerFor(labels.map(({ place }) => textIn(cells[place])).join('\n'))(cells);
}

/** Reads a table by what its columns are marked as. Rows must be read in order, and each only once. */
export function anyTable(columns: MarkedColumn[], profile: Profile): Layout {
  const used = columns.filter(({ meaning }) => meaning !== 'none');
  const [date = having(columns, 'dateTime')[0]!] = having(columns, 'date');
  const [times, halves] = [having(columns, ...TIMES), having(columns, 'amPm')];
  const [contexts, notes] = [having(columns, 'context'), having(columns, 'note')];
  const contextOfTag = memoize(contextIn);
  const amounts = having(columns, ...AMOUNTS).map((column) => ({
    ...column,
    read: amountReader(column, columns, profile),
    checkIn: memoize((cell: string) => checkIn(cell, column)),
  }));
  // A meter reading needs a context to keep its own row among a sensor's.
  const meterContext = amounts.some(({ name }) => name.has('sensor')) ? 'other' : null;
  const [first] = having(columns, ...READINGS, 'value');
  const labelledUnit =
    first && (glucoseUnitIn(`${having(columns, 'label').map(({ values }) => values)}`) ?? unitOf(first));
  const hasOneTime =
    times.length === 1 &&
    times[0]!.meaning !== 'time12' &&
    amounts.every(({ timing }) => `${timing}` === `${times[0]!.place},0`);

  // A sheet kept by hand often gives the date only on each day's first row.
  const undated = date.cells.filter(
    (cell, row) => !cell && having(columns, ...TIMES, 'context', 'label').some(({ cells }) => cells[row]),
  );
  const carriesDates = undated.length * 4 > date.cells.length;
  const zone = times.some(({ title }) => /(?:utc|gmt)\W*$/i.test(title)) ? 'UTC' : '';
  let day = { text: '', latestMs: 0 };
  let [hasBegun, isInOtherTable] = [false, false];

  function clockIn(cells: string[], { place }: MarkedColumn): string {
    const half = halves.find((one) => one.place > place) ?? halves[0];
    const text = textIn(cells[place]);
    return half && text && !/m\.?$/i.test(text) ? `${text} ${textIn(cells[half.place])}` : text;
  }

  const timestampIn = (cells: string[], time: MarkedColumn): string =>
    time.meaning === 'dateTime' && date.meaning === 'dateTime'
      ? clockIn(cells, time)
      : `${day.text} ${clockText(clockIn(cells, time))}`;

  /** What to add to each of a row's times, for a missing PM or for having passed midnight. */
  function shiftsIn(cells: string[]): Map<number, number> {
    const shifts = new Map<number, number>();
    let previousMs = cells[date.place]?.trim() ? 0 : day.latestMs;
    for (const time of times) {
      const ms = time.meaning === 'dateTime' ? undefined : readClock(clockIn(cells, time))?.msOfDay;
      if (ms === undefined) continue;
      const labels = [time.title, ...textsIn(cells, [...contexts, ...notes])];
      const isPm =
        time.meaning === 'time12' && (isTooEarly(ms, labels) ?? (ms < day.latestMs && ms < HALF_DAY_MS));
      const shift = isPm ? HALF_DAY_MS : previousMs - ms > PAST_MIDNIGHT_MS ? DAY_MS : 0;
      shifts.set(time.place, shift);
      day.latestMs = previousMs = ms + shift;
    }
    return shifts;
  }

  function timeOfAmount(cells: string[], amount: (typeof amounts)[number]): string {
    const { timing, place, title } = amount;
    const source = Array.isArray(timing) ? columns[timing[0]]! : null;
    if (source?.place === place) return `${day.text} ${clockText(title)}`;
    if (source && source.meaning !== 'context') return timestampIn(cells, source);
    const check = source ? amount.checkIn(textIn(cells[source.place])) : (timing as keyof typeof CHECKS);
    return check ? `${day.text} ${CHECKS[check].hour}:00` : '';
  }

  return {
    source: 'table',
    glucoseUnit:
      (first?.meaning === 'value' ? labelledUnit : (first?.meaning as GlucoseUnit)) ?? profile.glucoseUnit,
    places: used.map(({ place }) => place),
    zoneOf: () => zone,
    timeOf(cells) {
      if (hasOneTime && date === times[0]) return clockIn(cells, date);
      const text = dateText(cells[date.place] ?? '') || (carriesDates ? day.text : '');
      if (text !== day.text) day = { text, latestMs: 0 };
      // A note alone in a row with no time is put at noon.
      const time = hasOneTime ? times[0] : times.find((one) => readClock(clockIn(cells, one)));
      return time ? timestampIn(cells, time) : `${text} 12:00`;
    },
    valuesOf(cells) {
      // Some apps put several tables in one file, and the next one's columns mean something else.
      const dateCell = cells[date.place] ?? '';
      if (/\d/.test(dateCell)) hasBegun = true;
      else if (hasBegun && (isHeader(cells) || (dateCell && readName(dateCell).has('date')))) {
        isInOtherTable = used.some(({ place, title }) => !title.includes(cells[place]?.trim() ?? '?'));
        return [];
      }
      if (isInOtherTable) return 'otherTable';

      const tags = contexts.map((column) => tagIn(textIn(cells[column.place]), column)).filter(Boolean);
      if (tags.some((tag) => NOT_TAKEN.test(tag))) return [{ remark: 'controlTest' }];
      const shifts = hasOneTime && !carriesDates ? null : shiftsIn(cells);
      const values: RowValues[] = [];
      for (const amount of amounts) {
        const value = amount.read(cells);
        if (!value) continue;
        if (value.glucoseUnit && !value.reading)
          value.context ??= tags.map(contextOfTag).find(Boolean) ?? meterContext;
        const [place = -1, minutes = 0] = Array.isArray(amount.timing) ? amount.timing : [];
        const laterMs = (shifts?.get(place) ?? 0) + minutes * MINUTE_MS;
        values.push(shifts ? { ...value, time: timeOfAmount(cells, amount), laterMs } : value);
      }
      // A tag that is none of the diary's contexts, such as "Lunch", is kept in the note.
      const otherTags = values.length > 0 ? tags.filter((tag) => !contextOfTag(tag)) : [];
      const note = joinNotes([...otherTags, ...textsIn(cells, notes)]);
      if (!note) return values;
      // The note goes with the row's meal, or else with its first value.
      const { time, laterMs } = values.find(({ carbsGrams }) => carbsGrams) ?? values[0] ?? {};
      return [...values, { note, time, laterMs }];
    },
  };
}
