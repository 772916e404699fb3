import initSqlJs from 'sql.js'

import type { SqlConnection } from '@/db/sql-connection'

/** A real, unencrypted SQLite database in memory. */
export async function openMemoryConnection(): Promise<SqlConnection> {
  const { Database } = await initSqlJs()
  const database = new Database()
  return {
    execute: async (statement, parameters = []) =>
      database.exec(statement, parameters)[0]?.values ?? [],
    close: async () => database.close(),
  }
}
