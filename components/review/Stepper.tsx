import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  name: string;
  /** The accessible names of the back and forward buttons. */
  labels: [string, string];
  isLast?: boolean;
  onStep(direction: -1 | 1): void;
}

/** A day or an hour between two arrows. */
export function Stepper({ name, labels, isLast, onStep }: Props): ReactElement {
  return (
    <View className="flex-row items-center">
      <IconButton icon="chevron-back" label={labels[0]} onPress={() => onStep(-1)} />
      <Text testID="step-name" aria-live="polite" bold maxScale={1.5} className="flex-1 text-center">
        {name}
      </Text>
      <IconButton icon="chevron-forward" label={labels[1]} disabled={isLast} onPress={() => onStep(1)} />
    </View>
  );
}
