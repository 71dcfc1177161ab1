import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from './Pressable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  selected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, role = 'button', selected = false, icon }: ChipProps): ReactElement {
  const tone = selected ? 'onAccent' : 'ink';
  const shownIcon = selected ? 'checkmark' : icon;
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      className={`min-h-tap max-w-full min-w-tap flex-row items-center justify-center gap-0.5 rounded-lg border px-2 py-0.5 active:opacity-70 ${selected ? 'border-accent bg-accent' : 'border-edge'}`}
    >
      {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
      <Text size="small" bold tone={tone} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

export interface RadioGroupProps<Value> {
  /** The group's name for a screen reader. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice among chips that wrap, under a visible label. */
export function ChipGroup<Value>({ label, options, value, onChange }: RadioGroupProps<Value>): ReactElement {
  return (
    <View className="gap-1">
      <Text bold>{label}</Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}
