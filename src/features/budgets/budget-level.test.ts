import { expect, it } from 'vitest'

import { getBudgetLevel, getDailyAllowance, getSpentPercent } from './budget-level'

it.each([
  [0, 'normal'],
  [799_90, 'normal'],
  [800_00, 'warning'],
  [1000_00, 'warning'],
  [1000_01, 'exceeded'],
])('classifies %i of 100000 as %s', (spentMinor, expected) => {
  expect(getBudgetLevel(spentMinor, 1000_00)).toBe(expected)
})

it.each([
  [799_99, 79],
  [800_00, 80],
  [999_99, 99],
  [1000_00, 100],
  [1000_01, 101],
  [1050_00, 105],
])('shows %i of 100000 as %i percent', (spentMinor, expected) => {
  expect(getSpentPercent(spentMinor, 1000_00)).toBe(expected)
})

it.each([
  ['2027-01-10', { amountMinor: 627_00, dayCount: 22 }],
  ['2027-01-31', { amountMinor: 13_800_00, dayCount: 1 }],
])('spreads the remaining amount from %s', (today, expected) => {
  expect(getDailyAllowance(13_800_00, today, 2)).toEqual(expected)
})
