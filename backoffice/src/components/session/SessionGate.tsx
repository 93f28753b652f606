import { Center, Loader } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useQueryClient } from '@tanstack/react-query';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  SessionContext,
  type SignOutReason,
} from '../../context/SessionContext';
import { clearLastActivity } from '../../helpers/lastActivity';
import { useSubscription } from '../../hooks/useSubscription';
import { SignInPage } from '../../pages/SignInPage';
import { observeSession, signOutUser } from '../../services/session.service';
import { LiveContent } from '../LiveContent';
import { IdleWarning } from './IdleWarning';

interface SessionGateProps {
  signInFooter: ReactNode;
  children: ReactNode;
}

/** Renders children only while the signed-in user has a staff/{uid} document. */
export function SessionGate({
  signInFooter,
  children,
}: SessionGateProps): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const result = useSubscription(
    useMemo(() => observeSession(services), [services]),
  );
  const session = result.status === 'success' ? result.data : null;
  const [signOutReason, setSignOutReason] = useState<SignOutReason | null>(
    null,
  );
  const hadRoleRef = useRef(false);

  const endSession = useCallback(
    (reason: SignOutReason): void => {
      setSignOutReason(reason);
      void signOutUser(services.auth);
    },
    [services],
  );

  useEffect(() => {
    if (session?.status === 'signedIn') {
      hadRoleRef.current = true;
      setSignOutReason(null);
    } else if (session?.status === 'withoutRole') {
      endSession(hadRoleRef.current ? 'revoked' : 'notStaff');
    } else if (session?.status === 'signedOut') {
      hadRoleRef.current = false;
      clearLastActivity();
      queryClient.clear();
      notifications.clean();
    }
  }, [session?.status, endSession, queryClient]);

  if (session?.status === 'signedIn') {
    return (
      <SessionContext value={{ staffMember: session.staffMember, endSession }}>
        {children}
        <IdleWarning />
      </SessionContext>
    );
  }
  if (session?.status === 'signedOut') {
    return <SignInPage signOutReason={signOutReason} footer={signInFooter} />;
  }
  const loader = <Loader role="progressbar" aria-label="Loading" />;
  return (
    <Center component="main" h="100dvh">
      <LiveContent result={result} subject="your account" skeleton={loader}>
        {() => loader}
      </LiveContent>
    </Center>
  );
}
