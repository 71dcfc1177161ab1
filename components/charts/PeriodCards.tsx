import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { Targets } from '@/lib/domain/targets';
import type { ReportSender } from '@/lib/hooks/report/report';
import type { Live } from '@/lib/hooks/core/live';
import { Button } from '../ui/Button';
import { ContextAverages } from './ContextAverages';
import { type ChartProps, DailyBars, Timeline, Trend, TypicalDay } from './PeriodCharts';
import { Statistics } from './Statistics';

export type Side = 'figures' | 'charts' | 'both';

interface Props extends ChartProps {
  customTargets: Live<Targets>;
  report: ReportSender;
  /** Which column this is, or both in one. */
  side: Side;
}

export function PeriodCards({ review, width, onOpen, customTargets, report, side }: Props): ReactElement {
  const { t } = useTranslation();
  const [hasFigures, hasCharts] = [side !== 'charts', side !== 'figures'];
  // The cards below the fold follow a moment after those that are in view.
  const later = useDeferredValue<typeof review | null>(review, null);
  return (
    <>
      {hasCharts && <Timeline review={review} width={width} onOpen={onOpen} />}
      {hasFigures && <Statistics review={review} width={width} />}
      {hasCharts && <TypicalDay review={review} width={width} onOpen={onOpen} />}
      {hasCharts && later && <Trend review={later} width={width} onOpen={onOpen} />}
      {hasFigures && later && <ContextAverages review={later} custom={customTargets} />}
      {hasCharts && later && <DailyBars review={later} width={width} onOpen={onOpen} />}
      {hasCharts && later && (
        <Button
          look="outline"
          icon="print-outline"
          label={t('report.print')}
          disabled={report.isBusy}
          onPress={() => report.send('print')}
        />
      )}
    </>
  );
}
