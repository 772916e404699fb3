import { check, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core'

import { categories, createBookIdColumn } from './books'
import { isIntegerFrom } from './constraints'

export const budgets = sqliteTable(
  'budgets',
  {
    id: text('id').primaryKey(),
    bookId: createBookIdColumn(),
    categoryId: text('category_id')
      .notNull()
      .references(() => categories.id),
    month: text('month').notNull(),
    limitMinor: integer('limit_minor').notNull(),
    alertedAt: text('alerted_at'),
  },
  (table) => [
    uniqueIndex('budgets_by_month').on(table.bookId, table.month, table.categoryId),
    check('budgets_limit', isIntegerFrom(table.limitMinor, 1)),
  ],
)
