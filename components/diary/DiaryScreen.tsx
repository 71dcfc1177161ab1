import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Day } from '@/lib/domain/time';
import { useIsSummaryPending } from '@/lib/hooks/diary/summary';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { useToday } from '@/lib/hooks/now';
import { BesideEditor } from '../editor/BesideEditor';
import { Button, IconButton } from '../ui/Button';
import { useNoticeClearance } from '../ui/NoticeHost';
import { Header, Page } from '../ui/Screen';
import { Calendar } from './Calendar';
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
  const [visit, setVisit] = useState({ number: 0, day: null as Day | null });
  const [lastAskedDay, setLastAskedDay] = useState<Day | null>(null);
  const [isAway, setIsAway] = useState(false);
  const [calendarDay, setCalendarDay] = useState<Day | null>(null);
  const dayOnScreen = useRef<Day | null>(null);
  useNoticeClearance(FLOATING_BUTTON_HEIGHT);

  function wander(day: Day | null): void {
    dayOnScreen.current = day;
    setIsAway(day !== null);
  }
  function goTo(day: Day | null): void {
    const soughtDay = day === today ? null : day;
    setVisit(({ number }) => ({ number: number + 1, day: soughtDay }));
    setCalendarDay(null);
    setIsAway(soughtDay !== null);
  }
  if (askedDay !== lastAskedDay) {
    setLastAskedDay(askedDay);
    if (askedDay !== null) goTo(askedDay);
  }
  useEffect(() => {
    if (askedDay !== null) onAnswered();
  }, [askedDay, onAnswered]);
  useScrollToTop({ current: { scrollToTop: () => goTo(null) } });

  const actions = (
    <View className="flex-row items-center">
      {isAway && <Button look="quiet" maxScale={1.3} label={t('common.today')} onPress={() => goTo(null)} />}
      <IconButton
        icon="calendar-outline"
        label={t('diary.calendar.title')}
        onPress={() => setCalendarDay(dayOnScreen.current ?? today)}
      />
      <IconButton icon="search" label={t('search.title')} onPress={() => router.push('/search')} />
    </View>
  );

  return (
    <BesideEditor>
      <Page>
        <Header title={t('common.tabs.index')} actions={actions} />
        <RowsArea>
          <DiaryList
            key={visit.number}
            soughtDay={visit.day}
            isSummaryPending={isSummaryPending}
            onWander={wander}
          />
        </RowsArea>
        <Button
          icon="add"
          label={t('diary.addEntry')}
          maxScale={1.3}
          onPress={() => openEditor()}
          className="absolute right-2 bottom-2 shadow-float"
        />
        {calendarDay !== null && (
          <Calendar startDay={calendarDay} onChoose={goTo} onClose={() => setCalendarDay(null)} />
        )}
      </Page>
    </BesideEditor>
  );
}
