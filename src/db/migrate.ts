import { AppError } from '@/lib/app-error'

import bundledMigrations from './migrations.json'
import { queryValue, runTransaction, type SqlConnection } from './sql-connection'

/** The format version is the number of applied migrations, kept in `user_version`. */
export async function getFormatVersion(connection: SqlConnection): Promise<number> {
  return Number(await queryValue(connection, 'PRAGMA user_version'))
}

async function applyMigration(
  connection: SqlConnection,
  statements: string[],
  version: number,
): Promise<void> {
  for (const statement of statements) await connection.execute(statement)
  const violatingTable = await queryValue(connection, 'PRAGMA foreign_key_check')
  if (violatingTable !== undefined) {
    throw new Error(`Migration ${version} violates a foreign key of table ${violatingTable}`)
  }
  await connection.execute(`PRAGMA user_version = ${version}`)
}

/** Applies each pending migration in its own transaction. A newer format is left untouched. */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: string[][] = bundledMigrations,
): Promise<void> {
  const formatVersion = await getFormatVersion(connection)
  if (formatVersion > migrations.length) {
    throw new AppError(
      'formatTooNew',
      `user_version must be at most ${migrations.length}, received ${formatVersion}`,
    )
  }
  // With foreign keys on, a table rebuild deletes child rows. The pragma is ignored after BEGIN.
  await connection.execute('PRAGMA foreign_keys = OFF')
  for (const [index, statements] of migrations.entries()) {
    if (index < formatVersion) continue
    await runTransaction(connection, () => applyMigration(connection, statements, index + 1))
  }
  await connection.execute('PRAGMA foreign_keys = ON')
}
