import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { sumBy } from '@/lib/collections'

import { calculateInvoiceTotals, calculateLinePrice, convertToPaise } from './invoice-totals'

function calculateTotals(lines, taxType = 'cgstSgst', pricesIncludeGst = false) {
  return calculateInvoiceTotals({
    lines: lines.map(([quantity, unitPriceMinor, gstRate]) => ({
      quantity,
      unitPriceMinor,
      gstRate,
    })),
    taxType,
    pricesIncludeGst,
  })
}

// The expected values are subtotal, CGST, SGST, IGST and total.
// prettier-ignore
const CASES = [
  [[['2', 50000, 18], ['1', 30000, 5]], 'cgstSgst', false, [130000, 9750, 9750, 0, 149500]],
  [[['1', 240000, 5]], 'cgstSgst', false, [240000, 6000, 6000, 0, 252000]],
  [[['1', 3333, 3]], 'cgstSgst', false, [3333, 50, 50, 0, 3433]],
  [[['1', 6251, 18]], 'cgstSgst', false, [6251, 563, 562, 0, 7376]],
  [[['1', 20000, 18], ['1', 30000, 18]], 'cgstSgst', false, [50000, 4500, 4500, 0, 59000]],
  [[['3', 49950, 5], ['1', 20000, 18]], 'cgstSgst', false, [169850, 5547, 5546, 0, 180943]],
  [[['1.005', 100, 0]], 'cgstSgst', false, [101, 0, 0, 0, 101]],
  [[['1', 1010, 5]], 'igst', false, [1010, 0, 0, 51, 1061]],
  [[['1', 5000000, 3]], 'igst', false, [5000000, 0, 0, 150000, 5150000]],
  [[['1', 100000, 18]], 'cgstSgst', true, [84746, 7627, 7627, 0, 100000]],
  [[['2', 311250, 18], ['2', 311250, 18], ['2', 311250, 18]], 'cgstSgst', true, [1582626, 142437, 142437, 0, 1867500]],
  [[['1', 4000, 40]], 'cgstSgst', true, [2857, 572, 571, 0, 4000]],
  [[['1', 100000, 18]], 'none', true, [100000, 0, 0, 0, 100000]],
  [[], 'cgstSgst', false, [0, 0, 0, 0, 0]],
]

it.each(CASES)(
  'totals %j as %s with pricesIncludeGst %s',
  (lines, taxType, pricesIncludeGst, expected) => {
    const { subtotalMinor, cgstMinor, sgstMinor, igstMinor, totalMinor } = calculateTotals(
      lines,
      taxType,
      pricesIncludeGst,
    )
    expect([subtotalMinor, cgstMinor, sgstMinor, igstMinor, totalMinor]).toEqual(expected)
  },
)

it('breaks GST down by ascending rate', () => {
  expect(
    calculateTotals([
      ['1', 1000, 18],
      ['1', 1000, 5],
      ['1', 1000, 18],
    ]).rates,
  ).toMatchObject([
    { gstRate: 5, taxableMinor: 1000, gstMinor: 50 },
    { gstRate: 18, taxableMinor: 2000, gstMinor: 360 },
  ])
})

it.each([
  [1200_50, 2, '86.255', 1_03_549_13],
  [1000, 0, '0.57', 570_00],
])('converts %i at %i digits and rate %s to %i paise', (amountMinor, digits, rate, expected) => {
  expect(convertToPaise(amountMinor, digits, rate)).toBe(expected)
})

describe('for any invoice', () => {
  const line = fc.record({
    quantity: fc.integer({ min: 1, max: 999_999 }).map((thousandths) => String(thousandths / 1000)),
    unitPriceMinor: fc.nat(1_00_00_000_00),
    gstRate: fc.constantFrom(0, 3, 5, 12, 18, 28, 40),
  })
  const invoice = fc.record({
    lines: fc.array(line),
    taxType: fc.constantFrom('cgstSgst', 'igst', 'none'),
    pricesIncludeGst: fc.boolean(),
  })

  it.each([
    ['lines', (totals) => sumBy(totals.lines, (item) => item.amountMinor + item.gstMinor)],
    ['rates', (totals) => sumBy(totals.rates, (rate) => rate.taxableMinor + rate.gstMinor)],
    [
      'subtotal and tax halves',
      (totals) => totals.subtotalMinor + totals.cgstMinor + totals.sgstMinor + totals.igstMinor,
    ],
  ])('the %s add up to the total', (_parts, sumParts) => {
    fc.assert(
      fc.property(invoice.map(calculateInvoiceTotals), (totals) => {
        expect(sumParts(totals)).toBe(totals.totalMinor)
      }),
      { numRuns: 500 },
    )
  })

  it('the total equals the entered prices when they include GST', () => {
    fc.assert(
      fc.property(invoice, (input) => {
        expect(calculateInvoiceTotals({ ...input, pricesIncludeGst: true }).totalMinor).toBe(
          sumBy(input.lines, calculateLinePrice),
        )
      }),
    )
  })
})
