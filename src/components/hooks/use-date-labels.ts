import { useTranslation } from 'react-i18next'

import { formatShortDate } from '@/lib/date-format'
import { type LocalDate, shiftDate } from '@/lib/dates'
import { useToday } from '@/platform/today'

import { useLanguage } from '../theme/appearance'

interface DateLabels {
  /** `12 Aug`, with the year when it is not the current one. */
  getShortLabel: (date: LocalDate) => string
  /** `Today`, `Yesterday`, or the date with its weekday. */
  getRelativeLabel: (date: LocalDate) => string
}

export function useDateLabels(): DateLabels {
  const { t } = useTranslation()
  const language = useLanguage()
  const today = useToday()
  return {
    getShortLabel: (date) => formatShortDate(date, language, today),
    getRelativeLabel(date) {
      if (date === today) return t('common.today')
      if (date === shiftDate(today, -1)) return t('common.yesterday')
      return formatShortDate(date, language, today, 'weekdayDayMonth')
    },
  }
}
