import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { EmptyState } from '@/components/data/empty-state'
import { QueryView } from '@/components/data/query-view'
import { useSelectedMonth } from '@/components/hooks/use-selected-month'
import { RowCard } from '@/components/layout/card'
import { Column, SplitRow } from '@/components/layout/flex'
import { MonthSelector } from '@/components/layout/month-selector'
import { TabScrollView } from '@/components/layout/tab-scroll-view'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { useLanguage } from '@/components/theme/appearance'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useActionWithToast } from '@/components/ui/toast'
import { useCommand } from '@/db/use-database'
import { BookTabScreen } from '@/features/books/components/book-tab-screen'
import { useActiveBook } from '@/features/books/use-books'
import { useCategories } from '@/features/categories/use-categories'
import { formatMonth } from '@/lib/date-format'
import { SPACE } from '@/lib/theme'

import { copyBudgets } from '../budget-service'
import { type BudgetMonth, useBudgetMonth } from '../use-budgets'
import { AlertBanner } from './alert-banner'
import { BudgetRow } from './budget-row'
import { BudgetSheet } from './budget-sheet'
import { BudgetFooter, BudgetHeader } from './budget-summary'

export function BudgetsScreen(): ReactNode {
  const [month, setMonth] = useSelectedMonth()
  const monthQuery = useBudgetMonth(month)
  const budgets = monthQuery.data?.budgets ?? []
  return (
    <BookTabScreen accessory={<MonthSelector month={month} onChange={setMonth} />}>
      <TabScrollView>
        <BudgetHeader budgetMonth={monthQuery.data} />
        <QueryView query={monthQuery}>{(budgetMonth) => <BudgetList {...budgetMonth} />}</QueryView>
      </TabScrollView>
      {budgets.length > 0 && <BudgetFooter budgets={budgets} />}
    </BookTabScreen>
  )
}

function BudgetList({ month, budgets, copyableMonth }: BudgetMonth): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const openSheet = useOpenSheet()
  const { id: bookId } = useActiveBook()
  const copying = useActionWithToast(useCommand(copyBudgets))
  const { data: categories = [] } = useCategories()
  const unbudgetedCategories = categories.filter(
    ({ id, kind, archived }) =>
      kind === 'expense' && !archived && !budgets.some((budget) => budget.category.id === id),
  )

  function addBudget(): void {
    openSheet(<BudgetSheet month={month} categories={unbudgetedCategories} />)
  }

  if (budgets.length === 0) {
    return (
      <EmptyState
        icon="speedometer-outline"
        title={t('budgets.emptyTitle', { month: formatMonth(month, language) })}
        message={t('budgets.emptyMessage')}
      >
        {copyableMonth !== null && (
          <Button
            label={t('budgets.copyFrom', { month: formatMonth(copyableMonth, language) })}
            icon="copy-outline"
            onPress={() => copying.run({ bookId, sourceMonth: copyableMonth, targetMonth: month })}
          />
        )}
        <Button
          label={t('budgets.add')}
          icon="add"
          variant={copyableMonth ? 'plain' : 'primary'}
          onPress={addBudget}
        />
      </EmptyState>
    )
  }

  return (
    <Column hasGutters gap="md">
      <AlertBanner budgets={budgets} />
      <SplitRow>
        <Text role="heading" variant="heading">
          {t('shell.tabs.budgets')}
        </Text>
        {unbudgetedCategories.length > 0 && (
          <Button
            label={t('budgets.add')}
            icon="add"
            variant="plain"
            style={styles.addButton}
            onPress={addBudget}
          />
        )}
      </SplitRow>
      <RowCard>
        {budgets.map((budget) => (
          <BudgetRow
            key={budget.category.id}
            budget={budget}
            onPress={() => openSheet(<BudgetSheet month={month} budget={budget} />)}
          />
        ))}
      </RowCard>
    </Column>
  )
}

const styles = StyleSheet.create({ addButton: { marginVertical: -SPACE.md } })
