import { expect } from '@playwright/test'

import { test } from '../app-driver'
import { addExpense, createFirstBook, openMoreScreen, startFirstInvoice } from './user-actions'

test('an entry is still there after a restart', async ({ app, page }) => {
  await createFirstBook(app, 'Home')
  await addExpense(app, 155, 'Food')

  await page.reload()

  await expect(app.getText('In ₹0.00 · Out ₹155.00')).toBeVisible()
})

test('a household is alerted when it passes a budget', async ({ app, page }) => {
  await createFirstBook(app, 'Home')
  await app.openTab('Budgets')
  await app.pressButton('Add budget')
  await app.chooseOption('Groceries')
  await app.fillField('Monthly limit', '1000')
  await app.pressButton('Save')
  await app.pressButton('Turn on alerts')
  await app.pressButton('Start free trial')

  await addExpense(app, 700, 'Groceries')
  await addExpense(app, 450, 'Groceries')

  await expect(page.getByRole('status')).toContainText('Groceries is over budget')
})

test('a household carries its budgets into the next month', async ({ app }) => {
  await app.loadDataSet()
  await app.simulateCondition('clock', 'in 31 days')
  await app.page.goto('/budgets')

  await app.pressButton(/^Copy from/)

  await expect(app.getText('₹95,000 left')).toBeVisible()
})

test('a shopkeeper takes a part payment against three credits', async ({ app }) => {
  await createFirstBook(app, 'Shop')
  await openMoreScreen(app, 'Dues')
  for (const amount of ['240', '610', '150']) {
    await app.pressButton('Add due')
    await app.fillField('Name', 'Tea Stall')
    await app.fillField('Amount', amount)
    await app.pressButton('Save')
  }

  await app.pressButton(/^Tea Stall due/)
  await app.pressButton('Take a payment')
  await app.fillField('Amount', '500')
  await app.pressButton('Record payment')

  await expect(app.page.getByRole('button', { name: /^Credit given/ })).toContainText([
    '₹150 left',
    '₹350 left',
    'Settled',
  ])
})

test('a freelancer issues an inter-state invoice and shares its PDF', async ({ app, page }) => {
  await createFirstBook(app, 'Studio')
  await startFirstInvoice(app)
  await app.pressButton('Add client')
  await app.fillField('Client name', 'Pune Design Co')
  await app.fillField('Client address', 'Pune')
  await app.pressButton(/^Client state/)
  await app.fillSearch('maha')
  await app.chooseOption('Maharashtra')
  await app.pressButton('Save')
  await app.pressButton('Add item')
  await app.fillField('Description', 'Brand identity')
  await app.fillField('Unit price', '50,000')
  await app.pressButton('Save')

  await app.pressButton('Issue')
  await app.pressButton('Share')
  await app.pressButton('WhatsApp')

  await expect(page.frameLocator('[title="INV-0001.pdf"]').locator('body')).toContainText(
    'IGST₹9,000.00',
  )
})

test('an exported CSV adds nothing when imported into its own book', async ({ app }) => {
  await app.loadDataSet()
  await openMoreScreen(app, 'Export')
  await app.chooseOption('All dates')
  await app.chooseOption(/^CSV/)
  await app.pressButton('Export and share')
  const csv = await app.downloadSharedFile()

  await app.pressButton('Back')
  await app.pressButton(/^Import/)
  await app.chooseFile('Choose a file', 'entries.csv', csv)

  await expect(app.getText('0 new entries')).toBeVisible()
})

test('the Day Book loads older pages as it scrolls', async ({ app, page }) => {
  await page.clock.setFixedTime('2027-01-10T12:00:00+05:30')
  await app.loadDataSet()
  await app.getText('Today').hover()

  await expect(async () => {
    await page.mouse.wheel(0, 20_000)
    await expect(app.getText('1 Jun 2026')).toBeVisible({ timeout: 200 })
  }).toPass({ intervals: [0] })
})
