import { expect, it } from 'vitest'

import { getRemainingLockoutMs, shouldLock } from './lock-timing'

it.each([
  ['59 s', 59_000, 59_000, false],
  ['61 s', 61_000, 61_000, true],
  ['an hour asleep', 3_600_000, 5_000, true],
  ['61 s with the clock set back', 1_000, 61_000, true],
  ['5 s with the clock set back an hour', -3_600_000, 5_000, true],
])('decides on locking after %s', (_case, wallMs, monotonicMs, expected) => {
  expect(shouldLock({ wallMs: 0, monotonicMs: 0 }, { wallMs, monotonicMs })).toBe(expected)
})

it.each([
  ['2027-01-10T10:00:10Z', 20_000],
  ['2027-01-10T10:00:31Z', 0],
  ['2020-01-01T00:00:00Z', 30_000],
])('at %s leaves %i ms of a lockout that ends at 10:00:30', (now, expected) => {
  expect(getRemainingLockoutMs('2027-01-10T10:00:30Z', new Date(now))).toBe(expected)
})
