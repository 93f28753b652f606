import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { navigationRef } from '../../navigation/navigationRef';
import type { RootStackParamList } from '../../navigation/routes';
import {
  subscribeToNotificationTaps,
  type NotificationTarget,
} from '../../notifications/notificationTaps';

function openTarget(target: NotificationTarget): void {
  const tabParams: RootStackParamList['Tabs'] =
    target === 'messages'
      ? { screen: 'MessagesTab' }
      : { screen: 'OrdersTab', params: { screen: 'Orders', pop: true } };
  navigationRef.navigate('Tabs', tabParams, { pop: true });
}

/**
 * Opens the screen of a tapped push or reminder. A tap made while `isHeld` is
 * true opens its screen when `isHeld` becomes false.
 */
export function useNotificationTaps({ isHeld }: { isHeld: boolean }): void {
  const services = useServices();
  useEffect(() => {
    if (isHeld) {
      return undefined;
    }
    return subscribeToNotificationTaps(services, openTarget);
  }, [services, isHeld]);
}
