/** Stored photos are scaled down to this length on their longer edge. */
export const PHOTO_MAX_EDGE_PX = 2048;

export interface PhotoKey {
  userId: string;
  photoId: string;
}

export interface PhotoUris {
  photoUri: string;
  thumbnailUri: string;
}

/** Photo files in the app's private directory, excluded from OS backups. */
export interface PhotoStore {
  /**
   * Stores a copy without metadata and a thumbnail. `temporaryUri`, from
   * `PhotoPicker` or `CameraView`, is deleted on success and kept on failure.
   */
  savePhoto(key: PhotoKey, temporaryUri: string): Promise<void>;
  /** Deletes a picked or captured file that will not be saved. */
  discardTemporaryPhoto(temporaryUri: string): Promise<void>;
  /** Never persist the result: the iOS container path changes on update. */
  getPhotoUris(key: PhotoKey): PhotoUris;
  /** Idempotent. */
  deletePhoto(key: PhotoKey): Promise<void>;
  /** Idempotent. */
  deleteAllPhotos(userId: string): Promise<void>;
}
