import { createFakePlatform } from '../../dev/fakes/fakePlatform';
import { renderApp } from './renderApp';
import { pressButton } from './screenActions';
import { findTodayTab } from './signInActions';
import { createPatientWithLock } from './testProfiles';

export const LOCK_TITLE = 'Sorrel is locked';

export async function renderLockedApp(platform = createFakePlatform()) {
  const patient = await createPatientWithLock();
  await renderApp({ patient, platform });
  return { patient, platform };
}

export async function renderUnlockedApp() {
  const app = await renderLockedApp();
  await pressButton('Unlock');
  await findTodayTab();
  return app;
}
