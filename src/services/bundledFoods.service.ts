import {
  decodeCatalogLine,
  findCatalogFoodByBarcode,
  FoodIndex,
  type Food,
} from '@sorrel/domain';
// Written by `npm run catalog:build`. Metro's inline requires defer loading it to its first use.
import { lines, termFrequencies } from '../generated/bundledCatalog.json';

const LINES_PER_STEP = 350;
const TERMS_PER_STEP = 5000;

let indexPromise: Promise<FoodIndex> | null = null;

function yieldToEventLoop(): Promise<void> {
  // React Native's setImmediate is a microtask, so it would not let touches through.
  return new Promise(resolve => setTimeout(resolve, 0));
}

async function processInSteps<Item>(
  items: readonly Item[],
  itemsPerStep: number,
  processItem: (item: Item) => void,
): Promise<void> {
  for (let start = 0; start < items.length; start += itemsPerStep) {
    await yieldToEventLoop();
    items.slice(start, start + itemsPerStep).forEach(processItem);
  }
}

async function buildIndexInSteps(): Promise<FoodIndex> {
  // Lets the screen render before the bundled catalog is loaded.
  await yieldToEventLoop();
  const index = new FoodIndex();
  await processInSteps(lines, LINES_PER_STEP, line =>
    index.addRecord(decodeCatalogLine(line)),
  );
  await processInSteps(termFrequencies, TERMS_PER_STEP, ({ term, frequency }) =>
    index.setFrequency(term, frequency),
  );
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
