export const INSULIN_KINDS = ['rapid', 'basal'] as const;
export type InsulinKind = (typeof INSULIN_KINDS)[number];

export const MEDICATION_NAME_MAX = 40;

export interface Medication {
  id: string;
  name: string;
  kind: InsulinKind;
  rxcui: string | null;
  /** Deleted by the user, but kept because entries name it. */
  archived: boolean;
}
