// Runs a fixed sequence of writes and prints each one's name once it has been acknowledged.
import { writeSync } from 'node:fs'

import { openDatabase, type Write } from '@/db/database'
import { restoreBackup } from '@/features/backup/backup-service'
import { createBook } from '@/features/books/book-service'
import { listCategories } from '@/features/categories/category-store'
import { recordPayment, undoPayment } from '@/features/dues/payment-service'
import { saveEntry } from '@/features/entries/entry-service'
import { importEntries } from '@/features/import/import-service'
import { createInvoiceContent } from '@/features/invoices/invoice-form'
import { issueInvoice } from '@/features/invoices/invoice-service'
import { requireRecord } from '@/lib/app-error'
import { createId } from '@/lib/id'
import { ignoreProgress } from '@/lib/progress'
import { ACCENTS } from '@/lib/theme'
import { ITEMS } from '@dev/demo/demo-books'
import { generateLedger } from '@dev/demo/demo-entries'
import { createNodeStorage, nodeBackupCipher } from '@dev/node/node-storage'

const DATE = '2027-01-10'

function acknowledgeStep(stepName: string): void {
  writeSync(process.stdout.fd, `${stepName}\n`)
}

async function runWrites(directory: string, backupUri: string, passphrase: string): Promise<void> {
  const entries = generateLedger(6000, DATE)
  const blank = createInvoiceContent(DATE)
  const content = {
    ...blank,
    client: { ...blank.client, clientName: 'Cafe' },
    lines: [{ ...ITEMS.rice, gstRate: 0 }],
  }
  const lastStepIndex = Number(process.env.LAST_STEP_INDEX ?? Infinity)
  let stepIndex = 0

  async function runStep<Result>(stepName: string, step: Promise<Result>): Promise<Result> {
    const result = await step
    acknowledgeStep(stepName)
    if (++stepIndex >= lastStepIndex) process.exit()
    return result
  }

  acknowledgeStep('start')
  const database = await runStep(
    'migration',
    createNodeStorage(directory).connect().then(openDatabase),
  )
  const write: Write = (work) => database.write((transaction) => work(transaction, new Date()))
  const bookId = await runStep(
    'book',
    write((transaction, now) =>
      createBook(transaction, { name: 'Shop', currency: 'INR', color: ACCENTS.blue.light }, now),
    ),
  )
  const categories = await database.read((reader) => listCategories(reader, bookId))
  const entry = {
    categoryId: requireRecord(
      categories.find(({ kind }) => kind === 'income'),
      bookId,
    ).id,
    amountMinor: 4000_00,
    note: '',
  }

  await runStep(
    'entry',
    write((transaction, now) =>
      saveEntry(
        transaction,
        { bookId, values: { ...entry, type: 'income', date: DATE, tags: [] } },
        now,
      ),
    ),
  )
  for (const id of [createId(), createId()]) {
    await runStep(
      'invoice',
      write((transaction, now) => issueInvoice(transaction, { id, bookId, content }, now)),
    )
  }
  const payment = {
    target: { bookId, partyKey: 'cafe', direction: 'owed' as const },
    amountMinor: entry.amountMinor,
    date: DATE,
    entry,
  }
  const { paymentId } = await runStep(
    'payment',
    write((transaction, now) => recordPayment(transaction, payment, now)),
  )
  await runStep(
    'undo',
    write((transaction) => undoPayment(transaction, { paymentId, removesEntry: true })),
  )
  await runStep(
    'import',
    write((transaction, now) =>
      importEntries(transaction, { bookId, entries, reportProgress: ignoreProgress }, now),
    ),
  )
  await runStep(
    'restore',
    restoreBackup(write, nodeBackupCipher, { uri: backupUri, passphrase }, ignoreProgress),
  )
}

const [directory = '', backupUri = '', passphrase = ''] = process.argv.slice(2)
void runWrites(directory, backupUri, passphrase)
