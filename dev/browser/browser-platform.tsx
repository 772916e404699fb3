import type { ReactNode } from 'react'

import RangeCalendar from '@/components/ui/range-calendar'
import { asyncStoragePreferences } from '@/platform/expo/preferences'
import type { BackButton, DatePickerProps, Platform } from '@/platform/platform'
import { systemClock } from '@/platform/system-clock'

import { createFakeAppStore } from '../stand-ins/fake-app-store'
import { createPlainStorage } from '../stand-ins/plain-storage'
import { devSwitches } from '../switches'
import { browserBackupCipher } from './browser-backup-cipher'
import { browserFiles, getFile, writeFile } from './browser-files'
import { showHandoff, systemOutput } from './system-output'

const CLOCK_OFFSETS_MS = { today: 0, 'in 31 days': 31 * 24 * 60 * 60 * 1000 }

function doNothing(): void {}

function CalendarPicker({ value, onSelect }: DatePickerProps): ReactNode {
  return (
    <RangeCalendar
      initialDate={value}
      range={{ startDate: value, endDate: value }}
      onDayPress={onSelect}
    />
  )
}

/** The Escape key stands in for Android's Back. */
function createEscapeKeyButton(): BackButton {
  const handlers = new Set<() => void>()
  document.addEventListener('keyup', ({ key }) => key === 'Escape' && [...handlers].at(-1)?.())
  return {
    subscribe(onPress) {
      handlers.add(onPress)
      return () => handlers.delete(onPress)
    },
    exitApp: doNothing,
  }
}

export const browserPlatform: Platform = {
  appVersion: 'preview',
  getLanguageCode: () => navigator.language.slice(0, 2),
  hideSplashScreen: doNothing,
  clock: {
    ...systemClock,
    getNow: () => new Date(Date.now() + CLOCK_OFFSETS_MS[devSwitches.get().clock]),
  },
  databaseStorage: createPlainStorage(),
  backupCipher: browserBackupCipher,
  preferences: asyncStoragePreferences,
  datePicker: { presentation: 'inline', Picker: CalendarPicker },
  backButton: createEscapeKeyButton(),
  haptics: { playKeyPress: doNothing, playSuccess: doNothing },
  cryptography: {
    getRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    digestSha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  },
  biometrics: {
    getEnrolledKind: async () => 'fingerprint',
    authenticate: async ({ message }) =>
      window.confirm(`${message}\n\nSimulate a matching fingerprint?`),
  },
  screenPrivacy: { setProtected: () => Promise.resolve() },
  notifications: {
    getPermission: async () => devSwitches.get().notifications,
    async requestPermission() {
      if (devSwitches.get().notifications === 'undetermined') {
        devSwitches.update({ notifications: 'granted' })
      }
    },
    showNow: async (notification) => systemOutput.update({ notification }),
  },
  appLinks: {
    smsBodySeparator: '?',
    canOpenUrl: async (url) =>
      !url.startsWith('whatsapp:') || devSwitches.get().whatsApp === 'installed',
    openUrl: (url) =>
      showHandoff({ title: 'Opened in another app', text: decodeURIComponent(url) }),
    openAppSettings: () =>
      showHandoff({
        title: 'Phone settings',
        text: 'Use the notifications switch in the dev panel.',
      }),
  },
  sharing: {
    shareFile: (uri, mimeType) =>
      showHandoff({ title: 'Share sheet', text: mimeType, file: getFile(uri) }),
    canComposeMail: async () => true,
    composeMail: ({ recipients, subject, body, attachmentUri }) =>
      showHandoff({
        title: 'E-mail',
        text: `To: ${recipients.join(', ')}\nSubject: ${subject}\n\n${body}`,
        file: getFile(attachmentUri),
      }),
  },
  // A "PDF" holds the document's HTML, which the handoff dialog shows.
  printer: {
    writePdf: async (html, uri) => writeFile(uri, [html]),
    previewPdf: (uri) => showHandoff({ title: 'PDF preview', text: '', file: getFile(uri) }),
  },
  files: browserFiles,
  appStore: createFakeAppStore(
    () => devSwitches.get().store,
    () => devSwitches.update({ store: 'active' }),
  ),
}
