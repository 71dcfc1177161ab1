import type { Entry } from '../../domain/entry';
import { recheckOf, snoozeOf } from '../../domain/reminders/followUps';
import { answerTo } from '../../domain/reminders/quiet';
import type { Ring } from '../../domain/reminders/reminder';
import type { Moment } from '../../domain/time';
import { momentIn } from '../../domain/zone';
import { putFollowUp, reminderRecords, removeFollowUp } from '../../storage/reminders';
import type { Diary } from '../diary';

export interface Snoozed {
  until: Moment;
  /** What the ring asked for, if it is in the diary already. The snooze then stays quiet. */
  logged: Moment | undefined;
}

export function snoozeRing({ db, clock }: Diary, ring: Ring): Promise<Snoozed> {
  return db.write(['reminders'], async (sql) => {
    const [nowMs, timeZone] = [clock.nowMs(), clock.timeZone()];
    const situation = { ...(await reminderRecords(sql, nowMs)), nowMs, timeZone };
    const snooze = snoozeOf(ring, situation);
    await putFollowUp(sql, snooze);
    return {
      until: momentIn(timeZone, snooze.dueMs),
      logged: answerTo(snooze.prompt, snooze.sinceMs, situation),
    };
  });
}

export function startRecheck({ db, clock }: Diary, low: Entry): Promise<void> {
  return db.write(['reminders'], (sql) => putFollowUp(sql, recheckOf(low, clock.nowMs())));
}

export function cancelRecheck({ db }: Diary, low: Entry): Promise<void> {
  return db.write(['reminders'], (sql) => removeFollowUp(sql, low.id));
}
