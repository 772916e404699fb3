// Stores a database and a backup in the current format under test/fixtures/. Run it once for each
// released format; the tests then open them with every later set of migrations.
import { mkdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { openDatabase } from '@/db/database'
import migrations from '@/db/migrations.json'
import { createBackup } from '@/features/backup/backup-service'
import { updateLockState } from '@/features/lock/lock-store'
import { createPinCredentials } from '@/features/lock/pin-service'
import { ignoreProgress } from '@/lib/progress'
import { DEMO_PIN, seedBooks } from '@dev/demo/data-sets'
import { createDemoBooks } from '@dev/demo/demo-books'
import { createNodeStorage, nodeBackupCipher, nodeCryptography } from '@dev/node/node-storage'

const PASSPHRASE = 'fixture passphrase'
const NOW = new Date('2027-01-10T12:00:00')

async function createFixture(directory: string): Promise<void> {
  // Throws if the directory exists: a released format's fixture is never rewritten.
  mkdirSync(directory)
  writeFileSync(join(directory, 'passphrase'), PASSPHRASE)
  const books = createDemoBooks('2027-01-10').map((book) => ({
    ...book,
    entries: book.entries.slice(-40),
  }))
  const database = await openDatabase(await createNodeStorage(directory).connect())
  await database.write(async (transaction) => {
    await seedBooks(transaction, books, NOW)
    await updateLockState(transaction, await createPinCredentials(nodeCryptography, DEMO_PIN))
  })
  const backupFile = { uri: join(directory, 'backup.rokad'), passphrase: PASSPHRASE }
  await database.read((reader) =>
    createBackup(reader, nodeBackupCipher, backupFile, NOW, ignoreProgress),
  )
  await database.close()
}

void createFixture(`test/fixtures/format-${migrations.length}`)
