import { MESSAGE_MAX_LENGTH, type Message } from '@sorrel/domain';
import { FieldValue } from 'firebase-admin/firestore';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  updateDoc,
} from 'firebase/firestore';
import {
  createPatientClient,
  createSignedOutClient,
  createStaffClient,
  expectAllowed,
  expectDenied,
  setServerDocument,
  setUpRulesEnvironment,
  type RulesClient,
} from '../support/rulesEnvironment';
import { createTestMessage, TEST_NOW_MS } from '../support/testRecords';
import { createRecordFixture } from './recordFixture';

const REPLY = { sender: 'pharmacy', senderRole: 'pharmacist' } as const;
const READ_RECEIPT = { readAt: TEST_NOW_MS };

setUpRulesEnvironment();

let owner: RulesClient;

beforeEach(async () => {
  owner = await createPatientClient();
});

function listMessages(client: RulesClient) {
  return getDocs(collection(client.firestore, `threads/${owner.uid}/messages`));
}

function sendMessage(client: RulesClient, fields?: object) {
  return createRecordFixture('messages', owner).writeRecord(client, fields);
}

/** Resolves to the path of the message. */
async function storeMessage(overrides: Partial<Message> = {}) {
  const message = createTestMessage(owner.uid, overrides);
  const path = `threads/${owner.uid}/messages/${message.id}`;
  await setServerDocument(path, {
    ...message,
    syncedAt: FieldValue.serverTimestamp(),
  });
  return path;
}

describe('reading messages', () => {
  it('allows the owner', async () => {
    await expectAllowed(listMessages(owner));
  });

  it.each(['pharmacist', 'assistant'])('allows the %s role', async role => {
    await expectAllowed(listMessages(await createStaffClient(role)));
  });

  it('denies another patient', async () => {
    await expectDenied(listMessages(await createPatientClient()));
  });

  it('denies a signed-out client', async () => {
    await expectDenied(listMessages(createSignedOutClient()));
  });
});

describe('creating a message', () => {
  it.each([
    ['letters', 'a'.repeat(MESSAGE_MAX_LENGTH)],
    ['three-byte characters', '’'.repeat(MESSAGE_MAX_LENGTH)],
    ['emoji', '😀'.repeat(MESSAGE_MAX_LENGTH / 2)],
  ])(
    'allows a body of %s at the maximum length',
    async (_description, body) => {
      await expectAllowed(sendMessage(owner, { body }));
    },
  );

  it.each([
    ['the pharmacy as sender', { sender: 'pharmacy' }],
    ['a senderRole', { senderRole: 'pharmacist' }],
    ['2,001 characters', { body: 'a'.repeat(2001) }],
    ['an empty body', { body: '' }],
    ['only spaces', { body: '   ' }],
    ['readAt set', READ_RECEIPT],
    ['a string as sentAt', { sentAt: 'now' }],
    ['a client-chosen syncedAt', { syncedAt: new Date(1) }],
    ['another threadId', { threadId: 'another-patient' }],
    ['another id', { id: 'another-id' }],
    ['another userId', { userId: 'another-patient' }],
    ['an unknown field', { isUrgent: true }],
  ])('denies a message with %s', async (_description, fields) => {
    await expectDenied(sendMessage(owner, fields));
  });

  it('denies another patient', async () => {
    await expectDenied(sendMessage(await createPatientClient()));
  });

  it('denies staff, who reply through a callable', async () => {
    await expectDenied(sendMessage(await createStaffClient(), REPLY));
  });

  it('denies the owner while the account status is deleting', async () => {
    owner = await createPatientClient('deleting');
    await expectDenied(sendMessage(owner));
  });
});

describe('changing a message', () => {
  it('allows the owner to set readAt on a reply', async () => {
    const path = await storeMessage(REPLY);
    await expectAllowed(updateDoc(doc(owner.firestore, path), READ_RECEIPT));
  });

  it.each([
    ['editing a sent message', {}, { body: 'Edited' }],
    ['setting readAt on a sent message', {}, READ_RECEIPT],
    ['editing a reply', REPLY, { ...READ_RECEIPT, body: 'Edited' }],
    ['setting readAt again', { ...REPLY, readAt: 1 }, READ_RECEIPT],
    ['setting readAt to a string', REPLY, { readAt: 'now' }],
  ])('denies the owner %s', async (_description, message, changes) => {
    const path = await storeMessage(message);
    await expectDenied(updateDoc(doc(owner.firestore, path), changes));
  });

  it('denies another patient setting readAt', async () => {
    const path = await storeMessage(REPLY);
    const { firestore } = await createPatientClient();
    await expectDenied(updateDoc(doc(firestore, path), READ_RECEIPT));
  });

  it('denies staff setting readAt', async () => {
    const path = await storeMessage(REPLY);
    const { firestore } = await createStaffClient();
    await expectDenied(updateDoc(doc(firestore, path), READ_RECEIPT));
  });

  it('denies the owner deleting a sent message', async () => {
    const path = await storeMessage();
    await expectDenied(deleteDoc(doc(owner.firestore, path)));
  });
});
