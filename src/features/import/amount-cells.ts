import type { EntryType } from '@/db/schema'
import { CURRENCY_CODES, type CurrencyCode, getCurrencySymbol } from '@/lib/currency'
import { parseAmount } from '@/lib/money'

const MAX_AMOUNT_TEXT_LENGTH = 40

export interface AmountFormat {
  minorUnitDigits: number
  hasDecimalComma: boolean
}

export interface AmountCell {
  /** Never negative. An empty cell is 0. */
  amountMinor: number
  /** The direction given by a sign, brackets, Dr or Cr. */
  markedType: EntryType | null
  currency: CurrencyCode | null
}

const MARKED_TYPES = new Map<string, EntryType | null>([
  ['', null],
  ['+', 'income'],
  ['cr', 'income'],
  ['+cr', 'income'],
  ['-', 'expense'],
  ['()', 'expense'],
  ['dr', 'expense'],
  ['-dr', 'expense'],
])
const MARK_PATTERN = /[-+()]|\b[dc]r\b/g

const CURRENCIES_BY_NAME = new Map<string, CurrencyCode>([
  ['rs', 'INR'],
  ...CURRENCY_CODES.flatMap((code) =>
    [code, getCurrencySymbol(code).trim()].map((name) => [name.toLowerCase(), code] as const),
  ),
])

/** Reads a currency code or symbol, such as `INR`, `Rs.` or `₹`. */
export function parseCurrencyName(text: string): CurrencyCode | undefined {
  return CURRENCIES_BY_NAME.get(text.toLowerCase().replace(/[\s.]/g, ''))
}

/** True when the file writes `1.240,50`: some amounts end in a comma fraction and none in a point fraction. */
export function usesDecimalComma(amountTexts: string[]): boolean {
  return (
    amountTexts.some((text) => /\d,\d{1,2}(?![\d,.])/.test(text)) &&
    !amountTexts.some((text) => /\d\.\d{1,2}(?!\d)|\d,\d{3}/.test(text))
  )
}

/** Returns null unless the whole cell is understood. */
export function parseAmountCell(
  text: string,
  { minorUnitDigits, hasDecimalComma }: AmountFormat,
): AmountCell | null {
  if (/^[-–—]*$/.test(text)) return { amountMinor: 0, markedType: null, currency: null }
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) return null

  const cleanText = text
    .toLowerCase()
    .replace(/^'|\/-$/g, '')
    .replace(/[−–]/g, '-')
    .replace('rs.', 'rs')
    .replace(/\(([dc]r)\)/, ' $1')
  const [, prefix = '', figures = '', suffix = ''] =
    /^([^\d.]*)([\d.][\d.,\s]*)(\D*)$/.exec(cleanText) ?? []
  const affixes = `${prefix} ${suffix}`
  const markedType = MARKED_TYPES.get((affixes.match(MARK_PATTERN) ?? []).join(''))
  const currencyName = affixes.replace(MARK_PATTERN, '').replace(/[\s.]/g, '')
  const currency = currencyName === '' ? null : parseCurrencyName(currencyName)

  const pointFigures = hasDecimalComma
    ? figures.replace(/[.,]/g, (mark) => (mark === ',' ? '.' : ','))
    : figures
  const amountMinor = parseAmount(pointFigures.trim().replace(/\s/g, ','), minorUnitDigits)
  if (amountMinor === null || markedType === undefined || currency === undefined) return null
  return { amountMinor, markedType, currency }
}
