import { createStore } from 'zustand/vanilla';
import type { SecureStorage } from '../../src/platform/secureStorage';

export class FakeSecureStorage implements SecureStorage {
  readonly store = createStore<Record<string, string>>(() => ({}));

  async getItem(key: string): Promise<string | null> {
    return this.store.getState()[key] ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.store.setState({ [key]: value });
  }

  async removeItem(key: string): Promise<void> {
    const otherEntries = Object.entries(this.store.getState()).filter(
      ([storedKey]) => storedKey !== key,
    );
    this.store.setState(Object.fromEntries(otherEntries), true);
  }

  listKeys(): string[] {
    return Object.keys(this.store.getState());
  }
}
