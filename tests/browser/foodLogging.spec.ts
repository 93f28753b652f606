import { listServerEntries } from '../support/testDiary';
import { createTestPatient } from '../support/testUsers';
import { expect, test } from './support/fixtures';
import { openPreview, setOnline } from './support/preview';

test('a food logged offline survives a reload and syncs as one document', async ({
  page,
}) => {
  const patient = await createTestPatient();
  await openPreview(page, patient);
  await page.getByRole('button', { name: 'Add food', exact: true }).click();
  await setOnline(page, false);

  await page.getByRole('searchbox').fill('53g porridge oats');
  await page
    .getByRole('button', { name: 'Add Porridge oats, 53 g' })
    .first()
    .click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.reload();
  await expect(page.getByLabel('Protein: 5.8 g of 50 g')).toBeVisible();
  expect(await listServerEntries(patient)).toEqual([]);
  await setOnline(page, true);

  await expect
    .poll(() => listServerEntries(patient))
    .toMatchObject([{ foodId: 'cofid-11-788', grams: 53 }]);
});

test('typing after a quick add replaces the query without another tap', async ({
  page,
}) => {
  await openPreview(page, await createTestPatient());
  await page.getByRole('button', { name: 'Add food', exact: true }).click();
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('150g chicken breast');
  await page
    .getByRole('button', { name: 'Add Chicken breast, 150 g' })
    .first()
    .click();
  await expect(page.getByRole('searchbox')).toHaveJSProperty(
    'selectionStart',
    0,
  );

  await page.keyboard.type('2 slices toast');

  await expect(page.getByRole('searchbox')).toHaveValue('2 slices toast');
});
