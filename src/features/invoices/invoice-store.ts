import { and, desc, eq, inArray, max, sql } from 'drizzle-orm'

import type { Reader, Transaction } from '@/db/database'
import { containsText, getRowId } from '@/db/expressions'
import { dues, invoiceLines, invoices } from '@/db/schema'
import { deduplicateBy, groupBy } from '@/lib/collections'
import type { LocalDate } from '@/lib/dates'
import { createId } from '@/lib/id'
import { normalizeText } from '@/lib/text'

import type { Invoice, InvoiceClient, InvoiceContent, InvoiceLine, InvoiceStatus } from './invoice'

type InvoiceRow = typeof invoices.$inferSelect

/** An invoice as stored: a draft has neither a number nor a seller. */
export type StoredInvoice = Omit<Invoice, 'number' | 'seller'> &
  Pick<InvoiceRow, 'bookId' | 'number' | 'seller'>

/** For a draft, these hold only until the seller profile changes, so readers calculate them anew. */
export type StoredTotals = Pick<InvoiceRow, 'taxType' | 'subtotalMinor' | 'gstMinor' | 'totalMinor'>

type InvoiceHeader = StoredTotals &
  Pick<InvoiceRow, 'id' | 'bookId' | 'status' | 'number' | 'seller'>

const SUGGESTION_COUNT = 8
const ITEM_SAMPLE_SIZE = 1000

/** Requires a left join of `dues`. An issued invoice with nothing outstanding is paid. */
export const invoiceStatus = sql<InvoiceStatus>`iif(
  ${invoices.status} = 'issued' and ${dues.paidMinor} is ${dues.amountMinor}, 'paid', ${invoices.status})`

const CLIENT_COLUMNS = {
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

const LINE_COLUMNS = {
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

/** Lists the clients whose name contains `text`, each as on its latest invoice, the most recent first. */
export async function listClientSuggestions(
  reader: Reader,
  bookId: string,
  text: string,
): Promise<InvoiceClient[]> {
  // With a single max(), SQLite takes the other columns from the row that holds the maximum.
  const latestSequence = max(getRowId(invoices))
  const rows = await reader
    .select({ client: CLIENT_COLUMNS, latestSequence })
    .from(invoices)
    .where(and(eq(invoices.bookId, bookId), containsText(invoices.clientKey, text)))
    .groupBy(invoices.clientKey)
    .orderBy(desc(latestSequence))
    .limit(SUGGESTION_COUNT)
  return rows.map((row) => row.client)
}

/** Lists the distinct items of a book's latest invoice lines, the most recent first. */
export async function listRecentItems(reader: Reader, bookId: string): Promise<InvoiceLine[]> {
  const lines = await reader
    .select(LINE_COLUMNS)
    .from(invoices)
    .innerJoin(invoiceLines, eq(invoiceLines.invoiceId, invoices.id))
    .where(eq(invoices.bookId, bookId))
    .orderBy(desc(invoices.date), desc(getRowId(invoices)))
    .limit(ITEM_SAMPLE_SIZE)
  return deduplicateBy(lines, (line) => normalizeText(line.description))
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
