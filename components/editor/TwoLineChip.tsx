import type { ReactElement } from 'react';
import { isolate } from '@/lib/domain/format';
import { shortened } from '@/lib/domain/note';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface Props {
  /** The user's own text, which may be empty. */
  name: string;
  detail: string;
  /** Where a longer name is cut. */
  mostCharacters?: number;
  role?: 'button' | 'radio';
  isChosen?: boolean;
  onPress(): void;
}

/** A meal over its carbs, or an insulin over its kind, so that about three fit across a phone. */
export function TwoLineChip({
  name,
  detail,
  mostCharacters = Infinity,
  role = 'button',
  isChosen = false,
  onPress,
}: Props): ReactElement {
  const state =
    role === 'radio'
      ? { 'aria-checked': isChosen }
      : { 'aria-pressed': isChosen, accessibilityState: { selected: isChosen } };
  return (
    <Pressable
      role={role}
      aria-label={name ? `${isolate(name)} · ${detail}` : detail}
      {...state}
      onPress={() => onPress()}
      className={`min-h-tap max-w-full min-w-[76px] justify-center rounded-md border px-1.5 active:opacity-70 ${isChosen ? 'border-accent bg-accent' : 'border-edge'}`}
    >
      <Text size="small" bold tone={isChosen ? 'onAccent' : 'ink'} className="text-center">
        {`${name && `${isolate(shortened(name, mostCharacters))}\n`}${isChosen ? '✓ ' : ''}${detail}`}
      </Text>
    </Pressable>
  );
}
