import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isStale } from '@/lib/domain/diary/latest';
import type { Summary } from '@/lib/domain/diary/summary';
import { changeWords, entryWords, joinWords, loggedWhen } from '@/lib/domain/diary/words';
import { useNow } from '@/lib/hooks/core/now';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { RangePill } from '../ui/RangePill';
import { Caption, Text } from '../ui/Text';
import { History, Sparkline } from './HeroChart';
import { useRowTools } from './RowsArea';

const ARROW_TURNS = { up: '-45deg', flat: '0deg', down: '45deg' };

function LatestReading({ readings }: { readings: Summary['latest'] }): ReactElement {
  const tools = useRowTools();
  const { t, format, today, timeZone, edit, isLargeText, isTight } = tools;
  const nowMs = useNow(({ atMs }) => atMs);
  const latest = readings[0]!;
  const words = entryWords(latest, tools);
  const range = format.range(latest.glucoseMgdl);
  const stale = isStale(latest, nowMs);
  const when = [
    stale ? loggedWhen(format, latest, today, timeZone) : format.age(latest.atMs, nowMs),
    words.context,
  ];
  const target = format.yourTarget(latest.context);
  const change = changeWords(readings, tools);
  const warning = range === 'veryLow' && !stale && t('diary.hero.veryLow');
  const pill = <RangePill range={range} status={words.range} compact={isTight} />;
  const targetText = target && <Caption maxScale={1.5}>{target}</Caption>;

  return (
    <Pressable
      role="button"
      testID="hero"
      aria-label={joinWords(
        [t('diary.hero.latest'), words.glucose, words.spokenRange, ...when, target, change.spoken, warning],
        ', ',
      )}
      onPress={() => edit(latest)}
      className="active:opacity-60"
    >
      <View className="flex-row items-center justify-between gap-x-1">
        <Caption className="shrink">{joinWords(when)}</Caption>
        {!isLargeText && pill}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-1">
        <View
          className={`max-w-full flex-row flex-wrap items-baseline gap-x-1 ${isLargeText ? 'w-full' : ''}`}
        >
          <Text size="giant" bold figures maxScale={1.4} tone={stale ? 'muted' : range}>
            {format.glucose(latest.glucoseMgdl)}
          </Text>
          <Text tone="muted">{format.glucoseUnitName}</Text>
        </View>
        {isLargeText && pill}
        <View className={`max-w-full items-end ${isLargeText ? '' : 'grow'}`}>
          {!isTight && targetText}
          <View className="max-w-full flex-row items-baseline">
            {change.arrow && (
              <View className="self-center" style={{ transform: [{ rotate: ARROW_TURNS[change.arrow] }] }}>
                <Icon name="arrow-forward" tone={stale ? 'muted' : 'ink'} />
              </View>
            )}
            <Text size="title" bold figures maxScale={1.4} tone={stale ? 'muted' : 'ink'}>
              {change.amount}
            </Text>
            {change.time !== '' && <Caption className="shrink">{` ${change.time}`}</Caption>}
          </View>
        </View>
      </View>
      {isTight && targetText}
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

export function Hero({ latest, last24Hours, history }: Omit<Summary, 'today' | 'amounts'>): ReactElement {
  const { t, format } = useRowTools();
  return latest.length > 0 ? (
    <Card flush className="gap-1 px-3 py-2">
      <LatestReading readings={latest} />
      {history ? (
        <History history={history} />
      ) : (
        <Sparkline series={last24Hours} namesBand={format.yourTarget(latest[0]!.context) !== null} />
      )}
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
