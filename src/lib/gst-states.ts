import stateNames from '@/locales/en/states.json'

/** A GST state code, or `96` for a place outside India. */
export type StateCode = keyof typeof stateNames

/** A place of supply only; no GSTIN starts with it. */
export const OUTSIDE_INDIA: StateCode = '96'

export const STATE_CODES = Object.keys(stateNames) as StateCode[]

const UTGST_STATE_CODES: StateCode[] = ['04', '26', '31', '35', '38', '97']

export function isIndianStateCode(code: string): code is StateCode {
  return code !== OUTSIDE_INDIA && STATE_CODES.includes(code as StateCode)
}

/** Union territories without a legislature levy UTGST in place of SGST. */
export function getStateTaxLabel(stateCode: StateCode | null): 'SGST' | 'UTGST' {
  return stateCode && UTGST_STATE_CODES.includes(stateCode) ? 'UTGST' : 'SGST'
}

/** Formats a state for documents, which are always in English: `Karnataka (29)`. */
export function formatState(stateCode: StateCode): string {
  return `${stateNames[stateCode]} (${stateCode})`
}
