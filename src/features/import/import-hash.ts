import type { ParsedEntry } from './parsed-file'

const LOW_MULTIPLIER = 0x01000193
const HIGH_MULTIPLIER = 0x5bd1e995

function mixCharacter(state: number, characterCode: number, multiplier: number): number {
  const product = Math.imul(state ^ characterCode, multiplier)
  return product ^ (product >>> 15)
}

/**
 * A 53-bit hash of the values that identify an imported row. Storing the values themselves would
 * make every entry a third larger. Hashes are stored, so this function must never change.
 */
export function hashImportedRow(
  { date, type, amountMinor, note }: Omit<ParsedEntry, 'category' | 'tags'>,
  categoryKey: string,
): number {
  const text = `${date}|${type}|${amountMinor}|${categoryKey}|${note}`
  let low = 0
  let high = 0
  for (let index = 0; index < text.length; index++) {
    const characterCode = text.charCodeAt(index)
    low = mixCharacter(low, characterCode, LOW_MULTIPLIER)
    high = mixCharacter(high, characterCode, HIGH_MULTIPLIER)
  }
  return (high >>> 11) * 2 ** 32 + (low >>> 0)
}
