import type { ReactNode } from 'react';
import { useSessionContext } from '../../context/SessionContext';
import { Banner } from '../Banner';

/** Explains why the previous session ended, unless the patient signed out. */
export function SessionEndBanner(): ReactNode {
  const { state } = useSessionContext();
  if (state.status !== 'signed_out') {
    return null;
  }
  switch (state.endReason) {
    case 'signed_out':
      return null;
    case 'expired':
      return (
        <Banner
          tone="neutral"
          title="You've been signed out"
          message="Sign in again to carry on where you left off."
        />
      );
    case 'account_deleted':
      return (
        <Banner
          tone="primary"
          title="Your account has been deleted"
          message="Its data is gone from this phone too."
        />
      );
  }
}
