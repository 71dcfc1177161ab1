import { INSULIN_KINDS, type InsulinKind } from './medication';
import type { Moment } from './time';

export interface Dose extends Moment {
  entryId: string;
  units: number;
  medicationId: string;
  name: string;
  kind: InsulinKind;
}

/** The last rapid dose and the last basal one, where there are any. */
export function lastDoseOfEachKind(newestFirst: Dose[]): Dose[] {
  return INSULIN_KINDS.flatMap((kind) => newestFirst.find((dose) => dose.kind === kind) ?? []);
}
