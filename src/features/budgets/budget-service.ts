import type { Transaction } from '@/db/database'
import type { EntryType } from '@/db/schema'
import { groupBy } from '@/lib/collections'
import type { LocalDate } from '@/lib/dates'
import { getMonth, type Month } from '@/lib/months'

import {
  type BudgetStatus,
  listBudgets,
  listUnalertedOverspends,
  markBudgetAlerted,
  setBudgetLimit,
} from './budget-store'

/** The result of a write that may pass a budget. Its alerts are sent after the commit. */
export interface AlertingResult {
  budgetAlerts: BudgetStatus[]
}

interface WrittenEntry {
  type: EntryType
  categoryId: string
  date: LocalDate
}

/**
 * Sets `alertedAt` on each exceeded budget that `writtenEntries` count toward, and returns the
 * budgets on which it was not set before. Running in the entries' transaction makes it fire once.
 */
export async function claimBudgetAlerts(
  transaction: Transaction,
  bookId: string,
  writtenEntries: WrittenEntry[],
  now: Date,
): Promise<BudgetStatus[]> {
  const expenses = writtenEntries.filter((entry) => entry.type === 'expense')
  if (expenses.length === 0) return []
  const expensesByMonth = groupBy(expenses, (entry) => getMonth(entry.date))
  const overspends = await listUnalertedOverspends(transaction, bookId, [...expensesByMonth.keys()])
  const alerts = overspends.filter(({ month, category }) =>
    expensesByMonth.get(month)?.some((entry) => entry.categoryId === category.id),
  )
  for (const { month, category } of alerts) {
    await markBudgetAlerted(transaction, { bookId, month, categoryId: category.id }, now)
  }
  return alerts
}

/** Copies the limits of unarchived categories from one month to another. */
export async function copyBudgets(
  transaction: Transaction,
  { bookId, sourceMonth, targetMonth }: { bookId: string; sourceMonth: Month; targetMonth: Month },
): Promise<void> {
  for (const { category, limitMinor } of await listBudgets(transaction, bookId, sourceMonth)) {
    if (category.archived) continue
    await setBudgetLimit(transaction, {
      bookId,
      categoryId: category.id,
      month: targetMonth,
      limitMinor,
    })
  }
}
