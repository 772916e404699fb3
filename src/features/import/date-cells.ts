import { isSupportedDate, type LocalDate, shiftDate } from '@/lib/dates'

type DateOrder = 'dayFirst' | 'monthFirst'

const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(' ')
const MAX_DATE_TEXT_LENGTH = 60
const TWO_DIGIT_YEAR_PIVOT = 70
const UNIX_EPOCH_SERIAL = 25_569

// A time of day with all that follows it, a leading weekday, and the suffix of an ordinal.
const TIME_PATTERN = /[\st]\d{1,2}:\d{2}.*$/
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)\b/

function splitDate(text: string): string[] {
  const dateText = text
    .slice(0, MAX_DATE_TEXT_LENGTH)
    .toLowerCase()
    .replace(TIME_PATTERN, '')
    .replace(WEEKDAY_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
  return dateText.match(/\d+|[a-z]+/g) ?? []
}

function findMonthNumber(name: string): number {
  return name.length < 3 ? 0 : MONTH_NAMES.findIndex((monthName) => monthName.startsWith(name)) + 1
}

function composeDate(year: string, month: string, day: string): LocalDate | null {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? '20' : '19'
  const monthDigits = String(findMonthNumber(month) || month)
  const date = `${year.length === 2 ? century + year : year}-${monthDigits.padStart(2, '0')}-${day.padStart(2, '0')}`
  return isSupportedDate(date) ? date : null
}

/** A spreadsheet shows a date as its day count once the cell has lost its date format. */
function parseSerialDate(text: string): LocalDate | null {
  if (!/^\d{5}(\.\d+)?$/.test(text)) return null
  const date = shiftDate('1970-01-01', parseInt(text, 10) - UNIX_EPOCH_SERIAL)
  return isSupportedDate(date) ? date : null
}

/** Parses a date in figures or with an English month name. `order` decides only what is ambiguous. */
function parseDateCell(text: string, order: DateOrder): LocalDate | null {
  const [first, second, third, ...otherParts] = splitDate(text)
  if (!first || !second || !third || otherParts.length > 0) return null
  if (/^\d{4}$/.test(first)) return composeDate(first, second, third)
  const isMonthFirst =
    findMonthNumber(first) > 0 || (order === 'monthFirst' && findMonthNumber(second) === 0)
  return isMonthFirst ? composeDate(third, first, second) : composeDate(third, second, first)
}

const DATE_PARSERS: ((text: string) => LocalDate | null)[] = [
  (text) => parseDateCell(text, 'dayFirst'),
  (text) => parseDateCell(text, 'monthFirst'),
  parseSerialDate,
]

/**
 * Parses every distinct text in one way for the whole file: day first, unless another way makes
 * more of the texts valid dates. Texts that are not dates are absent from the map.
 */
export function parseDateColumn(texts: string[]): Map<string, LocalDate> {
  const distinctTexts = new Set(texts)
  let bestDates = new Map<string, LocalDate>()
  for (const parseText of DATE_PARSERS) {
    if (bestDates.size === distinctTexts.size) break
    const dates = new Map<string, LocalDate>()
    for (const text of distinctTexts) {
      const date = parseText(text)
      if (date) dates.set(text, date)
    }
    if (dates.size > bestDates.size) bestDates = dates
  }
  return bestDates
}
