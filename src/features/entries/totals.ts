import type { EntryType } from '@/db/schema'
import type { Month } from '@/lib/months'

export interface Totals {
  incomeMinor: number
  expenseMinor: number
  entryCount: number
}

export interface MonthTotals extends Totals {
  month: Month
}

export const ZERO_TOTALS: Totals = { incomeMinor: 0, expenseMinor: 0, entryCount: 0 }

export function getNetMinor({ incomeMinor, expenseMinor }: Totals): number {
  return incomeMinor - expenseMinor
}

/** Positive for income and negative for an expense. */
export function getSignedAmount({
  type,
  amountMinor,
}: {
  type: EntryType
  amountMinor: number
}): number {
  return type === 'income' ? amountMinor : -amountMinor
}
