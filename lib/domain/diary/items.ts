import type { Entry } from '../entry';
import type { ReadingSeries } from '../readings';
import type { Day } from '../time';
import type { DiaryDay } from './day';

/** The part of the diary that the list holds at one time. */
export interface DiaryPage {
  /** Its newest day, or null when it starts from the top. */
  topDay: Day | null;
  /** Oldest first. */
  days: DiaryDay[];
  hasOlder: boolean;
  /** The next step towards the top, and the rows that it adds. */
  above: { topDay: Day | null; rows: number } | null;
  /** The readings of each sensor row that is open, oldest first. */
  opened: { day: Day; entries: Entry[] }[];
}

export type ListItem = { key: string; day: Day } & (
  | { kind: 'summary' | 'nothing' }
  | { kind: 'day'; totals: DiaryDay | null }
  | { kind: 'entry'; entry: Entry; isFirst: boolean; isLast: boolean }
  | { kind: 'sensor'; series: ReadingSeries; isOpen: boolean; isFirst: boolean }
);

function dayItems(diaryDay: DiaryDay, opened: DiaryPage['opened']): ListItem[] {
  const { day, entries, sensor } = diaryDay;
  const items: ListItem[] = [{ kind: 'day', key: `day ${day}`, day, totals: diaryDay }];
  function addNewestFirst(rows: Entry[], endsDay: boolean): void {
    for (let index = rows.length - 1; index >= 0; index--) {
      const entry = rows[index]!;
      const [isFirst, isLast] = [items.length === 1, endsDay && index === 0];
      items.push({ kind: 'entry', key: entry.id, day, entry, isFirst, isLast });
    }
  }

  addNewestFirst(entries, sensor === null);
  // The sensor comes last, so that opening it never pushes a meal or a dose out of sight.
  if (sensor) {
    const readings = opened.find((open) => open.day === day)?.entries;
    const isOpen = readings !== undefined;
    items.push({
      kind: 'sensor',
      key: `sensor ${day}`,
      day,
      series: sensor,
      isOpen,
      isFirst: items.length === 1,
    });
    if (isOpen) addNewestFirst(readings, true);
  }
  return items;
}

/** Newest first. The day that the user jumped to is listed even when empty, or its neighbour would pass for it. */
export function listItems({ topDay, days, hasOlder, opened }: DiaryPage, startDay: Day | null): ListItem[] {
  const items = days
    .map((day) => dayItems(day, opened))
    .reverse()
    .flat();
  if (startDay !== null && startDay <= (topDay ?? Infinity)) {
    const place = items.findIndex(({ day }) => day <= startDay);
    const day = startDay;
    if (place >= 0 ? items[place]!.day < day : !hasOlder) {
      items.splice(
        place >= 0 ? place : items.length,
        0,
        { kind: 'day', key: `day ${day}`, day, totals: null },
        { kind: 'nothing', key: `nothing ${day}`, day },
      );
    }
  }
  return topDay === null ? [{ kind: 'summary', key: 'summary', day: Infinity }, ...items] : items;
}
