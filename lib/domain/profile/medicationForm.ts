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

/** Equal for two spellings of one name. */
export function nameKey(name: string): string {
  return foldText(tidyName(name));
}

/** The other medications, archived ones too, that have this name and kind. */
export function duplicatesOf({ id, name, kind }: MedicationForm, medications: Medication[]): Medication[] {
  const key = nameKey(name);
  return medications.filter((other) => other.id !== id && other.kind === kind && nameKey(other.name) === key);
}

export function nameProblem(form: MedicationForm, medications: Medication[]): NameProblem | null {
  const length = characterCount(tidyName(form.name));
  if (length === 0) return 'nameMissing';
  if (length > MEDICATION_NAME_MAX) return 'nameTooLong';
  return duplicatesOf(form, medications).some(({ archived }) => !archived) ? 'nameTaken' : null;
}
