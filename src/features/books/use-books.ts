import type { UseQueryResult } from '@tanstack/react-query'

import type { Book } from '@/db/schema'
import { useDatabaseQuery } from '@/db/use-database'
import { formatMoney, type MoneyFormatOptions } from '@/lib/money'
import { createRequiredContext } from '@/lib/required-context'

import { type BookSummary, listBooks } from './book-store'

/** The context holds null until onboarding has created the first book. */
export const [ActiveBookContext, useActiveBook] = createRequiredContext<Book>('ActiveBookContext')

export function useBooks(): UseQueryResult<BookSummary[]> {
  return useDatabaseQuery(['books'], listBooks)
}

/** Returns `formatMoney` bound to the active book's currency. */
export function useFormatMoney(
  defaultOptions?: MoneyFormatOptions,
): (amountMinor: number, options?: MoneyFormatOptions) => string {
  const { currency } = useActiveBook()
  return (amountMinor, options = defaultOptions) => formatMoney(amountMinor, currency, options)
}
