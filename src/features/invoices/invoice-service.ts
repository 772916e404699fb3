import type { Reader, Transaction } from '@/db/database'
import type { Book } from '@/db/schema'
import { getBook, updateBook } from '@/features/books/book-store'
import { deleteInvoiceDue, findInvoiceDue, upsertDue } from '@/features/dues/due-store'
import { getSellerProfile } from '@/features/settings/seller-profile'
import { getSettings } from '@/features/settings/settings-store'
import { AppError, requireRecord } from '@/lib/app-error'
import { type CurrencyCode, getMinorUnitDigits } from '@/lib/currency'
import { createId } from '@/lib/id'
import { getMaxAmountMinor } from '@/lib/money'

import { getDueDate, type Invoice, type InvoiceContent, type InvoiceDocument } from './invoice'
import { createDraftDocument, createIssuedDocument } from './invoice-document'
import {
  deleteInvoice,
  findInvoiceNumber,
  listStoredInvoices,
  markInvoiceCancelled,
  type StoredInvoice,
  type StoredTotals,
  writeInvoice,
} from './invoice-store'
import { getDocumentTotals } from './invoice-totals'
import { findIssueProblem } from './issue-requirements'

export interface InvoiceInput {
  /** The editor creates the id, so that saving twice updates one invoice. */
  id: string
  bookId: string
  content: InvoiceContent
}

async function loadDraftDocument(
  reader: Reader,
  book: Book,
  content: InvoiceContent,
): Promise<InvoiceDocument> {
  return createDraftDocument(content, getSellerProfile(await getSettings(reader)), book)
}

export function isNumbered(invoice: StoredInvoice): invoice is StoredInvoice & Invoice {
  return invoice.number !== null && invoice.seller !== null
}

export async function getInvoice(reader: Reader, invoiceId: string): Promise<Invoice> {
  const [storedInvoice] = await listStoredInvoices(reader, [invoiceId])
  const invoice = requireRecord(storedInvoice, invoiceId)
  if (isNumbered(invoice)) return invoice
  const book = await getBook(reader, invoice.bookId)
  return { id: invoiceId, ...(await loadDraftDocument(reader, book, invoice.content)) }
}

async function requireUnnumbered(reader: Reader, invoiceId: string): Promise<void> {
  const number = await findInvoiceNumber(reader, invoiceId)
  if (number !== null) {
    throw new AppError(
      'invoiceNotEditable',
      `number of invoice ${invoiceId} must be null, received ${number}`,
    )
  }
}

async function getUnpaidIssuedInvoice(reader: Reader, invoiceId: string): Promise<Invoice> {
  const invoice = await getInvoice(reader, invoiceId)
  if (invoice.status === 'draft' || invoice.status === 'cancelled') {
    throw new AppError(
      'invoiceNotEditable',
      `status of invoice ${invoiceId} must be issued, received ${invoice.status}`,
    )
  }
  if (invoice.paidMinor > 0) {
    throw new AppError(
      'invoiceHasPayments',
      `paidMinor of invoice ${invoiceId} must be 0, received ${invoice.paidMinor}`,
    )
  }
  return invoice
}

/** Makes the invoice's "Owed to me" due match it. An `amountMinor` of 0 leaves no due. */
async function syncDue(
  transaction: Transaction,
  { id, bookId, content }: InvoiceInput,
  amountMinor: number,
  now: Date,
): Promise<void> {
  if (amountMinor === 0) return deleteInvoiceDue(transaction, id)
  const { client, date } = content
  const dueId = (await findInvoiceDue(transaction, id))?.id ?? createId()
  await upsertDue(
    transaction,
    { id: dueId, bookId, invoiceId: id },
    {
      direction: 'owed',
      party: client.clientName,
      contact: client.clientContact,
      note: '',
      amountMinor,
      date,
      dueDate: getDueDate(content),
    },
    now,
  )
}

/** Throws when the total exceeds the largest amount of `currency`. */
function createStoredTotals(document: InvoiceDocument, currency: CurrencyCode): StoredTotals {
  const { subtotalMinor, gstMinor, totalMinor } = getDocumentTotals(document)
  if (totalMinor > getMaxAmountMinor(getMinorUnitDigits(currency))) {
    throw new AppError(
      'invoiceTooLarge',
      `totalMinor exceeds the largest amount, received ${totalMinor}`,
    )
  }
  return { taxType: document.taxType, subtotalMinor, gstMinor, totalMinor }
}

async function storeIssuedInvoice(
  transaction: Transaction,
  book: Book,
  invoice: Invoice,
  now: Date,
): Promise<void> {
  const { id, number, seller, content } = invoice
  const totals = createStoredTotals(invoice, book.currency)
  const problem = findIssueProblem(invoice, book.currency)
  if (problem) {
    throw new AppError('invoiceIncomplete', `Invoice ${id} cannot be issued: ${problem.kind}`)
  }
  await writeInvoice(
    transaction,
    { ...totals, id, bookId: book.id, status: 'issued', number, seller },
    content,
    now,
  )
  await syncDue(transaction, { id, bookId: book.id, content }, totals.totalMinor, now)
}

export async function saveDraft(
  transaction: Transaction,
  { id, bookId, content }: InvoiceInput,
  now: Date,
): Promise<void> {
  await requireUnnumbered(transaction, id)
  const book = await getBook(transaction, bookId)
  const totals = createStoredTotals(
    await loadDraftDocument(transaction, book, content),
    book.currency,
  )
  await writeInvoice(
    transaction,
    { ...totals, id, bookId, status: 'draft', number: null, seller: null },
    content,
    now,
  )
}

/** Fixes the number, copies the seller's details and creates the due, all in one transaction. */
export async function issueInvoice(
  transaction: Transaction,
  { id, bookId, content }: InvoiceInput,
  now: Date,
): Promise<void> {
  await requireUnnumbered(transaction, id)
  const book = await getBook(transaction, bookId)
  const draft = await loadDraftDocument(transaction, book, content)
  await storeIssuedInvoice(transaction, book, { id, ...createIssuedDocument(draft, content) }, now)
  await updateBook(transaction, bookId, { nextInvoiceSequence: book.nextInvoiceSequence + 1 })
}

/** Replaces the content of an issued, unpaid invoice. Its number and seller stay. */
export async function correctInvoice(
  transaction: Transaction,
  { id, bookId, content }: InvoiceInput,
  now: Date,
): Promise<void> {
  const invoice = await getUnpaidIssuedInvoice(transaction, id)
  const book = await getBook(transaction, bookId)
  await storeIssuedInvoice(
    transaction,
    book,
    { id, ...createIssuedDocument(invoice, content) },
    now,
  )
}

export async function cancelInvoice(transaction: Transaction, invoiceId: string): Promise<void> {
  await getUnpaidIssuedInvoice(transaction, invoiceId)
  await deleteInvoiceDue(transaction, invoiceId)
  await markInvoiceCancelled(transaction, invoiceId)
}

export async function deleteDraft(transaction: Transaction, invoiceId: string): Promise<void> {
  await requireUnnumbered(transaction, invoiceId)
  await deleteInvoice(transaction, invoiceId)
}
