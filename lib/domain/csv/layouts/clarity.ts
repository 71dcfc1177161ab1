import { memoize } from '../../memoize';
import { amountIn, glucoseUnitIn, numberIn, textIn, wordsOf } from '../cells';
import { kindOf, readName } from '../names';
import { type Columns, type InsulinLabel, placesOf, type Recogniser, type RowValues } from './layout';

const COLUMNS = {
  time: [1, /^ timestamp /],
  type: [2, / event type /],
  subtype: [3, / event subtype /],
  glucose: [7, /^ glucose value /],
  insulin: [8, /^ insulin value /],
  carbs: [9, /^ carb value /],
  transmitterTime: [12, / transmitter time /],
} satisfies Columns<string>;

/** The words that stand for the sensor's limits, in mg/dL. */
const LIMITS = Object.entries({
  40: / (?:low|niedrig|baj[oa]|bas|bass[eo]|baixo|laag|lagt?|lavt?|ni[sz]k\S*|matala|dusuk|alacsony|низк\S*) /,
  400: / (?:high|hoch|alt[oa]|haute?|elevee?|hoog|hogt?|ho[jy]t?|[vw]ysok\S*|korkea|yuksek|magas|высок\S*) /,
});
const SENSOR_EVENT = /\bEGV\b|estima/i;
const ALERT_EVENT = /al[ae]r[mt]|warn/i;

export const clarity: Recogniser = (header) => {
  const hasShape = header.length >= 13 && /\p{L}{2}:\p{L}{2}:\p{L}{2}/u.test(header[1]!);
  const at = placesOf(header, COLUMNS, { named: ['time', 'type', 'glucose'], hasShape });
  const glucoseUnit = at && glucoseUnitIn(header[at.glucose]);
  if (!glucoseUnit) return null;

  const labelOf = memoize((subtype: string): InsulinLabel => {
    const kind = kindOf(readName(subtype));
    return { name: kind ? '' : subtype || header[at.insulin]!.trim(), kind };
  });

  function readingOf(cells: string[], glucose: number): RowValues {
    // The event's name is translated, but in any language only the sensor's rows have the transmitter's time.
    const isSensor = SENSOR_EVENT.test(cells[at!.type] ?? '') || textIn(cells[at!.transmitterTime]) !== '';
    if (!isSensor || /[ck]alib/i.test(cells[at!.type] ?? '')) return { glucose, context: 'other' };
    const limit = Number.isNaN(glucose) && LIMITS.find(([, text]) => text.test(wordsOf(cells[at!.glucose]!)));
    if (limit)
      return { glucose: Number(limit[0]), glucoseUnit: 'mgdl', reading: 'sensor', remark: 'atLimit' };
    return { glucose, reading: 'sensor' };
  }

  return {
    source: 'clarity',
    glucoseUnit,
    lastPlace: Math.max(at.glucose, at.insulin, at.carbs),
    places: header.map((_, place) => place),
    // Settings have no time, and an alert's glucose is its threshold.
    timeOf(cells) {
      const [time, type] = [textIn(cells[at.time]), cells[at.type] ?? ''];
      return (time ? !ALERT_EVENT.test(type) : SENSOR_EVENT.test(type)) ? time : null;
    },
    valuesOf(cells) {
      const glucose = numberIn(cells[at.glucose], glucoseUnit);
      const insulinUnits = amountIn(cells[at.insulin], 'insulin');
      const carbsGrams = amountIn(cells[at.carbs], 'grams');
      if (glucose !== null && (insulinUnits ?? carbsGrams) !== null) return 'extraCells';
      if (glucose !== null) return [readingOf(cells, glucose)];
      if (insulinUnits === null) return [{ carbsGrams }];
      return [{ carbsGrams, insulinUnits, insulin: labelOf(textIn(cells[at.subtype])) }];
    },
  };
};
