import type { CameraOutput } from 'react-native-vision-camera';
import {
  type Barcode,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';
import type { ScannedBarcode } from '../cameraView';

const SYMBOLOGIES: ScannedBarcode['symbology'][] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
];

export function useMlKitBarcodeOutput(
  onBarcodeScanned: (barcode: ScannedBarcode) => void,
): CameraOutput {
  function handleBarcodes(barcodes: Barcode[]): void {
    for (const { format, rawValue } of barcodes) {
      const symbology = SYMBOLOGIES.find(candidate => candidate === format);
      if (symbology && rawValue) {
        onBarcodeScanned({ code: rawValue, symbology });
      }
    }
  }

  return useBarcodeScannerOutput({
    barcodeFormats: SYMBOLOGIES,
    onBarcodeScanned: handleBarcodes,
    // The error concerns one frame; scanning continues with the next.
    onError: console.warn,
  });
}
