import { beforeAll, expect, it } from 'vitest'

import { getNetMinor } from '@/features/entries/totals'
import { createTestBook, THIS_MONTH } from '@test/support/test-book'

import { getMonthReport } from './report-service'

let report

beforeAll(async () => {
  const book = await createTestBook()
  await book.addEntry({ date: '2026-07-31', amountMinor: 1 })
  await book.addEntry({ date: '2026-08-01', amountMinor: 20 })
  await book.addEntry({ date: '2026-12-31', amountMinor: 300, category: 'Sales' })
  await book.addEntry({ date: '2027-01-01', amountMinor: 4000 })
  await book.addEntry({ date: '2027-01-31', amountMinor: 50000, category: 'Rent' })
  await book.addEntry({ date: '2027-02-01', amountMinor: 600000 })
  report = await book.runQuery(getMonthReport, book.id, THIS_MONTH)
})

it('covers the month and the five before it, with zeros for empty months', () => {
  expect(report.trend.map(getNetMinor)).toEqual([-20, 0, 0, 0, 300, -54000])
})

it('takes the previous totals from across the year boundary', () => {
  expect(report.previousTotals.incomeMinor).toBe(300)
})

it('ranks categories by amount', () => {
  expect(
    report.categoryTotals.map(({ category, amountMinor }) => [category.name, amountMinor]),
  ).toEqual([
    ['Rent', 50000],
    ['Food', 4000],
  ])
})
