import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { PhotosScreen } from '../screens/photos/PhotosScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { RecapScreen } from '../screens/progress/RecapScreen';
import { RecapsScreen } from '../screens/progress/RecapsScreen';
import { WeighInsScreen } from '../screens/progress/WeighInsScreen';
import type { ProgressStackParamList } from './routes';
import { STACK_SCREEN_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<ProgressStackParamList>();

export function ProgressNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Progress" component={ProgressScreen} />
      <Stack.Screen name="WeighIns" component={WeighInsScreen} />
      <Stack.Screen name="Photos" component={PhotosScreen} />
      <Stack.Screen name="Recaps" component={RecapsScreen} />
      <Stack.Screen name="Recap" component={RecapScreen} />
    </Stack.Navigator>
  );
}
