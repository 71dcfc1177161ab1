import type { ReactElement, ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BACKSPACE } from '@/lib/domain/editor/draft';
import type { EditorEvent } from '@/lib/domain/editor/reducer';
import { useWording } from '@/lib/hooks/core/contexts';
import { dispatch, useEditor } from '@/lib/hooks/editor/store';
import { haptics } from '@/lib/platform/haptics';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { useNoticeClearance } from '../ui/NoticeHost';
import { Pressable } from '../ui/Pressable';
import { Problem } from '../ui/Problem';
import { Text } from '../ui/Text';
import { FieldProblem } from './FieldCard';

const GAP = 6;
/** A browser would move the caret from the field to the key. */
const KEEPS_CARET = Platform.OS === 'web' && { onMouseDown: (event: MouseEvent) => event.preventDefault() };

function press(event: EditorEvent): void {
  haptics.key();
  dispatch(event);
}

function key(
  label: string,
  onPress: () => void,
  face: ReactNode,
  className = 'flex-1 bg-well',
): ReactElement {
  return (
    <Pressable
      key={label}
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`items-center justify-center rounded-sm active:opacity-60 ${className}`}
    >
      {face}
    </Pressable>
  );
}

function Keys({ height, onSave }: { height: number; onSave(): void }): ReactElement {
  const { t, format } = useWording();
  const labels = { [format.decimalMark]: t('editor.key.decimal'), [BACKSPACE]: t('editor.key.backspace') };
  const rows = ['123', '456', '789', `${format.decimalMark}0${BACKSPACE}`].map((row) => (
    <View key={row} className="flex-1 flex-row gap-1">
      {Array.from(row, (symbol) =>
        key(
          labels[symbol] ?? symbol,
          () => press({ type: 'key', key: symbol }),
          symbol === BACKSPACE ? (
            <Icon name="backspace-outline" tone="ink" size={28} />
          ) : (
            <Text size="title" bold maxScale={1.4}>
              {symbol}
            </Text>
          ),
        ),
      )}
    </View>
  ));
  const [next, save] = [t('editor.key.next'), t('common.save')];
  return (
    <View {...KEEPS_CARET} className="flex-row gap-1" style={{ height }}>
      <View className="min-w-[144px] flex-1 gap-1">{rows}</View>
      <View className="min-w-1/4 gap-1">
        {key(
          next,
          () => press({ type: 'next' }),
          <Text bold maxScale={1.2}>
            {next}
          </Text>,
          'flex-1 bg-well',
        )}
        {key(
          save,
          onSave,
          <Text bold tone="onAccent" maxScale={1.2}>
            {save}
          </Text>,
          'h-3/4 bg-accent px-1',
        )}
      </View>
    </View>
  );
}

interface Props {
  isSideways: boolean;
  isAboveTabs: boolean;
  keyHeight: number;
  onSave(): void;
}

/** The keys, or Save alone while the system's keyboard is up for the note. Save stays on the right. */
export function Keypad({ isSideways, isAboveTabs, keyHeight, onSave }: Props): ReactElement {
  const { t } = useWording();
  const failure = useEditor((state) => state.failure);
  const isWriting = useEditor(({ activeField }) => activeField === 'note');
  const { bottom } = useSafeAreaInsets();
  const height = 4 * keyHeight + 3 * GAP;
  useNoticeClearance(isAboveTabs ? height : height - 54);

  return (
    <View
      className={`justify-end gap-1 border-divider bg-card px-2 pt-1.5 ${isSideways ? 'rounded-tl-lg' : 'border-t'}`}
      style={{ paddingBottom: isAboveTabs ? 9 : Math.max(bottom, 9) }}
    >
      <FieldProblem place="entry" />
      {failure !== null && <Problem text={failure} />}
      {isWriting ? (
        <Button label={t('common.save')} maxScale={1.2} onPress={onSave} className="min-w-2/5 self-end" />
      ) : (
        <Keys height={height} onSave={onSave} />
      )}
    </View>
  );
}
