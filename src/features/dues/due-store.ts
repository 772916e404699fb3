import {
  and,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  lt,
  max,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm'

import type { Reader, Transaction } from '@/db/database'
import { containsText, getRowId, sumIntegers } from '@/db/expressions'
import { createKeyset, createPage, type Cursor, type Page, PAGE_SIZE } from '@/db/pagination'
import { type DueDirection, dues, invoices } from '@/db/schema'
import { requireRecord } from '@/lib/app-error'
import type { LocalDate } from '@/lib/dates'
import { normalizeText } from '@/lib/text'

type DueRow = typeof dues.$inferSelect

export interface Due extends DueRow {
  /** 0 once the due is settled. */
  outstandingMinor: number
  invoiceNumber: string | null
  sequence: number
}

export type DueValues = Pick<
  DueRow,
  'direction' | 'party' | 'contact' | 'note' | 'amountMinor' | 'date' | 'dueDate'
>

export interface DueQuery {
  bookId: string
  direction: DueDirection
  status: 'open' | 'settled'
  searchTerm: string
}

export interface DueTotals {
  outstandingMinor: number
  overdueMinor: number
}

export type PartySuggestion = Pick<DueRow, 'party' | 'contact'>

const SUGGESTION_COUNT = 8
const NO_LIMIT = -1

const outstandingAmount = sql<number>`${dues.amountMinor} - ${dues.paidMinor}`
const isOpen = lt(dues.paidMinor, dues.amountMinor)

function selectDues(
  reader: Reader,
  condition: SQL | undefined,
  orderBy: SQL[] = [],
  limit = NO_LIMIT,
): Promise<Due[]> {
  return reader
    .select({
      ...getTableColumns(dues),
      outstandingMinor: outstandingAmount,
      invoiceNumber: invoices.number,
      sequence: getRowId(dues),
    })
    .from(dues)
    .leftJoin(invoices, eq(invoices.id, dues.invoiceId))
    .where(condition)
    .orderBy(...orderBy)
    .limit(limit)
}

export async function getDue(reader: Reader, dueId: string): Promise<Due> {
  const [due] = await selectDues(reader, eq(dues.id, dueId))
  return requireRecord(due, dueId)
}

export async function findInvoiceDue(reader: Reader, invoiceId: string): Promise<Due | null> {
  const [due = null] = await selectDues(reader, eq(dues.invoiceId, invoiceId))
  return due
}

/** Lists every due of one party, the oldest first. */
export function listPartyDues(
  reader: Reader,
  { bookId, partyKey }: Pick<Due, 'bookId' | 'partyKey'>,
): Promise<Due[]> {
  const { orderBy } = createKeyset(dues.date, getRowId(dues), 'asc')
  return selectDues(reader, and(eq(dues.bookId, bookId), eq(dues.partyKey, partyKey)), orderBy)
}

/** Open dues come earliest due date first, which puts the overdue on top; settled ones latest first. */
export async function listDuePage(
  reader: Reader,
  { bookId, direction, status, searchTerm }: DueQuery,
  cursor: Cursor | null,
): Promise<Page<Due>> {
  const keyset = createKeyset(dues.dueDate, getRowId(dues), status === 'open' ? 'asc' : 'desc')
  const searchedTexts = [dues.searchText, sql`lower(${invoices.number})`]
  const condition = and(
    eq(dues.bookId, bookId),
    eq(dues.direction, direction),
    status === 'open' ? isOpen : not(isOpen),
    searchTerm === ''
      ? undefined
      : or(...searchedTexts.map((text) => containsText(text, searchTerm))),
    keyset.isAfter(cursor),
  )
  const items = await selectDues(reader, condition, keyset.orderBy, PAGE_SIZE)
  return createPage(items, (due) => ({ date: due.dueDate, sequence: due.sequence }))
}

export async function sumDues(
  reader: Reader,
  {
    bookId,
    direction,
    isInvoicesOnly,
  }: { bookId: string; direction: DueDirection; isInvoicesOnly?: boolean },
  today: LocalDate,
): Promise<DueTotals> {
  const totals = await reader
    .select({
      outstandingMinor: sumIntegers(outstandingAmount),
      overdueMinor: sumIntegers(outstandingAmount, lt(dues.dueDate, today)),
    })
    .from(dues)
    .where(
      and(
        eq(dues.bookId, bookId),
        eq(dues.direction, direction),
        isOpen,
        isInvoicesOnly ? isNotNull(dues.invoiceId) : undefined,
      ),
    )
    .get()
  return requireRecord(totals, bookId)
}

/** Lists the parties whose name contains `text`, each with its latest contact, the most recent first. */
export function listPartySuggestions(
  reader: Reader,
  bookId: string,
  text: string,
): Promise<PartySuggestion[]> {
  const latestContact = sql<string>`coalesce((
    select contact from dues as other
    where (other.book_id, other.party_key) = (dues.book_id, dues.party_key) and contact != ''
    order by other.rowid desc limit 1), '')`
  return reader
    .select({ party: dues.party, contact: latestContact })
    .from(dues)
    .where(and(eq(dues.bookId, bookId), containsText(dues.partyKey, text)))
    .groupBy(dues.partyKey)
    .orderBy(desc(max(getRowId(dues))))
    .limit(SUGGESTION_COUNT)
}

export async function upsertDue(
  transaction: Transaction,
  identity: Pick<DueRow, 'id' | 'bookId' | 'invoiceId'>,
  values: DueValues,
  now: Date,
): Promise<void> {
  const searchText = normalizeText([values.party, values.contact, values.note].join('\n'))
  const changes = { ...values, partyKey: normalizeText(values.party), searchText }
  await transaction
    .insert(dues)
    .values({ ...identity, ...changes, createdAt: now.toISOString() })
    .onConflictDoUpdate({ target: dues.id, set: changes })
}

export async function setKeptEntry(
  transaction: Transaction,
  dueId: string,
  keptEntryId: string | null,
): Promise<void> {
  await transaction.update(dues).set({ keptEntryId }).where(eq(dues.id, dueId))
}

export async function deleteInvoiceDue(transaction: Transaction, invoiceId: string): Promise<void> {
  await transaction.delete(dues).where(eq(dues.invoiceId, invoiceId))
}

export async function deleteDue(transaction: Transaction, dueId: string): Promise<void> {
  await transaction.delete(dues).where(eq(dues.id, dueId))
}
