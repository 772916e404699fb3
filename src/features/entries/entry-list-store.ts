import { and, gte, lte, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import type { Reader } from '@/db/database'
import { createKeyset, type Cursor, type SortDirection } from '@/db/pagination'
import { prepareQuery, type RunQuery } from '@/db/prepared-query'
import { entries } from '@/db/schema'
import type { LocalDate } from '@/lib/dates'
import { BATCH_SIZE } from '@/lib/progress'

import { bindSelection, type EntrySelection, matchesFilterAndSearch } from './entry-selection'
import type { Entry } from './entry-store'

const { placeholder } = sql

type StoredEntry = typeof entries.$inferSelect
type FieldName = keyof StoredEntry

/** An entry's sort key, followed by the values of the requested fields. */
type EntryTuple<Names extends FieldName[]> = [
  LocalDate,
  number,
  ...{ [Index in keyof Names]: StoredEntry[Names[Index]] },
]

interface EntrySlice {
  direction: SortDirection
  cursor: Cursor | null
  limit: number
}

interface EntryTupleReader<Tuple> {
  listSlice(reader: Reader, selection: EntrySelection, slice: EntrySlice): Promise<Tuple[]>
  /** Visits the whole selection, oldest first, holding only one batch in memory. */
  forEachBatch(
    reader: Reader,
    selection: EntrySelection,
    visitBatch: (batch: Tuple[]) => Promise<void>,
  ): Promise<void>
}

/** Returns the slice as one JSON text, which crosses the native bridge faster than its values would. */
function prepareSliceQuery(
  columns: SQLiteColumn[],
  direction: SortDirection,
): RunQuery<{ json: string }> {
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
  const jsonValues = columns.map(({ name, dataType }) =>
    dataType === 'json' ? sql`json(${sql.identifier(name)})` : sql.identifier(name),
  )

  return prepareQuery((reader) => {
    const slice = reader
      .select(Object.fromEntries(columns.map((column) => [column.name, column])))
      .from(entries)
      .where(and(matchesFilterAndSearch, isAfterCursor, isWithinRange))
      .orderBy(...keyset.orderBy)
      .limit(placeholder('limit'))
    return reader
      .select({ json: sql<string>`json_group_array(json_array${jsonValues})` })
      .from(slice.as('slice'))
  })
}

/** Creates a reader of only the named fields; a bulk read takes time in proportion to their size. */
export function createEntryTupleReader<const Names extends FieldName[]>(
  fieldNames: Names,
): EntryTupleReader<EntryTuple<Names>> {
  const columns = [entries.date, entries.sequence, ...fieldNames.map((name) => entries[name])]
  const queries = {
    asc: prepareSliceQuery(columns, 'asc'),
    desc: prepareSliceQuery(columns, 'desc'),
  }

  async function listSlice(
    reader: Reader,
    selection: EntrySelection,
    { direction, cursor, limit }: EntrySlice,
  ): Promise<EntryTuple<Names>[]> {
    const values = bindSelection(selection)
    const rangeStart =
      direction === 'asc'
        ? { date: values.startDate, sequence: 0 }
        : { date: values.endDate, sequence: Number.MAX_SAFE_INTEGER }
    const { date: cursorDate, sequence: cursorSequence } = cursor ?? rangeStart
    const [row] = await queries[direction](reader, { ...values, cursorDate, cursorSequence, limit })
    return JSON.parse(row?.json ?? '[]')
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
        const lastTuple: EntryTuple<Names> | undefined = batch[BATCH_SIZE - 1]
        cursor = lastTuple ? { date: lastTuple[0], sequence: lastTuple[1] } : null
      } while (cursor)
    },
  }
}

const wholeEntries = createEntryTupleReader([
  'id',
  'type',
  'amountMinor',
  'categoryId',
  'tags',
  'note',
])

export async function listEntries(
  reader: Reader,
  selection: EntrySelection,
  slice: EntrySlice,
): Promise<Entry[]> {
  const tuples = await wholeEntries.listSlice(reader, selection, slice)
  return tuples.map(([date, sequence, id, type, amountMinor, categoryId, tags, note]) => {
    return { date, sequence, id, type, amountMinor, categoryId, tags, note }
  })
}
