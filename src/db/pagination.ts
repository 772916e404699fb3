import { asc, desc, type Placeholder, type SQL, sql, type SQLWrapper } from 'drizzle-orm'

import type { LocalDate } from '@/lib/dates'

export const PAGE_SIZE = 50

/** The sort key of the last row of a page. Unlike OFFSET, it costs the same at any depth. */
export interface Cursor {
  date: LocalDate
  sequence: number
}

export interface Page<Item> {
  items: Item[]
  nextCursor: Cursor | null
}

export type SortDirection = 'asc' | 'desc'

interface Keyset {
  orderBy: SQL[]
  isAfter: (cursor: Cursor | Record<keyof Cursor, Placeholder> | null) => SQL | undefined
}

/** Describes a list sorted by a date and then by insertion order. */
export function createKeyset(
  date: SQLWrapper,
  sequence: SQLWrapper,
  direction: SortDirection,
): Keyset {
  const comparison = sql.raw(direction === 'asc' ? '>' : '<')
  return {
    orderBy: [date, sequence].map(direction === 'asc' ? asc : desc),
    isAfter: (cursor) =>
      cursor
        ? sql`(${date}, ${sequence}) ${comparison} (${cursor.date}, ${cursor.sequence})`
        : undefined,
  }
}

export function createPage<Item>(items: Item[], getCursor: (item: Item) => Cursor): Page<Item> {
  const lastItem = items[PAGE_SIZE - 1]
  return { items, nextCursor: lastItem ? getCursor(lastItem) : null }
}
