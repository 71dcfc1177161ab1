import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Wording } from '@/lib/domain/format';
import { dayOf } from '@/lib/domain/time';
import { useToday } from '@/lib/hooks/core/now';
import { useDraftMoment } from '@/lib/hooks/editor/hints';
import { dispatch, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { IconButton } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { NO_TIME } from './AmountRow';

export function EditorHeader({ t, format }: Wording): ReactElement {
  const today = useToday();
  const moment = useDraftMoment();
  const isNow = useDraft((draft) => draft.moment === null);
  const kind = useDraft(({ original, originalNote }) => (original ? 'edit' : originalNote ? 'note' : 'new'));
  const hasTime = useDraft(({ typedTime }) => !typedTime?.problem);
  const hasTimeCard = useEditor(({ fieldBeforeTime }) => fieldBeforeTime !== null);
  const when = `${isNow ? t('editor.time.now') : format.dayName(dayOf(moment), today)} · ${hasTime ? format.time(moment) : NO_TIME}`;
  // Tonight's dose must never be filed under last week unnoticed.
  const isAnotherDay = dayOf(moment) !== today;
  const tone = isAnotherDay ? 'page' : 'ink';

  return (
    <View className="min-h-control flex-row items-center gap-0.5 py-0.5 pr-2 pl-1">
      <IconButton icon="close" label={t('common.close')} onPress={() => dispatch({ type: 'close' })} />
      <Text heading={1} size="lead" bold maxScale={1} className="min-w-[76px] flex-1">
        {t(`editor.title.${kind}`)}
      </Text>
      {kind !== 'new' && (
        <IconButton
          icon="trash-outline"
          tone="low"
          label={t('common.delete')}
          onPress={() => dispatch({ type: 'delete' })}
        />
      )}
      <Pressable
        role="button"
        aria-label={t('editor.time.button', { when })}
        aria-expanded={hasTimeCard}
        onPress={() => dispatch({ type: 'toggleTime' })}
        className={`min-h-tap shrink flex-row items-center gap-0.5 rounded-lg border px-2 active:opacity-70 ${isAnotherDay ? 'border-ink bg-ink' : 'border-edge'}`}
      >
        <Text size="small" bold tone={tone} maxScale={1.3} className="shrink text-center">
          {when}
        </Text>
        <Icon name={hasTimeCard ? 'caret-up' : 'caret-down'} tone={tone} size={12} />
      </Pressable>
    </View>
  );
}
