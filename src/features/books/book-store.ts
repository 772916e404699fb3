import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm'

import type { Reader, Transaction } from '@/db/database'
import { getRowId, sumIntegers } from '@/db/expressions'
import {
  type Book,
  books,
  budgets,
  categories,
  type Category,
  dues,
  entries,
  invoices,
  monthlyTotals,
} from '@/db/schema'
import { requireRecord } from '@/lib/app-error'

export interface BookSummary extends Book {
  balanceMinor: number
}

export async function getBook(reader: Reader, bookId: string): Promise<Book> {
  return requireRecord(await reader.select().from(books).where(eq(books.id, bookId)).get(), bookId)
}

export function listBooks(reader: Reader): Promise<BookSummary[]> {
  const signedAmount = sql`iif(${monthlyTotals.type} = 'income', 1, -1) * ${monthlyTotals.amountMinor}`
  return reader
    .select({ ...getTableColumns(books), balanceMinor: sumIntegers(signedAmount) })
    .from(books)
    .leftJoin(monthlyTotals, eq(monthlyTotals.bookId, books.id))
    .groupBy(books.id)
    .orderBy(getRowId(books))
}

/** True when the book holds any amount, whose meaning a change of currency would alter. */
export async function hasRecords(reader: Reader, bookId: string): Promise<boolean> {
  for (const table of [entries, budgets, dues, invoices]) {
    const row = await reader
      .select({ id: table.id })
      .from(table)
      .where(eq(table.bookId, bookId))
      .limit(1)
      .get()
    if (row) return true
  }
  return false
}

/** An invoice's number without its sequence, such as `INV-`. */
export const invoiceNumberStem = sql`rtrim(${invoices.number}, '0123456789')`

/** True when another book has `prefix` now, or has issued an invoice with it. */
export async function isInvoicePrefixTaken(
  reader: Reader,
  bookId: string,
  prefix: string,
): Promise<boolean> {
  const [book] = await reader
    .select({ id: books.id })
    .from(books)
    .where(and(ne(books.id, bookId), eq(books.invoicePrefix, prefix)))
  const [invoice] = await reader
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(ne(invoices.bookId, bookId), eq(invoiceNumberStem, `${prefix}-`)))
    .limit(1)
  return book !== undefined || invoice !== undefined
}

export async function insertBook(
  transaction: Transaction,
  book: typeof books.$inferInsert,
  initialCategories: Category[],
): Promise<void> {
  await transaction.insert(books).values(book)
  await transaction.insert(categories).values(initialCategories)
}

export async function updateBook(
  transaction: Transaction,
  bookId: string,
  changes: Partial<Book>,
): Promise<void> {
  await transaction.update(books).set(changes).where(eq(books.id, bookId))
}

export async function deleteBook(transaction: Transaction, bookId: string): Promise<void> {
  // The cascade would delete these too, but would scan them once for each deleted category.
  await transaction.delete(entries).where(eq(entries.bookId, bookId))
  await transaction.delete(books).where(eq(books.id, bookId))
}
