import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const APPLICATION_ID = 'app.rokad.cashbook'
const BRAND_NAVY = '#0d244f'

// Without these declarations, `canOpenURL` reports an installed app as absent.
const QUERIED_URL_SCHEMES = ['whatsapp', 'sms', 'mailto']

// Requested by the app template or by a library, for features that Rokad does not use.
const UNUSED_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.WAKE_LOCK',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the ShortcutBadger library inside expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

// A debug build needs these to reach Metro and to draw its overlay.
const DEBUG_ONLY_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.SYSTEM_ALERT_WINDOW',
]

const isProduction = process.env.APP_VARIANT === 'production'

const config: ExpoConfig = {
  name: 'Rokad',
  slug: 'rokad',
  scheme: 'rokad',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BRAND_NAVY,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    infoPlist: { LSApplicationQueriesSchemes: QUERIED_URL_SCHEMES },
  },
  android: {
    package: APPLICATION_ID,
    // A system backup would restore the database without its key.
    allowBackup: false,
    blockedPermissions: isProduction
      ? [...UNUSED_PERMISSIONS, ...DEBUG_ONLY_PERMISSIONS]
      : UNUSED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_NAVY,
    },
  },
  plugins: [
    // Must precede expo-notifications, whose entitlement it removes.
    './plugins/without-push-entitlement.js',
    ['./plugins/with-android-queries.js', { schemes: QUERIED_URL_SCHEMES }],
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    // Its backup rules also keep the database out of Android's device-to-device transfer.
    'expo-secure-store',
    ['expo-local-authentication', { faceIDPermission: 'Rokad uses Face ID to unlock your books.' }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_NAVY }],
    ['expo-localization', { supportedLocales: ['en', 'hi'] }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 128, backgroundColor: BRAND_NAVY },
    ],
    [
      '@react-native-community/datetimepicker',
      { android: { datePicker: { colorAccent: { light: BRAND_NAVY, dark: '#9ebef8' } } } },
    ],
  ],
}

export default config
