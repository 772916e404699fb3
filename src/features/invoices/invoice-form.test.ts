import { expect, it } from 'vitest'

import { validateDraft } from '@/lib/validation'
import { createContent } from '@test/support/test-book'

import { invoiceContentSchema } from './invoice-form'
import { createLineDraft, createLineSchema } from './line-form'

function validateLine(overrides) {
  return validateDraft(createLineSchema('INR'), {
    ...createLineDraft(18),
    description: 'Rice',
    unitPrice: '10',
    ...overrides,
  })
}

it.each([
  [{ quantity: '0' }, { quantity: 'quantityInvalid' }],
  [{ quantity: '' }, { quantity: 'quantityInvalid' }],
  [{ quantity: 'two' }, { quantity: 'quantityInvalid' }],
  [{ quantity: '1.0005' }, { quantity: 'quantityInvalid' }],
  [{ unitPrice: '-1' }, { unitPrice: 'amountInvalid' }],
  [{ hsnCode: '12345' }, { hsnCode: 'hsnCodeInvalid' }],
  [{ quantity: '9999999', unitPrice: '999999999' }, { unitPrice: 'lineTooLarge' }],
])('refuses a line with %j', (overrides, expected) => {
  expect(validateLine(overrides).errors).toEqual(expected)
})

it('accepts a unit price of zero', () => {
  expect(validateLine({ unitPrice: '0' }).values.unitPriceMinor).toBe(0)
})

it('normalizes the quantity', () => {
  expect(validateLine({ quantity: '.50' }).values.quantity).toBe('0.5')
})

it('refuses a due date before the invoice date', () => {
  expect(
    validateDraft(invoiceContentSchema, createContent({ dueDate: '2027-01-09' })).errors,
  ).toEqual({ dueDate: 'dueDateBeforeDate' })
})
