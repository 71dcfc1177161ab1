import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  type ContextAverage,
  contextAverages,
  meanWithArrow,
  targetName,
  withoutContextNote,
} from '@/lib/domain/charts/contexts';
import { across, type Scale } from '@/lib/domain/charts/plot';
import type { Review } from '@/lib/domain/charts/review';
import { readingCount } from '@/lib/domain/charts/wording';
import { joinWords } from '@/lib/domain/diary/words';
import type { Wording } from '@/lib/domain/format';
import { type Targets, targetsFor } from '@/lib/domain/targets';
import { useSettings } from '@/lib/hooks/core/contexts';
import { useCustomTargets } from '@/lib/hooks/profile/targets';
import { Card } from '../ui/Card';
import { Loaded } from '../ui/Loaded';
import { Text } from '../ui/Text';

/** A track in percent of its own width. */
const TRACK = { left: 0, top: 0, width: 100, height: 0 };
const TRACK_MARGIN_MGDL = 25;

/** One scale for all rows, so that they can be compared. */
function trackScale(averages: ContextAverage[]): Scale {
  const values = averages.flatMap(({ meanMgdl, against }) =>
    against ? [meanMgdl, against.target.lowMgdl, against.target.highMgdl] : meanMgdl,
  );
  return across(TRACK, Math.min(...values) - TRACK_MARGIN_MGDL, Math.max(...values) + TRACK_MARGIN_MGDL);
}

interface RowProps {
  average: ContextAverage;
  target: string;
  x: Scale;
  wording: Wording;
}

function Row({ average, target, x, wording }: RowProps): ReactElement {
  const { t, format } = wording;
  const { context, count, meanMgdl, against } = average;
  const name = format.contextName(context);
  const details = joinWords([
    against && t('charts.contexts.shareWithin', { share: format.share(against.within) }),
    readingCount(wording, count),
  ]);
  const place = against && t(`charts.contexts.${against.place}`);
  return (
    <View
      accessible
      role="group"
      aria-label={joinWords([name, format.glucoseWithUnit(meanMgdl), place, target, details], ', ')}
      className="flex-row flex-wrap items-baseline gap-y-0.5"
    >
      <Text className="flex-1 pr-1">
        {`${name}  `}
        <Text size="small" tone="muted">
          {target}
        </Text>
      </Text>
      <Text bold figures>
        {meanWithArrow(average, wording)}
      </Text>
      <View className="h-[16px] w-full justify-center">
        <View className="h-[4px] rounded-full bg-divider" />
        {against && (
          <View
            className="absolute h-[12px] rounded-full border border-in-range-mark bg-in-range-tint"
            style={{ left: `${x(against.target.lowMgdl)}%`, right: `${100 - x(against.target.highMgdl)}%` }}
          />
        )}
        <View
          className="absolute -ml-[8px] size-[16px] rounded-full border-2 border-card bg-ink"
          style={{ left: `${x(meanMgdl)}%` }}
        />
      </View>
      <Text size="small" tone="muted">
        {details}
      </Text>
    </View>
  );
}

interface Props {
  review: Review;
  wording: Wording;
}

function Rows({ review, wording, custom }: Props & { custom: Targets }): ReactElement[] {
  const settings = useSettings();
  const averages = contextAverages(review, targetsFor(settings, custom), settings.glucoseUnit);
  const x = trackScale(averages);
  return averages.map((average) => (
    <Row
      key={average.context}
      average={average}
      target={targetName(average, wording, settings.targetSet)}
      x={x}
      wording={wording}
    />
  ));
}

function CustomRows(props: Props): ReactElement {
  return <Loaded query={useCustomTargets()}>{(custom) => <Rows {...props} custom={custom} />}</Loaded>;
}

/** Each row gives all its values in words, so the chart is its own table. Left out if no reading has a context. */
export function ContextAverages(props: Props): ReactElement | null {
  const { review, wording } = props;
  const { targetSet } = useSettings();
  if (Object.keys(review.byContext).length === 0) return null;
  const note = withoutContextNote(review, wording);
  return (
    <Card testID="context-averages" title={wording.t('charts.contexts.title')}>
      {targetSet === 'custom' ? <CustomRows {...props} /> : <Rows {...props} custom={{}} />}
      {note && (
        <Text size="small" tone="muted">
          {note}
        </Text>
      )}
    </Card>
  );
}
