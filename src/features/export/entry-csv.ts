import type { Reader } from '@/db/database'
import { getCategoryNames } from '@/features/categories/category-store'
import { createEntryTupleReader } from '@/features/entries/entry-list-store'
import { escapeCsvText } from '@/lib/csv'
import { getMinorUnitDigits } from '@/lib/currency'
import { formatPlainAmount } from '@/lib/money'

import type { ExportRequest, WriteRows } from './export-request'

const ENTRY_HEADER = ['date', 'type', 'category', 'tags', 'note', 'amount']
const BOOK_HEADER = ['book', 'currency']

const exportedEntries = createEntryTupleReader([
  'type',
  'categoryId',
  'tags',
  'note',
  'amountMinor',
])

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
    const categoryCells = new Map([...categoryNames].map(([id, name]) => [id, escapeCsvText(name)]))
    const minorUnitDigits = getMinorUnitDigits(book.currency)
    const bookCells = hasBookColumns ? [escapeCsvText(book.name), book.currency] : []
    await exportedEntries.forEachBatch(reader, { bookId: book.id, range }, (tuples) =>
      writeRows(
        tuples.map(([date, , type, categoryId, tags, note, amountMinor]) => [
          date,
          type,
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
