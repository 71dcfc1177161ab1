import { sum } from 'd3-array';
import type { Formatter } from '../format';
import { lineKey } from '../note';
import { withTerms } from './carbSum';
import { type CarbTerm, carbTerms, type Draft } from './draft';
import { hasWordStarting } from './usualNotes';

export interface UsualMeal {
  /** The first line of its entries' notes. Empty for carbs that were logged with a low and no note. */
  note: string;
  carbsGrams: number;
}

type Carbs = Pick<Draft, 'addedCarbs' | 'carbs'>;

const NAME_JOIN = ', ';

function isSameMeal(one: UsualMeal, other: UsualMeal): boolean {
  return one.carbsGrams === other.carbsGrams && lineKey(one.note) === lineKey(other.note);
}

function mealOf({ meal, exact }: CarbTerm): UsualMeal | null {
  return meal && exact !== null ? { note: meal.note, carbsGrams: exact } : null;
}

/** Takes a name out of a list such as "Pasta, Salad". Null if it is not one of the list's items. */
function withoutName(names: string, name: string): string | null {
  const items = names.split(NAME_JOIN);
  const length = name.split(NAME_JOIN).length;
  const start = items.findLastIndex(
    (_, index) => lineKey(items.slice(index, index + length).join(NAME_JOIN)) === lineKey(name),
  );
  if (name === '' || start < 0) return null;
  return [...items.slice(0, start), ...items.slice(start + length)].join(NAME_JOIN);
}

/** Changes the line that names the meals: the first, unless that is a usual note, which must stay a line of its own. */
function withNames({ note, addedLines }: Draft, change: (names: string) => string): string {
  const lines = note.split('\n');
  if (addedLines.some((added) => lineKey(added) === lineKey(lines[0]!))) lines.unshift('');
  const names = change(lines.shift()!);
  return (names === '' ? lines : [names, ...lines]).join('\n');
}

export function isNamedIn(note: string, name: string): boolean {
  return note.split('\n').some((line) => withoutName(line, name) !== null);
}

function withName(draft: Draft, name: string): string {
  if (name === '' || isNamedIn(draft.note, name)) return draft.note;
  return withNames(draft, (names) => {
    const before = names.replace(/[\s,]+$/, '');
    return (before && before + NAME_JOIN) + name;
  });
}

/** A stored entry has one amount for all its meals. This gives each of the known meals that it names its own term. */
function splitTerms(carbs: Carbs, known: UsualMeal[], format: Formatter): CarbTerm[] {
  const termOf = ({ note, carbsGrams }: UsualMeal, isStored?: true): CarbTerm => ({
    text: format.carbs(carbsGrams),
    exact: carbsGrams,
    meal: { note, wroteNote: true, isStored },
  });
  return carbTerms(carbs).flatMap((term) => {
    const whole = mealOf(term);
    if (!whole || !term.meal?.isStored) return term;
    let names = whole.note;
    const parts: UsualMeal[] = [];
    const gramsLeft = (): number =>
      Number((whole.carbsGrams - sum(parts, ({ carbsGrams }) => carbsGrams)).toFixed(3));
    for (const meal of known) {
      const others = withoutName(names, meal.note);
      // One name alone with another amount is another portion of that meal.
      const isAlone = others === '' && parts.length === 0;
      if (others === null || isAlone || meal.carbsGrams > gramsLeft()) continue;
      names = others;
      parts.push(meal);
    }
    if (parts.length === 0) return term;
    const rest = gramsLeft() > 0 ? [termOf({ note: names, carbsGrams: gramsLeft() }, true)] : [];
    return [...rest, ...parts.map((meal) => termOf(meal))];
  });
}

function termWith(terms: CarbTerm[], meal: UsualMeal): CarbTerm | undefined {
  return terms.find((term) => {
    const own = mealOf(term);
    return own && isSameMeal(own, meal);
  });
}

export interface OfferedMeal extends UsualMeal {
  isChosen: boolean;
}

/** The usual meals, then any other that was chosen, so that it can be taken out again. */
export function offeredMeals(carbs: Carbs, usual: UsualMeal[], format: Formatter): OfferedMeal[] {
  const terms = [...carbTerms(carbs), ...splitTerms(carbs, usual, format)];
  return [...usual, ...terms.flatMap((term) => (term.meal?.isStored ? [] : (mealOf(term) ?? [])))]
    .filter((meal, index, all) => all.findIndex((other) => isSameMeal(meal, other)) === index)
    .map((meal) => ({ ...meal, isChosen: termWith(terms, meal) !== undefined }));
}

/** Adds a meal's carbs to the sum and its name to the note, or takes both out again. It never fills a dose. */
export function withMealToggled(
  draft: Draft,
  meal: UsualMeal,
  format: Formatter,
  offered: UsualMeal[] = [],
): Draft {
  const terms = carbTerms(draft).filter(({ text }) => text !== '');
  for (const candidates of [terms, splitTerms(draft, offered, format)]) {
    const chosen = termWith(candidates, meal);
    if (!chosen) continue;
    const note = chosen.meal?.wroteNote
      ? withNames(draft, (names) => withoutName(names, meal.note) ?? names)
      : draft.note;
    return withTerms(
      { ...draft, note },
      candidates.filter((term) => term !== chosen && term.text !== ''),
    );
  }
  const note = withName(draft, meal.note);
  const term = {
    text: format.carbs(meal.carbsGrams),
    exact: meal.carbsGrams,
    meal: { note: meal.note, wroteNote: note !== draft.note },
  };
  return withTerms({ ...draft, note }, [...terms, term]);
}

/** What follows the note's last comma or line break, which may be the start of a meal's name. */
export function nameBeingTyped(note: string): string {
  return note.split(/[,\n]/).at(-1)!.trimStart();
}

/** Whether the user gave the carbs as a number, and left no + open for more. */
export function hasOwnCarbs(draft: Carbs): boolean {
  return (
    draft.carbs.text !== '' &&
    carbTerms(draft).some(({ meal, exact }) => !meal || meal.isStored || exact === null)
  );
}

/** Completes the name that was being typed. The meal's carbs are added only if the user has not given their own. */
export function withFoundMeal(draft: Draft, meal: UsualMeal, format: Formatter): Draft {
  const typed = nameBeingTyped(draft.note);
  const typedLength = hasWordStarting(meal.note, typed) ? typed.length : 0;
  const before = { ...draft, note: draft.note.slice(0, draft.note.length - typedLength).trimEnd() };
  return hasOwnCarbs(draft)
    ? { ...draft, note: withName(before, meal.note) }
    : withMealToggled(before, meal, format);
}
