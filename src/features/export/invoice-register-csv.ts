import type { Reader } from '@/db/database'
import { getPlaceOfSupply } from '@/features/invoices/gst-rules'
import type { Invoice } from '@/features/invoices/invoice'
import { listNumberedInvoiceIds } from '@/features/invoices/invoice-list-store'
import { isNumbered } from '@/features/invoices/invoice-service'
import { listStoredInvoices } from '@/features/invoices/invoice-store'
import { getDocumentTotals } from '@/features/invoices/invoice-totals'
import { escapeCsvText } from '@/lib/csv'
import { type CurrencyCode, getMinorUnitDigits } from '@/lib/currency'
import { formatState } from '@/lib/gst-states'
import { formatPlainAmount } from '@/lib/money'
import { ignoreProgress, processInBatches } from '@/lib/progress'

import type { ExportRequest, WriteRows } from './export-request'

const REGISTER_HEADER = [
  'number',
  'date',
  'client',
  'client_gstin',
  'place_of_supply',
  'gst_rate',
  'taxable_value',
  'cgst',
  'sgst',
  'igst',
  'status',
  'currency',
  'exchange_rate',
]

function createRegisterRows(invoice: Invoice, currency: CurrencyCode): string[][] {
  const { date, client, details } = invoice.content
  const placeOfSupply = getPlaceOfSupply(invoice)
  // A cancelled invoice keeps its number on record, and its zeros keep it out of every column sum.
  const formatAmount = (amountMinor: number): string =>
    formatPlainAmount(
      invoice.status === 'cancelled' ? 0 : amountMinor,
      getMinorUnitDigits(currency),
    )

  return getDocumentTotals(invoice).rates.map((rate) => [
    invoice.number,
    date,
    escapeCsvText(client.clientName),
    client.clientGstin,
    placeOfSupply ? formatState(placeOfSupply) : '',
    String(rate.gstRate),
    ...[rate.taxableMinor, rate.cgstMinor, rate.sgstMinor, rate.igstMinor].map(formatAmount),
    invoice.status,
    currency,
    details.exchangeRate,
  ])
}

/** Writes a header and one row for each numbered invoice and GST rate. */
export async function writeInvoiceRegister(
  reader: Reader,
  { books, range }: ExportRequest,
  writeRows: WriteRows,
): Promise<void> {
  await writeRows([REGISTER_HEADER])
  for (const book of books) {
    await processInBatches(
      await listNumberedInvoiceIds(reader, book.id, range),
      ignoreProgress,
      async (invoiceIds) => {
        const invoices = (await listStoredInvoices(reader, invoiceIds)).filter(isNumbered)
        await writeRows(invoices.flatMap((invoice) => createRegisterRows(invoice, book.currency)))
      },
    )
  }
}
