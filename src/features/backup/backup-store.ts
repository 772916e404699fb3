import { count, getTableColumns, sql } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

import { insertJsonRows } from '@/db/bulk-insert'
import type { Reader, Transaction } from '@/db/database'
import {
  books,
  budgets,
  categories,
  duePayments,
  dues,
  entries,
  invoiceLines,
  invoices,
  settings,
} from '@/db/schema'
import { BATCH_SIZE, type ReportProgress } from '@/lib/progress'

/**
 * The tables in a backup, parents first. Triggers rebuild `monthly_totals` and `dues.paid_minor`
 * as rows arrive, and `lock_state` and `pro_state` stay with the phone.
 */
export const BACKUP_TABLES: SQLiteTable[] = [
  books,
  categories,
  entries,
  budgets,
  invoices,
  invoiceLines,
  dues,
  duePayments,
  settings,
]

export async function countRows(reader: Reader, tables: SQLiteTable[]): Promise<number> {
  let rowCount = 0
  for (const table of tables) {
    rowCount += (await reader.select({ rowCount: count() }).from(table).get())?.rowCount ?? 0
  }
  return rowCount
}

/** Reads every page, which also verifies SQLCipher's authentication code on each. */
export async function passesIntegrityCheck(reader: Reader): Promise<boolean> {
  const [row] = await reader.values(sql`PRAGMA quick_check(1)`)
  return row?.[0] === 'ok'
}

/** Copies a table in rowid order. Each batch travels as one JSON text that JavaScript never parses. */
async function copyTable(
  source: Reader,
  target: Transaction,
  table: SQLiteTable,
  onBatch: (rowCount: number) => Promise<void>,
): Promise<void> {
  const columns = Object.values(getTableColumns(table)).filter(
    (column) => column !== dues.paidMinor,
  )
  const columnNames = columns.map((column) => sql.identifier(column.name))
  let lastRowId = 0
  for (;;) {
    const [[rowsJson, rowCount, maxRowId] = ['[]', 0, 0]] = await source.values<
      [string, number, number]
    >(sql`
      select json_group_array(json_array${columnNames}), count(*), max(row_id)
      from (select rowid as row_id, * from ${table} where rowid > ${lastRowId} order by rowid limit ${BATCH_SIZE})`)
    if (rowCount === 0) return
    await insertJsonRows(target, table, columns, rowsJson)
    await onBatch(rowCount)
    lastRowId = maxRowId
  }
}

/** Replaces the contents of the backup tables in `target` with those of `source`. Returns the row count. */
export async function copyBackupTables(
  source: Reader,
  target: Transaction,
  reportProgress: ReportProgress,
): Promise<number> {
  const totalRowCount = await countRows(source, BACKUP_TABLES)
  let copiedRowCount = 0
  for (const table of BACKUP_TABLES.toReversed()) await target.delete(table)
  for (const table of BACKUP_TABLES) {
    await copyTable(source, target, table, (rowCount) => {
      copiedRowCount += rowCount
      return reportProgress(copiedRowCount / totalRowCount)
    })
  }
  return totalRowCount
}
