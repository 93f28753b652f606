import { Button } from '@mantine/core';
import { closeThreadCallable, type Thread } from '@sorrel/domain';
import { useEffect, type ReactElement } from 'react';
import {
  showErrorNotification,
  showSuccessNotification,
} from '../../helpers/notifications';
import { useCallable } from '../../hooks/useCallable';

export function CloseThreadButton({
  thread,
}: {
  thread: Thread;
}): ReactElement {
  const { sendRequest, isPending, errorMessage } =
    useCallable(closeThreadCallable);

  useEffect(() => {
    if (errorMessage !== null) {
      showErrorNotification(errorMessage);
    }
  }, [errorMessage]);

  function closeThread(): void {
    const { userId, lastMessageId } = thread;
    sendRequest({ userId, lastMessageId }, () =>
      showSuccessNotification('Marked as needing no reply'),
    );
  }

  return (
    <Button
      size="md"
      variant="default"
      loading={isPending}
      onClick={closeThread}
    >
      No reply needed
    </Button>
  );
}
