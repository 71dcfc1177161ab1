import { createContext, use } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntryWording } from '@/lib/domain/diary/words';
import type { Entry } from '@/lib/domain/entry';
import { useFormat, useMedications } from '@/lib/hooks/core/contexts';
import { useDeleteEntry } from '@/lib/hooks/diary/deleteEntry';
import { useOpenEditor } from '@/lib/hooks/editor/openEditor';
import { useTextScale } from '@/lib/platform/textScale';

/** The least that margins and an entry’s details need beside the two columns, at normal text size. */
const DETAILS_WIDTH = 205;

/** What every row needs, gathered once for the list so that a row costs one context and no subscriptions. */
export interface RowTools extends EntryWording {
  /** Of the list. */
  width: number;
  /** Of the time and glucose columns. */
  columns: { time: number; glucose: number };
  /** What the details have to spare beside those columns. Under zero, they go beneath them. */
  spareWidth: number;
  /** What a screen reader offers on an entry. */
  actions: { name: 'edit' | 'delete'; label: string }[];
  edit(entry: Entry): void;
  remove(entry: Entry): Promise<boolean>;
}

export const RowToolsContext = createContext<RowTools | null>(null);

export function useRowTools(): RowTools {
  return use(RowToolsContext)!;
}

export function useNewRowTools(width: number): RowTools {
  const { t } = useTranslation();
  const format = useFormat();
  const medications = useMedications();
  const scale = useTextScale();
  const openEditor = useOpenEditor();
  const remove = useDeleteEntry();
  const time = (format.uses24Hours ? 42 : 66) * scale;
  const glucose = (format.language === 'ru' ? 90 : 66) * scale;
  return {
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
}
