import type { BiometryType } from '../../platform/biometricAuthenticator';
import type { IconName } from '../Icon';

interface BiometryPresentation {
  /** Fits after "Lock with" and "Use". */
  name: string;
  icon: IconName;
}

const PRESENTATIONS: Record<BiometryType, BiometryPresentation> = {
  faceId: { name: 'Face ID', icon: 'face-recognition' },
  touchId: { name: 'Touch ID', icon: 'fingerprint' },
  biometrics: { name: 'face or fingerprint', icon: 'fingerprint' },
};

export function getBiometryPresentation(
  biometryType: BiometryType | null,
): BiometryPresentation {
  return PRESENTATIONS[biometryType ?? 'biometrics'];
}
