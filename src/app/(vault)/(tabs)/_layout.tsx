import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { VaultGuard } from '../../../components/lock/VaultGuard';
import { TabBar } from '../../../components/shell/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <VaultGuard>{children}</VaultGuard>}
      tabBar={(props) => (
        <VaultGuard>
          <TabBar {...props} />
        </VaultGuard>
      )}
    />
  );
}
