import { formatCount } from '@sorrel/domain';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useSignOut } from '../../context/SessionContext';
import { useSyncStatus } from '../../hooks/sync/useSyncStatus';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';

export function SignOutButton(): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { pendingCount, retrySync } = useSyncStatus();
  const signOut = useMutation({ mutationFn: useSignOut() });
  const hasUnsyncedChanges = pendingCount > 0;

  function openSheet(): void {
    if (hasUnsyncedChanges) {
      retrySync();
    }
    setIsSheetOpen(true);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="logout"
        label="Sign out"
        onPress={openSheet}
      />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        icon="logout"
        tone={hasUnsyncedChanges ? 'danger' : 'primary'}
        title="Sign out of Sorrel?"
        message="Your reminders will stop. Your photos stay on this phone, hidden until you sign in again."
        confirmLabel={hasUnsyncedChanges ? 'Sign out anyway' : 'Yes, sign out'}
        cancelLabel="Stay signed in"
        isConfirming={signOut.isPending}
        onConfirm={() => signOut.mutate()}
        onCancel={() => setIsSheetOpen(false)}
      >
        {hasUnsyncedChanges && (
          <Banner
            tone="warning"
            icon="cloud-alert-outline"
            title={`${formatCount(pendingCount, "change hasn't", "changes haven't")} synced yet`}
            message="Unsynced changes and messages wait on this phone until you next sign in here."
          />
        )}
      </ConfirmationSheet>
    </>
  );
}
