import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

/** A name and its figure on one line, or on two when the text is large. */
export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-2">
      <Text className="shrink">{label}</Text>
      <Text bold className="shrink">
        {value}
      </Text>
    </View>
  );
}
