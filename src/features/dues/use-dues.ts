import type { UseQueryResult } from '@tanstack/react-query'

import type { DueDirection } from '@/db/schema'
import { type PagedQuery, useDatabaseQuery, usePagedQuery } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'
import { useToday } from '@/platform/today'

import {
  type Due,
  type DueQuery,
  type DueTotals,
  getDue,
  listDuePage,
  listPartySuggestions,
  type PartySuggestion,
  sumDues,
} from './due-store'
import { getPartyStatement, type PartyStatement } from './party-statement'

export function useDue(dueId: string): UseQueryResult<Due> {
  return useDatabaseQuery(['due', dueId], (reader) => getDue(reader, dueId))
}

export function useDues(query: DueQuery): PagedQuery<Due> {
  return usePagedQuery(
    ['dues', query.bookId, query.direction, query.status],
    (reader, cursor) => listDuePage(reader, query, cursor),
    { variables: query.searchTerm },
  )
}

export function useDueTotals(direction: DueDirection): DueTotals | undefined {
  const { id: bookId } = useActiveBook()
  const today = useToday()
  return useDatabaseQuery(
    ['due-totals', bookId, direction],
    (reader) => sumDues(reader, { bookId, direction }, today),
    { variables: today },
  ).data
}

export function usePartyStatement({ bookId, partyKey }: Due): UseQueryResult<PartyStatement> {
  return useDatabaseQuery(['party-statement', bookId, partyKey], (reader) =>
    getPartyStatement(reader, { bookId, partyKey }),
  )
}

export function usePartySuggestions(text: string): PartySuggestion[] {
  const { id: bookId } = useActiveBook()
  return (
    useDatabaseQuery(
      ['party-suggestions', bookId],
      (reader) => listPartySuggestions(reader, bookId, text),
      { variables: text },
    ).data ?? []
  )
}
