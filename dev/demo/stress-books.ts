import type { ParsedEntry } from '@/features/import/parsed-file'
import type { LocalDate } from '@/lib/dates'
import { getMaxAmountMinor } from '@/lib/money'
import { getMonth, shiftMonth } from '@/lib/months'
import { ACCENTS } from '@/lib/theme'

import { ITEMS } from './demo-books'
import { generateLedger } from './demo-entries'
import type { BookSeed, InvoiceSeed } from './seed-records'

const LARGEST_AMOUNT = getMaxAmountMinor(2)
const LONG_NAME = 'Shree Venkateshwara Wholesale Provisions'
const LARGE_RECORD_COUNT = 5000

function createItems<Item>(length: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length }, (_, index) => createItem(index))
}

/** The longest names, the largest amounts, 25 categories, and a previous month with only income. */
export function createExtremeBook(today: LocalDate): BookSeed {
  const entry = {
    date: today,
    note: 'थोक में दाल, चावल, तेल और मसाले, with freight paid to the transporter',
    tags: ['wholesale', 'festival'],
  }
  const income: ParsedEntry = {
    ...entry,
    type: 'income',
    category: 'Sales',
    amountMinor: LARGEST_AMOUNT,
  }
  const getCategory = (index: number): string => `Maintenance and repair work ${index + 1}`
  return {
    name: LONG_NAME,
    currency: 'INR',
    color: ACCENTS.purple.light,
    entries: [
      { ...income, date: `${shiftMonth(getMonth(today), -1)}-15` },
      ...createItems<ParsedEntry>(25, (index) => ({
        ...entry,
        type: 'expense',
        category: getCategory(24 - index),
        amountMinor: Math.floor(LARGEST_AMOUNT / (25 - index)),
      })),
      income,
    ],
    budgets: { [getCategory(0)]: 100_00, [getCategory(1)]: LARGEST_AMOUNT },
    dues: [
      {
        party: LONG_NAME,
        note: entry.note,
        amountMinor: LARGEST_AMOUNT,
        day: -400,
        dueDay: -365,
        paidMinor: 1,
      },
    ],
    invoices: (['issued', 'draft'] as const).map((status) => ({
      day: 0,
      status,
      client: { clientName: LONG_NAME, clientAddress: 'Silvassa', clientStateCode: '26' },
      lines: [
        {
          ...ITEMS.hamper,
          description: entry.note,
          quantity: '1',
          unitPriceMinor: 84_00_00_000_00,
        },
      ],
    })),
  }
}

/** 100,000 entries, 5,000 dues and 5,000 invoices, the last of them a draft with 200 lines. */
export function createLargeBook(today: LocalDate): BookSeed {
  const getDay = (index: number): number => Math.floor((index - LARGE_RECORD_COUNT) / 3)
  return {
    name: 'Wholesale',
    currency: 'INR',
    color: ACCENTS.blue.light,
    entries: generateLedger(100_000, today),
    budgets: { Purchases: 2_00_000_00, Food: 20_000_00 },
    dues: createItems(LARGE_RECORD_COUNT, (index) => ({
      party: `Customer ${index % 400}`,
      amountMinor: 100_00 + index,
      day: getDay(index),
      dueDay: getDay(index) + 30,
    })),
    invoices: [
      ...createItems<InvoiceSeed>(LARGE_RECORD_COUNT - 1, (index) => ({
        day: getDay(index),
        status: 'issued',
        client: { clientName: `Client ${index % 300}` },
        lines: [ITEMS.hamper, ITEMS.rice],
      })),
      {
        day: 0,
        status: 'draft',
        client: { clientName: 'Long Order' },
        lines: createItems(200, (index) => ({ ...ITEMS.rice, description: `Item ${index + 1}` })),
      },
    ],
  }
}
