import { cpSync, readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { beforeAll, describe, expect, it } from 'vitest'

import { openDatabase } from '@/db/database'
import migrations from '@/db/migrations.json'
import { restoreBackup } from '@/features/backup/backup-service'
import { listBooks } from '@/features/books/book-store'
import { hashImportedRow } from '@/features/import/import-hash'
import { getInvoiceSummary } from '@/features/invoices/invoice-list-store'
import { ignoreProgress } from '@/lib/progress'
import { createNodeStorage, nodeBackupCipher } from '@dev/node/node-storage'

import { dumpTables } from './support/table-dump'
import { createTemporaryDirectory } from './support/temporary-directory'
import { createTestBook, TODAY } from './support/test-book'

const FIXTURE_NAMES = readdirSync('test/fixtures')

async function openStoredDatabase(directory: string) {
  return openDatabase(await createNodeStorage(directory).connect())
}

async function restoreStoredBackup(directory: string) {
  const { database, write } = await createTestBook()
  const file = {
    uri: join(directory, 'backup.rokad'),
    passphrase: readFileSync(join(directory, 'passphrase'), 'utf8'),
  }
  await restoreBackup(write, nodeBackupCipher, file, ignoreProgress)
  return database
}

it('has a fixture of the current format', () => {
  expect(FIXTURE_NAMES).toContain(`format-${migrations.length}`)
})

it('hashes an imported row as released versions did', () => {
  expect(
    hashImportedRow({ date: TODAY, type: 'expense', amountMinor: 20_00, note: 'चाय' }, 'food'),
  ).toBe(5656803591334794)
})

describe.each(FIXTURE_NAMES)('%s', (fixtureName) => {
  describe.each([
    ['database', openStoredDatabase],
    ['backup', restoreStoredBackup],
  ])('%s', (_kind, openFixture) => {
    let database

    beforeAll(async () => {
      const directory = createTemporaryDirectory()
      cpSync(join('test/fixtures', fixtureName), directory, { recursive: true })
      database = await openFixture(directory)
    })

    it('has every row', async () => {
      const rowCounts = Object.fromEntries(
        Object.entries(await dumpTables(database)).map(([name, rows]) => [name, rows.length]),
      )
      expect(rowCounts).toMatchObject({
        books: 2,
        categories: 34,
        entries: 80,
        budgets: 8,
        invoices: 6,
        invoice_lines: 8,
        dues: 8,
        due_payments: 4,
      })
    })

    it('has the same balances', async () => {
      expect((await database.read(listBooks)).map((book) => book.balanceMinor)).toEqual([
        293000, 1271000,
      ])
    })

    it('has the same amounts to collect', async () => {
      const [shop] = await database.read(listBooks)
      expect(
        await database.read((reader) => getInvoiceSummary(reader, shop.id, TODAY)),
      ).toMatchObject({ outstandingMinor: 60_495_00, overdueMinor: 59_000_00 })
    })
  })
})
