import { beforeEach, expect, it } from 'vitest'

import { AppError } from '@/lib/app-error'
import { ignoreProgress } from '@/lib/progress'
import { generateLedger } from '@dev/demo/demo-entries'
import { dumpTables } from '@test/support/table-dump'
import { createTestBook, TODAY } from '@test/support/test-book'

import { importEntries, planImport } from './import-service'

const TEA = {
  date: TODAY,
  type: 'expense',
  amountMinor: 20_00,
  category: '',
  tags: [],
  note: 'Tea',
}

let book

beforeEach(async () => {
  book = await createTestBook()
})

function runImport(entries, reportProgress = ignoreProgress) {
  return book.runCommand(importEntries, { bookId: book.id, entries, reportProgress })
}

function createPlan(entries) {
  return book.runQuery(planImport, { bookId: book.id, entries, reportProgress: ignoreProgress })
}

it('keeps two identical rows of one file', async () => {
  expect((await runImport([TEA, TEA])).importedCount).toBe(2)
})

it('adds nothing when a file is imported twice', async () => {
  const ledger = generateLedger(5000, TODAY)
  await runImport(ledger)
  expect((await runImport(ledger)).importedCount).toBe(0)
})

it('adds only the surplus of an overlapping file', async () => {
  await runImport([TEA, TEA])
  expect((await runImport([TEA, TEA, TEA])).importedCount).toBe(1)
})

it('recognizes an imported entry after it was edited', async () => {
  await runImport([TEA])
  await book.editEntry((await book.listEntries())[0].id, {
    category: 'Food',
    note: 'Chai',
    amountMinor: 25_00,
  })
  expect((await runImport([TEA])).importedCount).toBe(0)
})

it.each(['Food', 'खाना'])(
  'recognizes a typed entry in an export that names its category %s',
  async (category) => {
    await book.addEntry({ amountMinor: 20_00, note: 'Tea' })
    expect((await runImport([{ ...TEA, category }])).importedCount).toBe(0)
  },
)

it('treats a row in another category as new', async () => {
  await runImport([{ ...TEA, category: 'Food' }])
  expect((await runImport([{ ...TEA, category: 'Transport' }])).importedCount).toBe(1)
})

it('files a row without a category under Other', async () => {
  await runImport([TEA])
  expect(await book.listEntries()).toMatchObject([{ categoryId: book.getCategory('Other').id }])
})

it('plans each unknown category once, ignoring case', async () => {
  const plan = await createPlan(['FOOD', 'Fuel', 'fuel'].map((category) => ({ ...TEA, category })))
  expect(plan.newCategories).toMatchObject([{ name: 'Fuel', kind: 'expense' }])
})

it('refuses more than 200 new categories', async () => {
  const entries = Array.from({ length: 201 }, (_, index) => ({
    ...TEA,
    category: `Category ${index}`,
  }))
  await expect(createPlan(entries)).rejects.toMatchObject({ code: 'importTooManyCategories' })
})

it('writes nothing when cancelled midway', async () => {
  const tablesBefore = await dumpTables(book.database)
  async function cancelLate(completedFraction) {
    if (completedFraction > 0.7) throw new AppError('cancelled', '')
  }
  await Promise.allSettled([runImport(generateLedger(6000, TODAY), cancelLate)])
  expect(await dumpTables(book.database)).toEqual(tablesBefore)
})

it('claims the alert of a budget that the import passes', async () => {
  await book.setBudget('Other', 30_00)
  expect((await runImport([TEA, TEA])).budgetAlerts).toHaveLength(1)
})

it('refuses amounts whose sum is not a safe integer', async () => {
  const entries = Array.from({ length: 9100 }, () => ({ ...TEA, amountMinor: 999_999_999_990 }))
  await expect(runImport(entries)).rejects.toMatchObject({ code: 'importTotalTooLarge' })
})
