import { createStore } from 'zustand/vanilla';
import type {
  PhotoKey,
  PhotoStore,
  PhotoUris,
} from '../../src/platform/photoStore';

interface StoredPhoto extends PhotoKey {
  uri: string;
}

// An empty data URI fails to load, as the path of a missing file does.
const MISSING_PHOTO_URI = 'data:,';

function hasKey(photo: StoredPhoto, key: PhotoKey): boolean {
  return photo.userId === key.userId && photo.photoId === key.photoId;
}

export class FakePhotoStore implements PhotoStore {
  readonly store = createStore<{ photos: StoredPhoto[] }>(() => ({
    photos: [],
  }));
  readonly discardedUris: string[] = [];
  private isRejectingWrites = false;

  async savePhoto(key: PhotoKey, temporaryUri: string): Promise<void> {
    if (this.isRejectingWrites) {
      throw new Error(`ENOSPC: cannot write photo ${key.photoId}`);
    }
    this.store.setState(({ photos }) => ({
      photos: [
        ...photos.filter(photo => !hasKey(photo, key)),
        { ...key, uri: temporaryUri },
      ],
    }));
  }

  async discardTemporaryPhoto(temporaryUri: string): Promise<void> {
    this.discardedUris.push(temporaryUri);
  }

  getPhotoUris(key: PhotoKey): PhotoUris {
    const { photos } = this.store.getState();
    const uri =
      photos.find(photo => hasKey(photo, key))?.uri ?? MISSING_PHOTO_URI;
    return { photoUri: uri, thumbnailUri: uri };
  }

  async deletePhoto(key: PhotoKey): Promise<void> {
    this.store.setState(({ photos }) => ({
      photos: photos.filter(photo => !hasKey(photo, key)),
    }));
  }

  async deleteAllPhotos(userId: string): Promise<void> {
    this.store.setState(({ photos }) => ({
      photos: photos.filter(photo => photo.userId !== userId),
    }));
  }

  listPhotoIds(userId: string): string[] {
    const { photos } = this.store.getState();
    return photos
      .filter(photo => photo.userId === userId)
      .map(photo => photo.photoId);
  }

  setRejectWrites(isRejectingWrites: boolean): void {
    this.isRejectingWrites = isRejectingWrites;
  }
}
