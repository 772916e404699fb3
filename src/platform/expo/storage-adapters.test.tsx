import * as SecureStore from 'expo-secure-store'
import { openDatabaseAsync } from 'expo-sqlite'

import { existingUris } from '@test/support/fake-file-system'

import { expoDatabaseStorage } from './database-storage'
import { expoTemporaryFiles } from './temporary-files'

jest.mock('expo-file-system', () => jest.requireActual('@test/support/fake-file-system'))
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }))
jest.mock('expo-crypto', () => ({
  getRandomBytesAsync: async (byteCount) => new Uint8Array(byteCount).fill(0xab),
}))
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => ({ canceled: true, assets: null }),
}))
jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: async () => null,
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}))

const HEX_KEY = 'ab'.repeat(32)

const prepareAsync = jest.fn(async () => ({
  executeForRawResultAsync: async () => ({ getAllAsync: async () => [['ok']] }),
  finalizeAsync: async () => undefined,
}))

beforeEach(() => {
  jest.clearAllMocks()
  existingUris.clear()
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync })
})

describe('expoDatabaseStorage', () => {
  it('stores the key for this device only', async () => {
    await expoDatabaseStorage.connect()
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('rokad.database-key', HEX_KEY, {
      keychainAccessible: 'this-device-only',
    })
  })

  it('opens the file in the documents directory', async () => {
    await expoDatabaseStorage.connect()
    expect(openDatabaseAsync).toHaveBeenCalledWith(
      'rokad.db',
      { useNewConnection: true },
      'file:///documents/SQLite',
    )
  })

  it('sets the raw key before any other statement', async () => {
    await expoDatabaseStorage.connect()
    expect(prepareAsync).toHaveBeenNthCalledWith(1, `PRAGMA key = 'x''${HEX_KEY}'''`)
  })

  it('reports an existing file without a key', async () => {
    existingUris.add('file:///documents/SQLite/rokad.db')
    await expect(expoDatabaseStorage.connect()).rejects.toMatchObject({ code: 'keyMissing' })
  })

  it('erases the journal with the database', async () => {
    existingUris
      .add('file:///documents/SQLite/rokad.db')
      .add('file:///documents/SQLite/rokad.db-wal')
    await expoDatabaseStorage.erase()
    expect([...existingUris]).toEqual([])
  })
})

describe('expoTemporaryFiles', () => {
  it('gives two files of one name different URIs', () => {
    expect(expoTemporaryFiles.createUri('INV-0001.pdf')).not.toBe(
      expoTemporaryFiles.createUri('INV-0001.pdf'),
    )
  })

  it('deletes exports, printed files and picked copies, and nothing else', () => {
    expoTemporaryFiles.createUri('entries.csv')
    for (const path of ['Print/1.pdf', 'DocumentPicker/2.csv', 'font.ttf']) {
      existingUris.add(`file:///cache/${path}`)
    }
    expoTemporaryFiles.deleteAll()
    expect([...existingUris]).toEqual(['file:///cache/font.ttf'])
  })

  it('returns null when the picker is cancelled', async () => {
    expect(await expoTemporaryFiles.pickFile()).toBeNull()
  })
})
