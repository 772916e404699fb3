import { useState } from 'react'

import { getMonth, type Month } from '@/lib/months'
import { useToday } from '@/platform/today'

/** The month that a tab shows. While it is the current month, it follows the calendar. */
export function useSelectedMonth(): [Month, (month: Month) => void] {
  const currentMonth = getMonth(useToday())
  const [otherMonth, setOtherMonth] = useState<Month | null>(null)
  return [
    otherMonth ?? currentMonth,
    (month) => setOtherMonth(month === currentMonth ? null : month),
  ]
}
