import { and, between, eq, inArray, or, type SQL } from 'drizzle-orm'

import type { Reader } from '@/db/database'
import { containsText, isInDateRange, sumIntegers } from '@/db/expressions'
import { createKeyset, type Cursor } from '@/db/pagination'
import { entries, monthlyTotals } from '@/db/schema'
import type { DateRange, LocalDate } from '@/lib/dates'
import { getMonth, isWholeMonthRange } from '@/lib/months'
import { BATCH_SIZE } from '@/lib/progress'

import type { EntryFilter } from './entry-filter'
import { type Entry, ENTRY_COLUMNS } from './entry-store'
import { type AmountTable, selectTotals, type Totals, ZERO_TOTALS } from './totals-store'

export interface EntrySelection extends Partial<EntryFilter> {
  bookId: string
  /** Matches the note and tags by `term`, and any entry in one of `categoryIds`. */
  search?: { term: string; categoryIds: string[] }
}

interface EntrySlice {
  direction: 'asc' | 'desc'
  cursor: Cursor | null
  limit: number
}

function matchesTypeAndCategory(
  table: AmountTable,
  { type, categoryId }: EntrySelection,
): SQL | undefined {
  return and(
    type ? eq(table.type, type) : undefined,
    categoryId ? eq(table.categoryId, categoryId) : undefined,
  )
}

function matchesSelection(selection: EntrySelection): SQL | undefined {
  const { bookId, range, search } = selection
  return and(
    eq(entries.bookId, bookId),
    isInDateRange(entries.date, range),
    matchesTypeAndCategory(entries, selection),
    search &&
      or(
        containsText(entries.searchText, search.term),
        inArray(entries.categoryId, search.categoryIds),
      ),
  )
}

/** SQLite seeks by only one bound on each side, so the range itself must start at the cursor. */
function narrowRange(
  range: DateRange | null | undefined,
  { direction, cursor }: EntrySlice,
): DateRange | null | undefined {
  if (!range || !cursor) return range
  return direction === 'asc'
    ? { ...range, startDate: cursor.date }
    : { ...range, endDate: cursor.date }
}

export function listEntries(
  reader: Reader,
  selection: EntrySelection,
  slice: EntrySlice,
): Promise<Entry[]> {
  const keyset = createKeyset(entries.date, entries.sequence, slice.direction)
  return reader
    .select(ENTRY_COLUMNS)
    .from(entries)
    .where(
      and(
        matchesSelection({ ...selection, range: narrowRange(selection.range, slice) }),
        keyset.isAfter(slice.cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(slice.limit)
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

export function listDayTotals(
  reader: Reader,
  selection: EntrySelection,
): Promise<(Totals & { date: LocalDate })[]> {
  return reader
    .select({ date: entries.date, ...selectTotals(entries) })
    .from(entries)
    .where(matchesSelection(selection))
    .groupBy(entries.date)
}

/** Sums read `monthly_totals` when that can answer, and otherwise the entries' covering index. */
function chooseSumSource(selection: EntrySelection): {
  table: AmountTable
  condition: SQL | undefined
} {
  const { bookId, range, search } = selection
  if (search || (range && !isWholeMonthRange(range))) {
    return { table: entries, condition: matchesSelection(selection) }
  }
  const isInRange = range
    ? between(monthlyTotals.month, getMonth(range.startDate), getMonth(range.endDate))
    : undefined
  return {
    table: monthlyTotals,
    condition: and(
      eq(monthlyTotals.bookId, bookId),
      isInRange,
      matchesTypeAndCategory(monthlyTotals, selection),
    ),
  }
}

export async function sumEntries(reader: Reader, selection: EntrySelection): Promise<Totals> {
  const { table, condition } = chooseSumSource(selection)
  return (
    (await reader.select(selectTotals(table)).from(table).where(condition).get()) ?? ZERO_TOTALS
  )
}

/** Maps each category id to its sum. */
export async function sumEntriesByCategory(
  reader: Reader,
  selection: EntrySelection,
): Promise<Map<string, number>> {
  const { table, condition } = chooseSumSource(selection)
  const rows = await reader
    .select({ categoryId: table.categoryId, amountMinor: sumIntegers(table.amountMinor) })
    .from(table)
    .where(condition)
    .groupBy(table.categoryId)
  return new Map(rows.map((row) => [row.categoryId, row.amountMinor]))
}
