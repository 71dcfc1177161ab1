import { keepPreviousData } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { suggestedContext, TREATS_LOW_MS } from '../../domain/editor/context';
import { validGlucose } from '../../domain/editor/draft';
import { tagsToOffer } from '../../domain/editor/tags';
import {
  isNamedIn,
  nameBeingTyped,
  type OfferedMeal,
  offeredMeals,
  type UsualMeal,
} from '../../domain/editor/usualMeals';
import { lineBeingTyped } from '../../domain/editor/usualNotes';
import type { Context } from '../../domain/entry';
import type { Formatter } from '../../domain/format';
import { isLow } from '../../domain/glucose';
import { HOUR_MS, type Moment, startOfMinute } from '../../domain/time';
import type { Sql } from '../../storage/database';
import {
  type Habits,
  lowTreatments,
  mealsNamed,
  notesNamed,
  readHabits,
  recentTaggedNotes,
} from '../../storage/habits';
import { useLiveQuery } from '../core/live';
import { useNow } from '../core/now';
import { useSummary } from '../diary/summary';
import { useDueChecks } from '../reminders/dueChecks';
import { dispatch, useDraft, useEditor } from './store';

/** The time that the editor shows. */
export function useDraftMoment(): Moment {
  const now = useNow();
  return useDraft((draft) => draft.moment) ?? now;
}

const SHORTEST_SEARCH = 2;
const NONE: never[] = [];
const NO_HABITS: Habits = { meals: NONE, notes: NONE, history: { carbs: NONE, readings: NONE } };

/** A query that only saves taps. While it loads, and if it fails, the editor works with `none`. */
function useHint<Data>(
  key: [string, ...unknown[]],
  read: (sql: Sql) => Promise<Data>,
  none: Data,
  isWanted = true,
): Data {
  // An editor that is saving is about to close, and must not delay the Diary's own queries.
  const enabled = useEditor(({ step }) => isWanted && (step.status === 'editing' || step.status === 'idle'));
  const { data } = useLiveQuery<Data>({
    key,
    topics: ['entries'],
    placeholderData: keepPreviousData,
    enabled,
    read,
  });
  return (isWanted && data) || none;
}

/** One query for the three parts of the form that need it, so that they all appear in one render. */
function useHabits({ atMs, offsetMin }: Moment): Habits {
  // Read for the middle of the hour, so that the chips stay in place while the minutes pass.
  const around = { atMs: atMs - (atMs % HOUR_MS) + HOUR_MS / 2, offsetMin };
  const editedId = useDraft((draft) => draft.original?.id ?? null);
  return useHint(['habits', around, editedId], (sql) => readHabits(sql, around, editedId), NO_HABITS);
}

/** Whether the entry's reading is low or, where it has none, a low has just been logged. */
function useIsAtLow({ atMs }: Moment): boolean {
  const last = useSummary().data?.latest[0];
  const sinceMs = last ? startOfMinute(atMs) - startOfMinute(last.atMs) : NaN;
  const justLogged = sinceMs >= 0 && sinceMs <= TREATS_LOW_MS ? last?.glucoseMgdl : null;
  return useDraft((draft) => isLow((draft.glucose.text === '' ? justLogged : validGlucose(draft)) ?? NaN));
}

/** At a low, what was logged with earlier lows comes before the usual meals. */
export function useOfferedMeals(format: Formatter): OfferedMeal[] {
  const moment = useDraftMoment();
  const treatments = useHint(['lowTreatments'], lowTreatments, NONE, useIsAtLow(moment));
  const usual = useHabits(moment).meals;
  const carbs = useDraft((draft) => draft.carbs);
  const addedCarbs = useDraft((draft) => draft.addedCarbs);
  return offeredMeals({ addedCarbs, carbs }, [...treatments, ...usual], format);
}

/** Earlier meals whose name is being typed at the end of the note. */
export function useFoundMeals(note: string): UsualMeal[] {
  const name = nameBeingTyped(note).trim();
  const isSought = useDraft(({ originalNote }) => name.length >= SHORTEST_SEARCH && originalNote === null);
  const found = useHint(['mealsNamed', name], (sql) => mealsNamed(sql, name), NONE, isSought);
  const before = note.slice(0, note.lastIndexOf(name));
  const chosenName = useDraft(({ carbs }) => carbs.meal?.note);
  return found.filter((meal) => meal.note !== chosenName && !isNamedIn(before, meal.note));
}

/** The usual notes, with any that the line being typed finds in front. */
export function useOfferedNotes(): string[] {
  const usual = useHabits(useDraftMoment()).notes;
  const typed = useEditor(({ activeField, draft }) => {
    const line = activeField === 'note' ? lineBeingTyped(draft).trim() : '';
    return line.length >= SHORTEST_SEARCH ? line : '';
  });
  const found = useHint(['notesNamed', typed], (sql) => notesNamed(sql, typed), NONE, typed !== '');
  return Array.from(new Set([...found, ...usual]));
}

/** Also tells the editor, so that Save stores the context that was shown. Null where a stored reading has none. */
export function useSuggestedContext(): Context | null {
  const moment = useDraftMoment();
  const { history } = useHabits(moment);
  const reminderContext = useDraft((draft) => draft.reminderContext);
  const isWanted = useDraft(({ original }) => (original?.glucoseMgdl ?? null) === null);
  const dueChecks = useDueChecks(moment.atMs);
  const context = isWanted ? suggestedContext(moment, { ...history, ...dueChecks, reminderContext }) : null;
  useLayoutEffect(() => dispatch({ type: 'suggest', context }), [context]);
  return context;
}

export function useOfferedTags(note: string): string[] {
  return tagsToOffer(note, useHint(['taggedNotes'], recentTaggedNotes, NONE));
}
