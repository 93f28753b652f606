import type { ComponentType, PropsWithChildren } from 'react';
import type { Appearance } from './appearance';
import type { AppLifecycle } from './appLifecycle';
import type { BiometricAuthenticator } from './biometricAuthenticator';
import type { BlurView } from './blurView';
import type { CameraView } from './cameraView';
import type { Clipboard } from './clipboard';
import type { Clock } from './clock';
import type { DatePicker } from './datePicker';
import type { FileSharer } from './fileSharer';
import type { Haptics } from './haptics';
import type { HealthStore } from './healthStore';
import type { KeyValueStorage } from './keyValueStorage';
import type { LinkOpener } from './linkOpener';
import type { NetworkMonitor } from './networkMonitor';
import type { Permission } from './permission';
import type { PhotoPicker } from './photoPicker';
import type { PhotoStore } from './photoStore';
import type { PushService } from './pushService';
import type { ReminderScheduler } from './reminderScheduler';
import type { SecureStorage } from './secureStorage';
import type { SplashScreen } from './splashScreen';

/** Every device feature. An entry point passes the implementations to App. */
export interface PlatformServices {
  appearance: Appearance;
  appLifecycle: AppLifecycle;
  biometricAuthenticator: BiometricAuthenticator;
  cameraPermission: Permission;
  clipboard: Clipboard;
  clock: Clock;
  fileSharer: FileSharer;
  haptics: Haptics;
  healthStore: HealthStore;
  keyValueStorage: KeyValueStorage;
  linkOpener: LinkOpener;
  networkMonitor: NetworkMonitor;
  /** One OS permission covers both reminders and push notifications. */
  notificationPermission: Permission;
  photoPicker: PhotoPicker;
  photoStore: PhotoStore;
  /** `null` in a build without a push provider. */
  pushService: PushService | null;
  reminderScheduler: ReminderScheduler;
  secureStorage: SecureStorage;
  splashScreen: SplashScreen;
  BlurView: BlurView;
  CameraView: CameraView;
  DatePicker: DatePicker;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}
