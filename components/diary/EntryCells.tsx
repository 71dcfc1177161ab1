import type { ReactElement } from 'react';
import { View } from 'react-native';
import { type EntryWords, joinWords } from '@/lib/domain/diary/words';
import type { Entry } from '@/lib/domain/entry';
import { Text } from '../ui/Text';
import { MarkedText } from './MarkedText';
import { useRowTools } from './rowTools';

const NO_TERMS: string[] = [];
const NOTE_LINES = 3;
const RESULT_BUTTON_WIDTH = 32;

interface Props {
  entry: Entry;
  words: EntryWords;
  /** In search results: what to highlight. The note then shows whole, so no match is hidden. */
  terms?: string[];
}

/** The time, the glucose with its range, and the details. */
export function EntryCells({ entry, words, terms }: Props): ReactElement {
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
          <Text>
            {amounts ? <MarkedText text={amounts} terms={terms ?? NO_TERMS} size="body" /> : words.context}
          </Text>
        ) : null}
        {context || note ? (
          <Text size="small" tone="muted" numberOfLines={terms ? undefined : NOTE_LINES}>
            {context && note ? `${context} · ` : context}
            <MarkedText text={note} terms={terms ?? NO_TERMS} size="small" />
          </Text>
        ) : null}
      </View>
    </>
  );
}
