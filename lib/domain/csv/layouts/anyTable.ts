import { toGrams } from '../../carbs';
import type { GlucoseUnit } from '../../glucose';
import { memoize } from '../../memoize';
import { amountIn, contextIn, glucoseUnitIn, kindIn, numberIn, textIn, wordsOf } from '../cells';
import { brandIn } from '../insulins';
import { AMOUNTS, isHeader, type Meaning, meaningOfName } from '../meanings';
import { clockText, dateText } from '../timestamp';
import {
  type InsulinLabel,
  joinNotes,
  type Layout,
  otherPlaces,
  type Profile,
  type RowValues,
} from './layout';

const SENSOR_NAME = / (?:cgms?|sensor|sgv?|egv|histori\S*|libre|dexcom|сенсор\S*) /;

const LABEL_NAME = / (?:type|kind|category|event|measurement|units?|uom|тип|вид|показатель|ед|единиц\S*) /;
const READING_LABEL = / (?:scan|meter|strip|finger\S*|calibration|manual|глюкометр) /;
const HALF_OF_DAY = /^[ap]\.?m\.?$/i;

interface Column {
  place: number;
  name: string;
  meaning: Meaning;
}

const having = (columns: Column[], ...wanted: Meaning[]): Column[] =>
  columns.filter(({ meaning }) => wanted.includes(meaning));
const textsIn = (cells: string[], columns: Column[]): string[] =>
  columns.map(({ place }) => textIn(cells[place])).filter(Boolean);

function labelOfColumn({ name, meaning }: Column): InsulinLabel {
  if (meaning !== 'rapid' && meaning !== 'basal') return { name, kind: null };
  return { name: brandIn(name)?.name ?? '', kind: meaning };
}

/** Returns how to read a row's values in these columns, which share one time. */
function valueReader(columns: Column[], { gramsPerBU }: Profile): (cells: string[]) => RowValues[] {
  const readings = having(columns, 'mgdl', 'mmol').map((column) => ({
    ...column,
    isSensor: SENSOR_NAME.test(wordsOf(column.name)),
    context: contextIn(column.name),
  }));
  const meterContext = readings.some(({ isSensor }) => isSensor) ? 'other' : null;
  const carbs = having(columns, 'grams', 'breadUnits');
  const doses = having(columns, 'rapid', 'basal', 'insulin').map((column) => ({
    ...column,
    label: labelOfColumn(column),
  }));
  const [names, contexts, notes] = [
    having(columns, 'insulinName'),
    having(columns, 'context'),
    having(columns, 'note'),
  ];
  // One column may give the name and another the kind.
  const labelNamed = memoize((lines: string): InsulinLabel => {
    const name = lines.split('\n')[0]!;
    return { name, kind: brandIn(name)?.kind ?? kindIn(lines) };
  });

  return (cells) => {
    const values: RowValues[] = [];
    const tags = textsIn(cells, contexts);
    for (const { place, meaning, isSensor, context } of readings) {
      const glucoseUnit = meaning as GlucoseUnit;
      const glucose = numberIn(cells[place], glucoseUnit);
      if (glucose === null) continue;
      if (isSensor) values.push({ glucose, glucoseUnit, reading: 'sensor' });
      else
        values.push({
          glucose,
          glucoseUnit,
          context: tags.map(contextIn).find(Boolean) ?? context ?? meterContext,
        });
    }
    for (const { place, meaning } of carbs) {
      const amount = amountIn(cells[place], meaning as 'grams' | 'breadUnits');
      const carbUnit = meaning === 'grams' ? 'g' : 'bu';
      if (amount !== null) values.push({ carbsGrams: toGrams(amount, { carbUnit, gramsPerBU }) });
    }
    for (const { place, meaning, label } of doses) {
      const insulinUnits = amountIn(cells[place], 'insulin');
      if (insulinUnits === null) continue;
      const named = meaning === 'insulin' && textsIn(cells, names).join('\n');
      values.push({ insulinUnits, insulin: named ? labelNamed(named) : label });
    }
    // A tag that is none of the diary's contexts, such as "Lunch", is kept in the note.
    const otherTags = values.length > 0 ? tags.filter((tag) => !contextIn(tag)) : [];
    const note = joinNotes([...otherTags, ...textsIn(cells, notes)]);
    return note ? [...values, { note }] : values;
  };
}

/**
 * Some apps list readings, meals and doses in one column, and say beside it what each is, by its type or its
 * unit. Returns the places of such labels, which 45 g needs in order not to be read as a low of 45.
 */
function labelPlaces(header: string[], rows: string[][], columns: Column[], unread: number[]): number[] {
  const amounts = columns.filter(({ meaning }) => AMOUNTS.includes(meaning));
  if (amounts.length > 1 || having(amounts, 'mgdl', 'mmol').length === 0) return [];
  // A column that is itself named as glucose holds nothing else.
  if (meaningOfName(amounts[0]!.name) === 'glucose') return [];
  return unread.filter(
    (place) =>
      LABEL_NAME.test(wordsOf(header[place]!)) &&
      rows.some((cells) => meaningOfName(cells[place] ?? '') === 'glucose'),
  );
}

/** Returns how to read a row whose labels, at these places, say what its glucose column holds. */
function labelledReader(
  columns: Column[],
  places: number[],
  profile: Profile,
): (cells: string[]) => RowValues[] {
  const readerFor = memoize((lines: string): ((cells: string[]) => RowValues[]) => {
    const labels = lines.split('\n').filter(Boolean);
    const isReading = (label: string): boolean =>
      meaningOfName(label) === 'glucose' ||
      !!contextIn(label) ||
      [SENSOR_NAME, READING_LABEL].some((words) => words.test(wordsOf(label)));
    const named = labels.map(meaningOfName).find((one) => one !== 'glucose' && AMOUNTS.includes(one!));
    const asLabelled = (column: Column): Column => {
      if (!AMOUNTS.includes(column.meaning)) return column;
      const meaning = labels.every(isReading)
        ? (glucoseUnitIn(lines) ?? column.meaning)
        : named === 'carbs'
          ? 'grams'
          : ((named ?? 'none') as Meaning);
      return { ...column, meaning, name: labels[0] ?? column.name };
    };
    const relabelled = columns.map(asLabelled);
    const read = valueReader(relabelled, profile);
    return having(relabelled, 'none').length > 0
      ? (cells) => [...read(cells), { remark: 'otherMeasure' }]
      : read;
  });
  return (cells) => readerFor(places.map((place) => textIn(cells[place])).join('\n'))(cells);
}

/** Each time column with its own: those that follow it, or those before it in a table that starts with a value. */
function groupByTime(columns: Column[], times: Column[]): { time: Column; columns: Column[] }[] {
  const isTimeFirst = !columns.some(
    ({ place, meaning }) => AMOUNTS.includes(meaning) && place < times[0]!.place,
  );
  const timeFor = ({ place }: Column): Column =>
    isTimeFirst
      ? (times.findLast((time) => time.place < place) ?? times[0]!)
      : (times.find((time) => time.place > place) ?? times.at(-1)!);
  return times.map((time) => ({ time, columns: columns.filter((column) => timeFor(column) === time) }));
}

/** A table whose columns mean what the user has said, and include a date and a time. `rows` are its first few. */
export function anyTable(header: string[], rows: string[][], meanings: Meaning[], profile: Profile): Layout {
  const columns = meanings
    .map((meaning, place) => ({ place, meaning, name: header[place]?.trim() ?? '' }))
    .filter(({ meaning }) => meaning !== 'none');
  const [both] = having(columns, 'dateTime');
  const [date = both!] = having(columns, 'date');
  const times = meanings.includes('time') ? having(columns, 'time') : [both!];
  const unread = otherPlaces(
    header,
    columns.map(({ place }) => place),
  );
  const labels = labelPlaces(header, rows, columns, unread);
  const groups = groupByTime(columns, times).map((group) => ({
    ...group,
    read:
      labels.length > 0
        ? labelledReader(group.columns, labels, profile)
        : valueReader(group.columns, profile),
  }));

  // AM and PM may have a column of their own, after the time.
  const halves = times
    .map(({ place }) => place + 1)
    .filter((place) => rows.some((cells) => HALF_OF_DAY.test(textIn(cells[place]))));
  function timeIn(cells: string[], { place }: Column): string {
    const [time, half] = [textIn(cells[place]), halves.includes(place + 1) ? textIn(cells[place + 1]) : ''];
    return time && HALF_OF_DAY.test(half) && !/m\.?$/i.test(time) ? `${time} ${half}` : time;
  }
  const isUtc = / (?:utc|gmt) $/.test(wordsOf(times[0]!.name));

  // A sheet kept by hand often gives the date only on each day's first row.
  const undated = rows.filter((cells) => !textIn(cells[date.place]) && textsIn(cells, times).length > 0);
  const carriesDates = undated.length * 4 > rows.length;
  let lastDate = '';
  let hasBegun = false;
  let isInOtherTable = false;

  return {
    source: 'table',
    glucoseUnit:
      (having(columns, 'mgdl', 'mmol')[0]?.meaning as GlucoseUnit | undefined) ?? profile.glucoseUnit,
    lastPlace: columns.at(-1)!.place,
    unreadPlaces: unread.filter((place) => !labels.includes(place) && !halves.includes(place)),
    ...(isUtc && { zoneOf: () => 'UTC' }),
    timeOf(cells) {
      if (date === times[0]) return timeIn(cells, date);
      lastDate = dateText(cells[date.place] ?? '') || (carriesDates ? lastDate : '');
      return `${lastDate} ${clockText(times.map((time) => timeIn(cells, time)).find(Boolean) ?? '')}`;
    },
    valuesOf(cells) {
      // Some apps put several tables in one file, and the next one's columns mean something else.
      if (/\d/.test(cells[date.place] ?? '')) hasBegun = true;
      else if (hasBegun && isHeader(cells)) {
        isInOtherTable = columns.some(({ place, name }) => cells[place]?.trim() !== name);
        return [];
      }
      if (isInOtherTable) return 'otherTable';
      if (groups.length === 1) return groups[0]!.read(cells);
      return groups.flatMap(({ time, read }) =>
        read(cells).map((one) => ({ ...one, clock: timeIn(cells, time) })),
      );
    },
  };
}
