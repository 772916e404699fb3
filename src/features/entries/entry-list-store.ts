import { and, gte, type InferColumnsDataTypes, lte, type SQL, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import { prepareColumnarQuery } from '@/db/columnar-query'
import type { Reader } from '@/db/database'
import { createKeyset, type Cursor, type SortDirection } from '@/db/pagination'
import { entries } from '@/db/schema'
import { BATCH_SIZE } from '@/lib/progress'

import { bindSelection, type EntrySelection, matchesFilterAndSearch } from './entry-selection'
import { ENTRY_COLUMNS } from './entry-store'

const { placeholder } = sql

interface EntrySlice {
  direction: SortDirection
  cursor: Cursor | null
  limit: number
}

interface EntryReader<Row> {
  listSlice: (reader: Reader, selection: EntrySelection, slice: EntrySlice) => Promise<Row[]>
  /** Visits the whole selection, oldest first, holding only one batch in memory. */
  forEachBatch: (
    reader: Reader,
    selection: EntrySelection,
    visitBatch: (batch: Row[]) => Promise<void>,
  ) => Promise<void>
}

function createSliceClauses(direction: SortDirection): SQL {
  const keyset = createKeyset(entries.date, entries.sequence, direction)
  const isAfterCursor = keyset.isAfter({
    date: placeholder('cursorDate'),
    sequence: placeholder('cursorSequence'),
  })
  // The cursor is the only bound on its side, because SQLite seeks by one bound on each side.
  const isWithinRange =
    direction === 'asc'
      ? lte(entries.date, placeholder('endDate'))
      : gte(entries.date, placeholder('startDate'))
  // Without the cast, SQLite compiles the statement again each time the limit is bound.
  return sql`from ${entries}
    where ${and(matchesFilterAndSearch, isAfterCursor, isWithinRange)}
    order by ${sql.join(keyset.orderBy, sql`, `)}
    limit cast(${placeholder('limit')} as integer)`
}

/** Creates a reader of the sort key and `columns`; a bulk read takes time in proportion to their size. */
export function createEntryReader<Columns extends Record<string, SQLiteColumn>>(
  columns: Columns,
): EntryReader<InferColumnsDataTypes<Columns> & Cursor> {
  type Row = InferColumnsDataTypes<Columns> & Cursor
  const selectedColumns = { ...columns, date: entries.date, sequence: entries.sequence }
  const queries = {
    asc: prepareColumnarQuery(selectedColumns, createSliceClauses('asc')),
    desc: prepareColumnarQuery(selectedColumns, createSliceClauses('desc')),
  }

  function listSlice(
    reader: Reader,
    selection: EntrySelection,
    { direction, cursor, limit }: EntrySlice,
  ): Promise<Row[]> {
    const values = bindSelection(selection)
    const rangeStart =
      direction === 'asc'
        ? { date: values.startDate, sequence: 0 }
        : { date: values.endDate, sequence: Number.MAX_SAFE_INTEGER }
    const { date: cursorDate, sequence: cursorSequence } = cursor ?? rangeStart
    const placeholderValues = { ...values, cursorDate, cursorSequence, limit }
    return queries[direction](reader, placeholderValues) as Promise<Row[]>
  }

  return {
    listSlice,
    async forEachBatch(reader, selection, visitBatch) {
      let cursor: Cursor | null = null
      do {
        const batch = await listSlice(reader, selection, {
          direction: 'asc',
          cursor,
          limit: BATCH_SIZE,
        })
        await visitBatch(batch)
        cursor = batch[BATCH_SIZE - 1] ?? null
      } while (cursor)
    },
  }
}

export const listEntries = createEntryReader(ENTRY_COLUMNS).listSlice
