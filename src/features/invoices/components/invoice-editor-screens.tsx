import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { QueryScreen } from '@/components/data/query-view'
import { useToday } from '@/platform/today'

import { createInvoiceContent, duplicateInvoiceContent } from '../invoice-form'
import { useInvoice } from '../use-invoices'
import { InvoiceEditor } from './invoice-editor'

/** With `sourceId`, the new invoice starts as a copy of that one. */
export function NewInvoiceScreen(): ReactNode {
  const today = useToday()
  const { sourceId } = useLocalSearchParams<{ sourceId?: string }>()
  return sourceId ? (
    <DuplicateEditor sourceId={sourceId} />
  ) : (
    <InvoiceEditor initialContent={createInvoiceContent(today)} />
  )
}

function DuplicateEditor({ sourceId }: { sourceId: string }): ReactNode {
  const { t } = useTranslation()
  const today = useToday()
  return (
    <QueryScreen title={t('invoices.new')} query={useInvoice(sourceId)}>
      {({ content }) => <InvoiceEditor initialContent={duplicateInvoiceContent(content, today)} />}
    </QueryScreen>
  )
}

export function EditInvoiceScreen(): ReactNode {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <QueryScreen title={t('invoices.invoice')} query={useInvoice(id)}>
      {(invoice) => <InvoiceEditor initialInvoice={invoice} initialContent={invoice.content} />}
    </QueryScreen>
  )
}
