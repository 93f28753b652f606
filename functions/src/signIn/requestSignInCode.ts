import { randomInt } from 'node:crypto';
import {
  createSignInCodeEmail,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@sorrel/domain';
import type { CodeRequestResult, EmailInput } from '@sorrel/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { PublicContext } from '../core/endpoint';
import { sendEmail } from '../mail/sendEmail';
import { enforceCallerRateLimit } from './callerRateLimit';
import { hashCode } from './codeHash';
import {
  getCodeHistoryReference,
  hasReachedGuessLimit,
  readCodeHistory,
  writeCodeHistory,
} from './codeHistory';
import type { CodeHistory } from './codeHistory';

const RESEND_INTERVAL_MS = MINUTE_MS;
const MAX_CODES_PER_DAY = 10;

/** Never looks up the account, so neither the response nor its timing reveals one. */
export async function requestSignInCode(
  context: PublicContext,
  { email }: EmailInput,
): Promise<CodeRequestResult> {
  await enforceCallerRateLimit(context, 'requestSignInCode');
  const issuedAt = context.clock.getNowMs();
  const code = generateCode();
  const result = await issueCode(context, email, code, issuedAt);
  if (result.status !== 'sent') {
    return result;
  }
  try {
    await sendEmail(context.mailer, {
      to: email,
      ...createSignInCodeEmail(code),
    });
  } catch (error) {
    // An unsent code must not make the patient wait before trying again.
    await getCodeHistoryReference(context.firestore, email).update({
      issueTimesMs: FieldValue.arrayRemove(issuedAt),
    });
    throw error;
  }
  return result;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

async function issueCode(
  context: PublicContext,
  email: string,
  code: string,
  issuedAt: number,
): Promise<CodeRequestResult> {
  const activeCode = {
    ...(await hashCode(code)),
    expiresAt: issuedAt + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
    attemptCount: 0,
  };
  return context.firestore.runTransaction(async transaction => {
    const history = await readCodeHistory(context, transaction, email);
    const result = checkIssueLimits(history, issuedAt);
    if (result.status === 'sent') {
      writeCodeHistory(context, transaction, email, {
        ...history,
        activeCode,
        issueTimesMs: [...history.issueTimesMs, issuedAt],
      });
    }
    return result;
  });
}

function checkIssueLimits(
  history: CodeHistory,
  nowMs: number,
): CodeRequestResult {
  if (
    history.issueTimesMs.length >= MAX_CODES_PER_DAY ||
    hasReachedGuessLimit(history)
  ) {
    return { status: 'daily_limit' };
  }
  const resendAtMs = Math.max(0, ...history.issueTimesMs) + RESEND_INTERVAL_MS;
  if (nowMs < resendAtMs) {
    return { status: 'cooldown', retryAfterMs: resendAtMs - nowMs };
  }
  return { status: 'sent', retryAfterMs: RESEND_INTERVAL_MS };
}
