import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { Column, Row } from '@/components/layout/flex'
import { FittedText } from '@/components/ui/fitted-text'
import { Text } from '@/components/ui/text'
import { useFormatMoney } from '@/features/books/use-books'

import type { InvoiceTotals } from '../invoice-totals'

/** The live totals, pinned above the editor's buttons. */
export function TotalsBar({ totals }: { totals: InvoiceTotals }): ReactNode {
  const { t } = useTranslation()
  return (
    <Row gap="sm" style={styles.bar}>
      <Total label={t('invoices.subtotal')} amountMinor={totals.subtotalMinor} />
      <Total label={t('invoices.gst')} amountMinor={totals.gstMinor} />
      <Total label={t('invoices.grandTotal')} amountMinor={totals.totalMinor} isGrandTotal />
    </Row>
  )
}

function Total({
  label,
  amountMinor,
  isGrandTotal,
}: {
  label: string
  amountMinor: number
  isGrandTotal?: boolean
}): ReactNode {
  const amount = useFormatMoney()(amountMinor)
  const align = isGrandTotal ? 'right' : 'left'
  return (
    <Column
      accessible
      aria-label={`${label} ${amount}`}
      isFlexible
      style={isGrandTotal && styles.grandTotal}
    >
      <Text variant="caption" color="textSecondary" align={align} numberOfLines={1}>
        {label}
      </Text>
      <FittedText
        variant={isGrandTotal ? 'title' : 'heading'}
        weight={isGrandTotal ? 'semibold' : 'regular'}
        align={align}
      >
        {amount}
      </FittedText>
    </Column>
  )
}

const styles = StyleSheet.create({ bar: { alignItems: 'flex-start' }, grandTotal: { flex: 1.3 } })
