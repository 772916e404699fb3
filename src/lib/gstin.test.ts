import fc from 'fast-check'
import { expect, it } from 'vitest'

import { optionalGstinSchema, parseGstin } from './gstin'

it.each([
  ['29ZZZPZ0001Z1Z5', '29'],
  ['04ZZZFZ0003Z2ZZ', '04'],
  ['07ZZZCZ0005ZAZP', '07'],
])('parses %s with state code %s', (gstin, stateCode) => {
  expect(parseGstin(gstin)).toEqual({ gstin, stateCode })
})

it('trims and upper-cases its input', () => {
  expect(parseGstin(' 29zzzpz0001z1z5\n')?.gstin).toBe('29ZZZPZ0001Z1Z5')
})

it.each([
  ['ABC', 'gstinFormat'],
  ['29ZZZPZ0001Z1Z', 'gstinFormat'],
  ['96ZZZPZ0001Z1Z4', 'gstinFormat'],
  ['29ZZZP00001Z1Z4', 'gstinFormat'],
  ['29ZZZPZ0001Z1Z6', 'gstinCheckCharacter'],
])('rejects %s with %s', (text, expectedCode) => {
  expect(optionalGstinSchema.safeParse(text).error?.issues[0].message).toBe(expectedCode)
})

it('rejects every single-character change of a valid GSTIN', () => {
  const gstin = '29ZZZPZ0001Z1Z5'
  fc.assert(
    fc.property(fc.nat(14), fc.stringMatching(/^[0-9A-Z]$/), (index, character) => {
      fc.pre(gstin[index] !== character)
      expect(parseGstin([...gstin].with(index, character).join(''))).toBeNull()
    }),
    { numRuns: 2000 },
  )
})

it('returns null for arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => parseGstin(text) === null),
    { numRuns: 5000 },
  )
})
