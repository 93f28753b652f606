import type { ReactNode } from 'react';
import { HealthProvider } from '../context/HealthContext';
import { MessageFeedProvider } from '../context/MessageFeedContext';
import { OrdersProvider } from '../context/OrdersContext';
import { QueryProvider } from '../context/QueryProvider';
import { useSession } from '../context/SessionContext';
import { SyncProvider } from '../context/SyncContext';
import { useNotificationTaps } from '../hooks/notifications/useNotificationTaps';
import { navigationRef } from '../navigation/navigationRef';
import { NavigationRoot } from '../navigation/NavigationRoot';
import { RootNavigator } from '../navigation/RootNavigator';
import { OrderEffects } from './OrderEffects';

/** Mounts everything that belongs to one account. Signing out unmounts it all. */
export function SignedInApp(): ReactNode {
  const { userId, email, name } = useSession();
  useNotificationTaps({ isHeld: false });
  return (
    <QueryProvider>
      <SyncProvider userId={userId} email={email} displayName={name}>
        <MessageFeedProvider userId={userId}>
          <OrdersProvider>
            <HealthProvider>
              <OrderEffects />
              <NavigationRoot ref={navigationRef}>
                <RootNavigator />
              </NavigationRoot>
            </HealthProvider>
          </OrdersProvider>
        </MessageFeedProvider>
      </SyncProvider>
    </QueryProvider>
  );
}
