import { DAY_MS, dayOf, type Moment, weekdayOf } from '../time';
import { followUpId, followUpDue } from './followUps';
import { activePostMealChecks, postMealId, postMealTimes } from './meals';
import { LATE_MS, silencerOf } from './quiet';
import {
  isDaily,
  isTimed,
  type Prompt,
  promptOf,
  type Ring,
  type Situation,
  type TimedReminder,
} from './reminder';
import { datedWeeksFor } from './requestLimit';
import { occurrenceAfter, ringAfter, type Trigger } from './triggers';

export interface PlannedRequest {
  /** Derived from the reminder and its day, so that scheduling it again replaces it. */
  id: string;
  prompt: Prompt;
  trigger: Trigger;
}

export interface Plan {
  /** What should be pending. */
  requests: PlannedRequest[];
  /** Requests that have just fallen due. Android may still deliver them late, unless they are cancelled or set again. */
  lateIds: string[];
}

function dated(reminder: TimedReminder, moment: Moment): PlannedRequest {
  const trigger = { kind: 'once', atMs: moment.atMs } as const;
  return { id: `${reminder.id}/on/${dayOf(moment)}`, prompt: promptOf(reminder), trigger };
}

function weekly(reminder: TimedReminder, weekday: number): PlannedRequest {
  const trigger = { kind: 'weekly', weekday, minuteOfDay: reminder.minuteOfDay } as const;
  return { id: `${reminder.id}/weekly/${weekday}`, prompt: promptOf(reminder), trigger };
}

function repeatingRequests(reminder: TimedReminder): PlannedRequest[] {
  if (!isDaily(reminder)) return reminder.weekdays.map((weekday) => weekly(reminder, weekday));
  const trigger = { kind: 'daily', minuteOfDay: reminder.minuteOfDay } as const;
  return [{ id: `${reminder.id}/daily`, prompt: promptOf(reminder), trigger }];
}

/** Skips the next ring: its weekday gets dated requests for the following weeks, and the others repeat. */
function skippingNext(
  reminder: TimedReminder,
  weeks: number,
  { nowMs, timeZone }: Situation,
): PlannedRequest[] {
  let moment = occurrenceAfter(reminder, nowMs, timeZone);
  const skipped = weekdayOf(dayOf(moment));
  const requests = reminder.weekdays.filter((day) => day !== skipped).map((day) => weekly(reminder, day));
  for (let week = 0; week < weeks; week++) {
    moment = occurrenceAfter({ ...reminder, weekdays: [skipped] }, moment.atMs, timeZone);
    requests.push(dated(reminder, moment));
  }
  return requests;
}

/** Post-meal checks, snoozes and the recheck, whether their time has passed or not. */
function oneOffs(situation: Situation): PlannedRequest[] {
  const once = (id: string, prompt: Prompt, atMs: number): PlannedRequest => ({
    id,
    prompt,
    trigger: { kind: 'once', atMs },
  });
  const afterMeals = activePostMealChecks(situation.reminders).flatMap((reminder) =>
    postMealTimes(reminder, situation)
      .filter((dueMs) => !silencerOf(reminder, dueMs, situation))
      .map((dueMs) => once(postMealId(reminder, dueMs), promptOf(reminder), dueMs)),
  );
  const followUps = situation.followUps.flatMap((followUp) => {
    const dueMs = followUpDue(followUp, situation);
    return dueMs === null ? [] : once(followUpId(followUp.prompt, dueMs), followUp.prompt, dueMs);
  });
  return [...afterMeals, ...followUps];
}

/** From the reminders, the recent diary and the clock: the notifications that should be pending. */
export function planReminders(situation: Situation): Plan {
  const { nowMs, timeZone } = situation;
  const timed = situation.reminders.filter(isTimed).filter(({ enabled }) => enabled);
  const allOneOffs = oneOffs(situation);
  const upcoming = allOneOffs.filter(({ trigger }) => ringAfter(trigger, nowMs, timeZone) < Infinity);
  const silenced = timed.filter((reminder) =>
    silencerOf(reminder, occurrenceAfter(reminder, nowMs, timeZone).atMs, situation),
  );
  const datedWeeks = datedWeeksFor(timed, silenced, upcoming.length);
  const repeating = timed.flatMap((reminder) => {
    const weeks = datedWeeks.get(reminder);
    return weeks ? skippingNext(reminder, weeks, situation) : repeatingRequests(reminder);
  });

  const justDue = timed.flatMap((reminder) => {
    const moment = occurrenceAfter(reminder, nowMs - LATE_MS, timeZone);
    if (moment.atMs > nowMs || silencerOf(reminder, moment.atMs, situation)) return [];
    return [dated(reminder, moment), ...repeating.filter(({ prompt }) => prompt.sourceId === reminder.id)];
  });
  const late = [...allOneOffs, ...justDue].filter(
    ({ trigger }) => ringAfter(trigger, nowMs - LATE_MS, timeZone) <= nowMs,
  );
  return { requests: [...upcoming, ...repeating], lateIds: late.map(({ id }) => id) };
}

/** What a plan made at `sinceMs` would have rung by now. */
export function ringsSince(sinceMs: number, situation: Situation): Ring[] {
  return planReminders({ ...situation, nowMs: sinceMs })
    .requests.map(({ id, prompt, trigger }) => ({
      requestId: id,
      prompt,
      atMs: ringAfter(trigger, sinceMs, situation.timeZone),
    }))
    .filter(({ atMs }) => atMs <= situation.nowMs);
}

/** Whether nothing is set to ring, so that no entry can change the plan. */
export function isIdle({
  reminders,
  followUps,
  nowMs,
}: Pick<Situation, 'reminders' | 'followUps' | 'nowMs'>): boolean {
  return !reminders.some(({ enabled }) => enabled) && followUps.every(({ dueMs }) => dueMs < nowMs - DAY_MS);
}
