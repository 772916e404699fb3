import type { UseQueryResult } from '@tanstack/react-query'

import { useDatabaseQuery } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'
import type { Month } from '@/lib/months'

import { type BudgetStatus, findPreviousBudgetMonth, listBudgets } from './budget-store'

export interface BudgetMonth {
  month: Month
  budgets: BudgetStatus[]
  /** The month whose budgets can be copied here; null when this month has its own. */
  copyableMonth: Month | null
}

export function useBudgetMonth(month: Month): UseQueryResult<BudgetMonth> {
  const { id: bookId } = useActiveBook()
  return useDatabaseQuery(
    ['budgets', bookId],
    async (reader) => {
      const budgets = await listBudgets(reader, bookId, month)
      const copyableMonth =
        budgets.length === 0 ? await findPreviousBudgetMonth(reader, bookId, month) : null
      return { month, budgets, copyableMonth }
    },
    { variables: month },
  )
}
