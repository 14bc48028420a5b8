/** The five tabs. */
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBar } from '../../../src/components/shell/TabBar';

export { ErrorBoundary } from '../../../src/components/shell/ErrorBoundary';

export default function TabsLayout(): ReactNode {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
