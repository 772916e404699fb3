import { describe, expect, it } from 'vitest'

import { formatCompactMoney, formatMoney, formatPlainAmount, parseAmount } from './money'

describe('formatMoney', () => {
  it.each([
    [0, 'INR', '₹0.00'],
    [5, 'INR', '₹0.05'],
    [14238000, 'INR', '₹1,42,380.00'],
    [99999999999, 'INR', '₹99,99,99,999.99'],
    [-15500, 'INR', '−₹155.00'],
    [123456789, 'USD', '$1,234,567.89'],
    [125000, 'JPY', '¥125,000'],
    [1234567, 'KWD', 'KWD\u00A01,234.567'],
  ])('formats %i %s as %s', (amountMinor, currency, expected) => {
    expect(formatMoney(amountMinor, currency)).toBe(expected)
  })

  it.each([
    [250000, '₹2,500'],
    [250050, '₹2,500.50'],
  ])('formats %i with trimFraction as %s', (amountMinor, expected) => {
    expect(formatMoney(amountMinor, 'INR', { trimFraction: true })).toBe(expected)
  })

  it.each([
    [100, '+₹1.00'],
    [0, '₹0.00'],
  ])('formats %i with showPlus as %s', (amountMinor, expected) => {
    expect(formatMoney(amountMinor, 'INR', { showPlus: true })).toBe(expected)
  })

  it.each([1.5, 2 ** 53, NaN])('throws for amountMinor %d', (amountMinor) => {
    expect(() => formatMoney(amountMinor, 'INR')).toThrow(RangeError)
  })
})

it.each([
  [4120000, 'INR', '₹41.2K'],
  [9999900, 'INR', '₹1L'],
  [-1500000000, 'INR', '−₹1.5Cr'],
  [250000000, 'USD', '$2.5M'],
  [95000, 'INR', '₹950'],
])('formats %i %s compactly as %s', (amountMinor, currency, expected) => {
  expect(formatCompactMoney(amountMinor, currency)).toBe(expected)
})

it.each([
  [12500000, 2, '125000.00'],
  [-5, 2, '-0.05'],
  [500, 0, '500'],
])('formats %i at %i digits plainly as %s', (amountMinor, digits, expected) => {
  expect(formatPlainAmount(amountMinor, digits)).toBe(expected)
})

describe('parseAmount', () => {
  it.each([
    ['1,25,000.50', 12500050],
    ['125,000', 12500000],
    ['.5', 50],
    ['20.', 2000],
    ['1.500', 150],
  ])('parses %s as %i', (text, expected) => {
    expect(parseAmount(text, 2)).toBe(expected)
  })

  it.each(['', '.', '1.005', '12,50', '-5', '1e3', '9'.repeat(20)])(
    'returns null for "%s"',
    (text) => {
      expect(parseAmount(text, 2)).toBeNull()
    },
  )
})
