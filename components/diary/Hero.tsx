import type { ReactElement } from 'react';
import { View } from 'react-native';
import { deltaOf, isStale } from '@/lib/domain/diary/latest';
import { entryWords, joinWords } from '@/lib/domain/diary/words';
import type { Entry } from '@/lib/domain/entry';
import { GLUCOSE_DECIMALS } from '@/lib/domain/glucose';
import type { ReadingSeries } from '@/lib/domain/readings';
import { DAY_MS } from '@/lib/domain/time';
import { useNow } from '@/lib/hooks/core/now';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Icon } from '../ui/Icon';
import { RangePill } from '../ui/RangePill';
import { Text } from '../ui/Text';
import { useRowTools } from './RowsArea';
import { SmallTrace } from './SmallTrace';

type ReadingEntry = Entry & { glucoseMgdl: number };

const TRENDS = {
  up: { sign: '+', turn: '-45deg' },
  flat: { sign: '', turn: '0deg' },
  down: { sign: '−', turn: '45deg' },
};

function LatestReading({
  latest,
  previous,
}: {
  latest: ReadingEntry;
  previous?: ReadingEntry;
}): ReactElement {
  const tools = useRowTools();
  const { t, format, edit } = tools;
  const nowMs = useNow(({ atMs }) => atMs);
  const words = entryWords(latest, tools);
  const range = format.range(latest.glucoseMgdl);
  const stale = isStale(latest, nowMs);
  const when = [stale && t('diary.hero.stale'), format.age(latest.atMs, nowMs), words.context];
  const delta = deltaOf(latest, previous, format.glucoseUnit);
  const trend = delta === null ? null : delta > 0 ? 'up' : delta < 0 ? 'down' : 'flat';
  const amount = format.number(Math.abs(delta ?? 0), GLUCOSE_DECIMALS[format.glucoseUnit]);
  const warning = range === 'veryLow' && !stale && t('diary.hero.veryLow');
  const change = t(`diary.hero.${trend ?? 'noDelta'}`, { amount });

  return (
    <Pressable
      role="button"
      testID="hero"
      aria-label={joinWords(
        [t('diary.hero.latest'), words.glucose, words.range, ...when, change, warning],
        ', ',
      )}
      onPress={() => edit(latest)}
      className="active:opacity-60"
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-1 gap-y-0.5">
        <Text size="small" tone={stale ? 'ink' : 'muted'} bold={stale} className="shrink">
          {joinWords(when)}
        </Text>
        <RangePill range={range} />
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <Text size="giant" bold figures maxScale={1.6} tone={stale ? 'muted' : range}>
          {format.glucose(latest.glucoseMgdl)}
        </Text>
        <Text tone="muted" className="grow">
          {format.glucoseUnitName}
        </Text>
        <View className="flex-row items-center gap-0.5 self-end pb-[5px]">
          {trend && (
            <View style={{ transform: [{ rotate: TRENDS[trend].turn }] }}>
              <Icon name="arrow-forward" tone={stale ? 'muted' : 'ink'} />
            </View>
          )}
          <Text size="title" bold figures tone={stale || !trend ? 'muted' : 'ink'}>
            {trend ? TRENDS[trend].sign + amount : '—'}
          </Text>
        </View>
      </View>
      {warning && (
        <View className="mt-1 rounded-sm bg-very-low-tint p-2">
          <Text bold tone="veryLow">
            {warning}
          </Text>
        </View>
      )}
    </Pressable>
  );
}

/** The page's margins and the card's padding. */
const INSETS = 60;

function Sparkline({ series }: { series: ReadingSeries }): ReactElement {
  const { t, format, width } = useRowTools();
  const nowMs = useNow(({ atMs }) => atMs);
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
  // A reading may be a few minutes ahead of the clock.
  const span = { fromMs: nowMs - DAY_MS, toMs: Math.max(nowMs, series.atMs.at(-1)!) };
  return (
    <View accessible role="img" aria-label={spoken} className="flex-row flex-wrap justify-between gap-y-0.5">
      <SmallTrace series={series} span={span} width={width - INSETS} height={56} />
      <Text size="small" tone="muted">
        {t('diary.sparkline.start')}
      </Text>
      <Text size="small" tone="muted">
        {t('diary.sparkline.end')}
      </Text>
    </View>
  );
}

export function Hero({
  readings,
  series,
}: {
  readings: ReadingEntry[];
  series: ReadingSeries;
}): ReactElement {
  const { t } = useRowTools();
  const [latest, previous] = readings;
  return latest ? (
    <Card flush className="gap-1 px-3 py-2">
      <LatestReading latest={latest} previous={previous} />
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
