import { group, sort } from 'd3-array';
import { glucoseSpan } from '../charts/wording';
import { entryWords, joinWords } from '../diary/words';
import type { DiaryNote } from '../diaryNote';
import type { Entry } from '../entry';
import { isLow } from '../glucose';
import { type Low, lowsContinuedOn } from '../lows';
import { dayRuns, readingAt, type ReadingSeries, seriesFrom, seriesOfRuns } from '../readings';
import { lastedMs, lowCount, lowTimes } from '../review/lows';
import { valueStatistics } from '../statistics';
import { type Day, dayOf } from '../time';
import { type Block, heading, piecesOf, TYPE } from './blocks';
import { notesForLogbook } from './notes';
import type { Report } from './report';
import { type Cell, type Table, tableOf } from './table';
import { lineCount } from './text';
import { dayAndTimeOf, dayWithPart, meanAndShare, timeOf } from './wording';

const COLUMNS = 6;
/** A longer note goes beneath its entry, across the page, where it takes far fewer lines. */
const MAX_LINES_BESIDE = 2;
const LOW = { isBold: true, className: 'low' };

function entryRows(entry: Entry, table: Table, report: Report): Block[] {
  const { format } = report;
  const { glucoseMgdl, note } = entry;
  const { range, context, carbs, insulin } = entryWords(entry, report);
  const reading = glucoseMgdl === null ? '' : `${format.glucose(glucoseMgdl)} · ${range}`;
  const wasLow = glucoseMgdl !== null && isLow(glucoseMgdl);
  const glucose = wasLow ? { text: reading, ...LOW } : reading;
  const cells: Cell[] = [timeOf(report, entry), glucose, context, carbs, insulin];
  const room = table.roomAt(COLUMNS - 1);
  if (lineCount(note, { ...TYPE.body, width: room }) <= MAX_LINES_BESIDE) {
    return [table.row([...cells, note && piecesOf(note, room).join('')])];
  }
  return [{ ...table.row([...cells, ''], 'open'), keepsWithNext: true }, ...table.textRows([''], note)];
}

function sensorText(series: ReadingSeries, report: Report): string {
  const { t, format } = report;
  const statistics = valueStatistics(series.mgdl, format.glucoseUnit)!;
  return t('report.sensorDay', {
    count: statistics.count,
    from: format.time(readingAt(series, 0)),
    to: timeOf(report, readingAt(series, statistics.count - 1)),
    span: glucoseSpan(format, statistics.minMgdl, statistics.maxMgdl),
    ...meanAndShare(report, statistics),
  });
}

/** Every entry, diary note and low, by day. A sensor day's readings are one line. */
export function logbook(report: Report): Block[] {
  const { t, format, review, width } = report;
  const table = tableOf(width, [
    [t('charts.time'), 62],
    [`${t('common.glucose')}, ${format.glucoseUnitName}`, 140],
    [t('report.context'), 88],
    [t('common.carbs'), 70],
    [t('common.insulin'), 180],
    [t('common.note'), 163],
  ]);
  const sensor = seriesFrom(review.allReadings, 'sensor');
  const sensorRuns = dayRuns(sensor);
  const entries = group(report.entries, dayOf);
  const notes = group(notesForLogbook(report), dayOf);
  const lows = group(review.lows, ({ day }) => day);
  const overMidnight = review.lows.filter((low) => dayOf(low.end) > low.day);
  const days = [...new Set([...review.dayKinds.keys(), ...entries.keys(), ...notes.keys()])];
  if (days.length === 0) return [];

  const acrossRow = (time: string, text: string, look = {}): Block =>
    table.row([time, { text, span: COLUMNS - 1, ...look }]);
  const noteRows = (note: DiaryNote): Block[] =>
    table.textRows([timeOf(report, note), t('diary.note')], note.note);

  function continuedRow({ start, end }: Low): Block {
    const text = t('report.lowContinued', { start: dayAndTimeOf(report, start), end: timeOf(report, end) });
    return acrossRow('', text, { className: 'low' });
  }

  function lowRow(low: Low): Block {
    const words = { times: lowTimes(report, low, report.timeZone), glucose: format.glucose(low.lowest.mgdl) };
    return acrossRow(timeOf(report, low.start), t('review.timeline.low', words), LOW);
  }

  function dayRows(day: Day): Block[] {
    const isSensorDay = review.dayKinds.get(day) === 'sensor';
    const ownLows = lows.get(day) ?? [];
    // A meter's single low reading already has its entry's row.
    const listedLows = ownLows.filter((low) => isSensorDay || lastedMs(low) > 0);
    const items = [
      ...listedLows.map((low) => ({ at: low.start, rows: [lowRow(low)] })),
      ...(entries.get(day) ?? []).map((entry) => ({ at: entry, rows: entryRows(entry, table, report) })),
      ...(notes.get(day) ?? []).map((note) => ({ at: note, rows: noteRows(note) })),
    ];
    const runs = isSensorDay && sensorRuns.get(day);
    const summary = runs && sensorText(seriesOfRuns(sensor, runs), report);
    const rows = [
      ...(summary ? [acrossRow('', summary, { className: 'muted' })] : []),
      ...review.continuedLows.filter((low) => low.day <= day && dayOf(low.end) >= day).map(continuedRow),
      ...lowsContinuedOn(overMidnight, day).map(continuedRow),
      ...sort(items, ({ at }) => at.atMs).flatMap((item) => item.rows),
    ];

    const name = dayWithPart(report, day, 'full');
    const dayHead = (text: string): Block => table.row([{ text, isBold: true, span: COLUMNS }], 'shaded');
    const count = ownLows.length > 0 && lowCount(report, ownLows.length);
    const repeats = [table.head, dayHead(t('report.continued', { day: name }))];
    const head = { ...dayHead(joinWords([name, count])), keepsWithNext: true };
    return [head, ...rows.map((row) => ({ ...row, repeats }))];
  }

  return [heading(t('report.logbook'), width), table.head, ...days.sort((a, b) => a - b).flatMap(dayRows)];
}
