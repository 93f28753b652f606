export { healthKitStore as nativeHealthStore } from './healthKitStore';
export { IosBlurView as NativeBlurView } from './IosBlurView';
export { useAvFoundationBarcodeOutput as useBarcodeOutput } from './useAvFoundationBarcodeOutput';
