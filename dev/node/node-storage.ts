// The app's encrypted storage over real SQLCipher files, for tests, the benchmark and the crash test.
import { createHash, randomBytes } from 'node:crypto'
import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'

import { Database as SqlcipherDatabase } from '@signalapp/sqlcipher'

import { createBackupCipher } from '@/db/backup-cipher'
import {
  createEncryptedStorage,
  type DatabaseFile,
  type DatabaseStorage,
  type KeyStore,
} from '@/db/encrypted-storage'
import type { SqlConnection, SqlValue } from '@/db/sql-connection'
import { createCachingConnection } from '@/db/statement-cache'
import { createId } from '@/lib/id'
import type { Cryptography, TemporaryFiles } from '@/platform/platform'

export const nodeCryptography: Cryptography = {
  getRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
  digestSha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
}

export async function openSqlcipherFile(path: string): Promise<SqlConnection> {
  const database = new SqlcipherDatabase(path)
  return createCachingConnection({
    async compile(statement) {
      // This driver returns rows as objects, and a subquery makes SQLite rename duplicate columns.
      const text = statement.startsWith('select') ? `select * from (${statement})` : statement
      const prepared = database.prepare(text, { persistent: true })
      return {
        run: async (parameters) =>
          prepared.all(parameters).map((row) => Object.values(row) as SqlValue[]),
        finalize: async () => prepared.close(),
      }
    },
    close: async () => database.close(),
  })
}

export const nodeBackupCipher = createBackupCipher(
  {
    openFile: openSqlcipherFile,
    getFileSize: (path) => statSync(path).size,
    readFirstBytes: (path, byteCount) => readFileSync(path).subarray(0, byteCount),
  },
  nodeCryptography.getRandomBytes,
)

export function getDatabasePath(directory: string): string {
  return join(directory, 'rokad.db')
}

export function createDatabaseFile(directory: string): DatabaseFile {
  const path = getDatabasePath(directory)
  return {
    exists: () => existsSync(path),
    open: () => openSqlcipherFile(path),
    delete: () => ['', '-wal', '-shm'].forEach((suffix) => rmSync(path + suffix, { force: true })),
  }
}

export function createFileKeyStore(directory: string): KeyStore {
  const path = join(directory, 'key')
  return {
    readKey: async () => (existsSync(path) ? readFileSync(path, 'utf8') : null),
    writeKey: async (hexKey) => writeFileSync(path, hexKey),
    deleteKey: async () => rmSync(path, { force: true }),
  }
}

export function createNodeStorage(
  directory: string,
  file = createDatabaseFile(directory),
  keyStore = createFileKeyStore(directory),
): DatabaseStorage {
  return createEncryptedStorage(file, keyStore, nodeCryptography.getRandomBytes)
}

export function createNodeFiles(cacheDirectory: string): TemporaryFiles {
  return {
    createUri(fileName) {
      const directory = join(cacheDirectory, createId())
      mkdirSync(directory, { recursive: true })
      return join(directory, fileName)
    },
    appendText: appendFileSync,
    pickFile: async () => null,
    readBytes: async (path) => new Uint8Array(readFileSync(path)),
    deleteFile: (path) => rmSync(path, { force: true }),
    deleteAll: () => rmSync(cacheDirectory, { recursive: true, force: true }),
  }
}
