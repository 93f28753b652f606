export type PhotoPickerResult =
  | { status: 'picked'; temporaryUri: string }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface PhotoPicker {
  /** Opens the photo library. Rejects when the photo cannot be read. */
  pickPhoto(): Promise<PhotoPickerResult>;
}
