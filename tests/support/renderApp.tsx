import { timeoutManager } from '@tanstack/react-query';
import {
  configure,
  renderAsync,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { terminate } from 'firebase/firestore';
import { App } from '../../App';
import {
  EMULATOR_FIREBASE_OPTIONS,
  getEmulatorHosts,
} from '../../dev/emulatorProject';
import {
  createFakePlatform,
  type FakePlatform,
} from '../../dev/fakes/fakePlatform';
import { readPorts } from '../../dev/nodeEnvironment';
import type { AppServices } from '../../src/config/appServices';
import { createFirebaseClient } from '../../src/config/firebaseClient';
import { signInWithPassword } from '../../src/services/auth.service';
import { markIntroductionSeen } from '../../src/storage/devicePreferences';
import { saveSession } from '../../src/storage/sessionStorage';
import { disableActEnvironment } from './actEnvironment';
import type { TestUser } from './testUsers';

export const TEST_WEBSITE_URL = 'https://pharmacy.example';

// The first call of each function starts a process in the emulator.
configure({ asyncUtilTimeout: 20_000 });
disableActEnvironment();

// React Query's five-minute cache timers would keep Jest from exiting.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: timer => clearInterval(timer),
});

interface RenderAppOptions {
  /**
   * Signed in before launch, with the introduction already seen. If omitted,
   * the app opens as `platform` left it.
   */
  patient?: Pick<TestUser, 'email' | 'password'>;
  /** The phone. Passing the same one again restarts the app on it. */
  platform?: FakePlatform;
  /**
   * Gives the app `platform.pushService`. It is off by default because token
   * registration is a function call, which outlasts most tests.
   */
  hasPushService?: boolean;
}

export interface RenderedApp {
  platform: FakePlatform;
  services: AppServices;
}

let closeRunningApp: (() => Promise<void>) | null = null;

/** Quits the running app. `renderApp` and the end of each test also do. */
export async function closeApp(): Promise<void> {
  await closeRunningApp?.();
  closeRunningApp = null;
}

afterEach(closeApp);

/** Returns a function that awaits the calls in flight, which deleteApp would cancel. */
function trackFunctionCalls(): () => Promise<void> {
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  return async () => {
    await Promise.allSettled(fetchSpy.mock.results.map(({ value }) => value));
    fetchSpy.mockRestore();
  };
}

/** Launches the whole app on a fake phone, against the emulators. */
export async function renderApp({
  patient,
  platform = createFakePlatform(),
  hasPushService = false,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  await closeApp();
  const firebase = createFirebaseClient(
    EMULATOR_FIREBASE_OPTIONS,
    platform.secureStorage,
    getEmulatorHosts(readPorts()),
  );
  const services: AppServices = {
    ...platform,
    pushService: hasPushService ? platform.pushService : null,
    firebase,
    config: { websiteUrl: TEST_WEBSITE_URL, appVersion: '1.0.0' },
  };
  const waitForCalls = hasPushService ? trackFunctionCalls() : null;
  let unmountApp: (() => Promise<void>) | null = null;
  closeRunningApp = async () => {
    await unmountApp?.();
    await waitForCalls?.();
    await terminate(firebase.firestore);
    await deleteApp(firebase.app);
  };

  if (patient !== undefined) {
    const session = await signInWithPassword(firebase, patient);
    await saveSession(platform, session);
    await markIntroductionSeen(platform.keyValueStorage, session.userId);
  }
  unmountApp = (await renderAsync(<App services={services} />)).unmountAsync;
  await waitFor(() => screen.getAllByText(/./));
  return { platform, services };
}
