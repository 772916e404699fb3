import { router, useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DataList } from '@/components/data/data-list'
import { EmptyState, NoMatchState } from '@/components/data/empty-state'
import { HeadlineFigure } from '@/components/data/headline-figure'
import { SearchField } from '@/components/fields/search-field'
import { useSearch } from '@/components/hooks/use-search'
import { Column, Row } from '@/components/layout/flex'
import { ListToolbar } from '@/components/layout/list-toolbar'
import { StackScreen } from '@/components/layout/stack-screen'
import { Button } from '@/components/ui/button'
import { Chip } from '@/components/ui/chip'
import { FloatingButton } from '@/components/ui/floating-button'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { DUE_DIRECTIONS, type DueDirection } from '@/db/schema'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'

import { useDues, useDueTotals } from '../use-dues'
import { DueCard } from './due-card'

export function DuesScreen(): ReactNode {
  // The form passes a new `visitId` with the direction of its due, to reset the list to that due.
  const { direction = 'owed', visitId } = useLocalSearchParams<{
    direction?: DueDirection
    visitId?: string
  }>()
  return <DueList key={visitId} initialDirection={direction} />
}

function DueList({ initialDirection }: { initialDirection: DueDirection }): ReactNode {
  const { t } = useTranslation()
  const formatMoney = useFormatMoney()
  const search = useSearch()
  const [direction, setDirection] = useState(initialDirection)
  const [showsSettled, setShowsSettled] = useState(false)
  const totals = useDueTotals(direction)
  const duesQuery = useDues({
    bookId: useActiveBook().id,
    direction,
    status: showsSettled ? 'settled' : 'open',
    searchTerm: search.term,
  })
  const emptyKind = showsSettled ? 'settled' : direction

  function addDue(): void {
    router.navigate({ pathname: '/due/new', params: { direction } })
  }

  const header = (
    <ListToolbar>
      <SegmentedControl
        options={DUE_DIRECTIONS}
        value={direction}
        getLabel={(option) => t(`dues.directions.${option}`)}
        onChange={setDirection}
      />
      <HeadlineFigure
        label={t(`dues.totals.${direction}`)}
        value={totals && formatMoney(totals.outstandingMinor)}
      />
      <Row gap="sm">
        <SearchField label={t('dues.search')} value={search.text} onChange={search.setText} />
        <Chip
          label={t('dues.statuses.settled')}
          icon="checkmark-done"
          isSelected={showsSettled}
          onPress={() => setShowsSettled(!showsSettled)}
        />
      </Row>
    </ListToolbar>
  )
  const emptyState =
    search.term === '' ? (
      <EmptyState
        icon="people-outline"
        title={t(`dues.empty.${emptyKind}.title`)}
        message={t(`dues.empty.${emptyKind}.message`)}
      >
        {showsSettled ? (
          <Button
            label={t('dues.showOpen')}
            variant="secondary"
            onPress={() => setShowsSettled(false)}
          />
        ) : (
          <Button label={t('dues.add')} icon="add" onPress={addDue} />
        )}
      </EmptyState>
    ) : (
      <NoMatchState onClear={() => search.setText('')} />
    )

  return (
    <StackScreen title={t('dues.title')}>
      <Column isFlexible>
        <DataList
          query={duesQuery}
          header={header}
          emptyState={emptyState}
          keyExtractor={(due) => due.id}
          renderItem={({ item }) => <DueCard due={item} />}
        />
        {Boolean(duesQuery.data?.length) && (
          <FloatingButton label={t('dues.add')} onPress={addDue} />
        )}
      </Column>
    </StackScreen>
  )
}
