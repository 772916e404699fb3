import Papa from 'papaparse'

import { AppError } from '@/lib/app-error'
import type { ReportProgress } from '@/lib/progress'

import { findHeader, type Table } from './header'
import { checkRowMarkerCount, HEADER_SEARCH_ROW_COUNT } from './import-limits'

const DELIMITERS = [',', '\t', ';', '|']
const CHUNK_LENGTH = 256 * 1024

interface Dialect {
  delimiter: string
  newline: '\n' | '\r'
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes)
  } catch (cause) {
    throw new AppError('importNotUtf8', 'bytes is not valid UTF-8', { cause })
  }
}

/** An unclosed quote joins the following rows into one cell, where they would go unnoticed. */
function hasMergedRows({ data, errors }: Papa.ParseResult<string[]>): boolean {
  return errors.some(({ row = -1 }) => data[row]?.some((cell) => /[\r\n]/.test(cell.trim())))
}

function parseRows(
  text: string,
  dialect: Dialect,
  reportProgress: ReportProgress,
): Promise<string[][]> {
  const chunks: string[][][] = []
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      ...dialect,
      chunkSize: CHUNK_LENGTH,
      chunk(result: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause()
        if (hasMergedRows(result))
          return reject(new AppError('importUnclosedQuote', 'A quoted cell is not closed'))
        chunks.push(result.data)
        reportProgress(Math.min(1, (chunks.length * CHUNK_LENGTH) / text.length))
          .then(() => parser.resume())
          .catch(reject)
      },
      complete: () => resolve(chunks.flat()),
    })
  })
}

/** Reads delimited text. The delimiter is the first one under which a header is found. */
export async function readDelimitedTable(
  bytes: Uint8Array,
  reportProgress: ReportProgress,
): Promise<Table | undefined> {
  const text = decodeText(bytes)
  // Splitting at LF also reads CRLF and a mix of the two, because cells are trimmed.
  const newline = text.includes('\n') ? '\n' : '\r'
  checkRowMarkerCount(text, newline)

  for (const delimiter of DELIMITERS) {
    const { data: firstRows } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      newline,
      preview: HEADER_SEARCH_ROW_COUNT,
    })
    const header = findHeader(firstRows)
    if (header)
      return { header, rows: await parseRows(text, { delimiter, newline }, reportProgress) }
  }
  return undefined
}
