import type { BackupCipher } from '@/db/backup-cipher'
import { type Database, openDatabase, type Reader, type Write } from '@/db/database'
import { dues, entries, invoices } from '@/db/schema'
import { type BookSummary, listBooks } from '@/features/books/book-store'
import { getSettings, updateSettings } from '@/features/settings/settings-store'
import { AppError, getErrorCode, withErrorCode } from '@/lib/app-error'
import { type ReportProgress, scaleProgress } from '@/lib/progress'

import { BACKUP_TABLES, copyBackupTables, countRows, passesIntegrityCheck } from './backup-store'

export interface BackupFile {
  uri: string
  passphrase: string
}

export interface BackupContents {
  createdAt: string
  books: BookSummary[]
  entryCount: number
  invoiceCount: number
  dueCount: number
}

async function openBackup(
  cipher: BackupCipher,
  { uri, passphrase }: BackupFile,
): Promise<Database> {
  try {
    // An older format is migrated here, in the app's private copy of the file.
    return await withErrorCode('backupDamaged', openDatabase(await cipher.open(uri, passphrase)))
  } catch (cause) {
    if (getErrorCode(cause) !== 'formatTooNew') throw cause
    throw new AppError('backupTooNew', 'The backup has a newer format version', { cause })
  }
}

/** Opens a backup, checks all of it, and only then passes it to `read`. */
async function readBackup<Result>(
  cipher: BackupCipher,
  file: BackupFile,
  read: (backup: Reader) => Promise<Result>,
): Promise<Result> {
  const backup = await openBackup(cipher, file)
  try {
    if (!(await withErrorCode('backupDamaged', backup.read(passesIntegrityCheck)))) {
      throw new AppError('backupDamaged', 'PRAGMA quick_check reported a fault')
    }
    // Every backup has a book, so a file without one was never completed.
    if ((await backup.read(listBooks)).length === 0) {
      throw new AppError('backupDamaged', 'The backup has no book')
    }
    return await backup.read(read)
  } finally {
    await backup.close()
  }
}

/** Writes every book and setting to a new encrypted file, then reopens and checks that file. */
export async function createBackup(
  source: Reader,
  cipher: BackupCipher,
  file: BackupFile,
  now: Date,
  reportProgress: ReportProgress,
): Promise<void> {
  const backup = await openDatabase(await cipher.create(file.uri, file.passphrase))
  const expectedRowCount = await backup
    .write(async (target) => {
      const rowCount = await copyBackupTables(source, target, scaleProgress(reportProgress, 0, 0.8))
      await updateSettings(target, { lastBackupAt: now.toISOString() })
      return rowCount
    })
    .finally(() => backup.close())

  const storedRowCount = await readBackup(cipher, file, (reader) =>
    countRows(reader, BACKUP_TABLES),
  )
  if (storedRowCount !== expectedRowCount) {
    throw new AppError(
      'backupDamaged',
      `storedRowCount must be ${expectedRowCount}, received ${storedRowCount}`,
    )
  }
  await reportProgress(1)
}

export function inspectBackup(cipher: BackupCipher, file: BackupFile): Promise<BackupContents> {
  return readBackup(cipher, file, async (backup) => ({
    createdAt: (await getSettings(backup)).lastBackupAt ?? '',
    books: await listBooks(backup),
    entryCount: await countRows(backup, [entries]),
    invoiceCount: await countRows(backup, [invoices]),
    dueCount: await countRows(backup, [dues]),
  }))
}

/** Replaces the app's data in one transaction, so an interruption leaves the old data or the new. */
export async function restoreBackup(
  write: Write,
  cipher: BackupCipher,
  file: BackupFile,
  reportProgress: ReportProgress,
): Promise<void> {
  await readBackup(cipher, file, (backup) =>
    write((transaction) => copyBackupTables(backup, transaction, reportProgress)),
  )
}
