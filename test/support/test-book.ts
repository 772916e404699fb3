import { type Database, openDatabase, type Write } from '@/db/database'
import { createBook } from '@/features/books/book-service'
import { getBook } from '@/features/books/book-store'
import { setBudgetLimit } from '@/features/budgets/budget-store'
import { listCategories } from '@/features/categories/category-store'
import { saveDue } from '@/features/dues/due-service'
import { getDue } from '@/features/dues/due-store'
import { listEntries } from '@/features/entries/entry-list-store'
import { saveEntry } from '@/features/entries/entry-service'
import { createInvoiceContent } from '@/features/invoices/invoice-form'
import { getInvoice, issueInvoice } from '@/features/invoices/invoice-service'
import { EMPTY_SELLER_PROFILE } from '@/features/settings/seller-profile'
import { updateSettings } from '@/features/settings/settings-store'
import { createId } from '@/lib/id'
import { ACCENTS } from '@/lib/theme'

import { openMemoryConnection } from './memory-connection'

export const NOW = new Date('2027-01-10T12:00:00+05:30')
export const TODAY = '2027-01-10'
export const THIS_MONTH = '2027-01'

// Synthetic GSTINs with valid check characters.
const KARNATAKA_GSTIN = '29ZZZPZ0001Z1Z5'
export const CHANDIGARH_GSTIN = '04ZZZFZ0003Z2ZZ'
export const DELHI_GSTIN = '07ZZZCZ0005ZAZP'

export const SELLER = {
  ...EMPTY_SELLER_PROFILE,
  name: 'Sample Studio',
  gstin: KARNATAKA_GSTIN,
  address: '1 Market Road, Bengaluru',
}

export function createLine(overrides = {}) {
  return {
    description: 'Design work',
    hsnCode: '',
    quantity: '1',
    unit: '',
    unitPriceMinor: 1000_00,
    gstRate: 18,
    ...overrides,
  }
}

export function createContent({ client = {}, details = {}, ...overrides } = {}) {
  const blank = createInvoiceContent(TODAY)
  return {
    ...blank,
    client: { ...blank.client, clientName: 'Lotus Cafe', ...client },
    details: { ...blank.details, ...details },
    lines: [createLine()],
    ...overrides,
  }
}

/** Creates a book, in a new in-memory database unless one is given, with shortcuts to the services. */
export async function createTestBook({
  database,
  ...draft
}: { database?: Database; name?: string; currency?: string } = {}) {
  database ??= await openDatabase(await openMemoryConnection())
  const { read } = database
  const write: Write = (work) => database.write((transaction) => work(transaction, NOW))
  const runCommand = (command, input) =>
    write((transaction, now) => command(transaction, input, now))
  const runQuery = (query, ...queryArguments) => read((reader) => query(reader, ...queryArguments))

  const id = await runCommand(createBook, {
    name: 'Shop',
    currency: 'INR',
    color: ACCENTS.orange.light,
    ...draft,
  })
  const categories = await runQuery(listCategories, id)
  const getCategory = (name: string) => categories.find((category) => category.name === name)

  function createEntryValues({ category = 'Food', ...overrides } = {}) {
    const { id: categoryId, kind: type } = getCategory(category)
    return { type, categoryId, amountMinor: 100_00, date: TODAY, tags: [], note: '', ...overrides }
  }

  return {
    id,
    database,
    write,
    runCommand,
    runQuery,
    getCategory,
    createEntryValues,
    getRecord: () => runQuery(getBook, id),
    addEntry: (overrides = {}) =>
      runCommand(saveEntry, { bookId: id, values: createEntryValues(overrides) }),
    editEntry: (entryId, overrides) =>
      runCommand(saveEntry, { bookId: id, entryId, values: createEntryValues(overrides) }),
    listEntries: () =>
      runQuery(listEntries, { bookId: id }, { direction: 'asc', cursor: null, limit: 1_000_000 }),
    setBudget: (category, limitMinor, month = THIS_MONTH) =>
      runCommand(setBudgetLimit, {
        bookId: id,
        categoryId: getCategory(category).id,
        month,
        limitMinor,
      }),
    setSeller: (overrides = {}) =>
      runCommand(updateSettings, { seller: { ...SELLER, ...overrides } }),
    async addDue(overrides = {}) {
      const values = {
        direction: 'owed',
        party: 'Tea Stall',
        contact: '',
        note: '',
        amountMinor: 1000_00,
        date: TODAY,
        dueDate: '2027-08-12',
        ...overrides,
      }
      return runQuery(getDue, await runCommand(saveDue, { bookId: id, values }))
    },
    async addInvoice(overrides = {}, command = issueInvoice) {
      const invoiceId = createId()
      await runCommand(command, { id: invoiceId, bookId: id, content: createContent(overrides) })
      return runQuery(getInvoice, invoiceId)
    },
  }
}
