import { type ReactElement, useEffect, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type {
  BarcodeCameraProps,
  CameraView,
  CameraViewProps,
  PhotoCameraProps,
} from '../../src/platform/cameraView';
import { FakeBarcodeScene } from './FakeBarcodeScene';
import type { FakeCamera } from './FakeCamera';
import { createFakePhotoUri } from './fakePhotos';

const VIEWFINDER_IMAGE = { uri: createFakePhotoUri(1) };

function FakeBarcodeCamera({
  camera,
  isActive,
  isTorchOn,
  onBarcodeScanned,
}: BarcodeCameraProps & { camera: FakeCamera }): ReactElement {
  useEffect(() => {
    camera.setBarcodeSession(isActive ? { isTorchOn, onBarcodeScanned } : null);
    return () => camera.setBarcodeSession(null);
  }, [camera, isActive, isTorchOn, onBarcodeScanned]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <FakeBarcodeScene />
      {isTorchOn && <View style={[StyleSheet.absoluteFill, styles.torch]} />}
    </View>
  );
}

function FakePhotoCamera({
  camera,
  ref,
}: PhotoCameraProps & { camera: FakeCamera }): ReactElement {
  useImperativeHandle(ref, () => camera, [camera]);
  return <Image source={VIEWFINDER_IMAGE} style={StyleSheet.absoluteFill} />;
}

export function createFakeCameraView(camera: FakeCamera): CameraView {
  return function FakeCameraView(props: CameraViewProps): ReactElement | null {
    const { isAvailable } = useStore(camera.store);
    const { onUnavailable } = props;

    useEffect(() => {
      if (!isAvailable) {
        onUnavailable();
      }
    }, [isAvailable, onUnavailable]);

    if (!isAvailable) {
      return null;
    }
    return (
      <View style={props.style} aria-hidden>
        {props.mode === 'barcode' ? (
          <FakeBarcodeCamera {...props} camera={camera} />
        ) : (
          <FakePhotoCamera {...props} camera={camera} />
        )}
      </View>
    );
  };
}

const styles = StyleSheet.create({
  torch: { backgroundColor: 'rgba(255, 250, 230, 0.14)' },
});
