import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { Images } from 'react-native-nitro-image';
import {
  deleteContainer,
  reactNativeFs,
} from '../../../tests/support/reactNativeFs';
import { fileSystemPhotoStore as photoStore } from './fileSystemPhotoStore';

jest.mock(
  'react-native-fs',
  () =>
    jest.requireActual('../../../tests/support/reactNativeFs').reactNativeFs,
);
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromFileAsync: jest.fn() },
}));

const KEY = { userId: 'alex', photoId: 'photo-1' };
const encodeImage = jest.fn();

// Image files are JSON here. Like a Bitmap or a UIImage, a decoded image has
// dimensions and no metadata.
function createImage(width: number, height: number) {
  return {
    width,
    height,
    resizeAsync: async (newWidth: number, newHeight: number) =>
      createImage(newWidth, newHeight),
    saveToFileAsync: async (path: string) =>
      encodeImage(path, JSON.stringify({ width, height })),
  };
}

function readImageFile(uri: string) {
  return JSON.parse(readFileSync(fileURLToPath(uri), 'utf8'));
}

function isFilePresent(uri: string): boolean {
  return existsSync(fileURLToPath(uri));
}

async function createPickedFile(overrides: object = {}): Promise<string> {
  const path = `${reactNativeFs.CachesDirectoryPath}/picked.jpg`;
  await reactNativeFs.mkdir(reactNativeFs.CachesDirectoryPath);
  const image = { width: 3000, height: 4000, ...overrides };
  writeFileSync(path, JSON.stringify(image));
  return pathToFileURL(path).href;
}

beforeEach(() => {
  encodeImage.mockImplementation(writeFileSync);
  jest.mocked(Images.loadFromFileAsync).mockImplementation(async path => {
    const { width, height } = readImageFile(pathToFileURL(path).href);
    return createImage(width, height);
  });
});

afterEach(deleteContainer);

describe('savePhoto', () => {
  it.each([
    ['photoUri', { width: 1536, height: 2048 }],
    ['thumbnailUri', { width: 384, height: 512 }],
  ] as const)('scales %s to %o', async (uriName, expectedSize) => {
    await photoStore.savePhoto(KEY, await createPickedFile());

    const uri = photoStore.getPhotoUris(KEY)[uriName];
    expect(readImageFile(uri)).toEqual(expectedSize);
  });

  it('re-encodes a photo that needs no scaling, which drops GPS metadata', async () => {
    const source = { width: 600, height: 800, gps: [53.8, -1.55] };

    await photoStore.savePhoto(KEY, await createPickedFile(source));

    const { photoUri } = photoStore.getPhotoUris(KEY);
    expect(readImageFile(photoUri)).toEqual({ width: 600, height: 800 });
  });

  it("deletes the picker's temporary file", async () => {
    const temporaryUri = await createPickedFile();

    await photoStore.savePhoto(KEY, temporaryUri);

    expect(isFilePresent(temporaryUri)).toBe(false);
  });

  it('excludes the directory from iOS backups', async () => {
    await photoStore.savePhoto(KEY, await createPickedFile());

    expect(reactNativeFs.mkdir).toHaveBeenLastCalledWith(
      expect.stringMatching(/\/photos\/alex\/photo-1$/),
      { NSURLIsExcludedFromBackupKey: true },
    );
  });
});

describe('savePhoto when the thumbnail cannot be written', () => {
  let temporaryUri: string;

  beforeEach(async () => {
    temporaryUri = await createPickedFile();
    encodeImage
      .mockImplementationOnce(writeFileSync)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(photoStore.savePhoto(KEY, temporaryUri)).rejects.toThrow(
      'ENOSPC',
    );
  });

  it('leaves no partial photo', () => {
    expect(isFilePresent(photoStore.getPhotoUris(KEY).photoUri)).toBe(false);
  });

  it('keeps the temporary file for a retry', () => {
    expect(isFilePresent(temporaryUri)).toBe(true);
  });
});

describe('getPhotoUris', () => {
  it('finds a photo after the container path changes', async () => {
    await photoStore.savePhoto(KEY, await createPickedFile());

    const newPath = `${reactNativeFs.DocumentDirectoryPath}-updated`;
    renameSync(reactNativeFs.DocumentDirectoryPath, newPath);
    reactNativeFs.DocumentDirectoryPath = newPath;

    expect(isFilePresent(photoStore.getPhotoUris(KEY).photoUri)).toBe(true);
  });
});

describe('deletion', () => {
  it('deletes a photo with its thumbnail', async () => {
    await photoStore.savePhoto(KEY, await createPickedFile());

    await photoStore.deletePhoto(KEY);

    const uris = Object.values(photoStore.getPhotoUris(KEY));
    expect(uris.filter(isFilePresent)).toEqual([]);
  });

  it("keeps the account's other photos", async () => {
    const otherKey = { userId: 'alex', photoId: 'photo-10' };
    await photoStore.savePhoto(KEY, await createPickedFile());
    await photoStore.savePhoto(otherKey, await createPickedFile());

    await photoStore.deletePhoto(KEY);

    expect(isFilePresent(photoStore.getPhotoUris(otherKey).photoUri)).toBe(
      true,
    );
  });

  it("deletes one account's photos and keeps another's", async () => {
    const otherKey = { userId: 'sam', photoId: 'photo-1' };
    await photoStore.savePhoto(KEY, await createPickedFile());
    await photoStore.savePhoto(otherKey, await createPickedFile());

    await photoStore.deleteAllPhotos('alex');

    const remainingKeys = [KEY, otherKey].filter(key =>
      isFilePresent(photoStore.getPhotoUris(key).photoUri),
    );
    expect(remainingKeys).toEqual([otherKey]);
  });

  it('resolves for an account without photos', async () => {
    await expect(photoStore.deleteAllPhotos('sam')).resolves.toBeUndefined();
  });
});
