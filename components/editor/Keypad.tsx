import type { ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BACKSPACE, PLUS } from '@/lib/domain/editor/draft';
import type { EditorEvent } from '@/lib/domain/editor/reducer';
import type { Wording } from '@/lib/domain/format';
import { dayOf } from '@/lib/domain/time';
import { useMedications } from '@/lib/hooks/core/contexts';
import { useToday } from '@/lib/hooks/core/now';
import { dispatch, editorState, useDraft, useEditor } from '@/lib/hooks/editor/store';
import { haptics } from '@/lib/platform/haptics';
import { keepUnshielded } from '../ui/doubleTap';
import { Icon } from '../ui/Icon';
import { Key, KEY_GAP } from '../ui/KeySurface';
import { Text } from '../ui/Text';

const KEY = 'flex-1 bg-well';
/** A mouse click would move the caret from the field to the key. */
const KEEPS_CARET = Platform.OS === 'web' && { onMouseDown: (event: MouseEvent) => event.preventDefault() };

function press(event: EditorEvent): void {
  haptics.key();
  dispatch(event);
}

function SaveKey({ t, format, className }: Wording & { className: string }): ReactElement {
  const today = useToday();
  const day = useDraft(({ moment }) => (moment ? dayOf(moment) : today));
  const medications = useMedications();

  function save(): void {
    dispatch({ type: 'save', medications });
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

function DigitKeys({ t, format, style }: Wording & { style: ViewStyle }): ReactElement {
  const { decimalMark } = format;
  const labels = { [decimalMark]: t('editor.key.decimal'), [BACKSPACE]: t('editor.key.backspace') };
  return (
    <View className="w-[144px] grow-3 gap-1" style={style}>
      {['123', '456', '789', `${decimalMark}0${BACKSPACE}`].map((row) => (
        <View key={row} className="flex-1 flex-row gap-1">
          {Array.from(row, (key) => (
            <Key
              key={key}
              label={labels[key] ?? key}
              isTyped
              repeats={key !== decimalMark}
              onPress={() => press({ type: 'key', key })}
              className={KEY}
            >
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
      ))}
    </View>
  );
}

function NextAndPlusKeys({ t, style }: Pick<Wording, 't'> & { style: ViewStyle }): ReactElement {
  const isInCarbs = useEditor(({ activeField }) => activeField === 'carbs');
  return (
    <View className="gap-1" style={style}>
      <Key label={t('editor.key.next')} isTyped onPress={() => press({ type: 'next' })} className={KEY}>
        <Text bold maxScale={1.2}>
          {t('editor.key.next')}
        </Text>
      </Key>
      <Key
        label={t('editor.key.plus')}
        isTyped
        onPress={() => press({ type: 'key', key: PLUS })}
        className={KEY}
      >
        <Icon name="add" tone={isInCarbs ? 'ink' : 'muted'} size={isInCarbs ? 28 : 20} />
      </Key>
    </View>
  );
}

type Props = Wording & { isSideways: boolean; isAboveTabs: boolean; keyHeight: number };

/** The keys, or Save alone while the system's keyboard is up for the note. Save stays on the right. */
export function Keypad({ t, format, isSideways, isAboveTabs, keyHeight }: Props): ReactElement {
  const isWriting = useEditor(({ activeField }) => activeField === 'note');
  const { bottom } = useSafeAreaInsets();
  // Hidden keys stay mounted, because Android sends a second thumb's events to the key that the first touched.
  const rows = (count: number): ViewStyle =>
    isWriting ? { display: 'none' } : { height: count * (keyHeight + KEY_GAP) - KEY_GAP };

  return (
    <View
      ref={keepUnshielded}
      {...KEEPS_CARET}
      className={`flex-row items-end justify-end gap-1 border-divider bg-card px-2 pt-1.5 web:touch-none ${isSideways ? 'rounded-tl-lg' : 'border-t'}`}
      style={{ paddingBottom: isAboveTabs ? 9 : Math.max(bottom, 9) }}
    >
      <DigitKeys t={t} format={format} style={rows(4)} />
      <View
        className={isWriting ? 'min-w-2/5' : 'min-w-[48px] grow gap-1'}
        style={isWriting ? undefined : rows(4)}
      >
        <NextAndPlusKeys t={t} style={rows(2)} />
        <SaveKey t={t} format={format} className={isWriting ? 'min-h-control' : 'flex-1'} />
      </View>
    </View>
  );
}
