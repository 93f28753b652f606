import { act, screen } from '@testing-library/react-native';
import { getEmulatorAdmin } from '../../dev/emulatorAdmin';
import type { FakePlatform } from '../../dev/fakes/fakePlatform';
import { renderApp } from '../support/renderApp';
import { pressButton } from '../support/screenActions';
import { findTodayTab, submitCredentials } from '../support/signInActions';
import { createTestPatient } from '../support/testUsers';

async function revokeSession(platform: FakePlatform, userId: string) {
  await getEmulatorAdmin().auth.updateUser(userId, { disabled: true });
  await renderApp({ platform });
  await screen.findByText("You've been signed out");
}

afterEach(() => jest.restoreAllMocks());

it('restores the session after a restart', async () => {
  const { platform } = await renderApp();
  await submitCredentials(await createTestPatient());
  await pressButton('Skip introduction');
  await findTodayTab();

  const { services } = await renderApp({ platform });
  await act(() => services.firebase.auth.authStateReady());

  expect(await findTodayTab()).toBeOnTheScreen();
  expect(services.firebase.auth.currentUser).not.toBeNull();
});

it('opens Today while the start-up request of Firebase Auth is pending', async () => {
  const { platform } = await renderApp({ patient: await createTestPatient() });
  const rejectors: ((error: Error) => void)[] = [];
  jest
    .spyOn(global, 'fetch')
    .mockImplementation(
      () => new Promise((_resolve, reject) => rejectors.push(reject)),
    );

  await renderApp({ platform });

  expect(await findTodayTab()).toBeOnTheScreen();
  rejectors.forEach(reject => reject(new TypeError('Network request failed')));
});

it('stays signed in when launched offline', async () => {
  const { platform } = await renderApp({ patient: await createTestPatient() });
  act(() => platform.networkMonitor.setOnline(false));
  jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));

  const { services } = await renderApp({ platform });
  await act(() => services.firebase.auth.authStateReady());

  expect(await findTodayTab()).toBeOnTheScreen();
});

it('cancels reminders when the session ends', async () => {
  const patient = await createTestPatient();
  const { platform } = await renderApp({ patient });
  await platform.reminderScheduler.scheduleReminder({
    id: 'orderOpens',
    type: 'orderOpens',
    fireAt: platform.clock.getNowMs() + 3_600_000,
    text: 'Your next order is ready to place',
  });

  await revokeSession(platform, patient.uid);

  expect(await platform.reminderScheduler.listReminders()).toEqual([]);
});
