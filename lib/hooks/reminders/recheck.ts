import { cancelRecheck, startRecheck } from '../../actions/reminders/followUps';
import { recheckStatus } from '../../domain/reminders/followUps';
import type { Moment } from '../../domain/time';
import { momentIn } from '../../domain/zone';
import { allFollowUps, recentEntries } from '../../storage/reminders';
import { attempt } from '../core/attempt';
import { useDiary } from '../core/contexts';
import { useLiveQuery } from '../core/live';
import { useNow } from '../core/now';
import { useDelivery } from './delivery';
import { useAskToRing } from './permission';

type Recheck = { due: Moment; cancel(): void } | { due: null; start(): void };

/** The recheck that is set, or the offer of one after a recent low. */
export function useRecheck(): Recheck | null {
  const diary = useDiary();
  const { clock } = diary;
  const minuteMs = useNow(({ atMs }) => atMs);
  const askToRing = useAskToRing();
  const isRinging = useDelivery(({ ringing }) => ringing.some(({ prompt }) => prompt.kind === 'recheck'));
  // A replan follows each ring, so its clock says that a recheck has rung before the minute is over.
  const replannedMs = useDelivery(({ situation }) => situation?.nowMs ?? 0);
  const { data: followUps } = useLiveQuery({ key: ['followUps'], topics: ['reminders'], read: allFollowUps });
  const { data: entries } = useLiveQuery({
    key: ['recheckEntries'],
    topics: ['entries', 'reminders'],
    read: async (sql) => (await recentEntries(sql, clock.nowMs())).entries,
  });
  if (!followUps || !entries || isRinging) return null;

  const recheck = followUps.find(({ prompt }) => prompt.kind === 'recheck');
  const status = recheckStatus(recheck, entries, Math.max(minuteMs, replannedMs));
  if (!status) return null;
  if ('dueMs' in status) {
    return {
      due: momentIn(clock.timeZone(), status.dueMs),
      cancel: () => void attempt(cancelRecheck(diary)),
    };
  }
  return {
    due: null,
    start: () => void attempt(startRecheck(diary, status.low)).then((isSaved) => isSaved && askToRing()),
  };
}
