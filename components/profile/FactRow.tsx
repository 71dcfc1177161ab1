import type { ReactElement } from 'react';
import { Box } from '../ui/elements';
import { Text } from '../ui/Text';

/** A name and its figure on one line, or on two when the text is large. */
export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Box accessible className="flex-row flex-wrap justify-between gap-x-2">
      <Text className="shrink">{label}</Text>
      <Text bold className="shrink">
        {value}
      </Text>
    </Box>
  );
}
