import { eq, getTableColumns, sql } from 'drizzle-orm'

import { prepareColumnarQuery } from '@/db/columnar-query'
import type { Reader, Transaction } from '@/db/database'
import { sumIntegers } from '@/db/expressions'
import { prepareQuery } from '@/db/prepared-query'
import { budgets, categories, type Category, monthlyTotals } from '@/db/schema'
import type { Language } from '@/lib/language'

import { getCategoryName } from './category-name'

const fromBookCategories = sql`from ${categories}
  where ${eq(categories.bookId, sql.placeholder('bookId'))}
  order by rowid`

const selectCategories = prepareColumnarQuery(getTableColumns(categories), fromBookCategories)

const selectCategoryNames = prepareColumnarQuery(
  { id: categories.id, name: categories.name, defaultKey: categories.defaultKey },
  fromBookCategories,
)

const selectEntryCounts = prepareQuery((reader) =>
  reader
    .select({
      categoryId: monthlyTotals.categoryId,
      entryCount: sumIntegers(monthlyTotals.entryCount),
    })
    .from(monthlyTotals)
    .where(eq(monthlyTotals.bookId, sql.placeholder('bookId')))
    .groupBy(monthlyTotals.categoryId),
)

export function listCategories(reader: Reader, bookId: string): Promise<Category[]> {
  return selectCategories(reader, { bookId })
}

/** Maps each category id of a book to its name in `language`. */
export async function getCategoryNames(
  reader: Reader,
  bookId: string,
  language: Language,
): Promise<Map<string, string>> {
  const rows = await selectCategoryNames(reader, { bookId })
  return new Map(rows.map((row) => [row.id, getCategoryName(row, language)]))
}

/** Categories without entries are absent from the map. */
export async function countEntriesByCategory(
  reader: Reader,
  bookId: string,
): Promise<Map<string, number>> {
  const rows = await selectEntryCounts(reader, { bookId })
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
