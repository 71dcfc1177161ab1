import { foldText } from '../folding';
import { type InsulinKind, type Medication, MEDICATION_NAME_MAX } from '../medication';
import { characterCount } from '../note';

export interface MedicationForm {
  /** Set when an existing medication is being changed. */
  id?: string;
  name: string;
  kind: InsulinKind | null;
  rxcui: string | null;
}

export type NameProblem = 'nameMissing' | 'nameTooLong' | 'nameTaken';

export function tidyName(name: string): string {
  return name.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** The other medications, archived ones too, that have this name and kind. */
export function twinsOf({ id, name, kind }: MedicationForm, medications: Medication[]): Medication[] {
  const folded = foldText(tidyName(name));
  return medications.filter(
    (other) => other.id !== id && other.kind === kind && foldText(other.name) === folded,
  );
}

export function nameProblem(form: MedicationForm, medications: Medication[]): NameProblem | null {
  const length = characterCount(tidyName(form.name));
  if (length === 0) return 'nameMissing';
  if (length > MEDICATION_NAME_MAX) return 'nameTooLong';
  return twinsOf(form, medications).some(({ archived }) => !archived) ? 'nameTaken' : null;
}
