import { renderHook } from '@testing-library/react-native';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { useMlKitBarcodeOutput } from './useMlKitBarcodeOutput';

jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

describe('useMlKitBarcodeOutput', () => {
  it('reports only decoded product barcodes', () => {
    const listener = jest.fn();
    renderHook(() => useMlKitBarcodeOutput(listener));
    const [options] = jest.mocked(useBarcodeScannerOutput).mock.lastCall;

    options.onBarcodeScanned([
      { format: 'qr-code', rawValue: '5010029000016' },
      { format: 'ean-13', rawValue: undefined },
      { format: 'upc-a', rawValue: '898999000022' },
    ]);

    expect(listener.mock.calls).toEqual([
      [{ code: '898999000022', symbology: 'upc-a' }],
    ]);
  });
});
