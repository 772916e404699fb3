import { readFileSync } from 'node:fs'

import { screen } from '@testing-library/react-native'

import { AppError } from '@/lib/app-error'

import { createOnboardedApp, createTestApp } from '../support/test-app'
import { fillField, pressButton } from '../support/user-actions'

const PASSPHRASE = 'mango river lamp'

let app

beforeEach(async () => {
  app = await createOnboardedApp({ hasTrial: false })
  await app.book.addEntry({ note: 'Tea' })
  await app.launch('/more')
})

describe('import', () => {
  async function chooseStatement(
    content = 'Date,Narration,Debit,Credit\n03/01/2027,Kirana,240.50,\n31/02/2027,Milk,30,',
  ) {
    app.offerFile('statement.csv', content)
    await pressButton('Choose a file')
  }

  beforeEach(() => pressButton('Import'))

  it('lists a skipped row in the preview', async () => {
    await chooseStatement()

    expect(screen.getByText("Row 3: the date isn't valid")).toBeVisible()
  })

  it("returns from the preview to the file choice on Android's Back", async () => {
    await chooseStatement()
    await app.pressBack()

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeVisible()
  })

  it('writes nothing before the user confirms', async () => {
    await chooseStatement()

    expect(await app.book.listEntries()).toHaveLength(1)
  })

  it('shows the imported entries in the Day Book', async () => {
    await chooseStatement()
    await pressButton('Import 1 entry')

    expect(await screen.findByText('Kirana')).toBeVisible()
  })

  describe('on a full disk', () => {
    beforeEach(async () => {
      await chooseStatement()
      app.device.isDiskFull = true
      await pressButton('Import 1 entry')
    })

    it('says what happened', () => {
      expect(screen.getByText(/^Your phone's storage is full/)).toBeVisible()
    })

    it('keeps the preview for a retry', () => {
      expect(screen.getByRole('button', { name: 'Import 1 entry' })).toBeEnabled()
    })
  })

  it('explains a failed file picker', async () => {
    app.platform.files.pickFile.mockRejectedValueOnce(new Error('Native failure'))
    await pressButton('Choose a file')

    expect(screen.getByText(/^Couldn't open this file/)).toBeVisible()
  })
})

it.each([
  [29, false],
  [30, true],
])('after %i days without a backup shows the reminder: %s', async (dayCount, expected) => {
  await app.advanceClock(dayCount * 86_400_000)

  expect(screen.queryByText('Back up now') !== null).toBe(expected)
})

describe('a backup', () => {
  let backup

  beforeEach(async () => {
    await pressButton('Backup')
    await fillField('Passphrase', PASSPHRASE)
    await fillField('Confirm passphrase', PASSPHRASE)
    await pressButton('Create backup')
    backup = readFileSync(app.getSharedFile().uri)
  })

  async function openBackupOn(otherApp, { route = '/', passphrase = PASSPHRASE } = {}) {
    screen.unmount()
    await otherApp.launch(route)
    otherApp.offerFile('backup.rokad', backup)
    await pressButton('Restore from a backup')
    await pressButton('Choose backup file')
    await fillField('Passphrase', passphrase)
    await pressButton('Open backup')
  }

  it('is dated on the More tab', async () => {
    await pressButton('Done')

    expect(screen.getByText('Last backup: Today')).toBeVisible()
  })

  it('explains a wrong passphrase', async () => {
    await openBackupOn(createTestApp(), { passphrase: 'wrong' })

    expect(screen.getByText(/^This passphrase doesn't open the backup/)).toBeVisible()
  })

  it('restores from onboarding', async () => {
    await openBackupOn(createTestApp())
    await pressButton('Restore this backup')

    expect(await screen.findByText('Tea')).toBeVisible()
  })

  it('restores from Settings after a confirm step', async () => {
    await openBackupOn(await createOnboardedApp(), { route: '/settings' })
    await pressButton('Restore this backup')
    await pressButton('Replace')

    expect(await screen.findByText('Tea')).toBeVisible()
  })

  it('restores from the missing-key screen', async () => {
    const otherApp = await createOnboardedApp()
    otherApp.platform.databaseStorage.connect.mockRejectedValueOnce(new AppError('keyMissing', ''))
    await openBackupOn(otherApp)
    await pressButton('Restore this backup')
    await pressButton('Replace')

    expect(await screen.findByText('Tea')).toBeVisible()
  })
})
