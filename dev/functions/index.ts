import { deleteAccountCallable } from '@sorrel/domain';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { deleteAccount } from '../../functions/src/accountDeletion/deleteAccount';
import { resumeAccountDeletions } from '../../functions/src/accountDeletion/resumeAccountDeletions';
import { createCallableFunction } from '../../functions/src/core/createCallableFunction';
import { definePublicEndpoint } from '../../functions/src/core/endpoint';
import { createFunctions } from '../../functions/src/createFunctions';
import type { ServerDependencies } from '../../functions/src/dependencies';
import { flagOverdueReviews } from '../../functions/src/orders/flagOverdueReviews';
import { reconcilePayments } from '../../functions/src/payments/reconcilePayments';
import { createSetClockOffsetFunction, devClock } from './devClock';
import { getDevSigningSecret } from './devSigningSecret';
import { FakeMailer } from './FakeMailer';
import { FakeMediaStore } from './FakeMediaStore';
import { FakePaymentGateway } from './FakePaymentGateway';
import { FakePushSender } from './FakePushSender';
import { retryOnEmulatorFault } from './retryOnEmulatorFault';

const app = initializeApp();
const firestore = getFirestore(app);
const mailer = new FakeMailer();

const dependencies: ServerDependencies = {
  firestore,
  auth: getAuth(app),
  clock: devClock,
  mailer,
  mediaStore: new FakeMediaStore(),
  getSigningSecret: getDevSigningSecret,
  paymentGateway: new FakePaymentGateway(firestore),
  pushSender: new FakePushSender(firestore),
};

const deleteAccountWithRetry = definePublicEndpoint(
  deleteAccountCallable,
  context => retryOnEmulatorFault(() => deleteAccount(context)),
);

module.exports = {
  ...createFunctions(dependencies),
  deleteAccount: createCallableFunction(
    dependencies,
    deleteAccountWithRetry,
    {},
  ),
  listFakeEmails: onRequest({ cors: true }, (_request, response) => {
    response.json(mailer.listEmails());
  }),
  setClockOffset: createSetClockOffsetFunction(),
  // The emulator does not run onSchedule functions.
  runScheduledJobs: onRequest({ cors: true }, async (_request, response) => {
    await flagOverdueReviews(dependencies);
    await reconcilePayments(dependencies);
    await resumeAccountDeletions(dependencies);
    response.status(204).end();
  }),
};
