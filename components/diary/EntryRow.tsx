import { useRecyclingState } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { textParts } from '@/lib/domain/diary/highlight';
import { type EntryWords, entryWords, joinWords } from '@/lib/domain/diary/words';
import type { Entry } from '@/lib/domain/entry';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import type { TextSize } from '../ui/typeScale';
import { CardRow, type Place } from './DayList';
import { useRowTools } from './RowsArea';
import { SwipeContext, SwipeCover } from './Swipe';

const CELLS = 'min-h-control flex-row flex-wrap content-center items-center gap-x-2 px-3 py-[9px]';
const NOTE_LINES = 3;
const RESULT_BUTTON_WIDTH = 32;

/** Sets off tags and search matches. `size` is that of the Text which this goes into. */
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
  entry: Entry;
  /** In search results: what to highlight. The note then shows whole, so no match is hidden. */
  terms?: string[];
  /** Names the insulin without its amount. */
  hidesDose?: boolean;
  /** In search results: a button at the row's end, and what goes under the row. */
  children?: ReactNode;
}

/** The time, the glucose with its range, and the details. */
function Cells({
  entry,
  words,
  terms,
}: Pick<Props, 'entry' | 'terms'> & { words: EntryWords }): ReactElement {
  const { format, columns, spareWidth } = useRowTools();
  const isStacked = spareWidth < (terms ? RESULT_BUTTON_WIDTH : 0);
  const { glucoseMgdl, note } = entry;
  const range = glucoseMgdl === null ? undefined : format.range(glucoseMgdl);
  const amounts = joinWords([words.carbs, words.insulin]);
  const context = amounts ? words.context : '';

  return (
    <>
      <Text size="small" tone="muted" figures style={{ minWidth: columns.time }}>
        {format.time(entry)}
      </Text>
      {glucoseMgdl !== null && (
        <View
          className={isStacked ? 'max-w-full flex-row flex-wrap items-baseline gap-x-1' : ''}
          style={isStacked ? undefined : { width: columns.glucose }}
        >
          <Text size="lead" bold figures tone={range}>
            {format.glucose(glucoseMgdl)}
          </Text>
          <Text size="small" tone={range}>
            {words.range}
          </Text>
        </View>
      )}
      <View className={isStacked ? 'w-full' : 'flex-1'}>
        {amounts || words.context ? (
          <Text>{amounts ? marked(amounts, 'body', terms) : words.context}</Text>
        ) : null}
        {context || note ? (
          <Text size="small" tone="muted" numberOfLines={terms ? undefined : NOTE_LINES}>
            {context && note ? `${context} · ` : context}
            {marked(note, 'small', terms)}
          </Text>
        ) : null}
      </View>
    </>
  );
}

export function EntryRow({ entry, isFirst, isLast, terms, hidesDose, children }: Props): ReactElement {
  const tools = useRowTools();
  const { onTouch } = use(SwipeContext)!;
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [entry.id]);
  const row = { setIsSwiped, edit: () => tools.edit(entry), remove: () => tools.remove(entry) };
  const all = entryWords(entry, tools);
  const words = hidesDose ? { ...all, insulin: all.medication } : all;
  const { glucose, range, context, carbs, insulin } = words;
  const cells = <Cells entry={entry} words={words} terms={terms} />;
  const layout = `${CELLS} ${terms ? 'pr-[50px]' : ''}`;

  return (
    <CardRow isFirst={isFirst} isLast={isLast} onStartShouldSetResponderCapture={() => onTouch(row)}>
      <Pressable
        role="button"
        testID="entry"
        aria-label={joinWords(
          [tools.format.time(entry), glucose, range, context, carbs, insulin, entry.note],
          ', ',
        )}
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
