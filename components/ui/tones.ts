export const TONES = {
  ink: 'text-ink',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  page: 'text-page',
  carbs: 'text-carbs',
  rapid: 'text-rapid',
  basal: 'text-basal',
  veryLow: 'text-very-low',
  low: 'text-low',
  inRange: 'text-in-range',
  high: 'text-high',
  veryHigh: 'text-very-high',
};
export type Tone = keyof typeof TONES;
