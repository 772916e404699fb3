import { sql } from 'drizzle-orm'
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core'

import type { StateCode } from '@/lib/gst-states'

import { createBookIdColumn } from './books'
import { isDate, isEnumValue, isIntegerFrom } from './constraints'
import type { SellerProfile } from './settings'

/** `paid` is not stored: it is read from the linked due, so the two cannot disagree. */
const STORED_STATUSES = ['draft', 'issued', 'cancelled'] as const

const TAX_TYPES = ['cgstSgst', 'igst', 'none'] as const
export type TaxType = (typeof TAX_TYPES)[number]

export const invoices = sqliteTable(
  'invoices',
  {
    id: text('id').primaryKey(),
    bookId: createBookIdColumn(),
    status: text('status', { enum: STORED_STATUSES }).notNull(),
    /** Null until issue. Unique across books, because they share one GSTIN. */
    number: text('number').unique(),
    /** The seller profile as it was at issue; null for a draft. */
    seller: text('seller', { mode: 'json' }).$type<SellerProfile>(),
    date: text('date').notNull(),
    dueDate: text('due_date'),
    clientName: text('client_name').notNull(),
    /** The normalized client name, for search and suggestions. */
    clientKey: text('client_key').notNull(),
    clientGstin: text('client_gstin').notNull(),
    clientContact: text('client_contact').notNull(),
    clientAddress: text('client_address').notNull(),
    clientStateCode: text('client_state_code').$type<StateCode>(),
    /** The user's own choice; null follows the client and then the seller. */
    placeOfSupply: text('place_of_supply').$type<StateCode>(),
    pricesIncludeGst: integer('prices_include_gst', { mode: 'boolean' }).notNull(),
    exportCountry: text('export_country').notNull(),
    exportWithIgst: integer('export_with_igst', { mode: 'boolean' }).notNull(),
    /** INR for one unit of the book's currency, as a decimal string; empty when not given. */
    exchangeRate: text('exchange_rate').notNull(),
    notes: text('notes').notNull(),
    taxType: text('tax_type', { enum: TAX_TYPES }).notNull(),
    subtotalMinor: integer('subtotal_minor').notNull(),
    gstMinor: integer('gst_minor').notNull(),
    totalMinor: integer('total_minor').notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('invoices_by_date').on(table.bookId, table.date),
    check('invoices_status', isEnumValue(table.status, STORED_STATUSES)),
    check('invoices_tax_type', isEnumValue(table.taxType, TAX_TYPES)),
    check('invoices_number', sql`(${table.status} = 'draft') = (${table.number} is null)`),
    check('invoices_date', isDate(table.date)),
    check('invoices_total', sql`${table.totalMinor} = ${table.subtotalMinor} + ${table.gstMinor}`),
  ],
)

export const invoiceLines = sqliteTable(
  'invoice_lines',
  {
    id: text('id').primaryKey(),
    invoiceId: text('invoice_id')
      .notNull()
      .references(() => invoices.id, { onDelete: 'cascade' }),
    lineIndex: integer('line_index').notNull(),
    description: text('description').notNull(),
    hsnCode: text('hsn_code').notNull(),
    /** A decimal string, so that 1.005 stays exact. */
    quantity: text('quantity').notNull(),
    unit: text('unit').notNull(),
    unitPriceMinor: integer('unit_price_minor').notNull(),
    gstRate: integer('gst_rate').notNull(),
  },
  (table) => [
    uniqueIndex('invoice_lines_by_invoice').on(table.invoiceId, table.lineIndex),
    check('invoice_lines_quantity', sql`cast(${table.quantity} as real) > 0`),
    check('invoice_lines_unit_price', isIntegerFrom(table.unitPriceMinor, 0)),
    check('invoice_lines_gst_rate', sql`${table.gstRate} in (0, 3, 5, 12, 18, 28, 40)`),
  ],
)
