import { sql } from 'drizzle-orm'
import { check, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core'

import { createBookIdColumn } from './books'
import { isDate, isEnumValue, isIntegerFrom } from './constraints'
import { entries } from './entries'
import { invoices } from './invoices'

export const DUE_DIRECTIONS = ['owe', 'owed'] as const
export type DueDirection = (typeof DUE_DIRECTIONS)[number]

/** A due is settled when `paidMinor` equals `amountMinor`. */
export const dues = sqliteTable(
  'dues',
  {
    id: text('id').primaryKey(),
    bookId: createBookIdColumn(),
    direction: text('direction', { enum: DUE_DIRECTIONS }).notNull(),
    party: text('party').notNull(),
    /** The normalized party name. Dues with one key belong to one party. */
    partyKey: text('party_key').notNull(),
    contact: text('contact').notNull(),
    note: text('note').notNull(),
    /** The party, contact and note, normalized for search. */
    searchText: text('search_text').notNull(),
    amountMinor: integer('amount_minor').notNull(),
    /** Maintained by the two triggers on `due_payments`. */
    paidMinor: integer('paid_minor').notNull().default(0),
    /** The day on which the credit was given. */
    date: text('date').notNull(),
    dueDate: text('due_date').notNull(),
    invoiceId: text('invoice_id')
      .unique()
      .references(() => invoices.id, { onDelete: 'cascade' }),
    /** The entry that was kept when a payment was undone. The next payment reuses it. */
    keptEntryId: text('kept_entry_id').references(() => entries.id, { onDelete: 'set null' }),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    index('dues_by_kept_entry').on(table.keptEntryId),
    index('dues_by_due_date').on(table.bookId, table.direction, table.dueDate),
    // Keeps the open list and its totals from scanning years of settled dues.
    index('open_dues_by_due_date')
      .on(table.bookId, table.direction, table.dueDate)
      .where(sql`${table.paidMinor} < ${table.amountMinor}`),
    index('dues_by_party').on(table.bookId, table.partyKey),
    check('dues_direction', isEnumValue(table.direction, DUE_DIRECTIONS)),
    check('dues_amount', isIntegerFrom(table.amountMinor, 1)),
    check('dues_paid', sql`${table.paidMinor} between 0 and ${table.amountMinor}`),
    check('dues_date', isDate(table.date)),
    check('dues_due_date', isDate(table.dueDate)),
  ],
)

/** The share of one payment that went to one due. A payment that spans dues has several rows. */
export const duePayments = sqliteTable(
  'due_payments',
  {
    paymentId: text('payment_id').notNull(),
    dueId: text('due_id')
      .notNull()
      .references(() => dues.id, { onDelete: 'cascade' }),
    amountMinor: integer('amount_minor').notNull(),
    date: text('date').notNull(),
    entryId: text('entry_id').references(() => entries.id, { onDelete: 'set null' }),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.paymentId, table.dueId] }),
    index('due_payments_by_due').on(table.dueId),
    index('due_payments_by_entry').on(table.entryId),
    check('due_payments_amount', isIntegerFrom(table.amountMinor, 1)),
    check('due_payments_date', isDate(table.date)),
  ],
)
