import { VisionCamera } from 'react-native-vision-camera';
import type { Permission } from '../permission';

const PERMISSION_STATUSES = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
} as const;

export const visionCameraPermission: Permission = {
  async getStatus() {
    return PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus];
  },

  async requestPermission() {
    const isGranted = await VisionCamera.requestCameraPermission();
    return isGranted ? 'granted' : 'denied';
  },
};
