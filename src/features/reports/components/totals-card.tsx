import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/data/list-row'
import { RowCard } from '@/components/layout/card'
import { useLanguage } from '@/components/theme/appearance'
import { useFormatMoney } from '@/features/books/use-books'
import { getNetMinor, type Totals } from '@/features/entries/totals'
import { formatMonth } from '@/lib/date-format'
import { shiftMonth } from '@/lib/months'

import type { MonthReport } from '../report-service'

/** The month's totals, each with its change from the previous month. */
export function TotalsCard({
  report: { month, totals, previousTotals },
}: {
  report: MonthReport
}): ReactNode {
  const { t } = useTranslation()
  const formatMoney = useFormatMoney()
  const previousMonthName = formatMonth(shiftMonth(month, -1), useLanguage(), 'monthYear')

  function renderTotal(title: string, getAmountMinor: (monthTotals: Totals) => number): ReactNode {
    const changeMinor = getAmountMinor(totals) - getAmountMinor(previousTotals)
    const direction = changeMinor > 0 ? 'more' : 'less'
    const change = {
      amount: formatMoney(Math.abs(changeMinor), { trimFraction: true }),
      month: previousMonthName,
    }
    return (
      <ListRow
        title={title}
        subtitle={t(`reports.change.${changeMinor === 0 ? 'same' : direction}`, change)}
        value={formatMoney(getAmountMinor(totals))}
      />
    )
  }

  return (
    <RowCard>
      {renderTotal(t('entries.types.income'), ({ incomeMinor }) => incomeMinor)}
      {renderTotal(t('entries.types.expense'), ({ expenseMinor }) => expenseMinor)}
      {renderTotal(t('entries.net'), getNetMinor)}
    </RowCard>
  )
}
