import { keepPreviousData } from '@tanstack/react-query';
import { MEALS_MATTER_MS, suggestedContext } from '../../domain/editor/context';
import { tagsToOffer, type UsualMeal } from '../../domain/editor/shortcuts';
import type { Context } from '../../domain/entry';
import { HOUR_MS, minuteOfDay, type Moment } from '../../domain/time';
import { mealTimes, recentTaggedNotes, usualMeals } from '../../storage/habits';
import { newestReadings } from '../../storage/readings';
import { deviceClock } from '../core/device';
import { useLiveQuery } from '../core/live';
import { useNow } from '../core/now';
import { useAwaitsPostMealReading } from '../reminders/delivery';
import { useDraft, useEditor } from './store';

// These only save taps. Where one fails to load, the editor works without it.

/** The time that the editor shows. */
export function useDraftMoment(): Moment {
  const now = useNow();
  return useDraft((draft) => draft.moment) ?? now;
}

interface Habits {
  meals: UsualMeal[];
  mealTimes: number[];
  lastMgdl: number | null;
}

const NO_HABITS: Habits = { meals: [], mealTimes: [], lastMgdl: null };

export function useHints(): Habits & { suggestion: Context | null } {
  const moment = useDraftMoment();
  const isInUse = useEditor(({ step }) => step.status === 'editing' || step.status === 'idle');
  const editedId = useDraft((draft) => draft.original?.id ?? null);
  // Keyed by the hour, so that the chips hold still while the minutes pass.
  const hourMs = moment.atMs - (moment.atMs % HOUR_MS);
  const midHour = minuteOfDay({ ...moment, atMs: hourMs + HOUR_MS / 2 });
  const { data: habits = NO_HABITS } = useLiveQuery<Habits>({
    key: ['editorHints', hourMs, midHour, editedId],
    topics: ['entries'],
    placeholderData: keepPreviousData,
    // An editor that is saving is about to go, and must not hold up the Diary's own queries.
    enabled: isInUse,
    async read(sql) {
      const [meals, times, [last]] = await Promise.all([
        usualMeals(sql, midHour),
        mealTimes(sql, { fromMs: hourMs - MEALS_MATTER_MS, toMs: hourMs + HOUR_MS }, editedId),
        newestReadings(sql, 1, deviceClock.nowMs()),
      ]);
      return { meals, mealTimes: times, lastMgdl: last?.glucoseMgdl ?? null };
    },
  });
  const isAwaited = useAwaitsPostMealReading(moment.atMs);
  return {
    ...habits,
    suggestion: useDraft((draft) => suggestedContext(draft, moment, habits.mealTimes, isAwaited)),
  };
}

export function useOfferedTags(note: string): string[] {
  const { data = [] } = useLiveQuery({ key: ['taggedNotes'], topics: ['entries'], read: recentTaggedNotes });
  return tagsToOffer(note, data);
}
