import type { Reader, Transaction } from '@/db/database'
import { type ProState, proState } from '@/db/schema'
import { requireRecord } from '@/lib/app-error'

export async function getProState(reader: Reader): Promise<ProState> {
  return requireRecord(await reader.select().from(proState).get(), 'pro_state')
}

export async function updateProState(
  transaction: Transaction,
  changes: Partial<Omit<ProState, 'id'>>,
): Promise<void> {
  await transaction.update(proState).set(changes)
}
