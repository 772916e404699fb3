import type { Reader, Transaction } from '@/db/database'
import { getSettings, updateSettings } from '@/features/settings/settings-store'
import { AppError } from '@/lib/app-error'
import { createId } from '@/lib/id'
import { normalizeText } from '@/lib/text'

import type { BookDraft } from './book-form'
import {
  deleteBook,
  getBook,
  hasRecords,
  insertBook,
  isInvoicePrefixTaken,
  listBooks,
  updateBook,
} from './book-store'
import { createDefaultCategories } from './default-categories'

const FIRST_INVOICE_PREFIX = 'INV'

async function requireUnusedName(reader: Reader, bookId: string, name: string): Promise<void> {
  const books = await listBooks(reader)
  if (
    books.some((book) => book.id !== bookId && normalizeText(book.name) === normalizeText(name))
  ) {
    throw new AppError('bookNameTaken', `Another book has the name given for bookId ${bookId}`)
  }
}

/** `INV` for the first book; for another, the start of its name, numbered until it is unused. */
async function chooseInvoicePrefix(reader: Reader, bookId: string, name: string): Promise<string> {
  if ((await listBooks(reader)).length === 0) return FIRST_INVOICE_PREFIX
  const stem =
    name
      .toUpperCase()
      .replace(/[^A-Z]/g, '')
      .slice(0, 3) || FIRST_INVOICE_PREFIX
  let prefix = stem
  for (let suffix = 2; await isInvoicePrefixTaken(reader, bookId, prefix); suffix++) {
    prefix = `${stem}${suffix}`
  }
  return prefix
}

/** Creates a book with the default categories, makes it active and returns its id. */
export async function createBook(
  transaction: Transaction,
  draft: BookDraft,
  now: Date,
): Promise<string> {
  const id = createId()
  await requireUnusedName(transaction, id, draft.name)
  const invoicePrefix = await chooseInvoicePrefix(transaction, id, draft.name)
  await insertBook(
    transaction,
    { ...draft, id, invoicePrefix, createdAt: now.toISOString() },
    createDefaultCategories(id),
  )
  await activateBook(transaction, id)
  return id
}

export async function editBook(
  transaction: Transaction,
  { id, ...draft }: BookDraft & { id: string },
): Promise<void> {
  await requireUnusedName(transaction, id, draft.name)
  const { currency } = await getBook(transaction, id)
  if (draft.currency !== currency && (await hasRecords(transaction, id))) {
    throw new AppError(
      'currencyFixed',
      `currency of a book with records must stay ${currency}, received ${draft.currency}`,
    )
  }
  await updateBook(transaction, id, draft)
}

export function activateBook(transaction: Transaction, bookId: string): Promise<void> {
  return updateSettings(transaction, { activeBookId: bookId })
}

/** Makes another book active if `bookId` is. Throws when no other unarchived book exists. */
async function deactivateBook(transaction: Transaction, bookId: string): Promise<void> {
  const otherBook = (await listBooks(transaction)).find(
    (book) => book.id !== bookId && !book.archived,
  )
  if (!otherBook) throw new AppError('lastBook', `bookId ${bookId} is the last unarchived book`)
  const { activeBookId } = await getSettings(transaction)
  if (activeBookId === bookId) await activateBook(transaction, otherBook.id)
}

export async function setBookArchived(
  transaction: Transaction,
  { id, archived }: { id: string; archived: boolean },
): Promise<void> {
  if (archived) await deactivateBook(transaction, id)
  await updateBook(transaction, id, { archived })
}

/** Deletes the book and every record in it. */
export async function removeBook(transaction: Transaction, bookId: string): Promise<void> {
  await deactivateBook(transaction, bookId)
  await deleteBook(transaction, bookId)
}
