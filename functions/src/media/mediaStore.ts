export interface MediaFile {
  contentType: string;
  bytes: Buffer;
}

/** Holds product images. An id must be valid as a document id and a file name. */
export interface MediaStore {
  put(id: string, file: MediaFile): Promise<void>;
  get(id: string): Promise<MediaFile | null>;
  /** Resolves when id is absent too. */
  remove(id: string): Promise<void>;
}
