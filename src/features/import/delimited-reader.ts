import Papa from 'papaparse'

import { AppError } from '@/lib/app-error'
import type { ReportProgress } from '@/lib/progress'

import { findHeader, type Table } from './header'
import { checkCellCount, checkRowCount, HEADER_SEARCH_ROW_COUNT } from './import-limits'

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

/** Sizes a file without splitting it, so that one past a limit is refused in constant memory. */
function countOccurrences(text: string, character: string): number {
  let count = 0
  for (
    let index = text.indexOf(character);
    index !== -1;
    index = text.indexOf(character, index + 1)
  )
    count += 1
  return count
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
  checkRowCount(countOccurrences(text, newline) - HEADER_SEARCH_ROW_COUNT)

  for (const delimiter of DELIMITERS) {
    const { data: firstRows } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      newline,
      preview: HEADER_SEARCH_ROW_COUNT,
    })
    const header = findHeader(firstRows)
    if (!header) continue
    checkCellCount(countOccurrences(text, delimiter))
    return { header, rows: await parseRows(text, { delimiter, newline }, reportProgress) }
  }
  return undefined
}
