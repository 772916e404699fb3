import { writeFileSync } from 'node:fs'

import { Platform as NativePlatform, TextInput } from 'react-native'

import { createNodeFiles, nodeBackupCipher, nodeCryptography } from '@dev/node/node-storage'
import { createFakeAppStore } from '@dev/stand-ins/fake-app-store'

import { openMemoryConnection } from './memory-connection'
import { createTemporaryDirectory } from './temporary-directory'
import { NOW } from './test-book'

/** The conditions of the simulated phone. Tests change them directly. */
function createDevice() {
  return {
    wallMs: NOW.getTime(),
    monotonicMs: 0,
    languageCode: 'en',
    isDiskFull: false,
    hasWhatsApp: true,
    notificationPermission: 'undetermined',
    storeState: 'lapsed',
    backHandlers: new Set<() => void>(),
  }
}

/** An in-memory database that survives closing, as a file does. */
function createMemoryStorage(device) {
  let opening = openMemoryConnection()
  return {
    connect: jest.fn(async () => {
      const connection = await opening
      return {
        async execute(statement, parameters) {
          if (device.isDiskFull && statement === 'COMMIT') {
            throw new Error('database or disk is full')
          }
          return connection.execute(statement, parameters)
        },
        close: async () => undefined,
      }
    }),
    erase: jest.fn(async () => {
      opening = openMemoryConnection()
    }),
  }
}

function createMemoryPreferences() {
  const values = new Map<string, string>()
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: jest.fn(async (key, value) => void values.set(key, value)),
    clear: async () => values.clear(),
  }
}

function TypedDatePicker({ value, onSelect }) {
  return <TextInput aria-label="Picked date" value={value} onChangeText={onSelect} />
}

export function createFakePlatform() {
  const device = createDevice()
  const createAsyncMock = () => jest.fn(async () => undefined)
  const platform = {
    appVersion: '1.0.0',
    getLanguageCode: () => device.languageCode,
    hideSplashScreen: jest.fn(),
    clock: { getNow: () => new Date(device.wallMs), getMonotonicMs: () => device.monotonicMs },
    databaseStorage: createMemoryStorage(device),
    backupCipher: nodeBackupCipher,
    preferences: createMemoryPreferences(),
    datePicker: { presentation: 'dialog', Picker: TypedDatePicker },
    backButton: {
      subscribe(onPress) {
        device.backHandlers.add(onPress)
        return () => device.backHandlers.delete(onPress)
      },
      exitApp: jest.fn(),
    },
    haptics: { playKeyPress: jest.fn(), playSuccess: jest.fn() },
    cryptography: nodeCryptography,
    biometrics: {
      getEnrolledKind: async () => 'fingerprint',
      authenticate: jest.fn(async () => false),
    },
    screenPrivacy: { setProtected: createAsyncMock() },
    notifications: {
      getPermission: async () => device.notificationPermission,
      requestPermission: jest.fn(async () => void (device.notificationPermission = 'granted')),
      showNow: createAsyncMock(),
    },
    appLinks: {
      smsBodySeparator: NativePlatform.OS === 'ios' ? '&' : '?',
      canOpenUrl: async (url) => device.hasWhatsApp || !url.startsWith('whatsapp:'),
      openUrl: createAsyncMock(),
      openAppSettings: createAsyncMock(),
    },
    sharing: {
      shareFile: createAsyncMock(),
      canComposeMail: async () => true,
      composeMail: createAsyncMock(),
    },
    printer: {
      writePdf: jest.fn(async (html, uri) => writeFileSync(uri, html)),
      previewPdf: createAsyncMock(),
    },
    files: { ...createNodeFiles(createTemporaryDirectory()), pickFile: jest.fn(async () => null) },
    appStore: createFakeAppStore(
      () => device.storeState,
      () => (device.storeState = 'active'),
    ),
  }
  return { device, platform }
}
