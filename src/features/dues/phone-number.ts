const INDIA_COUNTRY_CODE = '91'

// E.164 allows at most 15 digits, and no country code starts with 0.
const INTERNATIONAL_NUMBER_PATTERN = /^[1-9]\d{7,14}$/
const INDIAN_NUMBER_PATTERN = /^(?:0?91)?0?([1-9]\d{9})$/

/**
 * Returns the digits of a phone number with its country code, or null when `text` is not one.
 * A number typed with `+` or `00` keeps its own code, and ten digits get India's.
 */
export function normalizePhoneNumber(text: string): string | null {
  // Contact apps wrap copied numbers in invisible direction marks.
  const compactText = text.replace(/\(0\)|[\s().\-\u2010-\u2015\u200E\u200F\u202A-\u202E]/g, '')
  const [, internationalPrefix, digits = ''] = /^(\+|00)?(\d+)$/.exec(compactText) ?? []
  if (internationalPrefix && !digits.startsWith(INDIA_COUNTRY_CODE)) {
    return INTERNATIONAL_NUMBER_PATTERN.test(digits) ? digits : null
  }
  const [, nationalNumber] =
    INDIAN_NUMBER_PATTERN.exec(internationalPrefix ? digits.slice(2) : digits) ?? []
  return nationalNumber ? INDIA_COUNTRY_CODE + nationalNumber : null
}
