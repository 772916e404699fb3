import type { Reader } from '@/db/database'
import { createPage, type Cursor, type Page, PAGE_SIZE } from '@/db/pagination'
import { getCategoryName } from '@/features/categories/category-name'
import { listCategories } from '@/features/categories/category-store'
import type { Language } from '@/lib/language'
import { normalizeText } from '@/lib/text'

import type { EntryFilter } from './entry-filter'
import { type EntrySelection, listDayTotals, listEntries, sumEntries } from './entry-list-store'
import type { Entry } from './entry-store'
import { type Totals, ZERO_TOTALS } from './totals-store'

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
  const categoryIds = (await listCategories(reader, bookId))
    .filter((category) => normalizeText(getCategoryName(category, language)).includes(term))
    .map((category) => category.id)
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
  const endDate = pageEntries.at(0)?.date
  const startDate = pageEntries.at(-1)?.date
  if (!startDate || !endDate) return { items: [], nextCursor: null }

  const days = await listDayTotals(reader, { ...selection, range: { startDate, endDate } })
  const totalsByDate = new Map(days.map(({ date, ...totals }) => [date, totals]))
  const items = pageEntries.map((entry) => ({
    ...entry,
    dayTotals: totalsByDate.get(entry.date) ?? ZERO_TOTALS,
  }))
  return createPage(items, ({ date, sequence }) => ({ date, sequence }))
}

export async function sumDayBook(reader: Reader, query: DayBookQuery): Promise<Totals> {
  return sumEntries(reader, await resolveSelection(reader, query))
}
