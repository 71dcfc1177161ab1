import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';
import { textParts } from '@/lib/domain/diary/highlight';
import { isAhead } from '@/lib/domain/diary/latest';
import { type EntryWords, entryWords, foreignOffset, joinWords } from '@/lib/domain/diary/words';
import { type EntryOrNote, isDiaryNote } from '@/lib/domain/diaryNote';
import { isolate } from '@/lib/domain/format';
import { dayOf } from '@/lib/domain/time';
import { useNow } from '@/lib/hooks/core/now';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import type { TextSize } from '../ui/typeScale';
import { CardRow, type Place } from './DayList';
import { type RowTools, useRowTools } from './RowsArea';
import { SwipeContext, SwipeCover } from './Swipe';

const CELLS = 'min-h-control flex-row flex-wrap content-center items-center gap-x-2 px-3 py-[9px]';
const NOTE_LINES = 3;
const RESULT_BUTTON_WIDTH = 32;

/** Highlights tags and search matches. `size` must be the surrounding Text's. */
function marked(whole: string, size: TextSize, terms: string[] = []): ReactNode {
  return textParts(whole, terms).map(({ text, isTag, isMatch }, index) =>
    isTag || isMatch ? (
      <Text
        key={index}
        testID={isMatch ? 'match' : 'tag'}
        size={size}
        bold
        tone={isMatch ? 'ink' : 'accent'}
        className={isMatch ? 'bg-high-tint' : ''}
      >
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

interface Props extends Place {
  entry: EntryOrNote;
  /** In search results: what to highlight. The note then shows whole, so no match is hidden. */
  terms?: string[];
  /** Names the insulin without its amount. */
  hidesDose?: boolean;
  /** In search results: a button at the row's end, and what goes under the row. */
  children?: ReactNode;
}

interface RowWords extends EntryWords {
  /** "UTC+9", for a time from another zone. */
  offset: string;
  /** "Ahead of the clock", or the date of an entry that another time zone dated tomorrow. */
  remark: string;
}

/** The time, the glucose with its range, and the details. */
function Cells({ entry, words, terms }: Pick<Props, 'entry' | 'terms'> & { words: RowWords }): ReactElement {
  const { format, columns, spareWidth } = useRowTools();
  const isStacked = spareWidth < (terms ? RESULT_BUTTON_WIDTH : 0);
  const isNote = isDiaryNote(entry);
  const mgdl = isNote ? null : entry.glucoseMgdl;
  const range = mgdl === null ? undefined : format.range(mgdl);
  const isMiss = !isNote && mgdl !== null && format.targetMiss(mgdl, entry.context) !== null;
  const amounts = joinWords([words.carbs, words.insulin]);
  const context = amounts ? words.context : '';
  const noteSize = isNote ? 'body' : 'small';

  return (
    <>
      <Caption figures style={{ minWidth: columns.time }}>
        {joinWords([format.time(entry), words.offset], isStacked ? ' ' : '\n')}
      </Caption>
      {mgdl !== null && (
        <View
          className={isStacked ? 'max-w-full flex-row flex-wrap items-baseline gap-x-1' : ''}
          style={isStacked ? undefined : { minWidth: columns.glucose }}
        >
          <Text size="lead" bold figures tone={range}>
            {format.glucose(mgdl)}
          </Text>
          <Text size="small" bold={isMiss} tone={isMiss ? 'ink' : range}>
            {words.range}
          </Text>
        </View>
      )}
      {amounts || words.context || entry.note || words.remark ? (
        <View className={isStacked ? 'w-full' : 'flex-1'}>
          {words.remark !== '' && (
            <Text size="small" bold tone="accent">
              {words.remark}
            </Text>
          )}
          {amounts || words.context ? (
            <Text>{amounts ? marked(amounts, 'body', terms) : words.context}</Text>
          ) : null}
          {context || entry.note ? (
            <Text
              size={noteSize}
              tone={isNote ? 'ink' : 'muted'}
              numberOfLines={terms ? undefined : NOTE_LINES}
            >
              {context && entry.note ? `${context} · ` : context}
              {marked(isolate(entry.note), noteSize, terms)}
            </Text>
          ) : null}
        </View>
      ) : null}
    </>
  );
}

const NO_WORDS: EntryWords = {
  glucose: '',
  range: '',
  spokenRange: '',
  context: '',
  carbs: '',
  medication: '',
  insulin: '',
};

function rowWords(
  entry: EntryOrNote,
  tools: RowTools,
  isAheadOfClock: boolean,
  hidesDose?: boolean,
): RowWords {
  const { t, format, today, timeZone } = tools;
  const words = isDiaryNote(entry) ? NO_WORDS : entryWords(entry, tools);
  const date = dayOf(entry) > today && format.date(dayOf(entry), 'weekdayDayMonth');
  return {
    ...words,
    insulin: hidesDose ? words.medication : words.insulin,
    offset: foreignOffset(entry, timeZone),
    remark: isAheadOfClock ? t('diary.ahead') : date || '',
  };
}

function Row({ entry: latest, isFirst, isLast, terms, hidesDose, children }: Props): ReactElement {
  // Keeps the same object while the values are the same, so that a change of `isFirst` redraws only the card.
  const entry = useShallow((values: EntryOrNote) => values)(latest);
  const tools = useRowTools();
  const { onTouch } = use(SwipeContext)!;
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [entry.id]);
  const isAheadOfClock = useNow(({ atMs }) => isAhead(entry, atMs));
  const row = { setIsSwiped, edit: () => tools.edit(entry), remove: () => tools.remove(entry) };
  const words = rowWords(entry, tools, isAheadOfClock, hidesDose);
  const { offset, remark, glucose, spokenRange, context, carbs, insulin } = words;
  const time = joinWords([tools.format.time(entry), offset], ' ');
  const spoken = joinWords(
    [
      time,
      isDiaryNote(entry) && tools.t('diary.note'),
      remark,
      glucose,
      spokenRange,
      context,
      carbs,
      insulin,
      entry.note,
    ],
    ', ',
  );
  const cells = <Cells entry={entry} words={words} terms={terms} />;
  const layout = `${CELLS} ${terms ? 'pr-[50px]' : ''}`;

  return (
    <CardRow isFirst={isFirst} isLast={isLast} onStartShouldSetResponderCapture={() => onTouch(row)}>
      <Pressable
        role="button"
        testID="entry"
        aria-label={spoken}
        accessibilityActions={tools.actions}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'delete' ? row.remove() : row.edit()
        }
        // A swipe with a mouse ends in a click as well.
        onPress={() => isSwiped || row.edit()}
        className={`${layout} active:opacity-60`}
      >
        {cells}
      </Pressable>
      {children}
      {isSwiped && (
        <SwipeCover>
          <View className="flex-1 bg-card">
            <View className={layout}>{cells}</View>
          </View>
        </SwipeCover>
      )}
    </CardRow>
  );
}

/** A write reads the whole page again, into new objects. Only the rows whose values changed need a render. */
export const EntryRow = memo(
  Row,
  (before, after) => shallow(before.entry, after.entry) && shallow(before, { ...after, entry: before.entry }),
);
