import { FUNCTIONS_REGION, getFunctionsBaseUrl } from '@sorrel/domain';
import {
  initializeApp,
  type FirebaseApp,
  type FirebaseOptions,
} from 'firebase/app';
import {
  connectAuthEmulator,
  getReactNativePersistence,
  initializeAuth,
  type Auth,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  getFirestore,
  type Firestore,
} from 'firebase/firestore';
import {
  connectFunctionsEmulator,
  getFunctions,
  type Functions,
} from 'firebase/functions';
import type { SecureStorage } from '../platform/secureStorage';

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The URL under which the HTTP functions are served. */
  functionsBaseUrl: string;
}

export interface EmulatorHosts {
  host: string;
  authPort: number;
  firestorePort: number;
  functionsPort: number;
}

/** Auth keeps its refresh token in `secureStorage`, so a session survives a restart. */
export function createFirebaseClient(
  options: FirebaseOptions,
  secureStorage: SecureStorage,
  emulatorHosts: EmulatorHosts | null,
): FirebaseClient {
  const app = initializeApp(options);
  const client: FirebaseClient = {
    app,
    auth: initializeAuth(app, {
      persistence: getReactNativePersistence(secureStorage),
    }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsBaseUrl: getFunctionsBaseUrl(
      options.projectId ?? '',
      emulatorHosts &&
        `http://${emulatorHosts.host}:${emulatorHosts.functionsPort}`,
    ),
  };
  if (emulatorHosts !== null) {
    connectEmulators(client, emulatorHosts);
  }
  return client;
}

function connectEmulators(
  { auth, firestore, functions }: FirebaseClient,
  { host, authPort, firestorePort, functionsPort }: EmulatorHosts,
): void {
  connectAuthEmulator(auth, `http://${host}:${authPort}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firestore, host, firestorePort);
  connectFunctionsEmulator(functions, host, functionsPort);
}
