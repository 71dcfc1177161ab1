import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { type FigureName, keyFigures } from '@/lib/domain/charts/figures';
import type { Review } from '@/lib/domain/charts/review';
import { readingCount } from '@/lib/domain/charts/wording';
import { useWording } from '@/lib/hooks/core/contexts';
import { showLows } from '@/lib/hooks/core/navigation';
import { useTextScale } from '@/lib/platform/textScale';
import { IconButton } from '../ui/Button';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { TYPE_SCALE } from '../ui/typeScale';
import { Explanation } from './Explanation';
import { FigureTile, spokenFigure } from './FigureTile';
import { RangeBreakdown } from './RangeBreakdown';

/** The least width of a tile, in ems. Tiles wrap when there is no room for three. */
const TILE_EMS = { short: 6.2, long: 8.6 };

export function Statistics({ review, width }: { review: Review; width: number }): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const em = TYPE_SCALE.small.fontSize * useTextScale();
  const [explained, setExplained] = useState<FigureName | null>(null);
  const key = keyFigures(review, wording);
  if (!key) {
    return (
      <Card testID="statistics" title={t('charts.notEnough')}>
        <Text tone="muted">
          {t('charts.notEnoughHelp', { readings: readingCount(wording, review.series.mgdl.length) })}
        </Text>
      </Card>
    );
  }

  const { inRange, lows } = key.figures;
  const hasLows = review.lows.length > 0;
  const explains = (name: FigureName): { hint: string; onPress(): void } => ({
    hint: t('charts.explainHint'),
    onPress: () => setExplained(name),
  });
  const room = (size: keyof typeof TILE_EMS): object => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: TILE_EMS[size] * em,
  });

  return (
    <Card testID="statistics">
      <Pressable
        role="button"
        aria-label={spokenFigure(inRange)}
        accessibilityHint={t('charts.explainHint')}
        onPress={() => setExplained('inRange')}
        className="-my-1 min-h-tap flex-row flex-wrap items-baseline gap-x-1 active:opacity-60"
      >
        <Text size="figure" bold tone="inRange" maxScale={1.5}>
          {inRange.value}
        </Text>
        <Text size="small" tone="muted" className="shrink grow">
          {t('charts.ofReadingsInRange')}
        </Text>
        {inRange.before && (
          <Text size="small" tone="muted">
            {inRange.before}
          </Text>
        )}
      </Pressable>
      <RangeBreakdown rows={key.ranges} ems={width / em} />
      <View className="-mx-1 -mb-1 flex-row flex-wrap gap-1">
        {(['mean', 'ea1c', 'cv'] as const).map((name) => (
          <View key={name} style={room('short')}>
            <FigureTile figure={key.figures[name]} {...explains(name)} />
          </View>
        ))}
        <View className="relative" style={room('long')}>
          {hasLows ? (
            <>
              <FigureTile
                figure={lows}
                isLink
                hint={t('charts.lowsHint')}
                onPress={() => showLows(review.span)}
              />
              <IconButton
                icon="information-circle-outline"
                tone="muted"
                label={t('charts.aboutLows')}
                onPress={() => setExplained('lows')}
                className="absolute top-0 right-0"
              />
            </>
          ) : (
            <FigureTile figure={lows} {...explains('lows')} />
          )}
        </View>
        <View style={room('long')}>
          <FigureTile figure={key.figures.readings} {...explains('readings')} />
        </View>
      </View>
      {explained && <Explanation name={explained} onClose={() => setExplained(null)} />}
    </Card>
  );
}
