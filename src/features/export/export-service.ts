import type { Database } from '@/db/database'
import { AppError } from '@/lib/app-error'
import { BYTE_ORDER_MARK, formatCsvRows } from '@/lib/csv'
import type { ReportProgress } from '@/lib/progress'
import { createOutputFile, createPdfFile, type OutputFile } from '@/platform/documents'
import type { Platform } from '@/platform/platform'

import { writeEntryCsv } from './entry-csv'
import {
  countExportRecords,
  type ExportKind,
  type ExportRequest,
  findExportProblem,
} from './export-request'
import { writeInvoiceRegister } from './invoice-register-csv'
import { renderReportPaper } from './report-paper'
import { writeSummaryCsv } from './summary-csv'

const CSV_WRITERS = {
  entriesCsv: writeEntryCsv,
  invoiceRegister: writeInvoiceRegister,
  summaryCsv: writeSummaryCsv,
}

const FILE_SUBJECTS: Record<ExportKind, string> = {
  entriesPdf: 'entries',
  entriesCsv: 'entries',
  invoiceRegister: 'invoices',
  summaryPdf: 'summary',
  summaryCsv: 'summary',
}

function getBaseName({ kind, books, range }: ExportRequest): string {
  const owner = books.length === 1 ? books[0]?.name : 'Rokad'
  return `${owner} ${FILE_SUBJECTS[kind]} ${range ? `${range.startDate} to ${range.endDate}` : 'all dates'}`
}

/** Builds the requested file. It takes `read`, so that the database is free while a PDF renders. */
export async function createExportFile(
  read: Database['read'],
  platform: Pick<Platform, 'files' | 'printer'>,
  request: ExportRequest,
  reportProgress: ReportProgress,
): Promise<OutputFile> {
  const { kind } = request
  const recordCount = await read((reader) => countExportRecords(reader, request))
  const problem = findExportProblem(kind, recordCount)
  if (problem) throw new AppError(problem, `Cannot export ${recordCount} records as ${kind}`)

  if (kind === 'entriesPdf' || kind === 'summaryPdf') {
    const html = await read((reader) => renderReportPaper(reader, request))
    await reportProgress(0.5)
    const file = await createPdfFile(platform, getBaseName(request), html)
    await reportProgress(1)
    return file
  }

  return createOutputFile(platform, getBaseName(request), 'csv', async (uri) => {
    let writtenRowCount = 0
    function writeRows(rows: string[][]): Promise<void> {
      platform.files.appendText(uri, formatCsvRows(rows))
      writtenRowCount += rows.length
      return reportProgress(Math.min(1, writtenRowCount / recordCount))
    }
    platform.files.appendText(uri, BYTE_ORDER_MARK)
    await read((reader) => CSV_WRITERS[kind](reader, request, writeRows))
  })
}
