import type { UseQueryResult } from '@tanstack/react-query'

import type { Option } from '@/components/sheets/option-sheet'
import { useLanguage } from '@/components/theme/appearance'
import type { Category } from '@/db/schema'
import { useDatabaseQuery } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'

import { getCategoryName } from './category-name'
import { listRankedCategories, type RankedCategory } from './category-service'
import { CategoryIcon } from './components/category-icon'

/** The active book's categories, archived ones included, the most used first. */
export function useCategories(): UseQueryResult<RankedCategory[]> {
  const { id: bookId } = useActiveBook()
  return useDatabaseQuery(['categories', bookId], (reader) => listRankedCategories(reader, bookId))
}

export function useCategoryName(): (category: Category) => string {
  const language = useLanguage()
  return (category) => getCategoryName(category, language)
}

export function useCategoryOptions(categories: Category[]): Option<string>[] {
  const getName = useCategoryName()
  return categories.map((category) => ({
    value: category.id,
    label: getName(category),
    leading: <CategoryIcon category={category} />,
  }))
}
