import { least } from 'd3-array';
import type { DiaryNoteValues } from '../diaryNote';
import { foldText } from '../folding';
import { tagsIn } from '../note';
import { type Day, dayOf } from '../time';

/** Days in a row, as of an illness, are one occasion. */
const MAX_OCCASIONS = 5;
/** However short the period, a tag on this many days can still be rare. */
const FEW_DAYS = 3;

export interface TaggedNote {
  day: Day;
  note: string;
  /** The rarest of its tags, as written. */
  tag: string;
  /** The number of days in the period that have this tag. */
  tagDays: number;
}

/** The notes with a tag that marks an event and not a habit: on a few occasions, and on at most half of the days. */
export function rarelyTagged(notes: DiaryNoteValues[], periodDays: number): TaggedNote[] {
  const daysByTag = new Map<string, Set<Day>>();
  const tagged = notes.map(({ note, ...moment }) => {
    const day = dayOf(moment);
    const tags = tagsIn(note).map(({ tag }) => {
      const key = foldText(tag);
      const days = (daysByTag.get(key) ?? new Set<Day>()).add(day);
      daysByTag.set(key, days);
      return { tag, days };
    });
    return { day, note, tags };
  });
  const isRare = (days: Set<Day>): boolean =>
    days.size <= Math.max(FEW_DAYS, periodDays / 2) &&
    [...days].filter((day) => !days.has(day - 1)).length <= MAX_OCCASIONS;
  const rare = new Set([...daysByTag.values()].filter(isRare));

  return tagged.flatMap(({ day, note, tags }) => {
    const rarest = least(
      tags.filter(({ days }) => rare.has(days)),
      ({ days }) => days.size,
    );
    return rarest ? { day, note, tag: rarest.tag, tagDays: rarest.days.size } : [];
  });
}
