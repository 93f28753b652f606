import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard } from 'react-native';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import {
  LOCK_TITLE,
  renderLockedApp,
  renderUnlockedApp,
} from '../support/lockActions';
import { renderApp } from '../support/renderApp';
import { pressButton, pressTab } from '../support/screenActions';
import { findTodayTab, submitCredentials } from '../support/signInActions';
import { listServerMessages, saveTestMessage } from '../support/testMessages';
import { createPatientWithLock } from '../support/testProfiles';

async function resumeAfter(
  { appLifecycle, clock }: FakePlatform,
  durationMs: number,
) {
  clock.setNowMs(clock.getNowMs());
  await act(async () => appLifecycle.setState('background'));
  clock.advanceByMs(durationMs);
  await act(async () => appLifecycle.setState('active'));
}

afterEach(() => jest.restoreAllMocks());

describe('triggers', () => {
  it('is locked when the splash hides, offline and before the first pull', async () => {
    const platform = createFakePlatform();
    platform.networkMonitor.setOnline(false);

    await renderLockedApp(platform);

    expect(platform.splashScreen.isVisible).toBe(false);
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('locks after a sign-in on a new phone', async () => {
    await renderApp();

    await submitCredentials(await createPatientWithLock());

    expect(await screen.findByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('stays unlocked after 59 s in the background', async () => {
    const { platform } = await renderUnlockedApp();

    await resumeAfter(platform, 59_000);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });

  it('locks above an open sheet after 61 s in the background', async () => {
    const { platform } = await renderUnlockedApp();
    await pressButton('Choose a day');

    await resumeAfter(platform, 61_000);

    expect(screen.queryByLabelText('Close')).toBeNull();
    await pressButton('Unlock');
    expect(await screen.findByLabelText('Close')).toBeOnTheScreen();
  });

  it('locks when the clock has moved backwards', async () => {
    const { platform } = await renderUnlockedApp();

    await resumeAfter(platform, -5_000);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  it('hides the content in the app switcher without locking', async () => {
    const { platform } = await renderUnlockedApp();

    await act(async () => platform.appLifecycle.setState('inactive'));
    expect(screen.queryAllByRole('button')).toHaveLength(0);

    await act(async () => platform.appLifecycle.setState('active'));
    expect(await findTodayTab()).toBeOnTheScreen();
  });
});

describe('while locked', () => {
  it('exposes only its own controls to screen readers', async () => {
    await renderLockedApp();

    const labels = screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel);

    expect(labels).toEqual(['Unlock', 'Sign in again']);
  });

  it('dismisses the keyboard', async () => {
    const { platform } = await renderUnlockedApp();
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

    await resumeAfter(platform, 61_000);

    expect(dismissSpy).toHaveBeenCalled();
  });

  it('consumes the Android back button', async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await renderLockedApp();

    // Android calls the most recent listener first, and stops at true.
    const listener: (() => unknown) | undefined =
      listenerSpy.mock.lastCall?.[1];

    expect(listener?.()).toBe(true);
  });

  it('leaves the app on the Android back button', async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    const exitSpy = jest.spyOn(BackHandler, 'exitApp');
    await renderLockedApp();

    const listener: (() => unknown) | undefined =
      listenerSpy.mock.lastCall?.[1];
    listener?.();

    expect(exitSpy).toHaveBeenCalledTimes(1);
  });

  it('unmounts the date picker, which is a native dialog on Android', async () => {
    const { platform } = await renderUnlockedApp();
    await pressTab('Progress');
    await pressButton('Add weigh-in');
    await pressButton('Date, Today');
    const pickerButton = await screen.findByLabelText('Previous month');

    await resumeAfter(platform, 61_000);

    expect(pickerButton).not.toBeOnTheScreen();
  });

  it('holds a notification tap until the unlock', async () => {
    const { platform } = await renderLockedApp();

    await act(async () => platform.reminderScheduler.tapReminder('orderOpens'));

    const ordersTab = { name: 'Orders', selected: true, hidden: true };
    expect(screen.queryByRole('button', ordersTab)).toBeNull();
    await pressButton('Unlock');
    expect(await screen.findByRole('button', ordersTab)).toBeOnTheScreen();
  });

  it('stops the camera', async () => {
    const { platform } = await renderUnlockedApp();
    await pressButton('Scan');
    await waitFor(() => expect(platform.camera.isScanning()).toBe(true));

    await resumeAfter(platform, 61_000);

    expect(platform.camera.isScanning()).toBe(false);
  });

  it('leaves a reply unread although Messages is open', async () => {
    const { patient, platform } = await renderUnlockedApp();
    await pressTab('Messages');
    await resumeAfter(platform, 61_000);

    await saveTestMessage(patient.uid, { author: 'pharmacist' });
    await screen.findByLabelText('Messages, 1 unread', { hidden: true });

    expect(await listServerMessages(patient.uid)).toMatchObject([
      { readAt: null },
    ]);
  });
});

describe('unlocking', () => {
  it('falls back to the passcode after three failures', async () => {
    const { platform } = await renderLockedApp();
    platform.biometricAuthenticator.setBiometricResult('failed');

    await pressButton('Unlock');
    await pressButton('Unlock');
    await pressButton('Unlock');
    await pressButton('Use passcode');

    expect(await findTodayTab()).toBeOnTheScreen();
  });

  it('unlocks through "Sign in again", also across a restart', async () => {
    const { patient, platform } = await renderLockedApp();

    await pressButton('Sign in again');
    await screen.findByLabelText('Password');
    await renderApp({ platform });
    await submitCredentials(patient);

    expect(await findTodayTab()).toBeOnTheScreen();
  });
});
