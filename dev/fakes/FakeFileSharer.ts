import { createStore } from 'zustand/vanilla';
import type { FileSharer, SharedFile } from '../../src/platform/fileSharer';

type ShareResult = 'shared' | 'cancelled' | 'error';

export class FakeFileSharer implements FileSharer {
  readonly store = createStore<{ lastSharedFile: SharedFile | null }>(() => ({
    lastSharedFile: null,
  }));
  private result: ShareResult = 'shared';

  async shareFile(file: SharedFile): Promise<'shared' | 'cancelled'> {
    if (this.result === 'error') {
      throw new Error(`ENOSPC: cannot write "${file.fileName}"`);
    }
    this.store.setState({ lastSharedFile: file });
    return this.result;
  }

  async deleteSharedFiles(): Promise<void> {
    this.store.setState({ lastSharedFile: null });
  }

  getLastSharedFile(): SharedFile | null {
    return this.store.getState().lastSharedFile;
  }

  setResult(result: ShareResult): void {
    this.result = result;
  }
}
