import type { Transaction } from '@/db/database'
import type { DueDirection, EntryType } from '@/db/schema'
import type { AlertingResult } from '@/features/budgets/budget-service'
import { saveEntry } from '@/features/entries/entry-service'
import { deleteEntry, type EntryValues } from '@/features/entries/entry-store'
import { AppError } from '@/lib/app-error'
import type { LocalDate } from '@/lib/dates'
import { createId } from '@/lib/id'

import { type Due, listPartyDues, setKeptEntry } from './due-store'
import { deletePayment, insertPaymentShares } from './payment-store'

export const PAYMENT_ENTRY_TYPES: Record<DueDirection, EntryType> = {
  owe: 'expense',
  owed: 'income',
}

/** A party's dues in one direction, or only the one with `dueId`. */
export interface PaymentTarget extends Pick<Due, 'bookId' | 'partyKey' | 'direction'> {
  dueId?: string
}

export interface PaymentValues {
  amountMinor: number
  date: LocalDate
  /** The Day Book entry to record with the payment. Its amount is lower when TDS was deducted. */
  entry: Pick<EntryValues, 'amountMinor' | 'categoryId' | 'note'> | null
}

function allocatePayment(openDues: Due[], amountMinor: number): { due: Due; shareMinor: number }[] {
  const allocations = []
  let unallocatedMinor = amountMinor
  for (const due of openDues) {
    const shareMinor = Math.min(unallocatedMinor, due.outstandingMinor)
    if (shareMinor > 0) allocations.push({ due, shareMinor })
    unallocatedMinor -= shareMinor
  }
  if (unallocatedMinor > 0) {
    throw new AppError(
      'overpayment',
      `amountMinor ${amountMinor} exceeds the outstanding amount by ${unallocatedMinor}`,
    )
  }
  return allocations
}

/** Settles the target's dues, the oldest first, and records the matching entry with them. */
export async function recordPayment(
  transaction: Transaction,
  { target, amountMinor, date, entry }: PaymentValues & { target: PaymentTarget },
  now: Date,
): Promise<AlertingResult & { paymentId: string }> {
  const targetDues = (await listPartyDues(transaction, target)).filter(
    (due) =>
      due.direction === target.direction && (target.dueId === undefined || due.id === target.dueId),
  )
  const allocations = allocatePayment(targetDues, amountMinor)
  const savedEntry =
    entry &&
    (await saveEntry(
      transaction,
      {
        bookId: target.bookId,
        values: { ...entry, type: PAYMENT_ENTRY_TYPES[target.direction], date, tags: [] },
      },
      now,
    ))

  let entryId = savedEntry?.entryId ?? null
  for (const { due } of allocations.filter((allocation) => allocation.due.keptEntryId !== null)) {
    entryId ??= due.keptEntryId
    await setKeptEntry(transaction, due.id, null)
  }

  const payment = { paymentId: createId(), date, entryId, createdAt: now.toISOString() }
  await insertPaymentShares(
    transaction,
    allocations.map(({ due, shareMinor }) => ({
      ...payment,
      dueId: due.id,
      amountMinor: shareMinor,
    })),
  )
  return { paymentId: payment.paymentId, budgetAlerts: savedEntry?.budgetAlerts ?? [] }
}

/** Reopens every due that the payment went to. Its entry is deleted, or kept for the next payment. */
export async function undoPayment(
  transaction: Transaction,
  { paymentId, removesEntry }: { paymentId: string; removesEntry: boolean },
): Promise<void> {
  const shares = await deletePayment(transaction, paymentId)
  const entryId = shares[0]?.entryId
  if (!entryId) return
  if (removesEntry) return deleteEntry(transaction, entryId)
  for (const { dueId } of shares) await setKeptEntry(transaction, dueId, entryId)
}
