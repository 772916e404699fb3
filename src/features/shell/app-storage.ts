import { type Database, openDatabase } from '@/db/database'
import type { Platform } from '@/platform/platform'

export async function openAppDatabase({ databaseStorage }: Platform): Promise<Database> {
  return openDatabase(await databaseStorage.connect())
}

/** The database goes last, so a failure never leaves its exports behind without a way to retry. */
export async function eraseAppStorage(
  { files, preferences, databaseStorage }: Platform,
  database?: Database,
): Promise<void> {
  files.deleteAll()
  await preferences.clear()
  await database?.close()
  await databaseStorage.erase()
}

/** Shared files are deleted at the next launch, as the receiving app may still be reading them. */
export function deleteSharedFiles({ files }: Platform): void {
  try {
    files.deleteAll()
  } catch {
    // The books must open even so. The next launch tries again.
  }
}
