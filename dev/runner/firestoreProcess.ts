import * as v from 'valibot';
import { readPorts } from '../nodeEnvironment';
import { getLoopbackUrl } from '../ports';
import { sendSignal } from './Supervisor';

const hubResponseSchema = v.object({
  firestore: v.object({ pid: v.number() }),
});

/**
 * The Firebase CLI starts Firestore in a process group of its own, so it keeps
 * its port when the CLI crashes or does not stop within the timeout.
 */
export async function killFirestoreOnExit(): Promise<void> {
  const response = await fetch(
    new URL('/emulators', getLoopbackUrl(readPorts().hub)),
  );
  const { firestore } = v.parse(hubResponseSchema, await response.json());
  process.on('exit', () => sendSignal(firestore.pid, 'SIGKILL'));
}
