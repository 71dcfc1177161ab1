import { type NavigatorContentProps, StackRouter, unstable_createStandardRouterNavigator } from 'expo-router';
import type { ReactElement } from 'react';
import { useIsEditorArriving } from '@/lib/hooks/editor/passage';
import { Box } from '../ui/elements';

/**
 * Every screen keeps its layout, as on a phone. The router's own stack takes it away in a browser, so a covered
 * list loses its place and a prepared screen is laid out only when it is needed.
 */
function Layers({ state, descriptors }: NavigatorContentProps<object>): ReactElement {
  // A prepared screen comes after the one in front.
  const front = state.routes.at(useIsEditorArriving() ? -1 : state.index);
  return (
    <Box className="relative isolate flex-1">
      {state.routes.map((route) => (
        <Box
          key={route.key}
          aria-hidden={route !== front}
          className={`absolute inset-0 bg-page web:contain-strict ${route === front ? 'z-10' : 'web:[content-visibility:hidden]'}`}
        >
          {descriptors[route.key]!.render()}
        </Box>
      ))}
    </Box>
  );
}

export const Stack = unstable_createStandardRouterNavigator(Layers, StackRouter);
