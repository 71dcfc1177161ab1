import { amountIn, glucoseUnitIn, numberIn } from '../cells';
import { readTimestamp } from '../timestamp';
import { BASAL_LABEL, type Columns, placesOf, RAPID_LABEL, type Recogniser, type RowValues } from './layout';

const COLUMNS = {
  device: [0, /^ (?:device|meter|id) $/],
  serial: [1, / serial /],
  time: [2, / time(?:stamp)? $/],
  type: [3, / record type /],
  historic: [4, / historic glucose /],
  scan: [5, / scan glucose /],
  rapidFlag: [6, / non numeric rapid /],
  rapid: [7, /^ rapid acting insulin /],
  foodFlag: [8, / non numeric food /],
  carbs: [9, / carbohydrates grams /],
  basalFlag: [11, / non numeric long /],
  basal: [12, /^ long acting insulin /],
  note: [13, /^ notes $/],
  strip: [14, / strip glucose /],
} satisfies Columns<string>;
const WIDTH = 19;

export const libreView: Recogniser = (header, rows) => {
  const isRecord = (cells: string[]): boolean =>
    /^\s*\d(?:[.,]0+)?\s*$/.test(cells[3] ?? '') && readTimestamp(cells[2]!.trim()) !== null;
  // Three titles name a unit: the sensor's two and the strip's. An inserted column would move the strip's.
  const [historic, scan, strip = 14] = header.flatMap((name, place) => (glucoseUnitIn(name) ? [place] : []));
  const hasShape =
    header.length >= WIDTH && historic === 4 && scan === 5 && strip === 14 && rows.some(isRecord);
  const at = placesOf(header, COLUMNS, { named: ['time', 'type', 'historic'], hasShape });
  const glucoseUnit = at && glucoseUnitIn(header[at.historic]);
  if (!glucoseUnit) return null;
  const flags = [at.rapidFlag, at.foodFlag, at.basalFlag];

  return {
    source: 'libreView',
    glucoseUnit,
    places: Object.values(at),
    timeOf: (cells) => cells[at.time] ?? '',
    valuesOf(cells) {
      const historic = numberIn(cells[at.historic], glucoseUnit);
      const scan = numberIn(cells[at.scan], glucoseUnit);
      // No record has both: a decimal comma has split one number in two.
      if (historic !== null && scan !== null) return 'extraCells';
      const values: RowValues[] = [];
      if (historic !== null) values.push({ glucose: historic, reading: 'sensor' });
      if (scan !== null) values.push({ glucose: scan, reading: 'scan' });

      const strip = numberIn(cells[at.strip], glucoseUnit);
      const carbsGrams = amountIn(cells[at.carbs], 'grams');
      const rapid = amountIn(cells[at.rapid], 'insulin');
      const basal = amountIn(cells[at.basal], 'insulin');
      const note = cells[at.note]?.trim();
      if (strip !== null) values.push({ glucose: strip, context: 'other' });
      if (carbsGrams !== null || note) values.push({ carbsGrams, note });
      if (rapid !== null) values.push({ insulinUnits: rapid, insulin: RAPID_LABEL });
      if (basal !== null) values.push({ insulinUnits: basal, insulin: BASAL_LABEL });
      const hasAmount = (historic ?? scan ?? carbsGrams ?? rapid ?? basal) !== null;
      if (!hasAmount && flags.some((place) => amountIn(cells[place], 'grams') !== null)) {
        values.push({ remark: 'noAmount' });
      }
      return values;
    },
  };
};
