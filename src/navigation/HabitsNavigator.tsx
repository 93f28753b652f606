import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { EarlierWeeksScreen } from '../screens/habits/EarlierWeeksScreen';
import { HabitsScreen } from '../screens/habits/HabitsScreen';
import type { HabitsStackParamList } from './routes';
import { STACK_SCREEN_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<HabitsStackParamList>();

export function HabitsNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Habits" component={HabitsScreen} />
      <Stack.Screen name="EarlierWeeks" component={EarlierWeeksScreen} />
    </Stack.Navigator>
  );
}
