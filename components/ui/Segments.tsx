import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/lib/platform/textScale';
import type { RadioGroupProps } from './Chip';
import { Pressable } from './Pressable';
import { Text } from './Text';
import type { TextSize } from './typeScale';

interface Props<Value> extends RadioGroupProps<Value> {
  size?: TextSize;
  /** Sets each word on its own line, so that more choices fit in a row. */
  stacked?: boolean;
  /** Takes only the room that its choices need, to stand beside something else. */
  snug?: boolean;
}

/** One choice in a bar. It wraps rather than clips when the text is large. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  size,
  stacked,
  snug,
}: Props<Value>): ReactElement {
  const isLarge = useTextScale() > 1.3;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-sm bg-well">
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            className={`min-h-tap max-w-full min-w-tap ${snug ? '' : 'grow'} items-center justify-center rounded-sm active:opacity-70 ${isLarge ? 'px-2' : 'px-0.5'} ${isChosen ? 'bg-accent' : ''}`}
          >
            <Text size={size} bold={isChosen} tone={isChosen ? 'onAccent' : 'ink'} className="text-center">
              {stacked ? option.label.replace(' ', '\n') : option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
