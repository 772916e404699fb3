import type { Reader } from '@/db/database'
import type { Book } from '@/db/schema'
import { sumEntries } from '@/features/entries/totals-store'
import { listNumberedInvoiceIds } from '@/features/invoices/invoice-list-store'
import type { ErrorCode } from '@/lib/app-error'
import type { DateRange } from '@/lib/dates'
import type { Language } from '@/lib/language'

export type ExportKind =
  'entriesPdf' | 'entriesCsv' | 'invoiceRegister' | 'summaryPdf' | 'summaryCsv'

/** A longer PDF can exhaust a phone's memory while it is rendered. */
export const MAX_PDF_ENTRY_COUNT = 5000

export interface ExportRequest {
  kind: ExportKind
  books: Book[]
  /** Null exports all dates. */
  range: DateRange | null
  /** The language of default category names. Headings are always in English. */
  language: Language
}

/** Receives a CSV file's rows in batches, so that the whole file is never in memory. */
export type WriteRows = (rows: string[][]) => Promise<void>

/** Counts the invoices of a register, or the entries behind any other kind. */
export async function countExportRecords(
  reader: Reader,
  { kind, books, range }: ExportRequest,
): Promise<number> {
  let recordCount = 0
  for (const { id: bookId } of books) {
    recordCount +=
      kind === 'invoiceRegister'
        ? (await listNumberedInvoiceIds(reader, bookId, range)).length
        : (await sumEntries(reader, { bookId, range })).entryCount
  }
  return recordCount
}

/** Returns the reason why no file can be made, or null. */
export function findExportProblem(kind: ExportKind, recordCount: number): ErrorCode | null {
  if (recordCount === 0) return kind === 'invoiceRegister' ? 'exportNoInvoices' : 'exportNoEntries'
  return kind === 'entriesPdf' && recordCount > MAX_PDF_ENTRY_COUNT ? 'pdfTooLong' : null
}
