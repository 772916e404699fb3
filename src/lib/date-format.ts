import { format } from 'date-fns/format'
import { enUS } from 'date-fns/locale/en-US'
import { hi } from 'date-fns/locale/hi'

import { type DateRange, type LocalDate, toLocalNoon } from './dates'
import type { Language } from './language'
import { getMonth, isWholeMonthRange, type Month } from './months'

const DATE_LOCALES = { en: enUS, hi }

const DATE_PATTERNS = {
  dayMonth: 'd MMM',
  dayMonthYear: 'd MMM yyyy',
  weekdayDayMonth: 'EEE, d MMM',
  weekday: 'EEE',
  month: 'MMM',
  monthYear: 'MMM yyyy',
  fullMonthYear: 'MMMM yyyy',
}
type DateStyle = keyof typeof DATE_PATTERNS
type MonthStyle = Extract<DateStyle, 'month' | 'monthYear' | 'fullMonthYear'>

export function formatDate(
  date: LocalDate,
  language: Language,
  style: DateStyle = 'dayMonthYear',
): string {
  // Hindi readers do not use abbreviated month names, so only the chart axis style has them.
  const hasFullMonth = language === 'hi' && style !== 'month'
  const pattern = hasFullMonth ? DATE_PATTERNS[style].replace(/M+/, 'MMMM') : DATE_PATTERNS[style]
  return format(toLocalNoon(date), pattern, { locale: DATE_LOCALES[language] })
}

/** Formats with the year only when `date` is not in the year of `today`. */
export function formatShortDate(
  date: LocalDate,
  language: Language,
  today: LocalDate,
  style: DateStyle = 'dayMonth',
): string {
  return formatDate(date, language, date.slice(0, 4) === today.slice(0, 4) ? style : 'dayMonthYear')
}

export function formatMonth(
  month: Month,
  language: Language,
  style: MonthStyle = 'fullMonthYear',
): string {
  return formatDate(`${month}-01`, language, style)
}

/** Names a single day or a whole month as such, and any other range by its two ends. */
export function formatDateRange({ startDate, endDate }: DateRange, language: Language): string {
  if (startDate === endDate) return formatDate(startDate, language)
  if (getMonth(startDate) === getMonth(endDate) && isWholeMonthRange({ startDate, endDate })) {
    return formatMonth(getMonth(startDate), language)
  }
  return `${formatDate(startDate, language)} – ${formatDate(endDate, language)}`
}
