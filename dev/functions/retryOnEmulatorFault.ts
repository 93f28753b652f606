import { GrpcStatus } from 'firebase-admin/firestore';
import * as v from 'valibot';

const MAX_ATTEMPT_COUNT = 10;

const emulatorFaultSchema = v.object({ code: v.literal(GrpcStatus.UNKNOWN) });

/**
 * Repeats an idempotent `action` after gRPC status UNKNOWN. For each closed
 * stream that had a listener on a document which the rules now deny, the
 * Firestore emulator applies one write to that document but reports this status.
 */
export async function retryOnEmulatorFault<Result>(
  action: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await action();
    } catch (error) {
      if (
        !v.is(emulatorFaultSchema, error) ||
        attemptCount === MAX_ATTEMPT_COUNT
      ) {
        throw error;
      }
    }
  }
}
