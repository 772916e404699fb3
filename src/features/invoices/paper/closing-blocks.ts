import { sumBy } from '@/lib/collections'
import { type CurrencyCode, getMinorUnitDigits } from '@/lib/currency'
import { formatMoney } from '@/lib/money'
import { type Html, html } from '@/lib/paper/html'
import { type Block, renderBlocks, renderFigure } from '@/lib/paper/paper'
import { CONTENT_WIDTH } from '@/lib/paper/paper-styles'
import { createTableRows } from '@/lib/paper/table'
import { estimateLineCount, joinLines, LINE_HEIGHT } from '@/lib/paper/text-metrics'

import { listTaxComponents } from '../gst-rules'
import type { InvoiceDocument } from '../invoice'
import { convertToPaise, type InvoiceTotals } from '../invoice-totals'
import { formatAmountInWords } from './amount-in-words'
import { createUpiUrl, renderQrCode } from './upi-qr-code'

const FIGURE_HEIGHT = 24
const TOTALS_WIDTH = 256
const QR_CODE_SIZE = 128
const SIGNATURE_WIDTH = 200
const PAYMENT_TEXT_WIDTH = 300

interface PricedDocument {
  document: InvoiceDocument
  totals: InvoiceTotals
  currency: CurrencyCode
}

function createRateRows({ document, totals: { rates }, currency }: PricedDocument): Block[] {
  const components = listTaxComponents(document)
  if (components.length === 0) return []
  const columns = [
    { title: 'GST', texts: rates.map((rate) => `${rate.gstRate}%`), minWidth: 40 },
    {
      title: 'Taxable value',
      texts: rates.map((rate) => formatMoney(rate.taxableMinor, currency)),
      minWidth: 104,
      isNumeric: true,
    },
    ...components.map(({ label, amountKey }) => ({
      title: label,
      texts: rates.map(
        (rate) =>
          `${formatMoney(rate[amountKey], currency)} (${rate.gstRate / components.length}%)`,
      ),
      minWidth: 120,
      isNumeric: true,
    })),
  ]
  return createTableRows(columns)
}

function describeTotal({ document, totals, currency }: PricedDocument): string {
  const { exchangeRate, pricesIncludeGst } = document.content.details
  const formatRupees = (amountMinor: number): string =>
    formatMoney(convertToPaise(amountMinor, getMinorUnitDigits(currency), exchangeRate), 'INR')
  const isConverted = currency !== 'INR' && exchangeRate !== ''
  return joinLines(
    formatAmountInWords(totals.totalMinor, currency),
    isConverted &&
      `Exchange rate: 1 ${currency} = ₹${exchangeRate}. Value in INR: ${formatRupees(totals.totalMinor)}`,
    isConverted && totals.gstMinor > 0 && `GST in INR: ${formatRupees(totals.gstMinor)}`,
    pricesIncludeGst && document.taxType !== 'none' && 'Item rates include GST.',
  )
}

function createTotalsBlock(pricedDocument: PricedDocument): Block {
  const { document, totals, currency } = pricedDocument
  const renderAmount = (label: string, amountMinor: number): Html =>
    renderFigure(label, formatMoney(amountMinor, currency))
  const rateRows = createRateRows(pricedDocument)
  const charges = [
    renderAmount('Subtotal', totals.subtotalMinor),
    ...listTaxComponents(document).map(({ label, amountKey }) =>
      renderAmount(label, totals[amountKey]),
    ),
  ]
  const payments =
    document.paidMinor > 0
      ? [
          renderAmount('Paid', document.paidMinor),
          renderAmount('Balance due', totals.totalMinor - document.paidMinor),
        ]
      : []
  const description = describeTotal(pricedDocument)
  const figuresHeight = Math.max(
    32 + sumBy(rateRows, (row) => row.height),
    42 + (charges.length + payments.length) * FIGURE_HEIGHT,
  )

  return {
    height: 82 + figuresHeight + estimateLineCount(description, CONTENT_WIDTH - 32) * LINE_HEIGHT,
    content: html`<div class="split spaced">
        <div>${renderBlocks(rateRows)}</div>
        <div style="min-width: ${TOTALS_WIDTH}px; padding-right: 6px">
          ${charges}
          <div class="split grand-total"><span>Grand total</span><span>${formatMoney(totals.totalMinor, currency)}</span></div>
          ${payments}
        </div>
      </div>
      <div class="panel spaced"><div class="label">Amount in words</div><p>${description}</p></div>`,
  }
}

/** UPI moves only rupees, and a cancelled or paid invoice asks for nothing. */
function renderPaymentCode({
  document: { seller, number, status, paidMinor },
  totals,
  currency,
}: PricedDocument): Html | null {
  const amountPaise = totals.totalMinor - paidMinor
  if (seller.upiId === '' || currency !== 'INR' || status === 'cancelled' || amountPaise === 0) {
    return null
  }
  return renderQrCode(
    createUpiUrl({ upiId: seller.upiId, payeeName: seller.name, amountPaise, note: number }),
    QR_CODE_SIZE,
  )
}

function createSignatureBlock(pricedDocument: PricedDocument): Block {
  const { seller } = pricedDocument.document
  const paymentCode = renderPaymentCode(pricedDocument)
  const paymentText = joinLines(
    paymentCode && `Scan to pay with any UPI app\nUPI ID: ${seller.upiId}`,
    seller.bankDetails,
  )
  const signatory = `For ${seller.name}`
  const paymentHeight = (1 + estimateLineCount(paymentText, PAYMENT_TEXT_WIDTH)) * LINE_HEIGHT
  const signatureHeight = 80 + estimateLineCount(signatory, SIGNATURE_WIDTH, 13) * LINE_HEIGHT

  return {
    height: 20 + Math.max(QR_CODE_SIZE, paymentHeight, signatureHeight),
    content: html`<div class="split spaced" style="align-items: center">
      <div style="display: flex; align-items: center; gap: 8px">
        ${paymentCode}
        ${paymentText !== '' && html`<div><div class="label">Payment details</div><p>${paymentText}</p></div>`}
      </div>
      <div class="right" style="width: ${SIGNATURE_WIDTH}px">
        <strong>${signatory}</strong>
        <div class="muted" style="margin-top: 56px; padding-top: 4px; border-top: 1px solid">Authorised signatory</div>
      </div>
    </div>`,
  }
}

/** The totals, the payment details and the signature stay on one page. The notes follow them. */
export function createClosingBlocks(pricedDocument: PricedDocument): Block[] {
  const parts = [createTotalsBlock(pricedDocument), createSignatureBlock(pricedDocument)]
  const closingBlock = {
    content: html`${renderBlocks(parts)}`,
    height: sumBy(parts, (part) => part.height),
    keepsWithPrevious: true,
  }
  const notes = joinLines(pricedDocument.document.content.details.notes)
  if (notes === '') return [closingBlock]
  const content = html`<div class="spaced"><div class="label">Notes</div><p>${notes}</p></div>`
  return [
    closingBlock,
    { content, height: 20 + (1 + estimateLineCount(notes, CONTENT_WIDTH)) * LINE_HEIGHT },
  ]
}
