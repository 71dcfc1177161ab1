import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import type { Canvas } from '@/lib/domain/charts/drawing';
import { type FigureName, type KeyFigure, type KeyFigures, rangeText } from '@/lib/domain/charts/figures';
import { labResultText } from '@/lib/domain/charts/labResult';
import type { Review } from '@/lib/domain/charts/review';
import type { TargetHeadline } from '@/lib/domain/charts/targetFigures';
import { BLANK, readingCount } from '@/lib/domain/charts/wording';
import { joinWords } from '@/lib/domain/diary/words';
import { GLUCOSE_RANGES } from '@/lib/domain/glucose';
import { textWidth } from '@/lib/domain/textWidth';
import { Card } from '../ui/Card';
import { Pressable } from '../ui/Pressable';
import { Caption, Text } from '../ui/Text';
import { Explanation } from './Explanation';
import { RangeBar } from './RangeBar';
import { SourceSwitch } from './SourceSwitch';

const ROW_FIGURES = ['mean', 'ea1c', 'cv', 'readings'] as const;
/** With less width than this, in ems, the four figures take two rows. */
const ONE_ROW_EMS = 21;
/** Wraps "on 7 of 7 days" and "needs 14 days", so that the row still fits. */
const DAYS_EMS = 5;

interface Props {
  review: Review;
  /** Null with too few readings. */
  figures: KeyFigures | null;
  headline: TargetHeadline | null;
  canvas: Canvas;
}

function spoken({ label, value, remark, before }: KeyFigure): string {
  return joinWords([label, value !== BLANK && value, remark ?? null, before ?? null], ', ');
}

function Headline({
  value,
  label,
  before,
  isInRange,
}: TargetHeadline & { isInRange?: boolean }): ReactElement {
  return (
    <View className="w-full flex-row flex-wrap items-center gap-x-1.5">
      <Text size={isInRange ? 'figure' : 'headline'} bold tone={isInRange ? 'inRange' : 'ink'} maxScale={1.5}>
        {value}
      </Text>
      <Caption className="max-w-full">{joinWords([label, before], '\n')}</Caption>
    </View>
  );
}

function Figures({ review, figures, headline, canvas }: Props & { figures: KeyFigures }): ReactElement {
  const { t, format, width, fontSize } = canvas;
  const [explained, setExplained] = useState<FigureName | null>(null);
  const { inRange, ea1c } = figures.figures;
  const isOneRow = width / fontSize >= ONE_ROW_EMS;
  const hasRangeColumns = textWidth(GLUCOSE_RANGES.map(format.rangeName).join('  '), fontSize) <= width;
  const lab = review.labResult && labResultText(canvas, review.labResult);
  const footnote = joinWords(
    [
      !!ea1c.dates &&
        t('charts.sources.dates', { source: t(`charts.sources.${review.source}`), dates: ea1c.dates }),
      figures.wasNote,
    ],
    '\n',
  );
  const share = {
    value: inRange.value,
    label: t('charts.ofReadingsInRange', { limits: format.inRangeLimits }),
    before: inRange.before ?? null,
  };
  const hint = t('charts.explainHint');

  return (
    <>
      <Pressable
        role="button"
        aria-label={joinWords(
          [
            headline && joinWords([`${headline.value} ${headline.label}`, headline.before], ', '),
            spoken(inRange),
            ...figures.ranges.map((row) => rangeText(canvas, row)),
          ],
          '. ',
        )}
        accessibilityHint={hint}
        onPress={() => setExplained('inRange')}
        className={`flex-row flex-wrap items-baseline active:opacity-60 ${hasRangeColumns ? 'justify-between gap-x-1' : 'gap-x-1.5'}`}
      >
        {headline ? (
          <>
            <Headline {...headline} />
            <Caption className="w-full">
              <Text bold>{inRange.value}</Text> {joinWords([share.label, share.before], ', ')}
            </Caption>
          </>
        ) : (
          <Headline {...share} isInRange />
        )}
        <RangeBar
          counts={review.statistics!.rangeWeights}
          className={`mt-0.5 w-full ${headline ? 'mb-0.5 h-[14px]' : 'mb-1 h-[18px]'}`}
        />
        {figures.ranges.map((row) => (
          <Text key={row.range} size="small" tone="muted">
            {format.rangeName(row.range)}
            {hasRangeColumns ? '\n' : ' '}
            <Text size="small" bold tone={row.range}>
              {format.share(row)}
            </Text>
          </Text>
        ))}
      </Pressable>
      <View className="flex-row flex-wrap -mt-1 justify-between gap-1 border-t border-divider pt-1">
        {ROW_FIGURES.map((name) => {
          const figure = figures.figures[name];
          const { label, value, remark, before, isFlagged } = figure;
          return (
            <Pressable
              key={name}
              role="button"
              aria-label={spoken(figure)}
              accessibilityHint={hint}
              onPress={() => setExplained(name)}
              className={`min-h-tap active:opacity-60 ${isOneRow ? 'min-w-tap' : 'max-w-full min-w-[47%]'}`}
            >
              <Caption>{label}</Caption>
              <Text size="lead" bold maxScale={1.6}>
                {value}
              </Text>
              <Caption
                style={
                  (name === 'readings' || value === BLANK) && isOneRow && { maxWidth: DAYS_EMS * fontSize }
                }
              >
                {isFlagged ? (
                  <Text size="small" bold tone="veryHigh">
                    {remark}
                  </Text>
                ) : (
                  remark
                )}
                {before && `\n${before}`}
              </Caption>
            </Pressable>
          );
        })}
      </View>
      {(lab || footnote !== '') && (
        <View className="-mt-1.5">
          {lab && (
            <Text testID="lab-result" size="small" numberOfLines={2}>
              {lab}
            </Text>
          )}
          {footnote !== '' && <Caption>{footnote}</Caption>}
        </View>
      )}
      {explained && (
        <Explanation
          name={explained}
          review={review}
          ranges={figures.ranges}
          hasHeadline={!!headline}
          onClose={() => setExplained(null)}
        />
      )}
    </>
  );
}

export function Statistics({ review, figures, headline, canvas }: Props): ReactElement {
  const { t } = canvas;
  const meter = [...review.dayKinds.values()].filter((kind) => kind === 'meter').length;
  return (
    <Card className={headline && !review.other ? 'pt-1.5 pb-2' : 'py-2'}>
      {review.other && (
        <>
          <SourceSwitch source={review.source} />
          <Caption>{t('charts.sources.apart', { sensor: review.dayKinds.size - meter, meter })}</Caption>
        </>
      )}
      {figures ? (
        <Figures review={review} figures={figures} headline={headline} canvas={canvas} />
      ) : (
        <>
          <Text heading={2} bold>
            {t('charts.notEnough')}
          </Text>
          <Text tone="muted">
            {t(review.other ? 'charts.sources.notEnough' : 'charts.notEnoughHelp', {
              source: t(`charts.sources.${review.source}`),
              readings: readingCount(canvas, review.series.mgdl.length),
            })}
          </Text>
        </>
      )}
    </Card>
  );
}
