import { MIN_WALK_STEP_COUNT, type WalkWindow } from '@sorrel/domain';
import * as v from 'valibot';
import { logFailure } from '../../helpers/logFailure';
import type { HealthStore } from '../../platform/healthStore';
import type { KeyValueStorage } from '../../platform/keyValueStorage';
import { createValueStore, type ValueStore } from '../valueStore';

/** Holds the startMs of each window of one week that contained a walk. */
export function createWalkStore(
  keyValueStorage: KeyValueStorage,
  userId: string,
  weekStart: string,
): ValueStore<number[]> {
  return createValueStore(keyValueStorage, userId, {
    name: `afterMealWalks/${weekStart}`,
    schema: v.array(v.number()),
  });
}

interface WalkEvaluationOptions {
  windows: readonly WalkWindow[];
  walkStore: ValueStore<number[]>;
  /** Null without access to steps, which leaves only the stored walks. */
  healthStore: Pick<HealthStore, 'readStepCount'> | null;
  signal: AbortSignal;
}

interface WalkEvaluation {
  walkDates: string[];
  /** True when a window could not be read or its result could not be stored. */
  hasFailed: boolean;
}

/**
 * A walk is stored, so that it outlasts revoked access. A window without one
 * is read on every call, because a watch can deliver its steps late.
 */
export async function evaluateWalks({
  windows,
  walkStore,
  healthStore,
  signal,
}: WalkEvaluationOptions): Promise<WalkEvaluation> {
  const walkStartTimesMs = (await walkStore.readValue()) ?? [];
  const walkDates = new Set(
    windows
      .filter(({ startMs }) => walkStartTimesMs.includes(startMs))
      .map(({ date }) => date),
  );
  let hasFailed = false;
  for (const { date, startMs, endMs } of windows) {
    if (healthStore === null || walkDates.has(date)) {
      continue;
    }
    try {
      const stepCount = await healthStore.readStepCount({ startMs, endMs });
      // A read that outlives the session must not undo the wipe of a deleted account.
      if (signal.aborted) {
        break;
      }
      if (stepCount >= MIN_WALK_STEP_COUNT) {
        walkDates.add(date);
        walkStartTimesMs.push(startMs);
        await walkStore.writeValue(walkStartTimesMs);
      }
    } catch (error) {
      logFailure('evaluateWalks', error);
      hasFailed = true;
    }
  }
  return { walkDates: [...walkDates], hasFailed };
}
