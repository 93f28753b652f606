import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useUnreadReplyCount } from '../hooks/messages/useUnreadReplyCount';
import { HabitsNavigator } from './HabitsNavigator';
import { MessagesNavigator } from './MessagesNavigator';
import { OrdersNavigator } from './OrdersNavigator';
import { ProgressNavigator } from './ProgressNavigator';
import type { TabParamList } from './routes';
import { createTabOptions, useTabBarOptions } from './tabOptions';
import { TabScreenLayout } from './TabScreenLayout';
import { TodayNavigator } from './TodayNavigator';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const tabBarOptions = useTabBarOptions();
  const unreadCount = useUnreadReplyCount();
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
      <Tab.Screen
        name="HabitsTab"
        component={HabitsNavigator}
        options={createTabOptions('Habits', 'sprout')}
      />
      <Tab.Screen
        name="ProgressTab"
        component={ProgressNavigator}
        options={createTabOptions('Progress', 'chart-line')}
      />
      <Tab.Screen
        name="OrdersTab"
        component={OrdersNavigator}
        options={createTabOptions('Orders', 'package-variant-closed')}
      />
      <Tab.Screen
        name="MessagesTab"
        component={MessagesNavigator}
        options={{
          ...createTabOptions('Messages', 'message-text-outline'),
          ...(unreadCount > 0 && {
            tabBarBadge: unreadCount,
            tabBarAccessibilityLabel: `Messages, ${unreadCount} unread`,
          }),
        }}
      />
    </Tab.Navigator>
  );
}
