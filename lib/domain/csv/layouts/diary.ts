import { type InsulinKind, MEDICATION_NAME_MAX } from '../../medication';
import { memoize } from '../../memoize';
import { characterCount } from '../../note';
import { nameKey } from '../../profile/medicationForm';
import { amountIn, bareName, numberIn, textIn } from '../cells';
import { namesDiaryData } from '../meanings';
import { contextIn, kindOf, readName } from '../names';
import { CSV_COLUMNS, type CsvColumn, unescapeFormula } from '../ownFormat';
import { CsvRefusal } from '../refusal';
import type { InsulinLabel, Profile, Recogniser, SkipReason } from './layout';

const VALUE_COLUMNS: CsvColumn[] = ['glucose_mgdl', 'carbs_g', 'insulin_units'];

/** A row may leave out the kind of an insulin that the diary or an earlier row knows. */
function labelReader({ medications }: Profile): (name: string, kind: string) => InsulinLabel | SkipReason {
  const kindsOf = memoize((_key: string) => new Set<InsulinKind>());
  for (const { name, kind } of medications) kindsOf(nameKey(name)).add(kind);
  const [keyOf, kindIn] = [memoize(nameKey), memoize((text: string) => kindOf(readName(text)))];

  return (name, kindText) => {
    if (characterCount(name) > MEDICATION_NAME_MAX || name.includes('\0')) return 'badMedication';
    const known = kindsOf(keyOf(name));
    const kind = kindText ? kindIn(kindText) : known.size === 1 && [...known][0];
    if (!kind) return 'badKind';
    known.add(kind);
    return { name, kind };
  };
}

/** The app's own export, even after a spreadsheet has saved it again. */
export const diary: Recogniser = (header, _, profile) => {
  const names = header.map(bareName);
  const at = Object.fromEntries(
    CSV_COLUMNS.map((column) => [column, names.indexOf(bareName(column))]),
  ) as Record<CsvColumn, number>;
  if (at.timestamp < 0 || VALUE_COLUMNS.every((column) => at[column] < 0)) return null;

  const repeated = CSV_COLUMNS.find((column) => names.lastIndexOf(bareName(column)) !== at[column]);
  if (repeated) throw new CsvRefusal('repeatedColumn', { column: repeated });
  // A table with only some of these columns, and other diary data, goes to the column step instead.
  const places = Object.values(at);
  const hasOtherData =
    places.includes(-1) && header.some((title, place) => !places.includes(place) && namesDiaryData(title));
  if (hasOtherData || (at.insulin_units >= 0 && at.medication < 0)) return null;

  // Where the file puts spaces around its cells, those around a note are not part of it.
  const isPadded = header.slice(1).every((name) => name !== name.trim());
  const [labelOf, contextOfCell] = [labelReader(profile), memoize(contextIn)];
  return {
    source: 'diary',
    glucoseUnit: 'mgdl',
    places,
    timeOf: (cells) => cells[at.timestamp] ?? '',
    valuesOf(cells) {
      const glucose = numberIn(cells[at.glucose_mgdl], 'mgdl');
      const carbsGrams = numberIn(cells[at.carbs_g], 'grams');
      const insulinUnits = amountIn(cells[at.insulin_units], 'insulin');
      const written = cells[at.note] ?? '';
      const note = written && unescapeFormula(isPadded ? written.trim() : written);

      const context = contextOfCell(cells[at.context]);
      if ((glucose ?? carbsGrams ?? insulinUnits) === null) {
        return /^\s*note\s*$/i.test(cells[at.context] ?? '') && note.trim() ? [{ note }] : 'empty';
      }
      if (context === undefined) return 'badContext';

      const name = insulinUnits === null ? '' : unescapeFormula(cells[at.medication]?.trim() ?? '');
      const insulin = name ? labelOf(name, textIn(cells[at.medication_kind])) : undefined;
      if (typeof insulin === 'string') return insulin;
      return [{ glucose, context, carbsGrams, insulinUnits, insulin, note }];
    },
  };
};
