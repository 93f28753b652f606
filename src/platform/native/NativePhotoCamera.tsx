import { type ReactElement, useImperativeHandle } from 'react';
import {
  Camera,
  type CameraPhotoOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { PhotoCameraProps } from '../cameraView';
import { toFileUri } from './files';

const JPEG_QUALITY_PERCENT = 95;

async function captureToFile(output: CameraPhotoOutput): Promise<string> {
  const photo = await output.capturePhoto({ flashMode: 'off' }, {});
  try {
    // Converting to an Image applies the orientation and drops the metadata.
    const image = await photo.toImageAsync();
    return toFileUri(
      await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT),
    );
  } finally {
    photo.dispose();
  }
}

export function NativePhotoCamera({
  isActive,
  onUnavailable,
  position,
  ref,
  style,
}: PhotoCameraProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({ capturePhoto: () => captureToFile(photoOutput) }),
    [photoOutput],
  );

  return (
    <Camera
      style={style}
      device={position}
      outputs={[photoOutput]}
      isActive={isActive}
      orientationSource="interface"
      // A SurfaceView, the Android default, would not be blurred by the lock.
      implementationMode="compatible"
      onError={onUnavailable}
    />
  );
}
