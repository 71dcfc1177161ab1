import { group } from 'd3-array';
import type { EntryValues } from '../entry';
import { INSULIN_KINDS, type InsulinKind, type Medication } from '../medication';
import insulins from '../profile/insulins.json';
import { nameKey } from '../profile/medicationForm';
import { startOfMinute } from '../time';
import { wordsOf } from './cells';
import type { InsulinLabel } from './layouts/layout';

export type InsulinName = Pick<Medication, 'name' | 'kind'>;

/** What a label's doses are filed under. Null leaves them out. */
export type InsulinChoice = InsulinName | null;

/** Equal for two spellings of one insulin. */
export const insulinKey = ({ name, kind }: InsulinLabel): string => `${kind ?? ''}:${nameKey(name)}`;

let brands: (InsulinLabel & { words: string })[] | undefined;

/** The insulin of the bundled list that a text names. The longest name wins: Humalog Mix is no Humalog. */
export function brandIn(text: string): InsulinLabel | undefined {
  brands ??= insulins
    .flatMap(({ spellings, kind }) =>
      spellings.map((name) => ({ name, kind: kind as InsulinKind | null, words: wordsOf(name) })),
    )
    .sort((one, other) => other.words.length - one.words.length);
  const words = wordsOf(text);
  return brands.find((brand) => words.includes(brand.words));
}

/** Undefined where nothing says which kind it is. `newNames` are for an insulin that the diary lacks. */
export function proposeInsulin(
  label: InsulinLabel,
  medications: Medication[],
  newNames: Record<InsulinKind, string>,
): InsulinName | undefined {
  const inUse = medications.filter(({ archived, kind }) => !archived && kind === (label.kind ?? kind));
  const namesakes = inUse.filter(({ name }) => nameKey(name) === nameKey(label.name));
  if (namesakes.length === 1) return namesakes[0];
  if (!label.kind) return undefined;
  const brand = brandIn(label.name);
  if (brand) return { name: brand.name, kind: label.kind };
  return inUse.length === 1 ? inUse[0] : { name: newNames[label.kind], kind: label.kind };
}

/** The user's insulins of the label's kind, then new ones. A kind that was read from a name may be wrong. */
export function insulinOptions(
  label: InsulinLabel,
  medications: Medication[],
  newNames: Record<InsulinKind, string>,
): InsulinName[] {
  const kinds = label.kind && !label.name ? [label.kind] : INSULIN_KINDS;
  const options = kinds.flatMap((kind) => [
    ...medications.filter((one) => !one.archived && one.kind === kind),
    { name: brandIn(label.name)?.name ?? newNames[kind], kind },
  ]);
  const keys = options.map(insulinKey);
  return options
    .filter((_, index) => keys.indexOf(keys[index]!) === index)
    .map(({ name, kind }) => ({ name, kind }));
}

/** A medication's name before a change. Both are null for changes that version 1 did not record. */
export interface EarlierName {
  medicationId: string;
  name: string | null;
  kind: InsulinKind | null;
}

/** A dose in a file or in the diary. In a file, `medicationId` is its label's key. */
export type TimedDose = Pick<EntryValues, 'atMs' | 'glucoseMgdl' | 'insulinUnits' | 'medicationId'>;

/** One dose at a time that was picked may be another insulin's. Two are no chance. */
const ENOUGH_SIGNS = 2;

/**
 * The names that a file gives to insulins whose renamings went unrecorded. `held` are the diary's doses of those.
 * A sign of a renaming is a dose that the file has at the same time and amount, but only under another name.
 */
export function inferEarlierNames(
  rows: TimedDose[],
  labels: Map<string, InsulinLabel>,
  held: TimedDose[],
  medications: Medication[],
): EarlierName[] {
  const placeOf = ({ atMs, insulinUnits }: TimedDose): string => `${startOfMinute(atMs)} ${insulinUnits}`;
  const rowsAt = group(rows, placeOf);
  return medications.flatMap((medication) => {
    const ownKey = insulinKey(medication);
    const signs = new Map<string, number>();
    for (const dose of held) {
      const alike = (dose.medicationId === medication.id && rowsAt.get(placeOf(dose))) || [];
      if (alike.some(({ medicationId }) => medicationId === ownKey)) continue;
      for (const [key, [row]] of group(alike, ({ medicationId }) => medicationId!)) {
        const isSameInstant = row!.atMs === dose.atMs && dose.atMs !== startOfMinute(dose.atMs);
        const isSameReading = row!.glucoseMgdl !== null && row!.glucoseMgdl === dose.glucoseMgdl;
        signs.set(key, (signs.get(key) ?? 0) + (isSameInstant || isSameReading ? ENOUGH_SIGNS : 1));
      }
    }
    return Array.from(signs)
      .filter(([, count]) => count >= ENOUGH_SIGNS)
      .map(([key]) => ({ ...labels.get(key)!, medicationId: medication.id }));
  });
}

/** Compares a row's medication with a held entry's, each by its id. */
export interface InsulinMatcher {
  /** Under their names now or earlier ones. */
  isSame(rowId: string, heldId: string): boolean;
  isSameKind(rowId: string, heldId: string): boolean;
}

export function insulinMatcher(
  held: Medication[],
  added: Medication[],
  earlier: EarlierName[],
): InsulinMatcher {
  const byId = new Map([...held, ...added].map((one) => [one.id, one]));
  const keysOf = new Map(Array.from(byId, ([id, one]) => [id, [insulinKey(one)]]));
  for (const { medicationId, name, kind } of earlier) {
    if (name !== null) keysOf.get(medicationId)?.push(insulinKey({ name, kind }));
  }
  const hasHadNameOf = (id: string, otherId: string): boolean =>
    keysOf.get(id)?.includes(keysOf.get(otherId)?.[0] ?? '') ?? false;

  return {
    // An edited entry's earlier insulin may have been deleted since, and then it could have been any.
    isSame: (rowId, heldId) =>
      !byId.has(heldId) || hasHadNameOf(heldId, rowId) || hasHadNameOf(rowId, heldId),
    isSameKind(rowId, heldId) {
      const [one, other] = [byId.get(rowId), byId.get(heldId)];
      return !one || !other || one.kind === other.kind;
    },
  };
}
