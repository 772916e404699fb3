import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { beforeEach, describe, expect, it, vi } from 'vitest'

import { getAppData } from '@/features/shell/app-data-store'
import {
  createDatabaseFile,
  createFileKeyStore,
  createNodeStorage,
  getDatabasePath,
  openSqlcipherFile,
} from '@dev/node/node-storage'
import { openMemoryConnection } from '@test/support/memory-connection'
import { createTemporaryDirectory } from '@test/support/temporary-directory'
import { createTestBook } from '@test/support/test-book'

import { openDatabase } from './database'

let directory, keyStore, storage

beforeEach(() => {
  directory = createTemporaryDirectory()
  keyStore = createFileKeyStore(directory)
  storage = createNodeStorage(directory, createDatabaseFile(directory), keyStore)
})

async function readActiveBook() {
  const database = await openDatabase(await storage.connect())
  const { activeBook } = await database.read(getAppData).finally(database.close)
  return activeBook
}

describe('on first launch', () => {
  it('stores a random 32-byte key', async () => {
    await readActiveBook()
    expect(await keyStore.readKey()).toMatch(/^[0-9a-f]{64}$/)
  })

  it('replaces a key left by an earlier install', async () => {
    await keyStore.writeKey('ab'.repeat(32))
    await readActiveBook()
    expect(await keyStore.readKey()).not.toBe('ab'.repeat(32))
  })

  it('creates no file when the key cannot be stored', async () => {
    vi.spyOn(keyStore, 'writeKey').mockRejectedValue(new Error('Keystore failure'))
    await Promise.allSettled([storage.connect()])
    expect(readdirSync(directory)).toEqual([])
  })

  it('refuses SQLite without SQLCipher', async () => {
    const plainStorage = createNodeStorage(directory, {
      ...createDatabaseFile(directory),
      open: openMemoryConnection,
    })
    await expect(plainStorage.connect()).rejects.toMatchObject({ code: 'encryptionUnavailable' })
  })

  it('writes no readable text to the file or its journal', async () => {
    const book = await createTestBook({ database: await openDatabase(await storage.connect()) })
    await book.addEntry({ note: 'saffron' })
    const content = readdirSync(directory)
      .map((name) => readFileSync(join(directory, name), 'latin1'))
      .join('')
    expect(content).not.toMatch(/saffron|SQLite format|CREATE TABLE/)
  })
})

describe('with an existing database', () => {
  beforeEach(async () => {
    const { database } = await createTestBook({
      database: await openDatabase(await storage.connect()),
    })
    await database.close()
  })

  it('reopens with the stored key', async () => {
    expect((await readActiveBook()).name).toBe('Shop')
  })

  it('cannot be read without the key', async () => {
    const connection = await openSqlcipherFile(getDatabasePath(directory))
    await expect(connection.execute('select * from books')).rejects.toThrow(
      'file is not a database',
    )
  })

  it('reports a missing key', async () => {
    await keyStore.deleteKey()
    await expect(storage.connect()).rejects.toMatchObject({ code: 'keyMissing' })
  })

  it('reports a wrong key', async () => {
    await keyStore.writeKey('ab'.repeat(32))
    await expect(storage.connect()).rejects.toMatchObject({ code: 'keyMissing' })
  })

  it('reports a key read that throws', async () => {
    vi.spyOn(keyStore, 'readKey').mockRejectedValue(new Error('Device locked'))
    await expect(storage.connect()).rejects.toMatchObject({ code: 'keyStoreFailed' })
  })

  it.each([null, 'ab'.repeat(32)])(
    'still opens after one key read returned %s',
    async (wrongKey) => {
      vi.spyOn(keyStore, 'readKey').mockResolvedValueOnce(wrongKey)
      await Promise.allSettled([storage.connect()])
      expect((await readActiveBook()).name).toBe('Shop')
    },
  )

  it('leaves neither file nor key after erase', async () => {
    await storage.erase()
    expect(readdirSync(directory)).toEqual([])
  })
})
