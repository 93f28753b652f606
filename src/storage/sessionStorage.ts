import * as v from 'valibot';
import type { PlatformServices } from '../platform/platformServices';
import { saveLocalAccount } from './localAccounts';

const SESSION_KEY = 'sorrel.session.v1';

const sessionSchema = v.object({
  userId: v.string(),
  email: v.string(),
  name: v.string(),
  /** A copy of the profile's value, for when the stored profile is missing or corrupt. */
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

/** Does nothing when no session is stored. */
export async function saveSessionLockSetting(
  services: PlatformServices,
  faceLockEnabled: boolean,
): Promise<void> {
  const session = await readSession(services);
  if (session !== null && session.faceLockEnabled !== faceLockEnabled) {
    await services.secureStorage.setItem(
      SESSION_KEY,
      JSON.stringify({ ...session, faceLockEnabled }),
    );
  }
}

export function removeSession({
  secureStorage,
}: PlatformServices): Promise<void> {
  return secureStorage.removeItem(SESSION_KEY);
}
