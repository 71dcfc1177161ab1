import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { RadioGroupProps } from '../ui/Chip';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';

/** A short scale of numbers, which as chips would not fit on a line. */
export function LabelledSegments(props: RadioGroupProps<number>): ReactElement {
  return (
    <View className="gap-1">
      <Text bold>{props.label}</Text>
      <Segments size="small" {...props} />
    </View>
  );
}
