import { getEmulatorAdmin } from '../emulatorAdmin';
import { SEEDS } from './seeds';

async function runSeeds(): Promise<void> {
  const context = { ...getEmulatorAdmin(), nowMs: Date.now() };
  for (const runSeed of SEEDS) {
    await runSeed(context);
  }
  await context.firestore.terminate();
}

runSeeds();
