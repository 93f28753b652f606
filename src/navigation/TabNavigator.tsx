import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import type { TabParamList } from './routes';
import { createTabOptions, useTabBarOptions } from './tabOptions';
import { TabScreenLayout } from './TabScreenLayout';
import { TodayNavigator } from './TodayNavigator';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const tabBarOptions = useTabBarOptions();
  return (
    <Tab.Navigator
      screenOptions={tabBarOptions}
      screenLayout={({ children }) => (
        <TabScreenLayout>{children}</TabScreenLayout>
      )}
    >
      <Tab.Screen
        name="TodayTab"
        component={TodayNavigator}
        options={createTabOptions('Today', 'silverware-fork-knife')}
      />
    </Tab.Navigator>
  );
}
