import { groups, sum } from 'd3-array';
import type { Formatter } from './format';
import { INSULIN_KINDS, type InsulinKind } from './medication';
import type { Moment } from './time';

export interface Dose extends Moment {
  entryId: string;
  units: number;
  medicationId: string;
  name: string;
  kind: InsulinKind;
}

/** A dose whose `units` are the sum of its parts. */
export type WholeDose<Part = Dose> = Part & { parts: number[] };

/** Entries of one insulin at the same instant are one dose in parts. It keeps the first part's other fields. */
export function wholeDoses<Part extends Pick<Dose, 'atMs' | 'units' | 'medicationId'>>(
  doses: Part[],
): WholeDose<Part>[] {
  return groups(doses, ({ atMs, medicationId }) => `${atMs} ${medicationId}`).map(([, together]) => {
    const parts = together.map(({ units }) => units);
    return { ...together[0]!, units: sum(parts), parts };
  });
}

/** "4 units", or "120 units (60 + 60)". */
export function doseWithParts(parts: number[], format: Formatter): string {
  const whole = format.dose(sum(parts));
  return parts.length > 1 ? `${whole} (${parts.map((units) => format.number(units)).join(' + ')})` : whole;
}

/** The last rapid dose and the last basal one, where there are any. */
export function lastDoseOfEachKind<Last extends Dose>(newestFirst: Last[]): Last[] {
  return INSULIN_KINDS.flatMap((kind) => newestFirst.find((dose) => dose.kind === kind) ?? []);
}
