import { type Book, MAX_CATEGORY_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/db/schema'
import { parseTags } from '@/features/entries/tags'
import { AppError, withErrorCode } from '@/lib/app-error'
import { unescapeCsvText } from '@/lib/csv'
import type { LocalDate } from '@/lib/dates'
import { getMaxAmountMinor } from '@/lib/money'
import {
  ignoreProgress,
  processInBatches,
  type ReportProgress,
  scaleProgress,
} from '@/lib/progress'
import { encodeHex, normalizeText, truncateText } from '@/lib/text'

import { parseCurrencyName } from './amount-cells'
import { createAmountReader, type RowAmount } from './amount-layouts'
import { parseDateColumn } from './date-cells'
import { readDelimitedTable } from './delimited-reader'
import { getCell, type Header, type Table } from './header'
import { checkFileSize, checkRowCount } from './import-limits'
import type { ParsedEntry, ParsedFile, SkipReason } from './parsed-file'

const SIGNATURES = { zip: '504b0304', binaryExcel: 'd0cf11e0', pdf: '25504446' }
const EXCERPT_LENGTH = 80

interface ParseOptions {
  /** Rows of another book or currency are skipped. By default, the first entry decides both. */
  book?: Pick<Book, 'name' | 'currency'>
  reportProgress?: ReportProgress
}

interface NumberedRow {
  rowNumber: number
  cells: string[]
}

async function readTable(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Table | undefined> {
  switch (encodeHex(bytes.subarray(0, 4))) {
    case SIGNATURES.binaryExcel:
      throw new AppError('importBinaryExcel', 'bytes is a binary or password-protected workbook')
    case SIGNATURES.pdf:
      throw new AppError('importPdf', 'bytes is a PDF document')
    case SIGNATURES.zip: {
      const { readWorkbookTable } = await import('./workbook-reader')
      return withErrorCode('importWorkbookUnreadable', readWorkbookTable(bytes))
    }
    default:
      return readDelimitedTable(bytes, reportProgress)
  }
}

/** The rows below the header, without those that are empty or only ruled. */
function listContentRows({ header, rows }: Table): NumberedRow[] {
  return rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(header.rowIndex + 1)
    .filter(({ cells }) => cells.some((cell) => /[^\s*=_-]/.test(cell)))
}

/** Returns a function that tells why a row does not belong in `book`, or null when it does. */
function createScopeCheck(
  header: Header,
  book: ParseOptions['book'],
): (cells: string[], amount: RowAmount) => SkipReason | null {
  let expectedBookKey = book && normalizeText(book.name)
  let expectedCurrency: string | undefined = book?.currency
  return (cells, amount) => {
    const bookKey = normalizeText(unescapeCsvText(getCell(cells, header, 'book')))
    if (bookKey !== '' && bookKey !== (expectedBookKey ??= bookKey)) return 'otherBook'
    const currencyText = getCell(cells, header, 'currency')
    const currency =
      amount.currency ?? parseCurrencyName(currencyText) ?? (currencyText || header.currency)
    return currency !== null && currency !== (expectedCurrency ??= currency)
      ? 'otherCurrency'
      : null
  }
}

function createEntry(
  cells: string[],
  header: Header,
  date: LocalDate,
  { type, amountMinor }: RowAmount,
): ParsedEntry {
  const note = header.columns.note.map((index) => cells[index]?.trim()).find(Boolean) ?? ''
  return {
    date,
    type,
    amountMinor,
    category: truncateText(
      unescapeCsvText(getCell(cells, header, 'category')),
      MAX_CATEGORY_NAME_LENGTH,
    ),
    tags: parseTags(unescapeCsvText(getCell(cells, header, 'tags'))),
    note: truncateText(unescapeCsvText(note), MAX_NOTE_LENGTH),
  }
}

/**
 * Reads entries from delimited text or an .xlsx workbook. Every row below the header that holds
 * any text becomes an entry or a skipped row. Rejects with an AppError for an unusable file.
 */
export async function parseEntryFile(
  bytes: Uint8Array,
  minorUnitDigits: number,
  { book, reportProgress = ignoreProgress }: ParseOptions = {},
): Promise<ParsedFile> {
  if (bytes.length === 0) throw new AppError('importEmpty', 'bytes must not be empty')
  checkFileSize(bytes.length)
  const table = await readTable(bytes, scaleProgress(reportProgress, 0, 0.3))
  if (!table) throw new AppError('importNoHeader', 'No row names a date and an amount column')
  const { header } = table
  const rows = listContentRows(table)
  checkRowCount(rows.length)

  const dates = parseDateColumn(rows.map(({ cells }) => getCell(cells, header, 'date')))
  const datedRows = rows
    .map(({ cells }) => cells)
    .filter((cells) => dates.has(getCell(cells, header, 'date')))
  const readAmount = await createAmountReader(
    datedRows,
    header,
    minorUnitDigits,
    scaleProgress(reportProgress, 0.3, 0.6),
  )
  const findScopeProblem = createScopeCheck(header, book)

  function parseRow(cells: string[]): ParsedEntry | SkipReason {
    const dateText = getCell(cells, header, 'date')
    const date = dates.get(dateText)
    if (!date) return /\d/.test(dateText) ? 'dateInvalid' : 'dateMissing'
    // An unquoted delimiter inside a cell shifts the amounts into the wrong columns.
    if (cells.slice(header.cellCount).some((cell) => cell.trim() !== '')) return 'extraCells'
    const amount = readAmount(cells)
    if (typeof amount === 'string') return amount
    if (amount.amountMinor > getMaxAmountMinor(minorUnitDigits)) return 'amountTooLarge'
    return findScopeProblem(cells, amount) ?? createEntry(cells, header, date, amount)
  }

  const parsedFile: ParsedFile = { entries: [], skippedRows: [] }
  await processInBatches(rows, scaleProgress(reportProgress, 0.6, 1), (batch) => {
    for (const { rowNumber, cells } of batch) {
      const result = parseRow(cells)
      if (typeof result !== 'string') {
        parsedFile.entries.push(result)
      } else {
        parsedFile.skippedRows.push({
          rowNumber,
          reason: result,
          excerpt: truncateText(cells.join(' ').replace(/\s+/g, ' ').trim(), EXCERPT_LENGTH),
        })
      }
    }
  })
  return parsedFile
}
