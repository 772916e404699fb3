import { readFileSync, writeFileSync } from 'node:fs'
import { basename } from 'node:path'

import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import { renderRouter } from 'expo-router/testing-library'
import { AppState } from 'react-native'
import initSqlJs from 'sql.js'

import { openDatabase } from '@/db/database'
import { updateLockState } from '@/features/lock/lock-store'
import { createPinCredentials } from '@/features/lock/pin-service'
import { updateProState } from '@/features/pro/pro-store'
import { PlatformContext } from '@/platform/use-platform'

import { createFakePlatform } from './fake-platform'
import { createTestBook, NOW } from './test-book'
import { advanceTimers } from './user-actions'

/** A phone with the app installed but not yet launched. It runs the real routes over real SQLite. */
export function createTestApp() {
  const { device, platform } = createFakePlatform()
  const appStateListeners = new Set<(appState: string) => void>()
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_eventName, listener) => {
    appStateListeners.add(listener)
    return { remove: () => appStateListeners.delete(listener) }
  })

  function PlatformProvider({ children }) {
    return <PlatformContext value={platform}>{children}</PlatformContext>
  }

  const app = {
    device,
    platform,
    async launch(route = '/', { deepLink = '/' } = {}) {
      // WebAssembly compiles in real time, which the fake timers of `renderRouter` would outrun.
      await initSqlJs()
      renderRouter('src/app', { initialUrl: deepLink, wrapper: PlatformProvider })
      await advanceTimers()
      if (route !== '/') act(() => router.navigate(route))
      await advanceTimers()
    },
    async restart() {
      screen.unmount()
      await app.launch()
    },
    setAppState: (appState: string) =>
      act(async () => [...appStateListeners].forEach((listener) => listener(appState))),
    async advanceClock(elapsedMs: number) {
      device.wallMs += elapsedMs
      device.monotonicMs += elapsedMs
      await advanceTimers(15_000)
    },
    async spendInBackground(elapsedMs: number) {
      await app.setAppState('background')
      await app.advanceClock(elapsedMs)
      await app.setAppState('active')
      await advanceTimers()
    },
    /** Presses Android's Back, which only the latest subscriber receives. */
    pressBack: () => act(async () => [...device.backHandlers].at(-1)()),
    /** Makes the next use of the file picker return this file. */
    offerFile(name: string, content: string | Buffer) {
      platform.files.pickFile.mockImplementationOnce(async () => {
        const uri = platform.files.createUri(name)
        writeFileSync(uri, content)
        return { uri, name, byteCount: content.length }
      })
    },
    getSharedFile() {
      const [uri, mimeType] = platform.sharing.shareFile.mock.lastCall
      return { uri, name: basename(uri), mimeType, text: readFileSync(uri, 'utf8') }
    },
  }
  return app
}

/** An app past onboarding, with the book "Shop" and, unless `hasTrial` is false, a running trial. */
export async function createOnboardedApp({ hasTrial = true, pin = '' } = {}) {
  const app = createTestApp()
  const book = await createTestBook({
    database: await openDatabase(await app.platform.databaseStorage.connect()),
  })
  if (hasTrial) await book.runCommand(updateProState, { trialStartedAt: NOW.toISOString() })
  if (pin) {
    await book.runCommand(
      updateLockState,
      await createPinCredentials(app.platform.cryptography, pin),
    )
  }
  return { ...app, book }
}
