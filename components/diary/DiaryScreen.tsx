import { router, useScrollToTop } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Day } from '@/lib/domain/time';
import { type EditorRequest, useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { goBack } from '@/lib/hooks/core/navigation';
import { useToday } from '@/lib/hooks/core/now';
import { BesideEditor } from '../editor/BesideEditor';
import { Button, IconButton } from '../ui/Button';
import { useNoticeClearance } from '../ui/NoticeHost';
import { Header, Page } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { MonthCalendar } from './Calendar';
import { DiaryList, type ListStart } from './DiaryList';
import { RowsArea } from './RowsArea';

const FLOATING_BUTTON_HEIGHT = 60;

export function AddEntryButton({
  isAboveTabs,
  request,
}: {
  isAboveTabs?: boolean;
  request?: EditorRequest;
}): ReactElement {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const { bottom } = useSafeAreaInsets();
  useNoticeClearance(FLOATING_BUTTON_HEIGHT);
  return (
    <View className="absolute right-2" style={{ bottom: 12 + (isAboveTabs ? 0 : bottom) }}>
      <Button
        icon="add"
        label={t(request ? 'diary.addHere' : 'diary.addEntry')}
        maxScale={1.3}
        onPress={() => openEditor(request)}
        className="shadow-float"
      />
    </View>
  );
}

interface Props {
  /** Set when the Diary is opened on a day from another screen. It then has a Back button. */
  startDay?: Day;
}

export function DiaryScreen({ startDay }: Props): ReactElement {
  const { t } = useTranslation();
  const isTab = startDay === undefined;
  const today = useToday();
  // Each jump mounts a new list.
  const [jump, setJump] = useState<ListStart & { count: number }>({ count: 0, day: startDay ?? null });
  const [dayOnScreen, setDayOnScreen] = useState(jump.day);
  const [isChoosing, setIsChoosing] = useState(false);

  function jumpTo(start: ListStart): void {
    setJump(({ count }) => ({ ...start, count: count + 1 }));
    setDayOnScreen(start.day);
    setIsChoosing(false);
  }
  useScrollToTop({ current: { scrollToTop: () => jumpTo({ day: null }) } });

  const isAway = dayOnScreen !== null;
  const actions = (
    <View className="flex-row items-center">
      {isAway && (
        <Button look="quiet" maxScale={1.3} label={t('common.today')} onPress={() => jumpTo({ day: null })} />
      )}
      <IconButton
        icon="calendar-outline"
        label={t('diary.calendar.title')}
        onPress={() => setIsChoosing(true)}
      />
      <IconButton icon="search" label={t('search.title')} onPress={() => router.push('/search')} />
    </View>
  );

  return (
    <BesideEditor isAboveTabs={isTab}>
      <Page>
        <Header title={t('common.tabs.index')} onBack={isTab ? undefined : goBack} actions={actions} />
        <RowsArea>
          <DiaryList
            key={jump.count}
            path={isTab ? '/' : '/entries'}
            start={jump}
            onJump={jumpTo}
            onDayChange={setDayOnScreen}
          />
        </RowsArea>
        <AddEntryButton isAboveTabs={isTab} />
        {isChoosing && (
          <Sheet title={t('diary.calendar.title')} onClose={() => setIsChoosing(false)}>
            <MonthCalendar
              startDay={dayOnScreen ?? today}
              onChoose={(day) => jumpTo({ day: day === today ? null : day })}
            />
            <Button look="outline" label={t('common.today')} onPress={() => jumpTo({ day: null })} />
          </Sheet>
        )}
      </Page>
    </BesideEditor>
  );
}
