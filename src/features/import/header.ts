import { CURRENCY_CODES, type CurrencyCode } from '@/lib/currency'
import { normalizeText } from '@/lib/text'

import { HEADER_SEARCH_ROW_COUNT } from './import-limits'

const MAX_TITLE_LENGTH = 60
const MAX_COLUMN_COUNT = 200

const DR_CR_PATTERN = /^(drcr|crdr|debitcredit|creditdebit)$/

// Patterns for titles in lower case without spaces, punctuation or currency. Earlier ones win.
const COLUMN_PATTERNS = {
  date: [
    /^((txn|trans?|transaction|post(ing|ed)?|entry|voucher)?(date|dt)((and)?time)?|तारीख|दिनांक)$/,
    /^(period|day|timestamp|valuedate?|valuedt)$/,
  ],
  debit: [
    /^(amount)?(debit(ed)?|dr|withdrawal|(cash|money|paid)?out|outflow|expense|spent|paid|payment|yougave|खर्च|नामे)s?(amount|amt|dr)?$/,
  ],
  credit: [
    /^(amount)?(credit(ed)?|cr|deposit|(cash|money|paid)?in|inflow|income|received|receipt|yougot|जमा)s?(amount|amt|cr)?$/,
  ],
  amount: [/^((txn|transaction|net)?(amount|amt)|रकम|राशि)$/],
  type: [DR_CR_PATTERN, /^(incomeexpense|inout)$/, /^((txn|transaction|entry)?type|प्रकार)$/],
  balance: [/bal(ance)?$/],
  note: [
    /^notes?$/,
    /^((txn|transaction)?(narration|description|particular|remark|detail|memo|comment)s?|विवरण|नोट)$/,
    /^(payee|party|merchant|name|title)$/,
  ],
  category: [/^(category(name)?|श्रेणी)$/],
  tags: [/^(tag|label)s?$/],
  currency: [/^(currency(code)?|ccy)$/],
  book: [/^book$/],
}
type ColumnRole = keyof typeof COLUMN_PATTERNS

export interface Header {
  rowIndex: number
  cellCount: number
  /** The indexes of the columns that fit each role, the best first. */
  columns: Record<ColumnRole, number[]>
  /** The currency named in an amount column's title, as in `Amount (USD)`. */
  currency: CurrencyCode | null
}

export interface Table {
  header: Header
  /** Every row of the file, so that an index is the row's number minus one. */
  rows: string[][]
}

function findTitleCurrency(title: string): CurrencyCode | undefined {
  if (/₹|\b(rs|inr)\b/i.test(title)) return 'INR'
  const code = /\( ?([a-z]{3}) ?\)/i.exec(title)?.[1]?.toUpperCase()
  return CURRENCY_CODES.find((currency) => currency === code)
}

function normalizeTitle(title: string): string {
  const bareTitle = findTitleCurrency(title)
    ? title.replace(/\(.*\)|\b(in )?(rs|inr)\b/gi, '')
    : title
  return normalizeText(bareTitle).replace(/[^a-z\u0900-\u097F]/g, '')
}

function parseHeaderRow(cells: string[], rowIndex: number): Header {
  const titles = cells.map((cell) => cell.trim().slice(0, MAX_TITLE_LENGTH))
  const normalizedTitles = titles.map(normalizeTitle)
  const findIndexes = (pattern: RegExp): number[] =>
    normalizedTitles.flatMap((title, index) => (pattern.test(title) ? index : []))
  const columns = Object.fromEntries(
    Object.entries(COLUMN_PATTERNS).map(([role, patterns]) => [
      role,
      patterns.flatMap(findIndexes),
    ]),
  ) as Header['columns']
  const [amountIndex = -1] = [...columns.debit, ...columns.amount]
  // A Dr/Cr column that adjoins the balance, and not the amount, describes the balance.
  columns.type = columns.type.filter((index) => {
    const isAdjacent = (otherIndex: number): boolean => Math.abs(otherIndex - index) === 1
    const isDrCr = DR_CR_PATTERN.test(normalizedTitles[index] ?? '')
    return !isDrCr || isAdjacent(amountIndex) || !columns.balance.some(isAdjacent)
  })
  return {
    rowIndex,
    cellCount: cells.length,
    columns,
    currency: findTitleCurrency(titles[amountIndex] ?? '') ?? null,
  }
}

export function hasDebitAndCredit({ columns }: Header): boolean {
  return columns.debit.length > 0 && columns.credit.length > 0
}

/** Finds the first row that names a date column, and an amount column or a debit and a credit column. */
export function findHeader(rows: string[][]): Header | undefined {
  return rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((cells, rowIndex) => parseHeaderRow(cells.slice(0, MAX_COLUMN_COUNT), rowIndex))
    .find(
      (header) =>
        header.columns.date.length > 0 &&
        (header.columns.amount.length > 0 || hasDebitAndCredit(header)),
    )
}

/** The trimmed cell of the best column for `role`, or an empty string when there is none. */
export function getCell(cells: string[], { columns }: Header, role: ColumnRole): string {
  return cells[columns[role][0] ?? cells.length]?.trim() ?? ''
}
