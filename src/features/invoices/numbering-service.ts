import type { Transaction } from '@/db/database'
import { isInvoicePrefixTaken, updateBook } from '@/features/books/book-store'
import { AppError } from '@/lib/app-error'

import type { InvoiceNumbering } from './invoice'
import { getLastIssuedSequence } from './invoice-store'

/** Sets a book's prefix and next sequence. The sequence stays above every issued one. */
export async function setInvoiceNumbering(
  transaction: Transaction,
  { bookId, invoicePrefix, nextInvoiceSequence }: InvoiceNumbering & { bookId: string },
): Promise<void> {
  if (await isInvoicePrefixTaken(transaction, bookId, invoicePrefix)) {
    throw new AppError('prefixTaken', `invoicePrefix ${invoicePrefix} belongs to another book`)
  }
  const lastSequence = await getLastIssuedSequence(transaction, bookId)
  if (nextInvoiceSequence <= lastSequence) {
    throw new AppError(
      'sequenceTooLow',
      `nextInvoiceSequence must exceed ${lastSequence}, received ${nextInvoiceSequence}`,
    )
  }
  await updateBook(transaction, bookId, { invoicePrefix, nextInvoiceSequence })
}
