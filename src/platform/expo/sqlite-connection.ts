import type { SQLiteDatabase } from 'expo-sqlite'

import type { SqlConnection, SqlValue } from '@/db/sql-connection'

/** Uses only the asynchronous API, so that no statement blocks the JavaScript thread. */
export function createSqliteConnection(database: SQLiteDatabase): SqlConnection {
  return {
    async execute(statement, parameters = []) {
      const prepared = await database.prepareAsync(statement)
      try {
        const result = await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters)
        return await result.getAllAsync()
      } finally {
        // Finalizing a failed statement rejects too, which would replace the statement's error.
        await prepared.finalizeAsync().catch(() => undefined)
      }
    },
    close: () => database.closeAsync(),
  }
}
