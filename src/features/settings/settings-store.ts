import type { Reader, Transaction } from '@/db/database'
import { type Settings, settings } from '@/db/schema'
import { requireRecord } from '@/lib/app-error'

export type SettingsChanges = Partial<Omit<Settings, 'id'>>

export async function getSettings(reader: Reader): Promise<Settings> {
  return requireRecord(await reader.select().from(settings).get(), 'settings')
}

export async function updateSettings(
  transaction: Transaction,
  changes: SettingsChanges,
): Promise<void> {
  await transaction.update(settings).set(changes)
}
