import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { EntryWording } from '@/lib/domain/diary/words';
import { type EntryOrNote, isDiaryNote } from '@/lib/domain/diaryNote';
import type { Day } from '@/lib/domain/time';
import { useMedications, useWording } from '@/lib/hooks/core/contexts';
import { useDevice } from '@/lib/hooks/core/device';
import { useToday } from '@/lib/hooks/core/now';
import { useDeleteEntry } from '@/lib/hooks/diary/deleteEntry';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { useTextScale } from '@/lib/platform/textScale';
import { useIsWide } from '../ui/layout';
import { SwipeArea } from './Swipe';

/** The least width that a row's details need, with the row's margins, at normal text size. */
const DETAILS_WIDTH = 191;
const LARGE_SCALE = 1.25;
const NARROW_WIDTH = 360;

/** What every row needs. The list gathers it once, which costs far less than each row asking for itself. */
export interface RowTools extends EntryWording {
  today: Day;
  timeZone: string;
  /** The text is so large that the top of the Diary must save space, to leave room for an entry. */
  isLargeText: boolean;
  /** The text is large, or the list is narrow. */
  isTight: boolean;
  /** The list's width. */
  width: number;
  /** The widths of the time and glucose columns. */
  columns: { time: number; glucose: number };
  /** The width left over in a row. Under zero, the details go on a line of their own. */
  spareWidth: number;
  /** What a screen reader offers on a row. */
  actions: { name: 'edit' | 'delete'; label: string }[];
  edit(entry: EntryOrNote): void;
  remove(entry: EntryOrNote): Promise<boolean>;
}

const RowToolsContext = createContext<RowTools | null>(null);

export function useRowTools(): RowTools {
  return use(RowToolsContext)!;
}

/** Wraps a list of entry rows, and provides their `RowTools` and the swipe gesture. */
export function RowsArea({ children }: { children: ReactNode }): ReactElement {
  const { t, format } = useWording();
  const medications = useMedications();
  const today = useToday();
  const timeZone = useDevice((device) => device.timeZone);
  const scale = useTextScale();
  const openEditor = useOpenEditor();
  const remove = useDeleteEntry();
  // If this guess is right, measuring the width causes no second render.
  const guess = useWindowDimensions().width / (useIsWide() ? 2 : 1);
  const [width, setWidth] = useState(guess);
  const time = (format.uses24Hours ? 42 : 66) * scale;
  const glucose = (format.language === 'ru' ? 90 : 80) * scale;
  const tools: RowTools = {
    t,
    format,
    medications,
    today,
    timeZone,
    isLargeText: scale > LARGE_SCALE,
    isTight: scale > LARGE_SCALE || width < NARROW_WIDTH,
    width,
    columns: { time, glucose },
    spareWidth: width - time - glucose - DETAILS_WIDTH * scale,
    actions: [
      { name: 'edit', label: t('diary.edit') },
      { name: 'delete', label: t('common.delete') },
    ],
    edit: (entry) => openEditor(isDiaryNote(entry) ? { noteId: entry.id } : { entryId: entry.id }),
    remove,
  };
  return (
    <RowToolsContext value={tools}>
      <View className="flex-1" onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}>
        <SwipeArea width={width}>{children}</SwipeArea>
      </View>
    </RowToolsContext>
  );
}
