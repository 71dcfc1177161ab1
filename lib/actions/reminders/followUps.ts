import type { Entry } from '../../domain/entry';
import { followUpDue, recheckOf } from '../../domain/reminders/followUps';
import { answerTo } from '../../domain/reminders/quiet';
import type { Ring } from '../../domain/reminders/reminder';
import { snoozeOf } from '../../domain/reminders/rings';
import type { Moment } from '../../domain/time';
import { momentIn } from '../../domain/zone';
import { putFollowUp, readSituation, removeRecheck } from '../../storage/reminders';
import type { Diary } from '../diary';

interface Snoozed {
  /** Null if it will not ring again. */
  until: Moment | null;
  /** What the ring asked for, if it is in the diary already. */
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

export function startRecheck({ db, clock }: Diary, low: Entry): Promise<void> {
  return db.write(['reminders'], (sql) => putFollowUp(sql, recheckOf(low, clock.nowMs())));
}

export function cancelRecheck({ db }: Diary): Promise<void> {
  return db.write(['reminders'], removeRecheck);
}
