import type { ReactElement } from 'react';
import { Pressable } from './Pressable';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

const LOOKS = {
  primary: { box: 'min-h-control px-4 bg-accent', tone: 'onAccent' },
  outline: { box: 'min-h-control px-4 border border-edge', tone: 'ink' },
  danger: { box: 'min-h-control px-4 border border-low', tone: 'low' },
  quiet: { box: 'min-h-tap min-w-tap px-1', tone: 'accent' },
} satisfies Record<string, { box: string; tone: Tone }>;

interface Props {
  label: string;
  onPress(): void;
  disabled?: boolean;
  className?: string;
}

interface ButtonProps extends Props {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  maxScale?: number;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, disabled, look = 'primary', icon, maxScale, className = '' } = props;
  const { box, tone } = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-1 rounded-[28px] py-1 active:opacity-70 ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {icon && <Icon name={icon} tone={tone} size={22} />}
      <Text bold tone={tone} maxScale={maxScale} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}

interface IconButtonProps extends Props {
  icon: IconName;
  tone?: Tone;
}

/** A button with one of these icons is a stepper, which takes every tap of a quick series. */
const STEPPER_ICONS: IconName[] = ['chevron-back', 'chevron-forward'];

export function IconButton(props: IconButtonProps): ReactElement {
  const { label, onPress, disabled, icon, tone, className = '' } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeats={STEPPER_ICONS.includes(icon)}
      onPress={() => onPress()}
      className={`h-tap w-tap items-center justify-center rounded-full active:opacity-50 ${disabled ? 'opacity-30' : ''} ${className}`}
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}
