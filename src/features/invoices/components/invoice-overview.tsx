import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { DetailRow } from '@/components/data/detail-row'
import { HeadlineFigure } from '@/components/data/headline-figure'
import { Card, CardContent, RowCard } from '@/components/layout/card'
import { Section } from '@/components/layout/section'
import { ScrollBody } from '@/components/layout/stack-screen'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { useLanguage } from '@/components/theme/appearance'
import { Banner } from '@/components/ui/banner'
import { Text } from '@/components/ui/text'
import { useFormatMoney } from '@/features/books/use-books'
import { PaymentRow } from '@/features/dues/components/payment-row'
import { ReminderSheet } from '@/features/dues/components/reminder-sheet'
import type { Due } from '@/features/dues/due-store'
import { formatDate } from '@/lib/date-format'
import { countDaysBetween } from '@/lib/dates'
import { useToday } from '@/platform/today'

import { listTaxComponents } from '../gst-rules'
import { getDueDate } from '../invoice'
import { getDocumentTotals } from '../invoice-totals'
import type { InvoiceWithPayments } from '../use-invoices'
import { ClientRow, LinesCard } from './invoice-rows'

export function InvoiceOverview({ invoice }: { invoice: InvoiceWithPayments }): ReactNode {
  const { t } = useTranslation()
  const language = useLanguage()
  const formatMoney = useFormatMoney()
  const { status, content, due, paidMinor, payments } = invoice
  const totals = getDocumentTotals(invoice)

  return (
    <ScrollBody>
      {status === 'issued' ? (
        <HeadlineFigure
          label={t('invoices.toCollect')}
          value={formatMoney(totals.totalMinor - paidMinor)}
        />
      ) : (
        <HeadlineFigure label={t('invoices.grandTotal')} value={formatMoney(totals.totalMinor)} />
      )}
      {status === 'issued' && due && <OverdueBanner due={due} />}
      {status === 'cancelled' && (
        <Banner tone="neutral" icon="close-circle" message={t('invoices.cancelledNotice')} />
      )}
      <RowCard>
        <ClientRow document={invoice} />
        <CardContent>
          <DetailRow label={t('common.date')} value={formatDate(content.date, language)} />
          <DetailRow label={t('dues.dueDate')} value={formatDate(getDueDate(content), language)} />
        </CardContent>
      </RowCard>
      {payments.length > 0 && (
        <Section title={t('invoices.payments')}>
          <RowCard>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment} />
            ))}
          </RowCard>
        </Section>
      )}
      <Section title={t('invoices.items')}>
        <LinesCard document={invoice} totals={totals} />
      </Section>
      <Card>
        <DetailRow label={t('invoices.subtotal')} value={formatMoney(totals.subtotalMinor)} />
        {listTaxComponents(invoice).map(({ label, amountKey }) => (
          <DetailRow key={label} label={label} value={formatMoney(totals[amountKey])} />
        ))}
        <DetailRow
          label={t('invoices.grandTotal')}
          value={formatMoney(totals.totalMinor)}
          isTotal
        />
      </Card>
      {content.details.notes !== '' && (
        <Section title={t('invoices.notes')}>
          <Text>{content.details.notes}</Text>
        </Section>
      )}
    </ScrollBody>
  )
}

function OverdueBanner({ due }: { due: Due }): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const lateDayCount = countDaysBetween(due.dueDate, useToday())
  if (lateDayCount <= 0) return null
  return (
    <Banner
      tone="error"
      icon="time"
      message={t('invoices.paymentLate', { count: lateDayCount })}
      actions={[
        {
          label: t('invoices.sendReminder'),
          onPress: () => openSheet(<ReminderSheet dues={[due]} />),
        },
      ]}
    />
  )
}
