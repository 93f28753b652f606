import { createStore } from 'zustand/vanilla';
import type {
  BarcodeCameraProps,
  ScannedBarcode,
} from '../../src/platform/cameraView';
import { createFakePhotoUri } from './fakePhotos';

type BarcodeSession = Pick<
  BarcodeCameraProps,
  'isTorchOn' | 'onBarcodeScanned'
>;

/** The device behind the view that `createFakeCameraView` returns. */
export class FakeCamera {
  readonly store = createStore(() => ({ isAvailable: true }));
  private barcodeSession: BarcodeSession | null = null;
  private captureCount = 0;

  setAvailable(isAvailable: boolean): void {
    this.store.setState({ isAvailable });
  }

  isScanning(): boolean {
    return this.barcodeSession !== null;
  }

  isTorchOn(): boolean {
    return this.barcodeSession?.isTorchOn ?? false;
  }

  /** Simulates one frame. An inactive camera reports nothing. */
  emitBarcode(
    code: string,
    symbology: ScannedBarcode['symbology'] = 'ean-13',
  ): void {
    this.barcodeSession?.onBarcodeScanned({ code, symbology });
  }

  setBarcodeSession(barcodeSession: BarcodeSession | null): void {
    this.barcodeSession = barcodeSession;
  }

  async capturePhoto(): Promise<string> {
    this.captureCount += 1;
    return createFakePhotoUri(this.captureCount);
  }
}
