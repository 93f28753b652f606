import { Modal, Stack, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useBlocker } from 'react-router';
import { DialogButtons } from './DialogButtons';

/** Asks before navigation, a reload or closing the tab discards a form's changes. */
export function UnsavedChangesDialog({
  hasChanges,
}: {
  hasChanges: boolean;
}): ReactElement {
  const blocker = useBlocker(hasChanges);

  useWindowEvent('beforeunload', event => {
    if (hasChanges) {
      event.preventDefault();
    }
  });

  function cancelNavigation(): void {
    blocker.reset?.();
  }

  return (
    <Modal
      opened={blocker.state === 'blocked'}
      onClose={cancelNavigation}
      title="Discard your changes?"
    >
      <Stack>
        <Text>You have changes that haven't been saved.</Text>
        <DialogButtons
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          color="red"
          onCancel={cancelNavigation}
          onConfirm={() => blocker.proceed?.()}
        />
      </Stack>
    </Modal>
  );
}
