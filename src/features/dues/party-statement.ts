import type { Reader } from '@/db/database'
import type { DueDirection } from '@/db/schema'

import { type Due, listPartyDues } from './due-store'
import { listPartyPayments, type Payment } from './payment-store'

type StatementEvent = { kind: 'due'; record: Due } | { kind: 'payment'; record: Payment }

/** A positive balance is owed to the user, and a negative one is owed by the user. */
export type StatementLine = StatementEvent & { balanceMinor: number }

export interface PartyStatement {
  /** The newest first. */
  lines: StatementLine[]
  balanceMinor: number
  /** The oldest first. */
  openDues: Due[]
}

const DIRECTION_SIGNS: Record<DueDirection, number> = { owed: 1, owe: -1 }

function compareEvents(
  { record: left }: StatementEvent,
  { record: right }: StatementEvent,
): number {
  return (
    Date.parse(left.date) - Date.parse(right.date) ||
    Date.parse(left.createdAt) - Date.parse(right.createdAt)
  )
}

/** Lists every due and payment of one party with the balance after each. */
export async function getPartyStatement(
  reader: Reader,
  party: Pick<Due, 'bookId' | 'partyKey'>,
): Promise<PartyStatement> {
  const dues = await listPartyDues(reader, party)
  const payments = await listPartyPayments(reader, party)
  const events = [
    ...dues.map((record): StatementEvent => ({ kind: 'due', record })),
    ...payments.map((record): StatementEvent => ({ kind: 'payment', record })),
  ].sort(compareEvents)

  let balanceMinor = 0
  const lines = events.map((event) => {
    const signedMinor = DIRECTION_SIGNS[event.record.direction] * event.record.amountMinor
    balanceMinor += event.kind === 'due' ? signedMinor : -signedMinor
    return { ...event, balanceMinor }
  })
  return {
    lines: lines.reverse(),
    balanceMinor,
    openDues: dues.filter((due) => due.outstandingMinor > 0),
  }
}
