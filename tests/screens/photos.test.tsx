import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakePhotoUri } from '../../dev/fakes/fakePhotos';
import type { FakePlatform } from '../../dev/fakes/fakePlatform';
import { renderProgress } from '../support/renderProgress';
import { fillField, pressButton } from '../support/screenActions';
import type { TestUser } from '../support/testUsers';

const THUMBNAIL_NAME = 'Photo from 15 Mar 2027';

let patient: TestUser;
let platform: FakePlatform;

beforeEach(async () => {
  ({ patient, platform } = await renderProgress());
  await pressButton('Add photo');
});

async function addLibraryPhoto() {
  await pressButton('Choose from library');
  await pressButton('Save photo');
}

it('saves a camera photo with its note', async () => {
  await pressButton('Take a photo');
  await pressButton('Take the photo');
  await screen.findByText('New photo');

  fillField('Note (optional)', ' <b>Week 1</b> ');
  await pressButton('Save photo');

  await pressButton(THUMBNAIL_NAME);
  expect(await screen.findByText('<b>Week 1</b>')).toBeOnTheScreen();
});

it('edits the date of a saved photo', async () => {
  await addLibraryPhoto();
  await pressButton(THUMBNAIL_NAME);

  await pressButton('Edit date and note');
  await pressButton('Date, Today');
  await pressButton('1 Mar 2027');
  await pressButton('Save photo');

  expect(
    await screen.findByRole('heading', { name: '1 Mar 2027' }),
  ).toBeOnTheScreen();
});

it('deletes the temporary file of a discarded photo', async () => {
  await pressButton('Choose from library');

  await pressButton('Back');
  await pressButton('Discard');

  await waitFor(() =>
    expect(platform.photoStore.discardedUris).toEqual([createFakePhotoUri(0)]),
  );
});

it('saves one photo when a failed save is retried', async () => {
  platform.photoStore.setRejectWrites(true);
  await addLibraryPhoto();
  await screen.findByText(/We couldn't save that/);

  platform.photoStore.setRejectWrites(false);
  await pressButton('Save photo');

  expect(
    await screen.findAllByRole('button', { name: THUMBNAIL_NAME }),
  ).toHaveLength(1);
});

it('deletes a photo and its file after confirmation', async () => {
  await addLibraryPhoto();
  await pressButton(THUMBNAIL_NAME);

  await pressButton('Delete photo');
  await pressButton('Delete');

  expect(await screen.findByText(/A photo now and then/)).toBeOnTheScreen();
  expect(platform.photoStore.listPhotoIds(patient.uid)).toEqual([]);
});

it('lists the photos when a failed read is retried', async () => {
  await pressButton('Choose from library');
  const getAllKeys = jest
    .spyOn(platform.keyValueStorage, 'getAllKeys')
    .mockRejectedValue(new Error('disk I/O error'));
  await pressButton('Save photo');
  await screen.findByText("We couldn't load your photos");

  getAllKeys.mockRestore();
  await pressButton('Try again');

  expect(
    await screen.findByRole('button', { name: THUMBNAIL_NAME }),
  ).toBeOnTheScreen();
});

it.each(['Take a photo', 'Choose from library'])(
  'links to Settings when "%s" is denied',
  async buttonName => {
    await act(async () => platform.cameraPermission.setStatus('denied'));
    platform.photoPicker.setResult('denied');
    await pressButton(buttonName);

    await pressButton('Open Settings');

    expect(platform.linkOpener.settingsOpenCount).toBe(1);
  },
);
