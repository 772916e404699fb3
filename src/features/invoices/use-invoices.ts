import type { UseQueryResult } from '@tanstack/react-query'

import { type PagedQuery, useDatabaseQuery, usePagedQuery } from '@/db/use-database'
import { useActiveBook } from '@/features/books/use-books'
import { type Due, findInvoiceDue } from '@/features/dues/due-store'
import { listDuePayments, type Payment } from '@/features/dues/payment-store'
import { normalizeText } from '@/lib/text'
import { useToday } from '@/platform/today'

import type { Invoice, InvoiceClient, InvoiceLine } from './invoice'
import { listInvoicePage } from './invoice-list-service'
import {
  getInvoiceSummary,
  type InvoiceListItem,
  type InvoiceQuery,
  type InvoiceSummary,
} from './invoice-list-store'
import { getInvoice } from './invoice-service'
import { listClientSuggestions, listRecentItems, SUGGESTION_COUNT } from './suggestion-store'

export interface InvoiceWithPayments extends Invoice {
  due: Due | null
  payments: Payment[]
}

export function useInvoice(invoiceId: string): UseQueryResult<InvoiceWithPayments> {
  return useDatabaseQuery(['invoice', invoiceId], async (reader) => {
    const due = await findInvoiceDue(reader, invoiceId)
    return {
      ...(await getInvoice(reader, invoiceId)),
      due,
      payments: due ? await listDuePayments(reader, due.id) : [],
    }
  })
}

export function useInvoices(query: InvoiceQuery): PagedQuery<InvoiceListItem> {
  return usePagedQuery(
    ['invoices', query.bookId],
    (reader, cursor) => listInvoicePage(reader, query, cursor),
    { variables: query },
  )
}

export function useInvoiceSummary(): InvoiceSummary | undefined {
  const { id: bookId } = useActiveBook()
  const today = useToday()
  return useDatabaseQuery(
    ['invoice-summary', bookId],
    (reader) => getInvoiceSummary(reader, bookId, today),
    { variables: today },
  ).data
}

export function useClientSuggestions(text: string): InvoiceClient[] {
  const { id: bookId } = useActiveBook()
  return (
    useDatabaseQuery(
      ['client-suggestions', bookId],
      (reader) => listClientSuggestions(reader, bookId, text),
      { variables: text },
    ).data ?? []
  )
}

export function useItemSuggestions(text: string): InvoiceLine[] {
  const { id: bookId } = useActiveBook()
  const { data: items = [] } = useDatabaseQuery(['recent-items', bookId], (reader) =>
    listRecentItems(reader, bookId),
  )
  const searchTerm = normalizeText(text)
  return items
    .filter((item) => normalizeText(item.description).includes(searchTerm))
    .slice(0, SUGGESTION_COUNT)
}
