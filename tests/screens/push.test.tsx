import { screen, waitFor } from '@testing-library/react-native';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { listPushTokens } from '../../functions/src/push/pushTokens';
import { removeSession } from '../../src/storage/sessionStorage';
import { closeApp, renderApp } from '../support/renderApp';
import { pressButton, setOnline } from '../support/screenActions';
import { saveTestMessage } from '../support/testMessages';
import { createTestPatient } from '../support/testUsers';

function waitForTokens(userId: string, expected: string[]) {
  const { firestore } = getEmulatorAdmin();
  return waitFor(async () =>
    expect(await listPushTokens(firestore, userId)).toEqual(expected),
  );
}

/** Resolves once the token is registered. */
async function renderWithPush(platform = createFakePlatform()) {
  const patient = await createTestPatient();
  await renderApp({ patient, platform, hasPushService: true });
  await waitForTokens(patient.uid, [
    await platform.pushService.registerDevice(),
  ]);
  return { patient, platform };
}

it('unregisters the token on reconnecting after an offline sign-out', async () => {
  const { patient, platform } = await renderWithPush();
  await closeApp();
  platform.networkMonitor.setOnline(false);
  await removeSession(platform);
  await renderApp({ platform, hasPushService: true });

  await setOnline(platform, true);

  await waitForTokens(patient.uid, []);
});

it('opens Messages when a tap on a push launches the app', async () => {
  const platform = createFakePlatform();
  platform.pushService.deliverMessage({
    title: 'Sorrel',
    body: 'You have a new message',
    data: { type: 'messageReceived' },
    wasTapped: true,
  });

  await renderWithPush(platform);

  expect(await screen.findByText('Pharmacy team')).toBeOnTheScreen();
});

it('offers the notification permission while a reply is awaited', async () => {
  const { patient, platform } = await renderWithPush();
  await saveTestMessage(patient.uid);
  await pressButton(/^Messages/);

  await pressButton('Turn on');

  expect(await platform.notificationPermission.getStatus()).toBe('granted');
});
