import { matchStart, scrollToEnd, type Tour } from './tour'

const STATEMENT = Buffer.from(`Date,Narration,Category,Debit,Credit
31/03/2026,Studio fees,Consulting,,"1,25,000.00"
03/04/2026,Kirana,Groceries,1240.50,
31/04/2026,Tea stall,Food,20.00,
Closing balance,,,,
`)

export const SETTINGS_TOURS: Record<string, Tour> = {
  async settings({ app, t, captureScreen }) {
    await app.loadDataSet('Demo with PIN 1234')
    await app.pressDigits('1234')
    await captureScreen('lock')
    await app.pressButton(t('lock.unlock'))
    await app.openTab(t('shell.tabs.more'))
    await captureScreen('more')
    await app.pressButton(matchStart(t('categories.title')))
    await captureScreen('categories')
    await app.pressButton(matchStart(t('categories.defaults.food')))
    await captureScreen('category-edit')
    await app.pressButton(t('common.close'))
    await app.pressButton(t('common.back'))
    await app.pressButton(matchStart(t('pro.title')))
    await captureScreen('pro-trial')
    await app.pressButton(t('common.back'))
    await app.pressButton(matchStart(t('settings.title')))
    await captureScreen('top')
    await scrollToEnd(app)
    await captureScreen('bottom')
    for (const [name, label] of [
      ['theme', t('settings.theme')],
      ['current-pin', t('lock.changePin')],
    ] as const) {
      await app.pressButton(matchStart(label))
      await captureScreen(name)
      await app.pressButton(t('common.close'))
    }
    await app.pressButton(matchStart(t('settings.seller.title')))
    await captureScreen('seller')
    await app.page.goto('/')
    for (let attempt = 0; attempt < 5; attempt++) {
      await app.pressDigits('0000')
      await app.pressButton(t('lock.unlock'))
    }
    await app.page.getByRole('timer').waitFor()
    await captureScreen('lockout')
    await app.pressButton(t('lock.forgotPin'))
    await captureScreen('forgot-pin')
  },

  async data({ app, t, captureScreen }) {
    await app.loadDataSet()
    await app.openTab(t('shell.tabs.more'))
    await app.pressButton(matchStart(t('export.title')))
    await captureScreen('export')
    await app.pressButton(t('common.back'))
    await app.pressButton(matchStart(t('import.title')))
    await captureScreen('import')
    await app.chooseFile(t('import.chooseFile'), 'statement.pdf', Buffer.from('%PDF-1.7'))
    await captureScreen('import-refused')
    await app.chooseFile(t('import.chooseFile'), 'statement.csv', STATEMENT)
    await captureScreen('import-preview')
    await app.page.goto('/backup')
    await app.fillField(t('backup.passphrase'), 'mango river lamp')
    await app.fillField(t('backup.confirmPassphrase'), 'mango river lamp')
    await captureScreen('backup')
    await app.pressButton(t('backup.create'))
    const backup = await app.downloadSharedFile()
    await captureScreen('backup-ready')
    await app.page.goto('/restore')
    await app.getText(t('backup.restoreIntroTitle')).waitFor()
    await captureScreen('restore')
    await app.chooseFile(t('backup.chooseFile'), 'Rokad-backup.rokad', backup)
    await app.fillField(t('backup.passphrase'), 'wrong')
    await app.pressButton(t('backup.open'))
    await app.getText(t('errors.backupWrongPassphrase')).waitFor()
    await captureScreen('restore-wrong-passphrase')
    await app.fillField(t('backup.passphrase'), 'mango river lamp')
    await app.pressButton(t('backup.open'))
    await app.getControl('button', t('backup.restoreAction')).waitFor()
    await captureScreen('restore-review')
    await app.pressButton(t('backup.restoreAction'))
    await captureScreen('restore-confirm')
    await app.simulateCondition('database', 'slow')
    await app.pressButton(t('backup.replace'))
    await captureScreen('restore-progress')
  },

  async faults({ app, t, captureScreen }) {
    await app.loadDataSet()
    await app.simulateCondition('clock', 'in 31 days')
    await app.simulateCondition('store', 'unreachable')
    await app.openTab(t('shell.tabs.more'))
    await captureScreen('backup-reminder')
    await app.pressButton(matchStart(t('pro.title')))
    await app.pressButton(t('pro.subscribe'))
    await captureScreen('pro-lapsed')
    await app.pressButton(t('common.back'))
    await app.simulateCondition('database', 'slow')
    await app.pressButton(matchStart(t('dues.title')))
    await captureScreen('loading')
    await app.pressButton(t('common.back'))
    await app.simulateCondition('database', 'unreadable')
    await app.openTab(t('shell.tabs.budgets'))
    await app.pressButton(t('common.nextMonth'))
    await app.getControl('button', t('common.tryAgain')).waitFor()
    await captureScreen('error')
    await app.simulateCondition('database', 'working')
    await app.page.goto('/invoices')
    await app.pressButton(t('invoices.new'))
    await app.getText(t('pro.descriptions.lapsed')).waitFor()
    await captureScreen('gate-lapsed')
    for (const [name, database, title] of [
      ['not-found', 'working', t('shell.notFoundTitle')],
      ['crash', 'unreadable', t('shell.crashTitle')],
      ['key-missing', 'key missing', t('shell.openFailedTitle')],
    ] as const) {
      await app.simulateCondition('database', database)
      await app.page.goto('/unknown')
      await app.getText(title).waitFor()
      await captureScreen(name)
    }
  },
}
