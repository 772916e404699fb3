import {
  check,
  foreignKey,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core'

import { categories, createBookIdColumn, ENTRY_TYPES } from './books'
import { hasLength, isDate, isIntegerFrom } from './constraints'

export const MAX_NOTE_LENGTH = 200

export const entries = sqliteTable(
  'entries',
  {
    /** The rowid. It orders the entries of one day. */
    sequence: integer('sequence').primaryKey(),
    id: text('id').notNull().unique(),
    bookId: createBookIdColumn(),
    type: text('type', { enum: ENTRY_TYPES }).notNull(),
    amountMinor: integer('amount_minor').notNull(),
    date: text('date').notNull(),
    categoryId: text('category_id').notNull(),
    tags: text('tags', { mode: 'json' }).$type<string[]>().notNull(),
    note: text('note').notNull(),
    /** The note and tags, normalized for search. */
    searchText: text('search_text').notNull(),
    /** A hash of the row in the imported file, so that a later edit does not hide a duplicate. */
    importHash: integer('import_hash'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    // An entry's category belongs to the same book and has the entry's type.
    foreignKey({
      columns: [table.bookId, table.type, table.categoryId],
      foreignColumns: [categories.bookId, categories.kind, categories.id],
    }),
    // Covers paging, every filter and every sum, so none of them reads the table.
    index('entries_by_date').on(
      table.bookId,
      table.date,
      table.sequence,
      table.type,
      table.categoryId,
      table.amountMinor,
      table.searchText,
    ),
    check('entries_amount', isIntegerFrom(table.amountMinor, 1)),
    check('entries_date', isDate(table.date)),
    check('entries_note', hasLength(table.note, 0, MAX_NOTE_LENGTH)),
  ],
)

/**
 * Maintained by the three triggers on `entries`; application code only reads it. A migration makes
 * it WITHOUT ROWID, which Drizzle cannot declare, so that a sum reads consecutive rows.
 */
export const monthlyTotals = sqliteTable(
  'monthly_totals',
  {
    bookId: text('book_id').notNull(),
    month: text('month').notNull(),
    type: text('type', { enum: ENTRY_TYPES }).notNull(),
    categoryId: text('category_id').notNull(),
    amountMinor: integer('amount_minor').notNull(),
    entryCount: integer('entry_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.bookId, table.month, table.type, table.categoryId] })],
)
