import { expect, it } from 'vitest'

import { validateDraft } from '@/lib/validation'

import { numberingSchema } from './numbering-form'

function validateNumbering(overrides) {
  return validateDraft(numberingSchema, {
    invoicePrefix: 'INV',
    nextInvoiceSequence: '1',
    ...overrides,
  })
}

it.each([
  ['inv/26-27', true],
  ['', false],
  ['-A', false],
  ['A B', false],
  ['बिल', false],
  ['ABCDEFGHIJ', false],
])('judges the prefix "%s" valid: %s', (invoicePrefix, expected) => {
  expect(validateNumbering({ invoicePrefix }).isValid).toBe(expected)
})

it.each([
  ['0042', true],
  ['99999', true],
  ['100000', false],
  ['0', false],
  ['', false],
  ['4.5', false],
])('judges the sequence "%s" valid: %s', (nextInvoiceSequence, expected) => {
  expect(validateNumbering({ nextInvoiceSequence }).isValid).toBe(expected)
})
