import { toWords as toIndianWords } from 'to-words/en-IN'
import { toWords as toInternationalWords } from 'to-words/en-US'

import { type CurrencyCode, getMinorUnitDigits } from '@/lib/currency'

/** Rupees are counted in lakhs and crores; another currency in millions, with its fraction in figures. */
export function formatAmountInWords(amountMinor: number, currency: CurrencyCode): string {
  const unitMinor = 10 ** getMinorUnitDigits(currency)
  const whole = Math.floor(amountMinor / unitMinor)
  const fraction = amountMinor % unitMinor
  if (currency === 'INR') {
    return `Rupees ${toIndianWords(whole)}${fraction > 0 ? ` and ${toIndianWords(fraction)} Paise` : ''} Only`
  }
  return `${currency} ${toInternationalWords(whole)}${fraction > 0 ? ` and ${fraction}/${unitMinor}` : ''} Only`
}
