import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Field } from '@/components/fields/field'
import type { FieldProps } from '@/components/hooks/use-form'
import { Chip, ChipGroup } from '@/components/ui/chip'
import type { Category } from '@/db/schema'

import { useCategoryName } from '../use-categories'

interface CategoryChipsFieldProps extends FieldProps<string | null> {
  categories: Category[]
  /** When given, a first chip with this label selects no category. */
  noneLabel?: string
}

export function CategoryChipsField({
  categories,
  noneLabel,
  value,
  error,
  onChange,
}: CategoryChipsFieldProps): ReactNode {
  const { t } = useTranslation()
  const getName = useCategoryName()
  return (
    <Field label={t('categories.category')} error={error}>
      <ChipGroup>
        {noneLabel !== undefined && (
          <Chip label={noneLabel} isSelected={value === null} onPress={() => onChange(null)} />
        )}
        {categories.map((category) => (
          <Chip
            key={category.id}
            label={getName(category)}
            icon={category.icon}
            iconAccent={category.color}
            isSelected={category.id === value}
            onPress={() => onChange(category.id)}
          />
        ))}
      </ChipGroup>
    </Field>
  )
}
