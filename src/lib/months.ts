import { addMonths } from 'date-fns/addMonths'
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth'

import { type DateRange, type LocalDate, toLocalDate, toLocalNoon } from './dates'

/** A calendar month as `YYYY-MM`. */
export type Month = string

export function getMonth(date: LocalDate): Month {
  return date.slice(0, 7)
}

export function shiftMonth(month: Month, monthCount: number): Month {
  return getMonth(toLocalDate(addMonths(toLocalNoon(`${month}-01`), monthCount)))
}

export function getMonthRange(month: Month): DateRange {
  const startDate = `${month}-01`
  return { startDate, endDate: toLocalDate(lastDayOfMonth(toLocalNoon(startDate))) }
}

/** True when `range` starts on the first day of a month and ends on the last day of one. */
export function isWholeMonthRange({ startDate, endDate }: DateRange): boolean {
  return startDate.endsWith('-01') && endDate === getMonthRange(getMonth(endDate)).endDate
}

/** Lists `monthCount` consecutive months, oldest first. */
export function listMonthsEndingAt(lastMonth: Month, monthCount: number): Month[] {
  return Array.from({ length: monthCount }, (_, index) =>
    shiftMonth(lastMonth, index + 1 - monthCount),
  )
}
