import type { PlatformServices } from '../platform/platformServices';
import type { FirebaseClient } from './firebaseClient';

interface AppConfig {
  /** The pharmacy's website, where a patient creates an account. */
  websiteUrl: string;
  appVersion: string;
}

/** Everything that an entry point passes to `App`. */
export interface AppServices extends PlatformServices {
  firebase: FirebaseClient;
  config: AppConfig;
}
