import { FakeClock } from '../../../dev/fakes/FakeClock';
import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';
import { FakePhotoStore } from '../../../dev/fakes/FakePhotoStore';
import { PhotoLibrary } from './PhotoLibrary';

const PHOTO = { id: 'photo-1', takenAt: 1000, note: null };
const NEWER_PHOTO = { id: 'photo-2', takenAt: 2000, note: 'Week 2' };
const TEMPORARY_URI = 'file:///container-1/tmp/picked.jpg';

const clock = new FakeClock();
let storage: FakeKeyValueStorage;
let photoStore: FakePhotoStore;
let library: PhotoLibrary;

beforeEach(() => {
  storage = new FakeKeyValueStorage();
  photoStore = new FakePhotoStore();
  library = new PhotoLibrary(storage, photoStore, clock, 'alex');
});

afterEach(() => jest.restoreAllMocks());

it('lists photos newest first', async () => {
  await library.addPhoto(PHOTO, TEMPORARY_URI);
  await library.addPhoto(NEWER_PHOTO, TEMPORARY_URI);

  expect(await library.listPhotos()).toEqual([NEWER_PHOTO, PHOTO]);
});

it('stores no URI', async () => {
  await library.addPhoto(PHOTO, TEMPORARY_URI);

  expect(await storage.getMany(await storage.getAllKeys())).toEqual({
    'sorrel/accounts/alex/v1/photos/photo-1':
      '{"id":"photo-1","takenAt":1000,"note":null}',
  });
});

it("does not list another account's photos", async () => {
  await library.addPhoto(PHOTO, TEMPORARY_URI);

  expect(
    await new PhotoLibrary(storage, photoStore, clock, 'sam').listPhotos(),
  ).toEqual([]);
});

it('keeps no record when the file cannot be written', async () => {
  photoStore.setRejectWrites(true);

  await expect(library.addPhoto(PHOTO, TEMPORARY_URI)).rejects.toThrow(
    'ENOSPC',
  );

  expect(await library.listPhotos()).toEqual([]);
});

it('keeps no file when the record cannot be written', async () => {
  storage.setRejectWrites(true);

  await expect(library.addPhoto(PHOTO, TEMPORARY_URI)).rejects.toThrow();

  expect(photoStore.listPhotoIds('alex')).toEqual([]);
});

it('keeps no file when savePhoto rejects after writing it', async () => {
  const savePhoto = photoStore.savePhoto.bind(photoStore);
  jest.spyOn(photoStore, 'savePhoto').mockImplementation(async (key, uri) => {
    await savePhoto(key, uri);
    throw new Error('EACCES: cannot unlink temporaryUri');
  });

  await expect(library.addPhoto(PHOTO, TEMPORARY_URI)).rejects.toThrow(
    'EACCES',
  );

  expect(photoStore.listPhotoIds('alex')).toEqual([]);
});

it('keeps the other photos when one is deleted', async () => {
  await library.addPhoto(PHOTO, TEMPORARY_URI);
  await library.addPhoto(NEWER_PHOTO, TEMPORARY_URI);

  await library.deletePhoto('photo-1');

  expect(await library.listPhotos()).toEqual([NEWER_PHOTO]);
  expect(photoStore.listPhotoIds('alex')).toEqual(['photo-2']);
});

it('still lists a photo whose file cannot be deleted', async () => {
  await library.addPhoto(PHOTO, TEMPORARY_URI);
  jest.spyOn(photoStore, 'deletePhoto').mockRejectedValue(new Error('EACCES'));

  await expect(library.deletePhoto('photo-1')).rejects.toThrow('EACCES');

  expect(await library.listPhotos()).toEqual([PHOTO]);
});

it('lists every photo when one record is corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await library.addPhoto(NEWER_PHOTO, TEMPORARY_URI);

  await storage.setMany({ 'sorrel/accounts/alex/v1/photos/photo-1': '{' });

  expect(await library.listPhotos()).toMatchObject([
    { id: 'photo-1', note: "We couldn't read this photo's date and note." },
    NEWER_PHOTO,
  ]);
});
