import Papa from 'papaparse'

import { AppError, withErrorCode } from '@/lib/app-error'
import { type ReportProgress, scaleProgress } from '@/lib/progress'

import { findHeader, type Table } from './header'
import { checkCellCount, checkRowCount, HEADER_SEARCH_ROW_COUNT } from './import-limits'

const DELIMITERS = [',', '\t', ';', '|']
const CHUNK_LENGTH = 256 * 1024

interface Dialect {
  delimiter: string
  newline: '\n' | '\r'
}

/** Decodes in chunks, because the phone's TextDecoder is written in JavaScript and would block. */
async function decodeText(bytes: Uint8Array, reportProgress: ReportProgress): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true })
  let text = ''
  for (let startIndex = 0; startIndex < bytes.length; startIndex += CHUNK_LENGTH) {
    await reportProgress(startIndex / bytes.length)
    text += decoder.decode(bytes.subarray(startIndex, startIndex + CHUNK_LENGTH), { stream: true })
  }
  return text + decoder.decode()
}

/** Sizes a file by an ASCII `character`, so that one past a limit is refused before it is split. */
function countOccurrences(bytes: Uint8Array, character: string): number {
  const byte = character.charCodeAt(0)
  let count = 0
  for (let index = bytes.indexOf(byte); index !== -1; index = bytes.indexOf(byte, index + 1)) {
    count += 1
  }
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
        if (hasMergedRows(result)) {
          return reject(new AppError('importUnclosedQuote', 'A quoted cell is not closed'))
        }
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
  // Splitting at LF also reads CRLF and a mix of the two, because cells are trimmed.
  const newline = bytes.includes('\n'.charCodeAt(0)) ? '\n' : '\r'
  checkRowCount(countOccurrences(bytes, newline) - HEADER_SEARCH_ROW_COUNT)
  const text = await withErrorCode(
    'importNotUtf8',
    decodeText(bytes, scaleProgress(reportProgress, 0, 0.5)),
  )

  for (const delimiter of DELIMITERS) {
    const { data: firstRows } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      newline,
      preview: HEADER_SEARCH_ROW_COUNT,
    })
    const header = findHeader(firstRows)
    if (!header) continue
    checkCellCount(countOccurrences(bytes, delimiter))
    return {
      header,
      rows: await parseRows(text, { delimiter, newline }, scaleProgress(reportProgress, 0.5, 1)),
    }
  }
  return undefined
}
