import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Canvas } from '@/lib/domain/charts/drawing';
import type { PartFigures, Review } from '@/lib/domain/charts/review';
import { BLANK, partHours, partName, readingCount, titleWithSource } from '@/lib/domain/charts/wording';
import { joinWords } from '@/lib/domain/diary/words';
import { rangeShares } from '@/lib/domain/statistics';
import { showDays } from '@/lib/hooks/review/navigation';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import { RangeBar } from './RangeBar';

/** The widths of a row's texts, in ems, so that the bars line up. */
const COLUMN_EMS = { name: 7.7, mean: { mgdl: 2.9, mmol: 3.3 }, lows: 4.8 };
/** With less width than this, in ems, the bar and the lows take a second line. */
const ONE_LINE_EMS = 20;

function PartRow({ figures, canvas }: { figures: PartFigures; canvas: Canvas }): ReactElement {
  const { t, format, width, fontSize } = canvas;
  const { part, statistics, lowCount } = figures;
  const [name, hours] = [partName(canvas, part), partHours(canvas, part)];
  const lows = t('charts.byPart.lows', { count: lowCount });
  const details = statistics
    ? [
        `${t('charts.figure.mean.label')} ${format.glucoseWithUnit(statistics.meanMgdl)}`,
        t('charts.byPart.inLimits', {
          share: format.share(rangeShares(statistics).inRange),
          limits: format.inRangeLimits,
        }),
        readingCount(canvas, statistics.count),
      ]
    : [t('charts.byPart.none')];
  const isOneLine = width / fontSize >= ONE_LINE_EMS;
  const meanWidth = COLUMN_EMS.mean[format.glucoseUnit] * fontSize;
  return (
    <Pressable
      role="button"
      aria-label={joinWords([name, hours, ...details, lows], ', ')}
      accessibilityHint={t('charts.byPart.hint')}
      onPress={() => showDays({ part })}
      className={`min-h-tap flex-row items-center active:opacity-60 ${isOneLine ? '' : 'flex-wrap py-0.5'}`}
    >
      <Text style={{ width: isOneLine ? COLUMN_EMS.name * fontSize : width - meanWidth - 1 }}>
        {`${name}\n`}
        <Caption>{hours}</Caption>
      </Text>
      <Text bold figures className={isOneLine ? '' : 'text-right'} style={{ width: meanWidth }}>
        {statistics ? format.glucose(statistics.meanMgdl) : BLANK}
      </Text>
      {statistics && <RangeBar counts={statistics.rangeWeights} className="h-[12px] min-w-[40px] flex-1" />}
      <Caption className="ml-auto text-right" style={{ minWidth: COLUMN_EMS.lows * fontSize }}>
        {`${lows}\u00a0›`}
      </Caption>
    </Pressable>
  );
}

export function TimeOfDay({ review, canvas }: { review: Review; canvas: Canvas }): ReactElement {
  return (
    <Card
      testID="time-of-day"
      title={titleWithSource(canvas, canvas.t('charts.byPart.title'), review)}
      className="py-2"
    >
      <View className="-mt-0.5 gap-1">
        {review.parts
          .filter(({ statistics, lowCount }) => statistics || lowCount > 0)
          .map((figures) => (
            <PartRow key={figures.part} figures={figures} canvas={canvas} />
          ))}
        {review.other && review.lows.length > 0 && <Caption>{canvas.t('charts.sources.lowsOfBoth')}</Caption>}
      </View>
    </Card>
  );
}
