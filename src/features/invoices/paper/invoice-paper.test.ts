import { describe, expect, it, vi } from 'vitest'

import { CHANDIGARH_GSTIN, createContent, createLine, SELLER } from '@test/support/test-book'

import { resolveTaxType } from '../gst-rules'
import { formatAmountInWords } from './amount-in-words'
import { renderInvoicePaper } from './invoice-paper'
import { createUpiUrl } from './upi-qr-code'

function renderPaper({
  seller = {},
  status = 'issued',
  paidMinor = 0,
  currency = 'INR',
  ...content
} = {}) {
  const supply = { seller: { ...SELLER, ...seller }, content: createContent(content) }
  return renderInvoicePaper(
    {
      ...supply,
      status,
      paidMinor,
      number: 'INV-0007',
      taxType: resolveTaxType(supply, { isDraft: false }),
    },
    currency,
  )
}

function renderText(overrides = {}) {
  return renderPaper(overrides)
    .replace(/<style>[^]*<\/style>/, '')
    .replace(/(<[^>]+>|\s)+/g, ' ')
}

it.each([
  [{}, 'Tax Invoice'],
  [{ isComposition: true }, 'Bill of Supply'],
  [{ gstin: '' }, 'Invoice'],
])('titles the document of seller %j "%s"', (seller, expected) => {
  expect(renderPaper({ seller })).toContain(`<h1>${expected}</h1>`)
})

it.each([
  ['in one state', {}, 'Subtotal ₹1,000.00 CGST ₹90.00 SGST ₹90.00 Grand total ₹1,180.00'],
  [
    'in a union territory',
    { seller: { gstin: CHANDIGARH_GSTIN } },
    'Subtotal ₹1,000.00 CGST ₹90.00 UTGST ₹90.00 Grand total',
  ],
  [
    'from Karnataka to Maharashtra',
    { client: { clientStateCode: '27' }, lines: [createLine({ unitPriceMinor: 50_000_00 })] },
    'Subtotal ₹50,000.00 IGST ₹9,000.00 Grand total ₹59,000.00',
  ],
  [
    'under composition',
    { seller: { isComposition: true } },
    'Subtotal ₹1,000.00 Grand total ₹1,000.00',
  ],
])('prints the taxes of a supply %s', (_case, overrides, expected) => {
  expect(renderText(overrides)).toContain(expected)
})

it('does not mention CGST on an inter-state invoice', () => {
  expect(renderText({ client: { clientStateCode: '27' } })).not.toContain('CGST')
})

it.each([
  [
    { seller: { isComposition: true } },
    'composition taxable person, not eligible to collect tax on supplies',
  ],
  [
    { client: { clientStateCode: '96' } },
    'UNDER BOND OR LETTER OF UNDERTAKING WITHOUT PAYMENT OF INTEGRATED TAX',
  ],
  [
    { client: { clientStateCode: '96' }, details: { exportWithIgst: true } },
    'AUTHORISED OPERATIONS ON PAYMENT OF INTEGRATED TAX',
  ],
  [
    { currency: 'USD', details: { exchangeRate: '86.25' } },
    'Exchange rate: 1 USD = ₹86.25. Value in INR: ₹1,01,775.00',
  ],
  [{ status: 'draft' }, 'DRAFT'],
  [{ status: 'cancelled' }, 'CANCELLED'],
])('prints the required words for %j', (overrides, expected) => {
  expect(renderText(overrides)).toContain(expected)
})

it.each(['Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago'])(
  'prints the stored date in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone)
    expect(renderText({ date: '2024-12-31' })).toContain('Date 31 Dec 2024')
  },
)

it('escapes the client name', () => {
  expect(renderPaper({ client: { clientName: '<b>A&B</b>' } })).toContain(
    '&lt;b&gt;A&amp;B&lt;/b&gt;',
  )
})

it('lets no user text become markup', () => {
  const text = '<img>'
  const paper = renderPaper({
    seller: { name: text, address: text, bankDetails: text, upiId: text },
    client: { clientName: text, clientAddress: text, clientContact: text, clientStateCode: '96' },
    details: { notes: text, exportCountry: text },
    lines: [createLine({ description: text, unit: text })],
  })
  expect(paper).not.toContain(text)
})

describe('with 200 lines', () => {
  const paper = renderPaper({ lines: Array.from({ length: 200 }, () => createLine()) })
  const pages = paper.split('<section class="page">').slice(1)

  it('prints every line', () => {
    expect(paper.match(/Design work/g)).toHaveLength(200)
  })

  it('repeats the table header on every page', () => {
    expect(pages.filter((page) => !page.includes('>Item</th>'))).toEqual([])
  })

  it('numbers the pages', () => {
    expect(paper.match(/Page \d+ of \d+/g)).toEqual(
      pages.map((_, index) => `Page ${index + 1} of ${pages.length}`),
    )
  })
})

describe('UPI', () => {
  const seller = { upiId: 'studio@example' }

  it('encodes the name and note but not the @ of the UPI ID', () => {
    expect(
      createUpiUrl({
        upiId: 'studio@example',
        payeeName: 'A&B Studio',
        amountPaise: 1_25_000_50,
        note: 'INV/7',
      }),
    ).toBe('upi://pay?pa=studio@example&pn=A%26B%20Studio&am=125000.50&cu=INR&tn=INV%2F7')
  })

  it('asks for the outstanding amount', () => {
    expect(renderPaper({ seller, paidMinor: 180_00 })).toContain('am=1000.00')
  })

  it.each([{ currency: 'USD' }, { status: 'cancelled' }, { status: 'paid', paidMinor: 1180_00 }])(
    'has no code for %j',
    (overrides) => {
      expect(renderPaper({ seller, ...overrides })).not.toContain('<svg')
    },
  )
})

it.each([
  [1495_00, 'INR', 'Rupees One Thousand Four Hundred Ninety Five Only'],
  [1_25_00_000_05, 'INR', 'Rupees One Crore Twenty Five Lakh and Five Paise Only'],
  [0, 'INR', 'Rupees Zero Only'],
  [1_200_000_50, 'USD', 'USD One Million Two Hundred Thousand and 50/100 Only'],
])('writes %i %s in words', (amountMinor, currency, expected) => {
  expect(formatAmountInWords(amountMinor, currency)).toBe(expected)
})
