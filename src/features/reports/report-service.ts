import type { Reader } from '@/db/database'
import { type CategoryTotal, listCategoryTotals } from '@/features/entries/category-totals'
import { type MonthTotals, type Totals, ZERO_TOTALS } from '@/features/entries/totals'
import { listMonthTotals } from '@/features/entries/totals-store'
import { getMonthRange, listMonthsEndingAt, type Month } from '@/lib/months'

const TREND_MONTH_COUNT = 6

export interface MonthReport {
  month: Month
  totals: Totals
  previousTotals: Totals
  /** The selected month and the five before it, oldest first. */
  trend: MonthTotals[]
  categoryTotals: CategoryTotal[]
}

export async function getMonthReport(
  reader: Reader,
  bookId: string,
  month: Month,
): Promise<MonthReport> {
  const trend = await listMonthTotals(reader, bookId, listMonthsEndingAt(month, TREND_MONTH_COUNT))
  return {
    month,
    totals: trend.at(-1) ?? ZERO_TOTALS,
    previousTotals: trend.at(-2) ?? ZERO_TOTALS,
    trend,
    categoryTotals: await listCategoryTotals(reader, { bookId, range: getMonthRange(month) }),
  }
}
