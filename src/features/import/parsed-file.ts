import type { EntryValues } from '@/features/entries/entry-store'
import type { DateRange } from '@/lib/dates'
import type { ReportProgress } from '@/lib/progress'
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

export interface ImportInput {
  bookId: string
  entries: ParsedEntry[]
  reportProgress: ReportProgress
}

/** The range from the earliest date of `entries` to the latest, or null when there are none. */
export function getDateRange(entries: Pick<ParsedEntry, 'date'>[]): DateRange | null {
  const dates = [...new Set(entries.map((entry) => entry.date))].sort()
  const [startDate, endDate] = [dates.at(0), dates.at(-1)]
  return startDate && endDate ? { startDate, endDate } : null
}
