import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Card } from '@/components/layout/card'
import { Column, Row } from '@/components/layout/flex'
import { useTheme } from '@/components/theme/appearance'
import { FittedText } from '@/components/ui/fitted-text'
import { Circle } from '@/components/ui/icon-circle'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import type { EntryType } from '@/db/schema'
import { useFormatMoney } from '@/features/books/use-books'
import { useCategoryName } from '@/features/categories/use-categories'
import type { CategoryTotal } from '@/features/entries/category-totals'
import { useEntryFilter } from '@/features/entries/use-entry-filter'
import { sumBy } from '@/lib/collections'
import { createId } from '@/lib/id'
import { getMonthRange } from '@/lib/months'
import { MAX_CONTROL_FONT_SCALE, SPACE } from '@/lib/theme'

import { formatShare, splitSmallestTotals } from '../chart-data'
import type { MonthReport } from '../report-service'
import { CategoryDonut, type Slice } from './category-donut'

type LegendItem = Slice & { key: string; onPress: () => void }

/** A donut of one entry type beside its ranked categories. */
export function CategoryCard({
  report,
  type,
}: {
  report: MonthReport
  type: EntryType
}): ReactNode {
  const { t } = useTranslation()
  const { colors, getAccent } = useTheme()
  const hasLargeText = useWindowDimensions().fontScale > MAX_CONTROL_FONT_SCALE
  const getName = useCategoryName()
  const [, setFilter] = useEntryFilter()
  const [isExpanded, setIsExpanded] = useState(false)
  const rankedTotals = report.categoryTotals.filter(({ category }) => category.kind === type)
  const totalMinor = sumBy(rankedTotals, (total) => total.amountMinor)
  const { largest, smallest } = splitSmallestTotals(rankedTotals)

  function openDayBook(categoryId: string): void {
    setFilter({ range: getMonthRange(report.month), type: null, categoryId })
    router.navigate({ pathname: '/', params: { visitId: createId() } })
  }

  function toLegendItem({ category, amountMinor }: CategoryTotal): LegendItem {
    return {
      key: category.id,
      label: getName(category),
      amountMinor,
      color: getAccent(category.color),
      onPress: () => openDayBook(category.id),
    }
  }

  const items = largest.map(toLegendItem)
  if (smallest.length > 0) {
    items.push({
      key: 'smallest',
      label: t('reports.otherCategories', { count: smallest.length }),
      amountMinor: sumBy(smallest, (total) => total.amountMinor),
      color: colors.outline,
      onPress: () => setIsExpanded(!isExpanded),
    })
  }

  return (
    <Card>
      <Text role="heading" variant="heading">
        {t(`reports.byCategory.${type}`)}
      </Text>
      <View style={[styles.body, !hasLargeText && styles.sideBySide]}>
        <CategoryDonut slices={items} totalLabel={t(`reports.donutTotal.${type}`)} />
        <View style={hasLargeText ? styles.legendBelow : styles.legendBeside}>
          {items.map((item) => (
            <LegendRow key={item.key} item={item} totalMinor={totalMinor} />
          ))}
        </View>
      </View>
      {isExpanded && smallest.length > 0 && (
        <View style={[styles.smallest, { borderTopColor: colors.divider }]}>
          {smallest.map(toLegendItem).map((item) => (
            <LegendRow key={item.key} item={item} totalMinor={totalMinor} />
          ))}
        </View>
      )}
    </Card>
  )
}

function LegendRow({ item, totalMinor }: { item: LegendItem; totalMinor: number }): ReactNode {
  const formatMoney = useFormatMoney()
  return (
    <Touchable hitSlop={2} style={styles.row} onPress={item.onPress}>
      <Circle size={10} color={item.color} />
      <Column isFlexible>
        <Row gap="sm">
          <Text variant="caption" numberOfLines={2} style={styles.label}>
            {item.label}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatShare(item.amountMinor, totalMinor)}
          </Text>
        </Row>
        <FittedText variant="caption" weight="semibold">
          {formatMoney(item.amountMinor)}
        </FittedText>
      </Column>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  body: { alignItems: 'center', gap: SPACE.lg },
  sideBySide: { flexDirection: 'row' },
  legendBeside: { flex: 1 },
  legendBelow: { alignSelf: 'stretch' },
  smallest: { paddingTop: SPACE.sm, borderTopWidth: 1 },
  row: {
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.xs,
  },
  label: { flex: 1 },
})
