import { hasRole } from '@picket/core';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useMemo } from 'react';
import { useMember } from '../context/SessionContext';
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

  return (
    <Tabs.Navigator tabBar={renderBar} screenOptions={{ headerShown: false }}>
      {tabs.map(({ name, home, icon }) => (
        <Tabs.Screen key={name} name={name} options={{ title: home, icon }}>
          {() => <TabStack home={home} routes={allowed} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
