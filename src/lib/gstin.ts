import * as z from 'zod'

import { isIndianStateCode, type StateCode } from './gst-states'
import { failWith } from './validation'

export interface ParsedGstin {
  gstin: string
  stateCode: StateCode
}

export const GSTIN_LENGTH = 15

// State code, PAN, entity code, Z (D or C for tax deductors and collectors), check character.
const GSTIN_PATTERN = /^\d{2}[A-Z]{5}\d{4}[A-Z][1-9A-Z][ZDC][0-9A-Z]$/
const RADIX = 36

function parseGstinFormat(text: string): ParsedGstin | null {
  const gstin = text.trim().toUpperCase()
  const stateCode = gstin.slice(0, 2)
  return GSTIN_PATTERN.test(gstin) && isIndianStateCode(stateCode) ? { gstin, stateCode } : null
}

function calculateCheckCharacter(gstin: string): string {
  let sum = 0
  for (let index = 0; index < GSTIN_LENGTH - 1; index++) {
    const product = parseInt(gstin.charAt(index), RADIX) * (index % 2 === 0 ? 1 : 2)
    sum += Math.floor(product / RADIX) + (product % RADIX)
  }
  return ((RADIX - (sum % RADIX)) % RADIX).toString(RADIX).toUpperCase()
}

/** Returns the trimmed, upper-case GSTIN and its state code, or null when it is not valid. */
export function parseGstin(text: string): ParsedGstin | null {
  const parsed = parseGstinFormat(text)
  return parsed?.gstin.endsWith(calculateCheckCharacter(parsed.gstin)) ? parsed : null
}

/** An optional GSTIN field. A wrong format and a wrong check character get different errors. */
export const optionalGstinSchema = z
  .string()
  .trim()
  .toUpperCase()
  .refine((text) => text === '' || parseGstinFormat(text) !== null, failWith('gstinFormat'))
  .refine((text) => text === '' || parseGstin(text) !== null, failWith('gstinCheckCharacter'))
