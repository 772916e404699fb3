import { strFromU8, unzipSync, type Unzipped, zipSync } from 'fflate'
import readXlsxFile from 'read-excel-file/universal'

import { AppError } from '@/lib/app-error'

import { findHeader, type Table } from './header'
import { checkCellCount, checkRowCount, HEADER_SEARCH_ROW_COUNT } from './import-limits'

const MAX_INFLATED_BYTE_COUNT = 100 * 1024 * 1024

// Excel keeps 15 significant digits; any further ones are binary rounding noise.
const SPREADSHEET_PRECISION = 15

/** Checks each declared size before inflating it, so a small archive cannot exhaust memory. */
function inflateXmlFiles(bytes: Uint8Array): Unzipped {
  let inflatedByteCount = 0
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (!/\.(xml|rels)$/.test(name)) return false
      inflatedByteCount += originalSize
      if (inflatedByteCount > MAX_INFLATED_BYTE_COUNT) {
        throw new AppError(
          'importWorkbookTooLarge',
          `inflatedByteCount must be at most ${MAX_INFLATED_BYTE_COUNT}, received ${inflatedByteCount}`,
        )
      }
      return true
    },
  })
}

/** The reader fills a whole rectangle up to the furthest cell, however few cells a sheet holds. */
function checkSheetExtent(sheet: Uint8Array): void {
  // Cell references are ASCII, and Latin-1 is much faster to decode than UTF-8.
  const sheetXml = strFromU8(sheet, true)
  let rowCount = 0
  let columnCount = 0
  for (const [, letters = '', digits] of sheetXml.matchAll(/\sr=["']([A-Z]*)(\d+)["']/g)) {
    const columnNumber = [...letters].reduce(
      (number, letter) => number * 26 + parseInt(letter, 36) - 9,
      0,
    )
    rowCount = Math.max(rowCount, Number(digits))
    columnCount = Math.max(columnCount, columnNumber)
  }
  checkRowCount(rowCount - HEADER_SEARCH_ROW_COUNT)
  checkCellCount(rowCount * columnCount)
}

function formatCell(value: unknown): string {
  // The reader returns a date cell as that day and time in UTC.
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? ''
  if (typeof value === 'number') return String(Number(value.toPrecision(SPREADSHEET_PRECISION)))
  return String(value ?? '')
}

/** Reads the first sheet of an .xlsx workbook that has a header. */
export async function readWorkbookTable(bytes: Uint8Array): Promise<Table | undefined> {
  const files = inflateXmlFiles(bytes)
  for (const [name, content] of Object.entries(files)) {
    if (name.includes('sheet')) checkSheetExtent(content)
  }
  // The reader inflates large entries in a Worker, which the phone lacks, so it gets a stored archive.
  for (const sheet of await readXlsxFile(zipSync(files, { level: 0 }))) {
    const rows = sheet.data.map((row) => row.map(formatCell))
    const header = findHeader(rows)
    if (header) return { header, rows }
  }
  return undefined
}
