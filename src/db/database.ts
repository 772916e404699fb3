import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy'

import { createTaskQueue } from '@/lib/task-queue'

import { migrateDatabase } from './migrate'
import { closeOnFailure, runTransaction, type SqlConnection, type SqlValue } from './sql-connection'

export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'values'>
export type Transaction = Reader &
  Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run'>

/**
 * Runs all work on one connection, one callback at a time. Calling `read` or `write` from inside
 * a callback would deadlock, so stores and services receive a `Reader` or a `Transaction` and
 * never this object.
 */
export interface Database {
  read<Result>(work: (reader: Reader) => Promise<Result>): Promise<Result>
  /** Resolves after the commit. If `work` rejects, nothing is written. */
  write<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>
  /** Waits for queued work. Further calls have no effect. */
  close(): Promise<void>
}

/** `Database.write` with the current time, for the few services that span several transactions. */
export type Write = <Result>(
  work: (transaction: Transaction, now: Date) => Promise<Result>,
) => Promise<Result>

/** Migrates and configures `connection`, and takes ownership of it. */
export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await closeOnFailure(connection, async () => {
    await connection.execute('PRAGMA synchronous = FULL')
    await connection.execute('PRAGMA cache_size = -16000')
    await migrateDatabase(connection)
  })

  const enqueueTask = createTaskQueue()
  const queries = drizzle(async (statement, parameters: SqlValue[], method) => {
    const rows = await connection.execute(statement, parameters)
    // For `get`, Drizzle expects the row itself, and undefined when there is none.
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows }
  })
  let closing: Promise<void> | undefined

  return {
    read: (work) => enqueueTask(() => work(queries)),
    write: (work) => enqueueTask(() => runTransaction(connection, () => work(queries))),
    close: () => (closing ??= enqueueTask(() => connection.close())),
  }
}
