import { and, between, type SQL, sql } from 'drizzle-orm'

import type { Reader } from '@/db/database'
import { isInJsonArray, sumIntegers } from '@/db/expressions'
import { prepareQuery, type RunQuery } from '@/db/prepared-query'
import { entries, monthlyTotals } from '@/db/schema'
import type { LocalDate } from '@/lib/dates'
import { isWholeMonthRange, type Month } from '@/lib/months'

import {
  type AmountTable,
  bindSelection,
  type EntrySelection,
  matchesFilter,
  matchesFilterAndSearch,
} from './entry-selection'
import { type MonthTotals, type Totals, ZERO_TOTALS } from './totals'

const { placeholder } = sql

interface SumQueries {
  sumAll: RunQuery<Totals>
  sumByCategory: RunQuery<{ categoryId: string; amountMinor: number }>
}

const matchesEntries = and(
  matchesFilterAndSearch,
  between(entries.date, placeholder('startDate'), placeholder('endDate')),
)
const matchesMonths = and(
  matchesFilter(monthlyTotals),
  sql`${monthlyTotals.month} between substr(${placeholder('startDate')}, 1, 7) and ${placeholder('endDate')}`,
)

function selectTotals(table: AmountTable): Record<keyof Totals, SQL<number>> {
  return {
    incomeMinor: sumIntegers(table.amountMinor, sql`${table.type} = 'income'`),
    expenseMinor: sumIntegers(table.amountMinor, sql`${table.type} = 'expense'`),
    entryCount: sumIntegers('entryCount' in table ? table.entryCount : sql`1`),
  }
}

function prepareSumQueries(table: AmountTable, condition: SQL | undefined): SumQueries {
  return {
    sumAll: prepareQuery((reader) =>
      reader.select(selectTotals(table)).from(table).where(condition),
    ),
    sumByCategory: prepareQuery((reader) =>
      reader
        .select({ categoryId: table.categoryId, amountMinor: sumIntegers(table.amountMinor) })
        .from(table)
        .where(condition)
        .groupBy(table.categoryId),
    ),
  }
}

const ENTRY_SUMS = prepareSumQueries(entries, matchesEntries)
const MONTH_SUMS = prepareSumQueries(monthlyTotals, matchesMonths)

/** Sums read `monthly_totals` when that can answer, and otherwise the entries' covering index. */
function chooseSumQueries({ search, range }: EntrySelection): SumQueries {
  return search || (range && !isWholeMonthRange(range)) ? ENTRY_SUMS : MONTH_SUMS
}

export async function sumEntries(reader: Reader, selection: EntrySelection): Promise<Totals> {
  const [totals = ZERO_TOTALS] = await chooseSumQueries(selection).sumAll(
    reader,
    bindSelection(selection),
  )
  return totals
}

/** Maps each category id to its sum. */
export async function sumEntriesByCategory(
  reader: Reader,
  selection: EntrySelection,
): Promise<Map<string, number>> {
  const rows = await chooseSumQueries(selection).sumByCategory(reader, bindSelection(selection))
  return new Map(rows.map((row) => [row.categoryId, row.amountMinor]))
}

const selectDayTotals = prepareQuery((reader) =>
  reader
    .select({ date: entries.date, ...selectTotals(entries) })
    .from(entries)
    .where(and(matchesFilterAndSearch, isInJsonArray(entries.date, 'dates')))
    .groupBy(entries.date),
)

/** Sums the selection's entries on each of `dates`. */
export async function sumEntriesByDay(
  reader: Reader,
  selection: EntrySelection,
  dates: Set<LocalDate>,
): Promise<Map<LocalDate, Totals>> {
  const rows = await selectDayTotals(reader, {
    ...bindSelection(selection),
    dates: JSON.stringify([...dates]),
  })
  return new Map(rows.map(({ date, ...totals }) => [date, totals]))
}

const selectMonthTotals = prepareQuery((reader) =>
  reader
    .select({ month: monthlyTotals.month, ...selectTotals(monthlyTotals) })
    .from(monthlyTotals)
    .where(matchesMonths)
    .groupBy(monthlyTotals.month),
)

/** Returns one item for each of the consecutive `months`, with zeros for a month without entries. */
export async function listMonthTotals(
  reader: Reader,
  bookId: string,
  months: Month[],
): Promise<MonthTotals[]> {
  const range = { startDate: `${months.at(0)}-01`, endDate: `${months.at(-1)}-01` }
  const rows = await selectMonthTotals(reader, bindSelection({ bookId, range }))
  return months.map((month) => rows.find((row) => row.month === month) ?? { month, ...ZERO_TOTALS })
}
