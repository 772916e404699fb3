import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryScreen } from '@/components/data/query-view'
import { Row } from '@/components/layout/flex'
import { StackScreen } from '@/components/layout/stack-screen'
import { ConfirmSheet } from '@/components/sheets/confirm-sheet'
import type { MenuItem } from '@/components/sheets/menu-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { Button } from '@/components/ui/button'
import { useShowToast } from '@/components/ui/toast'
import { useCommand } from '@/db/use-database'
import { PaymentSheet } from '@/features/dues/components/payment-sheet'

import { cancelInvoice } from '../invoice-service'
import { type InvoiceWithPayments, useInvoice } from '../use-invoices'
import { InvoiceHeaderActions } from './invoice-header-actions'
import { InvoiceOverview } from './invoice-overview'
import { PreviewButton, ShareButton } from './pdf-actions'

/** An issued, paid or cancelled invoice. A draft opens in the editor instead. */
export function InvoiceScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <QueryScreen title={t('invoices.invoice')} query={useInvoice(id)}>
      {(invoice) => <IssuedInvoice invoice={invoice} />}
    </QueryScreen>
  )
}

function IssuedInvoice({ invoice }: { invoice: InvoiceWithPayments }): ReactNode {
  const { t } = useTranslation()
  const openSheet = useOpenSheet()
  const showToast = useShowToast()
  const writeCancellation = useCommand(cancelInvoice)
  const { id, number, status, due, paidMinor } = invoice

  function confirmWhileUnpaid(confirmation: ReactNode): void {
    if (paidMinor > 0) showToast(t('errors.invoiceHasPayments'), 'error')
    else openSheet(confirmation)
  }

  const correctionSheet = (
    <ConfirmSheet
      title={t('invoices.correctTitle', { number })}
      message={t('invoices.correctMessage')}
      confirmLabel={t('invoices.correct')}
      onConfirm={() => router.navigate(`/invoice/${id}/edit`)}
    />
  )
  const cancellationSheet = (
    <ConfirmSheet
      title={t('invoices.cancelTitle', { number })}
      message={t('invoices.cancelMessage')}
      confirmLabel={t('invoices.cancel')}
      cancelLabel={t('invoices.keep')}
      isDestructive
      onConfirm={() => writeCancellation(id)}
    />
  )
  const menuItems: MenuItem[] = [
    {
      label: t('invoices.correct'),
      icon: 'create-outline',
      onPress: () => confirmWhileUnpaid(correctionSheet),
    },
    {
      label: t('invoices.cancel'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => confirmWhileUnpaid(cancellationSheet),
    },
  ]
  const footer = (
    <Row gap="sm">
      <PreviewButton document={invoice} />
      <ShareButton document={invoice} isPrimary={status !== 'issued'} />
      {status === 'issued' && due && (
        <Button
          label={t('invoices.markPaid')}
          isFlexible
          onPress={() => openSheet(<PaymentSheet dues={[due]} />)}
        />
      )}
    </Row>
  )

  return (
    <StackScreen
      title={number}
      headerActions={
        <InvoiceHeaderActions
          document={invoice}
          savedId={id}
          menuItems={status === 'cancelled' ? [] : menuItems}
        />
      }
      footer={footer}
    >
      <InvoiceOverview invoice={invoice} />
    </StackScreen>
  )
}
