import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/lib/platform/textScale';
import type { RadioGroupProps } from './Chip';
import { Pressable } from './Pressable';
import { Text } from './Text';
import type { TextSize } from './typeScale';

interface Look {
  size?: TextSize;
  /** Sets each word on its own line, so that more choices fit in a row. */
  stacked?: boolean;
  /** Takes only the width that its choices need, so that it can share a row. */
  snug?: boolean;
}

interface SegmentProps<Value> extends Look {
  label: string;
  value: Value;
  isChosen: boolean;
  isLarge: boolean;
  onChange(value: Value): void;
}

function Segment<Value>(props: SegmentProps<Value>): ReactElement {
  const { label, value, isChosen, isLarge, onChange, size, stacked, snug } = props;
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      onPress={() => onChange(value)}
      className={`min-h-tap max-w-full min-w-tap ${snug ? '' : 'grow'} items-center justify-center rounded-sm active:opacity-70 ${isLarge ? 'px-2' : 'px-0.5'} ${isChosen ? 'bg-accent' : ''}`}
    >
      <Text size={size} bold={isChosen} tone={isChosen ? 'onAccent' : 'ink'} className="text-center">
        {stacked ? label.replace(' ', '\n') : label}
      </Text>
    </Pressable>
  );
}

/** One choice in a bar. It wraps rather than clips when the text is large. */
export function Segments<Value>({
  label,
  options,
  value,
  ...shared
}: RadioGroupProps<Value> & Look): ReactElement {
  const isLarge = useTextScale() > 1.3;
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-sm bg-well">
      {options.map((option) => (
        <Segment
          key={option.label}
          {...shared}
          {...option}
          isChosen={option.value === value}
          isLarge={isLarge}
        />
      ))}
    </View>
  );
}
