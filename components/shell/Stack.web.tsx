import { type NavigatorContentProps, StackRouter, unstable_createStandardRouterNavigator } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Keeps a covered screen's layout, as a phone does. In the router's own stack, lists lose their scroll position. */
function Layers({ state, descriptors }: NavigatorContentProps<object>): ReactElement {
  return (
    <View className="flex-1">
      {state.routes.map(({ key }, index) => (
        <View
          key={key}
          aria-hidden={index !== state.index}
          className={`absolute inset-0 bg-page ${index === state.index ? '' : 'web:[content-visibility:hidden]'}`}
        >
          {descriptors[key]!.render()}
        </View>
      ))}
    </View>
  );
}

export const Stack = unstable_createStandardRouterNavigator(Layers, StackRouter);
