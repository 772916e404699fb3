import { beforeEach, expect, it } from 'vitest'

import { createTestBook } from '@test/support/test-book'

import { cancelInvoice } from './invoice-service'
import { setInvoiceNumbering } from './numbering-service'

let book

beforeEach(async () => {
  book = await createTestBook()
  await book.setSeller()
})

function setNumbering(invoicePrefix, nextInvoiceSequence, bookId = book.id) {
  return book.runCommand(setInvoiceNumbering, { bookId, invoicePrefix, nextInvoiceSequence })
}

it('continues from the sequence that was set', async () => {
  await setNumbering('26-27', 42)
  await book.addInvoice()
  expect((await book.addInvoice()).number).toBe('26-27-0043')
})

it('lowers a mistyped sequence down to the one after the last invoice', async () => {
  await book.addInvoice()
  await setNumbering('INV', 900)
  await setNumbering('INV', 2)
  expect((await book.addInvoice()).number).toBe('INV-0002')
})

it('refuses a sequence that was issued under another prefix', async () => {
  await setNumbering('26-27', 42)
  await book.addInvoice()
  await expect(setNumbering('INV', 42)).rejects.toMatchObject({ code: 'sequenceTooLow' })
})

it('refuses the sequence of a cancelled invoice', async () => {
  await book.runCommand(cancelInvoice, (await book.addInvoice()).id)
  await expect(setNumbering('INV', 1)).rejects.toMatchObject({ code: 'sequenceTooLow' })
})

it('refuses a prefix that another book has issued with', async () => {
  await book.addInvoice()
  await setNumbering('NEW', 2)
  const studio = await createTestBook({ database: book.database, name: 'Studio' })
  await expect(setNumbering('INV', 5, studio.id)).rejects.toMatchObject({ code: 'prefixTaken' })
})
