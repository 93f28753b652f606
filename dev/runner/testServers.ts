import { readPortOffset } from '../nodeEnvironment';
import { TEST_PORT_OFFSET } from '../ports';
import { checkEmulatorPrerequisites, startEmulators } from './emulators';
import { assertPortsFree, findChromium } from './prerequisites';
import type { Supervisor } from './Supervisor';
import { startBuiltServer, WEB_APPS } from './webServers';

/** Starts the seeded emulators and the built web apps on the test port block. */
export async function startTestServers(supervisor: Supervisor): Promise<void> {
  // Every child process inherits the offset.
  process.env.SORREL_PORT_OFFSET = String(readPortOffset() + TEST_PORT_OFFSET);
  findChromium();
  await checkEmulatorPrerequisites();
  await assertPortsFree([...WEB_APPS]);
  console.log('Starting the emulators and building the web apps…');
  await Promise.all([
    startEmulators(supervisor, { watchFunctions: false }),
    ...WEB_APPS.map(app => startBuiltServer(supervisor, app)),
  ]);
}
