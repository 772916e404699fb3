import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/ui/badge'
import { countDaysBetween } from '@/lib/dates'
import { useToday } from '@/platform/today'

import type { Due } from '../due-store'

const DUE_SOON_DAY_COUNT = 3

export function DueBadge({ due }: { due: Due }): ReactNode {
  const { t } = useTranslation()
  const dayCount = countDaysBetween(useToday(), due.dueDate)
  if (due.outstandingMinor === 0) return <Badge tone="success" label={t('dues.statuses.settled')} />
  if (dayCount < 0) return <Badge tone="error" label={t('dues.daysLate', { count: -dayCount })} />
  if (dayCount === 0) return <Badge tone="warning" label={t('dues.dueToday')} />
  if (dayCount <= DUE_SOON_DAY_COUNT) {
    return <Badge tone="warning" label={t('dues.dueInDays', { count: dayCount })} />
  }
  return <Badge tone="info" label={t('dues.statuses.open')} />
}
