import { toGrams } from '../../carbs';
import { parseDecimal } from '../../decimal';
import { memoize } from '../../memoize';
import { amountIn, glucoseUnitIn, numberIn, textIn } from '../cells';
import { contextIn } from '../names';
import { clockText, dateText } from '../timestamp';
import { BASAL_LABEL, type Columns, joinNotes, placesOf, RAPID_LABEL, type Recogniser } from './layout';

const COLUMNS = {
  date: [0, /^ date $/],
  time: [1, /^ time $/],
  tags: [2, /^ tags $/],
  glucose: [3, / blood (?:glucose|sugar) measurement /],
  pen: [4, / insulin injection units pen /],
  basal: [5, / basal injection units /],
  pump: [6, / insulin injection units pump /],
  meal: [7, /^ insulin meal $/],
  correction: [8, /^ insulin correction $/],
  carbs: [11, /^ meal carbohydrates /],
  description: [12, /^ meal descriptions? $/],
  note: [17, /^ note $/],
  zone: [25, /^ time ?zone $/],
} satisfies Columns<string>;

function sumOf(one: string | undefined, other: string | undefined): number | null {
  const sum = (numberIn(one, 'insulin') ?? 0) + (numberIn(other, 'insulin') ?? 0);
  // Rounds away floating-point error only.
  return sum === 0 ? null : Math.round(sum * 1e6) / 1e6;
}

export const mySugr: Recogniser = (header) => {
  // Column 14 lists three degrees of activity, in any language.
  const hasShape = header.length >= 25 && /1.+2.+3/.test(header[14]!);
  const at = placesOf(header, COLUMNS, { named: ['date', 'time', 'glucose', 'pen', 'carbs'], hasShape });
  const glucoseUnit = at && glucoseUnitIn(header[at.glucose]);
  // As in "Meal Carbohydrates (Grams, Factor 1)".
  const gramsPerBU = at && parseDecimal(/(\d+(?:[.,]\d+)?)\D*$/.exec(header[at.carbs]!)?.[1] ?? '');
  if (!glucoseUnit || !gramsPerBU) return null;

  const contextOfTag = memoize(contextIn);
  return {
    source: 'mySugr',
    glucoseUnit,
    lastPlace: Math.max(at.glucose, at.carbs, at.note),
    places: Object.values(at),
    timeOf: (cells) => `${dateText(cells[at.date] ?? '')} ${clockText(cells[at.time] ?? '')}`,
    zoneOf: (cells) => textIn(cells[at.zone]),
    valuesOf(cells) {
      const carbs = amountIn(cells[at.carbs], 'grams');
      return [
        {
          glucose: numberIn(cells[at.glucose], glucoseUnit),
          context: cells[at.tags]?.split(',').map(contextOfTag).find(Boolean),
          carbsGrams: carbs === null ? null : toGrams(carbs, { carbUnit: 'bu', gramsPerBU }),
          insulinUnits: sumOf(cells[at.meal], cells[at.correction]) ?? sumOf(cells[at.pen], cells[at.pump]),
          insulin: RAPID_LABEL,
          note: joinNotes([textIn(cells[at.description]), textIn(cells[at.note])]),
        },
        { insulinUnits: amountIn(cells[at.basal], 'insulin'), insulin: BASAL_LABEL },
      ];
    },
  };
};
