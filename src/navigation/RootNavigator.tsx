import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { MedicalHelpScreen } from '../screens/help/MedicalHelpScreen';
import type { RootStackParamList } from './routes';
import { STACK_SCREEN_OPTIONS } from './stackOptions';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="MedicalHelp" component={MedicalHelpScreen} />
    </Stack.Navigator>
  );
}
