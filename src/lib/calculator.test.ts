import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { applyKey, evaluateExpression, formatExpression } from './calculator'

describe('evaluateExpression', () => {
  it.each([
    ['120+35', 2, 15500],
    ['0.1+0.2', 2, 30],
    ['1.005', 2, 101],
    ['2+3*4', 2, 1400],
    ['10-4-3', 2, 300],
    ['100/4/5', 2, 500],
    ['10/3', 2, 333],
    ['1/3*3', 2, 100],
    ['0.025/3*3', 2, 3],
    ['0.004+0.004', 2, 1],
    ['5-8', 2, -300],
    ['10-2*3', 2, 400],
    ['120+', 2, 12000],
    [' 1 + 2 ', 2, 300],
    ['2.5', 0, 3],
    ['1.2345', 3, 1235],
    ['0-0.001', 2, 0],
    ['5.', 2, 500],
    ['.5', 2, 50],
  ])('evaluates %s at %i digits to %i', (expression, digits, expected) => {
    expect(evaluateExpression(expression, digits)).toBe(expected)
  })

  it.each([
    '',
    '.',
    '5/0',
    '0/0',
    '1+5/0*0',
    '1..2',
    '1+*2',
    '1e3',
    '1 2',
    'abc',
    '99999999999*99999999999',
  ])('returns null for "%s"', (expression) => {
    expect(evaluateExpression(expression, 2)).toBeNull()
  })

  it('returns null or a safe integer for any text', () => {
    const keypadText = fc.string({
      unit: fc.constantFrom(...'0123456789.+-*/'),
      maxLength: 150,
      size: 'max',
    })
    fc.assert(
      fc.property(fc.oneof(keypadText, fc.string({ unit: 'binary' })), (text) => {
        expect(Number.isSafeInteger(evaluateExpression(text, 2) ?? 0)).toBe(true)
      }),
      { numRuns: 5000 },
    )
  })
})

describe('applyKey', () => {
  it.each([
    ['', '+', ''],
    ['', '.', '0.'],
    ['0', '5', '5'],
    ['1.5', '.', '1.5'],
    ['12+', '*', '12*'],
    ['1.5+', '.', '1.5+0.'],
    ['12', 'backspace', '1'],
    ['12+3', 'clear', ''],
  ])('turns "%s" and key %s into "%s"', (expression, key, expected) => {
    expect(applyKey(expression, key)).toBe(expected)
  })
})

it('formats operators as their mathematical symbols', () => {
  expect(formatExpression('1+2-3*4/5')).toBe('1 + 2 − 3 × 4 ÷ 5')
})
