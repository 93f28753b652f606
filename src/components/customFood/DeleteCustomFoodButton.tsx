import { useState, type ReactNode } from 'react';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { IconButton } from '../IconButton';

export function DeleteCustomFoodButton({
  onDelete,
}: {
  onDelete: () => void;
}): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        iconColor="danger"
        accessibilityLabel="Delete this food"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        icon="trash-can-outline"
        title="Delete this food?"
        message="It will no longer come up when you search or scan. Meals you've already logged stay in your diary."
        confirmLabel="Delete food"
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
