import type { Reader, Transaction } from '@/db/database'
import { AppError } from '@/lib/app-error'
import { createId } from '@/lib/id'

import { deleteDue, type Due, type DueValues, getDue, upsertDue } from './due-store'

interface DueInput {
  bookId: string
  /** Absent for a new due. */
  dueId?: string
  values: DueValues
}

async function getEditableDue(reader: Reader, dueId: string): Promise<Due> {
  const due = await getDue(reader, dueId)
  if (due.invoiceId !== null) {
    throw new AppError('dueFollowsInvoice', `Due ${dueId} belongs to invoice ${due.invoiceId}`)
  }
  return due
}

/** Creates or updates a due that belongs to no invoice, and returns its id. */
export async function saveDue(
  transaction: Transaction,
  { bookId, dueId, values }: DueInput,
  now: Date,
): Promise<string> {
  const storedDue = dueId === undefined ? null : await getEditableDue(transaction, dueId)
  const paidMinor = storedDue?.paidMinor ?? 0
  if (paidMinor > 0 && values.direction !== storedDue?.direction) {
    throw new AppError(
      'directionFixed',
      `direction of due ${dueId} cannot change while it has payments`,
    )
  }
  if (values.amountMinor < paidMinor) {
    throw new AppError(
      'belowPaid',
      `amountMinor must be at least ${paidMinor}, received ${values.amountMinor}`,
    )
  }
  const id = dueId ?? createId()
  await upsertDue(transaction, { id, bookId, invoiceId: null }, values, now)
  return id
}

/** Deletes a due and its payments. Their Day Book entries stay. */
export async function removeDue(transaction: Transaction, dueId: string): Promise<void> {
  await getEditableDue(transaction, dueId)
  await deleteDue(transaction, dueId)
}
