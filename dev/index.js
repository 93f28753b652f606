import 'react-native-get-random-values';
import { createElement } from 'react';
import { Alert, AppRegistry, NativeModules } from 'react-native';
import { App } from '../App';
import { name, version } from '../app.json';
import { createFirebaseClient } from '../src/config/firebaseClient';
import { createNativePlatform } from '../src/platform/native/nativePlatform';
import { EMULATOR_FIREBASE_OPTIONS, getEmulatorHosts } from './emulatorProject';
import { FakePushService } from './fakes/FakePushService';
import { inferPorts } from './ports';
import { subscribeToFakePushes } from './push/subscribeToFakePushes';

// The emulators run on the host that served this bundle.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const ports = inferPorts('metro', Number(metroUrl.port));
const emulatorHosts = getEmulatorHosts(ports, metroUrl.hostname);

const platform = createNativePlatform();
const firebase = createFirebaseClient(
  EMULATOR_FIREBASE_OPTIONS,
  platform.secureStorage,
  emulatorHosts,
);

const pushService = new FakePushService();
subscribeToFakePushes(pushService, emulatorHosts, notification =>
  Alert.alert(notification.title, notification.body, [
    { text: 'Dismiss', style: 'cancel' },
    { text: 'Open', onPress: notification.simulateTap },
  ]),
);

/** @type {import('../src/config/appServices').AppServices} */
const services = {
  ...platform,
  firebase,
  pushService,
  config: { websiteUrl: 'https://example.com', appVersion: version },
};

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(name, () => Root);
