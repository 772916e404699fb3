import fc from 'fast-check'
import { describe, expect, it } from 'vitest'

import { AppError } from '@/lib/app-error'

import { parseEntryFile } from './entry-file-parser'

function parseText(text: string, options = {}) {
  return parseEntryFile(new TextEncoder().encode(text), 2, options)
}

function describeEntries({ entries }) {
  return entries.map(
    ({ date, type, amountMinor, note }) => `${date} ${type} ${amountMinor} ${note}`,
  )
}

it.each([
  [
    'debit and credit columns',
    'Date,Narration,Withdrawal Amt.,Deposit Amt.\n31/03/26,Fees,,"1,25,000.00"\n03/04/26,Tea,20.50,',
  ],
  [
    'padded cells and zeros',
    '\n Date ,Narration ,Debit Amount ,Credit Amount\n 31/03/26 ,Fees ,  0.00 , 125000.00\n 03/04/26 ,Tea , 20.50 , 0.00',
  ],
  [
    'title rows and a ruled row',
    'Example Bank\nDate :,30/04/2026\n,,,\nDate,Remark,Cash In,Cash Out\n***,***,***,***\n31-Mar-26,Fees,125000,-\n3-Apr-26,Tea,-,20.5',
  ],
  [
    'tabs and a value date',
    'Value Date\tTxn Date\tDescription\tDebit\tCredit\n1 Apr 2026\t31 Mar 2026\tFees\t \t1,25,000.00\n4 Apr 2026\t3 Apr 2026\tTea\t20.50\t ',
  ],
  [
    'two Dr/Cr columns',
    'Date,Details,Amount,Dr / Cr,Balance,Dr / Cr\n31-03-2026 00:40:05,Fees,125000,CR,1,CR\n03-04-2026 00:39:05,Tea,20.50,DR,1,CR',
  ],
  [
    'a Dr/Cr column of the balance only',
    'Date,Details,Amount,Balance,Dr/Cr\n31-03-2026,Fees,125000,1,CR\n03-04-2026,Tea,-20.50,1,CR',
  ],
  [
    'two Dr/Cr columns in reverse order',
    'Dr/Cr,Balance,Dr/Cr,Amount,Details,Date\nCR,1,CR,125000,Fees,31-03-2026\nCR,1,DR,20.50,Tea,03-04-2026',
  ],
  ['dates as serial numbers', 'Date,Note,Amount\n46112,Fees,125000\n46115.9,Tea,-20.5'],
  [
    'a summary whose balance resembles a serial number',
    'Date,Note,Amount\n31/03/2026,Fees,125000\n03/04/2026,Tea,-20.5\nOpening,Count,Net\n50000.00,2,124979.50',
  ],
  [
    'a type column',
    'Period,Note,Income/Expense,Amount\n31/03/2026 09:00:00,Fees,Income,125000\n03/04/2026 09:00:00,Tea,Exp.,20.5',
  ],
  [
    'a type column and signed amounts',
    'Date,Memo,Type,Amount\n2026-03-31,Fees,Credit,125000\n2026-04-03,Tea,Debit,-20.5',
  ],
  [
    'a payment mode and signed amounts',
    'Date,Memo,Type,Amount\n2026-03-31,Fees,NEFT,125000\n2026-04-03,Tea,UPI,(20.50)',
  ],
  [
    'only credits marked',
    'Date,Particulars,Amount (in Rs.)\n31/03/2026,Fees,"1,25,000.00 Cr"\n03/04/2026,Tea,20.50',
  ],
  [
    'semicolons and decimal commas',
    'DATE;NOTE;AMOUNT\r\n31.03.2026;Fees;125.000,00\r\n03.04.2026;Tea;-20,50\r\n',
  ],
  ['month-first dates', 'date|note|amount\n3/31/2026|Fees|+₹1,25,000\n4/3/2026|Tea|Rs. 20.50'],
  [
    'a byte order mark and CR line ends',
    '\uFEFF"date",note,amount\r"March 31, 2026",Fees,125000\r\r"Fri, 3rd April 2026",Tea,20.50-',
  ],
])('reads a file with %s', async (_layout, text) => {
  expect(describeEntries(await parseText(text))).toEqual([
    '2026-03-31 income 12500000 Fees',
    '2026-04-03 expense 2050 Tea',
  ])
})

it.each([
  ['13/04/2026', '2026-04-03'],
  ['05/06/2026', '2026-04-03'],
  ['31/02/2026', '2026-04-03'],
  ['04/13/2026', '2026-03-04'],
])('reads 03/04/2026 beside %s as %s', async (otherDate, expected) => {
  expect((await parseText(`date,amount\n03/04/2026,-1\n${otherDate},-1`)).entries[0].date).toBe(
    expected,
  )
})

describe('skipped rows', () => {
  it.each([
    ['31/02/2026,expense,20,INR,Shop', 'dateInvalid'],
    ['01/01/0001,expense,20,INR,Shop', 'dateInvalid'],
    ['Total,expense,20,INR,Shop', 'dateMissing'],
    ['13/04/2026,expense,,INR,Shop', 'amountMissing'],
    ['13/04/2026,expense,20.005,INR,Shop', 'amountInvalid'],
    ['13/04/2026,expense,about 20,INR,Shop', 'amountInvalid'],
    ['13/04/2026,expense,1E+05,INR,Shop', 'amountInvalid'],
    ['13/04/2026,expense,1000000000,INR,Shop', 'amountTooLarge'],
    ['13/04/2026,,20,INR,Shop', 'typeUnclear'],
    ['13/04/2026,income,-20,INR,Shop', 'typeUnclear'],
    ['13/04/2026,expense,-20,INR,Shop', 'typeUnclear'],
    ['13/04/2026,Transfer-Out,20,INR,Shop', 'transfer'],
    ['13/04/2026,expense,20,USD,Shop', 'otherCurrency'],
    ['13/04/2026,expense,$20,,Shop', 'otherCurrency'],
    ['13/04/2026,expense,20,INR,Home', 'otherBook'],
    ['13/04/2026,expense,1,250,INR,Shop', 'extraCells'],
  ])('lists %s as %s', async (row, reason) => {
    const text = `date,type,amount,currency,book\n13/04/2026,expense,5,INR,Shop\n\n${row}`
    const { skippedRows } = await parseText(text, { book: { name: 'Shop', currency: 'INR' } })
    expect(skippedRows).toMatchObject([{ rowNumber: 4, reason }])
  })

  it('lists a row with both a debit and a credit', async () => {
    expect((await parseText('date,debit,credit\n2026-04-03,5,6')).skippedRows).toMatchObject([
      { reason: 'typeUnclear' },
    ])
  })

  it('does not guess a direction when no amount has one', async () => {
    expect((await parseText('date,amount\n2026-04-03,5')).skippedRows).toMatchObject([
      { reason: 'typeUnclear' },
    ])
  })

  describe('in 1,000 rows with 3 bad dates', () => {
    const rows = Array.from(
      { length: 1000 },
      (_, index) =>
        `${[0, 500, 999].includes(index) ? '32/13/2026' : '03/04/2026'},-1,${'x'.repeat(600)}`,
    )
    const text = ['date,amount,note', ...rows].join('\n')

    it('reads 997 entries', async () => {
      expect((await parseText(text)).entries).toHaveLength(997)
    })

    it('lists the 3 row numbers', async () => {
      expect((await parseText(text)).skippedRows.map((row) => row.rowNumber)).toEqual([
        2, 502, 1001,
      ])
    })
  })
})

it.each([
  ['an empty file', Buffer.alloc(0), 'importEmpty'],
  ['a file without a header', Buffer.from('03/04/2026,Tea,20'), 'importNoHeader'],
  ['a PDF', Buffer.from('%PDF-1.7'), 'importPdf'],
  ['a binary workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'importBinaryExcel'],
  ['UTF-16 text', Buffer.from('\uFEFFdate,amount', 'utf16le'), 'importNotUtf8'],
  [
    'Windows-1252 text',
    Buffer.from('date,amount,note\n2026-04-03,-1,Café au lait', 'latin1'),
    'importNotUtf8',
  ],
  [
    'an unclosed quote',
    Buffer.from('date,amount,note\n2026-04-03,-1,"Tea\n2026-04-04,-2,Milk'),
    'importUnclosedQuote',
  ],
  ['more than 25 MB', Buffer.alloc(25 * 1024 * 1024 + 1), 'importTooLarge'],
  [
    '250,001 rows',
    Buffer.from(`date,amount\n${'2026-04-03,-1\n'.repeat(250_001)}`),
    'importTooManyRows',
  ],
])('refuses %s', async (_file, bytes, code) => {
  await expect(parseEntryFile(bytes, 2)).rejects.toMatchObject({ code })
})

describe('fuzzing', () => {
  it('rejects arbitrary bytes only with an AppError', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom('', 'PK\x03\x04'),
        fc.uint8Array({ maxLength: 300, size: 'max' }),
        async (prefix, bytes) => {
          await expect(
            parseEntryFile(Buffer.concat([Buffer.from(prefix), bytes]), 2),
          ).rejects.toBeInstanceOf(AppError)
        },
      ),
      { numRuns: 1000 },
    )
  })

  it('turns each row of arbitrary cells into a valid entry or a skipped row', async () => {
    const cell = fc.oneof(
      fc.constantFrom('03/04/2026', '-20', '9'.repeat(18)),
      fc.string({ unit: fc.constantFrom(...'0123456789.,-/()₹ CrD') }),
    )
    await fc.assert(
      fc.asyncProperty(fc.array(fc.tuple(cell, cell)), async (rows) => {
        const { entries, skippedRows } = await parseText(
          ['date\tamount\tnote', ...rows.map((row) => `${row.join('\t')}\tx`)].join('\n'),
        )
        const validEntries = entries.filter(
          ({ amountMinor }) => Number.isSafeInteger(amountMinor) && amountMinor > 0,
        )
        expect(validEntries.length + skippedRows.length).toBe(rows.length)
      }),
      { numRuns: 2000 },
    )
  })
})
