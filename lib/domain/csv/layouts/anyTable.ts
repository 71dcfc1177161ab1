import { toGrams } from '../../carbs';
import type { GlucoseUnit } from '../../glucose';
import { memoize } from '../../memoize';
import { amountIn, contextIn, kindIn, numberIn, textIn, wordsOf } from '../cells';
import { brandIn } from '../insulins';
import { AMOUNTS, isHeader, type Meaning } from '../meanings';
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
  const groups = groupByTime(columns, times).map((group) => ({
    ...group,
    read: valueReader(group.columns, profile),
  }));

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
    unreadPlaces: otherPlaces(
      header,
      columns.map(({ place }) => place),
    ),
    timeOf(cells) {
      if (date === times[0]) return cells[date.place] ?? '';
      lastDate = dateText(cells[date.place] ?? '') || (carriesDates ? lastDate : '');
      return `${lastDate} ${clockText(textsIn(cells, times)[0] ?? '')}`;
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
        read(cells).map((one) => ({ ...one, clock: cells[time.place] ?? '' })),
      );
    },
  };
}
