import { followUpDue, recheckOf } from '../../domain/reminders/followUps';
import { answerTo } from '../../domain/reminders/quiet';
import type { HandReading, Ring } from '../../domain/reminders/reminder';
import { snoozeOf } from '../../domain/reminders/rings';
import { DAY_MS, type Moment } from '../../domain/time';
import { momentIn } from '../../domain/zone';
import { readSituation } from '../../storage/reminderRecords';
import { EATING_EVENT, forgetEvents, putFollowUp, recordEvent, removeRecheck } from '../../storage/reminders';
import type { Diary } from '../diary';

interface Snoozed {
  /** Null if it will not ring again. */
  until: Moment | null;
  /** When what the ring asked for was logged, if it is in the diary already. */
  logged: Moment | undefined;
}

export function snoozeRing({ db, clock }: Diary, ring: Ring): Promise<Snoozed> {
  return db.write(['reminders'], async (sql) => {
    const situation = await readSituation(sql, clock);
    const snooze = snoozeOf(ring, situation);
    await putFollowUp(sql, snooze);
    const dueMs = followUpDue(snooze, situation);
    return {
      until: dueMs === null ? null : momentIn(situation.timeZone, dueMs),
      logged: answerTo(snooze.prompt, snooze.sinceMs, situation),
    };
  });
}

export function startRecheck({ db, clock }: Diary, low: HandReading): Promise<void> {
  return db.write(['reminders'], (sql) => putFollowUp(sql, recheckOf(low, clock.nowMs())));
}

export function cancelRecheck({ db }: Diary): Promise<void> {
  return db.write(['reminders'], removeRecheck);
}

/** Starts the post-meal checks without an entry. */
export function startEating({ db, clock }: Diary): Promise<void> {
  return db.write(['reminders'], async (sql) => {
    const nowMs = clock.nowMs();
    await forgetEvents(sql, EATING_EVENT, { toMs: nowMs - DAY_MS });
    await recordEvent(sql, `${EATING_EVENT}${nowMs}`, nowMs);
  });
}

/** Takes back "Eating now" for the meal at `mealMs`. A check that an entry started stays. */
export function cancelEating({ db }: Diary, mealMs: number): Promise<void> {
  return db.write(['reminders'], (sql) => forgetEvents(sql, EATING_EVENT, { fromMs: mealMs }));
}
