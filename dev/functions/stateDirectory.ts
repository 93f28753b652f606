import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * The emulator runs each function in its own child process, so the parent's
 * pid names a directory that all of them share and that each run starts empty.
 */
export const STATE_DIRECTORY = join(
  tmpdir(),
  `sorrel-functions-${process.ppid}`,
);
