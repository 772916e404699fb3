import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDateRange } from '@/lib/date-format'
import type { DateRange } from '@/lib/dates'
import { getPeriodRange, PERIODS } from '@/lib/periods'
import { useToday } from '@/platform/today'

import type { FieldProps } from '../hooks/use-form'
import { DateRangeSheet } from '../sheets/date-range-sheet'
import { useOpenSheet } from '../sheets/sheet-provider'
import { useLanguage } from '../theme/appearance'
import { Chip, ChipGroup } from '../ui/chip'
import { Field } from './field'

/** Picks a named period or a custom range. Null means all dates. */
export function PeriodField({ value, onChange }: FieldProps<DateRange | null>): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const today = useToday()
  const openSheet = useOpenSheet()
  const selectedPeriod = PERIODS.find((period) => {
    const { startDate, endDate } = getPeriodRange(period, today)
    return startDate === value?.startDate && endDate === value.endDate
  })

  return (
    <Field label={t('common.period')} hint={value ? formatDateRange(value, language) : undefined}>
      <ChipGroup>
        {PERIODS.map((period) => (
          <Chip
            key={period}
            label={t(`common.periods.${period}`)}
            isSelected={period === selectedPeriod}
            onPress={() => onChange(getPeriodRange(period, today))}
          />
        ))}
        <Chip
          label={t('common.periods.allDates')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        <Chip
          label={t('common.periods.custom')}
          icon="calendar-outline"
          isSelected={value !== null && !selectedPeriod}
          onPress={() => openSheet(<DateRangeSheet initialRange={value} onSelect={onChange} />)}
        />
      </ChipGroup>
    </Field>
  )
}
