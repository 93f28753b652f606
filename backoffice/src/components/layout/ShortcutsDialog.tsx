import { Group, Kbd, Modal, Stack, Switch, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useShortcutSetting } from '../../hooks/useShortcuts';

const SHORTCUTS = [
  { keys: '1 – 7', description: 'Open a section' },
  { keys: '/', description: 'Search' },
  { keys: 'J', description: 'Next in the queue' },
  { keys: 'K', description: 'Previous in the queue' },
  { keys: 'N', description: 'Type a note, reply or tracking number' },
  { keys: 'A, Enter', description: 'Approve the order' },
  { keys: 'R', description: 'Start a rejection' },
  { keys: 'Ctrl + Enter', description: 'Send a reply' },
  { keys: 'Esc', description: 'Leave a field or close a dialog' },
  { keys: '?', description: 'Show this list' },
];

interface ShortcutsDialogProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ShortcutsDialog({
  isOpen,
  onClose,
}: ShortcutsDialogProps): ReactElement {
  const [isEnabled, setIsEnabled] = useShortcutSetting();
  return (
    <Modal
      opened={isOpen}
      onClose={onClose}
      title="Keyboard shortcuts"
      closeOnClickOutside
    >
      <Stack gap="sm">
        {SHORTCUTS.map(({ keys, description }) => (
          <Group key={keys} justify="space-between" wrap="nowrap">
            <Text>{description}</Text>
            <Kbd>{keys}</Kbd>
          </Group>
        ))}
        <Switch
          mt="sm"
          label="Use single-key shortcuts"
          checked={isEnabled}
          onChange={event => setIsEnabled(event.currentTarget.checked)}
        />
      </Stack>
    </Modal>
  );
}
