import { readdirSync, readFileSync, writeFileSync } from 'node:fs'
import { basename } from 'node:path'

import fc from 'fast-check'
import { beforeEach, describe, expect, it } from 'vitest'

import { parseTags } from '@/features/entries/tags'
import { parseEntryFile } from '@/features/import/entry-file-parser'
import { importEntries } from '@/features/import/import-service'
import { cancelInvoice, saveDraft } from '@/features/invoices/invoice-service'
import { AppError } from '@/lib/app-error'
import { getMonthRange } from '@/lib/months'
import { ignoreProgress } from '@/lib/progress'
import { generateLedger } from '@dev/demo/demo-entries'
import { createNodeFiles } from '@dev/node/node-storage'
import { createTemporaryDirectory } from '@test/support/temporary-directory'
import { createLine, createTestBook, THIS_MONTH, TODAY } from '@test/support/test-book'

import { createExportFile } from './export-service'

let book, cacheDirectory

beforeEach(async () => {
  book = await createTestBook()
  cacheDirectory = createTemporaryDirectory()
})

async function exportFile(kind, overrides = {}, reportProgress = ignoreProgress) {
  const platform = {
    files: createNodeFiles(cacheDirectory),
    printer: { writePdf: async (html, uri) => writeFileSync(uri, html) },
  }
  const request = {
    kind,
    books: [await book.getRecord()],
    range: getMonthRange(THIS_MONTH),
    language: 'en',
    ...overrides,
  }
  return (await createExportFile(book.database.read, platform, request, reportProgress)).uri
}

async function exportRows(kind, overrides = {}) {
  return readFileSync(await exportFile(kind, overrides), 'utf8')
    .split('\r\n')
    .slice(1, -1)
}

async function exportPaperText(overrides = {}) {
  return readFileSync(await exportFile('entriesPdf', overrides), 'utf8').replace(
    /(<[^>]+>|\s)+/g,
    ' ',
  )
}

function addEntries(entries) {
  return book.runCommand(importEntries, {
    bookId: book.id,
    entries,
    reportProgress: ignoreProgress,
  })
}

function listCsvFiles() {
  return readdirSync(cacheDirectory, { recursive: true }).filter((name) => name.endsWith('.csv'))
}

describe('entry CSV', () => {
  it('has a byte order mark, the header and one row per entry in the period', async () => {
    await book.addEntry({ amountMinor: 1_25_000_00, note: 'Rice, 5 kg', tags: ['upi', 'दाल'] })
    await book.addEntry({ date: '2026-12-31' })
    expect(readFileSync(await exportFile('entriesCsv'), 'utf8')).toBe(
      '\uFEFFdate,type,category,tags,note,amount\r\n2027-01-10,expense,Food,upi;दाल,"Rice, 5 kg",125000.00\r\n',
    )
  })

  it.each(['=1+1', '+91', '-5', '@home'])('keeps the note %s as text', async (note) => {
    await book.addEntry({ note })
    expect(await exportRows('entriesCsv')).toEqual([`2027-01-10,expense,Food,,'${note},100.00`])
  })

  it('appends the book and currency for several books', async () => {
    const travel = await createTestBook({
      database: book.database,
      name: 'Travel',
      currency: 'JPY',
    })
    await book.addEntry()
    await travel.addEntry({ amountMinor: 500 })
    expect(
      await exportRows('entriesCsv', { books: [await book.getRecord(), await travel.getRecord()] }),
    ).toEqual([
      '2027-01-10,expense,Food,,,100.00,Shop,INR',
      '2027-01-10,expense,Food,,,500,Travel,JPY',
    ])
  })

  it.each([4000, 4001])('writes all of %i entries across batches', async (entryCount) => {
    await addEntries(generateLedger(entryCount, TODAY))
    expect(await exportRows('entriesCsv', { range: null })).toHaveLength(entryCount)
  })

  it('is named after the book and the period', async () => {
    await book.addEntry()
    expect(basename(await exportFile('entriesCsv'))).toBe(
      'Shop-entries-2027-01-01-to-2027-01-31.csv',
    )
  })

  it('leaves no file when cancelled', async () => {
    await book.addEntry()
    await Promise.allSettled([
      exportFile('entriesCsv', {}, () => Promise.reject(new AppError('cancelled', ''))),
    ])
    expect(listCsvFiles()).toEqual([])
  })

  it('imports back as the same entries', async () => {
    const createText = (maxLength) =>
      fc
        .string({ unit: fc.constantFrom(...'aZ09 ,;|"\'=+-@#%\\\t\nदाé😀'), maxLength })
        .map((text) => text.trim())
    const entry = fc.record({
      date: fc.constantFrom('1970-01-01', '2027-01-02', '2099-12-31'),
      type: fc.constantFrom('income', 'expense'),
      category: fc.constantFrom('Misc', '=SUM(A1)', 'चाय, पानी', "'quoted"),
      tags: createText(14).map(parseTags),
      note: createText(100),
      amountMinor: fc.integer({ min: 1, max: 99_99_99_999_99 }),
    })
    await fc.assert(
      fc.asyncProperty(fc.array(entry, { minLength: 1 }), async (entries) => {
        book = await createTestBook()
        await addEntries(entries)
        const parsedFile = await parseEntryFile(
          readFileSync(await exportFile('entriesCsv', { range: null })),
          2,
        )
        expect(parsedFile).toEqual({
          entries: entries.toSorted((left, right) => left.date.localeCompare(right.date)),
          skippedRows: [],
        })
      }),
    )
  })
})

it('refuses an empty period', async () => {
  await expect(exportFile('entriesCsv')).rejects.toMatchObject({ code: 'exportNoEntries' })
})

describe('summary', () => {
  beforeEach(async () => {
    await book.addEntry({ date: '2026-12-31', amountMinor: 50_00 })
    await book.addEntry({ category: 'Sales', amountMinor: 300_00 })
    await book.addEntry({ amountMinor: 120_00, note: '<b>Tea</b>' })
  })

  it('opens the PDF with the balances of the period', async () => {
    expect(await exportPaperText()).toContain(
      'Opening balance −₹50.00 Money in ₹300.00 Money out ₹120.00 Closing balance ₹130.00',
    )
  })

  it('escapes notes in the PDF', async () => {
    expect(await exportPaperText()).toContain('10 Jan 2027 Food &lt;b&gt;Tea&lt;/b&gt; ₹120.00')
  })

  it('keeps the totals of each book apart', async () => {
    const travel = await createTestBook({
      database: book.database,
      name: 'Travel',
      currency: 'USD',
    })
    await travel.addEntry({ amountMinor: 7_00 })
    const text = await exportPaperText({
      books: [await book.getRecord(), await travel.getRecord()],
    })
    expect(text.match(/Closing balance \S+/g)).toEqual([
      'Closing balance ₹130.00',
      'Closing balance −$7.00',
    ])
  })

  it('writes balances and categories as plain numbers in the CSV', async () => {
    expect(await exportRows('summaryCsv')).toEqual([
      'summary,Opening balance,-50.00,INR',
      'summary,Money in,300.00,INR',
      'summary,Money out,120.00,INR',
      'summary,Closing balance,130.00,INR',
      'income,Sales,300.00,INR',
      'expense,Food,120.00,INR',
    ])
  })
})

describe('PDF row limit', () => {
  it('prints all of 5,000 entries', async () => {
    await addEntries(generateLedger(5000, TODAY))
    expect(
      (await exportPaperText({ range: null })).match(/\d+ [A-Z][a-z]{2} 20\d\d/g),
    ).toHaveLength(5000)
  })

  it('refuses 5,001 entries', async () => {
    await addEntries(generateLedger(5001, TODAY))
    await expect(exportFile('entriesPdf', { range: null })).rejects.toMatchObject({
      code: 'pdfTooLong',
    })
  })
})

it('writes one register row per numbered invoice and rate', async () => {
  await book.setSeller()
  await book.addInvoice({ lines: [createLine(), createLine({ gstRate: 5 })] })
  await book.addInvoice({ client: { clientName: '=Pune', clientStateCode: '27' } })
  await book.runCommand(cancelInvoice, (await book.addInvoice()).id)
  await book.addInvoice({}, saveDraft)
  expect(await exportRows('invoiceRegister')).toEqual([
    'INV-0001,2027-01-10,Lotus Cafe,,Karnataka (29),5,1000.00,25.00,25.00,0.00,issued,INR,',
    'INV-0001,2027-01-10,Lotus Cafe,,Karnataka (29),18,1000.00,90.00,90.00,0.00,issued,INR,',
    "INV-0002,2027-01-10,'=Pune,,Maharashtra (27),18,1000.00,0.00,0.00,180.00,issued,INR,",
    'INV-0003,2027-01-10,Lotus Cafe,,Karnataka (29),18,0.00,0.00,0.00,0.00,cancelled,INR,',
  ])
})
