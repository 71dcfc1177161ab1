import type { ReactElement } from 'react';
import { isolate } from '@/lib/domain/format';
import { shortened } from '@/lib/domain/note';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';

interface Props {
  /** The user's own text. A screen reader hears all of it, even where it is cut. */
  name: string;
  /** Stands under the name, so that about three chips fit across a phone. */
  detail?: string;
  mostCharacters?: number;
  role?: 'button' | 'radio';
  isChosen?: boolean;
  onPress(): void;
}

/** A usual meal, a usual note or an insulin. */
export function NameChip({
  name,
  detail,
  mostCharacters = 40,
  role = 'button',
  isChosen = false,
  onPress,
}: Props): ReactElement {
  const state =
    role === 'radio'
      ? { 'aria-checked': isChosen }
      : { 'aria-pressed': isChosen, accessibilityState: { selected: isChosen } };
  const lines = [isolate(shortened(name, mostCharacters)), detail].filter(Boolean);
  if (isChosen) lines.push(`✓ ${lines.pop()}`);
  return (
    <Pressable
      role={role}
      aria-label={[isolate(name), detail].filter(Boolean).join(' · ')}
      {...state}
      onPress={() => onPress()}
      className={`min-h-tap max-w-full min-w-[72px] justify-center rounded-md border px-1.5 active:opacity-70 ${isChosen ? 'border-accent bg-accent' : 'border-edge'}`}
    >
      <Text size="small" bold tone={isChosen ? 'onAccent' : 'ink'} className="text-center">
        {lines.join('\n')}
      </Text>
    </Pressable>
  );
}
