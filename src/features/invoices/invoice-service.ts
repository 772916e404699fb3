import type { Reader, Transaction } from '@/db/database'
import type { Book, SellerProfile } from '@/db/schema'
import { getBook, isInvoicePrefixTaken, updateBook } from '@/features/books/book-store'
import { deleteInvoiceDue, findInvoiceDue, upsertDue } from '@/features/dues/due-store'
import { getSellerProfile } from '@/features/settings/seller-profile'
import { getSettings } from '@/features/settings/settings-store'
import { AppError, requireRecord } from '@/lib/app-error'
import { getMinorUnitDigits } from '@/lib/currency'
import { createId } from '@/lib/id'
import { getMaxAmountMinor } from '@/lib/money'

import { resolveTaxType } from './gst-rules'
import {
  formatNextInvoiceNumber,
  getDueDate,
  type Invoice,
  type InvoiceContent,
  type InvoiceDocument,
} from './invoice'
import {
  deleteInvoice,
  listStoredInvoices,
  markInvoiceCancelled,
  type StoredInvoice,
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

/** A draft takes the book's next number and the current profile, or else the book's name. */
export function createDraftDocument(
  content: InvoiceContent,
  profile: SellerProfile,
  book: Book,
): InvoiceDocument {
  const seller = { ...profile, name: profile.name || book.name }
  const taxType = resolveTaxType({ seller, content }, { isDraft: true })
  return {
    status: 'draft',
    number: formatNextInvoiceNumber(book),
    seller,
    taxType,
    paidMinor: 0,
    content,
  }
}

/** Gives `content` the number and seller of `document`, as an issued invoice. */
export function createIssuedDocument(
  { number, seller }: InvoiceDocument,
  content: InvoiceContent,
): InvoiceDocument {
  const taxType = resolveTaxType({ seller, content }, { isDraft: false })
  return { status: 'issued', number, seller, taxType, paidMinor: 0, content }
}

async function loadDraftDocument(
  reader: Reader,
  { bookId, content }: InvoiceInput,
): Promise<InvoiceDocument> {
  return createDraftDocument(
    content,
    getSellerProfile(await getSettings(reader)),
    await getBook(reader, bookId),
  )
}

export function isNumbered(invoice: StoredInvoice): invoice is StoredInvoice & Invoice {
  return invoice.number !== null && invoice.seller !== null
}

export async function getInvoice(reader: Reader, invoiceId: string): Promise<Invoice> {
  const [storedInvoice] = await listStoredInvoices(reader, [invoiceId])
  const invoice = requireRecord(storedInvoice, invoiceId)
  return isNumbered(invoice)
    ? invoice
    : { id: invoiceId, ...(await loadDraftDocument(reader, invoice)) }
}

async function requireUnnumbered(reader: Reader, invoiceId: string): Promise<void> {
  const [invoice] = await listStoredInvoices(reader, [invoiceId])
  if (invoice && isNumbered(invoice)) {
    throw new AppError(
      'invoiceNotEditable',
      `status of invoice ${invoiceId} must be draft, received ${invoice.status}`,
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

async function storeDocument(
  transaction: Transaction,
  input: InvoiceInput,
  document: InvoiceDocument,
  now: Date,
): Promise<void> {
  const { id, bookId, content } = input
  const { currency } = await getBook(transaction, bookId)
  const { subtotalMinor, gstMinor, totalMinor } = getDocumentTotals(document)
  if (totalMinor > getMaxAmountMinor(getMinorUnitDigits(currency))) {
    throw new AppError(
      'invoiceTooLarge',
      `totalMinor exceeds the largest amount, received ${totalMinor}`,
    )
  }
  const header = { id, bookId, taxType: document.taxType, subtotalMinor, gstMinor, totalMinor }
  if (document.status === 'draft') {
    return writeInvoice(
      transaction,
      { ...header, status: 'draft', number: null, seller: null },
      content,
      now,
    )
  }
  const problem = findIssueProblem(document, currency)
  if (problem)
    throw new AppError('invoiceIncomplete', `Invoice ${id} cannot be issued: ${problem.kind}`)
  await writeInvoice(
    transaction,
    { ...header, status: 'issued', number: document.number, seller: document.seller },
    content,
    now,
  )
  await syncDue(transaction, input, totalMinor, now)
}

export async function saveDraft(
  transaction: Transaction,
  input: InvoiceInput,
  now: Date,
): Promise<void> {
  await requireUnnumbered(transaction, input.id)
  await storeDocument(transaction, input, await loadDraftDocument(transaction, input), now)
}

/** Fixes the number, copies the seller's details and creates the due, all in one transaction. */
export async function issueInvoice(
  transaction: Transaction,
  input: InvoiceInput,
  now: Date,
): Promise<void> {
  await requireUnnumbered(transaction, input.id)
  const draft = await loadDraftDocument(transaction, input)
  await storeDocument(transaction, input, createIssuedDocument(draft, input.content), now)
  const { nextInvoiceSequence } = await getBook(transaction, input.bookId)
  await updateBook(transaction, input.bookId, { nextInvoiceSequence: nextInvoiceSequence + 1 })
}

/** Replaces the content of an issued, unpaid invoice. Its number and seller stay. */
export async function correctInvoice(
  transaction: Transaction,
  input: InvoiceInput,
  now: Date,
): Promise<void> {
  const invoice = await getUnpaidIssuedInvoice(transaction, input.id)
  await storeDocument(transaction, input, createIssuedDocument(invoice, input.content), now)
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

export async function setInvoicePrefix(
  transaction: Transaction,
  { bookId, prefix }: { bookId: string; prefix: string },
): Promise<void> {
  if (await isInvoicePrefixTaken(transaction, bookId, prefix)) {
    throw new AppError('prefixTaken', `prefix ${prefix} belongs to another book`)
  }
  await updateBook(transaction, bookId, { invoicePrefix: prefix })
}
