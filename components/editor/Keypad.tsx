import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import type { Amount } from '@/lib/domain/editor/draft';
import { fieldAfter, withBackspace, withKey } from '@/lib/domain/editor/keypad';
import { useFormat } from '@/lib/hooks/contexts';
import { activateField, editAmount, useEditor } from '@/lib/hooks/editor/session';
import { haptics } from '@/lib/platform/haptics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DIGIT_ROWS = ['123', '456', '789'];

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

function CharacterKey({ character, label = character }: { character: string; label?: string }): ReactElement {
  return (
    <Key label={label} onPress={() => type((amount) => withKey(amount, character))}>
      <Text size="title" bold maxScale={1.4}>
        {character}
      </Text>
    </Key>
  );
}

export function Keypad({ keyHeight, onSave }: { keyHeight: number; onSave(): void }): ReactElement {
  const { t } = useTranslation();
  const { decimalMark } = useFormat();
  return (
    <View {...KEEPS_CARET} className="flex-row gap-1" style={{ height: 4 * keyHeight + 18 }}>
      <View className="flex-1 gap-1">
        {DIGIT_ROWS.map((digits) => (
          <View key={digits} className="flex-1 flex-row gap-1">
            {Array.from(digits, (digit) => (
              <CharacterKey key={digit} character={digit} />
            ))}
          </View>
        ))}
        <View className="flex-1 flex-row gap-1">
          <CharacterKey character={decimalMark} label={t('editor.key.decimal')} />
          <CharacterKey character="0" />
          <Key label={t('editor.key.backspace')} onPress={() => type(withBackspace)}>
            <Icon name="backspace-outline" tone="ink" size={28} />
          </Key>
        </View>
      </View>
      <View className="min-w-1/4 gap-1">
        <Key label={t('editor.key.next')} onPress={next} className="flex-1 bg-well px-1">
          <Text bold maxScale={1.3}>
            {t('editor.key.next')}
          </Text>
        </Key>
        <Key label={t('common.save')} onPress={onSave} className="flex-3 basis-2 bg-accent px-1">
          <Text bold tone="onAccent" maxScale={1.3}>
            {t('common.save')}
          </Text>
        </Key>
      </View>
    </View>
  );
}
