import { type DayPart, dayPartOf } from '../dayParts';
import type { EntryOrNote } from '../diaryNote';
import type { Entry } from '../entry';
import type { Day } from '../time';
import { type DiaryDay, partOfDay, type SensorFold } from './day';

/** The days that the list has loaded. */
export interface DiaryPage {
  /** Its newest day, or null when it starts from the top. */
  topDay: Day | null;
  /** Oldest first. */
  days: DiaryDay[];
  hasOlder: boolean;
  /** The `topDay` for loading newer days, and how many rows they add. */
  above: { topDay: Day | null; rows: number } | null;
  /** The readings of each sensor row that is open, oldest first. */
  opened: { day: Day; entries: Entry[] }[];
}

export type ListItem = { key: string; day: Day } & (
  | { kind: 'summary' | 'emptyDiary' | 'nothing' }
  | { kind: 'day'; totals: DiaryDay | null }
  | { kind: 'entry'; entry: EntryOrNote; isFirst: boolean; isLast: boolean }
  | { kind: 'sensor'; sensor: SensorFold; isOpen: boolean; isFirst: boolean }
);

/** `readings` are those of the sensor row, if it is open. */
function dayRows({ day, entries, notes, sensor }: DiaryDay, readings: Entry[] | undefined): ListItem[] {
  const items: ListItem[] = [];
  function addNewestFirst(rows: EntryOrNote[], endsDay: boolean): void {
    for (let index = rows.length - 1; index >= 0; index--) {
      const entry = rows[index]!;
      const [isFirst, isLast] = [items.length === 0, endsDay && index === 0];
      items.push({ kind: 'entry', key: entry.id, day, entry, isFirst, isLast });
    }
  }

  addNewestFirst(
    notes.length > 0 ? [...entries, ...notes].sort((a, b) => a.atMs - b.atMs) : entries,
    !sensor,
  );
  // The sensor comes last, so that opening it never pushes a meal or a dose out of sight.
  if (sensor) {
    items.push({
      kind: 'sensor',
      key: `sensor ${day}`,
      day,
      sensor,
      isOpen: !!readings,
      isFirst: items.length === 0,
    });
    if (readings) addNewestFirst(readings, true);
  }
  return items;
}

function dayItems(day: Day, totals: DiaryDay | null, rows: ListItem[]): ListItem[] {
  const header: ListItem = { kind: 'day', key: `day ${day}`, day, totals };
  return rows.length > 0 ? [header, ...rows] : [header, { kind: 'nothing', key: `nothing ${day}`, day }];
}

/** Newest first. The day that the user jumped to is listed even when empty, so that the day below is not mistaken for it. */
export function listItems({ topDay, days, hasOlder, opened }: DiaryPage, startDay: Day | null): ListItem[] {
  const items = [...days]
    .reverse()
    .flatMap((one) =>
      dayItems(one.day, one, dayRows(one, opened.find(({ day }) => day === one.day)?.entries)),
    );
  if (startDay !== null && startDay <= (topDay ?? Infinity)) {
    const place = items.findIndex(({ day }) => day <= startDay);
    if (place >= 0 ? items[place]!.day < startDay : !hasOlder) {
      items.splice(place >= 0 ? place : items.length, 0, ...dayItems(startDay, null, []));
    }
  }
  if (topDay !== null) return items;
  const summary: ListItem = { kind: 'summary', key: 'summary', day: Infinity };
  return items.length > 0
    ? [summary, ...items]
    : [summary, { kind: 'emptyDiary', key: 'emptyDiary', day: Infinity }];
}

/** A day, with all of its sensor readings. */
export interface WholeDay {
  diaryDay: DiaryDay | undefined;
  readings: Entry[];
}

/** One part of a day. Its header gives no totals, since the whole day's would be mistaken for the part's. */
export function partItems(
  { diaryDay, readings }: WholeDay,
  day: Day,
  part: DayPart,
  isSensorOpen: boolean,
): ListItem[] {
  const folded = readings.filter((reading) => dayPartOf(reading) === part);
  const rows = diaryDay ? dayRows(partOfDay(diaryDay, part, folded), isSensorOpen ? folded : undefined) : [];
  return dayItems(day, null, rows);
}
