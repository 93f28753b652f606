import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useHealthAccessRequest } from '../../hooks/health/useHealthAccessRequest';
import { useHealthStatus } from '../../hooks/health/useHealthStatus';
import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { HealthDataExplanation } from './HealthDataExplanation';
import { getHealthPromptText } from './healthTexts';

interface HealthConnectionSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Explains where health data goes and requests access, or says how to restore it. */
export function HealthConnectionSheet({
  isOpen,
  onClose,
}: HealthConnectionSheetProps): ReactNode {
  return isOpen ? <OpenSheet onClose={onClose} /> : null;
}

function OpenSheet({ onClose }: { onClose: () => void }): ReactNode {
  const storeName = useServices().healthStore.displayName;
  const { status, canReadSteps } = useHealthStatus();
  const { requestAccess, openHealthSettings, isRequesting, hasFailed } =
    useHealthAccessRequest(onClose);
  // Steps become readable just before the sheet closes.
  const shownStatus = canReadSteps ? 'disconnected' : status;
  const { title, message } = getHealthPromptText(shownStatus, storeName);
  const needsConsent =
    shownStatus === 'disconnected' || shownStatus === 'loading';
  const needsPermission = ['denied', 'revoked', 'connected'].includes(
    shownStatus,
  );
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {needsConsent ? (
        <HealthDataExplanation />
      ) : (
        <AppText color="textMuted">{message}</AppText>
      )}
      {hasFailed && (
        <Banner
          tone="danger"
          title={`We couldn't reach ${storeName}`}
          message="Please try again."
        />
      )}
      {needsConsent && (
        <Button
          label="Continue"
          isLoading={isRequesting}
          onPress={requestAccess}
        />
      )}
      {needsPermission && (
        <>
          <Button label={`Open ${storeName}`} onPress={openHealthSettings} />
          <Button
            variant="secondary"
            label="Try again"
            isLoading={isRequesting}
            onPress={requestAccess}
          />
        </>
      )}
      {status === 'notInstalled' && (
        <Button label={`Get ${storeName}`} onPress={openHealthSettings} />
      )}
      <Button
        variant="text"
        size="small"
        label={status === 'unsupported' ? 'OK' : 'Not now'}
        onPress={onClose}
      />
    </Sheet>
  );
}
