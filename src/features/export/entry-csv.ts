import type { Reader } from '@/db/database'
import { entries } from '@/db/schema'
import { getCategoryName } from '@/features/categories/category-name'
import { listCategories } from '@/features/categories/category-store'
import { createEntryReader } from '@/features/entries/entry-list-store'
import { requireRecord } from '@/lib/app-error'
import { escapeCsvText } from '@/lib/csv'
import { getMinorUnitDigits } from '@/lib/currency'
import { formatPlainAmount } from '@/lib/money'

import type { ExportRequest, WriteRows } from './export-request'

const ENTRY_HEADER = ['date', 'type', 'category', 'tags', 'note', 'amount']
const BOOK_HEADER = ['book', 'currency']

// An entry has the type of its category, so the type is not read for each row.
const exportedEntries = createEntryReader({
  categoryId: entries.categoryId,
  tags: entries.tags,
  note: entries.note,
  amountMinor: entries.amountMinor,
})

/** Writes a header and one row for each entry, oldest first. Several books add two columns. */
export async function writeEntryCsv(
  reader: Reader,
  { books, range, language }: ExportRequest,
  writeRows: WriteRows,
): Promise<void> {
  const hasBookColumns = books.length > 1
  await writeRows([hasBookColumns ? [...ENTRY_HEADER, ...BOOK_HEADER] : ENTRY_HEADER])

  for (const book of books) {
    const categoryCellsById = new Map(
      (await listCategories(reader, book.id)).map((category) => [
        category.id,
        { type: category.kind, name: escapeCsvText(getCategoryName(category, language)) },
      ]),
    )
    const minorUnitDigits = getMinorUnitDigits(book.currency)
    const bookCells = hasBookColumns ? [escapeCsvText(book.name), book.currency] : []
    await exportedEntries.forEachBatch(reader, { bookId: book.id, range }, (batch) =>
      writeRows(
        batch.map(({ date, categoryId, tags, note, amountMinor }) => {
          const { type, name } = requireRecord(categoryCellsById.get(categoryId), categoryId)
          const amount = formatPlainAmount(amountMinor, minorUnitDigits)
          return [
            date,
            type,
            name,
            escapeCsvText(tags.join(';')),
            escapeCsvText(note),
            amount,
            ...bookCells,
          ]
        }),
      ),
    )
  }
}
