import { act, screen, waitFor } from '@testing-library/react-native';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { listPushTokens } from '../../functions/src/push/pushTokens';
import { removeSession } from '../../src/storage/sessionStorage';
import { closeApp, renderApp } from '../support/renderApp';
import { createTestPatient } from '../support/testUsers';

function waitForTokens(userId: string, expected: string[]) {
  const { firestore } = getEmulatorAdmin();
  return waitFor(async () =>
    expect(await listPushTokens(firestore, userId)).toEqual(expected),
  );
}

it('unregisters the token on reconnecting after an offline sign-out', async () => {
  const patient = await createTestPatient();
  const { platform } = await renderApp({ patient });
  await waitForTokens(patient.uid, [await platform.pushService.register()]);
  await closeApp();
  platform.networkMonitor.setOnline(false);
  await removeSession(platform);
  await renderApp({ platform });

  await act(async () => platform.networkMonitor.setOnline(true));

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

  await renderApp({ patient: await createTestPatient(), platform });

  expect(await screen.findByText('Pharmacy team')).toBeOnTheScreen();
});
