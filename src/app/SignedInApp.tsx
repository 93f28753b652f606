import type { ReactNode } from 'react';
import { HealthProvider } from '../context/HealthContext';
import { MessageFeedProvider } from '../context/MessageFeedContext';
import { OrdersProvider } from '../context/OrdersContext';
import { QueryProvider } from '../context/QueryProvider';
import { useSession } from '../context/SessionContext';
import { SyncProvider } from '../context/SyncContext';
import { useIntroduction } from '../hooks/settings/useIntroduction';
import { LockGuard } from './LockGuard';
import { OrderEffects } from './OrderEffects';
import { SignedInScreens } from './SignedInScreens';

/** Mounts everything that belongs to one account. Signing out unmounts it all. */
export function SignedInApp(): ReactNode {
  const { userId, email, name, faceLockEnabled } = useSession();
  const introduction = useIntroduction();
  return (
    <QueryProvider>
      <SyncProvider
        userId={userId}
        email={email}
        displayName={name}
        faceLockEnabled={faceLockEnabled}
      >
        <MessageFeedProvider userId={userId}>
          <OrdersProvider>
            <HealthProvider>
              <OrderEffects />
              <LockGuard>
                <SignedInScreens introduction={introduction} />
              </LockGuard>
            </HealthProvider>
          </OrdersProvider>
        </MessageFeedProvider>
      </SyncProvider>
    </QueryProvider>
  );
}
