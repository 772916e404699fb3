import type { Reader, Transaction } from '@/db/database'
import type { Category, EntryType } from '@/db/schema'
import { type AlertingResult, claimBudgetAlerts } from '@/features/budgets/budget-service'
import { listCategoryNameKeys } from '@/features/categories/category-name'
import { insertCategories, listCategories } from '@/features/categories/category-store'
import { createEntryTupleReader } from '@/features/entries/entry-list-store'
import { sumEntries } from '@/features/entries/totals-store'
import { type EntryValues, insertEntries } from '@/features/entries/entry-store'
import { AppError, withErrorCode } from '@/lib/app-error'
import { groupBy } from '@/lib/collections'
import type { DateRange } from '@/lib/dates'
import { createId } from '@/lib/id'
import { processInBatches, type ReportProgress, scaleProgress } from '@/lib/progress'
import { normalizeText } from '@/lib/text'
import { getAccentByIndex } from '@/lib/theme'
import categoryStrings from '@/locales/en/categories.json'

import { hashImportedRow } from './import-hash'
import type { ParsedEntry } from './parsed-file'

const MAX_NEW_CATEGORY_COUNT = 200

const FALLBACK_CATEGORY_NAMES: Record<EntryType, string> = {
  expense: categoryStrings.defaults.otherExpense,
  income: categoryStrings.defaults.otherIncome,
}

const storedEntries = createEntryTupleReader([
  'type',
  'amountMinor',
  'note',
  'categoryId',
  'importHash',
])

export interface ImportInput {
  bookId: string
  entries: ParsedEntry[]
  reportProgress: ReportProgress
}

export interface ImportPlan {
  newEntries: (EntryValues & { importHash: number })[]
  newCategories: Category[]
  /** The number of the file's entries that the book already has. */
  duplicateCount: number
}

type HashedEntry = ParsedEntry & { importHash: number }

export function getDateRange(entries: Pick<ParsedEntry, 'date'>[]): DateRange | null {
  const dates = [...new Set(entries.map((entry) => entry.date))].sort()
  const [startDate, endDate] = [dates.at(0), dates.at(-1)]
  return startDate && endDate ? { startDate, endDate } : null
}

/**
 * Each stored entry cancels at most one row of the file, matched by the values that it was
 * imported with or by those that it has now. Identical rows in one file are therefore all kept.
 */
async function removeDuplicates(
  reader: Reader,
  { bookId, entries, reportProgress }: ImportInput,
  categories: Category[],
): Promise<HashedEntry[]> {
  const hashedEntries = entries.map((entry) => {
    const category = entry.category || FALLBACK_CATEGORY_NAMES[entry.type]
    return { ...entry, category, importHash: hashImportedRow(entry, normalizeText(category)) }
  })
  const unmatchedByHash = groupBy(hashedEntries, (entry): number | null => entry.importHash)
  const nameKeysById = new Map(
    categories.map((category) => [category.id, listCategoryNameKeys(category)]),
  )
  const duplicates = new Set<HashedEntry | undefined>()

  await storedEntries.forEachBatch(reader, { bookId, range: getDateRange(entries) }, (tuples) => {
    for (const [date, , type, amountMinor, note, categoryId, importHash] of tuples) {
      const currentHashes = (nameKeysById.get(categoryId) ?? []).map((nameKey) =>
        hashImportedRow({ date, type, amountMinor, note }, nameKey),
      )
      const matches = [importHash, ...currentHashes]
        .map((hash) => unmatchedByHash.get(hash))
        .find((group) => group?.length)
      duplicates.add(matches?.pop())
    }
    return reportProgress(Math.min(1, duplicates.size / entries.length))
  })
  return hashedEntries.filter((entry) => !duplicates.has(entry))
}

/** Works out what an import would write, and writes nothing. */
export async function planImport(reader: Reader, input: ImportInput): Promise<ImportPlan> {
  const categories = await listCategories(reader, input.bookId)
  const categoryIds = new Map(
    categories.flatMap((category) =>
      listCategoryNameKeys(category).map(
        (nameKey) => [category.kind + nameKey, category.id] as const,
      ),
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
