import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SplitRow } from '@/components/layout/flex'
import { Footer } from '@/components/layout/footer'
import { SummaryHeader } from '@/components/layout/summary-header'
import { Badge } from '@/components/ui/badge'
import { Text } from '@/components/ui/text'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { getMinorUnitDigits } from '@/lib/currency'
import { getMonth } from '@/lib/months'
import { useToday } from '@/platform/today'

import { getDailyAllowance, sumBudgets } from '../budget-level'
import type { BudgetStatus } from '../budget-store'
import type { BudgetMonth } from '../use-budgets'

export function BudgetHeader({ budgetMonth }: { budgetMonth: BudgetMonth | undefined }): ReactNode {
  const { t } = useTranslation()
  const { currency } = useActiveBook()
  const formatMoney = useFormatMoney()
  const today = useToday()
  const budgets = budgetMonth?.budgets ?? []
  const { spentMinor, limitMinor } = sumBudgets(budgets)
  const remainingMinor = limitMinor - spentMinor

  function getLabel(): string {
    if (budgetMonth?.budgets.length === 0) return t('budgets.total')
    return t(remainingMinor < 0 ? 'budgets.overBudgetBy' : 'budgets.leftToSpend')
  }

  function getCaption(): string {
    if (!budgetMonth) return ' '
    if (budgets.length === 0) return t('budgets.noneSet')
    if (budgetMonth.month !== getMonth(today) || remainingMinor <= 0) {
      return t('budgets.count', { count: budgets.length })
    }
    const { amountMinor, dayCount } = getDailyAllowance(
      remainingMinor,
      today,
      getMinorUnitDigits(currency),
    )
    return t('budgets.perDay', {
      amount: formatMoney(amountMinor, { trimFraction: true }),
      count: dayCount,
    })
  }

  return (
    <SummaryHeader
      label={getLabel()}
      value={budgetMonth && formatMoney(Math.abs(remainingMinor))}
      color={remainingMinor < 0 ? 'onHeaderError' : 'onHeader'}
      caption={getCaption()}
    />
  )
}

export function BudgetFooter({ budgets }: { budgets: BudgetStatus[] }): ReactNode {
  const { t } = useTranslation()
  const formatMoney = useFormatMoney({ trimFraction: true })
  const { spentMinor, limitMinor } = sumBudgets(budgets)
  const isOverspent = spentMinor > limitMinor
  return (
    <Footer isAboveTabBar>
      <SplitRow accessible gap="xs">
        <View style={styles.totals}>
          <Text variant="caption" color="textSecondary">
            {t('budgets.spentOfTotal')}
          </Text>
          <Text weight="semibold">
            {t('budgets.spentOfLimit', {
              spent: formatMoney(spentMinor),
              limit: formatMoney(limitMinor),
            })}
          </Text>
        </View>
        <Badge
          tone={isOverspent ? 'error' : 'success'}
          label={t(isOverspent ? 'budgets.overspend' : 'budgets.surplus', {
            amount: formatMoney(Math.abs(limitMinor - spentMinor)),
          })}
        />
      </SplitRow>
    </Footer>
  )
}

const styles = StyleSheet.create({ totals: { flexShrink: 1 } })
