import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

interface Screen {
  route: { key: string };
  navigation: { getState(): { index: number; routes: { key: string }[] } };
  children: ReactNode;
}

/** The tabs' `screenLayout`. It hides inactive tabs in a browser, which would paint them and let the Tab key in. */
export function coverable({ route, navigation, children }: Screen): ReactElement {
  const { routes, index } = navigation.getState();
  const isChosen = routes[index]?.key === route.key;
  return <View className={`flex-1 ${isChosen ? '' : 'web:[content-visibility:hidden]'}`}>{children}</View>;
}
