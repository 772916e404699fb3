import currencyNames from '@/locales/en/currencies.json'

export type CurrencyCode = keyof typeof currencyNames

/** ISO 4217 currencies in circulation, those most used from India first. */
export const CURRENCY_CODES = Object.keys(currencyNames) as CurrencyCode[]

const ZERO_DIGIT_CURRENCIES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
)
const THREE_DIGIT_CURRENCIES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '))

const CURRENCY_SYMBOLS: Partial<Record<CurrencyCode, string>> = {
  INR: '₹',
  USD: '$',
  EUR: '€',
  GBP: '£',
  JPY: '¥',
  AUD: 'A$',
  CAD: 'C$',
  NZD: 'NZ$',
  SGD: 'S$',
  HKD: 'HK$',
}

export function getMinorUnitDigits(currency: CurrencyCode): number {
  if (ZERO_DIGIT_CURRENCIES.has(currency)) return 0
  return THREE_DIGIT_CURRENCIES.has(currency) ? 3 : 2
}

/** Returns the text that precedes an amount: a symbol, or the code and a no-break space. */
export function getCurrencySymbol(currency: CurrencyCode): string {
  return CURRENCY_SYMBOLS[currency] ?? `${currency}\u00A0`
}
