import { CallableError, MINUTE_MS } from '@sorrel/domain';
import { getAccounts } from '../core/collections';
import { requireCaller } from '../core/endpoint';
import type { PublicContext } from '../core/endpoint';
import { isAccountDeleted } from './deletedAccounts';
import { eraseAccount } from './eraseAccount';

const MAX_AUTH_AGE_MS = 5 * MINUTE_MS;

export async function deleteAccount(context: PublicContext): Promise<null> {
  const { firestore, clock } = context;
  const { uid, authTimeMs } = requireCaller(context.caller);
  const snapshot = await getAccounts(firestore).doc(uid).get();
  const account = snapshot.data();
  if (account === undefined) {
    // A retry after a lost response succeeds.
    if (await isAccountDeleted(firestore, uid)) {
      return null;
    }
    throw new CallableError('account_inactive', 'caller has no account');
  }
  if (account.status === 'active') {
    // auth_time and readTime both come from Firebase's own clock.
    requireRecentAuthentication(snapshot.readTime.toMillis() - authTimeMs);
    await snapshot.ref.update({
      status: 'deleting',
      deletionStartedAt: clock.getNowMs(),
    });
  }
  await eraseAccount(context, account);
  return null;
}

function requireRecentAuthentication(authAgeMs: number): void {
  if (authAgeMs > MAX_AUTH_AGE_MS) {
    throw new CallableError(
      'reauthentication_required',
      `auth_time must be at most ${MAX_AUTH_AGE_MS} ms old, got ${authAgeMs}`,
    );
  }
}
