import { expect, it } from 'vitest'

import { formatShare, getAxis, splitSmallestTotals } from './chart-data'

it.each([
  [1, 0],
  [6, 0],
  [7, 2],
  [25, 20],
])('of %i categories groups the %i smallest', (categoryCount, expectedCount) => {
  expect(splitSmallestTotals(Array.from({ length: categoryCount })).smallest).toHaveLength(
    expectedCount,
  )
})

it.each([
  [1, '<1%'],
  [455, '46%'],
  [999, '>99%'],
  [1000, '100%'],
])('formats a share of %i in 1000 as %s', (amountMinor, expected) => {
  expect(formatShare(amountMinor, 1000)).toBe(expected)
})

it.each([
  [[0, 0], { min: 0, max: 1000, tickCount: 2 }],
  [[68_450_00, 88_000_00], { min: 0, max: 1_00_000_00, tickCount: 3 }],
  [[-5000_00, 12_000_00], { min: -10_000_00, max: 20_000_00, tickCount: 4 }],
  [[-155_00], { min: -200_00, max: 0, tickCount: 3 }],
])('chooses round axis bounds for %j', (values, expected) => {
  expect(getAxis(values, 1000)).toEqual(expected)
})
