import { VisionCamera } from 'react-native-vision-camera';
import { visionCameraPermission } from './visionCameraPermission';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: { requestCameraPermission: jest.fn() },
}));

describe('visionCameraPermission', () => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('maps status %s to %s', async (cameraPermissionStatus, expectedStatus) => {
    Object.assign(VisionCamera, { cameraPermissionStatus });

    expect(await visionCameraPermission.getStatus()).toBe(expectedStatus);
  });

  it('reports a refused prompt as denied', async () => {
    jest.mocked(VisionCamera.requestCameraPermission).mockResolvedValue(false);

    expect(await visionCameraPermission.requestPermission()).toBe('denied');
  });
});
