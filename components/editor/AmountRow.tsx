import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { activateField } from '@/lib/hooks/editor/session';
import { Pressable } from '../ui/Pressable';
import { Text } from '../ui/Text';
import { AmountInput, type AmountProps } from './AmountInput';

interface Props extends AmountProps {
  /** Stands at the row's end. */
  children?: ReactNode;
}

export function AmountRow({ field, label, unit, tone, children }: Props): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-x-1">
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => activateField(field)}
        className="max-w-full grow flex-row flex-wrap items-center gap-x-1"
      >
        <Text aria-hidden bold className="min-w-[74px]">
          {label}
        </Text>
        <AmountInput field={field} label={label} unit={unit} tone={tone} />
        <Text size="small" tone="muted">
          {unit}
        </Text>
      </Pressable>
      {children}
    </View>
  );
}
