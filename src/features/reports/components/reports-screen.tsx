import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryView } from '@/components/data/query-view'
import { useSelectedMonth } from '@/components/hooks/use-selected-month'
import { MonthSelector } from '@/components/layout/month-selector'
import { SummaryHeader } from '@/components/layout/summary-header'
import { TabScrollView } from '@/components/layout/tab-scroll-view'
import { useLanguage } from '@/components/theme/appearance'
import { useDatabaseQuery } from '@/db/use-database'
import { BookTabScreen } from '@/features/books/components/book-tab-screen'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { getNetMinor } from '@/features/entries/totals'
import { formatMonth } from '@/lib/date-format'
import { getMonth } from '@/lib/months'
import { useToday } from '@/platform/today'

import { getMonthReport } from '../report-service'
import { ReportCards } from './report-cards'

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation()
  const { id: bookId } = useActiveBook()
  const language = useLanguage()
  const currentMonth = getMonth(useToday())
  const formatMoney = useFormatMoney()
  const [selectedMonth, setSelectedMonth] = useSelectedMonth()
  const reportQuery = useDatabaseQuery(
    ['month-report', bookId],
    (reader) => getMonthReport(reader, bookId, selectedMonth),
    { variables: selectedMonth },
  )
  const { totals, month = selectedMonth } = reportQuery.data ?? {}

  return (
    <BookTabScreen accessory={<MonthSelector month={selectedMonth} onChange={setSelectedMonth} />}>
      <TabScrollView>
        <SummaryHeader
          label={
            month === currentMonth
              ? t('reports.netThisMonth')
              : t('reports.netInMonth', { month: formatMonth(month, language) })
          }
          value={totals && formatMoney(getNetMinor(totals), { showPlus: true })}
          secondaryFigures={[
            {
              label: t('entries.types.income'),
              value: totals && formatMoney(totals.incomeMinor),
              color: totals?.incomeMinor ? 'onHeaderIncome' : 'onHeader',
            },
            {
              label: t('entries.types.expense'),
              value: totals && formatMoney(totals.expenseMinor),
            },
          ]}
        />
        <QueryView query={reportQuery}>{(report) => <ReportCards report={report} />}</QueryView>
      </TabScrollView>
    </BookTabScreen>
  )
}
