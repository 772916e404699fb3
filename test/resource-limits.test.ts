import { execFileSync } from 'node:child_process'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'

import { sql } from 'drizzle-orm'
import { beforeEach, describe, expect, it } from 'vitest'

import { openDatabase } from '@/db/database'
import { importEntries } from '@/features/import/import-service'
import { getErrorCode } from '@/lib/app-error'
import { ignoreProgress } from '@/lib/progress'
import { generateLedger } from '@dev/demo/demo-entries'
import { createNodeStorage } from '@dev/node/node-storage'

import { createTemporaryDirectory } from './support/temporary-directory'
import { createTestBook, TODAY } from './support/test-book'

describe('with a heap of 128 MB', () => {
  const PARSE_SCRIPT = `
    const { parseEntryFile } = require('./src/features/import/entry-file-parser')
    parseEntryFile(fs.readFileSync(process.argv[1]), 2).catch((error) => process.stdout.write(error.code))`

  it.each([
    ['30 MB of text', () => 'x'.repeat(30_000_000), 'importTooLarge'],
    ['12 million rows', () => `date,amount\n${'1\n'.repeat(12_000_000)}`, 'importTooManyRows'],
    [
      'one row of 24 million cells',
      () => `date,amount\n${','.repeat(24_000_000)}`,
      'importTooManyCells',
    ],
    ['24 MB without a line break', () => 'x'.repeat(24_000_000), 'importNoHeader'],
  ])('refuses a file with %s', (_description, createContent, expectedCode) => {
    const path = join(createTemporaryDirectory(), 'statement.csv')
    writeFileSync(path, createContent())
    const nodeArguments = [
      '--max-old-space-size=128',
      '--require',
      'tsx/cjs',
      '--eval',
      PARSE_SCRIPT,
      path,
    ]
    expect(execFileSync(process.execPath, nodeArguments, { encoding: 'utf8' })).toBe(expectedCode)
  })
})

describe('when SQLCipher runs out of space during an import', () => {
  let book, error

  const setPageLimit = (pageCount) =>
    book.database.read((reader) => reader.values(sql.raw(`PRAGMA max_page_count = ${pageCount}`)))
  const runImport = () =>
    book.runCommand(importEntries, {
      bookId: book.id,
      entries: generateLedger(6000, TODAY),
      reportProgress: ignoreProgress,
    })

  beforeEach(async () => {
    book = await createTestBook({
      database: await openDatabase(await createNodeStorage(createTemporaryDirectory()).connect()),
    })
    await book.addEntry()
    await setPageLimit(300)
    error = await runImport().catch((reason) => reason)
  })

  it('reports full storage', () => {
    expect(getErrorCode(error)).toBe('storageFull')
  })

  it('keeps only the earlier entries', async () => {
    expect(await book.listEntries()).toHaveLength(1)
  })

  it('succeeds once space is free', async () => {
    await setPageLimit(100_000)
    expect((await runImport()).importedCount).toBe(6000)
  })
})
