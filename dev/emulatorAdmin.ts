import { Agent } from 'node:http';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import type { Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { Firestore } from 'firebase-admin/firestore';
import { EMULATOR_PROJECT_ID } from './emulatorProject';
import { getEmulatorVariables } from './nodeEnvironment';

/** Returns Admin SDK clients that are connected to the emulators. */
export function getEmulatorAdmin(): { auth: Auth; firestore: Firestore } {
  Object.assign(process.env, getEmulatorVariables());
  const app =
    getApps()[0] ??
    initializeApp({
      projectId: EMULATOR_PROJECT_ID,
      // The Auth emulator closes idle sockets while a test file compiles; reusing one fails with EPIPE.
      httpAgent: new Agent({ keepAlive: false }),
    });
  return { auth: getAuth(app), firestore: getFirestore(app) };
}
