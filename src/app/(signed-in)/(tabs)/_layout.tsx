import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { createTabIcon, TabBar } from '@/components/tab-bar';
import { useAlertBadge } from '@/features/alerts/hooks/use-alert-feed';
import { useRefetchAlertsOnRejection } from '@/queries/alerts';

const TAB_OPTIONS = {
  clients: {
    title: 'Clients',
    tabBarIcon: createTabIcon('account-multiple', 'account-multiple-outline'),
  },
  alerts: { title: 'Alerts', tabBarIcon: createTabIcon('bell', 'bell-outline') },
  deposits: { title: 'Deposits', tabBarIcon: createTabIcon('bank', 'bank-outline') },
  market: { title: 'Market', tabBarIcon: createTabIcon('chart-box', 'chart-box-outline') },
  settings: { title: 'Settings', tabBarIcon: createTabIcon('cog', 'cog-outline') },
};

export default function TabsLayout(): ReactElement {
  const alertBadge = useAlertBadge();
  useRefetchAlertsOnRejection();
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" options={TAB_OPTIONS.clients} />
      <Tabs.Screen name="alerts" options={{ ...TAB_OPTIONS.alerts, tabBarBadge: alertBadge }} />
      <Tabs.Screen name="deposits" options={TAB_OPTIONS.deposits} />
      <Tabs.Screen name="market" options={TAB_OPTIONS.market} />
      <Tabs.Screen name="settings" options={TAB_OPTIONS.settings} />
    </Tabs>
  );
}
