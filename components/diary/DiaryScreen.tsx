import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day } from '@/lib/domain/time';
import { useStretchAhead } from '@/lib/hooks/diary/stretch';
import { useIsSummaryPending } from '@/lib/hooks/diary/summary';
import { useVisit } from '@/lib/hooks/diary/visit';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { useToday } from '@/lib/hooks/core/now';
import { BesideEditor } from '../editor/BesideEditor';
import { Button, IconButton } from '../ui/Button';
import { useNoticeClearance } from '../ui/NoticeHost';
import { Header, Page } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { MonthCalendar } from './Calendar';
import { DiaryList } from './DiaryList';
import { RowsArea } from './RowsArea';

const FLOATING_BUTTON_HEIGHT = 60;

interface Props {
  /** A day that another screen asks to show. */
  askedDay: Day | null;
  /** Lets the same day be asked for again. */
  onAnswered(): void;
}

export function DiaryScreen({ askedDay, onAnswered }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const openEditor = useOpenEditor();
  const isSummaryPending = useIsSummaryPending();
  const { visit, goTo, dayOnScreen, setDayOnScreen } = useVisit(askedDay);
  const readAhead = useStretchAhead();
  const [isChoosing, setIsChoosing] = useState(false);
  useNoticeClearance(FLOATING_BUTTON_HEIGHT);
  useScrollToTop({ current: { scrollToTop: () => goTo(null) } });
  useEffect(() => {
    if (askedDay !== null) onAnswered();
  }, [askedDay, onAnswered]);

  /** The day is read first, so that the calendar closes on it and not on the place being left. */
  async function choose(day: Day): Promise<void> {
    if (day !== today) await readAhead(day);
    setIsChoosing(false);
    goTo(day);
  }

  const isAway = dayOnScreen !== null;
  const actions = (
    <View className="flex-row items-center">
      {isAway && <Button look="quiet" maxScale={1.3} label={t('common.today')} onPress={() => goTo(null)} />}
      <IconButton
        icon="calendar-outline"
        label={t('diary.calendar.title')}
        onPress={() => setIsChoosing(true)}
      />
      <IconButton icon="search" label={t('search.title')} onPress={() => router.push('/search')} />
    </View>
  );

  return (
    <BesideEditor isAboveTabs>
      <Page>
        <Header title={t('common.tabs.index')} actions={actions} />
        <RowsArea>
          <DiaryList visit={visit} isSummaryPending={isSummaryPending} onWander={setDayOnScreen} />
        </RowsArea>
        <Button
          icon="add"
          label={t('diary.addEntry')}
          maxScale={1.3}
          onPress={() => openEditor()}
          className="absolute right-2 bottom-2 shadow-float"
        />
        {isChoosing && (
          <Sheet title={t('diary.calendar.title')} onClose={() => setIsChoosing(false)}>
            <MonthCalendar startDay={dayOnScreen ?? today} onChoose={choose} />
            <Button look="outline" label={t('common.today')} onPress={() => choose(today)} />
          </Sheet>
        )}
      </Page>
    </BesideEditor>
  );
}
