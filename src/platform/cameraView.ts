import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ScannedBarcode {
  code: string;
  /** iOS reports UPC-A as `ean-13` with a leading zero. */
  symbology: 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e';
}

export interface PhotoCameraHandle {
  /** Resolves to a temporary URI for `PhotoStore.savePhoto`. */
  capturePhoto(): Promise<string>;
}

interface CommonCameraProps {
  /** Pass `false` while the screen is unfocused or the app is not active. */
  isActive: boolean;
  /** Called when the device has no camera or the session fails. */
  onUnavailable: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface BarcodeCameraProps extends CommonCameraProps {
  mode: 'barcode';
  /** Ignored by a camera without a torch. */
  isTorchOn: boolean;
  /** Called for every frame that contains a barcode, so codes repeat. */
  onBarcodeScanned: (barcode: ScannedBarcode) => void;
}

export interface PhotoCameraProps extends CommonCameraProps {
  mode: 'photo';
  position: 'front' | 'back';
  ref: Ref<PhotoCameraHandle>;
}

export type CameraViewProps = BarcodeCameraProps | PhotoCameraProps;

/** The live image without controls. Requires `cameraPermission`. */
export type CameraView = ComponentType<CameraViewProps>;
