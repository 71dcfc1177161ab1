import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Caption, Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  /** What a screen reader says, with the unit. */
  spoken: string;
}

function Tile({ label, value, spoken }: Figure): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={spoken}
      className="min-h-tap max-w-full min-w-tap grow items-center border-l border-divider px-0.5"
    >
      <Text size="lead" bold figures className="text-center">
        {value}
      </Text>
      <Caption className="text-center">{label}</Caption>
    </View>
  );
}

/** Key numbers side by side. They wrap when the text is large. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View className="overflow-hidden">
      {/* The shift hides the divider of whichever figure starts a line. */}
      <View className="-ml-px flex-row flex-wrap gap-y-2">
        {figures.map((figure) => (
          <Tile key={figure.label} {...figure} />
        ))}
      </View>
    </View>
  );
}
