import { BuildReport } from './BuildReport';
import { createCatalog } from './createCatalog';
import { DATA_DIRECTORY } from './paths';
import {
  calculateInputChecksum,
  isCatalogCurrent,
  markCatalogCurrent,
} from './staleness';
import { writeCatalog } from './writeCatalog';

// Progress goes to stderr, because foods:search builds first and prints JSON to stdout.
const inputChecksum = calculateInputChecksum();
if (process.argv.includes('--force') || !isCatalogCurrent(inputChecksum)) {
  console.error('Building the food catalog');
  const report = new BuildReport();
  writeCatalog(createCatalog(DATA_DIRECTORY, report));
  markCatalogCurrent(inputChecksum);
  console.error(report.formatCounts());
}
