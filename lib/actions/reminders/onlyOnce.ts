import { DAY_MS } from '../../domain/time';
import type { RingResponse } from '../../platform/reminders/contract';
import { forgetEvents, recordEvent } from '../../storage/reminders';
import type { Diary } from '../diary';

const TAP = 'tap ';
const TAPS_KEPT_MS = 30 * DAY_MS;

/**
 * Resolves to true the first time that a tap arrives. It can come twice at a cold start, and again when Android
 * restores the app.
 */
export function claimResponse({ db, clock }: Diary, { ring, action }: RingResponse): Promise<boolean> {
  const claim = db.write([], async (sql) => {
    await forgetEvents(sql, TAP, { toMs: clock.nowMs() - TAPS_KEPT_MS });
    return recordEvent(sql, `${TAP}${ring.requestId} ${ring.atMs} ${action}`, clock.nowMs());
  });
  // A full disk must not make a tap do nothing.
  return claim.catch(() => true);
}

/** Android does not say whether exact alarms are allowed, so they are offered once. True the first time. */
export function claimExactAlarmOffer({ db, clock }: Diary): Promise<boolean> {
  return db.write([], (sql) => recordEvent(sql, 'exact alarms offered', clock.nowMs()));
}
