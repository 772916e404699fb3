import type { Transaction } from '@/db/database'
import type { BookDraft } from '@/features/books/book-form'
import { createBook } from '@/features/books/book-service'
import { setBudgetLimit } from '@/features/budgets/budget-store'
import { listCategories } from '@/features/categories/category-store'
import { saveDue } from '@/features/dues/due-service'
import { type Due, type DueValues, findInvoiceDue, getDue } from '@/features/dues/due-store'
import { recordPayment } from '@/features/dues/payment-service'
import { importEntries } from '@/features/import/import-service'
import type { ParsedEntry } from '@/features/import/parsed-file'
import type { InvoiceClient, InvoiceLine, InvoiceStatus } from '@/features/invoices/invoice'
import { createInvoiceContent } from '@/features/invoices/invoice-form'
import { cancelInvoice, issueInvoice, saveDraft } from '@/features/invoices/invoice-service'
import { shiftDate, toLocalDate } from '@/lib/dates'
import { createId } from '@/lib/id'
import { getMonth } from '@/lib/months'
import { ignoreProgress } from '@/lib/progress'

/** Days count from today, and are negative in the past. */
export interface DueSeed
  extends
    Pick<DueValues, 'party' | 'amountMinor'>,
    Partial<Pick<DueValues, 'direction' | 'contact' | 'note'>> {
  day: number
  dueDay: number
  paidMinor?: number
}

export interface InvoiceSeed {
  day: number
  status: InvoiceStatus
  client: Partial<InvoiceClient>
  lines: InvoiceLine[]
}

export interface BookSeed extends BookDraft {
  entries: ParsedEntry[]
  /** This month's limits by category name. */
  budgets: Record<string, number>
  dues: DueSeed[]
  invoices: InvoiceSeed[]
}

async function seedPayment(
  transaction: Transaction,
  due: Due,
  amountMinor: number,
  now: Date,
): Promise<void> {
  const today = toLocalDate(now)
  const date = due.dueDate < today ? due.dueDate : today
  await recordPayment(
    transaction,
    { target: { ...due, dueId: due.id }, amountMinor, date, entry: null },
    now,
  )
}

async function seedDue(
  transaction: Transaction,
  bookId: string,
  { day, dueDay, paidMinor, ...seed }: DueSeed,
  now: Date,
): Promise<void> {
  const dates = {
    date: shiftDate(toLocalDate(now), day),
    dueDate: shiftDate(toLocalDate(now), dueDay),
  }
  const dueId = await saveDue(
    transaction,
    { bookId, values: { direction: 'owed', contact: '', note: '', ...dates, ...seed } },
    now,
  )
  if (paidMinor) await seedPayment(transaction, await getDue(transaction, dueId), paidMinor, now)
}

async function seedInvoice(
  transaction: Transaction,
  bookId: string,
  { day, status, client, lines }: InvoiceSeed,
  now: Date,
): Promise<void> {
  const blankContent = createInvoiceContent(shiftDate(toLocalDate(now), day))
  const input = {
    id: createId(),
    bookId,
    content: { ...blankContent, client: { ...blankContent.client, ...client }, lines },
  }
  await (status === 'draft' ? saveDraft : issueInvoice)(transaction, input, now)
  if (status === 'cancelled') await cancelInvoice(transaction, input.id)
  const due = status === 'paid' && (await findInvoiceDue(transaction, input.id))
  if (due) await seedPayment(transaction, due, due.amountMinor, now)
}

/** Writes a book through the app's own services, and leaves it active. */
export async function seedBook(
  transaction: Transaction,
  { entries, budgets, dues, invoices, ...draft }: BookSeed,
  now: Date,
): Promise<string> {
  const bookId = await createBook(transaction, draft, now)
  await importEntries(transaction, { bookId, entries, reportProgress: ignoreProgress }, now)
  for (const { id: categoryId, name } of await listCategories(transaction, bookId)) {
    const limitMinor = budgets[name]
    if (limitMinor) {
      await setBudgetLimit(transaction, {
        bookId,
        categoryId,
        month: getMonth(toLocalDate(now)),
        limitMinor,
      })
    }
  }
  for (const due of dues) await seedDue(transaction, bookId, due, now)
  for (const invoice of invoices) await seedInvoice(transaction, bookId, invoice, now)
  return bookId
}
