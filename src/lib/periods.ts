import type { DateRange, LocalDate } from './dates'
import { getMonth, getMonthRange, shiftMonth } from './months'

export const PERIODS = [
  'thisMonth',
  'lastMonth',
  'thisYear',
  'thisFinancialYear',
  'lastFinancialYear',
] as const
export type Period = (typeof PERIODS)[number]

/** India's financial year runs from 1 April to 31 March. */
function getFinancialStartYear(date: LocalDate): number {
  const year = Number(date.slice(0, 4))
  return date >= `${year}-04-01` ? year : year - 1
}

function getFinancialYearRange(startYear: number): DateRange {
  return { startDate: `${startYear}-04-01`, endDate: `${startYear + 1}-03-31` }
}

/** Formats the financial year that contains `date`, such as `2026–27`. */
export function formatFinancialYear(date: LocalDate): string {
  const startYear = getFinancialStartYear(date)
  return `${startYear}–${String(startYear + 1).slice(2)}`
}

export function getPeriodRange(period: Period, today: LocalDate): DateRange {
  switch (period) {
    case 'thisMonth':
      return getMonthRange(getMonth(today))
    case 'lastMonth':
      return getMonthRange(shiftMonth(getMonth(today), -1))
    case 'thisYear':
      return { startDate: `${today.slice(0, 4)}-01-01`, endDate: `${today.slice(0, 4)}-12-31` }
    case 'thisFinancialYear':
      return getFinancialYearRange(getFinancialStartYear(today))
    case 'lastFinancialYear':
      return getFinancialYearRange(getFinancialStartYear(today) - 1)
  }
}
