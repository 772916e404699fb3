import { desc, eq } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import { insertJsonRows } from '@/db/bulk-insert'
import type { Reader, Transaction } from '@/db/database'
import { entries, type EntryType } from '@/db/schema'
import { requireRecord } from '@/lib/app-error'
import type { LocalDate } from '@/lib/dates'
import { normalizeText } from '@/lib/text'

import { rankTags } from './tags'

export interface EntryValues {
  type: EntryType
  amountMinor: number
  date: LocalDate
  categoryId: string
  tags: string[]
  note: string
}

export interface Entry extends EntryValues {
  id: string
  sequence: number
}

interface NewEntry extends EntryValues {
  id: string
  importHash?: number
}

export const ENTRY_COLUMNS = {
  id: entries.id,
  sequence: entries.sequence,
  type: entries.type,
  amountMinor: entries.amountMinor,
  date: entries.date,
  categoryId: entries.categoryId,
  tags: entries.tags,
  note: entries.note,
}

// Suggestions come from a fixed number of entries, so their cost does not grow with the book.
const TAG_SAMPLE_SIZE = 500

// The line breaks keep a search term from matching across two fields.
function createSearchText({ note, tags }: EntryValues): string {
  return normalizeText([note, ...tags].join('\n#'))
}

export async function getEntry(reader: Reader, entryId: string): Promise<Entry> {
  return requireRecord(
    await reader.select(ENTRY_COLUMNS).from(entries).where(eq(entries.id, entryId)).get(),
    entryId,
  )
}

export async function listRecentTags(reader: Reader, bookId: string): Promise<string[]> {
  const rows = await reader
    .select({ tags: entries.tags })
    .from(entries)
    .where(eq(entries.bookId, bookId))
    .orderBy(desc(entries.date))
    .limit(TAG_SAMPLE_SIZE)
  return rankTags(rows.map((row) => row.tags))
}

export async function insertEntries(
  transaction: Transaction,
  bookId: string,
  newEntries: NewEntry[],
  now: Date,
): Promise<void> {
  const timestamp = now.toISOString()
  const fields: [SQLiteColumn, (entry: NewEntry) => unknown][] = [
    [entries.id, (entry) => entry.id],
    [entries.bookId, () => bookId],
    [entries.type, (entry) => entry.type],
    [entries.amountMinor, (entry) => entry.amountMinor],
    [entries.date, (entry) => entry.date],
    [entries.categoryId, (entry) => entry.categoryId],
    [entries.tags, (entry) => entry.tags],
    [entries.note, (entry) => entry.note],
    [entries.searchText, createSearchText],
    [entries.importHash, (entry) => entry.importHash ?? null],
    [entries.createdAt, () => timestamp],
    [entries.updatedAt, () => timestamp],
  ]
  const columns = fields.map(([column]) => column)
  const rows = newEntries.map((entry) => fields.map(([, getValue]) => getValue(entry)))
  await insertJsonRows(transaction, entries, columns, JSON.stringify(rows))
}

export async function updateEntry(
  transaction: Transaction,
  entryId: string,
  values: EntryValues,
  now: Date,
): Promise<void> {
  const [updatedRow] = await transaction
    .update(entries)
    .set({ ...values, searchText: createSearchText(values), updatedAt: now.toISOString() })
    .where(eq(entries.id, entryId))
    .returning({ id: entries.id })
  requireRecord(updatedRow, entryId)
}

export async function deleteEntry(transaction: Transaction, entryId: string): Promise<void> {
  await transaction.delete(entries).where(eq(entries.id, entryId))
}
