import { screen } from '@testing-library/react-native'

import { createOnboardedApp } from '../support/test-app'
import { enterPin } from '../support/user-actions'

describe('check 9: after five wrong PINs', () => {
  let app

  beforeEach(async () => {
    app = await createOnboardedApp({ pin: '4821' })
    await app.launch()
    for (let attempt = 0; attempt < 5; attempt++) await enterPin('0000')
  })

  it('input is still disabled after 29 s', async () => {
    await app.advanceClock(29_000)

    expect(screen.getByText('Too many tries. Wait 1 second.')).toBeVisible()
    expect(screen.getByLabelText('4')).toBeDisabled()
  })

  it('input is still disabled after a restart', async () => {
    await app.restart()

    expect(screen.getByLabelText('4')).toBeDisabled()
  })

  it.each([0, -3_600_000])(
    'the correct PIN unlocks after 30 s with the clock moved by %i ms',
    async (clockChangeMs) => {
      app.device.wallMs += clockChangeMs
      await app.advanceClock(30_000)
      await enterPin('4821')

      expect(await screen.findByText('No entries yet')).toBeVisible()
    },
  )
})
