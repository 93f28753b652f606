import type { CatalogEntry, CatalogRecord } from '@sorrel/domain';
import path from 'node:path';

import { addHouseholdPortions } from './branded/householdPortions';
import { addImputedServings } from './branded/imputedServings';
import { createProductEntries } from './branded/productEntries';
import type { BuildReport } from './BuildReport';
import { collapseDuplicates } from './collapseDuplicates';
import { createGenericEntries } from './generic/genericEntries';
import { readPortionSets } from './generic/portionSets';
import { readCofidFoods } from './generic/readCofidFoods';
import { readFnddsWeights, readSrLegacyWeights } from './generic/usdaWeights';

function countEntries(
  kind: string,
  entries: CatalogEntry[],
  report: BuildReport,
): void {
  for (const { food } of entries) {
    report.countRow(`${kind} kept`);
    if (food.portions.length > 0) {
      report.countRow(`${kind} kept: with portions`);
    }
    if (food.per100g.fibreG === null) {
      report.countRow(`${kind} kept: with unknown fibre`);
    }
  }
}

/** Turns the files in `dataDirectory` into catalog records, in descending popularity. */
export function createCatalog(
  dataDirectory: string,
  report: BuildReport,
): CatalogRecord[] {
  const resolvePath = (fileName: string): string =>
    path.join(dataDirectory, fileName);

  const labelledProducts = createProductEntries(dataDirectory, report);
  const portionSets = readPortionSets(resolvePath('portions.csv'), {
    srLegacyWeights: readSrLegacyWeights(
      resolvePath('sources/usda_sr_legacy_portions.csv.gz'),
    ),
    fnddsWeights: readFnddsWeights(
      resolvePath('sources/usda_fndds_2019_2020_portions.csv.gz'),
    ),
    products: labelledProducts
      .map(({ food }) => food)
      .filter(food => food.portions.length > 0),
  });
  const cofidFoods = readCofidFoods(
    resolvePath('sources/cofid_2021_proximates.csv'),
    report,
  );
  const genericEntries = createGenericEntries(
    cofidFoods,
    resolvePath('generic_foods.csv'),
    portionSets,
  );
  const productEntries = addImputedServings(
    addHouseholdPortions(labelledProducts, genericEntries),
  );

  countEntries('generic', genericEntries, report);
  countEntries('product', productEntries, report);
  return collapseDuplicates([...genericEntries, ...productEntries], report);
}
