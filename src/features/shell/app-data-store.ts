import { eq } from 'drizzle-orm'

import type { Reader } from '@/db/database'
import { prepareQuery } from '@/db/prepared-query'
import {
  type Book,
  books,
  type LockState,
  lockState,
  type ProState,
  proState,
  type Settings,
  settings,
} from '@/db/schema'
import { requireRecord } from '@/lib/app-error'

interface AppData {
  settings: Settings
  lockState: LockState
  proState: ProState
  /** Null before onboarding. */
  activeBook: Book | null
}

// Every write waits for this read, so it is one prepared statement.
const selectAppData = prepareQuery((reader) =>
  reader
    .select({ settings, lockState, proState, activeBook: books })
    .from(settings)
    .crossJoin(lockState)
    .crossJoin(proState)
    .leftJoin(books, eq(books.id, settings.activeBookId)),
)

export async function getAppData(reader: Reader): Promise<AppData> {
  const [appData] = await selectAppData(reader, {})
  return requireRecord(appData, 'settings')
}
