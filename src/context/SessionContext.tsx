import { createContext, useCallback, type ReactNode } from 'react';
import { useDeletedAccountWipe } from '../hooks/account/useDeletedAccountWipe';
import {
  useSessionController,
  type ActiveSession,
  type SessionController,
} from '../hooks/account/useSessionController';
import { useSessionExpiry } from '../hooks/account/useSessionExpiry';
import { useRequiredContext } from './useRequiredContext';

const SessionContext = createContext<SessionController | null>(null);

export function SessionProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const controller = useSessionController();
  const { state, endSession, reportDeletedAccount } = controller;
  const userId = state.status === 'signed_in' ? state.session.userId : null;

  useSessionExpiry(userId, endSession);
  useDeletedAccountWipe({
    isEnabled: state.status !== 'restoring',
    signedInUserId: userId,
    onWiped: reportDeletedAccount,
  });

  return <SessionContext value={controller}>{children}</SessionContext>;
}

export function useSessionContext(): SessionController {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

/** For components under SignedInApp. */
export function useSession(): ActiveSession {
  const { state } = useSessionContext();
  if (state.status !== 'signed_in') {
    throw new Error(
      `useSession requires status signed_in, got ${state.status}`,
    );
  }
  return state.session;
}

export function useUserId(): string {
  return useSession().userId;
}

/** Signing out cancels reminders and keeps the account's photos and outbox. */
export function useSignOut(): () => Promise<void> {
  const { endSession } = useSessionContext();
  const userId = useUserId();
  return useCallback(
    () => endSession(userId, 'signed_out'),
    [endSession, userId],
  );
}
