import { AppError, withErrorCode } from '@/lib/app-error'
import { encodeHex } from '@/lib/text'

import { closeOnFailure, type SqlConnection } from './sql-connection'
import { applyCipherKey, isKeyCorrect } from './sqlcipher'

/**
 * A SQLCipher file starts with its 16-byte salt and is otherwise indistinguishable from noise.
 * Starting the salt with "RKAD" lets restore tell another app's file from a wrong passphrase.
 */
const SIGNATURE = Uint8Array.of(0x52, 0x4b, 0x41, 0x44)
const SALT_BYTE_COUNT = 16
const PAGE_BYTE_COUNT = 4096

/** Opens passphrase-encrypted database files. */
export interface BackupCipher {
  create(uri: string, passphrase: string): Promise<SqlConnection>
  /** Rejects with `backupForeign`, `backupDamaged` or `backupWrongPassphrase`. */
  open(uri: string, passphrase: string): Promise<SqlConnection>
}

export interface BackupFileDriver {
  openFile(uri: string): Promise<SqlConnection>
  getFileSize(uri: string): number
  readFirstBytes(uri: string, byteCount: number): Uint8Array
}

/** Keyboards differ in whether they compose accents and nuktas, so the passphrase is normalized. */
function applyPassphrase(connection: SqlConnection, passphrase: string): Promise<void> {
  return applyCipherKey(connection, passphrase.normalize('NFC'))
}

export function createBackupCipher(
  driver: BackupFileDriver,
  getRandomBytes: (byteCount: number) => Promise<Uint8Array>,
): BackupCipher {
  function checkFileShape(uri: string): void {
    const fileSize = driver.getFileSize(uri)
    const hasSignatureBytes = fileSize >= SIGNATURE.length
    if (
      hasSignatureBytes &&
      encodeHex(driver.readFirstBytes(uri, SIGNATURE.length)) !== encodeHex(SIGNATURE)
    ) {
      throw new AppError('backupForeign', 'The file does not start with the backup signature')
    }
    if (fileSize === 0 || fileSize % PAGE_BYTE_COUNT !== 0) {
      throw new AppError(
        'backupDamaged',
        `fileSize must be a whole number of pages, received ${fileSize}`,
      )
    }
  }

  return {
    async create(uri, passphrase) {
      const salt = await getRandomBytes(SALT_BYTE_COUNT)
      salt.set(SIGNATURE)
      const connection = await driver.openFile(uri)
      await closeOnFailure(connection, async () => {
        await applyPassphrase(connection, passphrase)
        await connection.execute(`PRAGMA cipher_salt = "x'${encodeHex(salt)}'"`)
      })
      return connection
    },

    async open(uri, passphrase) {
      checkFileShape(uri)
      const connection = await driver.openFile(uri)
      await closeOnFailure(connection, async () => {
        await applyPassphrase(connection, passphrase)
        if (!(await withErrorCode('backupDamaged', isKeyCorrect(connection)))) {
          throw new AppError('backupWrongPassphrase', 'passphrase does not decrypt the first page')
        }
      })
      return connection
    },
  }
}
