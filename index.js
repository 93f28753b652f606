// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import Config from 'react-native-config';
import { App } from './App';
import { name, version } from './app.json';
import { createFirebaseClient } from './src/config/firebaseClient';
import { parseReleaseSettings } from './src/config/releaseSettings';
import { createNativePlatform } from './src/platform/native/nativePlatform';

const { firebaseOptions, websiteUrl } = parseReleaseSettings(Config);
const platform = createNativePlatform();

/** @type {import('./src/config/appServices').AppServices} */
const services = {
  ...platform,
  firebase: createFirebaseClient(firebaseOptions, platform.secureStorage, null),
  config: { websiteUrl, appVersion: version },
};

function Root() {
  return createElement(App, { services });
}

AppRegistry.registerComponent(name, () => Root);
