import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Coverable } from '@/components/shell/Coverable';
import { TabBar } from '@/components/shell/TabBar';

export default function TabRoutes(): ReactElement {
  return (
    <Coverable>
      <Tabs
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Coverable>{children}</Coverable>}
        tabBar={(props) => <TabBar {...props} />}
      />
    </Coverable>
  );
}
