import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Destination } from '@/lib/domain/charts/drawing';
import { isEmpty, type Review } from '@/lib/domain/charts/review';
import { usePeriodChoice } from '@/lib/hooks/charts/period';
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
import { PeriodPicker } from './PeriodPicker';

export function ChartsScreen(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const choice = usePeriodChoice();
  const { period, origin, show, openDay } = choice;
  const query = useReview(period);
  const customTargets = useCustomTargets();
  const report = useReport(period);
  const openEditor = useOpenEditor();
  useCountVisit('chartsOpened');

  const onOpen = (to: Destination): void => ('day' in to ? openDay(to.day) : openEditor(to));
  const subject = period.length === 1 ? period.lastDay : 'days';

  function cards(review: Review, width: number, side: Side): ReactNode {
    if (!isEmpty(review)) return <PeriodCards {...{ review, width, side, onOpen, customTargets, report }} />;
    return (
      side !== 'charts' && <EmptyPeriod length={period.length} latestDay={review.latestDay} onShow={show} />
    );
  }

  return (
    <Page>
      <Header
        title={t('common.tabs.charts')}
        onBack={origin && (() => show(origin))}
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
          <Pane subject={subject} head={<PeriodPicker choice={choice} span={query.data?.span} />}>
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
