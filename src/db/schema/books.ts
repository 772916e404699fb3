import type { NotNull } from 'drizzle-orm'
import {
  check,
  integer,
  sqliteTable,
  type SQLiteTextBuilderInitial,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core'

import type { CurrencyCode } from '@/lib/currency'

import { hasLength, isEnumValue } from './constraints'

export const MAX_BOOK_NAME_LENGTH = 40
export const MAX_CATEGORY_NAME_LENGTH = 30

export const ENTRY_TYPES = ['expense', 'income'] as const
export type EntryType = (typeof ENTRY_TYPES)[number]

export const books = sqliteTable(
  'books',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    currency: text('currency').$type<CurrencyCode>().notNull(),
    color: text('color').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
    invoicePrefix: text('invoice_prefix').notNull().unique(),
    nextInvoiceSequence: integer('next_invoice_sequence').notNull().default(1),
    createdAt: text('created_at').notNull(),
  },
  (table) => [check('books_name', hasLength(table.name, 1, MAX_BOOK_NAME_LENGTH))],
)
export type Book = typeof books.$inferSelect

/** The column that ties a record to its book. Deleting the book deletes the record. */
export function createBookIdColumn(): NotNull<
  SQLiteTextBuilderInitial<'book_id', [string, ...string[]], number | undefined>
> {
  return text('book_id')
    .notNull()
    .references(() => books.id, { onDelete: 'cascade' })
}

/** Ionicons glyph names. Stored categories refer to them, so names are only ever added. */
// prettier-ignore
export const CATEGORY_ICONS = [
  'restaurant', 'cafe', 'basket', 'cart', 'cube', 'storefront', 'bag-handle', 'shirt', 'bus', 'car',
  'bicycle', 'airplane', 'home', 'flash', 'water', 'flame', 'phone-portrait', 'wifi', 'construct',
  'people', 'medkit', 'barbell', 'school', 'film', 'gift', 'heart', 'paw', 'leaf', 'briefcase',
  'laptop', 'wallet', 'cash', 'card', 'trending-up', 'shield-checkmark', 'pricetag',
] as const
export type CategoryIconName = (typeof CATEGORY_ICONS)[number]

export const categories = sqliteTable(
  'categories',
  {
    id: text('id').primaryKey(),
    bookId: createBookIdColumn(),
    kind: text('kind', { enum: ENTRY_TYPES }).notNull(),
    name: text('name').notNull(),
    /** Identifies a default category until it is renamed; its name then follows the language. */
    defaultKey: text('default_key'),
    icon: text('icon', { enum: CATEGORY_ICONS }).notNull(),
    color: text('color').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('categories_by_book').on(table.bookId, table.kind, table.id),
    uniqueIndex('categories_by_name').on(table.bookId, table.kind, table.name),
    check('categories_kind', isEnumValue(table.kind, ENTRY_TYPES)),
    check('categories_name', hasLength(table.name, 1, MAX_CATEGORY_NAME_LENGTH)),
  ],
)
export type Category = typeof categories.$inferSelect
