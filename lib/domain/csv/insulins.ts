import { INSULIN_KINDS, type InsulinKind, type Medication } from '../medication';
import insulins from '../profile/insulins.json';
import { nameKey } from '../profile/medicationForm';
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

/** Compares a row's medication with a held entry's, each by its id. */
export interface InsulinMatcher {
  /** Under its name now or an earlier one. */
  isSame(rowId: string, heldId: string): boolean;
  isSameKind(rowId: string, heldId: string): boolean;
  /** For doses that can only be one and the same: whether an unrecorded renaming explains it. It is remembered. */
  learnRenaming(rowId: string, heldId: string): boolean;
}

export function insulinMatcher(
  held: Medication[],
  added: Medication[],
  earlier: EarlierName[],
): InsulinMatcher {
  const byId = new Map([...held, ...added].map((one) => [one.id, { ...one, key: insulinKey(one) }]));
  const keysOf = new Map(held.map((one) => [one.id, new Set([insulinKey(one)])]));
  const unrecorded = new Set<string>();
  for (const { medicationId, name, kind } of earlier) {
    if (name === null) unrecorded.add(medicationId);
    else keysOf.get(medicationId)?.add(insulinKey({ name, kind }));
  }

  return {
    // An edited entry's earlier insulin may have been deleted since, and then it could have been any.
    isSame: (rowId, heldId) =>
      rowId === heldId || (keysOf.get(heldId)?.has(byId.get(rowId)?.key ?? '') ?? true),
    isSameKind(rowId, heldId) {
      const [one, other] = [byId.get(rowId), byId.get(heldId)];
      return !one || !other || one.kind === other.kind;
    },
    learnRenaming(rowId, heldId) {
      const key = byId.get(rowId)?.key;
      return key !== undefined && unrecorded.has(heldId) && keysOf.get(heldId)?.add(key) !== undefined;
    },
  };
}
