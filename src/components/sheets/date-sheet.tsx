import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { LocalDate } from '@/lib/dates'
import { usePlatform } from '@/platform/use-platform'

import { useAppearance } from '../theme/appearance'
import { Button } from '../ui/button'
import { Sheet } from './sheet'
import { useSheetControls } from './sheet-provider'

interface DateSheetProps {
  title: string
  initialDate: LocalDate
  onSelect: (date: LocalDate) => void
}

/** Picks one day with the platform's own date picker. */
export function DateSheet({ title, initialDate, onSelect }: DateSheetProps): ReactNode {
  const { t } = useTranslation()
  const { theme, language } = useAppearance()
  const { closeSheet } = useSheetControls()
  const { presentation, Picker } = usePlatform().datePicker
  const [date, setDate] = useState(initialDate)

  function confirmDate(selectedDate: LocalDate): void {
    closeSheet()
    onSelect(selectedDate)
  }

  const pickerProps = { value: date, language, theme, onDismiss: closeSheet }
  if (presentation === 'dialog') return <Picker {...pickerProps} onSelect={confirmDate} />

  // The inline picker also reports each turn of its month and year wheels, so it needs a button.
  return (
    <Sheet
      title={title}
      footer={<Button label={t('common.done')} onPress={() => confirmDate(date)} />}
    >
      <Picker {...pickerProps} onSelect={setDate} />
    </Sheet>
  )
}
