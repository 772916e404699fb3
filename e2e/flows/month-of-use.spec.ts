// Each test starts empty, restarts the app on each day of use in January and checks the outcome.
import { expect } from '@playwright/test'

import { type AppDriver, test } from '../app-driver'
import {
  addExpense,
  addIncome,
  createFirstBook,
  openMoreScreen,
  recordPayment,
  restartAppOnDate,
  startFirstInvoice,
} from './user-actions'

test.describe.configure({ timeout: 600_000 })

const JANUARY_DAYS = Array.from({ length: 31 }, (_, index) => index + 1)

function restartAppOnDay(app: AppDriver, day: number) {
  return restartAppOnDate(app, `2027-01-${String(day).padStart(2, '0')}`)
}

async function exportLastMonth(app: AppDriver, format: RegExp): Promise<string[]> {
  await openMoreScreen(app, 'Export')
  await app.chooseOption('Last month')
  await app.chooseOption(format)
  await app.pressButton('Export and share')
  return (await app.downloadSharedFile()).toString().trim().split('\r\n')
}

test('a household ends the month with the overspend of what it typed', async ({ app }) => {
  await restartAppOnDay(app, 1)
  await createFirstBook(app, 'Home')
  await addIncome(app, 60_000, 'Salary')
  await addExpense(app, 15_000, 'Rent')
  await app.openTab('Budgets')
  for (const [category, limit] of [
    ['Food', '3,000'],
    ['Groceries', '6,000'],
  ]) {
    await app.pressButton('Add budget')
    await app.chooseOption(category)
    await app.fillField('Monthly limit', limit)
    await app.pressButton('Save')
    await expect(app.getText(`₹${limit} left`)).toBeVisible()
  }

  for (const day of JANUARY_DAYS) {
    await restartAppOnDay(app, day)
    await addExpense(app, 110, 'Food')
    if (day % 7 === 0) await addExpense(app, 1450, 'Groceries')
  }
  await restartAppOnDate(app, '2027-02-01')
  await app.openTab('Budgets')
  await app.pressButton('Previous month')

  // 31 × 110 + 4 × 1,450 − 9,000
  await expect(app.getText('Overspend ₹210')).toBeVisible()
})

test('a shopkeeper ends the month with the cash of sales, purchases and payments', async ({
  app,
}) => {
  async function addDue(direction: string, party: string, amount: string) {
    await openMoreScreen(app, 'Dues')
    await app.pressButton('Add due')
    await app.chooseOption(direction)
    await app.fillField('Name', party)
    await app.fillField('Amount', amount)
    await app.pressButton('Save')
    await app.pressButton('Back')
  }

  await restartAppOnDay(app, 1)
  await createFirstBook(app, 'Shop')
  await addDue('I owe', 'Grain Wholesaler', '18,000')
  for (const day of JANUARY_DAYS) {
    await restartAppOnDay(app, day)
    await addIncome(app, 4000 + day, 'Sales')
    if (day % 5 === 0) await addExpense(app, 12_000, 'Purchases')
    if (day % 4 === 0) await addDue('Owed to me', 'Tea Stall', '250')
  }
  await openMoreScreen(app, 'Dues')
  await app.pressButton(/^Tea Stall/)
  await app.pressButton('Take a payment')
  await app.fillField('Amount', '1,100')
  await recordPayment(app)
  await restartAppOnDate(app, '2027-02-01')
  await openMoreScreen(app, 'Dues')
  await app.chooseOption('I owe')
  await app.pressButton(/^Grain Wholesaler/)
  await app.pressButton('Make a payment')
  await recordPayment(app)
  await restartAppOnDate(app, '2027-02-01')

  // 31 × 4,000 + (1 + … + 31) − 6 × 12,000 + 1,100 − 18,000
  await expect(app.getText('₹35,596.00')).toBeVisible()
})

test('a freelancer ends the month with every numbered invoice in the register', async ({ app }) => {
  async function openInvoice(day: number, number: string) {
    await restartAppOnDay(app, day)
    await app.openTab('Invoices')
    await app.pressButton(new RegExp(number))
  }
  async function issueInvoice() {
    await app.pressButton('Issue')
    await expect(app.getControl('button', 'Mark paid')).toBeVisible()
  }
  async function chooseAction(label: string) {
    await app.pressButton('More actions')
    await app.pressButton(label)
  }

  await restartAppOnDay(app, 4)
  await createFirstBook(app, 'Studio')
  await startFirstInvoice(app)
  await app.pressButton('Add client')
  await app.fillField('Client name', 'Delhi Press')
  await app.fillField('Client GSTIN', '07ZZZCZ0005ZAZP')
  await app.fillField('Client address', 'New Delhi')
  await app.pressButton('Save')
  await app.pressButton('Add item')
  await app.fillField('Description', 'Weekly layout')
  await app.fillField('Unit price', '20,000')
  await app.fillField('HSN or SAC', '998391')
  await app.pressButton('Save')
  await issueInvoice()

  for (const day of [11, 18, 25]) {
    await openInvoice(day, 'INV-0001')
    await chooseAction('Duplicate')
    await issueInvoice()
  }
  await openInvoice(26, 'INV-0001')
  await app.pressButton('Mark paid')
  await app.fillField('Amount for the Day Book', '21,600')
  await recordPayment(app)
  await openInvoice(27, 'INV-0002')
  await chooseAction('Correct invoice')
  await app.pressButton('Correct invoice')
  await app.pressButton(/^Weekly layout/)
  await app.fillField('Quantity', '1.5')
  await app.pressButton('Save')
  await app.pressButton('Save correction')
  await expect(app.getText('INV-0002 corrected')).toBeVisible()
  await openInvoice(28, 'INV-0003')
  await chooseAction('Cancel invoice')
  await app.pressButton('Cancel invoice')
  await expect(app.getText('Cancelled')).toBeVisible()
  await openInvoice(29, 'INV-0004')
  await chooseAction('Duplicate')
  await app.pressButton('Save')
  await expect(app.getText('Draft saved')).toBeVisible()
  await restartAppOnDate(app, '2027-02-01')

  const [, ...rows] = await exportLastMonth(app, /^Invoice register/)

  const client = 'Delhi Press,07ZZZCZ0005ZAZP,Delhi (07)'
  expect(rows).toEqual([
    `INV-0001,2027-01-04,${client},18,20000.00,0.00,0.00,3600.00,paid,INR,`,
    `INV-0002,2027-01-11,${client},18,30000.00,0.00,0.00,5400.00,issued,INR,`,
    `INV-0003,2027-01-18,${client},18,0.00,0.00,0.00,0.00,cancelled,INR,`,
    `INV-0004,2027-01-25,${client},18,20000.00,0.00,0.00,3600.00,issued,INR,`,
  ])
})
