import type { Reader } from '@/db/database'
import { getCategoryNames } from '@/features/categories/category-store'
import { forEachEntryBatch } from '@/features/entries/entry-list-store'
import { escapeCsvText } from '@/lib/csv'
import { getMinorUnitDigits } from '@/lib/currency'
import { formatPlainAmount } from '@/lib/money'

import type { ExportRequest, WriteRows } from './export-request'

const ENTRY_HEADER = ['date', 'type', 'category', 'tags', 'note', 'amount']
const BOOK_HEADER = ['book', 'currency']

/** Writes a header and one row for each entry, oldest first. Several books add two columns. */
export async function writeEntryCsv(
  reader: Reader,
  { books, range, language }: ExportRequest,
  writeRows: WriteRows,
): Promise<void> {
  const hasBookColumns = books.length > 1
  await writeRows([hasBookColumns ? [...ENTRY_HEADER, ...BOOK_HEADER] : ENTRY_HEADER])

  for (const book of books) {
    const categoryNames = await getCategoryNames(reader, book.id, language)
    const minorUnitDigits = getMinorUnitDigits(book.currency)
    const bookCells = hasBookColumns ? [escapeCsvText(book.name), book.currency] : []
    await forEachEntryBatch(reader, { bookId: book.id, range }, (entries) =>
      writeRows(
        entries.map((entry) => [
          entry.date,
          entry.type,
          escapeCsvText(categoryNames.get(entry.categoryId) ?? ''),
          escapeCsvText(entry.tags.join(';')),
          escapeCsvText(entry.note),
          formatPlainAmount(entry.amountMinor, minorUnitDigits),
          ...bookCells,
        ]),
      ),
    )
  }
}
