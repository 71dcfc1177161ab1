import type { Context, Entry } from '../entry';
import type { Medication } from '../medication';
import { MINUTE_MS } from '../time';

export const REMINDER_TYPES = ['scheduled', 'postMeal', 'basal'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export const MEAL_OFFSETS = [60, 75, 90, 105, 120] as const;

interface ReminderBasics {
  id: string;
  weekdays: number[];
  context: Context;
  enabled: boolean;
}

export interface TimedReminder extends ReminderBasics {
  type: 'scheduled' | 'basal';
  minuteOfDay: number;
  /** The insulin that a basal reminder is for. */
  medicationId: string | null;
}

export interface PostMealReminder extends ReminderBasics {
  type: 'postMeal';
  offsetMinutes: number;
}

export type Reminder = TimedReminder | PostMealReminder;

export const isTimed = (reminder: Reminder): reminder is TimedReminder => reminder.type !== 'postMeal';

export const isDaily = ({ weekdays }: Reminder): boolean => weekdays.length === WEEKDAYS.length;

/** What a notification asks for. It travels in the notification's data. */
export interface Prompt {
  kind: ReminderType | 'recheck' | 'test';
  /** The reminder, or for a recheck the low entry. */
  sourceId: string;
  context?: Context;
}

export function promptOf({ type, id, context }: Reminder): Prompt {
  return { kind: type, sourceId: id, context };
}

export const FOLLOW_UP_MINUTES = 15;
export const FOLLOW_UP_MS = FOLLOW_UP_MINUTES * MINUTE_MS;

/** A snooze or a recheck. It rings once, at `dueMs`. Entries timed from `sinceMs` on can answer it. */
export interface FollowUp {
  prompt: Prompt;
  sinceMs: number;
  dueMs: number;
}

/** A notification that has gone off. */
export interface Ring {
  requestId: string;
  prompt: Prompt;
  atMs: number;
}

export interface RecentEntry extends Entry {
  /** Its carbs were logged with a low or soon after one, and so are no meal. */
  treatsLow: boolean;
}

/** What the plan needs from the diary. */
export interface Records {
  reminders: Reminder[];
  followUps: FollowUp[];
  medications: Medication[];
  /** The last day's, oldest first. */
  entries: RecentEntry[];
}

export interface Situation extends Records {
  nowMs: number;
  timeZone: string;
}

/** The reminder behind a prompt, unless it has been deleted or given another type. */
export function sourceOf({ sourceId, kind }: Prompt, { reminders }: Records): Reminder | undefined {
  return reminders.find(({ id, type }) => id === sourceId && type === kind);
}
