import { keepPreviousData } from '@tanstack/react-query';
import { MEALS_MATTER_MS, suggestedContext } from '../../domain/editor/context';
import { tagsToOffer, type UsualMeal } from '../../domain/editor/shortcuts';
import type { Context } from '../../domain/entry';
import { HOUR_MS, minuteOfDay, type Moment } from '../../domain/time';
import type { Sql } from '../../storage/database';
import { mealTimes, recentTaggedNotes, usualMeals } from '../../storage/habits';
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

/** Keyed by the hour of the entry, so that the chips hold still while the minutes pass. */
function useHint<Row>(
  name: string,
  read: (sql: Sql, hour: Moment, editedId: string | null) => Promise<Row[]>,
): Row[] | undefined {
  const { atMs, offsetMin } = useDraftMoment();
  const hour = { atMs: atMs - (atMs % HOUR_MS), offsetMin };
  const editedId = useDraft((draft) => draft.original?.id ?? null);
  return useLiveQuery<Row[]>({
    key: [name, hour, editedId],
    topics: ['entries'],
    placeholderData: keepPreviousData,
    // An editor that is saving is about to go, and must not hold up the Diary's own queries.
    enabled: useEditor(({ step }) => step.status === 'editing' || step.status === 'idle'),
    read: (sql) => read(sql, hour, editedId),
  }).data;
}

export function useUsualMeals(): UsualMeal[] | undefined {
  return useHint('usualMeals', (sql, hour) => usualMeals(sql, minuteOfDay(hour) + 30));
}

export function useSuggestedContext(): Context | null {
  const moment = useDraftMoment();
  const isPostMealDue = useAwaitsPostMealReading(moment.atMs);
  const meals = useHint('mealTimes', (sql, { atMs }, editedId) =>
    mealTimes(sql, { fromMs: atMs - MEALS_MATTER_MS, toMs: atMs + HOUR_MS }, editedId),
  );
  return useDraft((draft) => suggestedContext(draft, moment, meals ?? [], isPostMealDue));
}

export function useOfferedTags(note: string): string[] {
  const { data = [] } = useLiveQuery({ key: ['taggedNotes'], topics: ['entries'], read: recentTaggedNotes });
  return tagsToOffer(note, data);
}
