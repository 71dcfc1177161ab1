import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GlucoseRange } from '@/lib/domain/glucose';
import { useFormat } from '@/lib/hooks/core/contexts';
import { usePalette } from './palette';
import { Text } from './Text';

interface Props {
  range: GlucoseRange;
  /** From `format.status`. A word other than the range's name is a missed target, and is drawn outlined. */
  status?: string;
  compact?: boolean;
}

export function RangePill({ range, status, compact }: Props): ReactElement {
  const palette = usePalette();
  const name = useFormat().rangeName(range);
  const isMiss = status !== undefined && status !== name;
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-md border py-[3px] ${compact ? 'px-1.5' : 'px-2'}`}
      style={
        isMiss
          ? { borderColor: palette.ink }
          : { borderColor: 'transparent', backgroundColor: palette.tint[range] }
      }
    >
      {!compact && !isMiss && (
        <View className="size-[10px] rounded-full" style={{ backgroundColor: palette[range] }} />
      )}
      <Text size="small" bold tone={isMiss ? 'ink' : range} className="shrink">
        {status ?? name}
      </Text>
    </View>
  );
}
