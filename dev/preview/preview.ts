import type { StoreApi } from 'zustand/vanilla';
import type { AppServices } from '../../src/config/appServices';
import type { FakePlatform } from '../fakes/fakePlatform';
import type { Ports } from '../ports';
import type { FakeNotification } from '../push/subscribeToFakePushes';

export interface Credentials {
  email: string;
  password: string;
}

export interface SignInOptions {
  skipIntroduction?: boolean;
  connectHealthStore?: boolean;
}

/** What the dev controls and the browser tests operate on. */
export interface Preview {
  platform: FakePlatform;
  ports: Ports;
  services: AppServices;
  /** The pushes that have not been tapped, newest first. */
  notificationStore: StoreApi<{ notifications: FakeNotification[] }>;
  /** Replaces the session without going through the sign-in screen. */
  signInAs(credentials: Credentials, options?: SignInOptions): Promise<void>;
}

declare global {
  interface Window {
    sorrelPreview: Preview;
  }
}
