import { router } from 'expo-router'
import { memo, type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { DataList } from '@/components/data/data-list'
import { EmptyState, NoMatchState } from '@/components/data/empty-state'
import { joinDetails, ListRow } from '@/components/data/list-row'
import { SearchField } from '@/components/fields/search-field'
import { useDateLabels } from '@/components/hooks/use-date-labels'
import { useSearch } from '@/components/hooks/use-search'
import { CardSlice } from '@/components/layout/card'
import { Row } from '@/components/layout/flex'
import { ListToolbar } from '@/components/layout/list-toolbar'
import { SummaryHeader } from '@/components/layout/summary-header'
import { Button } from '@/components/ui/button'
import { Chip, ChipRow } from '@/components/ui/chip'
import { FloatingButton } from '@/components/ui/floating-button'
import { Avatar } from '@/components/ui/avatar'
import { BookTabScreen } from '@/features/books/components/book-tab-screen'
import { useActiveBook, useFormatMoney } from '@/features/books/use-books'
import { useProGate } from '@/features/pro/use-pro-gate'
import { formatFinancialYear } from '@/lib/periods'
import { useToday } from '@/platform/today'

import {
  formatNextInvoiceNumber,
  getDueDate,
  INVOICE_STATUSES,
  type InvoiceStatus,
} from '../invoice'
import type { InvoiceListItem } from '../invoice-list-store'
import { useInvoices, useInvoiceSummary } from '../use-invoices'
import { InvoiceBadge } from './invoice-badge'

export function InvoicesScreen(): ReactNode {
  const { t } = useTranslation()
  return (
    <BookTabScreen
      accessory={t('invoices.financialYear', { years: formatFinancialYear(useToday()) })}
    >
      <InvoiceList />
    </BookTabScreen>
  )
}

function InvoiceList(): ReactNode {
  const { t } = useTranslation()
  const requirePro = useProGate()
  const search = useSearch()
  const [status, setStatus] = useState<InvoiceStatus | null>(null)
  const invoicesQuery = useInvoices({ bookId: useActiveBook().id, status, searchTerm: search.term })
  const invoiceCount = invoicesQuery.data?.length ?? 0
  const isBlank = useInvoiceSummary()?.hasInvoices === false

  function addInvoice(): Promise<void> {
    return requirePro('invoices', () => router.navigate('/invoice/new'))
  }

  function clearFilters(): void {
    search.setText('')
    setStatus(null)
  }

  const toolbar = (
    <ListToolbar>
      <Row>
        <SearchField label={t('invoices.search')} value={search.text} onChange={search.setText} />
      </Row>
      <ChipRow>
        {[null, ...INVOICE_STATUSES].map((option) => (
          <Chip
            key={option ?? 'all'}
            label={t(`invoices.statuses.${option ?? 'all'}`)}
            isSelected={option === status}
            onPress={() => setStatus(option)}
          />
        ))}
      </ChipRow>
    </ListToolbar>
  )
  const blankState = (
    <EmptyState
      icon="receipt-outline"
      title={t('invoices.emptyTitle')}
      message={t('invoices.emptyMessage')}
    >
      <Button label={t('invoices.new')} icon="add" onPress={addInvoice} />
    </EmptyState>
  )

  return (
    <>
      <DataList
        query={invoicesQuery}
        header={
          <>
            <CollectionHeader />
            {!isBlank && toolbar}
          </>
        }
        emptyState={isBlank ? blankState : <NoMatchState onClear={clearFilters} />}
        keyExtractor={(invoice) => invoice.id}
        renderItem={({ item, index }) => (
          <CardSlice isFirst={index === 0} isLast={index === invoiceCount - 1}>
            <InvoiceRow invoice={item} />
          </CardSlice>
        )}
      />
      {invoiceCount > 0 && <FloatingButton label={t('invoices.new')} onPress={addInvoice} />}
    </>
  )
}

function CollectionHeader(): ReactNode {
  const { t } = useTranslation()
  const formatMoney = useFormatMoney()
  const summary = useInvoiceSummary()
  return (
    <SummaryHeader
      label={t('invoices.toCollect')}
      value={summary && formatMoney(summary.outstandingMinor)}
      secondaryFigures={[
        {
          label: t('invoices.overdue'),
          value: summary && formatMoney(summary.overdueMinor),
          color: summary?.overdueMinor ? 'onHeaderError' : 'onHeader',
        },
        { label: t('invoices.gstThisMonth'), value: summary && formatMoney(summary.monthGstMinor) },
      ]}
    />
  )
}

const InvoiceRow = memo(function InvoiceRow({ invoice }: { invoice: InvoiceListItem }): ReactNode {
  const book = useActiveBook()
  const formatMoney = useFormatMoney()
  const { getShortLabel } = useDateLabels()
  return (
    <ListRow
      title={invoice.clientName}
      subtitle={joinDetails(
        invoice.number ?? formatNextInvoiceNumber(book),
        getShortLabel(invoice.date),
      )}
      leading={<Avatar name={invoice.clientName} />}
      value={formatMoney(invoice.totalMinor)}
      valueColor={invoice.status === 'cancelled' ? 'textSecondary' : 'text'}
      valueDetail={<InvoiceBadge status={invoice.status} dueDate={getDueDate(invoice)} />}
      onPress={() =>
        router.navigate(
          invoice.status === 'draft' ? `/invoice/${invoice.id}/edit` : `/invoice/${invoice.id}`,
        )
      }
    />
  )
})
