import type { Reader } from '@/db/database'
import { type CategoryTotal, listCategoryTotals } from '@/features/entries/category-totals'
import { getNetMinor } from '@/features/entries/totals'
import { sumEntries } from '@/features/entries/totals-store'
import { type DateRange, MIN_DATE, shiftDate } from '@/lib/dates'

export interface PeriodSummary {
  figures: { label: string; amountMinor: number }[]
  /** Income first, then expenses, each with the largest first. */
  categoryTotals: CategoryTotal[]
}

export async function getPeriodSummary(
  reader: Reader,
  bookId: string,
  range: DateRange | null,
): Promise<PeriodSummary> {
  const earlierRange = range && { startDate: MIN_DATE, endDate: shiftDate(range.startDate, -1) }
  const openingMinor = earlierRange
    ? getNetMinor(await sumEntries(reader, { bookId, range: earlierRange }))
    : 0
  const totals = await sumEntries(reader, { bookId, range })
  return {
    figures: [
      { label: 'Opening balance', amountMinor: openingMinor },
      { label: 'Money in', amountMinor: totals.incomeMinor },
      { label: 'Money out', amountMinor: totals.expenseMinor },
      { label: 'Closing balance', amountMinor: openingMinor + getNetMinor(totals) },
    ],
    categoryTotals: [
      ...(await listCategoryTotals(reader, { bookId, range, type: 'income' })),
      ...(await listCategoryTotals(reader, { bookId, range, type: 'expense' })),
    ],
  }
}
