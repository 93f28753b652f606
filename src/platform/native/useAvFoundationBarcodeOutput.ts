import { useCallback } from 'react';
import {
  type CameraOutput,
  isScannedCode,
  type ScannedObject,
  useObjectOutput,
} from 'react-native-vision-camera';
import type { ScannedBarcode } from '../cameraView';

// AVFoundation has no UPC-A type: it reports those codes as EAN-13.
const SYMBOLOGIES: ('ean-13' | 'ean-8' | 'upc-e')[] = [
  'ean-13',
  'ean-8',
  'upc-e',
];

export function useAvFoundationBarcodeOutput(
  onBarcodeScanned: (barcode: ScannedBarcode) => void,
): CameraOutput {
  const onObjectsScanned = useCallback(
    (objects: ScannedObject[]): void => {
      for (const { type, value } of objects.filter(isScannedCode)) {
        const symbology = SYMBOLOGIES.find(candidate => candidate === type);
        if (symbology && value) {
          onBarcodeScanned({ code: value, symbology });
        }
      }
    },
    [onBarcodeScanned],
  );
  return useObjectOutput({ types: SYMBOLOGIES, onObjectsScanned });
}
