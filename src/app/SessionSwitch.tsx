import type { ReactNode } from 'react';
import { useSessionContext } from '../context/SessionContext';
import { usePushRegistration } from '../hooks/notifications/usePushRegistration';
import { SignedInApp } from './SignedInApp';
import { SignedOutApp } from './SignedOutApp';

export function SessionSwitch(): ReactNode {
  const { state } = useSessionContext();
  usePushRegistration();
  switch (state.status) {
    case 'restoring':
      // The native launch screen is still showing.
      return null;
    case 'signed_out':
      return <SignedOutApp />;
    case 'signed_in':
      return <SignedInApp key={state.session.userId} />;
  }
}
