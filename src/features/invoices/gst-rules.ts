import type { SellerProfile, TaxType } from '@/db/schema'
import { getStateTaxLabel, OUTSIDE_INDIA, type StateCode } from '@/lib/gst-states'
import { parseGstin } from '@/lib/gstin'

import type { InvoiceClient, InvoiceContent, InvoiceDocument } from './invoice'
import type { TaxAmounts } from './invoice-totals'

const STANDARD_GST_RATES = [0, 5, 12, 18, 28]
const ALL_GST_RATES = [0, 3, 5, 12, 18, 28, 40]

// The CGST Rules prescribe these words exactly.
const COMPOSITION_DECLARATION =
  'composition taxable person, not eligible to collect tax on supplies'
const EXPORT_DECLARATION =
  'SUPPLY MEANT FOR EXPORT/SUPPLY TO SEZ UNIT OR SEZ DEVELOPER FOR AUTHORISED OPERATIONS'
const EXPORT_WITH_IGST_DECLARATION = `${EXPORT_DECLARATION} ON PAYMENT OF INTEGRATED TAX`
const EXPORT_UNDER_BOND_DECLARATION = `${EXPORT_DECLARATION} UNDER BOND OR LETTER OF UNDERTAKING WITHOUT PAYMENT OF INTEGRATED TAX`

/** The parties to an invoice. */
export interface Supply {
  seller: SellerProfile
  content: Pick<InvoiceContent, 'client' | 'details'>
}

export function isRegistered(seller: SellerProfile): boolean {
  return seller.gstin !== ''
}

/** The rates on offer. A line keeps its own rate after the special rates are switched off. */
export function listGstRates(hasSpecialRates: boolean, currentRate: number): number[] {
  return ALL_GST_RATES.filter(
    (rate) => hasSpecialRates || rate === currentRate || STANDARD_GST_RATES.includes(rate),
  )
}

export function getSellerState(seller: SellerProfile): StateCode | null {
  return parseGstin(seller.gstin)?.stateCode ?? null
}

export function getClientState({ clientGstin, clientStateCode }: InvoiceClient): StateCode | null {
  return parseGstin(clientGstin)?.stateCode ?? clientStateCode
}

/** The user's choice, else the client's state, else the seller's. */
export function getPlaceOfSupply({ seller, content }: Supply): StateCode | null {
  return content.details.placeOfSupply ?? getClientState(content.client) ?? getSellerState(seller)
}

export function isExport(supply: Supply): boolean {
  return getPlaceOfSupply(supply) === OUTSIDE_INDIA
}

/** A draft computes GST even without a seller GSTIN; an issued invoice never does. */
export function resolveTaxType(supply: Supply, { isDraft }: { isDraft: boolean }): TaxType {
  const sellerState = getSellerState(supply.seller)
  if (supply.seller.isComposition || (sellerState === null && !isDraft)) return 'none'
  if (isExport(supply)) return supply.content.details.exportWithIgst ? 'igst' : 'none'
  return sellerState !== null && getPlaceOfSupply(supply) !== sellerState ? 'igst' : 'cgstSgst'
}

export function getDocumentTitle(seller: SellerProfile): string {
  if (!isRegistered(seller)) return 'Invoice'
  return seller.isComposition ? 'Bill of Supply' : 'Tax Invoice'
}

/** The declaration that the document must carry, or null. */
export function getDeclaration(supply: Supply): string | null {
  if (supply.seller.isComposition) return COMPOSITION_DECLARATION
  if (!isRegistered(supply.seller) || !isExport(supply)) return null
  return supply.content.details.exportWithIgst
    ? EXPORT_WITH_IGST_DECLARATION
    : EXPORT_UNDER_BOND_DECLARATION
}

interface TaxComponent {
  label: string
  amountKey: keyof TaxAmounts
}

/** The taxes that make up the GST. They share the rate equally. */
export function listTaxComponents({
  taxType,
  seller,
}: Pick<InvoiceDocument, 'taxType' | 'seller'>): TaxComponent[] {
  if (taxType === 'none') return []
  if (taxType === 'igst') return [{ label: 'IGST', amountKey: 'igstMinor' }]
  return [
    { label: 'CGST', amountKey: 'cgstMinor' },
    { label: getStateTaxLabel(getSellerState(seller)), amountKey: 'sgstMinor' },
  ]
}
