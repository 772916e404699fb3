import type { Transaction } from '@/db/database'
import { type AlertingResult, claimBudgetAlerts } from '@/features/budgets/budget-service'
import { createId } from '@/lib/id'

import { type EntryValues, insertEntries, updateEntry } from './entry-store'

export interface EntryInput {
  bookId: string
  /** Absent for a new entry. */
  entryId?: string
  values: EntryValues
}

/** Creates or updates an entry, and claims the alert of a budget that it takes past the limit. */
export async function saveEntry(
  transaction: Transaction,
  input: EntryInput,
  now: Date,
): Promise<AlertingResult & { entryId: string }> {
  const { bookId, entryId = createId(), values } = input
  if (input.entryId === undefined) {
    await insertEntries(transaction, bookId, [{ ...values, id: entryId }], now)
  } else {
    await updateEntry(transaction, entryId, values, now)
  }
  return { entryId, budgetAlerts: await claimBudgetAlerts(transaction, bookId, [values], now) }
}
