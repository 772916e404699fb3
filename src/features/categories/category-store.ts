import { eq } from 'drizzle-orm'

import type { Reader, Transaction } from '@/db/database'
import { getRowId, sumIntegers } from '@/db/expressions'
import { budgets, categories, type Category, monthlyTotals } from '@/db/schema'

export function listCategories(reader: Reader, bookId: string): Promise<Category[]> {
  return reader
    .select()
    .from(categories)
    .where(eq(categories.bookId, bookId))
    .orderBy(getRowId(categories))
}

/** Categories without entries are absent from the map. */
export async function countEntriesByCategory(
  reader: Reader,
  bookId: string,
): Promise<Map<string, number>> {
  const rows = await reader
    .select({
      categoryId: monthlyTotals.categoryId,
      entryCount: sumIntegers(monthlyTotals.entryCount),
    })
    .from(monthlyTotals)
    .where(eq(monthlyTotals.bookId, bookId))
    .groupBy(monthlyTotals.categoryId)
  return new Map(rows.map((row) => [row.categoryId, row.entryCount]))
}

export async function hasBudgets(reader: Reader, categoryId: string): Promise<boolean> {
  const rows = await reader
    .select({ id: budgets.id })
    .from(budgets)
    .where(eq(budgets.categoryId, categoryId))
    .limit(1)
  return rows.length > 0
}

export async function insertCategories(
  transaction: Transaction,
  newCategories: Category[],
): Promise<void> {
  if (newCategories.length > 0) await transaction.insert(categories).values(newCategories)
}

export async function updateCategory(
  transaction: Transaction,
  { id, ...changes }: Partial<Category> & { id: string },
): Promise<void> {
  await transaction.update(categories).set(changes).where(eq(categories.id, id))
}

export async function deleteCategory(transaction: Transaction, categoryId: string): Promise<void> {
  await transaction.delete(categories).where(eq(categories.id, categoryId))
}
