import { matchStart, scrollToEnd, type Tour } from './tour'

export const BOOK_TOURS: Record<string, Tour> = {
  async start({ app, t, captureScreen }) {
    await app.page.goto('/')
    await app.getText(t('onboarding.title')).waitFor()
    await captureScreen('onboarding')
    await app.pressButton(matchStart(t('books.currency')))
    await captureScreen('currencies')
    await app.pressButton(t('common.close'))
    await app.getControl('switch', t('onboarding.pin')).click()
    await captureScreen('new-pin')
    await app.pressButton(t('common.close'))
    await app.fillField(t('books.name'), 'Shop')
    await app.pressButton(t('books.create'))
    for (const tab of ['dayBook', 'reports', 'budgets', 'invoices'] as const) {
      await app.openTab(t(`shell.tabs.${tab}`))
      await captureScreen(`${tab}-empty`)
    }
    await app.pressButton(t('invoices.new'))
    await captureScreen('pro-gate')
    await app.pressButton(t('pro.startTrial'))
    await captureScreen('invoice-new')
    await app.page.goto('/dues')
    await app.getText(t('dues.empty.owed.title')).waitFor()
    await captureScreen('dues-empty')
    await app.page.goto('/export')
    await app.getText(t('errors.exportNoEntries')).waitFor()
    await captureScreen('export-empty')
  },

  async dayBook({ app, t, captureScreen }) {
    await app.loadDataSet()
    await app.getControl('button', t('entries.add')).waitFor()
    await captureScreen('list')
    await app.pressButton(t('entries.filters'))
    await app.chooseOption(t('common.periods.thisMonth'))
    await app.chooseOption(t('entries.types.expense'))
    await captureScreen('filters')
    await app.chooseOption(t('common.periods.custom'))
    await app.pressButton(/^3 /)
    await app.pressButton(/^12 /)
    await captureScreen('range')
    await app.pressButton(t('common.close'))
    await app.pressButton(t('entries.applyFilters'))
    await captureScreen('filtered')
    await app.fillSearch('zzz')
    await captureScreen('no-match')
    await app.pressButton(/^Shop/)
    await captureScreen('switcher')
    await app.pressButton(t('books.manage'))
    await captureScreen('books')
    await app.pressButton(/^Home/)
    await captureScreen('book-menu')
    await app.pressButton(t('books.edit'))
    await captureScreen('book-edit')
    await app.pressButton(t('common.close'))
    await app.pressButton(/^Home/)
    await app.pressButton(t('books.delete'))
    await captureScreen('book-delete')
  },

  async entry({ app, t, captureScreen }) {
    await app.loadDataSet()
    await app.pressButton(t('entries.add'))
    await app.pressButton(t('common.save'))
    await captureScreen('errors')
    await app.pressDigits('120')
    await app.pressButton(t('entries.keys.plus'))
    await app.pressDigits('35')
    await app.chooseOption(t('categories.defaults.food'))
    await captureScreen('new')
    for (const [name, label] of [
      ['tags', t('entries.tags')],
      ['date', t('common.date')],
      ['categories', t('categories.all')],
    ] as const) {
      await app.pressButton(matchStart(label))
      await captureScreen(name)
      await app.pressButton(t('common.close'))
    }
    await app.simulateCondition('database', 'full')
    await app.pressButton(t('common.save'))
    await captureScreen('save-failed')
    await app.pressButton(t('common.close'))
    await captureScreen('discard')
    await app.pressButton(t('common.discard'))
    await app.pressButton(/Counter sales/)
    await captureScreen('edit')
    await app.pressButton(t('entries.delete'))
    await captureScreen('delete')
  },

  async reports({ app, t, captureScreen }) {
    await app.loadDataSet()
    await app.openTab(t('shell.tabs.reports'))
    await app.getText(t('reports.lastSixMonths')).waitFor()
    await captureScreen('top')
    await app
      .getText(t('reports.netTrend'))
      .evaluate((heading) => heading.scrollIntoView({ block: 'center' }))
    await captureScreen('charts')
    await scrollToEnd(app)
    await captureScreen('bottom')
    await app.pressButton(t('reports.export'))
    await captureScreen('export')
    await app.pressButton(t('common.close'))
    await app.openTab(t('shell.tabs.budgets'))
    await captureScreen('budgets')
    await app.pressButton(t('budgets.add'))
    await captureScreen('budget-add')
    await app.pressButton(t('common.close'))
    await app.pressButton(matchStart(t('categories.defaults.food')))
    await captureScreen('budget-edit')
    await app.pressButton(t('common.close'))
    await app.pressButton(t('common.nextMonth'))
    await captureScreen('budgets-copy')
    await app.simulateCondition('notifications', 'denied')
    await app.page.reload()
    await app.getText(t('budgets.notificationsOff')).waitFor()
    await captureScreen('budgets-banner')
  },

  async extremes({ app, t, captureScreen }) {
    await app.loadDataSet('Long names, large amounts')
    await app.pressButton(matchStart(t('categories.defaults.sales')))
    await captureScreen('entry')
    await app.pressButton(t('common.close'))
    await captureScreen('day-book')
    await app.openTab(t('shell.tabs.reports'))
    await app.getText(t('reports.lastSixMonths')).waitFor()
    await captureScreen('reports')
    await app.pressButton(t('common.previousMonth'))
    await captureScreen('only-income')
    await app.pressButton(t('common.nextMonth'))
    await app
      .getText(t('reports.netTrend'))
      .evaluate((heading) => heading.scrollIntoView({ block: 'center' }))
    await captureScreen('charts')
    for (const tab of ['budgets', 'invoices'] as const) {
      await app.openTab(t(`shell.tabs.${tab}`))
      await captureScreen(tab)
    }
    await app.pressButton(/INV-0002/)
    await captureScreen('invoice-editor')
    await app.page.goto('/dues')
    await app.getControl('button', t('dues.settle')).waitFor()
    await captureScreen('dues')
    await app.pressButton(/^Shree/)
    await captureScreen('party')
  },
}
