import { normalizeBarcode, type Food } from '@sorrel/domain';
import { useMemo, useRef, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ScannedBarcode } from '../../platform/cameraView';
import { useOwnFoods } from '../diary/useOwnFoods';
import { useBarcodeLookup } from '../foods/useBarcodeLookup';

export interface BarcodeLookupState {
  status: 'loading' | 'notFound' | 'offline' | 'failed';
  barcode: string;
}

interface BarcodeScan {
  /** null while waiting for a barcode. */
  lookup: BarcodeLookupState | null;
  handleScannedBarcode: (scanned: ScannedBarcode) => void;
  /** barcode must be normalized. */
  startLookup: (barcode: string) => Promise<void>;
  resetScan: () => void;
}

export function useBarcodeScan(onFoodFound: (food: Food) => void): BarcodeScan {
  const { haptics } = useServices();
  const { customFoods, allFoods } = useOwnFoods();
  const lookupBarcode = useBarcodeLookup(
    useMemo(() => [...customFoods, ...allFoods], [customFoods, allFoods]),
  );
  const [lookup, setLookup] = useState<BarcodeLookupState | null>(null);
  // A ref, because the camera reports further frames before the next render.
  const currentBarcodeRef = useRef<string | null>(null);

  async function startLookup(barcode: string): Promise<void> {
    currentBarcodeRef.current = barcode;
    setLookup({ status: 'loading', barcode });
    const result = await lookupBarcode(barcode);
    if (currentBarcodeRef.current !== barcode) {
      return;
    }
    if (result.status === 'found') {
      onFoodFound(result.food);
    } else {
      setLookup({ status: result.status, barcode });
    }
  }

  function handleScannedBarcode({ code, symbology }: ScannedBarcode): void {
    const barcode = normalizeBarcode(code, symbology);
    if (barcode !== null && currentBarcodeRef.current === null) {
      haptics.playEffect('selection');
      startLookup(barcode);
    }
  }

  function resetScan(): void {
    currentBarcodeRef.current = null;
    setLookup(null);
  }

  return { lookup, handleScannedBarcode, startLookup, resetScan };
}
