import type { ReactNode } from 'react'

import { formatDate } from '@/lib/date-format'
import type { LocalDate } from '@/lib/dates'

import type { FieldProps } from '../hooks/use-form'
import { DateSheet } from '../sheets/date-sheet'
import { useOpenSheet } from '../sheets/sheet-provider'
import { useLanguage } from '../theme/appearance'
import type { FieldLabels } from './field'
import { PickerField } from './picker-field'

export function DateField({
  label,
  error,
  value,
  onChange,
}: FieldLabels & FieldProps<LocalDate>): ReactNode {
  const language = useLanguage()
  const openSheet = useOpenSheet()
  return (
    <PickerField
      label={label}
      error={error}
      text={formatDate(value, language)}
      icon="calendar-outline"
      onPress={() => openSheet(<DateSheet title={label} initialDate={value} onSelect={onChange} />)}
    />
  )
}
