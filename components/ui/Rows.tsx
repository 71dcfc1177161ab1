import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTextScale } from '@/lib/platform/textScale';
import { Pressable } from './Pressable';
import { Icon, type IconName } from './Icon';
import { Caption, Text } from './Text';

interface RowProps {
  label: string;
  caption?: string;
}

const ROW = 'min-h-control flex-row items-center gap-2 px-3 py-1.5 active:bg-well';

function RowText({ label, caption }: RowProps): ReactElement {
  return (
    <View className="flex-1">
      <Text bold>{label}</Text>
      {caption ? <Caption>{caption}</Caption> : null}
    </View>
  );
}

interface LinkRowProps extends RowProps {
  icon?: IconName;
  selected?: boolean;
  onPress(): void;
}

/** A row in a flush Card that leads somewhere. */
export function LinkRow({ label, caption, icon, selected, onPress }: LinkRowProps): ReactElement {
  // Large text needs the icons' room, or its words would break.
  const hasIcons = useTextScale() < 1.5;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={caption}
      onPress={() => onPress()}
      className={`${ROW} ${selected ? 'bg-well' : ''}`}
    >
      {hasIcons && icon && <Icon name={icon} />}
      <RowText label={label} caption={caption} />
      {hasIcons && <Icon name="chevron-forward" tone="muted" size={20} />}
    </Pressable>
  );
}

/** Only draws a switch. The control around it has the role and takes the tap. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View
      className={`h-[30px] w-[50px] justify-center rounded-full px-0.5 ${isOn ? 'items-end bg-accent' : 'bg-edge'}`}
    >
      <View className="size-4 items-center justify-center rounded-full bg-card">
        {isOn && <Icon name="checkmark" size={16} />}
      </View>
    </View>
  );
}

interface ToggleRowProps extends RowProps {
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

/** A row in a flush Card, the whole of which is a switch. */
export function ToggleRow({ label, caption, isOn, disabled, onChange }: ToggleRowProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      accessibilityHint={caption}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      className={ROW}
    >
      <RowText label={label} caption={caption} />
      <View className={disabled ? 'opacity-40' : ''}>
        <SwitchTrack isOn={isOn} />
      </View>
    </Pressable>
  );
}

export function Divider(): ReactElement {
  return <View className="mx-3 h-px bg-divider" />;
}
