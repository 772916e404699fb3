import { screen } from '@testing-library/react-native'

import { createOnboardedApp } from '../support/test-app'
import { pressButton } from '../support/user-actions'

describe('check 12: reminding by WhatsApp when it is absent', () => {
  beforeEach(async () => {
    const app = await createOnboardedApp()
    app.device.hasWhatsApp = false
    await app.book.addDue({ contact: '9876543210' })
    await app.launch('/dues')
    await pressButton('Remind')
    await pressButton('WhatsApp')
  })

  it('says so and offers SMS and e-mail', () => {
    expect(screen.getByText('WhatsApp not installed')).toBeVisible()
    expect(screen.getByRole('button', { name: 'SMS' })).toBeVisible()
    expect(screen.getByRole('button', { name: 'E-mail' })).toBeVisible()
  })

  it('leaves the due open', async () => {
    await pressButton('SMS')

    expect(screen.getByText('Open')).toBeVisible()
  })
})
