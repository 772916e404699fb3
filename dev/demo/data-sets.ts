import type { Transaction } from '@/db/database'
import { updateLockState } from '@/features/lock/lock-store'
import { createPinCredentials } from '@/features/lock/pin-service'
import { updateProState } from '@/features/pro/pro-store'
import { updateSettings } from '@/features/settings/settings-store'
import { eraseAppStorage, openAppDatabase } from '@/features/shell/app-storage'
import { type LocalDate, toLocalDate } from '@/lib/dates'
import type { Platform } from '@/platform/platform'

import { createDemoBooks, DEMO_SELLER } from './demo-books'
import { type BookSeed, seedBook } from './seed-records'
import { createExtremeBook, createLargeBook } from './stress-books'

export const DEMO_PIN = '1234'

export interface DataSet {
  label: string
  /** Without it, the app starts empty. */
  seed?: (today: LocalDate) => BookSeed[]
  pin?: string
}

export const DATA_SETS: DataSet[] = [
  { label: 'Load demo', seed: createDemoBooks },
  { label: `Demo with PIN ${DEMO_PIN}`, seed: createDemoBooks, pin: DEMO_PIN },
  { label: 'Long names, large amounts', seed: (today) => [createExtremeBook(today)] },
  {
    label: '100,000 entries',
    seed: (today) => [createLargeBook(today), ...createDemoBooks(today)],
  },
  { label: 'Reset' },
]

/** Writes the demo seller, a running trial and `books`, of which the first is active. */
export async function seedBooks(
  transaction: Transaction,
  books: BookSeed[],
  now: Date,
): Promise<void> {
  await updateSettings(transaction, { seller: DEMO_SELLER })
  await updateProState(transaction, { trialStartedAt: now.toISOString() })
  const bookIds: string[] = []
  for (const book of books) bookIds.push(await seedBook(transaction, book, now))
  await updateSettings(transaction, { activeBookId: bookIds[0] })
}

/** Replaces all of the app's data. The app must be restarted afterwards. */
export async function loadDataSet(platform: Platform, { seed, pin }: DataSet): Promise<void> {
  await eraseAppStorage(platform)
  if (!seed) return
  const now = platform.clock.getNow()
  const database = await openAppDatabase(platform)
  await database.write(async (transaction) => {
    await seedBooks(transaction, seed(toLocalDate(now)), now)
    if (pin) {
      await updateLockState(transaction, await createPinCredentials(platform.cryptography, pin))
    }
  })
  await database.close()
}
