import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'
import { isExists } from 'date-fns/isExists'

/** A calendar day as `YYYY-MM-DD`. It has no time zone, so travel never moves a record. */
export type LocalDate = string

/** Both ends are inclusive. */
export interface DateRange {
  startDate: LocalDate
  endDate: LocalDate
}

export const MIN_DATE: LocalDate = '1970-01-01'
export const MAX_DATE: LocalDate = '2099-12-31'

/** Returns the day that `instant` falls on in the phone's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' })
}

/** Returns noon of `date` in the phone's time zone; no daylight-saving change skips noon. */
export function toLocalNoon(date: LocalDate): Date {
  return new Date(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8)), 12)
}

/** True for a real calendar day from `MIN_DATE` to `MAX_DATE`. */
export function isSupportedDate(text: string): boolean {
  const [, year, month, day] = /^(\d{4})-(\d{2})-(\d{2})$/.exec(text) ?? []
  return (
    text >= MIN_DATE && text <= MAX_DATE && isExists(Number(year), Number(month) - 1, Number(day))
  )
}

export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(toLocalNoon(date), dayCount))
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(toLocalNoon(endDate), toLocalNoon(startDate))
}
