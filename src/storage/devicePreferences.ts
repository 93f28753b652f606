import * as v from 'valibot';
import type { ColorSchemePreference } from '../platform/appearance';
import type { KeyValueStorage } from '../platform/keyValueStorage';
import { createValueStore, type ValueStore } from './valueStore';

// Not scoped by account: it also applies to the sign-in screens.
const APPEARANCE_KEY = 'sorrel/appearance/v1';

export async function readColorSchemePreference(
  storage: KeyValueStorage,
): Promise<ColorSchemePreference> {
  const value = await storage.getItem(APPEARANCE_KEY);
  return value === 'light' || value === 'dark' ? value : 'system';
}

export function saveColorSchemePreference(
  storage: KeyValueStorage,
  preference: ColorSchemePreference,
): Promise<void> {
  return storage.setItem(APPEARANCE_KEY, preference);
}

function createIntroductionStore(
  storage: KeyValueStorage,
  userId: string,
): ValueStore<true> {
  return createValueStore(storage, userId, {
    name: 'hasSeenIntroduction',
    schema: v.literal(true),
  });
}

export async function hasSeenIntroduction(
  storage: KeyValueStorage,
  userId: string,
): Promise<boolean> {
  return (await createIntroductionStore(storage, userId).readValue()) !== null;
}

export function markIntroductionSeen(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  return createIntroductionStore(storage, userId).writeValue(true);
}
