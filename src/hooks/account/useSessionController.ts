import { useCallback, useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { logFailure } from '../../helpers/logFailure';
import { signOutUser } from '../../services/auth.service';
import {
  readSession,
  removeSession,
  saveSession,
  type Session,
} from '../../storage/sessionStorage';

export type SessionEndReason = 'signed_out' | 'expired' | 'account_deleted';

export interface ActiveSession extends Session {
  /** False when the session was restored at launch. */
  isFreshSignIn: boolean;
}

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signed_in'; session: ActiveSession }
  | {
      status: 'signed_out';
      endReason: SessionEndReason;
      previousUserId: string | null;
    };

export interface SessionController {
  state: SessionState;
  startSession(session: Session): Promise<void>;
  /** Never rejects, and removes none of the account's local data. */
  endSession(userId: string, endReason: SessionEndReason): Promise<void>;
  /** Corrects `endReason` once the server has confirmed a deletion. */
  reportDeletedAccount(userId: string): void;
}

const NO_SESSION: SessionState = {
  status: 'signed_out',
  endReason: 'signed_out',
  previousUserId: null,
};

/**
 * The app stores its own session record, because Firebase Auth reports its
 * user only after a network request.
 */
export function useSessionController(): SessionController {
  const services = useServices();
  const [state, setState] = useState<SessionState>({ status: 'restoring' });

  useEffect(() => {
    readSession(services).then(
      session =>
        setState(
          session === null
            ? NO_SESSION
            : {
                status: 'signed_in',
                session: { ...session, isFreshSignIn: false },
              },
        ),
      error => {
        logFailure('readSession', error);
        setState(NO_SESSION);
      },
    );
  }, [services]);

  // The sign-out clean-up is an effect, so that it runs after the signed-in
  // screens have unmounted, and again at launch if it was interrupted.
  useEffect(() => {
    if (state.status === 'signed_out') {
      signOutUser(services.firebase).catch(error =>
        logFailure('signOutUser', error),
      );
      services.reminderScheduler
        .cancelAllReminders()
        .catch(error => logFailure('cancelAllReminders', error));
      services.fileSharer
        .deleteSharedFiles()
        .catch(error => logFailure('deleteSharedFiles', error));
    }
  }, [services, state.status]);

  const startSession = useCallback(
    async (session: Session) => {
      await saveSession(services, session);
      setState({
        status: 'signed_in',
        session: { ...session, isFreshSignIn: true },
      });
    },
    [services],
  );

  const endSession = useCallback(
    async (userId: string, endReason: SessionEndReason) => {
      await removeSession(services).catch(error =>
        logFailure('removeSession', error),
      );
      setState({ status: 'signed_out', endReason, previousUserId: userId });
    },
    [services],
  );

  const reportDeletedAccount = useCallback((userId: string) => {
    setState(current =>
      current.status === 'signed_out' && current.previousUserId === userId
        ? { ...current, endReason: 'account_deleted' }
        : current,
    );
  }, []);

  return useMemo(
    () => ({
      state,
      startSession,
      endSession,
      reportDeletedAccount,
    }),
    [state, startSession, endSession, reportDeletedAccount],
  );
}
