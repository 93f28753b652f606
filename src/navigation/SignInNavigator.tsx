import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen';
import { SignInCodeScreen } from '../screens/account/SignInCodeScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { MedicalHelpScreen } from '../screens/help/MedicalHelpScreen';
import type { SignInStackParamList } from './routes';
import { STACK_SCREEN_OPTIONS } from './stackOptions';

const Stack = createNativeStackNavigator<SignInStackParamList>();

export function SignInNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="MedicalHelp" component={MedicalHelpScreen} />
    </Stack.Navigator>
  );
}
