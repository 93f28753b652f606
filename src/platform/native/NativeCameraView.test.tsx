import { act, render } from '@testing-library/react-native';
import { createRef, useImperativeHandle } from 'react';
import {
  Camera,
  useObjectOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { BarcodeCameraProps, PhotoCameraHandle } from '../cameraView';
import { NativeCameraView } from './NativeCameraView';

jest.mock('react-native-fs', () => ({}));
jest.mock('@sbaiahmed1/react-native-blur', () => ({}));
jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(),
  isScannedCode: (object: object) => 'value' in object,
  useObjectOutput: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

function getCameraProps() {
  return jest.mocked(Camera).mock.lastCall[0];
}

function stubController(hasTorch: boolean) {
  const setTorchMode = jest.fn().mockResolvedValue(undefined);
  const controller = { device: { hasTorch }, setTorchMode };
  jest.mocked(Camera).mockImplementation(function CameraStub({ ref }) {
    useImperativeHandle(ref, () => ({ controller }));
    return null;
  });
  return controller;
}

function renderScanner(overrides: Partial<BarcodeCameraProps>) {
  render(
    <NativeCameraView
      mode="barcode"
      isActive
      isTorchOn={false}
      onBarcodeScanned={jest.fn()}
      onUnavailable={jest.fn()}
      {...overrides}
    />,
  );
}

describe('barcode mode on iOS', () => {
  it('reports only decoded product barcodes', () => {
    const onBarcodeScanned = jest.fn();
    renderScanner({ onBarcodeScanned });
    const [options] = jest.mocked(useObjectOutput).mock.lastCall;

    options.onObjectsScanned([
      { type: 'face', faceID: 1 },
      { type: 'ean-8', value: undefined },
      { type: 'upc-e', value: '04252614' },
    ]);

    expect(onBarcodeScanned.mock.calls).toEqual([
      [{ code: '04252614', symbology: 'upc-e' }],
    ]);
  });

  it('reports a session error as unavailable', () => {
    const onUnavailable = jest.fn();
    renderScanner({ onUnavailable });

    getCameraProps().onError(new Error('No back camera'));

    expect(onUnavailable).toHaveBeenCalledTimes(1);
  });

  it('turns the torch on each time the session starts', () => {
    const controller = stubController(true);
    renderScanner({ isTorchOn: true });

    act(getCameraProps().onStarted);
    act(getCameraProps().onStopped);
    act(getCameraProps().onStarted);

    expect(controller.setTorchMode.mock.calls).toEqual([['on'], ['on']]);
  });

  it('ignores isTorchOn for a camera without a torch', () => {
    const controller = stubController(false);
    renderScanner({ isTorchOn: true });

    act(getCameraProps().onStarted);

    expect(controller.setTorchMode).not.toHaveBeenCalled();
  });
});

describe('photo mode', () => {
  it('resolves capturePhoto to a file URI', async () => {
    const image = { saveToTemporaryFileAsync: async () => '/tmp/a.jpg' };
    const photo = { toImageAsync: async () => image, dispose: jest.fn() };
    jest
      .mocked(usePhotoOutput)
      .mockReturnValue({ capturePhoto: async () => photo });
    const ref = createRef<PhotoCameraHandle>();
    render(
      <NativeCameraView
        mode="photo"
        position="front"
        ref={ref}
        isActive
        onUnavailable={jest.fn()}
      />,
    );

    expect(await ref.current?.capturePhoto()).toBe('file:///tmp/a.jpg');
  });
});
