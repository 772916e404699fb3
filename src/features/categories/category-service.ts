import type { Reader, Transaction } from '@/db/database'
import type { Category } from '@/db/schema'
import { AppError } from '@/lib/app-error'
import { createId } from '@/lib/id'
import { LANGUAGES } from '@/lib/language'
import { normalizeText } from '@/lib/text'

import type { CategoryDraft } from './category-form'
import { getCategoryName, listCategoryNameKeys } from './category-name'
import {
  countEntriesByCategory,
  deleteCategory,
  hasBudgets,
  insertCategories,
  listCategories,
  updateCategory,
} from './category-store'

export interface RankedCategory extends Category {
  entryCount: number
}

/** Lists a book's categories, the most used first. */
export async function listRankedCategories(
  reader: Reader,
  bookId: string,
): Promise<RankedCategory[]> {
  const entryCounts = await countEntriesByCategory(reader, bookId)
  return (await listCategories(reader, bookId))
    .map((category) => ({ ...category, entryCount: entryCounts.get(category.id) ?? 0 }))
    .sort((left, right) => right.entryCount - left.entryCount)
}

async function requireUnusedName(
  reader: Reader,
  { id, bookId, kind, name }: Category,
): Promise<void> {
  const conflictingCategory = (await listCategories(reader, bookId)).find(
    (other) =>
      other.id !== id &&
      other.kind === kind &&
      listCategoryNameKeys(other).includes(normalizeText(name)),
  )
  if (!conflictingCategory) return
  throw new AppError(
    conflictingCategory.archived ? 'categoryNameArchived' : 'categoryNameTaken',
    `Category ${conflictingCategory.id} has the name given for category ${id}`,
  )
}

export async function createCategory(
  transaction: Transaction,
  input: CategoryDraft & Pick<Category, 'bookId' | 'kind'>,
): Promise<string> {
  const category = { ...input, id: createId(), defaultKey: null, archived: false }
  await requireUnusedName(transaction, category)
  await insertCategories(transaction, [category])
  return category.id
}

export async function editCategory(
  transaction: Transaction,
  { category, draft }: { category: Category; draft: CategoryDraft },
): Promise<void> {
  const isRenamed = LANGUAGES.every(
    (language) => getCategoryName(category, language) !== draft.name,
  )
  if (isRenamed) await requireUnusedName(transaction, { ...category, ...draft })
  await updateCategory(transaction, {
    id: category.id,
    icon: draft.icon,
    color: draft.color,
    ...(isRenamed && { name: draft.name, defaultKey: null }),
  })
}

/** Deletes an unused category. One that entries or budgets refer to is archived instead. */
export async function removeCategory(
  transaction: Transaction,
  { id, bookId }: Category,
): Promise<'archived' | 'deleted'> {
  const hasEntries = (await countEntriesByCategory(transaction, bookId)).has(id)
  if (hasEntries || (await hasBudgets(transaction, id))) {
    await updateCategory(transaction, { id, archived: true })
    return 'archived'
  }
  await deleteCategory(transaction, id)
  return 'deleted'
}
