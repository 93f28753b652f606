import {
  decodeCatalogLine,
  findCatalogFoodByBarcode,
  FoodIndex,
  type Food,
} from '@sorrel/domain';
// Written by `npm run catalog:build`. Metro's inline requires defer loading it to its first use.
import { lines } from '../generated/bundledCatalog.json';

const LINES_PER_STEP = 500;

let indexPromise: Promise<FoodIndex> | null = null;

function yieldToEventLoop(): Promise<void> {
  // React Native's setImmediate is a microtask, so it would not let touches through.
  return new Promise(resolve => setTimeout(resolve, 0));
}

async function buildIndexInSteps(): Promise<FoodIndex> {
  const index = new FoodIndex();
  await yieldToEventLoop();
  for (let start = 0; start < lines.length; start += LINES_PER_STEP) {
    await yieldToEventLoop();
    lines
      .slice(start, start + LINES_PER_STEP)
      .forEach(line => index.addRecord(decodeCatalogLine(line)));
  }
  return index;
}

/** Indexes the bundled foods on the first call, in steps shorter than a frame. */
export function loadBundledFoodIndex(): Promise<FoodIndex> {
  indexPromise ??= buildIndexInSteps();
  return indexPromise;
}

export function findBundledFoodByBarcode(barcode: string): Food | null {
  return findCatalogFoodByBarcode(lines, barcode);
}
