import type { ReactElement } from 'react';
import { lowCount as lowCountText } from '@/lib/domain/review/lows';
import { rangeShares, type ValueStatistics } from '@/lib/domain/statistics';
import { useWording } from '@/lib/hooks/core/contexts';
import { RangeBar } from '../charts/RangeBar';
import { Figures } from '../ui/Figures';

/** The mean, the share in range and the lows of a day, or of one time of day. One reading has no mean. */
export function GlucoseFigures({
  statistics,
  lowCount,
}: {
  statistics: ValueStatistics;
  lowCount: number;
}): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const share = format.share(rangeShares(statistics).inRange);
  const limits = format.inRangeLimits;
  const mean = {
    label: t('review.mean'),
    value: format.glucose(statistics.meanMgdl),
    spoken: `${t('review.mean')} ${format.glucoseWithUnit(statistics.meanMgdl)}`,
  };
  return (
    <>
      <Figures
        figures={[
          ...(statistics.count > 1 ? [mean] : []),
          {
            label: t('charts.inLimits', { limits }),
            value: share,
            spoken: t('review.ofReadings', { share, limits }),
          },
          {
            label: t('review.logbook.lowsShort'),
            value: format.count(lowCount),
            spoken: lowCountText(wording, lowCount),
          },
        ]}
      />
      <RangeBar counts={statistics.rangeWeights} className="h-[12px]" />
    </>
  );
}
