import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'

import type { BackupCipher } from '@/db/backup-cipher'
import { AppError, withErrorCode } from '@/lib/app-error'
import { createSqliteConnection } from '@/platform/expo/sqlite-connection'

import { getFile, writeFile } from './browser-files'

const SIGNATURE = 'ROKAD-PREVIEW'
const SALT_BYTE_COUNT = 16

async function deriveKey(passphrase: string, salt: BufferSource): Promise<CryptoKey> {
  const material = await crypto.subtle.importKey(
    'raw',
    new TextEncoder().encode(passphrase),
    'PBKDF2',
    false,
    ['deriveKey'],
  )
  const algorithm = { name: 'PBKDF2', hash: 'SHA-512', iterations: 256_000, salt }
  return crypto.subtle.deriveKey(algorithm, material, { name: 'AES-GCM', length: 256 }, false, [
    'encrypt',
    'decrypt',
  ])
}

/** The browser has no SQLCipher, so its backups are AES-GCM files that only the preview can open. */
export const browserBackupCipher: BackupCipher = {
  async create(uri, passphrase) {
    const database = await openDatabaseAsync(':memory:', { useNewConnection: true })
    return {
      ...createSqliteConnection(database),
      async close() {
        const salt = crypto.getRandomValues(new Uint8Array(SALT_BYTE_COUNT))
        const plaintext = new Uint8Array(await database.serializeAsync())
        await database.closeAsync()
        const ciphertext = await crypto.subtle.encrypt(
          { name: 'AES-GCM', iv: salt },
          await deriveKey(passphrase, salt),
          plaintext,
        )
        writeFile(uri, [SIGNATURE, salt, ciphertext])
      },
    }
  },

  async open(uri, passphrase) {
    const file = getFile(uri)
    if ((await file.slice(0, SIGNATURE.length).text()) !== SIGNATURE) {
      throw new AppError('backupForeign', 'The file is not a backup made in the browser')
    }
    const content = await file.slice(SIGNATURE.length).arrayBuffer()
    const salt = content.slice(0, SALT_BYTE_COUNT)
    const decryption = crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: salt },
      await deriveKey(passphrase, salt),
      content.slice(SALT_BYTE_COUNT),
    )
    const plaintext = await withErrorCode('backupWrongPassphrase', decryption)
    return createSqliteConnection(await deserializeDatabaseAsync(new Uint8Array(plaintext)))
  },
}
