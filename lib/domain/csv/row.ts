import { CONTEXTS, type EntryProblem, entryProblems, type EntryValues } from '../entry';
import { shownGlucose, VALID_MGDL } from '../glucose';
import { INSULIN_KINDS, type InsulinKind, MEDICATION_NAME_MAX } from '../medication';
import { characterCount } from '../note';
import type { Moment } from '../time';
import { choiceIn, numberIn, UNITS } from './cells';
import type { Header } from './columns';
import { unescapeFormula } from './formulas';
import type { TableRow } from './table';

export type SkipReason =
  | EntryProblem
  | 'cutShort'
  | 'extraCells'
  | 'badTime'
  | 'badNumber'
  | 'glucoseInMmol'
  | 'badContext'
  | 'badMedication'
  | 'badKind';

export const HIGHEST_MMOL = shownGlucose(VALID_MGDL.max, 'mmol');

export interface RowRules {
  header: Header;
  nowMs: number;
  /** Null when the kind is not given and the name does not settle it. */
  medicationId(name: string, kind: InsulinKind | null): string | null;
}

/** One bad cell skips the whole row. `moment` is null if its timestamp could not be read. */
export function readRow(row: TableRow, moment: Moment | null, rules: RowRules): EntryValues | SkipReason {
  const { cells, isCutShort } = row;
  const { places, width, isPadded } = rules.header;
  if (isCutShort) return 'cutShort';
  if (cells.length > width && cells.slice(width).some((cell) => cell.trim())) return 'extraCells';
  if (!moment) return 'badTime';

  const glucose = numberIn(cells[places.glucose_mgdl], UNITS.glucose);
  const carbsGrams = numberIn(cells[places.carbs_g], UNITS.carbs);
  const insulinUnits = numberIn(cells[places.insulin_units], UNITS.insulin);
  if (Number.isNaN(glucose) || Number.isNaN(carbsGrams) || Number.isNaN(insulinUnits)) return 'badNumber';
  // 22.2 is a very high reading in mmol/L, and would be stored as a very low one.
  if (glucose !== null && glucose <= HIGHEST_MMOL && !Number.isInteger(glucose)) return 'glucoseInMmol';

  const context = choiceIn(cells[places.context], CONTEXTS);
  if (context === undefined) return 'badContext';

  let medicationId: string | null = null;
  const name = insulinUnits === null ? '' : unescapeFormula(cells[places.medication]?.trim() ?? '');
  if (name) {
    if (characterCount(name) > MEDICATION_NAME_MAX || name.includes('\0')) return 'badMedication';
    const kind = choiceIn(cells[places.medication_kind], INSULIN_KINDS);
    medicationId = kind === undefined ? null : rules.medicationId(name, kind);
    if (medicationId === null) return 'badKind';
  }

  const note = cells[places.note] ?? '';
  const values = {
    atMs: moment.atMs,
    offsetMin: moment.offsetMin,
    glucoseMgdl: glucose === null ? null : Math.round(glucose),
    context,
    carbsGrams,
    insulinUnits,
    medicationId,
    note: unescapeFormula(isPadded ? note.trim() : note),
  };
  return entryProblems(values, rules.nowMs)[0] ?? values;
}
