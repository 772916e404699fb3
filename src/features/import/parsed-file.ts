import type { EntryValues } from '@/features/entries/entry-store'
import type importStrings from '@/locales/en/import.json'

export type SkipReason = keyof typeof importStrings.skipReasons

export interface ParsedEntry extends Omit<EntryValues, 'categoryId'> {
  /** The category's name, or an empty string when the file gives none. */
  category: string
}

export interface SkippedRow {
  /** 1-based, as a spreadsheet shows it. */
  rowNumber: number
  reason: SkipReason
  /** The start of the row's text. */
  excerpt: string
}

export interface ParsedFile {
  entries: ParsedEntry[]
  skippedRows: SkippedRow[]
}
