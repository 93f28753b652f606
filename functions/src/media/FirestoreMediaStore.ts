import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import * as v from 'valibot';
import { getTypedCollection } from '../core/collections';
import type { MediaFile, MediaStore } from './mediaStore';

const mediaFileSchema = v.object({
  contentType: v.string(),
  bytes: v.custom<Buffer>(Buffer.isBuffer),
});

/** Stores each file as one document, so a file must be under Firestore's 1 MiB. */
export class FirestoreMediaStore implements MediaStore {
  private readonly files: CollectionReference<MediaFile>;

  constructor(firestore: Firestore) {
    this.files = getTypedCollection(firestore, 'media', mediaFileSchema);
  }

  async saveFile(id: string, file: MediaFile): Promise<void> {
    await this.files.doc(id).set(file);
  }

  async readFile(id: string): Promise<MediaFile | null> {
    return (await this.files.doc(id).get()).data() ?? null;
  }

  async deleteFile(id: string): Promise<void> {
    await this.files.doc(id).delete();
  }
}
