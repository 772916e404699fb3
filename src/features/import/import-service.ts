import type { Reader, Transaction } from '@/db/database'
import type { Category, EntryType } from '@/db/schema'
import { type AlertingResult, claimBudgetAlerts } from '@/features/budgets/budget-service'
import { listCategoryNameKeys } from '@/features/categories/category-name'
import { insertCategories, listCategories } from '@/features/categories/category-store'
import { sumEntries } from '@/features/entries/totals-store'
import { type EntryValues, insertEntries } from '@/features/entries/entry-store'
import { AppError, withErrorCode } from '@/lib/app-error'
import { createId } from '@/lib/id'
import { processInBatches, scaleProgress } from '@/lib/progress'
import { normalizeText } from '@/lib/text'
import { getAccentByIndex } from '@/lib/theme'

import { removeDuplicates } from './duplicate-filter'
import type { ImportInput } from './parsed-file'

const MAX_NEW_CATEGORY_COUNT = 200

export interface ImportPlan {
  newEntries: (EntryValues & { importHash: number })[]
  newCategories: Category[]
  /** The number of the file's entries that the book already has. */
  duplicateCount: number
}

/** Works out what an import would write, and writes nothing. */
export async function planImport(reader: Reader, input: ImportInput): Promise<ImportPlan> {
  const categories = (await listCategories(reader, input.bookId)).map((category) => ({
    ...category,
    nameKeys: listCategoryNameKeys(category),
  }))
  const categoryIds = new Map(
    categories.flatMap(({ id, kind, nameKeys }) =>
      nameKeys.map((nameKey) => [kind + nameKey, id] as const),
    ),
  )
  const newCategories: Category[] = []

  function resolveCategoryId(kind: EntryType, name: string): string {
    const key = kind + normalizeText(name)
    const existingId = categoryIds.get(key)
    if (existingId) return existingId
    if (newCategories.length === MAX_NEW_CATEGORY_COUNT) {
      throw new AppError(
        'importTooManyCategories',
        `The file adds more than ${MAX_NEW_CATEGORY_COUNT} categories`,
      )
    }
    const id = createId()
    newCategories.push({
      id,
      bookId: input.bookId,
      kind,
      name,
      defaultKey: null,
      icon: 'pricetag',
      color: getAccentByIndex(newCategories.length),
      archived: false,
    })
    categoryIds.set(key, id)
    return id
  }

  const newEntries = (await removeDuplicates(reader, input, categories)).map((entry) => ({
    ...entry,
    categoryId: resolveCategoryId(entry.type, entry.category),
  }))
  return { newEntries, newCategories, duplicateCount: input.entries.length - newEntries.length }
}

export async function importEntries(
  transaction: Transaction,
  input: ImportInput,
  now: Date,
): Promise<AlertingResult & { importedCount: number }> {
  const { bookId, reportProgress } = input
  const { newEntries, newCategories } = await planImport(transaction, {
    ...input,
    reportProgress: scaleProgress(reportProgress, 0, 0.2),
  })
  await insertCategories(transaction, newCategories)
  await processInBatches(newEntries, scaleProgress(reportProgress, 0.2, 1), (batch) =>
    insertEntries(
      transaction,
      bookId,
      batch.map((entry) => ({ ...entry, id: createId() })),
      now,
    ),
  )
  // Summing throws, and so rolls back, if the book's totals are no longer safe integers.
  await withErrorCode('importTotalTooLarge', sumEntries(transaction, { bookId }))
  return {
    importedCount: newEntries.length,
    budgetAlerts: await claimBudgetAlerts(transaction, bookId, newEntries, now),
  }
}
