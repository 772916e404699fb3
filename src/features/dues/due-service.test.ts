import { beforeEach, expect, it } from 'vitest'

import { createTestBook, TODAY } from '@test/support/test-book'

import { removeDue, saveDue } from './due-service'
import { findInvoiceDue, listDuePage, listPartySuggestions, sumDues } from './due-store'
import { recordPayment } from './payment-service'

let book

beforeEach(async () => {
  book = await createTestBook()
})

function listPage(overrides = {}, cursor = null) {
  return book.runQuery(
    listDuePage,
    { bookId: book.id, direction: 'owed', status: 'open', searchTerm: '', ...overrides },
    cursor,
  )
}

async function listParties(overrides = {}) {
  return (await listPage(overrides)).items.map((due) => due.party)
}

function payDue(due, amountMinor) {
  return book.runCommand(recordPayment, { target: due, amountMinor, date: TODAY, entry: null })
}

it('lists overdue dues first', async () => {
  await book.addDue({ party: 'Later' })
  await book.addDue({ party: 'Overdue', dueDate: '2027-01-01' })
  expect(await listParties()).toEqual(['Overdue', 'Later'])
})

it('lists a fully paid due as settled', async () => {
  await payDue(await book.addDue({ party: 'Paid' }), 1000_00)
  await payDue(await book.addDue({ party: 'Part paid' }), 999_99)
  expect(await listParties({ status: 'settled' })).toEqual(['Paid'])
})

it('continues on the next page among equal due dates', async () => {
  for (let index = 1; index <= 51; index++) await book.addDue({ party: `Party ${index}` })
  const { items } = await listPage({}, (await listPage()).nextCursor)
  expect(items).toMatchObject([{ party: 'Party 51' }])
})

it.each(['CAFÉ', 'éclair', '50%'])('finds a due by %s', async (searchTerm) => {
  await book.addDue({ party: 'Café', note: 'Éclairs at 50%' })
  await book.addDue({ note: '500 g' })
  expect(await listParties({ searchTerm })).toEqual(['Café'])
})

it('sums what is outstanding and overdue in one direction', async () => {
  await payDue(await book.addDue({ dueDate: '2027-01-09' }), 400_00)
  await book.addDue({ dueDate: TODAY })
  await book.addDue({ direction: 'owe' })
  expect(await book.runQuery(sumDues, { bookId: book.id, direction: 'owed' }, TODAY)).toEqual({
    outstandingMinor: 1600_00,
    overdueMinor: 600_00,
  })
})

it('suggests a party once, with its latest contact', async () => {
  await book.addDue({ contact: '9876500001' })
  await book.addDue({ contact: '9876500002' })
  await book.addDue({ contact: '' })
  expect(await book.runQuery(listPartySuggestions, book.id, 'tea')).toMatchObject([
    { party: 'Tea Stall', contact: '9876500002' },
  ])
})

it('refuses an amount below what has been paid', async () => {
  const due = await book.addDue()
  await payDue(due, 400_00)
  const edit = book.runCommand(saveDue, {
    bookId: book.id,
    dueId: due.id,
    values: { ...due, amountMinor: 399_99 },
  })
  await expect(edit).rejects.toMatchObject({ code: 'belowPaid' })
})

it('refuses to reverse the direction of a due with payments', async () => {
  const due = await book.addDue()
  await payDue(due, 400_00)
  const edit = book.runCommand(saveDue, {
    bookId: book.id,
    dueId: due.id,
    values: { ...due, direction: 'owe' },
  })
  await expect(edit).rejects.toMatchObject({ code: 'directionFixed' })
})

it('refuses to delete the due of an invoice', async () => {
  await book.setSeller()
  const due = await book.runQuery(findInvoiceDue, (await book.addInvoice()).id)
  await expect(book.runCommand(removeDue, due.id)).rejects.toMatchObject({
    code: 'dueFollowsInvoice',
  })
})
