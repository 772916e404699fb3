import { and, eq, inArray, type SQL, sql } from 'drizzle-orm'

import type { Reader } from '@/db/database'
import { sumIntegers } from '@/db/expressions'
import { type entries, type EntryType, monthlyTotals } from '@/db/schema'
import type { Month } from '@/lib/months'

export interface Totals {
  incomeMinor: number
  expenseMinor: number
  entryCount: number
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

export type AmountTable = typeof entries | typeof monthlyTotals

/** The columns of `Totals`, summed over rows of either table. */
export function selectTotals(table: AmountTable): Record<keyof Totals, SQL<number>> {
  return {
    incomeMinor: sumIntegers(table.amountMinor, sql`${table.type} = 'income'`),
    expenseMinor: sumIntegers(table.amountMinor, sql`${table.type} = 'expense'`),
    entryCount: sumIntegers('entryCount' in table ? table.entryCount : sql`1`),
  }
}

export interface MonthTotals extends Totals {
  month: Month
}

/** Returns one item for each of the consecutive `months`, with zeros for a month without entries. */
export async function listMonthTotals(
  reader: Reader,
  bookId: string,
  months: Month[],
): Promise<MonthTotals[]> {
  const rows = await reader
    .select({ month: monthlyTotals.month, ...selectTotals(monthlyTotals) })
    .from(monthlyTotals)
    .where(and(eq(monthlyTotals.bookId, bookId), inArray(monthlyTotals.month, months)))
    .groupBy(monthlyTotals.month)
  return months.map((month) => rows.find((row) => row.month === month) ?? { month, ...ZERO_TOTALS })
}
