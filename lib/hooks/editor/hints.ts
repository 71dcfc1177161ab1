import { keepPreviousData } from '@tanstack/react-query';
import { chosenMeals, isSameMeal, nameBeingTyped, type UsualMeal } from '../../domain/editor/carbSum';
import { MEALS_MATTER_MS, suggestedContext, TREATS_LOW_MS } from '../../domain/editor/context';
import { validGlucose } from '../../domain/editor/draft';
import { tagsToOffer } from '../../domain/editor/tags';
import type { Context } from '../../domain/entry';
import { isLow } from '../../domain/glucose';
import { HOUR_MS, minuteOfDay, type Moment, startOfMinute } from '../../domain/time';
import type { Sql } from '../../storage/database';
import { loggedCarbs, lowTreatments, mealsNamed, recentTaggedNotes, usualMeals } from '../../storage/habits';
import { useLiveQuery } from '../core/live';
import { useNow } from '../core/now';
import { useSummary } from '../diary/summary';
import { useAwaitsPostMealReading } from '../reminders/delivery';
import { useDraft, useEditor } from './store';

// These only save taps. Where one fails to load, the editor works without it.

/** The time that the editor shows. */
export function useDraftMoment(): Moment {
  const now = useNow();
  return useDraft((draft) => draft.moment) ?? now;
}

const SHORTEST_SEARCH = 2;
const NONE: never[] = [];

function useHint<Row>(
  key: [string, ...unknown[]],
  read: (sql: Sql) => Promise<Row[]>,
  isWanted = true,
): Row[] {
  // An editor that is saving is about to go, and must not hold up the Diary's own queries.
  const enabled = useEditor(({ step }) => isWanted && (step.status === 'editing' || step.status === 'idle'));
  const { data } = useLiveQuery<Row[]>({
    key,
    topics: ['entries'],
    placeholderData: keepPreviousData,
    enabled,
    read,
  });
  return (isWanted && data) || NONE;
}

/** Hints are read by the hour, so that the chips hold still while the minutes pass. */
const hourOf = ({ atMs }: Moment): number => atMs - (atMs % HOUR_MS);

/** Whether the entry's reading is low or, where it has none, a low has just been logged. */
function useIsAtLow({ atMs }: Moment): boolean {
  const last = useSummary().data?.latest[0];
  const sinceMs = last ? startOfMinute(atMs) - startOfMinute(last.atMs) : NaN;
  const justLogged = sinceMs >= 0 && sinceMs <= TREATS_LOW_MS ? last?.glucoseMgdl : null;
  return useDraft((draft) => isLow((draft.glucose.text === '' ? justLogged : validGlucose(draft)) ?? NaN));
}

/** What was logged with earlier lows comes first at a low. A chosen meal is always there, to be taken out again. */
export function useOfferedMeals(): { meal: UsualMeal; isChosen: boolean }[] {
  const moment = useDraftMoment();
  const isAtLow = useIsAtLow(moment);
  const minute = minuteOfDay({ ...moment, atMs: hourOf(moment) + HOUR_MS / 2 });
  const treatments = useHint(['lowTreatments'], lowTreatments, isAtLow);
  const usual = useHint(['usualMeals', minute], (sql) => usualMeals(sql, minute));
  const carbs = useDraft((draft) => draft.carbs);
  const addedCarbs = useDraft((draft) => draft.addedCarbs);
  // A stored entry's carbs and note count as a chosen meal only where they are a usual one.
  const storedNote = useDraft((draft) => draft.original?.note);
  const chosen = chosenMeals({ addedCarbs, carbs });
  return [...treatments, ...usual, ...chosen.filter(({ note }) => note !== storedNote)]
    .filter((meal, index, all) => all.findIndex((other) => isSameMeal(meal, other)) === index)
    .map((meal) => ({ meal, isChosen: chosen.some((other) => isSameMeal(meal, other)) }));
}

/** Earlier meals, not yet chosen, whose name is being typed at the end of the note. */
export function useFoundMeals(): UsualMeal[] {
  const draft = useDraft((whole) => whole);
  const name = nameBeingTyped(draft.note).trim();
  const isSought = name.length >= SHORTEST_SEARCH && draft.originalNote === null;
  const found = useHint(['mealsNamed', name], (sql) => mealsNamed(sql, name), isSought);
  return found.filter((meal) => !chosenMeals(draft).some(({ note }) => note === meal.note));
}

export function useSuggestedContext(): Context | null {
  const moment = useDraftMoment();
  const hourMs = hourOf(moment);
  const editedId = useDraft((draft) => draft.original?.id ?? null);
  const isPostMealDue = useAwaitsPostMealReading(moment.atMs);
  const carbs = useHint(['loggedCarbs', hourMs, editedId], (sql) =>
    loggedCarbs(sql, { fromMs: hourMs - MEALS_MATTER_MS, toMs: hourMs + HOUR_MS }, editedId),
  );
  return useDraft((draft) => suggestedContext(draft, moment, carbs, isPostMealDue));
}

export function useOfferedTags(note: string): string[] {
  const { data = [] } = useLiveQuery({ key: ['taggedNotes'], topics: ['entries'], read: recentTaggedNotes });
  return tagsToOffer(note, data);
}
