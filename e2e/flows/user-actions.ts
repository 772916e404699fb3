import { expect } from '@playwright/test'

import type { AppDriver } from '../app-driver'

export async function createFirstBook(app: AppDriver, name: string) {
  await app.page.goto('/')
  await app.fillField('Book name', name)
  await app.pressButton('Create book')
  await expect(app.getText('No entries yet')).toBeVisible()
}

/** Reloads the app with the system time at 19:00 IST on `date`. */
export async function restartAppOnDate(app: AppDriver, date: string) {
  await app.page.clock.setSystemTime(`${date}T19:00:00+05:30`)
  await app.page.goto('/')
}

async function addEntry(
  app: AppDriver,
  type: 'Income' | 'Expense',
  rupees: number,
  category: string,
) {
  await app.openTab('Day Book')
  await app.pressButton('Add entry')
  await app.chooseOption(type)
  await app.pressDigits(String(rupees))
  await app.chooseOption(category)
  await app.pressButton('Save')
  await expect(app.getControl('tab', 'Day Book')).toBeVisible()
}

export function addExpense(app: AppDriver, rupees: number, category: string) {
  return addEntry(app, 'Expense', rupees, category)
}

export function addIncome(app: AppDriver, rupees: number, category: string) {
  return addEntry(app, 'Income', rupees, category)
}

export async function openMoreScreen(app: AppDriver, title: string) {
  await app.openTab('More')
  await app.pressButton(new RegExp(`^${title}`))
}

export async function recordPayment(app: AppDriver) {
  await app.pressButton('Record payment')
  await expect(app.getText(/^Payment of .+ recorded$/)).toBeVisible()
}

/** Opens the first invoice of a new trial, as a seller who is registered in Karnataka. */
export async function startFirstInvoice(app: AppDriver) {
  await app.openTab('Invoices')
  await app.pressButton('New invoice')
  await app.pressButton('Start free trial')
  await app.pressButton(/Add your GSTIN/)
  await app.fillField('Business name', 'Sample Studio')
  await app.fillField('Your GSTIN', '29zzzpz0001z1z5')
  await app.fillField('Business address', 'Bengaluru')
  await app.pressButton('Save')
}
