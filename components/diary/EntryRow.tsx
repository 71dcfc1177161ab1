import { type ReactElement, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { entryWords, joinWords } from '@/lib/domain/diary/words';
import type { Entry } from '@/lib/domain/entry';
import { Pressable } from '../ui/Pressable';
import { EntryCells } from './EntryCells';
import { useRowTools } from './rowTools';
import { SwipeContext } from './SwipeArea';
import { SwipeCover } from './SwipeCover';

const CELLS = 'min-h-control flex-1 flex-row flex-wrap content-center items-center gap-x-2 px-3 py-[9px]';

interface Props {
  entry: Entry;
  /** In search results: what to highlight. */
  terms?: string[];
  /** Names the insulin without its amount. */
  hidesDose?: boolean;
  /** A button at the row's end. */
  children?: ReactNode;
}

export function EntryRow({ entry, terms, hidesDose, children }: Props): ReactElement {
  const tools = useRowTools();
  const { format, edit, remove, actions } = tools;
  const { swipedId, offset, touch } = use(SwipeContext)!;
  const isSwiped = swipedId === entry.id;
  const all = entryWords(entry, tools);
  const words = hidesDose ? { ...all, insulin: all.medication } : all;
  const { glucose, range, context, carbs, insulin } = words;
  const cells = <EntryCells entry={entry} words={words} terms={terms} />;

  return (
    <View className="flex-row web:touch-pan-y" onStartShouldSetResponderCapture={() => touch(entry)}>
      <Pressable
        role="button"
        testID="entry"
        aria-label={joinWords(
          [format.time(entry), glucose, range, context, carbs, insulin, entry.note],
          ', ',
        )}
        accessibilityActions={actions}
        onAccessibilityAction={({ nativeEvent }) =>
          (nativeEvent.actionName === 'delete' ? remove : edit)(entry)
        }
        // A swipe with a mouse ends in a click as well.
        onPress={() => isSwiped || edit(entry)}
        className={`${CELLS} active:opacity-60`}
      >
        {cells}
      </Pressable>
      {children}
      {isSwiped && (
        <SwipeCover offset={offset}>
          <View className={`${CELLS} bg-card`}>{cells}</View>
        </SwipeCover>
      )}
    </View>
  );
}
