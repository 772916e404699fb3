import { expect, it } from 'vitest'

import { getSettings, updateSettings } from '@/features/settings/settings-store'
import { createTestBook } from '@test/support/test-book'

async function writeThemeThenFail(transaction) {
  await updateSettings(transaction, { theme: 'dark' })
  await new Promise((resolve) => setTimeout(resolve, 5))
  throw new Error('Simulated failure')
}

it('rolls back a transaction whose work rejects', async () => {
  const { database } = await createTestBook()
  await Promise.allSettled([database.write(writeThemeThenFail)])
  expect((await database.read(getSettings)).theme).toBe('system')
})

it('keeps a write that overlaps a transaction that rolls back', async () => {
  const book = await createTestBook()
  await Promise.allSettled([book.write(writeThemeThenFail), book.addEntry()])
  expect(await book.listEntries()).toHaveLength(1)
})

it('hides uncommitted changes from an overlapping read', async () => {
  const { database } = await createTestBook()
  const [, reading] = await Promise.allSettled([
    database.write(writeThemeThenFail),
    database.read(getSettings),
  ])
  expect(reading.value.theme).toBe('system')
})
