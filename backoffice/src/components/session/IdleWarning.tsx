import { Button, Group, Modal, Text } from '@mantine/core';
import { formatCount } from '@sorrel/domain';
import type { ReactElement } from 'react';
import { useSession } from '../../context/SessionContext';
import { useIdleTimeout } from '../../hooks/useIdleTimeout';

const ABOVE_DIALOGS_Z_INDEX = 500;

export function IdleWarning(): ReactElement {
  const { endSession } = useSession();
  const { remainingSeconds, resetTimeout } = useIdleTimeout();

  return (
    <Modal
      opened={remainingSeconds !== null}
      onClose={resetTimeout}
      title="Are you still there?"
      zIndex={ABOVE_DIALOGS_Z_INDEX}
      overlayProps={{ blur: 8 }}
      transitionProps={{ duration: 0 }}
    >
      <Text>
        To protect patient details, we'll sign you out in{' '}
        <b>{formatCount(remainingSeconds ?? 0, 'second')}</b>.
      </Text>
      <Group justify="flex-end" mt="lg" gap="sm">
        <Button variant="default" onClick={() => endSession('requested')}>
          Sign out now
        </Button>
        <Button data-autofocus onClick={resetTimeout}>
          Stay signed in
        </Button>
      </Group>
    </Modal>
  );
}
