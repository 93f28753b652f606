import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createFunctions } from './createFunctions';

const app = initializeApp();

// The runtime discovers functions as properties of the CommonJS exports.
module.exports = createFunctions({
  firestore: getFirestore(app),
  auth: getAuth(app),
  clock: { getNowMs: Date.now },
  pushSender: null,
});
