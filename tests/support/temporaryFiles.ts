import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directory = mkdtempSync(path.join(tmpdir(), 'sorrel-test-'));

afterAll(() => rmSync(directory, { recursive: true }));

/** Returns the path of a file that is removed after the test file's last test. */
export function writeTemporaryFile(content: string | Buffer): string {
  const filePath = path.join(directory, randomUUID());
  writeFileSync(filePath, content);
  return filePath;
}
