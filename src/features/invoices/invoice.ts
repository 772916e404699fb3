import type { Book, invoiceLines, invoices, SellerProfile, TaxType } from '@/db/schema'
import { type LocalDate, shiftDate } from '@/lib/dates'

const DEFAULT_PAYMENT_DAY_COUNT = 15

type InvoiceRow = typeof invoices.$inferSelect

export const INVOICE_STATUSES = ['draft', 'issued', 'paid', 'cancelled'] as const
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number]

export type InvoiceLine = Omit<typeof invoiceLines.$inferSelect, 'id' | 'invoiceId' | 'lineIndex'>

export type InvoiceClient = Pick<
  InvoiceRow,
  'clientName' | 'clientContact' | 'clientGstin' | 'clientAddress' | 'clientStateCode'
>

export type InvoiceDetails = Pick<
  InvoiceRow,
  | 'placeOfSupply'
  | 'pricesIncludeGst'
  | 'exportCountry'
  | 'exportWithIgst'
  | 'exchangeRate'
  | 'notes'
>

/** Everything that the user enters in the editor. */
export interface InvoiceContent {
  date: LocalDate
  /** Null follows `date` by the default payment term. */
  dueDate: LocalDate | null
  client: InvoiceClient
  details: InvoiceDetails
  lines: InvoiceLine[]
}

/** An invoice as it is shown and printed. A draft takes the next number and the current seller. */
export interface InvoiceDocument {
  status: InvoiceStatus
  number: string
  seller: SellerProfile
  taxType: TaxType
  paidMinor: number
  content: InvoiceContent
}

export interface Invoice extends InvoiceDocument {
  id: string
}

export type InvoiceNumbering = Pick<Book, 'invoicePrefix' | 'nextInvoiceSequence'>

export function getDueDate({ date, dueDate }: Pick<InvoiceContent, 'date' | 'dueDate'>): LocalDate {
  return dueDate ?? shiftDate(date, DEFAULT_PAYMENT_DAY_COUNT)
}

export function formatNextInvoiceNumber({
  invoicePrefix,
  nextInvoiceSequence,
}: InvoiceNumbering): string {
  return `${invoicePrefix}-${String(nextInvoiceSequence).padStart(4, '0')}`
}

export function formatQuantity({ quantity, unit }: InvoiceLine): string {
  return `${quantity} ${unit}`.trim()
}
