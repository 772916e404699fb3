import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite'

import type { DatabaseStorage } from '@/db/encrypted-storage'
import type { SqlConnection } from '@/db/sql-connection'
import { AppError } from '@/lib/app-error'
import { createSqliteConnection } from '@/platform/expo/sqlite-connection'

import { devSwitches } from '../switches'

const DATABASE_NAME = 'rokad-dev.db'
const SLOW_STATEMENT_MS = 1000

async function simulateFault(statement: string): Promise<void> {
  const { database } = devSwitches.get()
  if (database === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_STATEMENT_MS))
  if (database === 'full' && statement === 'COMMIT') throw new Error('database or disk is full')
  if (database === 'unreadable' && statement.startsWith('select')) throw new Error('disk I/O error')
}

/** An unencrypted database that survives a reload. Its one connection stays open until `erase`. */
export function createPlainStorage(): DatabaseStorage {
  let opening: Promise<SqlConnection> | undefined

  function getConnection(): Promise<SqlConnection> {
    return (opening ??= openDatabaseAsync(DATABASE_NAME).then(createSqliteConnection))
  }

  return {
    async connect() {
      if (devSwitches.get().database === 'key missing') {
        throw new AppError('keyMissing', 'Simulated missing key')
      }
      const connection = await getConnection()
      return {
        execute: (statement, parameters) =>
          simulateFault(statement).then(() => connection.execute(statement, parameters)),
        close: () => Promise.resolve(),
      }
    },
    async erase() {
      await (await getConnection()).close()
      opening = undefined
      await deleteDatabaseAsync(DATABASE_NAME)
      devSwitches.update({ database: 'working' })
    },
  }
}
