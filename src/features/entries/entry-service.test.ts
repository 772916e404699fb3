import { sql } from 'drizzle-orm'
import fc from 'fast-check'
import { expect, it, vi } from 'vitest'

import { createTestBook } from '@test/support/test-book'

import { deleteEntry } from './entry-store'

it('keeps monthly_totals equal to the sums of the entries after any writes', async () => {
  const operation = fc.record({
    kind: fc.constantFrom('add', 'add', 'edit', 'delete'),
    targetIndex: fc.nat(),
    values: fc.record({
      category: fc.constantFrom('Food', 'Rent', 'Sales'),
      date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-31'),
      amountMinor: fc.integer({ min: 1, max: 99_99_99_999_99 }),
    }),
  })

  await fc.assert(
    fc.asyncProperty(fc.array(operation, { maxLength: 40, size: 'max' }), async (operations) => {
      const book = await createTestBook()
      for (const { kind, targetIndex, values } of operations) {
        const entries = await book.listEntries()
        const target = entries[targetIndex % entries.length]
        if (kind === 'add' || !target) await book.addEntry(values)
        else if (kind === 'edit') await book.editEntry(target.id, values)
        else await book.runCommand(deleteEntry, target.id)
      }
      const selectRows = (query) => book.database.read((reader) => reader.values(query))
      expect(await selectRows(sql`select * from monthly_totals order by 1, 2, 3, 4`)).toEqual(
        await selectRows(sql`
          select book_id, substr(date, 1, 7), type, category_id, sum(amount_minor), count(*)
          from entries group by 1, 2, 3, 4 order by 1, 2, 3, 4`),
      )
    }),
  )
})

it('keeps the date of an entry when the time zone changes', async () => {
  const book = await createTestBook()
  await book.addEntry({ date: '2027-04-01' })
  vi.stubEnv('TZ', 'America/Los_Angeles')
  expect((await book.listEntries())[0].date).toBe('2027-04-01')
})

it('stores a note and tags with SQL and JSON syntax as typed', async () => {
  const book = await createTestBook()
  const values = { note: `'); drop table entries; -- "\\ 😀`, tags: ['["x"]', 'दाल'] }
  await book.addEntry(values)
  expect(await book.listEntries()).toMatchObject([values])
})

it('refuses a category of the other type', async () => {
  const book = await createTestBook()
  await expect(book.addEntry({ category: 'Sales', type: 'expense' })).rejects.toMatchObject({
    cause: { message: 'FOREIGN KEY constraint failed' },
  })
})

it('reports an edit of a deleted entry', async () => {
  const book = await createTestBook()
  await expect(book.editEntry('missing', {})).rejects.toMatchObject({ code: 'notFound' })
})
