import fc from 'fast-check'
import { expect, it } from 'vitest'

import { normalizePhoneNumber } from './phone-number'

it.each([
  ['9876543210', '919876543210'],
  ['098765 43210', '919876543210'],
  ['+91 98765-43210', '919876543210'],
  ['919876543210', '919876543210'],
  ['+91 098765 43210', '919876543210'],
  ['0091 9876543210', '919876543210'],
  ['9123456789', '919123456789'],
  ['\u202A+91 98765 43210\u202C', '919876543210'],
  ['+1 (415) 555-0100', '14155550100'],
  ['+65 6123 4567', '6561234567'],
  ['+44 (0)20 7946 0000', '442079460000'],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizePhoneNumber(text)).toBe(expected)
})

it.each([
  '',
  '12345',
  '98765432101',
  '+91 98765 432',
  '+0123456789',
  'name@example.com',
  '98765+43210',
  '+1234567890123456',
])('returns null for "%s"', (text) => {
  expect(normalizePhoneNumber(text)).toBeNull()
})

it('returns null or 8 to 15 digits for any text', () => {
  const phoneText = fc.string({
    unit: fc.constantFrom(...'0123456789+ -()'),
    maxLength: 18,
    size: 'max',
  })
  fc.assert(
    fc.property(fc.oneof(phoneText, fc.string({ unit: 'binary' })), (text) => {
      expect(String(normalizePhoneNumber(text))).toMatch(/^(null|[1-9]\d{7,14})$/)
    }),
    { numRuns: 5000 },
  )
})
