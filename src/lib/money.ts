import { type CurrencyCode, getCurrencySymbol, getMinorUnitDigits } from './currency'

const MINUS_SIGN = '\u2212'

const MAX_AMOUNT_HUNDREDTHS = 99_99_99_999_99

export interface MoneyFormatOptions {
  /** Prefixes a positive amount with `+`. */
  showPlus?: boolean
  /** Omits the fraction when it is zero. */
  trimFraction?: boolean
}

/** The largest single amount, 99,99,99,999.99, in minor units. */
export function getMaxAmountMinor(minorUnitDigits: number): number {
  return Math.floor((MAX_AMOUNT_HUNDREDTHS * 10 ** minorUnitDigits) / 100)
}

export function requireSafeAmount(amountMinor: number): number {
  if (!Number.isSafeInteger(amountMinor)) {
    throw new RangeError(`amountMinor must be a safe integer, received ${amountMinor}`)
  }
  return amountMinor
}

/** Formats without a symbol or grouping, such as `125000.00`, for files and links. */
export function formatPlainAmount(amountMinor: number, minorUnitDigits: number): string {
  const sign = requireSafeAmount(amountMinor) < 0 ? '-' : ''
  const digits = String(Math.abs(amountMinor)).padStart(minorUnitDigits + 1, '0')
  if (minorUnitDigits === 0) return sign + digits
  return `${sign}${digits.slice(0, -minorUnitDigits)}.${digits.slice(-minorUnitDigits)}`
}

/** Formats the initial text of an amount input, such as `1250` or `1250.50`. */
export function formatAmountInput(amountMinor: number, currency: CurrencyCode): string {
  return formatPlainAmount(amountMinor, getMinorUnitDigits(currency)).replace(/\.0+$/, '')
}

const AMOUNT_PATTERN = /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/

/**
 * Parses an unsigned decimal, with optional lakh or thousand grouping, into minor units.
 * Returns null rather than round a fraction that is longer than `minorUnitDigits`.
 */
export function parseAmount(text: string, minorUnitDigits: number): number | null {
  const [, whole = '', fraction = ''] = AMOUNT_PATTERN.exec(text.trim()) ?? []
  if (whole + fraction === '' || /[1-9]/.test(fraction.slice(minorUnitDigits))) return null
  const minorDigits = fraction.slice(0, minorUnitDigits).padEnd(minorUnitDigits, '0')
  const amountMinor = Number(whole.replaceAll(',', '') + minorDigits)
  return Number.isSafeInteger(amountMinor) ? amountMinor : null
}

// Intl is not used because lakh grouping depends on the phone's locale data.
const LAKH_GROUP_PATTERN = /\B(?=(\d{2})*\d{3}$)/g
const THOUSAND_GROUP_PATTERN = /\B(?=(\d{3})+$)/g

export function formatCount(count: number): string {
  return String(count).replace(LAKH_GROUP_PATTERN, ',')
}

export function formatMoney(
  amountMinor: number,
  currency: CurrencyCode,
  { showPlus = false, trimFraction = false }: MoneyFormatOptions = {},
): string {
  const plainAmount = trimFraction
    ? formatAmountInput(Math.abs(amountMinor), currency)
    : formatPlainAmount(Math.abs(amountMinor), getMinorUnitDigits(currency))
  const groupPattern = currency === 'INR' ? LAKH_GROUP_PATTERN : THOUSAND_GROUP_PATTERN
  const groupedAmount = plainAmount.replace(/^\d+/, (whole) => whole.replace(groupPattern, ','))
  const unsignedText = getCurrencySymbol(currency) + groupedAmount
  if (amountMinor < 0) return MINUS_SIGN + unsignedText
  return showPlus && amountMinor > 0 ? `+${unsignedText}` : unsignedText
}

const INDIAN_UNITS = [
  [1e7, 'Cr'],
  [1e5, 'L'],
  [1e3, 'K'],
] as const
const INTERNATIONAL_UNITS = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
] as const

/** Formats to three significant digits for charts, such as `₹41.2K` or `₹1.5Cr`. */
export function formatCompactMoney(amountMinor: number, currency: CurrencyCode): string {
  const amount = Number((Math.abs(amountMinor) / 10 ** getMinorUnitDigits(currency)).toPrecision(3))
  const units = currency === 'INR' ? INDIAN_UNITS : INTERNATIONAL_UNITS
  const [divisor, suffix] = units.find(([unitSize]) => amount >= unitSize) ?? [1, '']
  const sign = amountMinor < 0 ? MINUS_SIGN : ''
  return `${sign}${getCurrencySymbol(currency)}${Number((amount / divisor).toFixed(2))}${suffix}`
}
