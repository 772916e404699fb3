import type { Reader } from '@/db/database'
import { getCategoryName } from '@/features/categories/category-name'
import { listCategories } from '@/features/categories/category-store'
import { createEntryTupleReader } from '@/features/entries/entry-list-store'
import { escapeCsvText } from '@/lib/csv'
import { getMinorUnitDigits } from '@/lib/currency'
import { formatPlainAmount } from '@/lib/money'

import type { ExportRequest, WriteRows } from './export-request'

const ENTRY_HEADER = ['date', 'type', 'category', 'tags', 'note', 'amount']
const BOOK_HEADER = ['book', 'currency']

const exportedEntries = createEntryTupleReader(['categoryId', 'tags', 'note', 'amountMinor'])

/** Writes a header and one row for each entry, oldest first. Several books add two columns. */
export async function writeEntryCsv(
  reader: Reader,
  { books, range, language }: ExportRequest,
  writeRows: WriteRows,
): Promise<void> {
  const hasBookColumns = books.length > 1
  await writeRows([hasBookColumns ? [...ENTRY_HEADER, ...BOOK_HEADER] : ENTRY_HEADER])

  for (const book of books) {
    // A category has one type, so these two cells are built once for each category.
    const categoryCells = new Map(
      (await listCategories(reader, book.id)).map((category) => [
        category.id,
        `${category.kind},${escapeCsvText(getCategoryName(category, language))}`,
      ]),
    )
    const minorUnitDigits = getMinorUnitDigits(book.currency)
    const bookCells = hasBookColumns ? [escapeCsvText(book.name), book.currency] : []
    await exportedEntries.forEachBatch(reader, { bookId: book.id, range }, (tuples) =>
      writeRows(
        tuples.map(([date, , categoryId, tags, note, amountMinor]) => [
          date,
          categoryCells.get(categoryId) ?? '',
          escapeCsvText(tags.join(';')),
          escapeCsvText(note),
          formatPlainAmount(amountMinor, minorUnitDigits),
          ...bookCells,
        ]),
      ),
    )
  }
}
