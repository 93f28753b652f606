import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { version as appVersion } from '../../app.json';
import { createFirebaseClient } from '../../src/config/firebaseClient';
import { signInWithPassword } from '../../src/services/auth.service';
import { markIntroductionSeen } from '../../src/storage/devicePreferences';
import { saveSession } from '../../src/storage/sessionStorage';
import {
  EMULATOR_FIREBASE_OPTIONS,
  getEmulatorHosts,
} from '../emulatorProject';
import type { FakeAppearance } from '../fakes/FakeAppearance';
import type { FakePushService } from '../fakes/FakePushService';
import { createPersistentFakePlatform } from '../fakes/persistentFakePlatform';
import { inferPorts, type Ports } from '../ports';
import {
  subscribeToFakePushes,
  type FakeNotification,
} from '../push/subscribeToFakePushes';
import { runWithAppClosed } from './components/RestartableApp';
import { connectFakeHealthStore } from './connectFakeHealthStore';
import { simulateNetwork } from './networkSimulation';
import type { Preview } from './preview';

export async function createPreview(): Promise<Preview> {
  const ports = inferPorts('preview', Number(location.port));
  const platform = await createPersistentFakePlatform(AsyncStorage);
  simulateNetwork(platform.networkMonitor);
  followBrowserColorScheme(platform.appearance);

  const firebase = createFirebaseClient(
    EMULATOR_FIREBASE_OPTIONS,
    platform.secureStorage,
    getEmulatorHosts(ports),
  );
  const config = { websiteUrl: 'https://sorrel.example', appVersion };
  return {
    platform,
    ports,
    notificationStore: await collectPushes(platform.pushService, ports),
    services: { ...platform, firebase, config },
    signInAs: (
      credentials,
      { skipIntroduction = true, connectHealthStore = false } = {},
    ) =>
      runWithAppClosed(async () => {
        const session = await signInWithPassword(firebase, credentials);
        await saveSession(platform, session);
        if (skipIntroduction) {
          await markIntroductionSeen(platform.keyValueStorage, session.userId);
        }
        if (connectHealthStore) {
          await connectFakeHealthStore(platform, session.userId);
        }
      }),
  };
}

async function collectPushes(
  pushService: FakePushService,
  ports: Ports,
): Promise<Preview['notificationStore']> {
  const store = createStore<{ notifications: FakeNotification[] }>(() => ({
    notifications: [],
  }));
  await subscribeToFakePushes(
    pushService,
    getEmulatorHosts(ports),
    notification =>
      store.setState(({ notifications }) => ({
        notifications: [notification, ...notifications],
      })),
  );
  return store;
}

function followBrowserColorScheme(appearance: FakeAppearance): void {
  const darkQuery = matchMedia('(prefers-color-scheme: dark)');
  function applyColorScheme(): void {
    appearance.setSystemColorScheme(darkQuery.matches ? 'dark' : 'light');
  }
  applyColorScheme();
  darkQuery.addEventListener('change', applyColorScheme);
}
