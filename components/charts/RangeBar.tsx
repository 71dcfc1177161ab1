import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GLUCOSE_RANGES, type GlucoseRange } from '@/lib/domain/glucose';
import { usePalette } from '../ui/palette';

interface Props {
  counts: Record<GlucoseRange, number>;
  className: string;
}

/** Hidden from screen readers: its parent must give the shares in words. */
export function RangeBar({ counts, className }: Props): ReactElement {
  const { mark } = usePalette();
  return (
    <View aria-hidden className={`flex-row gap-[1.5px] overflow-hidden rounded-full ${className}`}>
      {GLUCOSE_RANGES.map(
        (range) =>
          counts[range] > 0 && (
            <View
              key={range}
              style={{ flexGrow: counts[range], minWidth: 4, backgroundColor: mark[range] }}
            />
          ),
      )}
    </View>
  );
}
