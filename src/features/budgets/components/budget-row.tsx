import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { ListRow } from '@/components/data/list-row'
import { Column } from '@/components/layout/flex'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { useFormatMoney } from '@/features/books/use-books'
import { CategoryIcon } from '@/features/categories/components/category-icon'
import { useCategoryName } from '@/features/categories/use-categories'
import { formatCount } from '@/lib/money'
import type { ColorName } from '@/lib/theme'

import { type BudgetLevel, getBudgetLevel, getSpentPercent } from '../budget-level'
import type { BudgetStatus } from '../budget-store'

const LEVEL_COLORS: Record<BudgetLevel, ColorName> = {
  normal: 'incomeFill',
  warning: 'warningFill',
  exceeded: 'error',
}

export function BudgetRow({
  budget: { category, spentMinor, limitMinor },
  onPress,
}: {
  budget: BudgetStatus
  onPress: () => void
}): ReactNode {
  const { t } = useTranslation()
  const formatMoney = useFormatMoney({ trimFraction: true })
  const name = useCategoryName()(category)
  const level = getBudgetLevel(spentMinor, limitMinor)
  const percent = getSpentPercent(spentMinor, limitMinor)
  const isExceeded = level === 'exceeded'

  return (
    <Touchable onPress={onPress}>
      <ListRow
        title={name}
        subtitle={t('budgets.spentOfLimit', {
          spent: formatMoney(spentMinor),
          limit: formatMoney(limitMinor),
        })}
        leading={<CategoryIcon category={category} />}
        value={t(isExceeded ? 'budgets.over' : 'budgets.left', {
          amount: formatMoney(Math.abs(limitMinor - spentMinor)),
        })}
        valueColor={isExceeded ? 'error' : 'text'}
        valueDetail={
          <Text variant="caption" color="textSecondary">{`${formatCount(percent)}%`}</Text>
        }
      />
      <Column hasGutters style={styles.bar}>
        <ProgressBar
          percent={percent}
          color={LEVEL_COLORS[level]}
          label={`${name}: ${t(`budgets.levels.${level}`)}`}
        />
      </Column>
    </Touchable>
  )
}

const styles = StyleSheet.create({ bar: { paddingBottom: 14 } })
