export const CARB_UNITS = ['g', 'bu'] as const;
export type CarbUnit = (typeof CARB_UNITS)[number];

export const VALID_GRAMS = { min: 0, max: 500 } as const;

export interface CarbScale {
  carbUnit: CarbUnit;
  gramsPerBU: number;
}

/** The number on screen, to one decimal place. */
export function shownCarbs(grams: number, { carbUnit, gramsPerBU }: CarbScale): number {
  return Math.round((carbUnit === 'g' ? grams : grams / gramsPerBU) * 10) / 10;
}

export function toGrams(value: number, { carbUnit, gramsPerBU }: CarbScale): number {
  // Rounds away floating-point error: 0.1 × 12 is not quite 1.2.
  return carbUnit === 'g' ? value : Math.round(value * gramsPerBU * 1000) / 1000;
}
