import { AppError } from '@/lib/app-error'

import { queryValue, type SqlConnection } from './sql-connection'

/** Keys `connection`. Must be its first statement. */
export async function applyCipherKey(connection: SqlConnection, key: string): Promise<void> {
  // An empty key turns encryption off.
  if (key === '') throw new RangeError('key must not be empty')
  // PRAGMA takes no bound parameters, so the key is quoted as a string literal.
  await connection.execute(`PRAGMA key = '${key.replaceAll("'", "''")}'`)
  // Plain SQLite accepts PRAGMA key and then writes plaintext. `cipher_version` shows that
  // SQLCipher is linked, and `cipher_provider` answers only on a keyed connection.
  for (const pragma of ['cipher_version', 'cipher_provider']) {
    if (!(await queryValue(connection, `PRAGMA ${pragma}`))) {
      throw new AppError('encryptionUnavailable', `PRAGMA ${pragma} returned no row`)
    }
  }
}

/** A wrong key is accepted silently; only the first read reveals it. */
export async function isKeyCorrect(connection: SqlConnection): Promise<boolean> {
  try {
    await connection.execute('SELECT count(*) FROM sqlite_master')
    return true
  } catch (error) {
    if (String(error).includes('file is not a database')) return false
    throw error
  }
}
