import { expect, it, vi } from 'vitest'

import { formatDate, formatDateRange } from './date-format'
import { isSupportedDate, toLocalDate, toLocalNoon } from './dates'
import { listMonthsEndingAt } from './months'
import { formatFinancialYear, getPeriodRange } from './periods'

it.each(['Pacific/Kiritimati', 'Asia/Kolkata', 'America/Sao_Paulo', 'Pacific/Pago_Pago'])(
  'keeps a date through the date picker in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone)
    expect(toLocalDate(toLocalNoon('2018-11-04'))).toBe('2018-11-04')
  },
)

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['0001-01-01', false],
  ['1970-01-01', true],
  ['2100-01-01', false],
  ['2027-1-5', false],
])('reports %s as supported: %s', (date, expected) => {
  expect(isSupportedDate(date)).toBe(expected)
})

it('lists six months across a year boundary', () => {
  expect(listMonthsEndingAt('2027-02', 6)).toEqual([
    '2026-09',
    '2026-10',
    '2026-11',
    '2026-12',
    '2027-01',
    '2027-02',
  ])
})

it.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-01-31', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-03-31', '2027-01-01', '2027-12-31'],
  ['thisFinancialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['thisFinancialYear', '2027-04-01', '2027-04-01', '2028-03-31'],
  ['lastFinancialYear', '2027-01-10', '2025-04-01', '2026-03-31'],
])('resolves %s on %s', (period, today, startDate, endDate) => {
  expect(getPeriodRange(period, today)).toEqual({ startDate, endDate })
})

it('formats the financial year', () => {
  expect(formatFinancialYear('2027-01-10')).toBe('2026–27')
})

it('formats a Hindi date with the full month name', () => {
  expect(formatDate('2027-08-12', 'hi')).toBe('12 अगस्त 2027')
})

it.each([
  ['2027-01-01', '2027-01-31', 'January 2027'],
  ['2027-01-05', '2027-01-05', '5 Jan 2027'],
  ['2027-01-01', '2027-02-28', '1 Jan 2027 – 28 Feb 2027'],
])('formats the range %s to %s', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, 'en')).toBe(expected)
})
