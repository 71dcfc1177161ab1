/** A counter is a name and a number, with no time, reading, dose or diagnosis. */
export const USAGE_EVENTS = [
  'entrySaved',
  'searchOpened',
  'chartsOpened',
  'reportShared',
  'csvImported',
  'csvExported',
] as const;
export type UsageEvent = (typeof USAGE_EVENTS)[number];

export interface UsageCounter {
  name: UsageEvent;
  count: number;
}
