import { matchStart, type Tour } from './tour'

export const TRADE_TOURS: Record<string, Tour> = {
  async dues({ app, t, captureScreen }) {
    await app.loadDataSet()
    await app.openTab(t('shell.tabs.more'))
    await app.pressButton(matchStart(t('dues.title')))
    await captureScreen('owed')
    await app.pressButton(t('dues.remind'))
    await captureScreen('remind')
    await app.simulateCondition('whatsApp', 'missing')
    await app.pressButton('WhatsApp')
    await captureScreen('no-whatsapp')
    await app.pressButton(t('common.close'))
    await app.pressButton(/^Corner Tea Stall/)
    await captureScreen('party')
    await app.pressButton(t('dues.paymentActions.owed'))
    await captureScreen('payment')
    await app.pressButton(t('common.close'))
    await app.pressButton(matchStart(t('dues.payments.owed')))
    await captureScreen('undo')
    await app.pressButton(t('common.close'))
    await app.pressButton(t('common.back'))
    await app.chooseOption(t('dues.statuses.settled'))
    await captureScreen('settled')
    await app.chooseOption(t('dues.statuses.settled'))
    await app.chooseOption(t('dues.directions.owe'))
    await captureScreen('owe')
    await app.pressButton(t('dues.add'))
    await app.pressButton(t('common.save'))
    await captureScreen('form-errors')
  },

  async invoices({ app, t, captureScreen }) {
    await app.loadDataSet()
    await app.openTab(t('shell.tabs.invoices'))
    await captureScreen('list')
    await app.pressButton(/INV-0006/)
    await captureScreen('editor')
    for (const [name, label] of [
      ['client', 'Lotus Cafe'],
      ['item', 'Basmati rice'],
      ['details', t('invoices.moreDetails')],
    ] as const) {
      await app.pressButton(matchStart(label))
      await captureScreen(name)
      await app.pressButton(t('common.close'))
    }
    await app.pressButton(t('common.moreActions'))
    await captureScreen('menu')
    await app.pressButton(t('invoices.changeNumbering'))
    await captureScreen('numbering')
    await app.pressButton(t('common.close'))
    for (const [name, number] of [
      ['cancelled', /INV-0002/],
      ['overdue', /INV-0003/],
      ['paid', /INV-0004/],
      ['issued', /INV-0005/],
    ] as const) {
      await app.pressButton(t('common.back'))
      await app.pressButton(number)
      await captureScreen(name)
    }
    await app.pressButton(t('invoices.markPaid'))
    await captureScreen('mark-paid')
    await app.pressButton(t('common.close'))
    await app.pressButton(t('invoices.share'))
    await captureScreen('share')
    await app.pressButton('WhatsApp')
    await captureScreen('pdf')
  },
}
