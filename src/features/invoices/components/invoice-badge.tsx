import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/ui/badge'
import type { Tone } from '@/components/ui/tones'
import type { LocalDate } from '@/lib/dates'
import { useToday } from '@/platform/today'

import type { InvoiceStatus } from '../invoice'

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  issued: 'info',
  paid: 'success',
  cancelled: 'neutral',
}

export function InvoiceBadge({
  status,
  dueDate,
}: {
  status: InvoiceStatus
  dueDate: LocalDate
}): ReactNode {
  const { t } = useTranslation()
  const isOverdue = dueDate < useToday() && status === 'issued'
  if (isOverdue) return <Badge tone="error" label={t('invoices.overdue')} />
  return <Badge tone={STATUS_TONES[status]} label={t(`invoices.statuses.${status}`)} />
}
