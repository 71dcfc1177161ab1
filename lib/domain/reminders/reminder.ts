import type { DiaryNote } from '../diaryNote';
import type { Context, Entry } from '../entry';
import type { Medication } from '../medication';
import { MINUTE_MS } from '../time';

export const REMINDER_TYPES = ['scheduled', 'postMeal', 'basal', 'note'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

/** 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

export const MEAL_OFFSETS = [60, 75, 90, 105, 120] as const;

interface ReminderBasics {
  id: string;
  weekdays: number[];
  enabled: boolean;
}

/** Asks for a reading or a basal dose at a time of day. */
export interface EntryReminder extends ReminderBasics {
  type: 'scheduled' | 'basal';
  minuteOfDay: number;
  context: Context;
  /** A basal reminder's insulin. Null for a check, and while the diary has no basal insulin. */
  medicationId: string | null;
}

/** Asks for a line of text, such as a tablet's name, at a time of day. */
export interface NoteReminder extends ReminderBasics {
  type: 'note';
  minuteOfDay: number;
  text: string;
  context?: undefined;
}

export interface PostMealReminder extends ReminderBasics {
  type: 'postMeal';
  offsetMinutes: number;
  context: Context;
}

export type TimedReminder = EntryReminder | NoteReminder;
export type Reminder = TimedReminder | PostMealReminder;

export const isTimed = (reminder: Reminder): reminder is TimedReminder => reminder.type !== 'postMeal';

export const isDaily = ({ weekdays }: Reminder): boolean => weekdays.length === WEEKDAYS.length;

/** What a notification asks for. It travels in the notification's data, so it has no name or text. */
export interface Prompt {
  kind: ReminderType | 'recheck' | 'test';
  /** The reminder, or for a recheck the low entry. */
  sourceId: string;
  context?: Context;
}

export function promptOf({ type, id, context }: Reminder): Prompt {
  return { kind: type, sourceId: id, context };
}

/** Whether it asks for a glucose reading. */
export const isCheck = ({ kind }: Prompt): boolean => kind !== 'basal' && kind !== 'note';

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

export type HandReading = Pick<Entry, 'id' | 'atMs' | 'offsetMin' | 'glucoseMgdl' | 'context' | 'source'>;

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
  /** The last day's diary notes, oldest first. */
  notes: DiaryNote[];
  /** The last day's taps on "Eating now", oldest first. */
  eatingTimes: number[];
}

export const NO_RECORDS: Records = {
  reminders: [],
  followUps: [],
  medications: [],
  entries: [],
  notes: [],
  eatingTimes: [],
};

/** The records, with the time at which they are judged. */
export interface Situation extends Records {
  nowMs: number;
  timeZone: string;
}

/** The reminder behind a prompt, unless it has been deleted or given another type. */
export function sourceOf(
  { sourceId, kind }: Prompt,
  { reminders }: Pick<Records, 'reminders'>,
): Reminder | undefined {
  return reminders.find(({ id, type }) => id === sourceId && type === kind);
}
