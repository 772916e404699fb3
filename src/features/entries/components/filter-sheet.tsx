import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Field } from '@/components/fields/field'
import { PeriodField } from '@/components/fields/period-field'
import { Row } from '@/components/layout/flex'
import { Sheet } from '@/components/sheets/sheet'
import { useSheetControls } from '@/components/sheets/sheet-provider'
import { Button } from '@/components/ui/button'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { type Category, ENTRY_TYPES, type EntryType } from '@/db/schema'
import { CategoryChipsField } from '@/features/categories/components/category-chips-field'

import { EMPTY_FILTER, type EntryFilter } from '../entry-filter'

const TYPE_OPTIONS = ['all', ...ENTRY_TYPES] as const

interface FilterSheetProps {
  initialFilter: EntryFilter
  categories: Category[]
  onApply: (filter: EntryFilter) => void
}

export function FilterSheet({ initialFilter, categories, onApply }: FilterSheetProps): ReactNode {
  const { t } = useTranslation()
  const { closeSheet } = useSheetControls()
  const [filter, setFilter] = useState(initialFilter)

  function listCategoriesOfType(type: EntryType | null): Category[] {
    return categories.filter((category) => type === null || category.kind === type)
  }

  function selectType(option: (typeof TYPE_OPTIONS)[number]): void {
    const type = option === 'all' ? null : option
    const category = listCategoriesOfType(type).find(({ id }) => id === filter.categoryId)
    setFilter({ ...filter, type, categoryId: category?.id ?? null })
  }

  function applyFilter(nextFilter: EntryFilter): void {
    closeSheet()
    onApply(nextFilter)
  }

  const footer = (
    <Row gap="sm">
      <Button
        label={t('common.clearFilters')}
        variant="secondary"
        isFlexible
        onPress={() => applyFilter(EMPTY_FILTER)}
      />
      <Button label={t('entries.applyFilters')} isFlexible onPress={() => applyFilter(filter)} />
    </Row>
  )
  return (
    <Sheet title={t('entries.filters')} footer={footer}>
      <PeriodField value={filter.range} onChange={(range) => setFilter({ ...filter, range })} />
      <Field label={t('entries.type')}>
        <SegmentedControl
          options={TYPE_OPTIONS}
          value={filter.type ?? 'all'}
          getLabel={(option) => t(`entries.types.${option}`)}
          onChange={selectType}
        />
      </Field>
      <CategoryChipsField
        categories={listCategoriesOfType(filter.type)}
        noneLabel={t('categories.all')}
        value={filter.categoryId}
        onChange={(categoryId) => setFilter({ ...filter, categoryId })}
      />
    </Sheet>
  )
}
