import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsContentHidden } from '../context/LockContext';
import { useServices } from '../context/ServicesContext';
import { useIsAppActive } from './useIsAppActive';
import { usePermission } from './usePermission';

export interface CameraAccess {
  status: 'pending' | 'ready' | 'denied' | 'unavailable';
  /** True only while the screen is focused, in the foreground and unlocked. */
  isActive: boolean;
  markUnavailable: () => void;
}

/** Prompts for the camera permission once per visit to the screen. */
export function useCameraAccess(): CameraAccess {
  const { cameraPermission } = useServices();
  const permission = usePermission(cameraPermission);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isContentHidden = useIsContentHidden();
  const hasPromptedRef = useRef(false);
  const [hasAnswered, setHasAnswered] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);

  useEffect(() => {
    if (
      permission.status !== null &&
      permission.status !== 'granted' &&
      !hasPromptedRef.current
    ) {
      hasPromptedRef.current = true;
      permission.requestPermission().finally(() => setHasAnswered(true));
    }
  }, [permission]);

  function getStatus(): CameraAccess['status'] {
    if (permission.status === 'granted') {
      return isUnavailable ? 'unavailable' : 'ready';
    }
    return hasAnswered ? 'denied' : 'pending';
  }

  return {
    status: getStatus(),
    isActive: isFocused && isAppActive && !isContentHidden,
    markUnavailable: useCallback(() => setIsUnavailable(true), []),
  };
}
