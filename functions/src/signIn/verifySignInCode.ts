import type { CodeRejection, CodeVerification } from '@sorrel/domain';
import { getAccounts, getStaff } from '../core/collections';
import type { PublicContext } from '../core/endpoint';
import { findAuthUser } from '../core/findAuthUser';
import { enforceCallerRateLimit } from './callerRateLimit';
import { matchesCodeHash } from './codeHash';
import {
  hasReachedGuessLimit,
  readCodeHistory,
  writeCodeHistory,
} from './codeHistory';

const MAX_ATTEMPTS_PER_CODE = 5;

export async function verifySignInCode(
  context: PublicContext,
  { email, code }: { email: string; code: string },
): Promise<CodeVerification> {
  await enforceCallerRateLimit(context, 'verifySignInCode');
  const status = await consumeCode(context, email, code);
  return status === 'consumed'
    ? createPatientToken(context, email)
    : { status };
}

/** One transaction compares and counts, so concurrent guesses share the limit. */
function consumeCode(
  context: PublicContext,
  email: string,
  code: string,
): Promise<CodeRejection | 'consumed'> {
  return context.firestore.runTransaction(async transaction => {
    const history = await readCodeHistory(context, transaction, email);
    const { activeCode } = history;
    const nowMs = context.clock.getNowMs();
    if (hasReachedGuessLimit(history)) {
      return 'daily_limit';
    }
    if (activeCode === null || nowMs >= activeCode.expiresAt) {
      return 'code_expired';
    }
    if (activeCode.attemptCount >= MAX_ATTEMPTS_PER_CODE) {
      return 'code_attempts_exceeded';
    }
    if (await matchesCodeHash(code, activeCode)) {
      writeCodeHistory(context, transaction, email, {
        ...history,
        activeCode: null,
      });
      return 'consumed';
    }
    const attemptCount = activeCode.attemptCount + 1;
    writeCodeHistory(context, transaction, email, {
      ...history,
      activeCode: { ...activeCode, attemptCount },
      failedGuessTimesMs: [...history.failedGuessTimesMs, nowMs],
    });
    return attemptCount < MAX_ATTEMPTS_PER_CODE
      ? 'code_incorrect'
      : 'code_attempts_exceeded';
  });
}

/** An account in status "deleting" gets a token too, to retry its deletion. */
async function createPatientToken(
  { auth, firestore }: PublicContext,
  email: string,
): Promise<CodeVerification> {
  const user = await findAuthUser(auth, { email });
  if (user === null) {
    return { status: 'no_account' };
  }
  const [staffMember, account] = await Promise.all([
    getStaff(firestore).doc(user.uid).get(),
    getAccounts(firestore).doc(user.uid).get(),
  ]);
  if (staffMember.exists) {
    return { status: 'staff_account' };
  }
  if (!account.exists) {
    return { status: 'no_account' };
  }
  if (user.disabled) {
    return { status: 'account_disabled' };
  }
  return {
    status: 'verified',
    userId: user.uid,
    customToken: await auth.createCustomToken(user.uid),
  };
}
