import { FUNCTIONS_REGION } from '@sorrel/domain';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import {
  browserSessionPersistence,
  initializeAuth,
  type Auth,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(options: FirebaseOptions): FirebaseClient {
  const app = initializeApp(options);
  return {
    // Pharmacy computers are shared, so a session ends with its tab.
    auth: initializeAuth(app, { persistence: browserSessionPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
