import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RangeRow } from '@/lib/domain/charts/figures';
import { readingCount } from '@/lib/domain/charts/wording';
import { useWording } from '@/lib/hooks/core/contexts';
import { usePalette } from '../ui/palette';
import { Text } from '../ui/Text';

/** Below this many ems of width, a row takes two lines. */
const ONE_LINE_EMS = 21;

/** The range bar, over the rows that are its table. */
export function RangeBreakdown({ rows, ems }: { rows: RangeRow[]; ems: number }): ReactElement {
  const wording = useWording();
  const { format } = wording;
  const { mark } = usePalette();
  const isOneLine = ems >= ONE_LINE_EMS;
  return (
    <View className="gap-0.5">
      <View aria-hidden className="mb-1 h-[20px] flex-row gap-[2px] overflow-hidden rounded-[8px]">
        {rows.map(
          ({ range, count }) =>
            count > 0 && (
              <View key={range} style={{ flexGrow: count, minWidth: 4, backgroundColor: mark[range] }} />
            ),
        )}
      </View>
      {rows.map((row) => {
        const { range, limits, count } = row;
        const [name, share, readings] = [
          format.rangeName(range),
          format.share(row),
          readingCount(wording, count),
        ];
        return (
          <View
            key={range}
            accessible
            role="group"
            aria-label={`${name}, ${limits} ${format.glucoseUnitName}: ${share}, ${readings}`}
            className="flex-row flex-wrap items-center gap-x-1"
          >
            <View className="size-[10px] rounded-full" style={{ backgroundColor: mark[range] }} />
            <Text size="small" className={isOneLine ? 'w-[36%]' : 'flex-1'}>
              {name}
            </Text>
            {isOneLine && (
              <>
                <Text size="small" tone="muted" className="flex-1">
                  {limits}
                </Text>
                <Text size="small" tone="muted" figures>
                  {format.count(count)}
                </Text>
              </>
            )}
            <Text size="small" bold figures className="min-w-[14%] text-right">
              {share}
            </Text>
            {!isOneLine && (
              <Text size="small" tone="muted" className="w-full pb-0.5">{`${limits} · ${readings}`}</Text>
            )}
          </View>
        );
      })}
    </View>
  );
}
