import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GlucoseRange } from '@/lib/domain/glucose';
import { useFormat } from '@/lib/hooks/core/contexts';
import { usePalette } from './palette';
import { Text } from './Text';

export function RangePill({ range, compact }: { range: GlucoseRange; compact?: boolean }): ReactElement {
  const palette = usePalette();
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-md py-[4px] ${compact ? 'px-1.5' : 'px-2'}`}
      style={{ backgroundColor: palette.tint[range] }}
    >
      {!compact && <View className="size-[10px] rounded-full" style={{ backgroundColor: palette[range] }} />}
      <Text size="small" bold tone={range} className="shrink">
        {useFormat().rangeName(range)}
      </Text>
    </View>
  );
}
