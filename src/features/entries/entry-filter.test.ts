import { expect, it } from 'vitest'

import { EMPTY_FILTER, isHiddenByFilter } from './entry-filter'

const ENTRY = { date: '2027-01-10', type: 'expense', categoryId: 'food' }

it.each([
  [{}, false],
  [{ type: 'expense', categoryId: 'food' }, false],
  [{ type: 'income' }, true],
  [{ categoryId: 'rent' }, true],
  [{ range: { startDate: '2027-01-10', endDate: '2027-01-10' } }, false],
  [{ range: { startDate: '2027-01-11', endDate: '2027-01-31' } }, true],
  [{ range: { startDate: '2027-01-01', endDate: '2027-01-09' } }, true],
])('with the filter %j, judges a food expense of 10 January hidden: %s', (filter, expected) => {
  expect(isHiddenByFilter(ENTRY, { ...EMPTY_FILTER, ...filter })).toBe(expected)
})
