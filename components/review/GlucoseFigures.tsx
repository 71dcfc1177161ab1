import type { ReactElement } from 'react';
import { lowCount as lowCountText } from '@/lib/domain/review/lows';
import { rangeShares, type ValueStatistics } from '@/lib/domain/statistics';
import { useWording } from '@/lib/hooks/core/contexts';
import { RangeBar } from '../charts/RangeBar';
import { Figures } from '../ui/Figures';

/** The mean, the share in range and the lows of a day, or of one time of day. */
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
  return (
    <>
      <Figures
        figures={[
          {
            label: t('review.mean'),
            value: format.glucose(statistics.meanMgdl),
            spoken: `${t('review.mean')} ${format.glucoseWithUnit(statistics.meanMgdl)}`,
          },
          { label: format.rangeName('inRange'), value: share, spoken: t('review.ofReadings', { share }) },
          {
            label: t('review.logbook.lowsShort'),
            value: format.count(lowCount),
            spoken: lowCountText(wording, lowCount),
          },
        ]}
      />
      <RangeBar counts={statistics.rangeCounts} className="h-[12px]" />
    </>
  );
}
