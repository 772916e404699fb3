import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { joinDetails, ListRow } from '@/components/data/list-row'
import { RowCard } from '@/components/layout/card'
import { Icon } from '@/components/ui/icon'
import { Avatar } from '@/components/ui/avatar'
import { useFormatMoney } from '@/features/books/use-books'

import { getPlaceOfSupply, isRegistered, listTaxComponents } from '../gst-rules'
import { formatQuantity, type InvoiceDocument } from '../invoice'
import { MAX_LINE_COUNT } from '../invoice-form'
import type { InvoiceTotals } from '../invoice-totals'

// A longer invoice opens collapsed, which keeps it quick to draw and its totals within reach.
const MAX_EXPANDED_LINE_COUNT = 20
const COLLAPSED_LINE_COUNT = 10

export function AddRow({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <ListRow
      title={label}
      titleColor="primary"
      leading={<Icon name="add-circle-outline" size={22} color="primary" />}
      onPress={onPress}
    />
  )
}

/** The client, with the place of supply and the taxes that follow from it. */
export function ClientRow({
  document,
  onPress,
}: {
  document: InvoiceDocument
  onPress?: () => void
}): ReactNode {
  const { t } = useTranslation()
  const { clientName, clientContact } = document.content.client
  const placeOfSupply = getPlaceOfSupply(document)
  const taxNames = listTaxComponents(document)
    .map(({ label }) => label)
    .join(' + ')
  return (
    <ListRow
      title={clientName}
      subtitle={
        joinDetails(
          placeOfSupply && t(`states.${placeOfSupply}`),
          isRegistered(document.seller) && taxNames,
        ) || clientContact
      }
      leading={<Avatar name={clientName} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  )
}

interface LinesCardProps {
  document: InvoiceDocument
  totals: InvoiceTotals
  /** When given, lines can be tapped, and a last row adds one. */
  onLinePress?: (lineIndex: number) => void
}

export function LinesCard({
  document: {
    content: { lines },
    taxType,
  },
  totals,
  onLinePress,
}: LinesCardProps): ReactNode {
  const { t } = useTranslation()
  const formatMoney = useFormatMoney()
  const [isCollapsed, setIsCollapsed] = useState(lines.length > MAX_EXPANDED_LINE_COUNT)
  return (
    <RowCard>
      {(isCollapsed ? lines.slice(0, COLLAPSED_LINE_COUNT) : lines).map((line, index) => (
        <ListRow
          key={index}
          title={line.description}
          subtitle={joinDetails(
            `${formatQuantity(line)} × ${formatMoney(line.unitPriceMinor)}`,
            taxType !== 'none' && `${t('invoices.gst')} ${line.gstRate}%`,
          )}
          value={formatMoney(totals.lines[index]?.amountMinor ?? 0)}
          onPress={onLinePress && (() => onLinePress(index))}
        />
      ))}
      {isCollapsed && (
        <ListRow
          title={t('invoices.showAllItems', { total: lines.length })}
          titleColor="primary"
          leading={<Icon name="chevron-down" size={22} color="primary" />}
          onPress={() => setIsCollapsed(false)}
        />
      )}
      {onLinePress && !isCollapsed && lines.length < MAX_LINE_COUNT && (
        <AddRow label={t('invoices.addItem')} onPress={() => onLinePress(lines.length)} />
      )}
    </RowCard>
  )
}
