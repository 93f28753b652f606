import type { ReactElement } from 'react';
import type { CameraViewProps } from '../cameraView';
import { NativeBarcodeCamera } from './NativeBarcodeCamera';
import { NativePhotoCamera } from './NativePhotoCamera';

export function NativeCameraView(props: CameraViewProps): ReactElement {
  return props.mode === 'barcode' ? (
    <NativeBarcodeCamera {...props} />
  ) : (
    <NativePhotoCamera {...props} />
  );
}
