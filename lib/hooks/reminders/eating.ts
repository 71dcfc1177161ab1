import { cancelEating, startEating } from '../../actions/reminders/followUps';
import { postMealTime } from '../../domain/reminders/meals';
import { latestMealChecks } from '../../domain/reminders/outlook';
import type { PostMealReminder } from '../../domain/reminders/reminder';
import type { Moment } from '../../domain/time';
import { momentIn } from '../../domain/zone';
import { attempt } from '../core/attempt';
import { useDiary } from '../core/contexts';
import { useNow } from '../core/now';
import { useDelivery } from './delivery';
import { replan } from './replanning';

interface Eating {
  /** When the latest meal's checks ring. */
  due: Moment[];
  /** Missing if a meal now would start no check, because its day is off. */
  start?(): void;
  /** Present if "Eating now" was tapped for that meal. */
  cancel?(): void;
}

export function useEating(checks: PostMealReminder[]): Eating {
  const diary = useDiary();
  const timeZone = diary.clock.timeZone();
  const minuteMs = useNow(({ atMs }) => atMs);
  const situation = useDelivery((delivery) => delivery.situation);
  const meal = situation && latestMealChecks({ ...situation, nowMs: Math.max(minuteMs, situation.nowMs) });
  // The row shows what the last replan read, so it does not wait for the usual one after a write.
  const save = (write: Promise<void>): void => void attempt(write).then(() => replan(diary));
  const canStart = checks.some((check) => postMealTime(check, minuteMs, timeZone) !== null);
  return {
    due: meal?.dueTimes.map((dueMs) => momentIn(timeZone, dueMs)) ?? [],
    ...(canStart && { start: () => save(startEating(diary)) }),
    ...(meal?.isFromEatingNow && { cancel: () => save(cancelEating(diary, meal.mealMs)) }),
  };
}
