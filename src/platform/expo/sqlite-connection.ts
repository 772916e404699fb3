import type { SQLiteDatabase } from 'expo-sqlite'

import type { SqlConnection, SqlValue } from '@/db/sql-connection'
import { createCachingConnection } from '@/db/statement-cache'

/** Uses only the asynchronous API, so that no statement blocks the JavaScript thread. */
export function createSqliteConnection(database: SQLiteDatabase): SqlConnection {
  return createCachingConnection({
    async compile(statement) {
      const prepared = await database.prepareAsync(statement)
      return {
        async run(parameters) {
          const result =
            await prepared.executeForRawResultAsync<Record<string, SqlValue>>(parameters)
          return result.getAllAsync()
        },
        finalize: () => prepared.finalizeAsync(),
      }
    },
    close: () => database.closeAsync(),
  })
}
