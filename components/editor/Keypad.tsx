import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BACKSPACE, PLUS } from '@/lib/domain/editor/draft';
import type { EditorEvent } from '@/lib/domain/editor/reducer';
import type { Wording } from '@/lib/domain/format';
import { dayOf } from '@/lib/domain/time';
import { useMedications } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { useSuggestedContext } from '@/lib/hooks/editor/hints';
import { dispatch, editorState, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { haptics } from '@/lib/platform/haptics';
import { Icon } from '../ui/Icon';
import { useNoticeClearance } from '../ui/NoticeHost';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

const GAP = 6;
/** A browser would move the caret from the field to the key. */
const KEEPS_CARET = Platform.OS === 'web' && { onMouseDown: (event: MouseEvent) => event.preventDefault() };

interface KeyProps {
  label: string;
  onPress(): void;
  className?: string;
  children?: ReactNode;
}

function Key({ label, onPress, className = 'flex-1 bg-well', children }: KeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`items-center justify-center rounded-sm active:opacity-60 ${className}`}
    >
      {children}
    </Pressable>
  );
}

function press(event: EditorEvent): void {
  haptics.key();
  dispatch(event);
}

function SaveKey({ t, format, className }: Wording & { className: string }): ReactElement {
  const today = useToday();
  const day = useDraft(({ moment }) => (moment ? dayOf(moment) : today));
  const suggestion = useSuggestedContext();
  const medications = useMedications();

  function save(): void {
    dispatch({ type: 'save', suggestion, medications });
    if (Object.keys(editorState().problems).length > 0) haptics.refused();
  }

  return (
    <Key label={t('common.save')} onPress={save} className={`bg-accent px-1 ${className}`}>
      <Text bold tone="onAccent" maxScale={1.2}>
        {t('common.save')}
      </Text>
      {day !== today && (
        <Text
          size="small"
          bold
          tone="onAccent"
          maxScale={1.2}
          numberOfLines={2}
          className="w-0 min-w-full text-center"
        >
          {format.date(day, 'dayMonth')}
        </Text>
      )}
    </Key>
  );
}

type Props = Wording & { isSideways: boolean; isAboveTabs: boolean; keyHeight: number };

/** The keys, or Save alone while the system's keyboard is up for the note. Save stays on the right. */
export function Keypad({ t, format, isSideways, isAboveTabs, keyHeight }: Props): ReactElement {
  const isWriting = useEditor(({ activeField }) => activeField === 'note');
  const isInCarbs = useEditor(({ activeField }) => activeField === 'carbs');
  const { bottom } = useSafeAreaInsets();
  const height = 4 * keyHeight + 3 * GAP;
  // Sideways there is no room above the keys.
  useNoticeClearance(isSideways ? 0 : isAboveTabs ? height : height - 54);
  const labels = { [format.decimalMark]: t('editor.key.decimal'), [BACKSPACE]: t('editor.key.backspace') };
  const rows = ['123', '456', '789', `${format.decimalMark}0${BACKSPACE}`].map((row) => (
    <View key={row} className="flex-1 flex-row gap-1">
      {Array.from(row, (key) => (
        <Key key={key} label={labels[key] ?? key} onPress={() => press({ type: 'key', key })}>
          {key === BACKSPACE ? (
            <Icon name="backspace-outline" tone="ink" size={28} />
          ) : (
            <Text size="title" bold maxScale={1.4}>
              {key}
            </Text>
          )}
        </Key>
      ))}
    </View>
  ));

  return (
    <View
      {...KEEPS_CARET}
      className={`flex-row items-end justify-end gap-1 border-divider bg-card px-2 pt-1.5 ${isSideways ? 'rounded-tl-lg' : 'border-t'}`}
      style={{ paddingBottom: isAboveTabs ? 9 : Math.max(bottom, 9) }}
    >
      {isWriting ? (
        <SaveKey t={t} format={format} className="min-h-control min-w-2/5" />
      ) : (
        <>
          <View className="w-[144px] grow-3 gap-1" style={{ height }}>
            {rows}
          </View>
          <View className="min-w-[48px] grow gap-1" style={{ height }}>
            <Key label={t('editor.key.next')} onPress={() => press({ type: 'next' })}>
              <Text bold maxScale={1.2}>
                {t('editor.key.next')}
              </Text>
            </Key>
            <Key label={t('editor.key.plus')} onPress={() => press({ type: 'key', key: PLUS })}>
              <Icon name="add" tone={isInCarbs ? 'ink' : 'muted'} size={isInCarbs ? 28 : 20} />
            </Key>
            <View style={{ height: 2 * keyHeight + GAP }}>
              <SaveKey t={t} format={format} className="flex-1" />
            </View>
          </View>
        </>
      )}
    </View>
  );
}
