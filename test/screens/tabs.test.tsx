import { screen } from '@testing-library/react-native'

import { createOnboardedApp } from '../support/test-app'
import { createTestBook } from '../support/test-book'
import {
  addExpense,
  advanceTimers,
  chooseOption,
  openTab,
  pressButton,
} from '../support/user-actions'

const PRELOAD_DURATION_MS = 10_000
const INCLUDE_HIDDEN = { includeHiddenElements: true }

let app

beforeEach(async () => {
  app = await createOnboardedApp()
  await app.book.setBudget('Food', 500_00)
  await app.book.addEntry()
})

async function launchAndPreload() {
  await app.launch()
  await advanceTimers(PRELOAD_DURATION_MS)
}

it('draws only the Day Book at launch', async () => {
  await app.launch()

  expect(screen.queryByText('Net trend', INCLUDE_HIDDEN)).toBeNull()
})

it('draws another tab before its first visit', async () => {
  await launchAndPreload()

  expect(screen.getByText('₹400 left', INCLUDE_HIDDEN)).toBeOnTheScreen()
})

it('draws no chart before Reports is visited', async () => {
  await launchAndPreload()

  expect(screen.queryByLabelText('Spent: Food 100%', INCLUDE_HIDDEN)).toBeNull()
})

it('draws the charts once a preloaded Reports is visited', async () => {
  await launchAndPreload()
  await openTab('Reports')

  expect(screen.getByLabelText('Spent: Food 100%')).toBeVisible()
})

it('preloads nothing while the entry form is open', async () => {
  await app.launch('/entry/new')
  await advanceTimers(PRELOAD_DURATION_MS)

  expect(screen.queryByText('Net trend', INCLUDE_HIDDEN)).toBeNull()
})

it('preloads nothing while a query is running', async () => {
  app.platform.preferences.getItem = () => new Promise(() => undefined)
  await launchAndPreload()

  expect(screen.queryByText('Net trend', INCLUDE_HIDDEN)).toBeNull()
})

it('shows a later entry in a preloaded tab', async () => {
  await launchAndPreload()
  await addExpense('50')
  await openTab('Budgets')

  expect(screen.getByText('₹350 left')).toBeVisible()
})

it('shows the new book in a tab that was preloaded for the previous one', async () => {
  await createTestBook({ database: app.book.database, name: 'Home' })
  await launchAndPreload()
  await pressButton('Home, switch book')
  await chooseOption('Shop')
  await openTab('Budgets')

  expect(screen.getByText('₹400 left')).toBeVisible()
})
