import type { TaxType } from '@/db/schema'
import { groupBy, sumBy } from '@/lib/collections'
import { Decimal, roundHalfUp } from '@/lib/decimal'
import { requireSafeAmount } from '@/lib/money'

import type { InvoiceDocument, InvoiceLine } from './invoice'

type PricedLine = Pick<InvoiceLine, 'quantity' | 'unitPriceMinor' | 'gstRate'>

interface TotalsInput {
  lines: PricedLine[]
  taxType: TaxType
  pricesIncludeGst: boolean
}

interface LineTotals {
  /** The rate charged, which is 0 when `taxType` is `none`. */
  gstRate: number
  /** The taxable value. */
  amountMinor: number
  gstMinor: number
}

export interface TaxAmounts {
  cgstMinor: number
  sgstMinor: number
  igstMinor: number
  gstMinor: number
}

interface RateTotals extends TaxAmounts {
  gstRate: number
  taxableMinor: number
}

export interface InvoiceTotals extends TaxAmounts {
  subtotalMinor: number
  totalMinor: number
  /** In the order of the input lines. */
  lines: LineTotals[]
  /** In ascending order of rate. */
  rates: RateTotals[]
}

/** round(quantity × unit price). It may exceed the safe integers, which the line form refuses. */
export function calculateLinePrice({
  quantity,
  unitPriceMinor,
}: Omit<PricedLine, 'gstRate'>): number {
  return roundHalfUp(new Decimal(quantity).times(unitPriceMinor))
}

function calculateLineTotals(
  line: PricedLine,
  { taxType, pricesIncludeGst }: TotalsInput,
): LineTotals {
  const gstRate = taxType === 'none' ? 0 : line.gstRate
  const priceMinor = calculateLinePrice(line)
  if (pricesIncludeGst) {
    const amountMinor = roundHalfUp(new Decimal(priceMinor).times(100).dividedBy(100 + gstRate))
    return { gstRate, amountMinor, gstMinor: priceMinor - amountMinor }
  }
  return {
    gstRate,
    amountMinor: priceMinor,
    gstMinor: roundHalfUp(new Decimal(priceMinor).times(gstRate).dividedBy(100)),
  }
}

/** An odd paisa goes to CGST, so that the halves add up to the GST. */
function splitGst(gstMinor: number, taxType: TaxType): TaxAmounts {
  if (taxType === 'igst') return { cgstMinor: 0, sgstMinor: 0, igstMinor: gstMinor, gstMinor }
  return {
    cgstMinor: Math.ceil(gstMinor / 2),
    sgstMinor: Math.floor(gstMinor / 2),
    igstMinor: 0,
    gstMinor,
  }
}

/** All invoice arithmetic. Each line is rounded half-up, and every total is a sum of lines. */
export function calculateInvoiceTotals(input: TotalsInput): InvoiceTotals {
  const lines = input.lines.map((line) => calculateLineTotals(line, input))
  const rates = [...groupBy(lines, (line) => line.gstRate)]
    .map(([gstRate, rateLines]) => ({
      gstRate,
      taxableMinor: sumBy(rateLines, (line) => line.amountMinor),
      ...splitGst(
        sumBy(rateLines, (line) => line.gstMinor),
        input.taxType,
      ),
    }))
    .sort((left, right) => left.gstRate - right.gstRate)
  const subtotalMinor = sumBy(rates, (rate) => rate.taxableMinor)
  const gstMinor = sumBy(rates, (rate) => rate.gstMinor)

  return {
    subtotalMinor,
    cgstMinor: sumBy(rates, (rate) => rate.cgstMinor),
    sgstMinor: sumBy(rates, (rate) => rate.sgstMinor),
    igstMinor: sumBy(rates, (rate) => rate.igstMinor),
    gstMinor,
    totalMinor: requireSafeAmount(subtotalMinor + gstMinor),
    lines,
    rates,
  }
}

export function getDocumentTotals({
  content,
  taxType,
}: Pick<InvoiceDocument, 'content' | 'taxType'>): InvoiceTotals {
  return calculateInvoiceTotals({
    lines: content.lines,
    taxType,
    pricesIncludeGst: content.details.pricesIncludeGst,
  })
}

/** Converts to paise at `exchangeRate` rupees for one unit of the invoice's currency. */
export function convertToPaise(
  amountMinor: number,
  minorUnitDigits: number,
  exchangeRate: string,
): number {
  return roundHalfUp(
    new Decimal(exchangeRate)
      .times(amountMinor)
      .times(100)
      .dividedBy(10 ** minorUnitDigits),
  )
}
