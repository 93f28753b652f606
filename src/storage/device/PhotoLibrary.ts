import * as v from 'valibot';
import type { Clock } from '../../platform/clock';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import type { PhotoStore, PhotoUris } from '../../platform/photoStore';
import { AccountStorage } from '../AccountStorage';

const NAME_PREFIX = 'photos/';
const CORRUPT_RECORD_NOTE = "We couldn't read this photo's date and note.";

// There is no URI field: the iOS container path changes on update.
const progressPhotoSchema = v.object({
  id: v.string(),
  takenAt: v.number(),
  note: v.nullable(v.string()),
});
export type ProgressPhoto = v.InferOutput<typeof progressPhotoSchema>;

/**
 * One account's progress photos. Each has its own storage key, so a corrupt
 * value affects no other photo.
 */
export class PhotoLibrary {
  private readonly storage: AccountStorage;

  constructor(
    keyValueStorage: KeyValueStorage,
    private readonly photoStore: PhotoStore,
    private readonly clock: Clock,
    private readonly userId: string,
  ) {
    this.storage = new AccountStorage(keyValueStorage, userId);
  }

  /**
   * Newest first. A photo with a corrupt record is listed with the current
   * time, so that the patient can still see, edit and delete it.
   */
  async listPhotos(): Promise<ProgressPhoto[]> {
    const names = await this.storage.listNames();
    const { values, corruptNames } = await this.storage.readValues(
      names.filter(name => name.startsWith(NAME_PREFIX)),
      progressPhotoSchema,
    );
    const recoveredPhotos = corruptNames.map(name => ({
      id: name.slice(NAME_PREFIX.length),
      takenAt: this.clock.getNowMs(),
      note: CORRUPT_RECORD_NOTE,
    }));
    return [...values.values(), ...recoveredPhotos].sort(
      (first, second) => second.takenAt - first.takenAt,
    );
  }

  getPhotoUris(photoId: string): PhotoUris {
    return this.photoStore.getPhotoUris({ userId: this.userId, photoId });
  }

  /**
   * Keeps `temporaryUri` on failure. The record is written first, so that a
   * crash never leaves a file that the patient cannot see or delete.
   */
  async addPhoto(photo: ProgressPhoto, temporaryUri: string): Promise<void> {
    await this.saveDetails(photo);
    try {
      await this.photoStore.savePhoto(
        { userId: this.userId, photoId: photo.id },
        temporaryUri,
      );
    } catch (error) {
      await this.deletePhoto(photo.id);
      throw error;
    }
  }

  saveDetails(photo: ProgressPhoto): Promise<void> {
    return this.storage.writeValues(new Map([[NAME_PREFIX + photo.id, photo]]));
  }

  /** The record is removed last, so that a failure leaves no unlisted file. */
  async deletePhoto(photoId: string): Promise<void> {
    await this.photoStore.deletePhoto({ userId: this.userId, photoId });
    await this.storage.removeValues([NAME_PREFIX + photoId]);
  }
}
