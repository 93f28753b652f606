import { screen, waitFor } from '@testing-library/react-native';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { closeApp, renderApp } from '../support/renderApp';
import { fillField, pressButton, setOnline } from '../support/screenActions';
import { listServerMessages, saveTestMessage } from '../support/testMessages';
import { createTestPatient, type TestUser } from '../support/testUsers';

const QUEUED_TEXT = "Will send when you're online";

let patient: TestUser;
let platform = createFakePlatform();

beforeEach(async () => {
  patient = await createTestPatient();
  platform = createFakePlatform();
});

async function openMessages() {
  await renderApp({ patient, platform });
  await pressButton(/^Messages/);
}

async function restartOnMessages() {
  await renderApp({ platform });
  await pressButton(/^Messages/);
}

async function sendMessage(body: string) {
  fillField('Message', body);
  await pressButton('Send');
}

async function listServerBodies() {
  return (await listServerMessages(patient.uid)).map(({ body }) => body);
}

describe('the thread', () => {
  it('shows day separators, senders, times and read state', async () => {
    platform.clock.setNowMs(Date.parse('2026-01-08T12:00Z'));
    await saveTestMessage(patient.uid, {
      sentAt: Date.parse('2026-01-06T09:14Z'),
      isUnread: false,
    });
    await saveTestMessage(patient.uid, {
      author: 'pharmacist',
      sentAt: Date.parse('2026-01-07T09:32Z'),
      isUnread: false,
    });

    await openMessages();

    expect(await screen.findByText('09:14 · Read')).toBeOnTheScreen();
    expect(screen.getByText('Tuesday 6 January')).toBeOnTheScreen();
    expect(screen.getByText('Pharmacist · 09:32')).toBeOnTheScreen();
    expect(screen.getByText('Yesterday')).toBeOnTheScreen();
  });

  it('counts an unread reply on the tab until the thread is opened', async () => {
    await renderApp({ patient, platform });
    await saveTestMessage(patient.uid, { author: 'assistant' });

    await pressButton('Messages, 1 unread');

    expect(
      await screen.findByRole('button', { name: 'Messages' }),
    ).toBeOnTheScreen();
    await waitFor(async () =>
      expect(await listServerMessages(patient.uid)).toMatchObject([
        { readAt: expect.any(Number) },
      ]),
    );
  });

  it('shows the banner and the next service day from 17:00 before Easter', async () => {
    platform.clock.setNowMs(Date.parse('2027-03-25T16:59Z'));
    await openMessages();
    expect(screen.queryByText('We reply Mon–Fri, 9–5')).toBeNull();

    platform.clock.setNowMs(Date.parse('2027-03-25T17:00Z'));

    expect(await screen.findByText('We reply Mon–Fri, 9–5')).toBeOnTheScreen();
    expect(await screen.findByText('Back on Tuesday at 9am')).toBeOnTheScreen();
  });
});

describe('the composer', () => {
  beforeEach(openMessages);

  it('sends markup as typed', async () => {
    await sendMessage('<b>hi</b>');

    await screen.findByText(/· Sent$/);
    expect(screen.getByText('<b>hi</b>')).toBeOnTheScreen();
    expect(await listServerBodies()).toEqual(['<b>hi</b>']);
  });

  it('refuses 2,001 characters with a counter', () => {
    fillField('Message', 'a'.repeat(2001));

    expect(
      screen.getByText('Too long to send: 2,001 / 2,000 characters'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('cannot send only spaces', () => {
    fillField('Message', '   ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('keeps the draft after a restart', async () => {
    fillField('Message', 'Could you');

    await restartOnMessages();

    expect(await screen.findByDisplayValue('Could you')).toBeOnTheScreen();
  });

  it('keeps the text when storage rejects the message', async () => {
    platform.keyValueStorage.setRejectWrites(true);

    await sendMessage('Hello');

    expect(
      await screen.findByText(/couldn't save your message/),
    ).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Hello')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows recent history after a restart', async () => {
    await saveTestMessage(patient.uid, { body: 'An earlier question' });
    await openMessages();
    await screen.findByText('An earlier question');
    await setOnline(platform, false);

    await restartOnMessages();

    expect(await screen.findByText('An earlier question')).toBeOnTheScreen();
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });

  it('delivers queued messages once and in order after a restart', async () => {
    await openMessages();
    await setOnline(platform, false);
    await sendMessage('First');
    await sendMessage('Second');
    await restartOnMessages();
    expect(await screen.findAllByText(QUEUED_TEXT)).toHaveLength(2);

    await setOnline(platform, true);

    await waitFor(() => expect(screen.getAllByText(/· Sent$/)).toHaveLength(2));
    expect(await listServerBodies()).toEqual(['First', 'Second']);
  });

  it('shows one message and no error when its acknowledgement is lost', async () => {
    const storage = platform.keyValueStorage;
    await openMessages();
    await setOnline(platform, false);
    await sendMessage('Hello');
    await screen.findByText(QUEUED_TEXT);
    const queuedValues = await storage.getMany(await storage.getAllKeys());
    await setOnline(platform, true);
    await screen.findByText(/· Sent$/);
    await closeApp();
    // The server has the message, and the phone has no record of sending it.
    await storage.removeMany(await storage.getAllKeys());
    for (const [key, value] of Object.entries(queuedValues)) {
      await storage.setItem(key, value ?? '');
    }

    await restartOnMessages();

    expect(await screen.findAllByText(/· Sent$/)).toHaveLength(1);
    expect(screen.queryByRole('alert')).toBeNull();
    expect(await listServerBodies()).toEqual(['Hello']);
  });
});

describe('Get medical help', () => {
  it('calls 111 from Messages while offline', async () => {
    await openMessages();
    await setOnline(platform, false);

    await pressButton('Get medical help');
    await pressButton('Call 111');

    expect(platform.linkOpener.openedUrls).toEqual(['tel:111']);
  });

  it('opens from sign-in', async () => {
    await renderApp();

    await pressButton('Get medical help');

    expect(
      await screen.findByRole('button', { name: 'Call 999' }),
    ).toBeOnTheScreen();
  });
});
