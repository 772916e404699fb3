import type { Reader, Transaction } from '@/db/database'
import { type LockState, lockState } from '@/db/schema'
import { requireRecord } from '@/lib/app-error'

export type LockChanges = Partial<Omit<LockState, 'id'>>

export async function getLockState(reader: Reader): Promise<LockState> {
  return requireRecord(await reader.select().from(lockState).get(), 'lock_state')
}

export async function updateLockState(
  transaction: Transaction,
  changes: LockChanges,
): Promise<void> {
  await transaction.update(lockState).set(changes)
}
