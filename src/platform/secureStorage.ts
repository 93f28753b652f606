/** Encrypted storage for credentials: iOS Keychain or Android Keystore. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Also removes items that the iOS Keychain kept across a reinstall. */
  clear(): Promise<void>;
}
