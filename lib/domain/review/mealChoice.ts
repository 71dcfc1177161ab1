import type { DayPart } from '../dayParts';

/** A part of the day, a usual meal's note, a tag with its #, or words as typed in Search. */
export type MealChoice = { part: DayPart } | { note: string } | { tag: string } | { text: string };
