import { screen } from '@testing-library/react-native';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { renderApp } from './renderApp';
import { pressButton, pressElement } from './screenActions';
import { createTestPatient, type TestUser } from './testUsers';

export async function renderSettings(
  options: {
    patient?: TestUser;
    platform?: FakePlatform;
    hasPushService?: boolean;
  } = {},
) {
  const {
    patient = await createTestPatient(),
    platform = createFakePlatform(),
  } = options;
  await renderApp({ ...options, patient, platform });
  await pressButton('Settings');
  return { patient, platform };
}

export function findSwitch(name: RegExp, checked?: boolean) {
  return screen.findByRole('switch', { name, checked });
}

export async function pressSwitch(name: RegExp): Promise<void> {
  await pressElement(await findSwitch(name));
}

export async function signOutFromSettings(): Promise<void> {
  await pressButton('Sign out');
  await pressButton(/Yes, sign out|Sign out anyway/);
  await screen.findByLabelText('Password');
}
