import type { Reader } from '@/db/database'
import { entries as entryTable, type EntryType } from '@/db/schema'
import { createEntryReader } from '@/features/entries/entry-list-store'
import { groupBy } from '@/lib/collections'
import { normalizeText } from '@/lib/text'
import categoryStrings from '@/locales/en/categories.json'

import { hashImportedRow } from './import-hash'
import { getDateRange, type ImportInput, type ParsedEntry } from './parsed-file'

const FALLBACK_CATEGORY_NAMES: Record<EntryType, string> = {
  expense: categoryStrings.defaults.otherExpense,
  income: categoryStrings.defaults.otherIncome,
}

const storedEntries = createEntryReader({
  type: entryTable.type,
  amountMinor: entryTable.amountMinor,
  note: entryTable.note,
  categoryId: entryTable.categoryId,
  importHash: entryTable.importHash,
})

type HashedEntry = ParsedEntry & { importHash: number }

function toHashedEntry(entry: ParsedEntry): HashedEntry {
  const category = entry.category || FALLBACK_CATEGORY_NAMES[entry.type]
  return { ...entry, category, importHash: hashImportedRow(entry, normalizeText(category)) }
}

/**
 * Each stored entry cancels at most one row of the file, matched by the values that it was
 * imported with or by those that it has now. Identical rows in one file are therefore all kept.
 */
export async function removeDuplicates(
  reader: Reader,
  { bookId, entries, reportProgress }: ImportInput,
  categories: { id: string; nameKeys: string[] }[],
): Promise<HashedEntry[]> {
  const range = getDateRange(entries)
  if (range === null) return []
  const hashedEntries = entries.map(toHashedEntry)
  const unmatchedByHash = groupBy(hashedEntries, (entry): number | null => entry.importHash)
  const nameKeysById = new Map(categories.map(({ id, nameKeys }) => [id, nameKeys]))
  const duplicates = new Set<HashedEntry>()

  await storedEntries.forEachBatch(reader, { bookId, range }, (batch) => {
    for (const storedEntry of batch) {
      const currentHashes = (nameKeysById.get(storedEntry.categoryId) ?? []).map((nameKey) =>
        hashImportedRow(storedEntry, nameKey),
      )
      const duplicate = [storedEntry.importHash, ...currentHashes]
        .map((hash) => unmatchedByHash.get(hash))
        .find((group) => group?.length)
        ?.pop()
      if (duplicate) duplicates.add(duplicate)
    }
    return reportProgress(duplicates.size / entries.length)
  })
  return hashedEntries.filter((entry) => !duplicates.has(entry))
}
