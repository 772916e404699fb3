import type { Book, SellerProfile } from '@/db/schema'

import { resolveTaxType } from './gst-rules'
import { formatNextInvoiceNumber, type InvoiceContent, type InvoiceDocument } from './invoice'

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
