export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

export interface FileSharer {
  /** Opens the OS share sheet. Rejects when the file cannot be written. */
  shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
  /** Deletes the cached copies that `shareFile` leaves for receiving apps. */
  deleteSharedFiles(): Promise<void>;
}
