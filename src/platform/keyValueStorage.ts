/** Unencrypted persistent storage. Every method rejects on an I/O error. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** The result has every key in `keys`, with `null` for an absent one. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic per key only: on iOS a rejection can leave some keys written. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
