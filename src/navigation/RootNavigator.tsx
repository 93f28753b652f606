import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AddFoodScreen } from '../screens/food/AddFoodScreen';
import { CustomFoodScreen } from '../screens/food/CustomFoodScreen';
import { EditEntryScreen } from '../screens/food/EditEntryScreen';
import { PortionScreen } from '../screens/food/PortionScreen';
import { ScanScreen } from '../screens/food/ScanScreen';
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
      <Stack.Screen name="AddFood" component={AddFoodScreen} />
      <Stack.Screen name="Scan" component={ScanScreen} />
      <Stack.Screen name="Portion" component={PortionScreen} />
      <Stack.Screen name="EditEntry" component={EditEntryScreen} />
      <Stack.Screen name="CustomFood" component={CustomFoodScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="MedicalHelp" component={MedicalHelpScreen} />
    </Stack.Navigator>
  );
}
