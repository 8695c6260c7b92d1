import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';

import { DoubleTapGuard } from '@/components/layout/double-tap-guard';
import type { TabParamList } from '@/constants/routes';
import { HomeScreen } from '@/features/home/screens/home-screen';
import { LibraryScreen } from '@/features/library/screens/library-screen';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';
import { StatsScreen } from '@/features/stats/screens/stats-screen';

import { TabBar } from './tab-bar';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  return (
    <DoubleTapGuard>
      <Tab.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tab.Screen name="Home" component={HomeScreen} />
        <Tab.Screen name="Library" component={LibraryScreen} />
        <Tab.Screen name="Stats" component={StatsScreen} />
        <Tab.Screen name="Settings" component={SettingsScreen} />
      </Tab.Navigator>
    </DoubleTapGuard>
  );
}
