import * as v from 'valibot';
import type { PlatformServices } from '../platform/platformServices';
import { saveLocalAccount } from './localAccounts';

const SESSION_KEY = 'sorrel.session.v1';

const sessionSchema = v.object({
  userId: v.string(),
  email: v.string(),
  name: v.string(),
  /** The profile's value at sign-in. It applies until the profile is pulled. */
  faceLockEnabled: v.boolean(),
});
export type Session = v.InferOutput<typeof sessionSchema>;

/** Resolves to null when the session is missing or corrupt. */
export async function readSession({
  secureStorage,
}: PlatformServices): Promise<Session | null> {
  const text = await secureStorage.getItem(SESSION_KEY);
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), sessionSchema),
    text,
  );
  return result.success ? result.output : null;
}

export async function saveSession(
  { keyValueStorage, secureStorage }: PlatformServices,
  session: Session,
): Promise<void> {
  await saveLocalAccount(keyValueStorage, {
    userId: session.userId,
    isDeleted: false,
  });
  await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function removeSession({
  secureStorage,
}: PlatformServices): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
