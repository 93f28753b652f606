import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes every screen above the Orders tab's first one. */
export function useOpenOrdersTab(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () =>
      navigation.navigate(
        'Tabs',
        { screen: 'OrdersTab', params: { screen: 'Orders', pop: true } },
        { pop: true },
      ),
    [navigation],
  );
}
