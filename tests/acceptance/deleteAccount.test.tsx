import { screen } from '@testing-library/react-native';
import {
  findDeletionNotice,
  openDeleteAccount,
  renderAppWithPhoto,
  submitDeletion,
} from '../support/deletionActions';
import { submitCredentials } from '../support/signInActions';

it('acceptance 12: after deleting the account, sign-in fails and local photos are gone', async () => {
  const { patient, platform } = await renderAppWithPhoto();
  await openDeleteAccount();

  await submitDeletion('DELETE', patient.password);
  await findDeletionNotice();
  await submitCredentials(patient);

  expect(
    await screen.findByText('No account — start on our website'),
  ).toBeOnTheScreen();
  expect(platform.photoStore.listPhotoIds(patient.uid)).toEqual([]);
});
