import { HOUR_MS, type InstantSpan, MINUTE_MS } from '../time';

/** From just before a meal to five hours after it, since fat and protein act late. */
export function mealSpan(mealMs: number): InstantSpan {
  return { fromMs: mealMs - 30 * MINUTE_MS, toMs: mealMs + 5 * HOUR_MS };
}
