import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  isOpen: boolean;
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: 'primary' | 'danger';
  isConfirming?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Content above the buttons, such as an error Banner. */
  children?: ReactNode;
}

export function ConfirmationSheet({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  tone = 'danger',
  isConfirming = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmationSheetProps): ReactNode {
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      leading={<IconDisc icon={icon} tone={tone} size={46} />}
      onClose={onCancel}
    >
      <AppText color="textMuted">{message}</AppText>
      {children}
      <Button
        variant={tone}
        label={confirmLabel}
        isLoading={isConfirming}
        onPress={onConfirm}
      />
      <Button
        variant="text"
        size="small"
        label={cancelLabel}
        onPress={onCancel}
      />
    </Sheet>
  );
}
