import type { SellerProfile } from '@/db/schema'
import { type CurrencyCode, getMinorUnitDigits } from '@/lib/currency'
import type { FieldErrors } from '@/lib/validation'

import { getClientState, isExport, isRegistered, resolveTaxType } from './gst-rules'
import type { InvoiceClient, InvoiceContent, InvoiceDetails } from './invoice'
import { convertToPaise, getDocumentTotals } from './invoice-totals'

/** From this taxable value, Rule 46 requires the address and state of an unregistered client. */
const CLIENT_ADDRESS_THRESHOLD_PAISE = 50_000_00

export type IssueProblem =
  | { kind: 'noLines' }
  | { kind: 'gstWithoutGstin' }
  | { kind: 'details'; errors: FieldErrors<InvoiceDetails> }
  | { kind: 'client'; errors: FieldErrors<InvoiceClient> }
  | { kind: 'hsnCode'; lineIndex: number }

interface InvoiceToIssue {
  seller: SellerProfile
  content: InvoiceContent
}

/** True when both parties have a GSTIN, which makes the address and HSN codes mandatory. */
export function isBusinessSupply(seller: SellerProfile, client: InvoiceClient): boolean {
  return isRegistered(seller) && client.clientGstin !== ''
}

function findDetailsProblem(invoice: InvoiceToIssue, currency: CurrencyCode): IssueProblem | null {
  const { exportCountry, exchangeRate } = invoice.content.details
  const errors: FieldErrors<InvoiceDetails> = {}
  if (isExport(invoice) && exportCountry === '') errors.exportCountry = 'countryRequired'
  if (currency !== 'INR' && exchangeRate === '') errors.exchangeRate = 'exchangeRateRequired'
  return Object.keys(errors).length > 0 ? { kind: 'details', errors } : null
}

function findClientProblem(
  invoice: InvoiceToIssue,
  subtotalMinor: number,
  currency: CurrencyCode,
): IssueProblem | null {
  const { client, details } = invoice.content
  const subtotalPaise =
    currency === 'INR'
      ? subtotalMinor
      : convertToPaise(subtotalMinor, getMinorUnitDigits(currency), details.exchangeRate)
  if (
    !isBusinessSupply(invoice.seller, client) &&
    !isExport(invoice) &&
    subtotalPaise < CLIENT_ADDRESS_THRESHOLD_PAISE
  ) {
    return null
  }

  const errors: FieldErrors<InvoiceClient> = {}
  if (client.clientAddress === '') errors.clientAddress = 'addressRequired'
  if (getClientState(client) === null) errors.clientStateCode = 'stateRequired'
  return Object.keys(errors).length > 0 ? { kind: 'client', errors } : null
}

function findHsnProblem({
  seller,
  content: { client, lines },
}: InvoiceToIssue): IssueProblem | null {
  const lineIndex = lines.findIndex((line) => line.hsnCode === '')
  return isBusinessSupply(seller, client) && lineIndex >= 0 ? { kind: 'hsnCode', lineIndex } : null
}

/** Returns the first thing that stops an invoice from being issued, or null. */
export function findIssueProblem(
  invoice: InvoiceToIssue,
  currency: CurrencyCode,
): IssueProblem | null {
  const { seller, content } = invoice
  if (content.lines.length === 0) return { kind: 'noLines' }
  const totals = getDocumentTotals({ content, taxType: resolveTaxType(invoice, { isDraft: true }) })
  // Rule 46 binds only registered sellers, and the others may not collect GST.
  if (!isRegistered(seller)) return totals.gstMinor > 0 ? { kind: 'gstWithoutGstin' } : null
  return (
    findDetailsProblem(invoice, currency) ??
    findClientProblem(invoice, totals.subtotalMinor, currency) ??
    findHsnProblem(invoice)
  )
}

export function removeGst(content: InvoiceContent): InvoiceContent {
  return { ...content, lines: content.lines.map((line) => ({ ...line, gstRate: 0 })) }
}
