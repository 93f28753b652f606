import { CachesDirectoryPath, mkdir, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import type { FileSharer } from '../fileSharer';
import { deletePath, toFileUri } from './files';

// The cache is the only private path that the library's FileProvider exposes.
const SHARE_DIRECTORY = `${CachesDirectoryPath}/shared`;

export const nativeFileSharer: FileSharer = {
  async shareFile({ fileName, mimeType, content }) {
    // Android resolves Share.open before the receiving app reads the file, so
    // each file is kept until the next share.
    await deletePath(SHARE_DIRECTORY);
    await mkdir(SHARE_DIRECTORY);
    const path = `${SHARE_DIRECTORY}/${fileName}`;
    await writeFile(path, content, 'utf8');

    const { success } = await Share.open({
      url: toFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success ? 'shared' : 'cancelled';
  },

  deleteSharedFiles: () => deletePath(SHARE_DIRECTORY),
};
