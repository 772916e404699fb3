import type { CurrencyCode } from '@/lib/currency'
import { formatDate } from '@/lib/date-format'
import { formatState, OUTSIDE_INDIA } from '@/lib/gst-states'
import { formatMoney } from '@/lib/money'
import { html } from '@/lib/paper/html'
import { type Block, createBand, renderFigure, renderPaper } from '@/lib/paper/paper'
import { CONTENT_WIDTH } from '@/lib/paper/paper-styles'
import { createTableRows } from '@/lib/paper/table'
import { estimateLineCount, joinLines, LINE_HEIGHT } from '@/lib/paper/text-metrics'

import {
  getClientState,
  getDeclaration,
  getDocumentTitle,
  getPlaceOfSupply,
  isExport,
  isRegistered,
} from '../gst-rules'
import { formatQuantity, getDueDate, type InvoiceDocument, type InvoiceStatus } from '../invoice'
import { getDocumentTotals, type InvoiceTotals } from '../invoice-totals'
import { createClosingBlocks } from './closing-blocks'

const STAMPS: Partial<Record<InvoiceStatus, string>> = { draft: 'DRAFT', cancelled: 'CANCELLED' }
const BILL_TO_WIDTH = 350
const FACTS_HEIGHT = 156

function createDeclarationBlocks(document: InvoiceDocument): Block[] {
  const declaration = getDeclaration(document)
  if (declaration === null) return []
  const content = html`<p class="panel" style="margin-bottom: 20px; font-size: 11px; font-weight: 600">${declaration}</p>`
  return [
    { content, height: 44 + estimateLineCount(declaration, CONTENT_WIDTH - 32) * LINE_HEIGHT },
  ]
}

function createPartiesBlock(document: InvoiceDocument): Block {
  const { seller, content } = document
  const { client } = content
  const clientState = getClientState(client)
  const placeOfSupply = getPlaceOfSupply(document)
  const clientDetails = joinLines(
    client.clientAddress,
    clientState !== null && clientState !== OUTSIDE_INDIA && formatState(clientState),
    isExport(document) &&
      content.details.exportCountry !== '' &&
      `Country of destination: ${content.details.exportCountry}`,
    client.clientGstin !== '' && `GSTIN ${client.clientGstin}`,
    client.clientContact,
  )
  const billToHeight =
    LINE_HEIGHT +
    estimateLineCount(client.clientName, BILL_TO_WIDTH, 15) * 22 +
    estimateLineCount(clientDetails, BILL_TO_WIDTH) * LINE_HEIGHT

  return {
    height: 20 + Math.max(FACTS_HEIGHT, billToHeight),
    content: html`<div class="split" style="align-items: flex-start; margin-bottom: 20px">
      <div>
        <div class="label">Bill to</div>
        <h3>${client.clientName}</h3>
        <p class="muted">${clientDetails}</p>
      </div>
      <div class="panel" style="width: 296px">
        ${renderFigure('Date', formatDate(content.date, 'en'))}
        ${renderFigure('Due date', formatDate(getDueDate(content), 'en'))}
        ${isRegistered(seller) && placeOfSupply && renderFigure('Place of supply', formatState(placeOfSupply))}
        ${isRegistered(seller) && renderFigure('Reverse charge', 'No')}
      </div>
    </div>`,
  }
}

function createItemRows(
  { content: { lines }, taxType }: InvoiceDocument,
  totals: InvoiceTotals,
  currency: CurrencyCode,
): Block[] {
  const columns = [
    {
      title: '#',
      texts: lines.map((_, index) => String(index + 1)),
      minWidth: 24,
      isNumeric: true,
    },
    { title: 'Item', texts: lines.map((line) => joinLines(line.description)) },
    {
      title: 'HSN/SAC',
      texts: lines.map((line) => line.hsnCode),
      minWidth: 74,
      isHidden: lines.every((line) => line.hsnCode === ''),
    },
    { title: 'Qty', texts: lines.map(formatQuantity), minWidth: 72, isNumeric: true },
    {
      title: 'Rate',
      texts: lines.map((line) => formatMoney(line.unitPriceMinor, currency)),
      minWidth: 88,
      isNumeric: true,
    },
    {
      title: 'GST',
      texts: lines.map((line) => `${line.gstRate}%`),
      minWidth: 48,
      isNumeric: true,
      isHidden: taxType === 'none',
    },
    {
      title: taxType === 'none' ? 'Amount' : 'Taxable value',
      texts: totals.lines.map((line) => formatMoney(line.amountMinor, currency)),
      minWidth: 104,
      isNumeric: true,
    },
  ]
  return createTableRows(columns.filter((column) => !column.isHidden))
}

/** Renders an invoice as an A4 HTML document. Invoices are always in English. */
export function renderInvoicePaper(document: InvoiceDocument, currency: CurrencyCode): string {
  const { seller, number, status } = document
  const totals = getDocumentTotals(document)
  const title = getDocumentTitle(seller)
  const stamp = STAMPS[status]
  const details = joinLines(seller.address, isRegistered(seller) && `GSTIN ${seller.gstin}`)

  return renderPaper(stamp ? `${title} ${number} (${stamp})` : `${title} ${number}`, [
    createBand({ name: seller.name, details, title, subtitle: number, stamp }),
    ...createDeclarationBlocks(document),
    createPartiesBlock(document),
    ...createItemRows(document, totals, currency),
    ...createClosingBlocks({ document, totals, currency }),
  ])
}
