import type { DayPart } from '../dayParts';

export type TimeSlot = { part: DayPart } | { hour: number };
