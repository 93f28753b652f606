import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Camera, type CameraRef } from 'react-native-vision-camera';
import type { BarcodeCameraProps } from '../cameraView';
import { useBarcodeOutput } from './osAdapters';

export function NativeBarcodeCamera({
  isActive,
  isTorchOn,
  onBarcodeScanned,
  onUnavailable,
  style,
}: BarcodeCameraProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [isRunning, setIsRunning] = useState(false);
  const barcodeOutput = useBarcodeOutput(onBarcodeScanned);

  // The torchMode prop would send a torch failure to onError, like a session
  // failure, and is not applied again when the session restarts.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(console.warn);
    }
  }, [isRunning, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      style={style}
      device="back"
      outputs={[barcodeOutput]}
      isActive={isActive}
      orientationSource="interface"
      // A SurfaceView, the Android default, would not be blurred by the lock.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onUnavailable}
    />
  );
}
