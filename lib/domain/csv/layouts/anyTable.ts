import { toGrams } from '../../carbs';
import type { GlucoseUnit } from '../../glucose';
import { memoize } from '../../memoize';
import { amountIn, contextIn, kindIn, numberIn, textIn, wordsOf } from '../cells';
import { brandIn } from '../insulins';
import { isHeader, type Meaning } from '../meanings';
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

/** A table whose columns mean what the user has said. `rows` are its first few. */
export function anyTable(header: string[], rows: string[][], meanings: Meaning[], profile: Profile): Layout {
  const placesOf = (...wanted: Meaning[]): number[] =>
    meanings.flatMap((meaning, place) => (wanted.includes(meaning) ? [place] : []));
  const [datePlace = -1] = [...placesOf('date'), ...placesOf('dateTime')];
  const [timePlace = -1] = [...placesOf('time'), ...placesOf('dateTime')];
  const [readings, carbs] = [placesOf('mgdl', 'mmol'), placesOf('grams', 'breadUnits')];
  const [doses, names] = [placesOf('rapid', 'basal', 'insulin'), placesOf('insulinName')];
  const [contexts, notes] = [placesOf('context'), placesOf('note')];
  const sensors = readings.filter((place) => SENSOR_NAME.test(wordsOf(header[place] ?? '')));
  const read = meanings.flatMap((meaning, place) => (meaning === 'none' ? [] : [place]));

  // A sheet kept by hand often gives the date only on each day's first row.
  const undated = rows.filter((cells) => !textIn(cells[datePlace]) && textIn(cells[timePlace]));
  const carriesDates = undated.length * 4 > rows.length;
  let lastDate = '';
  let hasBegun = false;
  let isInOtherTable = false;

  const labelOf = memoize((text: string): InsulinLabel => {
    const name = text.split('\n')[0]!;
    return { name, kind: brandIn(name)?.kind ?? kindIn(text) };
  });
  const columnLabels = header.map((name, place): InsulinLabel => {
    const meaning = meanings[place];
    if (meaning !== 'rapid' && meaning !== 'basal') return { name: name.trim(), kind: null };
    return { name: brandIn(name)?.name ?? '', kind: meaning };
  });

  function doseOf(cells: string[], place: number): RowValues {
    const named = meanings[place] === 'insulin' ? names.map((other) => textIn(cells[other])) : [];
    const text = named.filter(Boolean).join('\n');
    return {
      insulinUnits: amountIn(cells[place], 'insulin'),
      insulin: text ? labelOf(text) : columnLabels[place],
    };
  }

  function carbsOf(cells: string[], place: number): RowValues {
    const isGrams = meanings[place] === 'grams';
    const amount = amountIn(cells[place], isGrams ? 'grams' : 'breadUnits');
    const scale = { carbUnit: isGrams ? 'g' : 'bu', gramsPerBU: profile.gramsPerBU } as const;
    return { carbsGrams: amount === null ? null : toGrams(amount, scale) };
  }

  return {
    source: 'table',
    glucoseUnit: (meanings[readings[0]!] as GlucoseUnit | undefined) ?? profile.glucoseUnit,
    lastPlace: Math.max(...read),
    unreadPlaces: otherPlaces(header, read),
    timeOf(cells) {
      if (datePlace === timePlace) return cells[datePlace] ?? '';
      lastDate = dateText(cells[datePlace] ?? '') || (carriesDates ? lastDate : '');
      return `${lastDate} ${clockText(cells[timePlace] ?? '')}`;
    },
    valuesOf(cells) {
      // Some apps put several tables in one file, and the next one's columns mean something else.
      if (/\d/.test(cells[timePlace] ?? '')) hasBegun = true;
      else if (hasBegun && isHeader(cells)) {
        isInOtherTable = read.some((place) => cells[place]?.trim() !== header[place]?.trim());
        return [];
      }
      if (isInOtherTable) return 'otherTable';

      const labels = contexts.map((place) => textIn(cells[place]));
      const context = labels.map(contextIn).find(Boolean) ?? (sensors.length > 0 ? 'other' : null);
      const values = [
        ...readings.map((place): RowValues => {
          const glucoseUnit = meanings[place] as GlucoseUnit;
          const glucose = numberIn(cells[place], glucoseUnit);
          return { glucose, glucoseUnit, ...(sensors.includes(place) ? { reading: 'sensor' } : { context }) };
        }),
        ...carbs.map((place) => carbsOf(cells, place)),
        ...doses.map((place) => doseOf(cells, place)),
      ].filter((found) => (found.glucose ?? found.carbsGrams ?? found.insulinUnits ?? null) !== null);

      // A label that is none of the diary's contexts, such as "Lunch", is kept in the note.
      const otherLabels = values.length > 0 ? labels.filter((label) => !contextIn(label)) : [];
      const note = joinNotes([...otherLabels, ...notes.map((place) => textIn(cells[place]))]);
      return note ? [...values, { note }] : values;
    },
  };
}
