import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  BUNDLED_CATALOG_PATH,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
} from './paths';

const CHECKSUM_PATH = path.join(OUTPUT_DIRECTORY, 'inputs.sha256');
const INPUT_DIRECTORIES = [
  'data',
  'functions/src/foods',
  'packages/domain/src/barcodes',
  'packages/domain/src/catalog',
  'packages/domain/src/search',
  'packages/domain/src/text',
  'scripts/catalog',
];
const INPUT_FILE_PATTERN = /(\.csv|\.gz|(?<!\.test)\.ts)$/;

/** A checksum of the data and code that the catalog is built from. */
export function calculateInputChecksum(): string {
  const hash = createHash('sha256');
  for (const relativeDirectory of INPUT_DIRECTORIES) {
    const directory = path.join(ROOT_DIRECTORY, relativeDirectory);
    const fileNames = readdirSync(directory, {
      recursive: true,
      encoding: 'utf8',
    });
    for (const fileName of fileNames
      .filter(name => INPUT_FILE_PATTERN.test(name))
      .sort()) {
      hash.update(readFileSync(path.join(directory, fileName)));
    }
  }
  return hash.digest('hex');
}

export function isCatalogCurrent(inputChecksum: string): boolean {
  return (
    existsSync(BUNDLED_CATALOG_PATH) &&
    existsSync(CHECKSUM_PATH) &&
    readFileSync(CHECKSUM_PATH, 'utf8') === inputChecksum
  );
}

export function markCatalogCurrent(inputChecksum: string): void {
  writeFileSync(CHECKSUM_PATH, inputChecksum);
}
