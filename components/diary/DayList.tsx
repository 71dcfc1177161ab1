import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import type { Day } from '@/lib/domain/time';
import { useToday } from '@/lib/hooks/core/now';
import { Text } from '../ui/Text';
import { useRowTools } from './RowsArea';

interface Item {
  key: string;
  kind: string;
}

const keyOf = ({ key }: Item): string => key;
const kindOf = ({ kind }: Item): string => kind;

/** FlashList otherwise fills its first screen two rows at a time, with a layout after each pair. */
const FIRST_BATCH = { initialDrawBatchSize: 12 };

/** Rows under day headers, which are the items of the kind `day` and stick to the top. */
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

interface HeaderProps {
  day: Day;
  /** The copy that sticks to the top, which a screen reader should not meet twice. */
  isStuck?: boolean;
  children: ReactNode;
}

export function DayHeader({ day, isStuck, children }: HeaderProps): ReactElement {
  const { format } = useRowTools();
  const today = useToday();
  return (
    <View
      aria-hidden={isStuck}
      testID={isStuck ? 'stuck-day' : 'day'}
      className="min-h-[36px] flex-row flex-wrap content-center items-center justify-between gap-x-2 bg-page px-3 py-0.5"
    >
      <Text heading={2} size="small" bold tone="muted" maxScale={1.5} className="tracking-[0.6px] uppercase">
        {format.dayName(day, today)}
      </Text>
      {children}
    </View>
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
