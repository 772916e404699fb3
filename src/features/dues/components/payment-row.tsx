import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/data/list-row'
import { SwitchField } from '@/components/data/switch-row'
import { useDateLabels } from '@/components/hooks/use-date-labels'
import { ConfirmSheet } from '@/components/sheets/confirm-sheet'
import { useOpenSheet } from '@/components/sheets/sheet-provider'
import { IconCircle } from '@/components/ui/icon-circle'
import { useCommand } from '@/db/use-database'
import { useFormatMoney } from '@/features/books/use-books'
import { ACCENTS } from '@/lib/theme'

import { undoPayment } from '../payment-service'
import type { Payment } from '../payment-store'

/** A recorded payment. Tapping it offers to undo it. */
export function PaymentRow({
  payment,
  valueDetail,
}: {
  payment: Payment
  valueDetail?: ReactNode
}): ReactNode {
  const { t } = useTranslation()
  const { getShortLabel } = useDateLabels()
  const formatMoney = useFormatMoney()
  const openSheet = useOpenSheet()
  return (
    <ListRow
      title={t(`dues.payments.${payment.direction}`)}
      subtitle={getShortLabel(payment.date)}
      leading={<IconCircle icon="checkmark" accent={ACCENTS.green.light} />}
      value={formatMoney(payment.amountMinor)}
      valueColor={payment.direction === 'owed' ? 'incomeText' : 'text'}
      valueDetail={valueDetail}
      onPress={() => openSheet(<UndoPaymentSheet payment={payment} />)}
    />
  )
}

function UndoPaymentSheet({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation()
  const revertPayment = useCommand(undoPayment)
  const [removesEntry, setRemovesEntry] = useState(true)
  return (
    <ConfirmSheet
      title={t('dues.undoTitle')}
      message={t('dues.undoMessage')}
      confirmLabel={t('dues.undo')}
      isDestructive
      onConfirm={() => revertPayment({ paymentId: payment.id, removesEntry })}
    >
      {payment.entryId !== null && (
        <SwitchField
          title={t('dues.removeEntry')}
          value={removesEntry}
          onChange={setRemovesEntry}
        />
      )}
    </ConfirmSheet>
  )
}
