import type { Food } from '@sorrel/domain';
import { useCallback } from 'react';
import { useServices } from '../../context/ServicesContext';
import {
  lookUpBarcode,
  type BarcodeLookupResult,
} from '../../services/food.service';

/** The first of `ownFoods` with the barcode wins, so list custom foods first. */
export function useBarcodeLookup(
  ownFoods: readonly Food[],
): (barcode: string) => Promise<BarcodeLookupResult> {
  const services = useServices();
  return useCallback(
    barcode => lookUpBarcode(services, barcode, ownFoods),
    [services, ownFoods],
  );
}
