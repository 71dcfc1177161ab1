import type { ReactElement } from 'react';
import { Box, Touchable } from './elements';
import { Text } from './Text';

export interface Figure {
  label: string;
  value: string;
  /** A further line beneath the label. */
  aside?: string;
  /** Said in place of the visible texts, to add a unit for instance. */
  spoken?: string;
  onPress?(): void;
}

/** Key numbers side by side. They wrap when the text is large. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Box className="overflow-hidden">
      {/* The shift hides the divider of whichever figure starts a line. */}
      <Box className="-ml-px flex-row flex-wrap gap-y-2">
        {figures.map(({ label, value, aside, spoken, onPress }) => {
          const Cell = onPress ? Touchable : Box;
          return (
            <Cell
              key={label}
              accessible
              role={onPress ? 'button' : 'group'}
              aria-label={spoken ?? [label, value, aside].filter(Boolean).join(', ')}
              onPress={onPress}
              className={`min-h-tap max-w-full min-w-tap grow items-center border-l border-divider px-0.5 ${onPress ? 'active:opacity-60' : ''}`}
            >
              <Text size="lead" bold figures className="text-center">
                {value}
              </Text>
              <Text size="small" tone="muted" className="text-center">
                {aside ? `${label}\n${aside}` : label}
              </Text>
            </Cell>
          );
        })}
      </Box>
    </Box>
  );
}
