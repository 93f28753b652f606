import { LOOPBACK_HOST, type Ports } from './ports';

/** The `demo-` prefix stops the Firebase CLI and SDKs from contacting a real project. */
export const EMULATOR_PROJECT_ID = 'demo-sorrel';

export const EMULATOR_FIREBASE_OPTIONS = {
  apiKey: 'demo-api-key',
  appId: 'demo-app-id',
  projectId: EMULATOR_PROJECT_ID,
};

export function getEmulatorHosts(
  ports: Ports,
  host = LOOPBACK_HOST,
): {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
} {
  return {
    host,
    authPort: ports.auth,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
  };
}
