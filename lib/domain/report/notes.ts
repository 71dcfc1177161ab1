import { extent, groups, sort } from 'd3-array';
import { daysName } from '../charts/wording';
import type { DiaryNote } from '../diaryNote';
import { lineKey, linesOf } from '../note';
import { REPEATED_DAYS } from '../review/logbook';
import { dayOf } from '../time';
import { type Block, heading, paragraph } from './blocks';
import type { Report } from './report';
import { tableOf } from './table';
import { dayAndTimeOf, moreInLogbook } from './wording';

const MAX_REPEATED_LINES = 15;
const MAX_OTHER_NOTES = 20;
/** The logbook leaves out a line that was logged on this many days, such as a daily tablet. */
const ROUTINE_DAYS = 7;

type RepeatedLine = { key: string; text: string; days: number[] };

/** The most frequent first. Entries' notes count too, but a line that only ever describes a meal is left out. */
function repeatedLines({ review, entries }: Report): RepeatedLine[] {
  const uses = [...review.notes, ...entries].flatMap((row) => {
    const isMeal = 'carbsGrams' in row && row.carbsGrams !== null;
    return linesOf(row.note).map((text) => ({ text, day: dayOf(row), isMeal }));
  });
  const lines = groups(uses, ({ text }) => lineKey(text))
    .filter(([, own]) => own.some(({ isMeal }) => !isMeal))
    .map(([key, own]) => ({ key, text: own[0]!.text, days: [...new Set(own.map(({ day }) => day))] }));
  return sort(lines, ({ days }) => -days.length)
    .filter(({ days }) => days.length >= REPEATED_DAYS)
    .slice(0, MAX_REPEATED_LINES);
}

/** The notes without these lines. A note that has no other line is left out. */
function withoutLines(notes: DiaryNote[], lines: RepeatedLine[]): DiaryNote[] {
  const keys = new Set(lines.map(({ key }) => key));
  return notes.flatMap((note) => {
    const rest = linesOf(note.note).filter((line) => !keys.has(lineKey(line)));
    return rest.length > 0 ? { ...note, note: rest.join('\n') } : [];
  });
}

export function notesForLogbook(report: Report): DiaryNote[] {
  const routine = repeatedLines(report).filter(({ days }) => days.length >= ROUTINE_DAYS);
  return withoutLines(report.review.notes, routine);
}

/** Each repeated line once, then the newest of the other diary notes. */
export function notesSection(report: Report): Block[] {
  const { t, format, review, width } = report;
  const repeated = repeatedLines(report);
  const others = withoutLines(review.notes, repeated).reverse();
  if (repeated.length + others.length === 0) return [];
  const table = tableOf(width, [
    [t('report.when'), 2],
    [t('common.note'), 4],
  ]);
  const more = others.length - MAX_OTHER_NOTES;
  return [
    heading(t('report.notes'), width),
    table.head,
    ...repeated.flatMap(({ text, days }) => {
      const [firstDay = 0, lastDay = 0] = extent(days);
      const dates = daysName(format, { firstDay, lastDay });
      return table.textRows([t('report.onDays', { count: days.length, dates })], text);
    }),
    ...others
      .slice(0, MAX_OTHER_NOTES)
      .flatMap((note) => table.textRows([dayAndTimeOf(report, note)], note.note)),
    ...(more > 0 ? [paragraph(moreInLogbook(report, more), width, 'aside')] : []),
  ];
}
