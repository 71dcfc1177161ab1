import type { ReactElement, ReactNode } from 'react';
import { Box } from '../ui/elements';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's share of a day's card. */
export function CardSlice({ isFirst, isLast, children }: Props): ReactElement {
  return (
    <Box
      className={`relative mx-2 overflow-hidden bg-card ${isFirst ? 'rounded-t-lg' : ''} ${isLast ? 'mb-1 rounded-b-lg' : ''}`}
    >
      {children}
      {!isLast && <Box className="absolute inset-x-3 bottom-0 h-px bg-divider" />}
    </Box>
  );
}
