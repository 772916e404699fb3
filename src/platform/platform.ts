import type { ComponentType } from 'react'

import type { BackupCipher } from '@/db/backup-cipher'
import type { DatabaseStorage } from '@/db/encrypted-storage'
import type { LocalDate } from '@/lib/dates'
import type { Language } from '@/lib/language'
import type { Theme } from '@/lib/theme'

export interface Clock {
  getNow: () => Date
  /** Milliseconds on a timer that setting the phone's clock does not move. */
  getMonotonicMs: () => number
}

/** Unencrypted storage for interface state. It never holds names, amounts or search text. */
export interface PreferenceStore {
  getItem(key: string): Promise<string | null>
  setItem(key: string, value: string): Promise<void>
  clear(): Promise<void>
}

export interface DatePickerProps {
  value: LocalDate
  language: Language
  theme: Theme
  onSelect: (date: LocalDate) => void
  onDismiss: () => void
}

export interface DatePicker {
  /** A `dialog` draws its own window while mounted; an `inline` picker is placed in a sheet. */
  presentation: 'dialog' | 'inline'
  Picker: ComponentType<DatePickerProps>
}

export interface BackButton {
  /** Consumes Android's Back until unsubscribed. Only the latest subscriber is called. */
  subscribe(onPress: () => void): () => void
  exitApp: () => void
}

export interface Haptics {
  playKeyPress(): void
  playSuccess(): void
}

export interface Cryptography {
  getRandomBytes: (byteCount: number) => Promise<Uint8Array>
  digestSha256: (bytes: Uint8Array<ArrayBuffer>) => Promise<ArrayBuffer>
}

export type BiometricKind = 'fingerprint' | 'face'

export interface Biometrics {
  /** Returns null when the phone has no enrolled strong biometric. */
  getEnrolledKind(): Promise<BiometricKind | null>
  authenticate(prompt: { message: string; cancelLabel: string }): Promise<boolean>
}

export interface ScreenPrivacy {
  /** Hides the app's content in the app switcher. */
  setProtected(isProtected: boolean): Promise<void>
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export interface NotificationScheduler {
  getPermission(): Promise<NotificationPermission>
  /** `channelName` is the name that Android shows in its notification settings. */
  requestPermission(channelName: string): Promise<void>
  showNow(notification: { channelName: string; title: string; body: string }): Promise<void>
}

export interface AppLinks {
  /** The character between the number and `body=` in an `sms:` URL. */
  smsBodySeparator: '?' | '&'
  canOpenUrl(url: string): Promise<boolean>
  openUrl(url: string): Promise<void>
  openAppSettings(): Promise<void>
}

export interface MailMessage {
  recipients: string[]
  subject: string
  body: string
  attachmentUri: string
}

export interface Sharing {
  /** Resolves in the same way whether the user sends or cancels. */
  shareFile(uri: string, mimeType: string): Promise<void>
  canComposeMail(): Promise<boolean>
  composeMail(message: MailMessage): Promise<void>
}

export interface Printer {
  /** Renders `html` on A4 pages into the file at `uri`. */
  writePdf(html: string, uri: string): Promise<void>
  previewPdf(uri: string): Promise<void>
}

/** A private copy of a file that the user chose. */
export interface PickedFile {
  uri: string
  name: string
  byteCount: number
}

/** Files in the app's cache. They are outside the encrypted database, so none is kept. */
export interface TemporaryFiles {
  /** Returns an unused URI that ends in `fileName`. */
  createUri(fileName: string): string
  appendText(uri: string, text: string): void
  /** Returns null when the user cancels. */
  pickFile(): Promise<PickedFile | null>
  readBytes(uri: string): Promise<Uint8Array>
  deleteFile(uri: string): void
  deleteAll(): void
}

/** `inactive`: the store knows no running subscription. `unavailable`: it gave no answer. */
export type SubscriptionResult = 'active' | 'inactive' | 'refused' | 'unavailable'

/** The app store's side of billing. */
export interface AppStore {
  getSubscription(): Promise<SubscriptionResult>
  purchase(): Promise<SubscriptionResult>
  restore(): Promise<SubscriptionResult>
}

/** Every device capability that the app uses. An entry point constructs it and passes it to Root. */
export interface Platform {
  appVersion: string
  getLanguageCode: () => string | null
  hideSplashScreen: () => void
  clock: Clock
  databaseStorage: DatabaseStorage
  backupCipher: BackupCipher
  preferences: PreferenceStore
  datePicker: DatePicker
  backButton: BackButton
  haptics: Haptics
  cryptography: Cryptography
  biometrics: Biometrics
  screenPrivacy: ScreenPrivacy
  notifications: NotificationScheduler
  appLinks: AppLinks
  sharing: Sharing
  printer: Printer
  files: TemporaryFiles
  appStore: AppStore
}
