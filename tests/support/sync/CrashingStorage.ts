import { FakeKeyValueStorage } from '../../../dev/fakes/FakeKeyValueStorage';

/**
 * Storage as one process sees it: after a crash, none of its writes arrive.
 * Like AsyncStorage on iOS, it writes the keys of a batch one at a time.
 */
export class CrashingStorage extends FakeKeyValueStorage {
  hasCrashed = false;
  private remainingWriteCount = Infinity;

  crashAfterWrites(writeCount: number): void {
    this.remainingWriteCount = writeCount;
  }

  override async setMany(entries: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(entries)) {
      this.countWrite();
      await this.setItem(key, value);
    }
  }

  override async removeMany(keys: string[]): Promise<void> {
    for (const key of keys) {
      this.countWrite();
      await this.removeItem(key);
    }
  }

  private countWrite(): void {
    if (this.remainingWriteCount === 0) {
      this.hasCrashed = true;
      throw new Error('The process has crashed');
    }
    this.remainingWriteCount -= 1;
  }
}
