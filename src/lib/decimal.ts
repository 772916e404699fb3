import DecimalJs from 'decimal.js'

// The default precision of 20 digits would round a product before the final rounding.
export const Decimal = DecimalJs.clone({ precision: 60, rounding: DecimalJs.ROUND_HALF_UP })
export type DecimalValue = DecimalJs

/** Rounds to the nearest integer; a half goes away from zero. */
export function roundHalfUp(value: DecimalValue): number {
  // Adding 0 turns negative zero into zero.
  return value.round().toNumber() + 0
}
