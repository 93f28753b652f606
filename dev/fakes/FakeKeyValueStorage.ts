import type { KeyValueStorage } from '../../src/platform/keyValueStorage';
import { MemoryKeyValueStorage } from './MemoryKeyValueStorage';

/** Adds fault injection to `backend`. */
export class FakeKeyValueStorage implements KeyValueStorage {
  private isRejectingWrites = false;
  private maxValueBytes: number | null = null;

  constructor(
    private readonly backend: KeyValueStorage = new MemoryKeyValueStorage(),
  ) {}

  getItem(key: string): Promise<string | null> {
    return this.backend.getItem(key);
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertWritable();
    this.assertValueFits(key, value);
    await this.backend.setItem(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.assertWritable();
    await this.backend.removeItem(key);
  }

  getMany(keys: string[]): Promise<Record<string, string | null>> {
    return this.backend.getMany(keys);
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.assertWritable();
    for (const [key, value] of Object.entries(entries)) {
      this.assertValueFits(key, value);
    }
    await this.backend.setMany(entries);
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertWritable();
    await this.backend.removeMany(keys);
  }

  getAllKeys(): Promise<string[]> {
    return this.backend.getAllKeys();
  }

  /** Simulates a full disk: every write and removal rejects. */
  setRejectWrites(isRejectingWrites: boolean): void {
    this.isRejectingWrites = isRejectingWrites;
  }

  /** Simulates Android's row size limit, measured in UTF-8 bytes. */
  setMaxValueBytes(maxValueBytes: number): void {
    this.maxValueBytes = maxValueBytes;
  }

  private assertWritable(): void {
    if (this.isRejectingWrites) {
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    }
  }

  private assertValueFits(key: string, value: string): void {
    if (this.maxValueBytes === null) {
      return;
    }
    const byteCount = new TextEncoder().encode(value).length;
    if (byteCount > this.maxValueBytes) {
      throw new RangeError(
        `value of "${key}" must be at most ${this.maxValueBytes} bytes, got ${byteCount}`,
      );
    }
  }
}
