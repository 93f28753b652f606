import type { KeyValueStorage } from '../../src/platform/keyValueStorage';

export class MemoryKeyValueStorage implements KeyValueStorage {
  private readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    for (const [key, value] of Object.entries(entries)) {
      this.values.set(key, value);
    }
  }

  async removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => this.values.delete(key));
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }
}
