import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { joinWords } from '@/lib/domain/diary/words';
import type { Day } from '@/lib/domain/time';
import { showTimeline } from '@/lib/hooks/review/navigation';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import { useRowTools } from './RowsArea';

interface Item {
  key: string;
  kind: string;
}

const keyOf = ({ key }: Item): string => key;
const kindOf = ({ kind }: Item): string => kind;

/** FlashList otherwise fills its first screen two rows at a time, with a layout after each pair. */
const FIRST_BATCH = { initialDrawBatchSize: 12 };

/** A list whose `day` items are sticky headers. */
export function DayList<Listed extends Item>(
  props: FlashListProps<Listed> & { data: Listed[]; ref?: Ref<FlashListRef<Listed>> },
): ReactElement {
  return (
    <FlashList
      keyExtractor={keyOf}
      getItemType={kindOf}
      stickyHeaderIndices={props.data.flatMap(({ kind }, index) => (kind === 'day' ? index : []))}
      drawDistance={150}
      overrideProps={FIRST_BATCH}
      {...props}
    />
  );
}

export function DayName({ children }: { children: string }): ReactElement {
  return (
    <Text heading={2} size="small" bold tone="muted" maxScale={1.5} className="tracking-[0.6px] uppercase">
      {children}
    </Text>
  );
}

interface HeaderProps {
  day: Day;
  /** True for the sticky copy of a header, which screen readers and keyboards skip. */
  isStuck?: boolean;
  totals?: string;
}

/** A tap opens the day's timeline. */
export function DayHeader({ day, isStuck, totals = '' }: HeaderProps): ReactElement {
  const { t, format, today } = useRowTools();
  const name = format.dayName(day, today);
  return (
    <Pressable
      role="button"
      aria-label={joinWords([name, totals, t('diary.timeline')], ', ')}
      aria-hidden={isStuck}
      tabIndex={isStuck ? -1 : undefined}
      testID={isStuck ? 'stuck-day' : 'day'}
      onPress={() => showTimeline(day)}
      className="min-h-tap flex-row flex-wrap content-center items-center justify-between gap-x-2 bg-page py-0.5 pr-[36px] pl-3 active:bg-well"
    >
      <DayName>{name}</DayName>
      {totals !== '' && <Caption maxScale={1.5}>{totals}</Caption>}
      <View className="absolute inset-y-0 right-[15px] justify-center">
        <Icon name="chevron-forward" size={16} />
      </View>
    </Pressable>
  );
}

/** Whether a row is at the top or the foot of its day's card. */
export interface Place {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's part of a day's card. */
export function CardRow({ isFirst, isLast, children, ...view }: Place & ViewProps): ReactElement {
  return (
    <View
      {...view}
      className={`mx-2 overflow-hidden bg-card web:touch-pan-y ${isFirst ? 'rounded-t-lg' : ''} ${isLast ? 'mb-1 rounded-b-lg' : ''}`}
    >
      {/* FlashList lets neighbours overlap by up to a point, which would hide a line on the very edge. */}
      {!isFirst && <View className="absolute inset-x-3 top-px h-px bg-divider" />}
      {children}
    </View>
  );
}
