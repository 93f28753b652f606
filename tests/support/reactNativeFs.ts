// The functions of react-native-fs that the adapters use, over a temporary directory.
import { existsSync, mkdtempSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The space exercises URI encoding.
const containerPath = mkdtempSync(join(tmpdir(), 'sorrel container-'));

export const reactNativeFs = {
  DocumentDirectoryPath: join(containerPath, 'Documents'),
  CachesDirectoryPath: join(containerPath, 'Caches'),
  exists: async (path: string) => existsSync(path),
  mkdir: jest.fn((path: string) => fs.mkdir(path, { recursive: true })),
  unlink: (path: string) => fs.rm(path, { recursive: true }),
  writeFile: fs.writeFile,
};

export function deleteContainer(): Promise<void> {
  return fs.rm(containerPath, { recursive: true, force: true });
}
