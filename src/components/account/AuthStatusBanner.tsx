import type { ReactNode } from 'react';
import { AUTH_ERROR_TEXTS } from '../../constants/authErrorTexts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getAuthErrorReason } from '../../services/authError';
import { Banner } from '../Banner';
import { OfflineBanner } from '../OfflineBanner';

interface AuthStatusBannerProps {
  error: Error | null;
  offlineMessage: string;
  /** Shown while the phone is online and there is no error. */
  children?: ReactNode;
}

export function AuthStatusBanner({
  error,
  offlineMessage,
  children,
}: AuthStatusBannerProps): ReactNode {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <OfflineBanner message={offlineMessage} />;
  }
  if (error !== null) {
    return (
      <Banner tone="danger" {...AUTH_ERROR_TEXTS[getAuthErrorReason(error)]} />
    );
  }
  return children;
}
