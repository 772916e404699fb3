import type { SellerProfile } from '@/db/schema'
import type { InvoiceClient, InvoiceLine } from '@/features/invoices/invoice'
import type { LocalDate } from '@/lib/dates'
import { ACCENTS } from '@/lib/theme'

import { generateDemoEntries, HOME_PATTERNS, SHOP_PATTERNS } from './demo-entries'
import type { BookSeed, DueSeed, InvoiceSeed } from './seed-records'

// Every name, GSTIN and account here is synthetic, and no mobile number starts with 1.
export const DEMO_SELLER: SellerProfile = {
  name: 'Asha General Store',
  gstin: '29ZZZPZ0001Z1Z5',
  address: '14, Market Road, Jayanagar\nBengaluru 560041',
  isComposition: false,
  upiId: 'ashastore@example',
  bankDetails: 'Example Bank, A/c 0000 1234 5678\nIFSC EXMP0000001',
  hasSpecialRates: false,
}

// prettier-ignore
const CLIENTS = {
  cafe: { clientName: 'Lotus Cafe', clientContact: '10000 00004' },
  traders: { clientName: 'Mehta Traders', clientContact: '10000 00005', clientStateCode: '29' },
  stores: { clientName: 'Nandi Stores', clientContact: '10000 00006' },
  studio: { clientName: 'Delhi Design Co', clientContact: 'accounts@example.com', clientGstin: '07ZZZCZ0005ZAZP', clientAddress: '22, Okhla Phase 3\nNew Delhi 110020' },
} satisfies Record<string, Partial<InvoiceClient>>

// prettier-ignore
export const ITEMS = {
  hamper: { description: 'Gift hamper', hsnCode: '2106', quantity: '2', unit: '', unitPriceMinor: 500_00, gstRate: 18 },
  dryFruit: { description: 'Dry fruit box', hsnCode: '0813', quantity: '1', unit: '', unitPriceMinor: 300_00, gstRate: 5 },
  rice: { description: 'Basmati rice', hsnCode: '1006', quantity: '25', unit: 'kg', unitPriceMinor: 128_00, gstRate: 5 },
} satisfies Record<string, InvoiceLine>

// prettier-ignore
const SHOP_INVOICES: InvoiceSeed[] = [
  { day: -75, status: 'paid', client: CLIENTS.cafe, lines: [ITEMS.rice] },
  { day: -52, status: 'cancelled', client: CLIENTS.traders, lines: [ITEMS.hamper] },
  { day: -29, status: 'issued', client: CLIENTS.studio, lines: [{ ...ITEMS.hamper, quantity: '100' }] },
  { day: -6, status: 'paid', client: CLIENTS.stores, lines: [{ ...ITEMS.hamper, quantity: '20' }] },
  { day: -2, status: 'issued', client: CLIENTS.traders, lines: [ITEMS.hamper, ITEMS.dryFruit] },
  { day: 0, status: 'draft', client: CLIENTS.cafe, lines: [ITEMS.rice, { ...ITEMS.dryFruit, quantity: '4' }] },
]

// prettier-ignore
const SHOP_DUES: DueSeed[] = [
  { party: 'Corner Tea Stall', contact: '10000 00001', note: 'Sugar and tea', amountMinor: 640_00, day: -24, dueDay: -17, paidMinor: 640_00 },
  { party: 'Corner Tea Stall', contact: '10000 00001', amountMinor: 1000_00, day: -5, dueDay: 2, paidMinor: 500_00 },
  { party: 'Sunrise Hostel', contact: '10000 00002', note: 'Monthly ration', amountMinor: 7850_00, day: -3, dueDay: 20 },
  { direction: 'owe', party: 'City Wholesale', contact: '10000 00003', note: 'Oil and pulses', amountMinor: 18_400_00, day: -10, dueDay: 5 },
]

export function createDemoBooks(today: LocalDate): BookSeed[] {
  return [
    {
      name: 'Shop',
      currency: 'INR',
      color: ACCENTS.orange.light,
      entries: generateDemoEntries(SHOP_PATTERNS, today),
      budgets: {
        Purchases: 95_000_00,
        Food: 3000_00,
        Transport: 1000_00,
        Bills: 2000_00,
      },
      dues: SHOP_DUES,
      invoices: SHOP_INVOICES,
    },
    {
      name: 'Home',
      currency: 'INR',
      color: ACCENTS.green.light,
      entries: generateDemoEntries(HOME_PATTERNS, today),
      budgets: { Groceries: 9000_00, Food: 3500_00, Transport: 3000_00, Shopping: 4000_00 },
      dues: [],
      invoices: [],
    },
  ]
}
