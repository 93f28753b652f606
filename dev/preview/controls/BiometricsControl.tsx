import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { ChoiceField } from '../components/ChoiceField';
import { ControlCard } from '../components/ControlCard';
import type { Preview } from '../preview';

const ENROLLMENT_CHOICES = [
  { value: 'faceId', label: 'Face ID' },
  { value: 'touchId', label: 'Touch ID' },
  { value: null, label: 'None' },
] as const;

const RESULT_CHOICES = [
  { value: 'success', label: 'Succeeds' },
  { value: 'failed', label: 'Fails' },
  { value: 'cancelled', label: 'Cancelled' },
] as const;

export function BiometricsControl({ platform }: Preview): ReactElement {
  const authenticator = platform.biometricAuthenticator;
  const state = useStore(authenticator.store);
  return (
    <ControlCard title="Biometrics" icon="face-recognition">
      <ChoiceField
        label="Enrolled"
        choices={ENROLLMENT_CHOICES}
        value={state.biometryType}
        onChange={biometryType =>
          authenticator.setCapabilities({ biometryType })
        }
      />
      <ChoiceField
        label="Biometric prompt"
        choices={RESULT_CHOICES}
        value={state.biometricResult}
        onChange={result => authenticator.setBiometricResult(result)}
      />
      <ChoiceField
        label="Passcode prompt"
        choices={RESULT_CHOICES}
        value={state.passcodeResult}
        onChange={result => authenticator.setPasscodeResult(result)}
      />
    </ControlCard>
  );
}
