import { useState, type ReactElement } from 'react';
import type { ScannedBarcode } from '../../../src/platform/cameraView';
import { ControlCard } from '../components/ControlCard';
import type { Preview } from '../preview';

const SAMPLE_BARCODES = [
  { label: 'Known product', code: '5000157024671' },
  { label: 'Unknown product', code: '5099999999995' },
];

const SYMBOLOGY_BY_LENGTH: Record<number, ScannedBarcode['symbology']> = {
  8: 'ean-8',
  12: 'upc-a',
  13: 'ean-13',
};

export function BarcodeControl({ platform }: Preview): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function emitBarcode(code: string): void {
    const symbology = SYMBOLOGY_BY_LENGTH[code.length];
    if (symbology === undefined) {
      setErrorMessage('A barcode has 8, 12 or 13 digits.');
    } else if (!platform.camera.isScanning()) {
      setErrorMessage('Open the scanner in the app first.');
    } else {
      setErrorMessage(null);
      platform.camera.emitBarcode(code, symbology);
    }
  }

  function submitBarcode(form: FormData): void {
    emitBarcode(String(form.get('code')).replace(/\D/g, ''));
  }

  return (
    <ControlCard title="Barcode in view" icon="barcode-scan">
      <div className="control-row">
        {SAMPLE_BARCODES.map(({ label, code }) => (
          <button key={code} title={code} onClick={() => emitBarcode(code)}>
            {label}
          </button>
        ))}
      </div>
      <form className="control-row" action={submitBarcode}>
        <input
          name="code"
          inputMode="numeric"
          aria-label="EAN or UPC digits"
          placeholder="EAN or UPC digits"
        />
        <button>Detect</button>
      </form>
      {errorMessage !== null && <p role="alert">{errorMessage}</p>}
    </ControlCard>
  );
}
