import type { PlatformServices } from '../../src/platform/platformServices';
import { FakeAppearance } from './FakeAppearance';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeBiometricAuthenticator } from './FakeBiometricAuthenticator';
import { FakeBlurView } from './FakeBlurView';
import { FakeCamera } from './FakeCamera';
import { createFakeCameraView } from './fakeCameraView';
import { FakeClipboard } from './FakeClipboard';
import { FakeClock } from './FakeClock';
import { createFakeDatePicker } from './fakeDatePicker';
import { FakeFileSharer } from './FakeFileSharer';
import { FakeHaptics } from './FakeHaptics';
import { FakeHealthStore } from './FakeHealthStore';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLinkOpener } from './FakeLinkOpener';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakePermission } from './FakePermission';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePhotoStore } from './FakePhotoStore';
import { FakePushService } from './FakePushService';
import { FakeReminderScheduler } from './FakeReminderScheduler';
import { FakeSafeAreaProvider } from './FakeSafeAreaProvider';
import { FakeSecureStorage } from './FakeSecureStorage';
import { FakeSplashScreen } from './FakeSplashScreen';

export interface FakePlatform extends PlatformServices {
  appearance: FakeAppearance;
  appLifecycle: FakeAppLifecycle;
  biometricAuthenticator: FakeBiometricAuthenticator;
  /** Controls `CameraView`. */
  camera: FakeCamera;
  cameraPermission: FakePermission;
  clipboard: FakeClipboard;
  clock: FakeClock;
  fileSharer: FakeFileSharer;
  haptics: FakeHaptics;
  healthStore: FakeHealthStore;
  keyValueStorage: FakeKeyValueStorage;
  linkOpener: FakeLinkOpener;
  networkMonitor: FakeNetworkMonitor;
  notificationPermission: FakePermission;
  photoPicker: FakePhotoPicker;
  photoStore: FakePhotoStore;
  pushService: FakePushService;
  reminderScheduler: FakeReminderScheduler;
  secureStorage: FakeSecureStorage;
  splashScreen: FakeSplashScreen;
}

/**
 * Returns an in-memory phone with a fresh install: online, Face ID enrolled,
 * no permission requested yet and every prompt answered with "Allow".
 */
export function createFakePlatform(
  overrides: Partial<FakePlatform> = {},
): FakePlatform {
  const {
    appearance = new FakeAppearance(),
    camera = new FakeCamera(),
    clock = new FakeClock(),
  } = overrides;

  return {
    appearance,
    appLifecycle: new FakeAppLifecycle(),
    biometricAuthenticator: new FakeBiometricAuthenticator(),
    camera,
    cameraPermission: new FakePermission(),
    clipboard: new FakeClipboard(),
    clock,
    fileSharer: new FakeFileSharer(),
    haptics: new FakeHaptics(),
    healthStore: new FakeHealthStore(clock),
    keyValueStorage: new FakeKeyValueStorage(),
    linkOpener: new FakeLinkOpener(),
    networkMonitor: new FakeNetworkMonitor(),
    notificationPermission: new FakePermission(),
    photoPicker: new FakePhotoPicker(),
    photoStore: new FakePhotoStore(),
    pushService: new FakePushService(),
    reminderScheduler: new FakeReminderScheduler(clock),
    secureStorage: new FakeSecureStorage(),
    splashScreen: new FakeSplashScreen(),
    BlurView: FakeBlurView,
    CameraView: createFakeCameraView(camera),
    DatePicker: createFakeDatePicker(appearance),
    SafeAreaProvider: FakeSafeAreaProvider,
    ...overrides,
  };
}
