import { createContext, useContext } from 'react';
import type { AppLock } from '../lock/AppLock';
import { useRequiredContext } from './useRequiredContext';

export const AppLockContext = createContext<AppLock | null>(null);

export const ContentHiddenContext = createContext(false);

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'LockGuard');
}

/** True under the lock overlay: while locked, and in the app switcher. */
export function useIsContentHidden(): boolean {
  return useContext(ContentHiddenContext);
}
