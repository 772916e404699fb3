import { router } from 'expo-router'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { joinDetails, ListRow } from '@/components/data/list-row'
import { useDateLabels } from '@/components/hooks/use-date-labels'
import { CardSlice } from '@/components/layout/card'
import type { Category } from '@/db/schema'
import { useFormatMoney } from '@/features/books/use-books'
import { CategoryIcon } from '@/features/categories/components/category-icon'
import { useCategoryName } from '@/features/categories/use-categories'
import { SPACE } from '@/lib/theme'

import type { DayBookEntry } from '../day-book-service'
import { formatTags } from '../tags'
import { getSignedAmount } from '../totals'
import { TotalsHeader } from './totals-header'

interface EntryRowProps {
  entry: DayBookEntry
  category: Category
  isFirstOfDay: boolean
  isLastOfDay: boolean
}

/** One entry. The first row of a day also draws the day's header. */
export const EntryRow = memo(function EntryRow({
  entry,
  category,
  isFirstOfDay,
  isLastOfDay,
}: EntryRowProps): ReactNode {
  const formatMoney = useFormatMoney()
  const getName = useCategoryName()
  return (
    <>
      {isFirstOfDay && <DayHeader entry={entry} />}
      <CardSlice isFirst={isFirstOfDay} isLast={isLastOfDay}>
        <ListRow
          title={getName(category)}
          subtitle={joinDetails(entry.note, formatTags(entry.tags))}
          subtitleLines={1}
          leading={<CategoryIcon category={category} />}
          value={formatMoney(getSignedAmount(entry), { showPlus: true })}
          valueColor={entry.type === 'income' ? 'incomeText' : 'text'}
          onPress={() => router.navigate(`/entry/${entry.id}`)}
        />
      </CardSlice>
      {isLastOfDay && <View style={styles.dayGap} />}
    </>
  )
})

function DayHeader({ entry }: { entry: DayBookEntry }): ReactNode {
  const { getRelativeLabel } = useDateLabels()
  return (
    <View style={styles.dayHeader}>
      <TotalsHeader title={getRelativeLabel(entry.date)} totals={entry.dayTotals} />
    </View>
  )
}

const styles = StyleSheet.create({
  dayHeader: { paddingHorizontal: SPACE.lg + 2, paddingBottom: SPACE.sm },
  dayGap: { height: SPACE.lg },
})
