import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type {
  MediaFile,
  MediaStore,
} from '../../functions/src/media/mediaStore';

/** Keeps files in a temporary directory that the functions, seeds and tests share. */
export class FakeMediaStore implements MediaStore {
  async saveFile(id: string, { contentType, bytes }: MediaFile): Promise<void> {
    const directory = getFileDirectory(id);
    await mkdir(directory, { recursive: true });
    await writeFile(join(directory, 'content-type'), contentType);
    await writeFile(join(directory, 'content'), bytes);
  }

  async readFile(id: string): Promise<MediaFile | null> {
    const directory = getFileDirectory(id);
    if (!existsSync(directory)) {
      return null;
    }
    return {
      contentType: await readFile(join(directory, 'content-type'), 'utf8'),
      bytes: await readFile(join(directory, 'content')),
    };
  }

  async deleteFile(id: string): Promise<void> {
    await rm(getFileDirectory(id), { recursive: true, force: true });
  }
}

/** The port keeps the files of `npm run dev` and `npm test` apart. */
function getFileDirectory(id: string): string {
  const firestorePort = process.env.FIRESTORE_EMULATOR_HOST?.split(':').pop();
  return join(tmpdir(), `sorrel-media-${firestorePort}`, id);
}
