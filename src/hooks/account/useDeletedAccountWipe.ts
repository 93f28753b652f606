import { useEffect } from 'react';
import type { AppServices } from '../../config/appServices';
import { useServices } from '../../context/ServicesContext';
import { logFailure } from '../../helpers/logFailure';
import { isAccountDeleted } from '../../services/accountDeletion.service';
import {
  listLocalAccounts,
  wipeLocalAccount,
  type LocalAccount,
} from '../../storage/localAccounts';
import { useIsAppActive } from '../useIsAppActive';
import { useIsOnline } from '../useIsOnline';

interface DeletedAccountWipeOptions {
  isEnabled: boolean;
  signedInUserId: string | null;
  onWiped: (userId: string) => void;
}

/**
 * Wipes each signed-out account whose deletion a function has confirmed. It
 * runs at launch, sign-out, resume and reconnection.
 */
export function useDeletedAccountWipe({
  isEnabled,
  signedInUserId,
  onWiped,
}: DeletedAccountWipeOptions): void {
  const services = useServices();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    async function wipeIfDeleted(account: LocalAccount): Promise<void> {
      const canCallServer = isOnline && isAppActive;
      if (await isDeletionConfirmed(services, account, canCallServer)) {
        await wipeLocalAccount(services, account.userId);
        onWiped(account.userId);
      }
    }

    async function wipeDeletedAccounts(): Promise<void> {
      for (const account of await listLocalAccounts(services.keyValueStorage)) {
        if (account.userId !== signedInUserId) {
          // Not awaited: one account's failed check must not block another's wipe.
          wipeIfDeleted(account).catch(error =>
            logFailure('wipeIfDeleted', error),
          );
        }
      }
    }

    if (isEnabled) {
      wipeDeletedAccounts().catch(error =>
        logFailure('wipeDeletedAccounts', error),
      );
    }
  }, [services, isEnabled, signedInUserId, isOnline, isAppActive, onWiped]);
}

async function isDeletionConfirmed(
  { firebase }: AppServices,
  account: LocalAccount,
  canCallServer: boolean,
): Promise<boolean> {
  return (
    account.isDeleted ||
    (canCallServer && isAccountDeleted(firebase, account.userId))
  );
}
