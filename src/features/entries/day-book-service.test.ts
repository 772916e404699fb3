import { beforeEach, describe, expect, it } from 'vitest'

import { createTestBook } from '@test/support/test-book'

import { listDayBookPage, sumDayBook } from './day-book-service'
import { EMPTY_FILTER } from './entry-filter'

let book

beforeEach(async () => {
  book = await createTestBook()
})

function createQuery({ searchTerm = '', language = 'en', ...filter } = {}) {
  return { bookId: book.id, searchTerm, language, filter: { ...EMPTY_FILTER, ...filter } }
}

function listPage(options = {}, cursor = null) {
  return book.runQuery(listDayBookPage, createQuery(options), cursor)
}

async function listNotes(options = {}) {
  return (await listPage(options)).items.map((entry) => entry.note)
}

describe('search', () => {
  beforeEach(async () => {
    for (const note of ['50% off', '500 off', 'a_b', 'दाल चावल', 'Café', 'cafe']) {
      await book.addEntry({ note })
    }
    await book.addEntry({ note: 'January', category: 'Rent', tags: ['UPI'] })
  })

  it.each([
    ['50%', ['50% off']],
    ['_', ['a_b']],
    ['दाल', ['दाल चावल']],
    ['CAFÉ', ['Café']],
    ['CAFE\u0301', ['Café']],
    ['rent', ['January']],
    ['upi', ['January']],
    ['#upi', ['January']],
    ["'", []],
  ])('finds exactly the entries that contain %s', async (searchTerm, expected) => {
    expect(await listNotes({ searchTerm })).toEqual(expected)
  })

  it('matches a default category by its Hindi name', async () => {
    expect(await listNotes({ searchTerm: 'किराया', language: 'hi' })).toEqual(['January'])
  })
})

describe('filters', () => {
  beforeEach(async () => {
    await book.addEntry({ note: 'old', date: '2026-12-31', amountMinor: 1 })
    await book.addEntry({ note: 'sale', date: '2027-01-05', amountMinor: 20, category: 'Sales' })
    await book.addEntry({ note: 'tea', date: '2027-01-05', amountMinor: 300 })
  })

  it('lists the newest entry first', async () => {
    expect(await listNotes()).toEqual(['tea', 'sale', 'old'])
  })

  it('filters by type', async () => {
    expect(await listNotes({ type: 'income' })).toEqual(['sale'])
  })

  it('filters by category', async () => {
    expect(await listNotes({ categoryId: book.getCategory('Food').id })).toEqual(['tea', 'old'])
  })

  it('applies the filter to day totals', async () => {
    expect((await listPage({ type: 'expense' })).items[0].dayTotals).toEqual({
      incomeMinor: 0,
      expenseMinor: 300,
      entryCount: 1,
    })
  })

  it.each([
    ['2027-01-01', '2027-01-31'],
    ['2027-01-05', '2027-01-05'],
  ])('sums the range %s to %s', async (startDate, endDate) => {
    const totals = await book.runQuery(sumDayBook, createQuery({ range: { startDate, endDate } }))
    expect(totals).toEqual({ incomeMinor: 20, expenseMinor: 300, entryCount: 2 })
  })
})

describe('a day that spans two pages', () => {
  beforeEach(async () => {
    for (let index = 0; index < 60; index++) {
      await book.addEntry({ amountMinor: 10_00, note: String(index) })
    }
  })

  it('has the totals of the whole day on its first page', async () => {
    expect((await listPage()).items[0].dayTotals.expenseMinor).toBe(600_00)
  })

  it.each([null, { startDate: '2027-01-01', endDate: '2027-01-31' }])(
    'lists each entry once with range %j',
    async (range) => {
      const firstPage = await listPage({ range })
      const secondPage = await listPage({ range }, firstPage.nextCursor)
      const notes = [...firstPage.items, ...secondPage.items].map((entry) => Number(entry.note))
      expect(notes).toEqual(Array.from({ length: 60 }, (_, index) => 59 - index))
    },
  )
})
