import type { CarbScale } from './carbs';
import type { GlucoseUnit } from './glucose';
import type { TargetChoice, Targets } from './targets';

export const DIABETES_TYPES = ['type1', 'type2', 'other'] as const;
export type DiabetesType = (typeof DIABETES_TYPES)[number];

export const PERIOD_LENGTHS = [1, 7, 14, 30, 90] as const;
/** In days; 1 is "24 h". */
export type PeriodLength = (typeof PERIOD_LENGTHS)[number];

export interface Settings extends CarbScale, TargetChoice {
  glucoseUnit: GlucoseUnit;
  diabetesType: DiabetesType | null;
  disclaimerAccepted: boolean;
  onboarded: boolean;
  /** Whether `targetSet` was chosen in set-up, and is not just the default. */
  targetsChosen: boolean;
  /** In use only while `targetSet` is 'custom'. They are written one at a time, not with the other settings. */
  customTargets: Targets;
  healthWrite: boolean;
  healthRead: boolean;
  analyticsOn: boolean;
  lastHealthImport: number | null;
  chartPeriod: PeriodLength;
}
