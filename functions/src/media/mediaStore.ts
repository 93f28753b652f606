export interface MediaFile {
  contentType: string;
  bytes: Buffer;
}

/** Holds product images. An id must be valid as a document id and a file name. */
export interface MediaStore {
  saveFile(id: string, file: MediaFile): Promise<void>;
  readFile(id: string): Promise<MediaFile | null>;
  /** Resolves when id is absent too. */
  deleteFile(id: string): Promise<void>;
}
