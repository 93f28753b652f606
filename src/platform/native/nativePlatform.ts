import AsyncStorage from '@react-native-async-storage/async-storage';
import Clipboard from '@react-native-clipboard/clipboard';
import { Linking } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { logFailure } from '../../helpers/logFailure';
import type { PlatformServices } from '../platformServices';
import { fileSystemPhotoStore } from './fileSystemPhotoStore';
import { createKeychainSecureStorage } from './keychainSecureStorage';
import { nativeAppearance } from './nativeAppearance';
import { createNativeAppLifecycle } from './nativeAppLifecycle';
import { nativeBiometricAuthenticator } from './nativeBiometricAuthenticator';
import { NativeCameraView } from './NativeCameraView';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFileSharer } from './nativeFileSharer';
import { nativeHaptics } from './nativeHaptics';
import { nativePhotoPicker } from './nativePhotoPicker';
import { createNetInfoNetworkMonitor } from './netInfoNetworkMonitor';
import { createNotifeePermission } from './notifeePermission';
import { createNotifeeReminderScheduler } from './notifeeReminderScheduler';
import { NativeBlurView, nativeHealthStore } from './osAdapters';
import { visionCameraPermission } from './visionCameraPermission';

/** Call this once: it registers listeners for the life of the process. */
export function createNativePlatform(): PlatformServices {
  const appLifecycle = createNativeAppLifecycle();

  return {
    appearance: nativeAppearance,
    appLifecycle,
    biometricAuthenticator: nativeBiometricAuthenticator,
    cameraPermission: visionCameraPermission,
    clipboard: { copyText: text => Clipboard.setString(text) },
    clock: { getNowMs: () => Date.now() },
    fileSharer: nativeFileSharer,
    haptics: nativeHaptics,
    healthStore: nativeHealthStore,
    // Unlike createAsyncStorage, the default export is excluded from iCloud backups.
    keyValueStorage: AsyncStorage,
    linkOpener: {
      openUrl: url => Linking.openURL(url),
      openSettings: () =>
        Linking.openSettings().catch(error =>
          logFailure('openSettings', error),
        ),
    },
    networkMonitor: createNetInfoNetworkMonitor(appLifecycle),
    notificationPermission: createNotifeePermission(AsyncStorage),
    photoPicker: nativePhotoPicker,
    photoStore: fileSystemPhotoStore,
    pushService: null,
    reminderScheduler: createNotifeeReminderScheduler(),
    secureStorage: createKeychainSecureStorage(AsyncStorage),
    splashScreen: { hideSplashScreen: () => BootSplash.hide({ fade: true }) },
    BlurView: NativeBlurView,
    CameraView: NativeCameraView,
    DatePicker: NativeDatePicker,
    SafeAreaProvider,
  };
}
