import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Box } from '../ui/elements';

/** A browser would go on painting a screen that another covers, and let the Tab key wander into it. */
function Coverable({ children }: { children: ReactNode }): ReactElement {
  return (
    <Box className={`flex-1 ${useIsFocused() ? '' : 'web:[content-visibility:hidden]'}`}>{children}</Box>
  );
}

/** A navigator's `screenLayout`. */
export function coverable({ children }: { children: ReactNode }): ReactElement {
  return <Coverable>{children}</Coverable>;
}
