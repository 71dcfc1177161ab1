import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { Amount } from '@/lib/domain/editor/draft';
import { fieldAfter, withBackspace, withKey } from '@/lib/domain/editor/keypad';
import { useFormat } from '@/lib/hooks/core/contexts';
import { activateField, editAmount, useEditor } from '@/lib/hooks/editor/session';
import { haptics } from '@/lib/platform/haptics';
import { Pressable } from '../ui/Pressable';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { KeypadShape } from './keypadShape';

/** A browser would move the caret from the field to the key. */
const KEEPS_CARET = Platform.OS === 'web' && { onMouseDown: (event: MouseEvent) => event.preventDefault() };

function type(change: (amount: Amount) => Amount): void {
  const { activeField } = useEditor.getState();
  haptics.key();
  if (activeField !== 'note') editAmount(activeField, change);
}

function next(): void {
  const { activeField, draft } = useEditor.getState();
  haptics.key();
  activateField(fieldAfter(activeField, draft!));
}

interface KeyProps {
  label: string;
  onPress(): void;
  className?: string;
  children: ReactNode;
}

function Key({ label, onPress, className = 'bg-well', children }: KeyProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className={`flex-1 items-center justify-center rounded-sm active:opacity-60 ${className}`}
    >
      {children}
    </Pressable>
  );
}

function TypingKey({ symbol }: { symbol: string }): ReactElement {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  if (symbol === '<') {
    return (
      <Key label={t('editor.key.backspace')} onPress={() => type(withBackspace)}>
        <Icon name="backspace-outline" tone="ink" size={28} />
      </Key>
    );
  }
  const [character, label] = symbol === '.' ? [decimalMark, t('editor.key.decimal')] : [symbol, symbol];
  return (
    <Key label={label} onPress={() => type((amount) => withKey(amount, character))}>
      <Text size="title" bold maxScale={1.4}>
        {character}
      </Text>
    </Key>
  );
}

export function Keypad({ height, keyHeight, rows, onSave }: KeypadShape & { onSave(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View {...KEEPS_CARET} className="flex-row gap-1" style={{ height }}>
      <View className="flex-1 gap-1">
        {rows.map((row) => (
          <View key={row} className="flex-1 flex-row gap-1">
            {Array.from(row, (symbol) => (
              <TypingKey key={symbol} symbol={symbol} />
            ))}
          </View>
        ))}
      </View>
      <View className={`gap-1 ${rows.length > 2 ? 'min-w-1/4' : ''}`}>
        <View style={{ height: keyHeight }}>
          <Key label={t('editor.key.next')} onPress={next} className="bg-well px-1">
            <Text bold maxScale={1.3}>
              {t('editor.key.next')}
            </Text>
          </Key>
        </View>
        <Key label={t('common.save')} onPress={onSave} className="bg-accent px-1">
          <Text bold tone="onAccent" maxScale={1.3}>
            {t('common.save')}
          </Text>
        </Key>
      </View>
    </View>
  );
}
