import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { SearchField } from '@/components/fields/search-field'
import type { Search } from '@/components/hooks/use-search'
import { Card } from '@/components/layout/card'
import { Row } from '@/components/layout/flex'
import { ListToolbar } from '@/components/layout/list-toolbar'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { IconButton } from '@/components/ui/icon-button'
import type { Category } from '@/db/schema'
import { useCategoryName } from '@/features/categories/use-categories'
import { formatDateRange } from '@/lib/date-format'

import type { DayBookQuery } from '../day-book-service'
import { type EntryFilter, isFilterActive } from '../entry-filter'
import { useDayBookTotals } from '../use-entries'
import { FilterSheet } from './filter-sheet'
import { TotalsHeader } from './totals-header'

interface DayBookToolbarProps {
  query: DayBookQuery
  search: Search
  categories: Category[]
  onFilterChange: (filter: EntryFilter) => void
}

export function DayBookToolbar({
  query,
  search,
  categories,
  onFilterChange,
}: DayBookToolbarProps): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const getName = useCategoryName()
  const { filter, language, searchTerm } = query
  const category = categories.find(({ id }) => id === filter.categoryId)

  function renderFilterChip(fieldName: keyof EntryFilter, label: string): ReactNode {
    return (
      <Chip
        label={label}
        accessibilityLabel={t('entries.removeFilter', { label })}
        trailingIcon="close"
        onPress={() => onFilterChange({ ...filter, [fieldName]: null })}
      />
    )
  }

  return (
    <ListToolbar>
      <Row gap="sm">
        <SearchField label={t('entries.search')} value={search.text} onChange={search.setText} />
        <IconButton
          icon="options-outline"
          label={t('entries.filters')}
          variant="outlined"
          onPress={() =>
            openSheet(
              <FilterSheet
                initialFilter={filter}
                categories={categories}
                onApply={onFilterChange}
              />,
            )
          }
        />
      </Row>
      {isFilterActive(filter) && (
        <ChipGroup>
          {filter.range && renderFilterChip('range', formatDateRange(filter.range, language))}
          {filter.type && renderFilterChip('type', t(`entries.types.${filter.type}`))}
          {filter.categoryId !== null &&
            renderFilterChip('categoryId', category ? getName(category) : t('categories.category'))}
        </ChipGroup>
      )}
      {(isFilterActive(filter) || searchTerm !== '') && <FilterTotals query={query} />}
    </ListToolbar>
  )
}

function FilterTotals({ query }: { query: DayBookQuery }): ReactNode {
  const { t } = useTranslation()
  const { data: totals } = useDayBookTotals(query)
  if (!totals?.entryCount) return null
  return (
    <Card isTinted>
      <TotalsHeader title={t('entries.count', { count: totals.entryCount })} totals={totals} />
    </Card>
  )
}
