import { createContext, type ReactElement, type ReactNode, use, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { EntryWording } from '@/lib/domain/diary/words';
import type { Entry } from '@/lib/domain/entry';
import { useMedications, useWording } from '@/lib/hooks/core/contexts';
import { useDeleteEntry } from '@/lib/hooks/diary/deleteEntry';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { useTextScale } from '@/lib/platform/textScale';
import { useIsWide } from '../ui/layout';
import { SwipeArea } from './Swipe';

/** The margins, and the narrowest details that still read well, at normal text size. */
const DETAILS_WIDTH = 205;

/** What every row needs. The list gathers it once, so that no row subscribes to anything itself. */
export interface RowTools extends EntryWording {
  /** The list's width. */
  width: number;
  /** The widths of the time and glucose columns. */
  columns: { time: number; glucose: number };
  /** The width left over in a row. Under zero, the details go on a line of their own. */
  spareWidth: number;
  /** What a screen reader offers on a row. */
  actions: { name: 'edit' | 'delete'; label: string }[];
  edit(entry: Entry): void;
  remove(entry: Entry): Promise<boolean>;
}

const RowToolsContext = createContext<RowTools | null>(null);

export function useRowTools(): RowTools {
  return use(RowToolsContext)!;
}

/** Goes around a list of entry rows: it measures their width, and gives them their tools and their swipe. */
export function RowsArea({ children }: { children: ReactNode }): ReactElement {
  const { t, format } = useWording();
  const medications = useMedications();
  const scale = useTextScale();
  const openEditor = useOpenEditor();
  const remove = useDeleteEntry();
  // A good first guess spares the rows a second render.
  const guess = useWindowDimensions().width / (useIsWide() ? 2 : 1);
  const [width, setWidth] = useState(guess);
  const time = (format.uses24Hours ? 42 : 66) * scale;
  const glucose = (format.language === 'ru' ? 90 : 66) * scale;
  const tools: RowTools = {
    t,
    format,
    medications,
    width,
    columns: { time, glucose },
    spareWidth: width - time - glucose - DETAILS_WIDTH * scale,
    actions: [
      { name: 'edit', label: t('diary.edit') },
      { name: 'delete', label: t('common.delete') },
    ],
    edit: ({ id }) => openEditor({ entryId: id }),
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
