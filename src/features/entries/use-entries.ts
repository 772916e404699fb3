import type { UseQueryResult } from '@tanstack/react-query'

import { type PagedQuery, useDatabaseQuery, usePagedQuery } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'
import { getMonth, getMonthRange } from '@/lib/months'
import { useToday } from '@/platform/today'

import {
  type DayBookEntry,
  type DayBookQuery,
  listDayBookPage,
  sumDayBook,
} from './day-book-service'
import { type Entry, getEntry, listRecentTags } from './entry-store'
import type { Totals } from './totals'
import { sumEntries } from './totals-store'

export function useEntry(entryId: string): UseQueryResult<Entry> {
  return useDatabaseQuery(['entry', entryId], (reader) => getEntry(reader, entryId))
}

export function useDayBookEntries(query: DayBookQuery): PagedQuery<DayBookEntry> {
  return usePagedQuery(
    ['day-book', query.bookId],
    (reader, cursor) => listDayBookPage(reader, query, cursor),
    { variables: query },
  )
}

export function useDayBookTotals(query: DayBookQuery): UseQueryResult<Totals> {
  return useDatabaseQuery(
    ['day-book-totals', query.bookId],
    (reader) => sumDayBook(reader, query),
    { variables: query },
  )
}

export function useBookOverview(): UseQueryResult<{ allTime: Totals; thisMonth: Totals }> {
  const { id: bookId } = useActiveBook()
  const month = getMonth(useToday())
  return useDatabaseQuery(
    ['book-overview', bookId],
    async (reader) => ({
      allTime: await sumEntries(reader, { bookId }),
      thisMonth: await sumEntries(reader, { bookId, range: getMonthRange(month) }),
    }),
    { variables: month },
  )
}

export function useRecentTags(): string[] {
  const { id: bookId } = useActiveBook()
  return (
    useDatabaseQuery(['recent-tags', bookId], (reader) => listRecentTags(reader, bookId)).data ?? []
  )
}
