import { createContext, useContext } from 'react';
import type { AppLock } from '../lock/AppLock';

export const AppLockContext = createContext<AppLock | null>(null);

export const ContentHiddenContext = createContext(false);

export function useAppLock(): AppLock {
  const appLock = useContext(AppLockContext);
  if (appLock === null) {
    throw new Error('useAppLock requires a LockGuard ancestor');
  }
  return appLock;
}

/** True under the lock overlay: while locked, and in the app switcher. */
export function useIsContentHidden(): boolean {
  return useContext(ContentHiddenContext);
}
