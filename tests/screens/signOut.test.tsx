import { getLocalDate } from '@sorrel/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { findEntry } from '../support/diaryActions';
import { renderApp } from '../support/renderApp';
import {
  pressButton,
  pressTab,
  selectRadio,
  setOnline,
} from '../support/screenActions';
import {
  renderSettings,
  signOutFromSettings,
} from '../support/settingsActions';
import { submitCredentials } from '../support/signInActions';
import { saveServerEntries } from '../support/testDiary';
import { saveTestMessage } from '../support/testMessages';
import { readServerProfile } from '../support/testProfiles';
import { createTestFoodEntry } from '../support/testRecords';
import { createTestPatient } from '../support/testUsers';

const PHOTO_LABEL = /^Photo from/;

/** Leaves an entry, a reply, a photo and an unsynced setting, then signs another patient in. */
async function switchAccounts() {
  const firstPatient = await createTestPatient();
  await saveServerEntries(firstPatient, [
    createTestFoodEntry({ date: getLocalDate(Date.now()) }),
  ]);
  await saveTestMessage(firstPatient.uid, { author: 'pharmacist' });
  const { platform } = await renderApp({ patient: firstPatient });
  await findEntry('Porridge oats');
  await screen.findByLabelText('Messages, 1 unread');
  await setOnline(platform, false);
  await pressTab('Progress');
  await pressButton('Add photo');
  await pressButton('Choose from library');
  await pressButton('Save photo');
  await screen.findByLabelText(PHOTO_LABEL);
  await pressButton('Settings');
  await selectRadio('Stones and pounds');
  await signOutFromSettings();

  await setOnline(platform, true);
  await submitCredentials(await createTestPatient({ name: 'Nina Newman' }));
  await pressButton('Skip introduction');
  return firstPatient;
}

it('warns about unsynced changes until they have synced', async () => {
  const { platform } = await renderSettings();
  await setOnline(platform, false);
  await selectRadio('Stones and pounds');

  await pressButton('Sign out');
  expect(screen.getByText("1 change hasn't synced yet")).toBeOnTheScreen();

  await setOnline(platform, true);
  expect(await screen.findByText('Yes, sign out')).toBeOnTheScreen();
});

it("shows a second account none of the first one's data", async () => {
  await switchAccounts();

  expect(screen.queryByText(/Porridge oats/)).toBeNull();
  expect(screen.queryByLabelText('Messages, 1 unread')).toBeNull();
  await pressTab('Progress');
  await screen.findByLabelText('Add photo');
  expect(screen.queryByLabelText(PHOTO_LABEL)).toBeNull();
  await pressButton('Settings');
  expect(screen.getByRole('radio', { name: 'Kilograms' })).toBeChecked();
});

it('restores the photos and the outbox of the first account', async () => {
  const firstPatient = await switchAccounts();

  await pressButton('Settings');
  await signOutFromSettings();
  await submitCredentials(firstPatient);
  await pressTab('Progress');

  expect(await screen.findByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readServerProfile(firstPatient)).toMatchObject({
      weightUnit: 'stone',
    }),
  );
});
