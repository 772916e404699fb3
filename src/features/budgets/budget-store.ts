import { and, eq, getTableColumns, gt, isNull, lt, max, ne, type SQL, sql } from 'drizzle-orm'

import type { Reader, Transaction } from '@/db/database'
import { isInJsonArray } from '@/db/expressions'
import { prepareQuery, type RunQuery } from '@/db/prepared-query'
import { budgets, categories, type Category, monthlyTotals } from '@/db/schema'
import { createId } from '@/lib/id'
import type { Month } from '@/lib/months'

import type { BudgetAmounts } from './budget-level'

/** Identifies a budget: a category has at most one in a month. */
export interface BudgetKey {
  bookId: string
  categoryId: string
  month: Month
}

export interface BudgetStatus extends BudgetAmounts {
  month: Month
  category: Category
}

const isSpendingOfBudget = and(
  eq(monthlyTotals.bookId, budgets.bookId),
  eq(monthlyTotals.month, budgets.month),
  eq(monthlyTotals.type, 'expense'),
  eq(monthlyTotals.categoryId, budgets.categoryId),
)

function hasKey({ bookId, categoryId, month }: BudgetKey): SQL | undefined {
  return and(
    eq(budgets.bookId, bookId),
    eq(budgets.month, month),
    eq(budgets.categoryId, categoryId),
  )
}

function prepareBudgetQuery(condition: SQL | undefined): RunQuery<BudgetStatus> {
  return prepareQuery((reader) =>
    reader
      .select({
        month: budgets.month,
        limitMinor: budgets.limitMinor,
        spentMinor: sql<number>`coalesce(${monthlyTotals.amountMinor}, 0)`,
        category: getTableColumns(categories),
      })
      .from(budgets)
      .innerJoin(categories, eq(categories.id, budgets.categoryId))
      .leftJoin(monthlyTotals, isSpendingOfBudget)
      .where(and(eq(budgets.bookId, sql.placeholder('bookId')), condition)),
  )
}

const selectMonthBudgets = prepareBudgetQuery(eq(budgets.month, sql.placeholder('month')))

const selectUnalertedOverspends = prepareBudgetQuery(
  and(
    isInJsonArray(budgets.month, 'months'),
    isNull(budgets.alertedAt),
    gt(monthlyTotals.amountMinor, budgets.limitMinor),
  ),
)

/** Lists a month's budgets, the most used up first. */
export async function listBudgets(
  reader: Reader,
  bookId: string,
  month: Month,
): Promise<BudgetStatus[]> {
  const rows = await selectMonthBudgets(reader, { bookId, month })
  return rows.sort(
    (left, right) => right.spentMinor / right.limitMinor - left.spentMinor / left.limitMinor,
  )
}

export function listUnalertedOverspends(
  reader: Reader,
  bookId: string,
  months: Month[],
): Promise<BudgetStatus[]> {
  return selectUnalertedOverspends(reader, { bookId, months: JSON.stringify(months) })
}

/** The latest month before `month` that has a budget for an unarchived category, or null. */
export async function findPreviousBudgetMonth(
  reader: Reader,
  bookId: string,
  month: Month,
): Promise<Month | null> {
  const row = await reader
    .select({ month: max(budgets.month) })
    .from(budgets)
    .innerJoin(categories, eq(categories.id, budgets.categoryId))
    .where(
      and(eq(budgets.bookId, bookId), lt(budgets.month, month), eq(categories.archived, false)),
    )
    .get()
  return row?.month ?? null
}

/** Creates a budget or changes its limit. A changed limit clears `alertedAt`. */
export async function setBudgetLimit(
  transaction: Transaction,
  budget: BudgetKey & { limitMinor: number },
): Promise<void> {
  await transaction
    .insert(budgets)
    .values({ ...budget, id: createId() })
    .onConflictDoUpdate({
      target: [budgets.bookId, budgets.month, budgets.categoryId],
      set: { limitMinor: budget.limitMinor, alertedAt: null },
      setWhere: ne(budgets.limitMinor, budget.limitMinor),
    })
}

export async function markBudgetAlerted(
  transaction: Transaction,
  key: BudgetKey,
  now: Date,
): Promise<void> {
  await transaction.update(budgets).set({ alertedAt: now.toISOString() }).where(hasKey(key))
}

export async function deleteBudget(transaction: Transaction, key: BudgetKey): Promise<void> {
  await transaction.delete(budgets).where(hasKey(key))
}
