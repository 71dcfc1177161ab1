import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { announce } from '@/lib/platform/screenReader';
import { Icon } from './Icon';
import { Text } from './Text';

/** An error beside the field that it is about. */
export function Problem({ text }: { text: string }): ReactElement {
  useEffect(() => announce(text), [text]);
  return (
    <View role="alert" className="flex-row gap-1">
      <Icon name="alert-circle" tone="low" size={18} />
      <Text size="small" bold tone="low" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
