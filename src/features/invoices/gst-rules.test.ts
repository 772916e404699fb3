import { describe, expect, it } from 'vitest'

import { createContent, createLine, DELHI_GSTIN, SELLER } from '@test/support/test-book'

import { listGstRates, resolveTaxType } from './gst-rules'
import { findIssueProblem } from './issue-requirements'

function createSupply({ seller = {}, ...content }) {
  return { seller: { ...SELLER, ...seller }, content: createContent(content) }
}

describe('resolveTaxType', () => {
  it.each([
    ['a client without a state', {}, 'cgstSgst'],
    ['a client in another state', { client: { clientStateCode: '27' } }, 'igst'],
    [
      'a client GSTIN that overrides the client state',
      { client: { clientGstin: DELHI_GSTIN, clientStateCode: '29' } },
      'igst',
    ],
    [
      'a place of supply that overrides the client',
      { client: { clientGstin: DELHI_GSTIN }, details: { placeOfSupply: '29' } },
      'cgstSgst',
    ],
    ['an export under a Letter of Undertaking', { client: { clientStateCode: '96' } }, 'none'],
    [
      'an export with IGST',
      { client: { clientStateCode: '96' }, details: { exportWithIgst: true } },
      'igst',
    ],
    ['a composition seller', { seller: { isComposition: true } }, 'none'],
    ['an unregistered seller', { seller: { gstin: '' } }, 'none'],
  ])('taxes %s', (_case, overrides, expected) => {
    expect(resolveTaxType(createSupply(overrides), { isDraft: false })).toBe(expected)
  })

  it('computes GST on the draft of an unregistered seller', () => {
    expect(resolveTaxType(createSupply({ seller: { gstin: '' } }), { isDraft: true })).toBe(
      'cgstSgst',
    )
  })
})

describe('findIssueProblem', () => {
  const addressAndState = {
    kind: 'client',
    errors: { clientAddress: 'addressRequired', clientStateCode: 'stateRequired' },
  }

  it.each([
    ['a simple invoice', {}, null],
    ['no lines', { lines: [] }, { kind: 'noLines' }],
    ['GST without a seller GSTIN', { seller: { gstin: '' } }, { kind: 'gstWithoutGstin' }],
    [
      'no GST and no seller GSTIN',
      { seller: { gstin: '' }, lines: [createLine({ gstRate: 0 })] },
      null,
    ],
    ['a taxable value of ₹49,999.99', { lines: [createLine({ unitPriceMinor: 49_999_99 })] }, null],
    [
      'a taxable value of ₹50,000',
      { lines: [createLine({ unitPriceMinor: 50_000_00 })] },
      addressAndState,
    ],
    [
      'a registered client without an address',
      { client: { clientGstin: DELHI_GSTIN } },
      { kind: 'client', errors: { clientAddress: 'addressRequired' } },
    ],
    [
      'a registered client without HSN codes',
      { client: { clientGstin: DELHI_GSTIN, clientAddress: 'Delhi' } },
      { kind: 'hsnCode', lineIndex: 0 },
    ],
    [
      'an export without a country',
      { client: { clientStateCode: '96' } },
      { kind: 'details', errors: { exportCountry: 'countryRequired' } },
    ],
  ])('judges %s', (_case, overrides, expected) => {
    expect(findIssueProblem(createSupply(overrides), 'INR')).toEqual(expected)
  })

  it('requires the exchange rate in a foreign currency', () => {
    expect(findIssueProblem(createSupply({}), 'USD')).toEqual({
      kind: 'details',
      errors: { exchangeRate: 'exchangeRateRequired' },
    })
  })
})

it.each([
  [false, 18, [0, 5, 12, 18, 28]],
  [true, 18, [0, 3, 5, 12, 18, 28, 40]],
  [false, 3, [0, 3, 5, 12, 18, 28]],
])(
  'offers rates for hasSpecialRates %s and current rate %i',
  (hasSpecialRates, currentRate, expected) => {
    expect(listGstRates(hasSpecialRates, currentRate)).toEqual(expected)
  },
)
