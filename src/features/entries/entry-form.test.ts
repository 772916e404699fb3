import { expect, it } from 'vitest'

import { validateDraft } from '@/lib/validation'
import { NOW } from '@test/support/test-book'

import { createEntryDraft, createEntrySchema } from './entry-form'
import { parseTags, rankTags } from './tags'

function validateEntry(overrides) {
  return validateDraft(createEntrySchema('INR'), {
    ...createEntryDraft(NOW),
    expression: '1',
    categoryId: 'food',
    ...overrides,
  })
}

it('dates a new entry 2027-04-01 at 00:30 in Asia/Kolkata', () => {
  expect(createEntryDraft(new Date('2027-04-01T00:30:00+05:30')).date).toBe('2027-04-01')
})

it('accepts the largest amount', () => {
  expect(validateEntry({ expression: '999999999.99' }).values.amountMinor).toBe(99_99_99_999_99)
})

it.each([
  ['', 'amountRequired'],
  ['0', 'amountNotPositive'],
  ['0.004', 'amountNotPositive'],
  ['5-8', 'amountNotPositive'],
  ['5/0', 'expressionInvalid'],
  ['1000000000', 'amountTooLarge'],
])('refuses the expression "%s" with %s', (expression, expectedCode) => {
  expect(validateEntry({ expression }).errors).toEqual({ expression: expectedCode })
})

it('refuses a date in the year 1', () => {
  expect(validateEntry({ date: '0001-01-01' }).errors).toEqual({ date: 'dateOutOfRange' })
})

it('requires a category', () => {
  expect(validateEntry({ categoryId: null }).errors).toEqual({ categoryId: 'categoryRequired' })
})

it('refuses a note of 201 characters', () => {
  expect(validateEntry({ note: 'x'.repeat(201) }).errors).toEqual({ note: 'textTooLong' })
})

it('parses distinct tags without their hash signs', () => {
  expect(parseTags('#upi, UPI; cash,, ')).toEqual(['upi', 'cash'])
})

it('ranks tags by frequency', () => {
  expect(rankTags([['cash'], ['upi', 'tea'], ['UPI']])).toEqual(['upi', 'cash', 'tea'])
})
