import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from '../../functions/src/createFunctions';
import type { ServerDependencies } from '../../functions/src/dependencies';
import { createSetClockOffsetFunction, devClock } from './devClock';
import { FakePushSender } from './FakePushSender';

const app = initializeApp();
const firestore = getFirestore(app);

const dependencies: ServerDependencies = {
  firestore,
  auth: getAuth(app),
  clock: devClock,
  pushSender: new FakePushSender(firestore),
};

module.exports = {
  ...createFunctions(dependencies),
  setClockOffset: createSetClockOffsetFunction(),
};
