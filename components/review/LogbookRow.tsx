import { type ReactElement } from 'react';
import { View } from 'react-native';
import type { DayPart } from '@/lib/domain/dayParts';
import type { DiaryNote } from '@/lib/domain/diaryNote';
import type { Wording } from '@/lib/domain/format';
import type { GlucoseRange } from '@/lib/domain/glucose';
import { INSULIN_KINDS } from '@/lib/domain/medication';
import type { Logbook, LogbookCell, LogbookRow } from '@/lib/domain/review/logbook';
import { cellText, type CellValue, cellValues, repeatedLinesText } from '@/lib/domain/review/logbookWords';
import { excerpt, withOffset } from '@/lib/domain/review/logged';
import { AMOUNT_SIGNS } from '@/lib/domain/review/smallTrace';
import type { Day } from '@/lib/domain/time';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';

/** What every row needs, gathered once for the list so that a cell has no subscriptions. */
export interface LogbookTools extends Wording {
  logbook: Logbook;
  partNames: Record<DayPart, string>;
  today: Day;
  timeZone: string;
  /** The width of the grid's first column. */
  dayWidth: number;
  openCell(cell: LogbookCell): void;
  openNote(note: DiaryNote): void;
}

interface RowProps {
  day: Day;
  tools: LogbookTools;
}

/** Highs are outlined and lows are filled, because an arrow would pass for a trend. */
const MARKS: Record<GlucoseRange, string> = {
  veryLow: 'overflow-hidden rounded-[6px] bg-very-low px-[3px]',
  low: 'overflow-hidden rounded-[6px] bg-low px-[3px]',
  inRange: '',
  high: '-my-px overflow-hidden rounded-[6px] border border-high-mark bg-high-tint px-[2px]',
  veryHigh: '-my-px overflow-hidden rounded-[6px] border border-very-high-mark bg-very-high-tint px-[2px]',
};

export function MarkedValue({ text, range }: Pick<CellValue, 'text' | 'range'>): ReactElement {
  const isFilled = range === 'low' || range === 'veryLow';
  return (
    <Text size="small" bold tone={isFilled ? 'page' : range} className={MARKS[range]}>
      {text}
    </Text>
  );
}

/** Readings, then carbs and doses, then the readings after the meal. */
function cellContents(cell: LogbookCell, { t, format }: Wording, isGrid: boolean): ReactElement {
  const values = cellValues(format, cell);
  const marked = (isAfterMeal: boolean): ReactElement[] =>
    values
      .filter((value) => value.isAfterMeal === isAfterMeal)
      .map(({ text, range, miss }, index) =>
        miss ? (
          <View key={index} className={isGrid ? 'items-center' : 'max-w-full flex-row flex-wrap gap-x-1'}>
            <MarkedValue text={text} range={range} />
            <Text size="small" bold className={isGrid ? '-mt-0.5' : ''}>
              {t(isGrid ? `review.logbook.miss.${miss}` : `charts.target.${miss}`)}
            </Text>
          </View>
        ) : (
          <MarkedValue key={index} text={text} range={range} />
        ),
      );
  const after = marked(true);
  const doses = INSULIN_KINDS.filter((kind) => cell[kind] !== null).map((kind) => (
    <Text key={kind} size="small" tone={kind} className="max-w-full">
      {isGrid
        ? AMOUNT_SIGNS[kind] + format.number(cell[kind]!)
        : `${t(`common.kind.${kind}`)} ${format.dose(cell[kind]!)}`}
    </Text>
  ));
  return (
    <>
      {marked(false)}
      {cell.carbs !== null && (
        <Text size="small" tone="carbs">
          {format.carbsWithUnit(cell.carbs)}
        </Text>
      )}
      {isGrid && doses.length > 1 ? (
        <View className="max-w-full flex-row flex-wrap justify-center gap-x-[2px]">{doses}</View>
      ) : (
        doses
      )}
      {after.length > 0 && <Caption>{t('review.logbook.after')}</Caption>}
      {after}
    </>
  );
}

function cellLabel(cell: LogbookCell, date: string, tools: LogbookTools): string {
  const when = `${date}, ${tools.partNames[cell.part]}`;
  return cell.state === 'filled'
    ? `${when}. ${cellText(tools, cell)}`
    : tools.t('review.logbook.add', { when });
}

/** A row for each note, after one quiet line for all the repeated ones. */
function noteRows({ notes, repeatedLines }: LogbookRow, date: string, tools: LogbookTools): ReactElement {
  const { t, format, timeZone, openNote } = tools;
  const repeated = repeatedLinesText(repeatedLines);
  return (
    <>
      {repeated !== '' && (
        <Text testID="logbook-repeated" size="small" tone="muted" className="px-3 pb-1">
          {repeated}
        </Text>
      )}
      {notes.map((note) => {
        const text = `${withOffset(format.time(note), note, timeZone)} · ${excerpt(note.note)}`;
        return (
          <Pressable
            key={note.id}
            role="button"
            testID="logbook-note"
            aria-label={`${date}. ${t('review.diaryNote')}, ${text}`}
            onPress={() => openNote(note)}
            className="mx-1 mb-0.5 min-h-tap flex-row items-center gap-1 rounded-sm bg-well px-2 py-0.5 active:opacity-70"
          >
            <Icon name="document-text-outline" tone="muted" size={18} />
            <Text size="small" className="flex-1">
              {text}
            </Text>
          </Pressable>
        );
      })}
    </>
  );
}

const GRID_CELL = 'min-h-[48px] flex-1 basis-0 items-center gap-[2px] py-1';

/** A day across the grid. */
export function GridRow({ day, tools }: RowProps): ReactElement {
  const { format, logbook, today, dayWidth, openCell } = tools;
  const row = logbook.rowOf(day);
  const date = format.dayName(day, today);
  return (
    <View testID="logbook-day" className="border-b border-divider bg-card">
      <View className="flex-row">
        <Text aria-hidden size="small" tone="muted" className="pt-1 text-center" style={{ width: dayWidth }}>
          {`${format.date(day, 'weekday')}\n${format.date(day, 'dayMonth')}`}
        </Text>
        {row.cells.map((cell) =>
          cell.state === 'outside' ? (
            <View key={cell.part} className={GRID_CELL} />
          ) : (
            <Pressable
              key={cell.part}
              role="button"
              aria-label={cellLabel(cell, date, tools)}
              onPress={() => openCell(cell)}
              className={`${GRID_CELL} active:bg-well ${cell.state === 'empty' ? 'justify-center' : ''}`}
            >
              {cell.state === 'filled' ? (
                cellContents(cell, tools, true)
              ) : (
                <Icon name="add" tone="muted" size={14} />
              )}
            </Pressable>
          ),
        )}
      </View>
      {noteRows(row, date, tools)}
    </View>
  );
}

/** A day as a card of its own, for text too large for the grid. */
export function ListDay({ day, tools }: RowProps): ReactElement {
  const { format, logbook, today, partNames, openCell } = tools;
  const row = logbook.rowOf(day);
  const date = format.dayName(day, today);
  return (
    <View testID="logbook-day" className="mx-2 mb-2 overflow-hidden rounded-lg bg-card pb-1">
      <Text heading={2} bold className="px-3 pt-2 pb-1">
        {date}
      </Text>
      {row.cells.map(
        (cell) =>
          cell.state !== 'outside' && (
            <Pressable
              key={cell.part}
              role="button"
              aria-label={cellLabel(cell, date, tools)}
              onPress={() => openCell(cell)}
              className="min-h-tap flex-row flex-wrap content-center items-center gap-x-2 gap-y-0.5 border-t border-divider px-3 py-1 active:bg-well"
            >
              <Caption className="grow">{partNames[cell.part]}</Caption>
              {cell.state === 'filled' ? cellContents(cell, tools, false) : <Icon name="add" />}
            </Pressable>
          ),
      )}
      {noteRows(row, date, tools)}
    </View>
  );
}
