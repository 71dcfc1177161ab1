import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PeriodSpan } from '@/lib/domain/charts/period';
import { isEmpty, type Review, withSource } from '@/lib/domain/charts/review';
import { PERIOD_LENGTHS } from '@/lib/domain/settings';
import { useChooseLength, useChosenSource, usePeriod } from '@/lib/hooks/charts/period';
import { useReview } from '@/lib/hooks/charts/review';
import { showSources } from '@/lib/hooks/core/navigation';
import { useCountScreenView } from '@/lib/hooks/core/usage';
import { ShareReport } from '../report/ReportButtons';
import { Button } from '../ui/Button';
import { useIsWide } from '../ui/layout';
import { Loaded } from '../ui/Loaded';
import { Header, Page } from '../ui/Screen';
import { Segments } from '../ui/Segments';
import { EmptyPeriod } from './EmptyPeriod';
import { Pane } from './Pane';
import { PeriodBar } from './PeriodBar';
import { PeriodCards, type Side } from './PeriodCards';

function PeriodControls({ shown }: { shown: PeriodSpan | undefined }): ReactElement {
  const { t } = useTranslation();
  const { length, since } = usePeriod();
  const options = PERIOD_LENGTHS.map((value) => ({
    value,
    label: value === 1 ? t('charts.period.hours') : t('charts.period.days', { days: value }),
  }));
  return (
    <View className="gap-1">
      <Segments
        label={t('charts.period.label')}
        options={options}
        value={PERIOD_LENGTHS.find((fixed) => fixed === length && since === undefined) ?? null}
        onChange={useChooseLength()}
      />
      <PeriodBar shown={shown} />
    </View>
  );
}

export function ChartsScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const query = useReview();
  const source = useChosenSource();
  useCountScreenView('chartsOpened');

  function cards(review: Review, width: number, side: Side): ReactNode {
    const hasFigures = side !== 'charts';
    return (
      <>
        {isEmpty(review) ? (
          hasFigures && <EmptyPeriod />
        ) : (
          <PeriodCards review={withSource(review, source)} width={width} side={side} />
        )}
        {hasFigures && <Button look="quiet" label={t('common.sources')} onPress={showSources} />}
      </>
    );
  }

  return (
    <Page>
      <Header
        title={t('common.tabs.charts')}
        actions={
          <View className="ml-auto">
            <ShareReport />
          </View>
        }
      />
      <View className="flex-1 flex-row">
        <View className={isWide ? 'w-1/2 max-w-[400px]' : 'flex-1'}>
          <Pane head={<PeriodControls shown={query.data?.span} />}>
            {(width) => (
              <Loaded query={query}>{(review) => cards(review, width, isWide ? 'figures' : 'both')}</Loaded>
            )}
          </Pane>
        </View>
        {isWide && <Pane>{(width) => query.isSuccess && cards(query.data, width, 'charts')}</Pane>}
      </View>
    </Page>
  );
}
