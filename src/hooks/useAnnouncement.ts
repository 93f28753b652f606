import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsContentHidden } from '../context/LockContext';

/** Sends message to the screen reader. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  const isContentHidden = useIsContentHidden();
  useEffect(() => {
    if (message !== null && !isContentHidden) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isContentHidden]);
}
