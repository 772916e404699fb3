import { screen } from '@testing-library/react-native'

import { createOnboardedApp } from '../support/test-app'
import { addExpense, chooseOption, fillField, openTab, pressButton } from '../support/user-actions'

const SEARCH_LABEL = 'Search notes, categories, tags'

let app

beforeEach(async () => {
  app = await createOnboardedApp()
  await app.book.addEntry({ note: 'Tea' })
  await app.book.addEntry({ note: 'Cake', date: '2026-12-25' })
  await app.book.addEntry({ note: 'Counter', category: 'Sales', date: '2027-01-05' })
  await app.launch()
})

function listVisibleNotes() {
  return ['Tea', 'Counter', 'Cake'].filter((note) => screen.queryByText(note))
}

async function filterToIncome() {
  await pressButton('Filters')
  await chooseOption('Income')
  await pressButton('Show entries')
}

it('narrows the list to a search', async () => {
  await fillField(SEARCH_LABEL, 'CAK')

  expect(listVisibleNotes()).toEqual(['Cake'])
})

it('restores the list from the no-match state', async () => {
  await fillField(SEARCH_LABEL, 'zzz')
  await pressButton('Clear filters')

  expect(listVisibleNotes()).toEqual(['Tea', 'Counter', 'Cake'])
})

it('filters to a custom range picked in either order', async () => {
  await pressButton('Filters')
  await chooseOption('Custom range')
  await pressButton('6 Jan 2027')
  await pressButton('2 Jan 2027')
  await pressButton('Done')
  await pressButton('Show entries')

  expect(listVisibleNotes()).toEqual(['Counter'])
})

it('remembers the filter across a restart', async () => {
  await filterToIncome()
  await app.restart()

  expect(listVisibleNotes()).toEqual(['Counter'])
})

it('clears a filter that would hide a new entry', async () => {
  await filterToIncome()
  await addExpense('45')

  expect(screen.getByText('−₹45.00')).toBeVisible()
})

it('keeps a filter that includes a new entry', async () => {
  await pressButton('Filters')
  await chooseOption('Expense')
  await pressButton('Show entries')
  await addExpense('45')

  expect(listVisibleNotes()).toEqual(['Tea', 'Cake'])
})

it('keeps search text out of the preferences', async () => {
  await fillField(SEARCH_LABEL, 'Counter')
  await filterToIncome()

  expect(app.platform.preferences.setItem.mock.calls).toEqual([
    [`entry-filter/${app.book.id}`, '{"range":null,"type":"income","categoryId":null}'],
  ])
})

it('relabels today as yesterday when the app stays open past midnight', async () => {
  await app.advanceClock(12 * 3_600_000)

  expect(screen.getByText('Yesterday')).toBeVisible()
})

it('opens from Reports filtered to a category and month, without the earlier search', async () => {
  await fillField(SEARCH_LABEL, 'Counter')
  await openTab('Reports')
  await pressButton('Food')

  expect(listVisibleNotes()).toEqual(['Tea'])
})

it('still shows an archived category on old entries', async () => {
  await openTab('More')
  await pressButton('Categories')
  await pressButton('Food')
  await pressButton('Delete category')
  await pressButton('Archive')
  await app.restart()

  expect(screen.getAllByText('Food')).toHaveLength(2)
})
