import { exists, unlink } from 'react-native-fs';

export function toFileUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

export function toFilePath(fileUri: string): string {
  return decodeURI(fileUri.replace(/^file:\/\//, ''));
}

/** Deletes a file or a directory tree. `unlink` rejects for a missing path. */
export async function deletePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}
