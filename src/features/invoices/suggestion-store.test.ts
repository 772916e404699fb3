import { beforeEach, expect, it } from 'vitest'

import { createLine, createTestBook } from '@test/support/test-book'

import { listClientSuggestions, listRecentItems } from './suggestion-store'

let book

beforeEach(async () => {
  book = await createTestBook()
  await book.setSeller()
})

it('suggests a client once, as on its latest invoice', async () => {
  await book.addInvoice({ client: { clientAddress: 'Old Road' } })
  await book.addInvoice({ client: { clientAddress: 'New Road' } })
  expect(await book.runQuery(listClientSuggestions, book.id, 'lot')).toMatchObject([
    { clientAddress: 'New Road' },
  ])
})

it('suggests an item once, at its latest price', async () => {
  await book.addInvoice()
  await book.addInvoice({ lines: [createLine({ unitPriceMinor: 1200_00 })] })
  expect(await book.runQuery(listRecentItems, book.id)).toMatchObject([{ unitPriceMinor: 1200_00 }])
})
