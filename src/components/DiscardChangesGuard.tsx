import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ConfirmationSheet } from './ConfirmationSheet';

/** Asks before any back action removes a screen that has unsaved input. */
export function DiscardChangesGuard({
  hasUnsavedChanges,
}: {
  hasUnsavedChanges: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmationSheet
      isOpen
      icon="pencil-off-outline"
      title="Discard your changes?"
      message="What you've entered here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
