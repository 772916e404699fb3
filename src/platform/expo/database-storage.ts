import { getRandomBytesAsync } from 'expo-crypto'
import { Directory, File, FileMode, Paths } from 'expo-file-system'
import * as SecureStore from 'expo-secure-store'
import { openDatabaseAsync } from 'expo-sqlite'

import { createBackupCipher } from '@/db/backup-cipher'
import { createEncryptedStorage, type DatabaseFile, type KeyStore } from '@/db/encrypted-storage'
import type { SqlConnection } from '@/db/sql-connection'

import { createSqliteConnection } from './sqlite-connection'

const DATABASE_DIRECTORY_NAME = 'SQLite'
const DATABASE_FILE_NAME = 'rokad.db'
const KEY_NAME = 'rokad.database-key'

// No `requireAuthentication`: enrolling a new fingerprint would invalidate the key.
const KEY_OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

async function openFile(uri: string): Promise<SqlConnection> {
  const file = new File(uri)
  const database = await openDatabaseAsync(
    file.name,
    { useNewConnection: true },
    file.parentDirectory.uri,
  )
  return createSqliteConnection(database)
}

function getDatabaseFile(): File {
  return new File(Paths.document, DATABASE_DIRECTORY_NAME, DATABASE_FILE_NAME)
}

const databaseFile: DatabaseFile = {
  exists: () => getDatabaseFile().exists,
  open: () => openFile(getDatabaseFile().uri),
  delete() {
    const directory = new Directory(Paths.document, DATABASE_DIRECTORY_NAME)
    if (directory.exists) directory.delete()
  },
}

const keyStore: KeyStore = {
  readKey: () => SecureStore.getItemAsync(KEY_NAME, KEY_OPTIONS),
  writeKey: (hexKey) => SecureStore.setItemAsync(KEY_NAME, hexKey, KEY_OPTIONS),
  deleteKey: () => SecureStore.deleteItemAsync(KEY_NAME, KEY_OPTIONS),
}

function readFirstBytes(uri: string, byteCount: number): Uint8Array {
  const handle = new File(uri).open(FileMode.ReadOnly)
  try {
    return handle.readBytes(byteCount)
  } finally {
    handle.close()
  }
}

// The synchronous `getRandomBytes` falls back to Math.random in development builds.
export const expoDatabaseStorage = createEncryptedStorage(
  databaseFile,
  keyStore,
  getRandomBytesAsync,
)

export const expoBackupCipher = createBackupCipher(
  { openFile, getFileSize: (uri) => new File(uri).size, readFirstBytes },
  getRandomBytesAsync,
)
