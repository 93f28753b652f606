import { getFunctionsBaseUrl } from '@sorrel/domain';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { renderBackOffice } from '../../backoffice/src/renderBackOffice';
import { createFirebaseClient } from '../../backoffice/src/services/firebaseClient';
import {
  EMULATOR_FIREBASE_OPTIONS,
  EMULATOR_PROJECT_ID,
} from '../emulatorProject';
import { getLoopbackUrl, inferPorts, LOOPBACK_HOST } from '../ports';
import { TestLoginButtons } from './TestLoginButtons';

const ports = inferPorts('backoffice', Number(location.port));
// Browser tests set this key to get a Firestore database that no other test writes to.
const projectId =
  sessionStorage.getItem('emulatorProjectId') ?? EMULATOR_PROJECT_ID;

const firebase = createFirebaseClient({
  ...EMULATOR_FIREBASE_OPTIONS,
  projectId,
});
connectAuthEmulator(firebase.auth, getLoopbackUrl(ports.auth), {
  disableWarnings: true,
});
connectFirestoreEmulator(firebase.firestore, LOOPBACK_HOST, ports.firestore);
connectFunctionsEmulator(firebase.functions, LOOPBACK_HOST, ports.functions);

renderBackOffice(
  {
    ...firebase,
    functionsBaseUrl: getFunctionsBaseUrl(
      projectId,
      getLoopbackUrl(ports.functions),
    ),
    clock: { getNowMs: () => Date.now() },
  },
  <TestLoginButtons auth={firebase.auth} />,
);
