import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DataList } from '@/components/data/data-list'
import { EmptyState, NoMatchState } from '@/components/data/empty-state'
import { useSearch } from '@/components/hooks/use-search'
import { SummaryHeader } from '@/components/layout/summary-header'
import { useLanguage } from '@/components/theme/appearance'
import { Button } from '@/components/ui/button'
import { FloatingButton } from '@/components/ui/floating-button'
import { BookTabScreen } from '@/features/books/components/book-tab-screen'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { useCategories } from '@/features/categories/use-categories'
import { formatDate } from '@/lib/date-format'
import { useToday } from '@/platform/today'

import { EMPTY_FILTER, type EntryFilter, isFilterActive } from '../entry-filter'
import { getNetMinor } from '../totals'
import { useBookOverview, useDayBookEntries } from '../use-entries'
import { useEntryFilter } from '../use-entry-filter'
import { DayBookToolbar } from './day-book-toolbar'
import { EntryRow } from './entry-row'

function openNewEntry(): void {
  router.navigate('/entry/new')
}

export function DayBookScreen(): ReactNode {
  const language = useLanguage()
  const today = useToday()
  const [filter, setFilter] = useEntryFilter()
  // Another tab passes a new `visitId` with a filter, to clear the search and the scroll position.
  const { visitId } = useLocalSearchParams<{ visitId?: string }>()
  return (
    <BookTabScreen accessory={formatDate(today, language, 'weekdayDayMonth')}>
      {filter && <DayBook key={visitId} filter={filter} onFilterChange={setFilter} />}
    </BookTabScreen>
  )
}

function DayBook({
  filter,
  onFilterChange,
}: {
  filter: EntryFilter
  onFilterChange: (filter: EntryFilter) => void
}): ReactNode {
  const { t } = useTranslation()
  const search = useSearch()
  const query = {
    bookId: useActiveBook().id,
    filter,
    searchTerm: search.term,
    language: useLanguage(),
  }
  const { data: categories = [] } = useCategories()
  const entriesQuery = useDayBookEntries(query)
  const isBookEmpty = useBookOverview().data?.allTime.entryCount === 0
  const isBlank = isBookEmpty && !isFilterActive(filter) && search.text === ''
  const entries = entriesQuery.data ?? []

  function clearFilters(): void {
    search.setText('')
    onFilterChange(EMPTY_FILTER)
  }

  const header = (
    <>
      <BalanceHeader />
      {!isBlank && (
        <DayBookToolbar
          query={query}
          search={search}
          categories={categories}
          onFilterChange={onFilterChange}
        />
      )}
    </>
  )
  const emptyState = isBlank ? (
    <EmptyState
      icon="book-outline"
      title={t('entries.emptyTitle')}
      message={t('entries.emptyMessage')}
    >
      <Button label={t('entries.add')} icon="add" onPress={openNewEntry} />
      <Button
        label={t('entries.importStatement')}
        variant="plain"
        isCompact
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
  ) : (
    <NoMatchState onClear={clearFilters} />
  )

  return (
    <>
      <DataList
        query={entriesQuery}
        header={header}
        emptyState={emptyState}
        keyExtractor={(entry) => entry.id}
        getItemType={(entry, index) =>
          entries[index - 1]?.date === entry.date ? 'entry' : 'entryWithHeader'
        }
        renderItem={({ item: entry, index }) => {
          const category = categories.find(({ id }) => id === entry.categoryId)
          if (!category) return null
          return (
            <EntryRow
              entry={entry}
              category={category}
              isFirstOfDay={entries[index - 1]?.date !== entry.date}
              isLastOfDay={entries[index + 1]?.date !== entry.date}
            />
          )
        }}
      />
      {entries.length > 0 && <FloatingButton label={t('entries.add')} onPress={openNewEntry} />}
    </>
  )
}

function BalanceHeader(): ReactNode {
  const { t } = useTranslation()
  const formatMoney = useFormatMoney()
  const { allTime, thisMonth } = useBookOverview().data ?? {}
  return (
    <SummaryHeader
      label={t('entries.balance')}
      value={allTime && formatMoney(getNetMinor(allTime))}
      secondaryFigures={[
        {
          label: t('entries.inThisMonth'),
          value: thisMonth && formatMoney(thisMonth.incomeMinor),
          color: thisMonth?.incomeMinor ? 'onHeaderIncome' : 'onHeader',
        },
        {
          label: t('entries.outThisMonth'),
          value: thisMonth && formatMoney(thisMonth.expenseMinor),
        },
      ]}
    />
  )
}
