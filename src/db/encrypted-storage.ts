import { AppError, withErrorCode } from '@/lib/app-error'
import { encodeHex } from '@/lib/text'

import { closeOnFailure, type SqlConnection } from './sql-connection'
import { applyCipherKey, isKeyCorrect } from './sqlcipher'

const KEY_BYTE_COUNT = 32

/** Where the app's database lives. */
export interface DatabaseStorage {
  /** Opens the database, creating it on first launch. */
  connect(): Promise<SqlConnection>
  /** Deletes the database and its key. The connection must be closed. */
  erase(): Promise<void>
}

export interface DatabaseFile {
  exists(): boolean
  /** Creates the file when it is missing. */
  open(): Promise<SqlConnection>
  /** Also deletes the journal files. */
  delete(): void
}

export interface KeyStore {
  readKey(): Promise<string | null>
  writeKey(hexKey: string): Promise<void>
  deleteKey(): Promise<void>
}

/** A SQLCipher file whose random key is held by `keyStore`. */
export function createEncryptedStorage(
  file: DatabaseFile,
  keyStore: KeyStore,
  getRandomBytes: (byteCount: number) => Promise<Uint8Array>,
): DatabaseStorage {
  async function resolveKey(): Promise<string> {
    const storedKey = await withErrorCode('keyStoreFailed', keyStore.readKey())
    if (file.exists()) {
      // Android also returns null when its Keystore has lost the key, so this is no first launch.
      if (storedKey === null) {
        throw new AppError('keyMissing', 'The database file has no stored key')
      }
      return storedKey
    }
    // An iOS keychain item can outlive an uninstall, so a key without a file is replaced.
    const newKey = encodeHex(await getRandomBytes(KEY_BYTE_COUNT))
    await withErrorCode('keyStoreFailed', keyStore.writeKey(newKey))
    return newKey
  }

  return {
    async connect() {
      const hexKey = await resolveKey()
      const connection = await file.open()
      await closeOnFailure(connection, async () => {
        // The x'…' form is a raw key, which skips the key derivation meant for passphrases.
        await applyCipherKey(connection, `x'${hexKey}'`)
        if (!(await isKeyCorrect(connection))) {
          throw new AppError('keyMissing', 'The stored key does not decrypt the database file')
        }
        await connection.execute('PRAGMA journal_mode = WAL')
      })
      return connection
    },

    async erase() {
      // In this order, an interruption leaves a key without a file, which is a first launch.
      file.delete()
      await withErrorCode('keyStoreFailed', keyStore.deleteKey())
    },
  }
}
