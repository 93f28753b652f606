import { screen, waitFor } from '@testing-library/react-native';
import {
  enterGrams,
  findEntry,
  openDiary,
  scanBarcode,
  searchFood,
} from '../support/diaryActions';
import { pressButton } from '../support/screenActions';
import {
  listServerEntries,
  UNKNOWN_BARCODE,
  WEETABIX_BARCODE,
} from '../support/testDiary';

it('acceptance 1: logging 53 g of porridge oats adds the entry and 5.8 g to the protein ring', async () => {
  await openDiary();

  await searchFood('porridge oats');
  await pressButton('Porridge oats, Dry · 381 kcal per 100 g');
  await enterGrams('53');
  await pressButton('Add to breakfast');

  expect(await findEntry('Porridge oats, Dry, 53 g, 202 kcal')).toBeVisible();
  expect(screen.getByLabelText('Protein: 5.8 g of 50 g')).toBeVisible();
});

it('acceptance 2: 2 portions of a scanned product have the macros of 76 g', async () => {
  const { patient, platform } = await openDiary();

  await scanBarcode(platform, WEETABIX_BARCODE);
  await pressButton('More');
  await pressButton('Add to breakfast');

  expect(await findEntry('Weetabix, 2 servings (76 g)')).toBeVisible();
  await waitFor(async () =>
    expect(await listServerEntries(patient)).toMatchObject([
      { grams: 76, macros: { proteinG: 8.4, fibreG: 7.6 } },
    ]),
  );
});

it('acceptance 3: an unknown barcode shows "Not found — search instead"', async () => {
  const { platform } = await openDiary();

  await scanBarcode(platform, UNKNOWN_BARCODE);

  expect(await screen.findByText('Not found — search instead')).toBeVisible();
});
