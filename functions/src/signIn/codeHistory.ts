import { DAY_MS } from '@sorrel/domain';
import { Timestamp } from 'firebase-admin/firestore';
import type {
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';
import * as v from 'valibot';
import { hashText } from '../core/hashText';
import type { ServerDependencies } from '../dependencies';

const MAX_FAILED_GUESSES_PER_DAY = 20;

const codeHistorySchema = v.object({
  /** The newest code, until it is used. */
  activeCode: v.nullable(
    v.object({
      salt: v.string(),
      hash: v.string(),
      expiresAt: v.number(),
      attemptCount: v.number(),
    }),
  ),
  issueTimesMs: v.array(v.number()),
  failedGuessTimesMs: v.array(v.number()),
});
export type CodeHistory = v.InferOutput<typeof codeHistorySchema>;

const EMPTY_HISTORY: CodeHistory = {
  activeCode: null,
  issueTimesMs: [],
  failedGuessTimesMs: [],
};

export function getCodeHistoryReference(
  firestore: Firestore,
  email: string,
): DocumentReference {
  return firestore.collection('signInCodes').doc(hashText(email.toLowerCase()));
}

/** Returns the address's history of the past 24 hours. */
export async function readCodeHistory(
  { firestore, clock }: ServerDependencies,
  transaction: Transaction,
  email: string,
): Promise<CodeHistory> {
  const snapshot = await transaction.get(
    getCodeHistoryReference(firestore, email),
  );
  const history = v.parse(codeHistorySchema, snapshot.data() ?? EMPTY_HISTORY);
  const windowStartMs = clock.getNowMs() - DAY_MS;
  return {
    activeCode: history.activeCode,
    issueTimesMs: history.issueTimesMs.filter(timeMs => timeMs > windowStartMs),
    failedGuessTimesMs: history.failedGuessTimesMs.filter(
      timeMs => timeMs > windowStartMs,
    ),
  };
}

export function writeCodeHistory(
  { firestore, clock }: ServerDependencies,
  transaction: Transaction,
  email: string,
  history: CodeHistory,
): void {
  transaction.set(getCodeHistoryReference(firestore, email), {
    ...history,
    // The field of the collection's TTL policy, which requires a Timestamp.
    deleteAt: Timestamp.fromMillis(clock.getNowMs() + DAY_MS),
  });
}

export function hasReachedGuessLimit(history: CodeHistory): boolean {
  return history.failedGuessTimesMs.length >= MAX_FAILED_GUESSES_PER_DAY;
}
