import { Button, Group, type MantineColor } from '@mantine/core';
import type { ReactElement } from 'react';

interface DialogButtonsProps {
  confirmLabel: string;
  cancelLabel?: string;
  color?: MantineColor;
  isPending?: boolean;
  onCancel: () => void;
  /** Without it, the confirm button submits the enclosing form. */
  onConfirm?: () => void;
}

export function DialogButtons({
  confirmLabel,
  cancelLabel = 'Cancel',
  color,
  isPending,
  onCancel,
  onConfirm,
}: DialogButtonsProps): ReactElement {
  return (
    <Group justify="flex-end" gap="sm">
      <Button variant="default" onClick={onCancel}>
        {cancelLabel}
      </Button>
      <Button
        type={onConfirm ? 'button' : 'submit'}
        color={color}
        loading={isPending}
        onClick={onConfirm}
      >
        {confirmLabel}
      </Button>
    </Group>
  );
}
