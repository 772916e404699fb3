import type { Reader } from '@/db/database'
import { createPage, type Cursor, type Page, PAGE_SIZE } from '@/db/pagination'
import { getCategoryNames } from '@/features/categories/category-store'
import type { Language } from '@/lib/language'
import { normalizeText } from '@/lib/text'

import type { EntryFilter } from './entry-filter'
import type { Entry } from './entry-store'
import { listEntries } from './entry-list-store'
import type { EntrySelection } from './entry-selection'
import { type Totals, ZERO_TOTALS } from './totals'
import { sumEntriesByDay, sumEntries } from './totals-store'

export interface DayBookQuery {
  bookId: string
  filter: EntryFilter
  searchTerm: string
  /** The language in which default category names are searched. */
  language: Language
}

export interface DayBookEntry extends Entry {
  /** The entry's whole day under the same query, including entries on other pages. */
  dayTotals: Totals
}

async function resolveSelection(
  reader: Reader,
  { bookId, filter, searchTerm, language }: DayBookQuery,
): Promise<EntrySelection> {
  const term = normalizeText(searchTerm)
  if (term === '') return { bookId, ...filter }
  const categoryIds = [...(await getCategoryNames(reader, bookId, language))]
    .filter(([, name]) => normalizeText(name).includes(term))
    .map(([categoryId]) => categoryId)
  return { bookId, ...filter, search: { term, categoryIds } }
}

/** Lists one page of entries, the newest first. */
export async function listDayBookPage(
  reader: Reader,
  query: DayBookQuery,
  cursor: Cursor | null,
): Promise<Page<DayBookEntry>> {
  const selection = await resolveSelection(reader, query)
  const pageEntries = await listEntries(reader, selection, {
    direction: 'desc',
    cursor,
    limit: PAGE_SIZE,
  })
  const totalsByDate = await sumEntriesByDay(
    reader,
    selection,
    new Set(pageEntries.map((entry) => entry.date)),
  )
  const items = pageEntries.map((entry) => ({
    ...entry,
    dayTotals: totalsByDate.get(entry.date) ?? ZERO_TOTALS,
  }))
  return createPage(items, ({ date, sequence }) => ({ date, sequence }))
}

export async function sumDayBook(reader: Reader, query: DayBookQuery): Promise<Totals> {
  return sumEntries(reader, await resolveSelection(reader, query))
}
