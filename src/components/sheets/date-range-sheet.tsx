import { lazy, type ReactNode, Suspense, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { formatDateRange } from '@/lib/date-format'
import type { DateRange, LocalDate } from '@/lib/dates'
import { useToday } from '@/platform/today'

import { useLanguage } from '../theme/appearance'
import { Button } from '../ui/button'
import { Text } from '../ui/text'
import { Sheet } from './sheet'
import { useSheetControls } from './sheet-provider'

const RangeCalendar = lazy(() => import('../ui/range-calendar'))

interface DateRangeSheetProps {
  initialRange: DateRange | null
  onSelect: (range: DateRange) => void
}

/** Picks a range with two taps, in either order. One tap picks a single day. */
export function DateRangeSheet({ initialRange, onSelect }: DateRangeSheetProps): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const today = useToday()
  const { closeSheet } = useSheetControls()
  const [range, setRange] = useState(initialRange)
  const [firstDate, setFirstDate] = useState<LocalDate | null>(null)

  function selectDate(date: LocalDate): void {
    const otherDate = firstDate ?? date
    setRange(
      date < otherDate
        ? { startDate: date, endDate: otherDate }
        : { startDate: otherDate, endDate: date },
    )
    setFirstDate(firstDate ? null : date)
  }

  function confirmRange(): void {
    closeSheet()
    if (range) onSelect(range)
  }

  return (
    <Sheet
      title={t('common.chooseDates')}
      footer={<Button label={t('common.done')} isDisabled={!range} onPress={confirmRange} />}
    >
      <Text aria-live="polite" color="textSecondary">
        {range ? formatDateRange(range, language) : t('common.chooseDatesHint')}
      </Text>
      <Suspense>
        <RangeCalendar
          initialDate={initialRange?.startDate ?? today}
          range={range}
          onDayPress={selectDate}
        />
      </Suspense>
    </Sheet>
  )
}
