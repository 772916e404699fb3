import { sql } from 'drizzle-orm'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Transaction } from './database'

/**
 * Inserts many rows with one statement and one bound parameter, since each parameter crosses
 * the native bridge separately. `rowsJson` is a JSON array of rows in the order of `columns`.
 */
export async function insertJsonRows(
  transaction: Transaction,
  table: SQLiteTable,
  columns: SQLiteColumn[],
  rowsJson: string,
): Promise<void> {
  const columnNames = columns.map((column) => sql.identifier(column.name))
  const values = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '))
  await transaction.run(
    sql`insert into ${table} ${columnNames} select ${values} from json_each(${rowsJson})`,
  )
}
