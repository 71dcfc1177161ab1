import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Entry } from '@/lib/domain/entry';
import { dayOf } from '@/lib/domain/time';
import { useFormat } from '@/lib/hooks/core/contexts';
import { useDeleteEntry } from '@/lib/hooks/diary/deleteEntry';
import { askToCloseEditor, closeEditor } from '@/lib/hooks/editor/closeEditor';
import { useDraftMoment } from '@/lib/hooks/editor/hints';
import { useDraft, useEditor } from '@/lib/hooks/editor/session';
import { useToday } from '@/lib/hooks/core/now';
import { IconButton } from '../ui/Button';
import { Pressable } from '../ui/Pressable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

function DeleteButton({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const deleteEntry = useDeleteEntry();

  async function deleteAndClose(): Promise<void> {
    if (useEditor.getState().status !== 'open') return;
    useEditor.setState({ status: 'saving' });
    const isDeleted = await deleteEntry(entry);
    useEditor.setState({ status: 'open' });
    if (isDeleted) closeEditor();
  }

  return <IconButton icon="trash-outline" tone="low" label={t('common.delete')} onPress={deleteAndClose} />;
}

interface Props {
  isPickingTime: boolean;
  onPickTime(): void;
}

export function EditorHeader({ isPickingTime, onPickTime }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const moment = useDraftMoment();
  const isNow = useDraft((draft) => draft.moment === null);
  const original = useDraft((draft) => draft.original);
  const when = `${isNow ? t('editor.time.now') : format.dayName(dayOf(moment), today)} · ${format.time(moment)}`;

  return (
    <View className="min-h-control flex-row items-center gap-0.5 py-0.5 pr-2 pl-1">
      <IconButton icon="close" label={t('common.close')} onPress={askToCloseEditor} />
      <Text heading={1} size="lead" bold maxScale={1} className="min-w-[76px] flex-1">
        {t(original ? 'editor.title.edit' : 'editor.title.new')}
      </Text>
      {original && <DeleteButton entry={original} />}
      <Pressable
        role="button"
        aria-label={t('editor.time.button', { when })}
        aria-expanded={isPickingTime}
        onPress={onPickTime}
        className="min-h-tap shrink flex-row items-center gap-0.5 rounded-lg border border-edge px-2 active:opacity-70"
      >
        <Text size="small" bold maxScale={1.3} className="shrink text-center">
          {when}
        </Text>
        <Icon name={isPickingTime ? 'caret-up' : 'caret-down'} tone="ink" size={12} />
      </Pressable>
    </View>
  );
}
