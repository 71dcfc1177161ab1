import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { coverable } from '@/components/shell/coverable';
import { TabBar } from '@/components/shell/TabBar';

export default function TabRoutes(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={coverable}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
