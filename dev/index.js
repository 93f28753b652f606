import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry, NativeModules } from 'react-native';
import { App } from '../App';
import { name, version } from '../app.json';
import { createFirebaseClient } from '../src/config/firebaseClient';
import { createNativePlatform } from '../src/platform/native/nativePlatform';
import { EMULATOR_FIREBASE_OPTIONS, getEmulatorHosts } from './emulatorProject';
import { FakePushService } from './fakes/FakePushService';
import { inferPorts } from './ports';

// The emulators run on the host that served this bundle.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);
const ports = inferPorts('metro', Number(metroUrl.port));

const platform = createNativePlatform();
const firebase = createFirebaseClient(
  EMULATOR_FIREBASE_OPTIONS,
  platform.secureStorage,
  getEmulatorHosts(ports, metroUrl.hostname),
);

/** @type {import('../src/config/appServices').AppServices} */
const services = {
  ...platform,
  firebase,
  pushService: new FakePushService(),
  config: { websiteUrl: 'https://example.com', appVersion: version },
};

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(name, () => Root);
