import {
  lookupBarcodeCallable,
  searchFoodsCallable,
  type Food,
} from '@sorrel/domain';
import type { AppServices } from '../config/appServices';
import type { FirebaseClient } from '../config/firebaseClient';
import { findBundledFoodByBarcode } from './bundledFoods.service';
import { callFunction } from './callable.service';

export type BarcodeLookupResult =
  | { status: 'found'; food: Food }
  | { status: 'notFound' | 'offline' | 'failed' };

/** The SDK's default is 70 s, and a stalled search holds back the next one. */
const TIMEOUT_MS = 20_000;

export async function searchServerFoods(
  firebase: FirebaseClient,
  query: string,
): Promise<Food[]> {
  const { foods } = await callFunction(
    firebase,
    searchFoodsCallable,
    { query },
    { timeoutMs: TIMEOUT_MS },
  );
  return foods;
}

/**
 * Looks for a normalized `barcode` in `ownFoods`, then among the bundled foods,
 * then on the server. Only the server can answer "notFound". Never rejects.
 */
export async function lookUpBarcode(
  {
    firebase,
    networkMonitor,
  }: Pick<AppServices, 'firebase' | 'networkMonitor'>,
  barcode: string,
  ownFoods: readonly Food[],
): Promise<BarcodeLookupResult> {
  const localFood =
    ownFoods.find(food => food.barcode === barcode) ??
    findBundledFoodByBarcode(barcode);
  if (localFood !== null) {
    return { status: 'found', food: localFood };
  }
  if (!networkMonitor.isOnline()) {
    return { status: 'offline' };
  }
  try {
    const { food } = await callFunction(
      firebase,
      lookupBarcodeCallable,
      { barcode },
      { timeoutMs: TIMEOUT_MS },
    );
    return food === null ? { status: 'notFound' } : { status: 'found', food };
  } catch {
    // The SDK reports a lost connection and a server fault alike.
    return { status: networkMonitor.isOnline() ? 'failed' : 'offline' };
  }
}
