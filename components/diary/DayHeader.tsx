import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Day } from '@/lib/domain/time';
import { useToday } from '@/lib/hooks/core/now';
import { Text } from '../ui/Text';
import { useRowTools } from './rowTools';

interface Props {
  day: Day;
  /** The copy that sticks to the top, which a screen reader should not meet twice. */
  isCopy?: boolean;
  children: ReactNode;
}

export function DayHeader({ day, isCopy, children }: Props): ReactElement {
  const { format } = useRowTools();
  const today = useToday();
  return (
    <View
      aria-hidden={isCopy}
      testID={isCopy ? 'stuck-day' : 'day'}
      className="min-h-[36px] flex-row flex-wrap content-center items-center justify-between gap-x-2 bg-page px-3 py-0.5"
    >
      <Text heading={2} size="small" bold tone="muted" maxScale={1.5} className="tracking-[0.6px] uppercase">
        {format.dayName(day, today)}
      </Text>
      {children}
    </View>
  );
}
