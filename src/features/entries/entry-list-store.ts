import { and, gte, lte, sql } from 'drizzle-orm'

import type { Reader } from '@/db/database'
import { createKeyset, type Cursor, type SortDirection } from '@/db/pagination'
import { prepareQuery, type RunQuery } from '@/db/prepared-query'
import { entries } from '@/db/schema'
import { BATCH_SIZE } from '@/lib/progress'

import { bindSelection, type EntrySelection, matchesFilterAndSearch } from './entry-selection'
import { type Entry, ENTRY_COLUMNS } from './entry-store'

const { placeholder } = sql

interface EntrySlice {
  direction: SortDirection
  cursor: Cursor | null
  limit: number
}

// One JSON text crosses the native bridge several times faster than each of its values would.
const entriesAsJson = sql`json_group_array(
  json_array(id, sequence, type, amount_minor, date, category_id, json(tags), note, import_hash))`.mapWith(
  parseEntries,
)

function parseEntries(json: string): Entry[] {
  const rows: [
    string,
    number,
    Entry['type'],
    number,
    string,
    string,
    string[],
    string,
    number | null,
  ][] = JSON.parse(json)
  return rows.map(
    ([id, sequence, type, amountMinor, date, categoryId, tags, note, importHash]) => ({
      id,
      sequence,
      type,
      amountMinor,
      date,
      categoryId,
      tags,
      note,
      importHash,
    }),
  )
}

function prepareListQuery(direction: SortDirection): RunQuery<{ entries: Entry[] }> {
  const keyset = createKeyset(entries.date, entries.sequence, direction)
  const isAfterCursor = keyset.isAfter({
    date: placeholder('cursorDate'),
    sequence: placeholder('cursorSequence'),
  })
  // The cursor is the only bound on its side, because SQLite seeks by one bound on each side.
  const isBeforeRangeLimit =
    direction === 'asc'
      ? lte(entries.date, placeholder('endDate'))
      : gte(entries.date, placeholder('startDate'))

  return prepareQuery((reader) => {
    const slice = reader
      .select(ENTRY_COLUMNS)
      .from(entries)
      .where(and(matchesFilterAndSearch, isAfterCursor, isBeforeRangeLimit))
      .orderBy(...keyset.orderBy)
      .limit(placeholder('limit'))
    return reader.select({ entries: entriesAsJson }).from(slice.as('slice'))
  })
}

const LIST_QUERIES = { asc: prepareListQuery('asc'), desc: prepareListQuery('desc') }

export async function listEntries(
  reader: Reader,
  selection: EntrySelection,
  { direction, cursor, limit }: EntrySlice,
): Promise<Entry[]> {
  const values = bindSelection(selection)
  const rangeStart =
    direction === 'asc'
      ? { date: values.startDate, sequence: 0 }
      : { date: values.endDate, sequence: Number.MAX_SAFE_INTEGER }
  const { date: cursorDate, sequence: cursorSequence } = cursor ?? rangeStart
  const [row] = await LIST_QUERIES[direction](reader, {
    ...values,
    cursorDate,
    cursorSequence,
    limit,
  })
  return row?.entries ?? []
}

/** Visits every entry of `selection`, oldest first, holding only one batch in memory. */
export async function forEachEntryBatch(
  reader: Reader,
  selection: EntrySelection,
  visitBatch: (batch: Entry[]) => Promise<void>,
): Promise<void> {
  let cursor: Cursor | null = null
  do {
    const batch: Entry[] = await listEntries(reader, selection, {
      direction: 'asc',
      cursor,
      limit: BATCH_SIZE,
    })
    await visitBatch(batch)
    cursor = batch[BATCH_SIZE - 1] ?? null
  } while (cursor)
}
