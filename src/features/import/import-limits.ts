import { AppError } from '@/lib/app-error'

const MAX_FILE_BYTE_COUNT = 25 * 1024 * 1024
const MAX_ROW_COUNT = 250_000
const MAX_CELL_COUNT = 5_000_000

/** The header must be among this many rows at the top of a file. */
export const HEADER_SEARCH_ROW_COUNT = 100

export function checkFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new AppError(
      'importTooLarge',
      `byteCount must be at most ${MAX_FILE_BYTE_COUNT}, received ${byteCount}`,
    )
  }
}

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new AppError(
      'importTooManyRows',
      `rowCount must be at most ${MAX_ROW_COUNT}, received ${rowCount}`,
    )
  }
}

export function checkCellCount(cellCount: number): void {
  if (cellCount > MAX_CELL_COUNT) {
    throw new AppError(
      'importTooManyCells',
      `cellCount must be at most ${MAX_CELL_COUNT}, received ${cellCount}`,
    )
  }
}
