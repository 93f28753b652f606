import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { renderApp } from './renderApp';
import { fillField, pressButton } from './screenActions';
import { findTodayTab } from './signInActions';
import { createTestPatient } from './testUsers';

export const TEST_PHOTO_ID = 'photo-1';

/** Launches the app for a new patient who has one progress photo. */
export async function renderAppWithPhoto() {
  const patient = await createTestPatient();
  const platform = createFakePlatform();
  await platform.photoStore.savePhoto(
    { userId: patient.uid, photoId: TEST_PHOTO_ID },
    'file:///photo.jpg',
  );
  const app = await renderApp({ patient, platform });
  await findTodayTab();
  return { ...app, patient };
}

export async function openDeleteAccount(): Promise<void> {
  await pressButton('Settings');
  await pressButton(/Delete account/);
  await screen.findByText("This can't be undone");
}

export async function submitDeletion(
  confirmation: string,
  password: string,
): Promise<void> {
  fillField('Type DELETE', confirmation);
  fillField('Password', password);
  await pressButton('Delete my account');
}

export function findDeletionNotice() {
  return screen.findByText('Your account has been deleted');
}
