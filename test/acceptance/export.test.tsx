import { Socket } from 'node:net'

import { createOnboardedApp } from '../support/test-app'
import { chooseOption, pressButton } from '../support/user-actions'

const requestNetwork = jest.fn(() => {
  throw new Error('The network is unavailable')
})

beforeEach(() => {
  Object.assign(globalThis, {
    fetch: requestNetwork,
    XMLHttpRequest: requestNetwork,
    WebSocket: requestNetwork,
  })
  jest.spyOn(Socket.prototype, 'connect').mockImplementation(requestNetwork)
})

afterEach(() => {
  jest.mocked(Socket.prototype.connect).mockRestore()
})

it('check 11: this month exports as CSV without the network', async () => {
  const app = await createOnboardedApp()
  await app.book.addEntry({ note: 'Tea' })
  await app.book.addEntry({ category: 'Sales', amountMinor: 2500_50 })
  await app.book.addEntry({ date: '2026-12-31' })
  await app.launch('/more')

  await pressButton('Export')
  await chooseOption('CSV of entries')
  await pressButton('Export and share')

  expect(app.getSharedFile().text.trim().split('\r\n')).toEqual([
    'date,type,category,tags,note,amount',
    '2027-01-10,expense,Food,,Tea,100.00',
    '2027-01-10,income,Sales,,,2500.50',
  ])
  expect(requestNetwork).not.toHaveBeenCalled()
})
