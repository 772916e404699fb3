import { and, eq, ne, or, sql } from 'drizzle-orm'

import type { Reader } from '@/db/database'
import { containsText, getRowId, isInDateRange, sumIntegers } from '@/db/expressions'
import { createKeyset, createPage, type Cursor, type Page, PAGE_SIZE } from '@/db/pagination'
import { dues, invoices } from '@/db/schema'
import { type DueTotals, sumDues } from '@/features/dues/due-store'
import type { DateRange, LocalDate } from '@/lib/dates'
import { getMonth, getMonthRange } from '@/lib/months'

import type { InvoiceStatus } from './invoice'
import { invoiceStatus } from './invoice-store'

export interface InvoiceQuery {
  bookId: string
  status: InvoiceStatus | null
  searchTerm: string
}

export interface InvoiceListItem extends Cursor {
  id: string
  status: InvoiceStatus
  number: string | null
  clientName: string
  dueDate: LocalDate | null
  totalMinor: number
}

export interface InvoiceSummary extends DueTotals {
  monthGstMinor: number
  hasInvoices: boolean
}

/** Lists one page of invoices with their stored totals, the newest first. */
export async function listStoredInvoicePage(
  reader: Reader,
  { bookId, status, searchTerm }: InvoiceQuery,
  cursor: Cursor | null,
): Promise<Page<InvoiceListItem>> {
  const keyset = createKeyset(invoices.date, getRowId(invoices), 'desc')
  const matchesSearch = or(
    containsText(invoices.clientKey, searchTerm),
    containsText(sql`lower(${invoices.number})`, searchTerm),
  )
  const items = await reader
    .select({
      id: invoices.id,
      sequence: getRowId(invoices),
      status: invoiceStatus,
      number: invoices.number,
      clientName: invoices.clientName,
      date: invoices.date,
      dueDate: invoices.dueDate,
      totalMinor: invoices.totalMinor,
    })
    .from(invoices)
    .leftJoin(dues, eq(dues.invoiceId, invoices.id))
    .where(
      and(
        eq(invoices.bookId, bookId),
        status ? eq(invoiceStatus, status) : undefined,
        searchTerm === '' ? undefined : matchesSearch,
        keyset.isAfter(cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(PAGE_SIZE)
  return createPage(items, ({ date, sequence }) => ({ date, sequence }))
}

/** Drafts and cancelled invoices count in none of these figures. */
export async function getInvoiceSummary(
  reader: Reader,
  bookId: string,
  today: LocalDate,
): Promise<InvoiceSummary> {
  const row = await reader
    .select({ gstMinor: sumIntegers(invoices.gstMinor) })
    .from(invoices)
    .where(
      and(
        eq(invoices.bookId, bookId),
        eq(invoices.status, 'issued'),
        isInDateRange(invoices.date, getMonthRange(getMonth(today))),
      ),
    )
    .get()
  const dueTotals = await sumDues(
    reader,
    { bookId, direction: 'owed', isInvoicesOnly: true },
    today,
  )
  const anyInvoice = await reader
    .select({ id: invoices.id })
    .from(invoices)
    .where(eq(invoices.bookId, bookId))
    .limit(1)
    .get()
  return { ...dueTotals, monthGstMinor: row?.gstMinor ?? 0, hasInvoices: anyInvoice !== undefined }
}

/** Lists the ids of issued and cancelled invoices, ordered by date and number. */
export async function listNumberedInvoiceIds(
  reader: Reader,
  bookId: string,
  range: DateRange | null,
): Promise<string[]> {
  const rows = await reader
    .select({ id: invoices.id })
    .from(invoices)
    .where(
      and(
        eq(invoices.bookId, bookId),
        ne(invoices.status, 'draft'),
        isInDateRange(invoices.date, range),
      ),
    )
    .orderBy(invoices.date, invoices.number)
  return rows.map((row) => row.id)
}
