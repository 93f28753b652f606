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
  const { userId, lastMessageId, patientName } = thread;
  const { sendRequest, isPending, errorMessage } = useCallable(
    closeThreadCallable,
    patientName,
  );

  useEffect(() => {
    if (errorMessage !== null) {
      showErrorNotification(errorMessage, patientName);
    }
  }, [errorMessage, patientName]);

  function closeThread(): void {
    sendRequest({ userId, lastMessageId }, () =>
      showSuccessNotification(`No reply needed for ${patientName}`),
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
