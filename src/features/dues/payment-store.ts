import { and, eq, min, type SQL } from 'drizzle-orm'

import type { Reader, Transaction } from '@/db/database'
import { getRowId, sumIntegers } from '@/db/expressions'
import { type DueDirection, duePayments, dues } from '@/db/schema'
import type { LocalDate } from '@/lib/dates'

import type { Due } from './due-store'

type PaymentShare = typeof duePayments.$inferSelect

export interface Payment {
  id: string
  direction: DueDirection
  amountMinor: number
  date: LocalDate
  entryId: string | null
  createdAt: string
}

function selectPayments(reader: Reader, condition: SQL | undefined): Promise<Payment[]> {
  return reader
    .select({
      id: duePayments.paymentId,
      direction: dues.direction,
      amountMinor: sumIntegers(duePayments.amountMinor),
      date: duePayments.date,
      entryId: duePayments.entryId,
      createdAt: duePayments.createdAt,
    })
    .from(duePayments)
    .innerJoin(dues, eq(dues.id, duePayments.dueId))
    .where(condition)
    .groupBy(duePayments.paymentId)
    .orderBy(duePayments.date, min(getRowId(duePayments)))
}

export function listPartyPayments(
  reader: Reader,
  { bookId, partyKey }: Pick<Due, 'bookId' | 'partyKey'>,
): Promise<Payment[]> {
  return selectPayments(reader, and(eq(dues.bookId, bookId), eq(dues.partyKey, partyKey)))
}

/** Each `amountMinor` is only the share of the payment that went to this due. */
export function listDuePayments(reader: Reader, dueId: string): Promise<Payment[]> {
  return selectPayments(reader, eq(duePayments.dueId, dueId))
}

export async function insertPaymentShares(
  transaction: Transaction,
  shares: PaymentShare[],
): Promise<void> {
  await transaction.insert(duePayments).values(shares)
}

/** Returns the deleted shares. */
export function deletePayment(
  transaction: Transaction,
  paymentId: string,
): Promise<PaymentShare[]> {
  return transaction.delete(duePayments).where(eq(duePayments.paymentId, paymentId)).returning()
}
