import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useIsContentHidden } from '../context/LockContext';

/** Replaces Android's back action, unless onPress is null or the lock overlay is above. */
export function useHardwareBack(onPress: (() => void) | null): void {
  const isContentHidden = useIsContentHidden();
  useEffect(() => {
    if (onPress === null || isContentHidden) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onPress, isContentHidden]);
}
