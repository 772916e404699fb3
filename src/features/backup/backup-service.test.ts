import { copyFileSync, readFileSync, truncateSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { beforeAll, beforeEach, describe, expect, it } from 'vitest'

import { openDatabase } from '@/db/database'
import { updateLockState } from '@/features/lock/lock-store'
import { updateSettings } from '@/features/settings/settings-store'
import { AppError } from '@/lib/app-error'
import { ignoreProgress } from '@/lib/progress'
import { seedBooks } from '@dev/demo/data-sets'
import { createDemoBooks } from '@dev/demo/demo-books'
import { generateLedger } from '@dev/demo/demo-entries'
import { createNodeStorage, nodeBackupCipher } from '@dev/node/node-storage'
import { dumpTables } from '@test/support/table-dump'
import { createTemporaryDirectory } from '@test/support/temporary-directory'
import { createTestBook, NOW, TODAY } from '@test/support/test-book'

import { createBackup, inspectBackup, restoreBackup } from './backup-service'

const PASSPHRASE = `café's "ताला"; --`

let sourceTables, originalPath, file, target

async function openEncryptedDatabase() {
  return openDatabase(await createNodeStorage(createTemporaryDirectory()).connect())
}

beforeAll(async () => {
  const source = await openEncryptedDatabase()
  const [shop, home] = createDemoBooks(TODAY)
  await source.write(async (transaction) => {
    await seedBooks(transaction, [shop, { ...home, entries: generateLedger(4500, TODAY) }], NOW)
    await updateSettings(transaction, { theme: 'dark', lastBackupAt: NOW.toISOString() })
    await updateLockState(transaction, { pinHash: 'source-pin-hash' })
  })
  originalPath = join(createTemporaryDirectory(), 'backup.rokad')
  await source.read((reader) =>
    createBackup(
      reader,
      nodeBackupCipher,
      { uri: originalPath, passphrase: PASSPHRASE },
      NOW,
      ignoreProgress,
    ),
  )
  sourceTables = await dumpTables(source)
})

beforeEach(async () => {
  file = { uri: join(createTemporaryDirectory(), 'picked.rokad'), passphrase: PASSPHRASE }
  copyFileSync(originalPath, file.uri)
  target = await createTestBook({ database: await openEncryptedDatabase(), name: 'Old' })
  await target.addEntry()
  await target.runCommand(updateLockState, { pinHash: 'target-pin-hash' })
})

function runRestore(reportProgress = ignoreProgress) {
  return restoreBackup(target.write, nodeBackupCipher, file, reportProgress)
}

async function executeOnBackup(statement: string) {
  const connection = await nodeBackupCipher.open(file.uri, PASSPHRASE)
  return connection.execute(statement).finally(connection.close)
}

it('restores every table under a new device key, except the lock and Pro state', async () => {
  const { lock_state, pro_state } = await dumpTables(target.database)
  await runRestore()
  expect(await dumpTables(target.database)).toEqual({ ...sourceTables, lock_state, pro_state })
})

it('holds no readable text', () => {
  expect(readFileSync(file.uri, 'latin1')).not.toMatch(/Counter sales|CREATE TABLE|SQLite format/)
})

it('holds neither the PIN nor the trial', async () => {
  expect(
    await executeOnBackup('select pin_hash, trial_started_at from lock_state, pro_state'),
  ).toEqual([[null, null]])
})

it('describes its contents', async () => {
  expect(await inspectBackup(nodeBackupCipher, file)).toMatchObject({
    createdAt: NOW.toISOString(),
    books: [{ name: 'Shop' }, { name: 'Home' }],
    invoiceCount: 6,
    dueCount: 8,
  })
})

it('opens with the passphrase in decomposed Unicode', async () => {
  const contents = await inspectBackup(nodeBackupCipher, {
    ...file,
    passphrase: PASSPHRASE.normalize('NFD'),
  })
  expect(contents.books).toHaveLength(2)
})

it('refuses an empty passphrase, which would write plaintext', async () => {
  await expect(nodeBackupCipher.create(`${file.uri}.new`, '')).rejects.toThrow(
    'key must not be empty',
  )
})

it('keeps the old data when cancelled midway', async () => {
  const tablesBefore = await dumpTables(target.database)
  await Promise.allSettled([
    runRestore((fraction) =>
      fraction > 0.5 ? Promise.reject(new AppError('cancelled', '')) : Promise.resolve(),
    ),
  ])
  expect(await dumpTables(target.database)).toEqual(tablesBefore)
})

describe.each([
  ['a wrong passphrase', 'backupWrongPassphrase', () => (file.passphrase = 'wrong')],
  ['a file cut inside a page', 'backupDamaged', () => truncateSync(file.uri, 100_000)],
  ['a file cut between pages', 'backupDamaged', () => truncateSync(file.uri, 4096 * 100)],
  ['an empty file', 'backupDamaged', () => truncateSync(file.uri, 0)],
  [
    'a changed byte',
    'backupDamaged',
    () =>
      writeFileSync(
        file.uri,
        readFileSync(file.uri).map((byte, index) => (index === 500_000 ? ~byte : byte)),
      ),
  ],
  [
    "another app's file",
    'backupForeign',
    () => writeFileSync(file.uri, 'SQLite format 3'.padEnd(4096)),
  ],
  ['a newer format', 'backupTooNew', () => executeOnBackup('PRAGMA user_version = 999')],
])('with %s', (_fault, code, applyFault) => {
  beforeEach(async () => {
    await applyFault()
  })

  it(`rejects with ${code}`, async () => {
    await expect(runRestore()).rejects.toMatchObject({ code })
  })

  it('changes nothing', async () => {
    const tablesBefore = await dumpTables(target.database)
    await Promise.allSettled([runRestore()])
    expect(await dumpTables(target.database)).toEqual(tablesBefore)
  })
})
