import type { EntryType } from '@/db/schema'
import type { CurrencyCode } from '@/lib/currency'
import { processInBatches, type ReportProgress } from '@/lib/progress'

import {
  type AmountCell,
  type AmountFormat,
  parseAmountCell,
  usesDecimalComma,
} from './amount-cells'
import { getCell, hasDebitAndCredit, type Header } from './header'
import type { SkipReason } from './parsed-file'

export interface RowAmount {
  type: EntryType
  amountMinor: number
  currency: CurrencyCode | null
}

/** An amount with the direction that its column or the type column gives, if any. */
interface ColumnAmount {
  cell: AmountCell
  columnType: EntryType | null
}

const TYPE_PATTERNS = [
  [
    'expense',
    /^(exp(ense)?s?|dr?|debit(ed)?|withdrawal|(cash ?)?out|paid|payment|sent|spent|खर्च|नामे)\.?$/i,
  ],
  ['income', /^(inc(ome)?|cr?|credit(ed)?|deposit|(cash ?)?in|received|receipt|जमा)\.?$/i],
  ['transfer', /transfer/i],
] as const

function parseTypeCell(text: string): EntryType | 'transfer' | undefined {
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0]
}

function readDebitAndCredit(
  cells: string[],
  header: Header,
  format: AmountFormat,
): ColumnAmount | SkipReason {
  const debit = parseAmountCell(getCell(cells, header, 'debit'), format)
  const credit = parseAmountCell(getCell(cells, header, 'credit'), format)
  if (!debit || !credit) return 'amountInvalid'
  if (debit.amountMinor > 0 && credit.amountMinor > 0) return 'typeUnclear'
  return debit.amountMinor > 0
    ? { cell: debit, columnType: 'expense' }
    : { cell: credit, columnType: 'income' }
}

function readSingleAmount(
  cells: string[],
  header: Header,
  format: AmountFormat,
): ColumnAmount | SkipReason {
  const columnType = parseTypeCell(getCell(cells, header, 'type')) ?? null
  if (columnType === 'transfer') return 'transfer'
  const cell = parseAmountCell(getCell(cells, header, 'amount'), format)
  return cell ? { cell, columnType } : 'amountInvalid'
}

/** In a file that marks only one direction, an unmarked amount has the other. Otherwise it has none. */
function inferUnmarkedType(markedTypes: Set<EntryType>): EntryType | null {
  if (markedTypes.size !== 1) return null
  return markedTypes.has('expense') ? 'income' : 'expense'
}

/**
 * Learns the file's conventions from all of its dated `rows`, and returns a function that reads one
 * of them: from debit and credit columns, an amount with a type column, or one signed amount.
 */
export async function createAmountReader(
  rows: string[][],
  header: Header,
  minorUnitDigits: number,
  reportProgress: ReportProgress,
): Promise<(cells: string[]) => RowAmount | SkipReason> {
  const amountRoles = hasDebitAndCredit(header)
    ? (['debit', 'credit'] as const)
    : (['amount'] as const)
  const amountTexts = amountRoles.flatMap((role) =>
    rows.map((cells) => getCell(cells, header, role)),
  )
  const format = { minorUnitDigits, hasDecimalComma: usesDecimalComma(amountTexts) }
  const readColumns = hasDebitAndCredit(header) ? readDebitAndCredit : readSingleAmount

  const amountsByRow = new Map<string[], ColumnAmount | SkipReason>()
  const markedTypes = new Set<EntryType>()
  const unsignedColumnTypes = new Set<EntryType>()
  await processInBatches(rows, reportProgress, (batch) => {
    for (const cells of batch) {
      const amount = readColumns(cells, header, format)
      amountsByRow.set(cells, amount)
      if (typeof amount === 'string' || amount.cell.amountMinor === 0) continue
      if (amount.cell.markedType) markedTypes.add(amount.cell.markedType)
      else if (amount.columnType) unsignedColumnTypes.add(amount.columnType)
    }
  })
  // Where expenses are written unsigned, a minus sign could mean a refund, and no sign means nothing.
  const hasUnsignedExpenses = unsignedColumnTypes.has('expense')
  const unmarkedType = hasUnsignedExpenses ? null : inferUnmarkedType(markedTypes)

  return (cells) => {
    const amount = amountsByRow.get(cells) ?? 'dateMissing'
    if (typeof amount === 'string') return amount
    const { amountMinor, currency, markedType } = amount.cell
    if (amountMinor === 0) return 'amountMissing'
    const type = amount.columnType ?? markedType ?? unmarkedType
    const isContradictory =
      markedType !== null && (markedType !== type || (type === 'expense' && hasUnsignedExpenses))
    return type === null || isContradictory ? 'typeUnclear' : { type, amountMinor, currency }
  }
}
