import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isStale, type Summary } from '@/lib/domain/diary/latest';
import { ageWords, changeWords, entryWords, joinWords } from '@/lib/domain/diary/words';
import { readingAt, type ReadingSeries } from '@/lib/domain/readings';
import { DAY_MS, dayOf } from '@/lib/domain/time';
import { useNow } from '@/lib/hooks/core/now';
import { showTimeline } from '@/lib/hooks/review/navigation';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { RangePill } from '../ui/RangePill';
import { Text } from '../ui/Text';
import { useRowTools } from './RowsArea';
import { CARD_INSETS, SmallTrace } from './SmallTrace';

const ARROW_TURNS = { up: '-45deg', flat: '0deg', down: '45deg' };

function LatestReading({ readings }: { readings: Summary['latest'] }): ReactElement {
  const tools = useRowTools();
  const { t, format, edit, isLargeText } = tools;
  const nowMs = useNow(({ atMs }) => atMs);
  const latest = readings[0]!;
  const words = entryWords(latest, tools);
  const range = format.range(latest.glucoseMgdl);
  const stale = isStale(latest, nowMs);
  const when = [stale && t('diary.hero.stale'), ageWords(latest, nowMs, format), words.context];
  const change = changeWords(readings, tools);
  const warning = range === 'veryLow' && !stale && t('diary.hero.veryLow');
  const pill = <RangePill range={range} status={words.range} compact={isLargeText} />;

  return (
    <Pressable
      role="button"
      testID="hero"
      aria-label={joinWords(
        [t('diary.hero.latest'), words.glucose, words.spokenRange, ...when, change.spoken, warning],
        ', ',
      )}
      onPress={() => edit(latest)}
      className="active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-1 gap-y-0.5">
        <Text size="small" tone={stale ? 'ink' : 'muted'} bold={stale} className="shrink">
          {joinWords(when)}
        </Text>
        {!isLargeText && pill}
      </View>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-1">
        <View
          className={`max-w-full flex-row flex-wrap items-baseline gap-x-1 ${isLargeText ? 'w-full' : ''}`}
        >
          <Text size="giant" bold figures maxScale={1.4} tone={stale ? 'muted' : range}>
            {format.glucose(latest.glucoseMgdl)}
          </Text>
          <Text tone="muted">{format.glucoseUnitName}</Text>
        </View>
        {isLargeText && pill}
        <View className="max-w-full flex-row items-baseline">
          {change.arrow && (
            <View className="self-center" style={{ transform: [{ rotate: ARROW_TURNS[change.arrow] }] }}>
              <Icon name="arrow-forward" tone={stale ? 'muted' : 'ink'} />
            </View>
          )}
          <Text size="title" bold figures maxScale={1.4} tone={stale ? 'muted' : 'ink'}>
            {change.amount}
          </Text>
          {change.time !== '' && (
            <Text size="small" tone="muted" className="shrink">
              {` ${change.time}`}
            </Text>
          )}
        </View>
      </View>
      {warning && (
        <View className="mt-1 rounded-sm bg-very-low-tint p-2">
          <Text bold tone="veryLow" maxScale={1.75}>
            {warning}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** It opens the timeline of its last reading's day. */
function Sparkline({ series }: { series: ReadingSeries }): ReactElement {
  const { t, format, width, isLargeText } = useRowTools();
  const nowMs = useNow(({ atMs }) => atMs);
  const count = series.mgdl.length;
  if (count === 0) {
    return (
      <Text size="small" tone="muted">
        {t('diary.sparkline.empty')}
      </Text>
    );
  }
  const spoken = t('diary.sparkline.spoken', {
    count,
    lowest: format.glucose(Math.min(...series.mgdl)),
    highest: format.glucoseWithUnit(Math.max(...series.mgdl)),
  });
  const last = readingAt(series, count - 1);
  // A reading may be a few minutes ahead of the clock.
  const span = { fromMs: nowMs - DAY_MS, toMs: Math.max(nowMs, last.atMs) };
  return (
    <Pressable
      role="button"
      testID="sparkline"
      aria-label={`${spoken}. ${t('diary.timeline')}`}
      onPress={() => showTimeline(dayOf(last))}
      className="flex-row flex-wrap justify-between gap-y-0.5 active:opacity-60"
    >
      <SmallTrace series={series} span={span} width={width - CARD_INSETS} height={isLargeText ? 44 : 56} />
      {!isLargeText &&
        (['start', 'end'] as const).map((end) => (
          <Text key={end} size="small" tone="muted">
            {t(`diary.sparkline.${end}`)}
          </Text>
        ))}
    </Pressable>
  );
}

export function Hero({
  readings,
  series,
}: {
  readings: Summary['latest'];
  series: ReadingSeries;
}): ReactElement {
  const { t } = useRowTools();
  return readings.length > 0 ? (
    <Card flush className="gap-1 px-3 py-2">
      <LatestReading readings={readings} />
      <Sparkline series={series} />
    </Card>
  ) : (
    <Card testID="hero" className="items-center py-5">
      <Icon name="water-outline" size={40} />
      <Text size="lead" bold className="text-center">
        {t('diary.noReadings')}
      </Text>
    </Card>
  );
}
