import { and, eq, inArray, max, sql } from 'drizzle-orm'

import type { Reader, Transaction } from '@/db/database'
import { dues, invoiceLines, invoices } from '@/db/schema'
import { invoiceNumberStem } from '@/features/books/book-store'
import { groupBy } from '@/lib/collections'
import type { LocalDate } from '@/lib/dates'
import { createId } from '@/lib/id'
import { normalizeText } from '@/lib/text'

import type { Invoice, InvoiceContent, InvoiceStatus } from './invoice'

type InvoiceRow = typeof invoices.$inferSelect

/** An invoice as stored: a draft has neither a number nor a seller. */
export type StoredInvoice = Omit<Invoice, 'number' | 'seller'> &
  Pick<InvoiceRow, 'bookId' | 'number' | 'seller'>

/** For a draft, these hold only until the seller profile changes, so readers calculate them anew. */
export type StoredTotals = Pick<InvoiceRow, 'taxType' | 'subtotalMinor' | 'gstMinor' | 'totalMinor'>

type InvoiceHeader = StoredTotals &
  Pick<InvoiceRow, 'id' | 'bookId' | 'status' | 'number' | 'seller'>

/** Requires a left join of `dues`. An issued invoice with nothing outstanding is paid. */
export const invoiceStatus = sql<InvoiceStatus>`iif(
  ${invoices.status} = 'issued' and ${dues.paidMinor} is ${dues.amountMinor}, 'paid', ${invoices.status})`

export const CLIENT_COLUMNS = {
  clientName: invoices.clientName,
  clientContact: invoices.clientContact,
  clientGstin: invoices.clientGstin,
  clientAddress: invoices.clientAddress,
  clientStateCode: invoices.clientStateCode,
}

const DETAILS_COLUMNS = {
  placeOfSupply: invoices.placeOfSupply,
  pricesIncludeGst: invoices.pricesIncludeGst,
  exportCountry: invoices.exportCountry,
  exportWithIgst: invoices.exportWithIgst,
  exchangeRate: invoices.exchangeRate,
  notes: invoices.notes,
}

export const LINE_COLUMNS = {
  description: invoiceLines.description,
  gstRate: invoiceLines.gstRate,
  hsnCode: invoiceLines.hsnCode,
  unit: invoiceLines.unit,
  quantity: invoiceLines.quantity,
  unitPriceMinor: invoiceLines.unitPriceMinor,
}

/** Loads whole invoices with two statements, ordered by date and number. */
export async function listStoredInvoices(
  reader: Reader,
  invoiceIds: string[],
): Promise<StoredInvoice[]> {
  const rows = await reader
    .select({
      id: invoices.id,
      bookId: invoices.bookId,
      status: invoiceStatus,
      number: invoices.number,
      seller: invoices.seller,
      taxType: invoices.taxType,
      paidMinor: sql<number>`coalesce(${dues.paidMinor}, 0)`,
      date: invoices.date,
      dueDate: invoices.dueDate,
      client: CLIENT_COLUMNS,
      details: DETAILS_COLUMNS,
    })
    .from(invoices)
    .leftJoin(dues, eq(dues.invoiceId, invoices.id))
    .where(inArray(invoices.id, invoiceIds))
    .orderBy(invoices.date, invoices.number)
  const lineRows = await reader
    .select({ invoiceId: invoiceLines.invoiceId, line: LINE_COLUMNS })
    .from(invoiceLines)
    .where(inArray(invoiceLines.invoiceId, invoiceIds))
    .orderBy(invoiceLines.lineIndex)
  const lineRowsByInvoiceId = groupBy(lineRows, (row) => row.invoiceId)

  return rows.map(({ date, dueDate, client, details, ...invoice }) => {
    const lines = lineRowsByInvoiceId.get(invoice.id)?.map((row) => row.line) ?? []
    return { ...invoice, content: { date, dueDate, client, details, lines } }
  })
}

/** Returns null for a draft, and for an invoice that has not been saved. */
export async function findInvoiceNumber(reader: Reader, invoiceId: string): Promise<string | null> {
  const row = await reader
    .select({ number: invoices.number })
    .from(invoices)
    .where(eq(invoices.id, invoiceId))
    .get()
  return row?.number ?? null
}

/** The highest sequence among a book's issued and cancelled invoices, or 0 when it has none. */
export async function getLastIssuedSequence(reader: Reader, bookId: string): Promise<number> {
  const sequence = sql`cast(substr(${invoices.number}, length(${invoiceNumberStem}) + 1) as integer)`
  const row = await reader
    .select({ sequence: max(sequence).mapWith(Number) })
    .from(invoices)
    .where(eq(invoices.bookId, bookId))
    .get()
  return row?.sequence ?? 0
}

/** The latest date among a book's issued invoices, or null when it has none. */
export async function findLatestIssueDate(
  reader: Reader,
  bookId: string,
): Promise<LocalDate | null> {
  const row = await reader
    .select({ date: max(invoices.date) })
    .from(invoices)
    .where(and(eq(invoices.bookId, bookId), eq(invoices.status, 'issued')))
    .get()
  return row?.date ?? null
}

/** Inserts or updates an invoice and replaces its lines. */
export async function writeInvoice(
  transaction: Transaction,
  { id, ...header }: InvoiceHeader,
  content: InvoiceContent,
  now: Date,
): Promise<void> {
  const { date, dueDate, client, details, lines } = content
  const values = {
    ...header,
    date,
    dueDate,
    ...client,
    ...details,
    clientKey: normalizeText(client.clientName),
  }
  await transaction
    .insert(invoices)
    .values({ ...values, id, createdAt: now.toISOString() })
    .onConflictDoUpdate({ target: invoices.id, set: values })
  await transaction.delete(invoiceLines).where(eq(invoiceLines.invoiceId, id))
  if (lines.length === 0) return
  await transaction
    .insert(invoiceLines)
    .values(lines.map((line, lineIndex) => ({ ...line, id: createId(), invoiceId: id, lineIndex })))
}

export async function markInvoiceCancelled(
  transaction: Transaction,
  invoiceId: string,
): Promise<void> {
  await transaction.update(invoices).set({ status: 'cancelled' }).where(eq(invoices.id, invoiceId))
}

export async function deleteInvoice(transaction: Transaction, invoiceId: string): Promise<void> {
  await transaction.delete(invoices).where(eq(invoices.id, invoiceId))
}
