import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';

import { useShowSupplies } from '@/components/hooks/useShowSupplies';
import { useServices } from '@/stores/AppProvider';

import { TabBar, TABS } from './TabBar';

export function TabLayout(): ReactElement {
  const { notifier } = useServices();
  const showSupplies = useShowSupplies();
  useEffect(
    () => notifier.subscribeToTaps(() => showSupplies('expiring')),
    [notifier, showSupplies],
  );

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
