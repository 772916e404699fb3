import { screen } from '@testing-library/react-native'

import { createOnboardedApp } from '../support/test-app'
import { createTestBook } from '../support/test-book'
import { addExpense, chooseOption, pressButton } from '../support/user-actions'

describe('on the free plan', () => {
  let app

  beforeEach(async () => {
    app = await createOnboardedApp({ hasTrial: false })
    await app.book.addEntry()
  })

  it.each([
    ['/invoices', 'New invoice', 'Make GST invoices with Pro'],
    ['/books', 'New book', 'Add more books with Pro'],
    ['/export', 'Export and share', 'Export your books with Pro'],
  ])('gates %s at "%s"', async (route, buttonName, expectedTitle) => {
    await app.launch(route)
    await pressButton(buttonName)

    expect(screen.getByText(expectedTitle)).toBeVisible()
  })

  it('continues the action after one tap starts the trial', async () => {
    await app.launch('/export')
    await pressButton('Export and share')
    await pressButton('Start free trial')

    expect(app.getSharedFile().mimeType).toBe('application/pdf')
  })
})

describe('after the trial has ended', () => {
  let app

  beforeEach(async () => {
    app = await createOnboardedApp()
    const studio = await createTestBook({ database: app.book.database, name: 'Studio' })
    await studio.setSeller()
    await studio.addInvoice()
    app.device.wallMs += 30 * 86_400_000
    await app.launch('/invoices')
  })

  it('still switches books and takes entries', async () => {
    await pressButton('Studio, switch book')
    await chooseOption('Shop')
    await addExpense('20')

    expect(await app.book.listEntries()).toHaveLength(1)
  })

  it('still marks an existing invoice paid', async () => {
    await pressButton('Lotus Cafe')
    await pressButton('Mark paid')
    await pressButton('Record payment')

    expect(screen.getByText('Paid')).toBeVisible()
  })

  it.each([
    ['lapsed', 'Add client'],
    ['unreachable', /^Couldn't reach the app store/],
    ['refused', /^The app store didn't complete the purchase/],
  ])('answers Subscribe with the store %s', async (storeState, expectedText) => {
    app.device.storeState = storeState
    await pressButton('New invoice')
    await pressButton('Subscribe')

    expect(screen.getByText(expectedText)).toBeVisible()
  })
})
