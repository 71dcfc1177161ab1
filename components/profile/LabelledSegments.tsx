import type { ReactElement } from 'react';
import type { RadioGroupProps } from '../ui/Chip';
import { Box } from '../ui/elements';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';

/** A short scale of numbers, which as chips would not fit on a line. */
export function LabelledSegments(props: RadioGroupProps<number>): ReactElement {
  return (
    <Box className="gap-1">
      <Text bold>{props.label}</Text>
      <Segments size="small" {...props} />
    </Box>
  );
}
