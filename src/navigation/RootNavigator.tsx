import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { AddressesScreen } from '../screens/addresses/AddressesScreen';
import { AddressFormScreen } from '../screens/addresses/AddressFormScreen';
import { CheckInScreen } from '../screens/checkout/CheckInScreen';
import { CheckoutAddressScreen } from '../screens/checkout/CheckoutAddressScreen';
import { CheckoutPaymentScreen } from '../screens/checkout/CheckoutPaymentScreen';
import { OrderPlacedScreen } from '../screens/checkout/OrderPlacedScreen';
import { AddFoodScreen } from '../screens/food/AddFoodScreen';
import { CustomFoodScreen } from '../screens/food/CustomFoodScreen';
import { EditEntryScreen } from '../screens/food/EditEntryScreen';
import { PortionScreen } from '../screens/food/PortionScreen';
import { ScanScreen } from '../screens/food/ScanScreen';
import { ChooseFocusScreen } from '../screens/habits/ChooseFocusScreen';
import { MedicalHelpScreen } from '../screens/help/MedicalHelpScreen';
import { ComparePhotosScreen } from '../screens/photos/ComparePhotosScreen';
import { PhotoCameraScreen } from '../screens/photos/PhotoCameraScreen';
import { PhotoFormScreen } from '../screens/photos/PhotoFormScreen';
import { PhotoViewerScreen } from '../screens/photos/PhotoViewerScreen';
import { WeighInFormScreen } from '../screens/progress/WeighInFormScreen';
import { LibrariesScreen } from '../screens/settings/LibrariesScreen';
import { LibraryNoticeScreen } from '../screens/settings/LibraryNoticeScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { NotificationsScreen } from '../screens/settings/NotificationsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TargetsScreen } from '../screens/settings/TargetsScreen';
import { YourDataScreen } from '../screens/settings/YourDataScreen';
import { BasketScreen } from '../screens/shop/BasketScreen';
import { ProductScreen } from '../screens/shop/ProductScreen';
import { SupplementsScreen } from '../screens/shop/SupplementsScreen';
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
      <Stack.Screen name="ChooseFocus" component={ChooseFocusScreen} />
      <Stack.Screen name="WeighInForm" component={WeighInFormScreen} />
      <Stack.Screen name="PhotoCamera" component={PhotoCameraScreen} />
      <Stack.Screen name="PhotoForm" component={PhotoFormScreen} />
      <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      <Stack.Screen name="ComparePhotos" component={ComparePhotosScreen} />
      <Stack.Screen name="Supplements" component={SupplementsScreen} />
      <Stack.Screen name="Product" component={ProductScreen} />
      <Stack.Screen name="Basket" component={BasketScreen} />
      <Stack.Screen name="CheckIn" component={CheckInScreen} />
      <Stack.Screen name="CheckoutAddress" component={CheckoutAddressScreen} />
      <Stack.Screen name="CheckoutPayment" component={CheckoutPaymentScreen} />
      <Stack.Screen name="OrderPlaced" component={OrderPlacedScreen} />
      <Stack.Screen name="Addresses" component={AddressesScreen} />
      <Stack.Screen name="AddressForm" component={AddressFormScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Targets" component={TargetsScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="YourData" component={YourDataScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
      <Stack.Screen name="Libraries" component={LibrariesScreen} />
      <Stack.Screen name="LibraryNotice" component={LibraryNoticeScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="MedicalHelp" component={MedicalHelpScreen} />
    </Stack.Navigator>
  );
}
