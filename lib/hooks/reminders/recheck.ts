import { cancelRecheck, startRecheck } from '../../actions/reminders/followUps';
import { FUTURE_ALLOWANCE_MS } from '../../domain/entry';
import { CURRENT_LOW_MS, newestLow } from '../../domain/reminders/followUps';
import type { Moment } from '../../domain/time';
import { momentIn } from '../../domain/zone';
import { loggedEntries } from '../../storage/logged';
import { allFollowUps } from '../../storage/reminders';
import { attempt } from '../core/attempt';
import { useDiary } from '../core/contexts';
import { useLiveQuery } from '../core/live';
import { useNow } from '../core/now';
import { useAskToRing } from './permission';

interface Recheck {
  /** Null until the offer is taken. */
  due: Moment | null;
  start(): void;
  cancel(): void;
}

/** The recheck that a current low offers, until it has rung or a newer reading is logged by hand. */
export function useRecheck(): Recheck | null {
  const diary = useDiary();
  const { clock } = diary;
  const now = useNow();
  const askToRing = useAskToRing();
  const { data } = useLiveQuery({
    key: ['recheck'],
    topics: ['entries', 'reminders'],
    async read(sql) {
      const nowMs = clock.nowMs();
      // A recheck taken at the last moment is due well after its low has stopped being current.
      const entries = await loggedEntries(sql, {
        fromMs: nowMs - 2 * CURRENT_LOW_MS,
        toMs: nowMs + FUTURE_ALLOWANCE_MS,
      });
      const low = newestLow(entries);
      if (!low) return null;
      return {
        low,
        dueMs: (await allFollowUps(sql)).find(({ prompt }) => prompt.sourceId === low.id)?.dueMs,
      };
    },
  });
  if (!data) return null;

  const { low, dueMs } = data;
  if (now.atMs >= (dueMs ?? low.atMs + CURRENT_LOW_MS)) return null;
  return {
    due: dueMs === undefined ? null : momentIn(clock.timeZone(), dueMs),
    start: () => void attempt(startRecheck(diary, low)).then((isSaved) => isSaved && askToRing()),
    cancel: () => void attempt(cancelRecheck(diary, low)),
  };
}
