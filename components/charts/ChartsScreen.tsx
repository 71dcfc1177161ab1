import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Destination } from '@/lib/domain/charts/drawing';
import { isEmpty, type Review } from '@/lib/domain/charts/review';
import { PERIOD_LENGTHS } from '@/lib/domain/settings';
import { setPeriodDays, useChooseLength, usePeriod } from '@/lib/hooks/charts/period';
import { useReport } from '@/lib/hooks/report/report';
import { useReview } from '@/lib/hooks/charts/review';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { showSources } from '@/lib/hooks/core/navigation';
import { useCustomTargets } from '@/lib/hooks/profile/targets';
import { useCountVisit } from '@/lib/hooks/core/usage';
import { Button, IconButton } from '../ui/Button';
import { useIsWide } from '../ui/layout';
import { Loaded } from '../ui/Loaded';
import { Header, Page } from '../ui/Screen';
import { EmptyPeriod } from './EmptyPeriod';
import { Pane } from './Pane';
import { PeriodCards, type Side } from './PeriodCards';
import { PeriodBar } from './PeriodBar';
import { Segments } from '../ui/Segments';

export function ChartsScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const period = usePeriod();
  const chooseLength = useChooseLength();
  const query = useReview();
  const customTargets = useCustomTargets();
  const report = useReport(period);
  const openEditor = useOpenEditor();
  useCountVisit('chartsOpened');

  const onOpen = (to: Destination): void =>
    'day' in to ? setPeriodDays({ firstDay: to.day, lastDay: to.day }) : openEditor(to);
  const subject = period.length === 1 ? period.lastDay : 'days';

  function cards(review: Review, width: number, side: Side): ReactNode {
    if (!isEmpty(review)) return <PeriodCards {...{ review, width, side, onOpen, customTargets, report }} />;
    return side !== 'charts' && <EmptyPeriod />;
  }

  return (
    <Page>
      <Header
        title={t('common.tabs.charts')}
        actions={
          <>
            <Button look="quiet" label={t('common.sources')} maxScale={1.3} onPress={showSources} />
            <IconButton
              icon="share-outline"
              label={t('report.share')}
              disabled={report.isBusy}
              onPress={() => report.send('share')}
            />
          </>
        }
      />
      <View className="flex-1 flex-row">
        <View className={isWide ? 'w-1/2 max-w-[400px]' : 'flex-1'}>
          <Pane
            subject={subject}
            head={
              <>
                <Segments
                  label={t('charts.period.label')}
                  options={PERIOD_LENGTHS.map((value) => ({
                    value,
                    label: value === 1 ? t('charts.period.hours') : t('charts.period.days', { days: value }),
                  }))}
                  value={PERIOD_LENGTHS.find((l) => l === period.length) ?? null}
                  onChange={chooseLength}
                />
                <PeriodBar />
              </>
            }
          >
            {(width) => (
              <Loaded query={query}>{(review) => cards(review, width, isWide ? 'figures' : 'both')}</Loaded>
            )}
          </Pane>
        </View>
        {isWide && (
          <Pane subject={subject}>{(width) => query.isSuccess && cards(query.data, width, 'charts')}</Pane>
        )}
      </View>
    </Page>
  );
}
