import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { retryOnEmulatorFault } from '../../dev/functions/retryOnEmulatorFault';
import { LOOPBACK_HOST } from '../../dev/ports';
import { deleteAccount } from '../../functions/src/accountDeletion/deleteAccount';
import { saveLocalAccount } from '../../src/storage/localAccounts';
import {
  findDeletionNotice,
  openDeleteAccount,
  renderAppWithPhoto,
  submitDeletion,
  TEST_PHOTO_ID,
} from '../support/deletionActions';
import { closeApp, renderApp } from '../support/renderApp';
import {
  fillField,
  pressButton,
  pressElement,
  setOnline,
} from '../support/screenActions';
import { findTodayTab, submitCredentials } from '../support/signInActions';
import { fetchNewestCode } from '../support/signInCodes';
import { createTestServer } from '../support/testServer';
import { createTestPatient, type TestUser } from '../support/testUsers';

const server = createTestServer();

afterEach(() => jest.restoreAllMocks());

function deleteOnOtherPhone({ uid }: TestUser) {
  return retryOnEmulatorFault(() =>
    deleteAccount({
      ...server.dependencies,
      caller: { uid, authTimeMs: Date.now() },
      ipAddress: LOOPBACK_HOST,
    }),
  );
}

function failFunctionCalls(functionName: string) {
  const sendRequest = global.fetch;
  return jest
    .spyOn(global, 'fetch')
    .mockImplementation((url, options) =>
      String(url).endsWith(`/${functionName}`)
        ? Promise.reject(new TypeError('Network request failed'))
        : sendRequest(url, options),
    );
}

describe('the Delete account screen', () => {
  it.each([
    ['remove', 'test-password', 'Type DELETE to continue'],
    ['DELETE', 'wrong-password', "That password isn't right"],
  ])(
    'refuses %j with password %j',
    async (confirmation, password, expectedMessage) => {
      await renderAppWithPhoto();
      await openDeleteAccount();

      await submitDeletion(confirmation, password);

      expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  it('is blocked while offline', async () => {
    const { platform } = await renderAppWithPhoto();
    await openDeleteAccount();

    await setOnline(platform, false);

    expect(
      screen.getByText('Connect to delete your account.'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
  });

  it('leaves no stored value or credential of the account', async () => {
    const { patient, platform } = await renderAppWithPhoto();
    await openDeleteAccount();

    await submitDeletion(' delete ', patient.password);
    await findDeletionNotice();

    await waitFor(async () => {
      expect(
        (await platform.keyValueStorage.getAllKeys()).join(),
      ).not.toContain(patient.uid);
      expect(platform.secureStorage.listKeys()).toEqual([]);
    });
  });

  it('retries a failed deletion without a second emailed code', async () => {
    const { patient } = await renderAppWithPhoto();
    await openDeleteAccount();
    fillField('Type DELETE', 'DELETE');
    await pressElement(screen.getByRole('radio', { name: 'Use a code' }));
    await pressButton('Email me a code');
    await screen.findByLabelText('6-digit code');
    fillField('6-digit code', await fetchNewestCode(patient.email));
    const fetchSpy = failFunctionCalls('deleteAccount');
    await pressButton('Delete my account');
    await screen.findByText(/We couldn't finish deleting your account/);
    fetchSpy.mockRestore();

    await pressButton('Delete my account');

    expect(await findDeletionNotice()).toBeOnTheScreen();
  });
});

it("resumes an interrupted wipe although another account's check fails", async () => {
  const platform = createFakePlatform();
  const { keyValueStorage, photoStore } = platform;
  await saveLocalAccount(keyValueStorage, { userId: 'alex', isDeleted: false });
  await saveLocalAccount(keyValueStorage, { userId: 'nina', isDeleted: true });
  await photoStore.savePhoto(
    { userId: 'nina', photoId: TEST_PHOTO_ID },
    'file:///photo.jpg',
  );
  failFunctionCalls('checkAccountDeletion');
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  await renderApp({ platform });

  await waitFor(() => expect(photoStore.listPhotoIds('nina')).toEqual([]));
});

describe('a second phone', () => {
  it('wipes a deleted account when the app resumes', async () => {
    const { patient, platform } = await renderAppWithPhoto();
    await act(async () => {
      platform.appLifecycle.setState('background');
      await deleteOnOtherPhone(patient);
    });

    await act(async () => platform.appLifecycle.setState('active'));
    await findDeletionNotice();

    expect(platform.photoStore.listPhotoIds(patient.uid)).toEqual([]);
  });

  it('wipes only the deleted one of two accounts', async () => {
    const { patient, platform } = await renderAppWithPhoto();
    await closeApp();
    const otherPatient = await createTestPatient();
    await platform.photoStore.savePhoto(
      { userId: otherPatient.uid, photoId: 'other-photo' },
      'file:///other.jpg',
    );
    await deleteOnOtherPhone(patient);

    await renderApp({ patient: otherPatient, platform });

    await waitFor(() =>
      expect(platform.photoStore.listPhotoIds(patient.uid)).toEqual([]),
    );
    expect(platform.photoStore.listPhotoIds(otherPatient.uid)).toEqual([
      'other-photo',
    ]);
  });

  it('keeps the photos after an Auth error that no function confirms as a deletion', async () => {
    const { patient, platform } = await renderAppWithPhoto();
    const { uid, email, password } = patient;
    await closeApp();
    await server.dependencies.auth.deleteUser(uid);

    await renderApp({ platform });
    await screen.findByText("You've been signed out");
    await server.dependencies.auth.createUser({ uid, email, password });
    await submitCredentials(patient);
    await findTodayTab();

    expect(platform.photoStore.listPhotoIds(uid)).toEqual([TEST_PHOTO_ID]);
  });
});
