import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CalendarTab } from '@/app/CalendarTab';
import { HomeScreen } from '@/app/home/HomeScreen';
import { InsightsScreen } from '@/app/insights/InsightsScreen';
import { SettingsScreen } from '@/app/SettingsScreen';
import type { TabParams } from '@/services/routes/coreRouteParams';

import { TabBar } from './TabBar';
import { TabFrame } from './TabFrame';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <TabFrame routeKey={route.key}>{children}</TabFrame>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Today" getComponent={() => HomeScreen} />
      <Tab.Screen name="Calendar" getComponent={() => CalendarTab} />
      <Tab.Screen name="Insights" getComponent={() => InsightsScreen} />
      <Tab.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tab.Navigator>
  );
}
