import { TEST_LOGINS } from '../testLogins';
import type { SeedContext } from './seedContext';

export async function seedAuthUsers({ auth }: SeedContext): Promise<void> {
  await Promise.all(
    TEST_LOGINS.map(({ uid, email, password, name }) =>
      auth.createUser({ uid, email, password, displayName: name }),
    ),
  );
}
