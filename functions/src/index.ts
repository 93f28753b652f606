import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { SmtpMailer } from './mail/SmtpMailer';
import { FirestoreMediaStore } from './media/FirestoreMediaStore';

const app = initializeApp();
const firestore = getFirestore(app);

const signingSecrets = {
  website: defineSecret('WEBSITE_SIGNING_SECRET'),
  carrier: defineSecret('CARRIER_SIGNING_SECRET'),
};

const smtpUrl = defineSecret('SMTP_URL');
const mailFromAddress = defineString('MAIL_FROM_ADDRESS');

// The runtime discovers functions as properties of the CommonJS exports.
module.exports = createFunctions(
  {
    firestore,
    auth: getAuth(app),
    clock: { getNowMs: Date.now },
    mailer: new SmtpMailer(() => ({
      url: smtpUrl.value(),
      fromAddress: mailFromAddress.value(),
    })),
    mediaStore: new FirestoreMediaStore(firestore),
    getSigningSecret: integration => signingSecrets[integration].value(),
    paymentGateway: null,
    pushSender: null,
  },
  {
    requestSignInCode: { secrets: [smtpUrl] },
    registerPatient: { secrets: [signingSecrets.website] },
    handleCarrierWebhook: { secrets: [signingSecrets.carrier] },
  },
);
