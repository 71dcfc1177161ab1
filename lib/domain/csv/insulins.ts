import { groups } from 'd3-array';
import type { TFunction } from 'i18next';
import { INSULIN_KINDS, type InsulinKind, type Medication } from '../medication';
import { nameKey } from '../profile/medicationForm';
import type { InsulinLabel } from './layouts/layout';
import { brandIn } from './names';

export type InsulinName = Pick<Medication, 'name' | 'kind'>;

/** What a label's doses are filed under. Null leaves them out. */
export type InsulinChoice = InsulinName | null;

/** Equal for two spellings of one insulin. */
export const insulinKey = ({ name, kind }: InsulinLabel): string => `${kind ?? ''}:${nameKey(name)}`;

/** The names of insulins that the diary lacks and the file does not name. */
export type NewNames = Record<InsulinKind, string>;

export function newInsulinNames(t: TFunction): NewNames {
  return { rapid: t('csv.newInsulin.rapid'), basal: t('csv.newInsulin.basal') };
}

/** Proposes an insulin for a label, unless its kind is unknown. */
export function proposeInsulin(
  label: InsulinLabel,
  all: Medication[],
  newNames: NewNames,
): InsulinName | undefined {
  const inUse = all.filter(({ archived, kind }) => !archived && kind === (label.kind ?? kind));
  const namesakes = inUse.filter(({ name }) => nameKey(name) === nameKey(label.name));
  if (namesakes.length === 1) return namesakes[0];
  if (!label.kind) return undefined;
  const brand = brandIn(label.name);
  if (brand) return { name: brand.name, kind: label.kind };
  return inUse.length === 1 ? inUse[0] : { name: newNames[label.kind], kind: label.kind };
}

/** The user's insulins of the label's kind, then new ones. A kind that was read from a name may be wrong. */
export function insulinOptions(label: InsulinLabel, all: Medication[], newNames: NewNames): InsulinName[] {
  const kinds = label.kind && !label.name ? [label.kind] : INSULIN_KINDS;
  const options = kinds.flatMap((kind) => [
    ...all.filter((one) => !one.archived && one.kind === kind),
    { name: brandIn(label.name)?.name ?? newNames[kind], kind },
  ]);
  return groups(options, insulinKey).map(([, [first]]) => ({ name: first!.name, kind: first!.kind }));
}
