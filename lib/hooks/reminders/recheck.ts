import { cancelRecheck, startRecheck } from '../../actions/reminders/followUps';
import { recheckStatus } from '../../domain/reminders/followUps';
import type { Moment } from '../../domain/time';
import { momentIn } from '../../domain/zone';
import { attempt } from '../core/attempt';
import { useDiary } from '../core/contexts';
import { useNow } from '../core/now';
import { useDelivery } from './delivery';
import { askToRing } from './permission';
import { useFromHandReadings, useReminderSetup } from './setup';

type Recheck = { due: Moment; cancel(): void } | { due: null; start(): void };

/** The recheck that is set, or the offer of one after a recent low. */
export function useRecheck(): Recheck | null {
  const diary = useDiary();
  const { clock } = diary;
  const minuteMs = useNow(({ atMs }) => atMs);
  const isRinging = useDelivery(({ ringing }) => ringing.some(({ prompt }) => prompt.kind === 'recheck'));
  // `useNow` moves once a minute. The replan after a ring has the exact time, so the card goes when it rings.
  const replannedMs = useDelivery(({ situation }) => situation?.nowMs ?? 0);
  const setup = useReminderSetup();
  const recheck = setup?.followUps.find(({ prompt }) => prompt.kind === 'recheck');
  const status = useFromHandReadings((readings) =>
    recheckStatus(recheck, readings, Math.max(minuteMs, replannedMs)),
  );
  if (!setup || !status || isRinging) return null;
  if ('dueMs' in status) {
    return {
      due: momentIn(clock.timeZone(), status.dueMs),
      cancel: () => void attempt(cancelRecheck(diary)),
    };
  }
  return {
    due: null,
    start: () => void attempt(startRecheck(diary, status.low)).then((isSaved) => isSaved && askToRing(diary)),
  };
}
