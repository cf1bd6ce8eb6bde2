import { hasRole } from '@picket/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { useMember } from '../context/SessionContext';
import { useAlertBadge } from '../hooks/alerts/useAlertBadge';
import { useNoticeOpening } from '../hooks/alerts/useNoticeOpening';
import BottomBar from './BottomBar';
import { routes } from './routes';
import { TABS } from './tabs';
import TabStack from './TabStack';

const Tabs = createBottomTabNavigator();

const renderBar = (bar) => <BottomBar {...bar} />;

export default function MainTabs() {
  const { role } = useMember();
  const allowed = useMemo(
    () => routes.filter(({ leastRole = 'staff' }) => hasRole({ role }, leastRole)),
    [role],
  );
  const tabs = TABS.filter(({ home }) => allowed.some((route) => route.name === home));
  const badges = { Alerts: useAlertBadge() };
  useNoticeOpening();

  return (
    <Tabs.Navigator tabBar={renderBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, home, icon }) => (
        <Tabs.Screen key={name} name={name} options={{ title: home, icon, ...badges[home] }}>
          {() => <TabStack home={home} routes={allowed} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
