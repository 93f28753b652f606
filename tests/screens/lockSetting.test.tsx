import { screen } from '@testing-library/react-native';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { LOCK_TITLE, renderUnlockedApp } from '../support/lockActions';
import { closeApp, renderApp } from '../support/renderApp';
import { pressButton, setOnline } from '../support/screenActions';
import {
  findSwitch,
  pressSwitch,
  renderSettings,
} from '../support/settingsActions';
import { findTodayTab } from '../support/signInActions';

const LOCK_SWITCH = /^Lock with/;

async function enableLockOffline() {
  const { platform } = await renderSettings();
  await setOnline(platform, false);
  await pressSwitch(LOCK_SWITCH);
  await findSwitch(LOCK_SWITCH, true);
  return platform;
}

async function corruptStoredProfile({ keyValueStorage }: FakePlatform) {
  for (const key of await keyValueStorage.getAllKeys()) {
    if ((await keyValueStorage.getItem(key))?.includes('faceLockEnabled')) {
      await keyValueStorage.setItem(key, '{');
    }
  }
}

afterEach(() => jest.restoreAllMocks());

it('locks the next cold start after it is turned on offline', async () => {
  const platform = await enableLockOffline();

  await renderApp({ platform });

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

it('stays on when the stored profile is corrupt', async () => {
  const platform = await enableLockOffline();
  await closeApp();
  await corruptStoredProfile(platform);
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);

  await renderApp({ platform });

  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

it('stops locking after it is turned off', async () => {
  const { platform } = await renderUnlockedApp();
  await pressButton('Settings');

  await pressSwitch(LOCK_SWITCH);
  await findSwitch(LOCK_SWITCH, false);
  await renderApp({ platform });

  expect(await findTodayTab()).toBeOnTheScreen();
});

it('stays off after a failed prompt', async () => {
  const { platform } = await renderSettings();
  platform.biometricAuthenticator.setBiometricResult('failed');

  await pressSwitch(LOCK_SWITCH);

  await screen.findByText(/the lock is still off/);
  expect(await findSwitch(LOCK_SWITCH)).not.toBeChecked();
});

it('stays on after a failed prompt', async () => {
  const { platform } = await renderUnlockedApp();
  await pressButton('Settings');
  platform.biometricAuthenticator.setBiometricResult('failed');

  await pressSwitch(LOCK_SWITCH);

  await screen.findByText(/the lock is still on/);
  expect(await findSwitch(LOCK_SWITCH)).toBeChecked();
});

it('is disabled and explained without enrolled biometrics', async () => {
  const platform = createFakePlatform();
  platform.biometricAuthenticator.setCapabilities({ biometryType: null });

  await renderSettings({ platform });

  expect(await findSwitch(/First set one up/)).toBeDisabled();
});
