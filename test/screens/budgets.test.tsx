import { screen } from '@testing-library/react-native'

import { updateSettings } from '@/features/settings/settings-store'

import { createOnboardedApp } from '../support/test-app'
import { addExpense, openTab, pressButton } from '../support/user-actions'

let app, notifications

beforeEach(async () => {
  app = await createOnboardedApp()
  notifications = app.platform.notifications
  app.device.notificationPermission = 'granted'
  await app.book.setBudget('Food', 100_00)
})

async function launchAndOverspend() {
  await app.launch()
  await addExpense('101')
}

it('names the category and no amount in the notification', async () => {
  await launchAndOverspend()

  expect(notifications.showNow).toHaveBeenCalledWith({
    channelName: 'Budget alerts',
    title: 'Food is over budget',
    body: 'You have passed your limit for January 2027.',
  })
})

it('saves the entry when the notification fails', async () => {
  notifications.showNow.mockRejectedValue(new Error('Native failure'))
  await launchAndOverspend()

  expect(screen.getByText('In ₹0.00 · Out ₹101.00')).toBeVisible()
})

it.each([
  ['alerts are switched off', () => app.book.runCommand(updateSettings, { budgetAlerts: false })],
  ['the trial has ended', () => (app.device.wallMs += 30 * 86_400_000)],
  ['the write fails', () => (app.device.isDiskFull = true)],
])('sends no notification when %s', async (_condition, applyCondition) => {
  await app.book.setBudget('Food', 100_00, '2027-02')
  await applyCondition()
  await launchAndOverspend()

  expect(notifications.showNow).not.toHaveBeenCalled()
})

it('shows a banner when permission is denied', async () => {
  app.device.notificationPermission = 'denied'
  await launchAndOverspend()
  await openTab('Budgets')

  expect(screen.getByText('Over budget: Food')).toBeVisible()
})

it('stops offering alerts once they are declined', async () => {
  app.device.notificationPermission = 'denied'
  await app.launch('/budgets')
  await pressButton('No alerts')

  expect(screen.queryByText('Turn on alerts')).toBeNull()
})

it('does not ask for permission at launch', async () => {
  app.device.notificationPermission = 'undetermined'
  await app.launch('/budgets')

  expect(notifications.requestPermission).not.toHaveBeenCalled()
})

it('copies the latest earlier budgets in one tap', async () => {
  await app.launch('/budgets')
  await pressButton('Next month')
  await pressButton('Copy from January 2027')

  expect(screen.getByText('₹100 left')).toBeVisible()
})
