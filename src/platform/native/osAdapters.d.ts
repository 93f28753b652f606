// Metro resolves this module to osAdapters.ios.ts or osAdapters.android.ts,
// so neither bundle imports a library that is linked only on the other OS.
import type { CameraOutput } from 'react-native-vision-camera';
import type { BlurView } from '../blurView';
import type { ScannedBarcode } from '../cameraView';
import type { HealthStore } from '../healthStore';

export const nativeHealthStore: HealthStore;
export const NativeBlurView: BlurView;
export function useBarcodeOutput(
  onBarcodeScanned: (barcode: ScannedBarcode) => void,
): CameraOutput;
