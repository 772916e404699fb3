import type { Reader } from '@/db/database'
import type { Category } from '@/db/schema'
import { listCategories } from '@/features/categories/category-store'

import type { EntrySelection } from './entry-selection'
import { sumEntriesByCategory } from './totals-store'

export interface CategoryTotal {
  category: Category
  amountMinor: number
}

/** Lists the categories that have entries in `selection`, the largest amount first. */
export async function listCategoryTotals(
  reader: Reader,
  selection: EntrySelection,
): Promise<CategoryTotal[]> {
  const amountsByCategoryId = await sumEntriesByCategory(reader, selection)
  return (await listCategories(reader, selection.bookId))
    .map((category) => ({ category, amountMinor: amountsByCategoryId.get(category.id) ?? 0 }))
    .filter((total) => total.amountMinor > 0)
    .sort((left, right) => right.amountMinor - left.amountMinor)
}
