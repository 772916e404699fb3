import { beforeEach, expect, it } from 'vitest'

import { recordPayment } from '@/features/dues/payment-service'
import { getAppData } from '@/features/shell/app-data-store'
import { dumpTables } from '@test/support/table-dump'
import { createTestBook, TODAY } from '@test/support/test-book'

import { editBook, removeBook, setBookArchived } from './book-service'
import { listBooks } from './book-store'

let shop

beforeEach(async () => {
  shop = await createTestBook()
})

function addBook(name: string) {
  return createTestBook({ database: shop.database, name })
}

function changeCurrency(currency: string) {
  return shop.runCommand(editBook, { id: shop.id, name: 'Shop', color: '#d9590d', currency })
}

it('computes each balance from its own entries', async () => {
  await shop.addEntry({ category: 'Sales', amountMinor: 500_00 })
  await shop.addEntry({ amountMinor: 120_00 })
  await addBook('Home')
  expect((await shop.runQuery(listBooks)).map((book) => book.balanceMinor)).toEqual([380_00, 0])
})

it('gives each book a distinct invoice prefix', async () => {
  for (const name of ['Studio', 'Studies', 'दुकान']) await addBook(name)
  expect((await shop.runQuery(listBooks)).map((book) => book.invoicePrefix)).toEqual([
    'INV',
    'STU',
    'STU2',
    'INV2',
  ])
})

it('refuses a name that differs from another only in case', async () => {
  await expect(addBook('SHOP')).rejects.toMatchObject({ code: 'bookNameTaken' })
})

it('refuses to delete the last book', async () => {
  await expect(shop.runCommand(removeBook, shop.id)).rejects.toMatchObject({ code: 'lastBook' })
})

it('refuses to archive the last unarchived book', async () => {
  const home = await addBook('Home')
  await shop.runCommand(setBookArchived, { id: home.id, archived: true })
  await expect(
    shop.runCommand(setBookArchived, { id: shop.id, archived: true }),
  ).rejects.toMatchObject({ code: 'lastBook' })
})

it('activates another book when the active one is archived', async () => {
  const home = await addBook('Home')
  await shop.runCommand(setBookArchived, { id: home.id, archived: true })
  expect((await shop.runQuery(getAppData)).activeBook.name).toBe('Shop')
})

it('deletes every record of a book and no other', async () => {
  await shop.setSeller()
  await shop.addEntry()
  const tablesBefore = await dumpTables(shop.database)
  const home = await addBook('Home')
  await home.setBudget('Food', 100_00)
  await home.addInvoice()
  const entry = { amountMinor: 1, categoryId: home.getCategory('Sales').id, note: '' }
  await home.runCommand(recordPayment, {
    target: await home.addDue(),
    amountMinor: 1,
    date: TODAY,
    entry,
  })

  await home.runCommand(removeBook, home.id)

  expect(await dumpTables(shop.database)).toEqual(tablesBefore)
})

it('changes the currency of a book without records', async () => {
  await changeCurrency('USD')
  expect((await shop.getRecord()).currency).toBe('USD')
})

it.each([
  ['an entry', () => shop.addEntry()],
  ['a budget', () => shop.setBudget('Food', 100)],
  ['a due', () => shop.addDue()],
])('fixes the currency once the book has %s', async (_record, addRecord) => {
  await addRecord()
  await expect(changeCurrency('USD')).rejects.toMatchObject({ code: 'currencyFixed' })
})
