import { beforeEach, expect, it } from 'vitest'

import { createTestBook } from '@test/support/test-book'

import {
  createCategory,
  editCategory,
  listRankedCategories,
  removeCategory,
} from './category-service'
import { getCategoryNames } from './category-store'

let book, food

beforeEach(async () => {
  book = await createTestBook()
  food = book.getCategory('Food')
})

async function getFoodName(language: string) {
  return (await book.runQuery(getCategoryNames, book.id, language)).get(food.id)
}

it('ranks the most used category first', async () => {
  await book.addEntry({ category: 'Rent' })
  expect((await book.runQuery(listRankedCategories, book.id))[0].name).toBe('Rent')
})

it('deletes an unused category', async () => {
  expect(await book.runCommand(removeCategory, food)).toBe('deleted')
})

it.each([
  ['an entry', () => book.addEntry()],
  ['a budget', () => book.setBudget('Food', 100)],
])('archives a category that has %s', async (_record, addRecord) => {
  await addRecord()
  expect(await book.runCommand(removeCategory, food)).toBe('archived')
})

it.each(['food', 'खाना'])('refuses the duplicate name %s', async (name) => {
  await expect(book.runCommand(createCategory, { ...food, name })).rejects.toMatchObject({
    code: 'categoryNameTaken',
  })
})

it('names a default category in the requested language', async () => {
  expect(await getFoodName('hi')).toBe('खाना')
})

it('stops translating a renamed category', async () => {
  await book.runCommand(editCategory, { category: food, draft: { ...food, name: 'Meals' } })
  expect(await getFoodName('hi')).toBe('Meals')
})

it('keeps translating a category that was only recoloured in Hindi', async () => {
  await book.runCommand(editCategory, {
    category: food,
    draft: { ...food, name: 'खाना', color: '#2563eb' },
  })
  expect(await getFoodName('en')).toBe('Food')
})
