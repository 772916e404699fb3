import { beforeEach, describe, expect, it } from 'vitest'

import { findInvoiceDue } from '@/features/dues/due-store'
import { recordPayment, undoPayment } from '@/features/dues/payment-service'
import { createContent, createLine, createTestBook, SELLER, TODAY } from '@test/support/test-book'

import { listInvoicePage } from './invoice-list-service'
import { getInvoiceSummary } from './invoice-list-store'
import {
  cancelInvoice,
  correctInvoice,
  deleteDraft,
  getInvoice,
  issueInvoice,
  saveDraft,
} from './invoice-service'

let book

beforeEach(async () => {
  book = await createTestBook()
  await book.setSeller()
})

describe('numbers', () => {
  it('rise with each issued invoice', async () => {
    await book.addInvoice()
    expect((await book.addInvoice()).number).toBe('INV-0002')
  })

  it('have no gap after a deleted draft', async () => {
    await book.runCommand(deleteDraft, (await book.addInvoice({}, saveDraft)).id)
    expect((await book.addInvoice()).number).toBe('INV-0001')
  })

  it('have no gap after a failed issue', async () => {
    await Promise.allSettled([book.addInvoice({ lines: [] })])
    expect((await book.addInvoice()).number).toBe('INV-0001')
  })

  it('start at one under another prefix in a second book', async () => {
    await book.addInvoice()
    const studio = await createTestBook({ database: book.database, name: 'Studio' })
    expect((await studio.addInvoice()).number).toBe('STU-0001')
  })
})

describe('an issued invoice of ₹1,180', () => {
  let invoice

  beforeEach(async () => {
    invoice = await book.addInvoice()
  })

  const reloadInvoice = () => book.runQuery(getInvoice, invoice.id)
  const getLinkedDue = () => book.runQuery(findInvoiceDue, invoice.id)
  const rewriteInvoice = (command) =>
    book.runCommand(command, {
      id: invoice.id,
      bookId: book.id,
      content: createContent({ lines: [createLine({ quantity: '2' })] }),
    })
  const payInvoice = async (amountMinor) =>
    book.runCommand(recordPayment, {
      target: await getLinkedDue(),
      amountMinor,
      date: TODAY,
      entry: null,
    })

  it('keeps its content', () => {
    expect(invoice.content).toEqual(createContent())
  })

  it('has a due for its total', async () => {
    expect(await getLinkedDue()).toMatchObject({
      direction: 'owed',
      party: 'Lotus Cafe',
      amountMinor: 1180_00,
      dueDate: '2027-01-25',
    })
  })

  it('keeps its seller after the profile changes', async () => {
    await book.setSeller({ name: 'Renamed' })
    expect((await reloadInvoice()).seller).toEqual(SELLER)
  })

  it.each([
    [1179_99, 'issued'],
    [1180_00, 'paid'],
  ])('after a payment of %i is %s', async (amountMinor, expected) => {
    await payInvoice(amountMinor)
    expect((await reloadInvoice()).status).toBe(expected)
  })

  it('is issued again once its payment is undone', async () => {
    const { paymentId } = await payInvoice(1180_00)
    await book.runCommand(undoPayment, { paymentId, removesEntry: true })
    expect((await reloadInvoice()).status).toBe('issued')
  })

  it('keeps its number through a correction', async () => {
    await rewriteInvoice(correctInvoice)
    expect((await reloadInvoice()).number).toBe('INV-0001')
  })

  it('updates its due with a correction', async () => {
    await rewriteInvoice(correctInvoice)
    expect((await getLinkedDue()).amountMinor).toBe(2360_00)
  })

  it('cannot be corrected after a payment', async () => {
    await payInvoice(1)
    await expect(rewriteInvoice(correctInvoice)).rejects.toMatchObject({
      code: 'invoiceHasPayments',
    })
  })

  it('cannot be cancelled after a payment', async () => {
    await payInvoice(1)
    await expect(book.runCommand(cancelInvoice, invoice.id)).rejects.toMatchObject({
      code: 'invoiceHasPayments',
    })
  })

  it.each([saveDraft, issueInvoice])('is refused by %o', async (command) => {
    await expect(rewriteInvoice(command)).rejects.toMatchObject({ code: 'invoiceNotEditable' })
  })

  it('cannot be deleted', async () => {
    await expect(book.runCommand(deleteDraft, invoice.id)).rejects.toMatchObject({
      code: 'invoiceNotEditable',
    })
  })

  it('stays listed once cancelled', async () => {
    await book.runCommand(cancelInvoice, invoice.id)
    const { items } = await book.runQuery(
      listInvoicePage,
      { bookId: book.id, status: 'cancelled', searchTerm: 'inv-0001' },
      null,
    )
    expect(items).toMatchObject([{ number: 'INV-0001' }])
  })
})

describe('the listed total', () => {
  async function getListedTotal() {
    const query = { bookId: book.id, status: null, searchTerm: '' }
    const { items } = await book.runQuery(listInvoicePage, query, null)
    return items[0].totalMinor
  }

  it('of a draft loses its GST once the seller joins the composition scheme', async () => {
    await book.addInvoice({}, saveDraft)
    await book.setSeller({ isComposition: true })
    expect(await getListedTotal()).toBe(1000_00)
  })

  it('of a draft gains its GST once the seller leaves the composition scheme', async () => {
    await book.setSeller({ isComposition: true })
    await book.addInvoice({}, saveDraft)
    await book.setSeller({ isComposition: false })
    expect(await getListedTotal()).toBe(1180_00)
  })

  it('of an issued invoice ignores a later change of scheme', async () => {
    await book.addInvoice()
    await book.setSeller({ isComposition: true })
    expect(await getListedTotal()).toBe(1180_00)
  })
})

it('counts neither drafts nor cancelled invoices in the summary', async () => {
  await book.addInvoice({ date: '2026-12-01' })
  await book.addInvoice()
  await book.addInvoice({}, saveDraft)
  await book.runCommand(cancelInvoice, (await book.addInvoice()).id)
  expect(await book.runQuery(getInvoiceSummary, book.id, TODAY)).toMatchObject({
    outstandingMinor: 2360_00,
    overdueMinor: 1180_00,
    monthGstMinor: 180_00,
  })
})

it('treats an issued invoice with a total of zero as paid', async () => {
  expect((await book.addInvoice({ lines: [createLine({ unitPriceMinor: 0 })] })).status).toBe(
    'paid',
  )
})

it('refuses to issue with GST and no seller GSTIN', async () => {
  await book.setSeller({ gstin: '' })
  await expect(book.addInvoice()).rejects.toMatchObject({ code: 'invoiceIncomplete' })
})

it('refuses a total above the largest amount', async () => {
  await expect(
    book.addInvoice({ lines: [createLine({ unitPriceMinor: 99_99_99_999_99 })] }, saveDraft),
  ).rejects.toMatchObject({ code: 'invoiceTooLarge' })
})
