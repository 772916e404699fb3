import { beforeEach, describe, expect, it } from 'vitest'

import { removeCategory } from '@/features/categories/category-service'
import { createTestBook, THIS_MONTH } from '@test/support/test-book'

import { copyBudgets } from './budget-service'
import { findPreviousBudgetMonth, listBudgets } from './budget-store'

let book

beforeEach(async () => {
  book = await createTestBook()
  await book.setBudget('Food', 1000_00)
})

it('counts only expenses of the same category and month as spent', async () => {
  await book.addEntry({ amountMinor: 790_00 })
  await book.addEntry({ category: 'Rent' })
  await book.addEntry({ date: '2026-12-31' })
  expect(await book.runQuery(listBudgets, book.id, THIS_MONTH)).toMatchObject([
    { spentMinor: 790_00 },
  ])
})

describe('alerts', () => {
  it('claims none at exactly the limit', async () => {
    expect((await book.addEntry({ amountMinor: 1000_00 })).budgetAlerts).toEqual([])
  })

  it('claims one at a paisa above the limit', async () => {
    expect((await book.addEntry({ amountMinor: 1000_01 })).budgetAlerts).toMatchObject([
      { category: { name: 'Food' } },
    ])
  })

  it('claims no second alert', async () => {
    await book.addEntry({ amountMinor: 1200_00 })
    expect((await book.addEntry()).budgetAlerts).toEqual([])
  })

  it.each([{ amountMinor: 1 }, { date: '2026-12-01' }, { category: 'Rent' }])(
    'claims one when an edit from %j passes the limit',
    async (original) => {
      const { entryId } = await book.addEntry({ amountMinor: 1200_00, ...original })
      expect((await book.editEntry(entryId, { amountMinor: 1200_00 })).budgetAlerts).toHaveLength(1)
    },
  )

  it.each([
    [1250_00, 1],
    [1000_00, 0],
  ])('after the limit is saved as %i, claims %i more', async (limitMinor, expectedCount) => {
    await book.addEntry({ amountMinor: 1200_00 })
    await book.setBudget('Food', limitMinor)
    expect((await book.addEntry()).budgetAlerts).toHaveLength(expectedCount)
  })

  it('claims none for an entry in another category', async () => {
    await book.addEntry({ amountMinor: 900_00 })
    await book.setBudget('Food', 500_00)
    expect((await book.addEntry({ category: 'Rent' })).budgetAlerts).toEqual([])
  })
})

it('finds the latest earlier month with budgets', async () => {
  await book.setBudget('Food', 1, '2026-11')
  await book.setBudget('Food', 1, '2027-06')
  expect(await book.runQuery(findPreviousBudgetMonth, book.id, '2027-04')).toBe(THIS_MONTH)
})

it('copies the limits of unarchived categories only', async () => {
  await book.setBudget('Rent', 5000_00)
  await book.runCommand(removeCategory, book.getCategory('Rent'))
  await book.runCommand(copyBudgets, {
    bookId: book.id,
    sourceMonth: THIS_MONTH,
    targetMonth: '2027-02',
  })
  expect(await book.runQuery(listBudgets, book.id, '2027-02')).toMatchObject([
    { limitMinor: 1000_00, category: { name: 'Food' } },
  ])
})
