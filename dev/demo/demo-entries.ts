import type { EntryType } from '@/db/schema'
import type { ParsedEntry } from '@/features/import/parsed-file'
import { type LocalDate, shiftDate } from '@/lib/dates'
import { getMonth, shiftMonth } from '@/lib/months'

import { createRandom, type Random } from './random'

const DEMO_MONTH_COUNT = 8
const LEDGER_DAY_COUNT = 3650
const RARE_NOTE_COUNT = 5

/** An entry that recurs on `monthDay`, or on `dailyPercent` percent of all days. */
interface EntryPattern {
  type?: EntryType
  category: string
  notes: string[]
  tags?: string[]
  rupees: [min: number, max: number]
  monthDay?: number
  dailyPercent?: number
}

// prettier-ignore
export const SHOP_PATTERNS: EntryPattern[] = [
  { category: 'Rent', notes: ['Shop rent'], rupees: [12_000, 12_000], monthDay: 1 },
  { category: 'Salaries', notes: ['Counter help'], rupees: [9000, 9000], monthDay: 5 },
  { category: 'Bills', notes: ['Electricity'], rupees: [1400, 1950], monthDay: 18 },
  { category: 'Food', notes: ['Tea and snacks', 'Staff lunch', 'चाय-नाश्ता'], rupees: [120, 420], dailyPercent: 75 },
  { category: 'Transport', notes: ['Tempo from the mandi', 'Home deliveries'], rupees: [250, 700], dailyPercent: 45 },
  { category: 'Purchases', notes: ['Rice, 50 kg', 'Cooking oil, 2 tins', 'Dairy', 'Atta and dal'], rupees: [2600, 7600], dailyPercent: 70 },
  { type: 'income', category: 'Fees', notes: ['Recharge commission'], rupees: [900, 1600], monthDay: 3 },
  { type: 'income', category: 'Sales', notes: ['Counter sales'], tags: ['upi', 'cash'], rupees: [3600, 9400], dailyPercent: 100 },
]

// prettier-ignore
export const HOME_PATTERNS: EntryPattern[] = [
  { type: 'income', category: 'Salary', notes: ['Monthly salary'], rupees: [58_000, 58_000], monthDay: 1 },
  { category: 'Rent', notes: ['Flat rent'], rupees: [16_000, 16_000], monthDay: 2 },
  { category: 'Education', notes: ['School fees'], rupees: [4500, 4500], monthDay: 7 },
  { category: 'Bills', notes: ['Electricity and mobile'], rupees: [1800, 2900], monthDay: 9 },
  { category: 'Groceries', notes: ['Vegetables', 'Milk and curd', 'दाल, चावल'], tags: ['upi', 'cash'], rupees: [120, 900], dailyPercent: 60 },
  { category: 'Food', notes: ['Dosa breakfast', 'Dinner out'], rupees: [150, 1100], dailyPercent: 22 },
  { category: 'Transport', notes: ['Metro card', 'Petrol', 'Auto'], rupees: [60, 500], dailyPercent: 35 },
  { category: 'Health', notes: ['Pharmacy'], rupees: [150, 1400], dailyPercent: 6 },
  { category: 'Shopping', notes: ['Clothes', 'Kitchenware'], rupees: [600, 3500], dailyPercent: 7 },
]

function createEntry(
  { type = 'expense', category, notes, tags, rupees: [min, max] }: EntryPattern,
  date: LocalDate,
  random: Random,
): ParsedEntry {
  const amountMinor = random.getInteger(min / 5, max / 5) * 500
  return {
    date,
    type,
    category,
    amountMinor,
    note: random.pickItem(notes),
    tags: tags ? [random.pickItem(tags)] : [],
  }
}

/** Entries for this month up to `today` and for the seven months before it. */
export function generateDemoEntries(patterns: EntryPattern[], today: LocalDate): ParsedEntry[] {
  const random = createRandom(7)
  const entries: ParsedEntry[] = []
  for (
    let date = `${shiftMonth(getMonth(today), 1 - DEMO_MONTH_COUNT)}-01`;
    date <= today;
    date = shiftDate(date, 1)
  ) {
    for (const pattern of patterns) {
      const occurs =
        pattern.monthDay === Number(date.slice(8)) ||
        random.getInteger(1, 100) <= (pattern.dailyPercent ?? 0)
      if (occurs) entries.push(createEntry(pattern, date, random))
    }
  }
  return entries
}

/** Exactly `entryCount` entries over the ten years up to `lastDate`. Five notes contain "Zafran". */
export function generateLedger(entryCount: number, lastDate: LocalDate): ParsedEntry[] {
  const random = createRandom(entryCount)
  const patterns = [...SHOP_PATTERNS, ...HOME_PATTERNS]
  const dates = Array.from({ length: LEDGER_DAY_COUNT }, (_, index) =>
    shiftDate(lastDate, index + 1 - LEDGER_DAY_COUNT),
  )
  return Array.from({ length: entryCount }, (_, index) => {
    const date = dates[Math.floor(((index + 1) * LEDGER_DAY_COUNT - 1) / entryCount)] ?? lastDate
    const entry = createEntry(random.pickItem(patterns), date, random)
    return index % Math.ceil(entryCount / RARE_NOTE_COUNT) === 0
      ? { ...entry, note: 'Zafran, 10 g' }
      : entry
  })
}
