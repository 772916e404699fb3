import { and, eq, type SQL, sql } from 'drizzle-orm'

import { entries, type monthlyTotals } from '@/db/schema'
import { MAX_DATE, MIN_DATE } from '@/lib/dates'

import type { EntryFilter } from './entry-filter'

const { placeholder } = sql

export type AmountTable = typeof entries | typeof monthlyTotals

export interface EntrySelection extends Partial<EntryFilter> {
  bookId: string
  /** Matches a normalized `term` in the note and tags, and any entry in one of `categoryIds`. */
  search?: { term: string; categoryIds: string[] }
}

/** The placeholder values of the conditions below. An absent filter is null and matches every row. */
export function bindSelection({
  bookId,
  range,
  type,
  categoryId,
  search,
}: EntrySelection): Record<string, string | null> {
  return {
    bookId,
    startDate: range?.startDate ?? MIN_DATE,
    endDate: range?.endDate ?? MAX_DATE,
    type: type ?? null,
    categoryId: categoryId ?? null,
    searchTerm: search?.term ?? null,
    // Ids have one length and no comma, so a substring match in the joined text is exact.
    searchCategoryIds: search?.categoryIds.length ? search.categoryIds.join() : null,
  }
}

/** Matches the book, type and category of a selection. */
export function matchesFilter(table: AmountTable): SQL | undefined {
  return and(
    eq(table.bookId, placeholder('bookId')),
    sql`(${placeholder('type')} is null or ${table.type} = ${placeholder('type')})`,
    sql`(${placeholder('categoryId')} is null or ${table.categoryId} = ${placeholder('categoryId')})`,
  )
}

/** Matches everything in a selection except its dates, which each query bounds in its own way. */
export const matchesFilterAndSearch = and(
  matchesFilter(entries),
  sql`(${placeholder('searchTerm')} is null
    or instr(${entries.searchText}, ${placeholder('searchTerm')})
    or instr(${placeholder('searchCategoryIds')}, ${entries.categoryId}))`,
)
