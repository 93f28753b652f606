export { AndroidBlurView as NativeBlurView } from './AndroidBlurView';
export { healthConnectStore as nativeHealthStore } from './healthConnectStore';
export { useMlKitBarcodeOutput as useBarcodeOutput } from './useMlKitBarcodeOutput';
