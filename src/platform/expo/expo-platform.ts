import Constants from 'expo-constants'
import { CryptoDigestAlgorithm, digest, getRandomBytesAsync } from 'expo-crypto'
import { getLocales } from 'expo-localization'
import * as SplashScreen from 'expo-splash-screen'

import type { Platform } from '../platform'
import { systemClock } from '../system-clock'
import { expoAppLinks } from './app-links'
import { unavailableAppStore } from './app-store'
import { nativeBackButton } from './back-button'
import { expoBiometrics } from './biometrics'
import { expoBackupCipher, expoDatabaseStorage } from './database-storage'
import { expoDatePicker } from './date-picker'
import { expoHaptics } from './haptics'
import { createExpoNotifications } from './notifications'
import { asyncStoragePreferences } from './preferences'
import { createExpoPrinter } from './printer'
import { expoScreenPrivacy } from './screen-privacy'
import { expoSharing } from './sharing'
import { expoTemporaryFiles } from './temporary-files'

/** Creates the phone's adapters, and holds the splash screen until `hideSplashScreen`. */
export function createExpoPlatform(): Platform {
  void SplashScreen.preventAutoHideAsync()

  return {
    appVersion: Constants.expoConfig?.version ?? '',
    getLanguageCode: () => getLocales()[0].languageCode,
    hideSplashScreen: SplashScreen.hide,
    clock: systemClock,
    databaseStorage: expoDatabaseStorage,
    backupCipher: expoBackupCipher,
    preferences: asyncStoragePreferences,
    datePicker: expoDatePicker,
    backButton: nativeBackButton,
    haptics: expoHaptics,
    cryptography: {
      getRandomBytes: getRandomBytesAsync,
      digestSha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
    },
    biometrics: expoBiometrics,
    screenPrivacy: expoScreenPrivacy,
    notifications: createExpoNotifications(),
    appLinks: expoAppLinks,
    sharing: expoSharing,
    printer: createExpoPrinter(),
    files: expoTemporaryFiles,
    appStore: unavailableAppStore,
  }
}
