import { beforeEach, describe, expect, it } from 'vitest'

import { createTestBook, TODAY } from '@test/support/test-book'

import { listPartyDues } from './due-store'
import { getPartyStatement } from './party-statement'
import { createPaymentDraft } from './payment-form'
import { recordPayment, undoPayment } from './payment-service'
import { listPartyPayments } from './payment-store'

let book, party

beforeEach(async () => {
  book = await createTestBook()
  party = { bookId: book.id, partyKey: 'tea stall', direction: 'owed' }
  await book.addDue({ party: 'Tea Stall', amountMinor: 240_00, date: '2027-01-01' })
  await book.addDue({ party: 'TEA STALL', amountMinor: 610_00, date: '2027-01-02' })
  await book.addDue({ party: ' tea stall ', amountMinor: 150_00, date: '2027-01-02' })
})

function payParty(amountMinor, category = null, target = party) {
  const entry = category && {
    amountMinor,
    categoryId: book.getCategory(category).id,
    note: 'Tea Stall',
  }
  return book.runCommand(recordPayment, { target, amountMinor, date: TODAY, entry })
}

async function listOutstandingAmounts() {
  return (await book.runQuery(listPartyDues, party)).map((due) => due.outstandingMinor)
}

it('settles the oldest dues first', async () => {
  await payParty(500_00)
  expect(await listOutstandingAmounts()).toEqual([0, 350_00, 150_00])
})

it('pays only the due that the target names', async () => {
  const [, secondDue] = await book.runQuery(listPartyDues, party)
  await payParty(10_00, null, { ...party, dueId: secondDue.id })
  expect(await listOutstandingAmounts()).toEqual([240_00, 600_00, 150_00])
})

it('lists the running balance after each due and payment, newest first', async () => {
  await payParty(500_00)
  const { lines } = await book.runQuery(getPartyStatement, party)
  expect(lines.map((line) => line.balanceMinor)).toEqual([500_00, 1000_00, 850_00, 240_00])
})

it('nets both directions in the party balance', async () => {
  await book.addDue({ direction: 'owe', amountMinor: 1200_00 })
  expect((await book.runQuery(getPartyStatement, party)).balanceMinor).toBe(-200_00)
})

it('refuses an overpayment', async () => {
  await expect(payParty(1000_01)).rejects.toMatchObject({ code: 'overpayment' })
})

it('records one income entry for a payment that spans dues', async () => {
  await payParty(500_00, 'Sales')
  expect(await book.listEntries()).toMatchObject([
    { type: 'income', amountMinor: 500_00, note: 'Tea Stall' },
  ])
})

it('claims the alert of a budget that a payment to a supplier passes', async () => {
  await book.setBudget('Purchases', 100_00)
  const supplierDue = await book.addDue({ direction: 'owe' })
  expect((await payParty(500_00, 'Purchases', supplierDue)).budgetAlerts).toHaveLength(1)
})

it('records no payment when its entry fails', async () => {
  await Promise.allSettled([payParty(500_00, 'Food')])
  expect(await listOutstandingAmounts()).toEqual([240_00, 610_00, 150_00])
})

describe('undoPayment', () => {
  async function payAndUndo(removesEntry: boolean) {
    const { paymentId } = await payParty(500_00, 'Sales')
    await book.runCommand(undoPayment, { paymentId, removesEntry })
  }

  it('reopens every due that the payment went to', async () => {
    await payAndUndo(false)
    expect(await listOutstandingAmounts()).toEqual([240_00, 610_00, 150_00])
  })

  it.each([
    [true, 0],
    [false, 1],
  ])('with removesEntry %s leaves %i entries', async (removesEntry, expectedCount) => {
    await payAndUndo(removesEntry)
    expect(await book.listEntries()).toHaveLength(expectedCount)
  })

  it('turns off the offer of a second entry when the first was kept', async () => {
    await payAndUndo(false)
    expect(
      createPaymentDraft(await book.runQuery(listPartyDues, party), [], 'INR', TODAY).recordsEntry,
    ).toBe(false)
  })

  it('links the kept entry to the next payment', async () => {
    await payAndUndo(false)
    await payParty(500_00)
    const [entry] = await book.listEntries()
    expect(await book.runQuery(listPartyPayments, party)).toMatchObject([{ entryId: entry.id }])
  })
})
