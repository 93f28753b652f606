// Stored beside the Auth session, so that reloading or restoring an idle tab does not extend it.
const STORAGE_KEY = 'sorrel.lastActivityAt';

export function readLastActivityMs(): number | null {
  const storedText = sessionStorage.getItem(STORAGE_KEY);
  return storedText === null ? null : Number(storedText);
}

export function writeLastActivityMs(timestampMs: number): void {
  sessionStorage.setItem(STORAGE_KEY, String(timestampMs));
}

export function clearLastActivity(): void {
  sessionStorage.removeItem(STORAGE_KEY);
}
