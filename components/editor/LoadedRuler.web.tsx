import { type ComponentProps, lazy, type ReactElement, Suspense } from 'react';
import { Box } from '../ui/elements';

const Loaded = lazy(async () => ({ default: (await import('./Ruler')).Ruler }));

/** Only the ruler needs Reanimated, a quarter of the code that a browser would compile before it starts. */
export function Ruler(props: ComponentProps<typeof Loaded>): ReactElement {
  return (
    <Suspense fallback={<Box className="h-ruler" />}>
      <Loaded {...props} />
    </Suspense>
  );
}
