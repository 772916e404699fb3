import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { EmptyState } from '@/components/data/empty-state'
import { Column } from '@/components/layout/flex'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { useLanguage } from '@/components/theme/appearance'
import { Button } from '@/components/ui/button'
import { MonthExportSheet } from '@/features/export/components/month-export-sheet'
import { formatMonth } from '@/lib/date-format'

import type { MonthReport } from '../report-service'
import { CategoryCard } from './category-card'
import { TotalsCard } from './totals-card'
import { MonthBarsCard, NetTrendCard } from './trend-cards'

export const ReportCards = memo(function ReportCards({
  report,
}: {
  report: MonthReport
}): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const openSheet = useOpenSheet()
  const { month, totals, trend } = report
  const hasEntries = totals.entryCount > 0
  const hasTrend = trend.some(({ entryCount }) => entryCount > 0)

  return (
    <Column hasGutters gap="md" style={styles.cards}>
      {hasEntries ? (
        <CategoryCard report={report} type={totals.expenseMinor > 0 ? 'expense' : 'income'} />
      ) : (
        <EmptyState
          icon="pie-chart-outline"
          title={t('reports.emptyTitle', { month: formatMonth(month, language) })}
          message={t('reports.emptyMessage')}
        >
          <Button
            label={t('entries.add')}
            icon="add"
            onPress={() => router.navigate('/entry/new')}
          />
        </EmptyState>
      )}
      {hasTrend && <MonthBarsCard trend={trend} />}
      {hasTrend && <NetTrendCard trend={trend} />}
      {totals.expenseMinor > 0 && totals.incomeMinor > 0 && (
        <CategoryCard report={report} type="income" />
      )}
      {hasEntries && <TotalsCard report={report} />}
      {hasEntries && (
        <Button
          label={t('reports.export')}
          icon="share-outline"
          variant="secondary"
          onPress={() => openSheet(<MonthExportSheet month={month} />)}
        />
      )}
    </Column>
  )
})

const styles = StyleSheet.create({ cards: { flexGrow: 1 } })
