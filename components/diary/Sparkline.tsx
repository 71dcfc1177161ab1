import type { ReactElement } from 'react';
import { View } from 'react-native';
import { lastDayOf } from '@/lib/domain/diary/sparkline';
import { useRecentReadings } from '@/lib/hooks/diary/summary';
import { useNow } from '@/lib/hooks/core/now';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';
import { useRowTools } from './rowTools';
import { SmallTrace } from './SmallTrace';

/** The page's margins and the card's padding. */
const INSETS = 60;

export function Sparkline(): ReactElement | null {
  const { t, format, width } = useRowTools();
  const nowMs = useNow(({ atMs }) => atMs);
  const { data, isError } = useRecentReadings();
  if (isError) return <Problem text={t('common.notLoaded')} />;
  if (!data) return null;

  const { series, span } = lastDayOf(data, nowMs);
  if (series.mgdl.length === 0) {
    return (
      <Text size="small" tone="muted">
        {t('diary.sparkline.empty')}
      </Text>
    );
  }
  const spoken = t('diary.sparkline.spoken', {
    count: series.mgdl.length,
    lowest: format.glucose(Math.min(...series.mgdl)),
    highest: format.glucoseWithUnit(Math.max(...series.mgdl)),
  });
  return (
    <View accessible role="img" aria-label={spoken} className="gap-0.5">
      <SmallTrace series={series} span={span} width={width - INSETS} height={56} />
      <View className="flex-row flex-wrap justify-between gap-x-1">
        <Text size="small" tone="muted">
          {t('diary.sparkline.start')}
        </Text>
        <Text size="small" tone="muted">
          {t('diary.sparkline.end')}
        </Text>
      </View>
    </View>
  );
}
