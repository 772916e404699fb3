import { type SQL, sql, type SQLWrapper } from 'drizzle-orm'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { DateRange } from '@/lib/dates'
import { requireSafeAmount } from '@/lib/money'
import { normalizeText } from '@/lib/text'

/** Sums to 0 over no rows, and throws when the driver's double cannot hold the sum exactly. */
export function sumIntegers(value: SQLWrapper, condition?: SQL): SQL<number> {
  const filter = condition && sql` filter (where ${condition})`
  return sql`coalesce(sum(${value})${filter}, 0)`.mapWith((total) =>
    requireSafeAmount(Number(total)),
  )
}

/** Matches a substring of normalized text. Unlike LIKE, `instr` has no wildcard characters. */
export function containsText(normalizedText: SQLWrapper, searchText: string): SQL {
  return sql`instr(${normalizedText}, ${normalizeText(searchText)}) > 0`
}

/** Without a range there is no condition. */
export function isInDateRange(
  date: SQLWrapper,
  range: DateRange | null | undefined,
): SQL | undefined {
  return range ? sql`${date} between ${range.startDate} and ${range.endDate}` : undefined
}

/** `IN` for a prepared query. The named placeholder takes the list as JSON text. */
export function isInJsonArray(value: SQLWrapper, placeholderName: string): SQL {
  return sql`${value} in (select value from json_each(${sql.placeholder(placeholderName)}))`
}

/** The insertion order of a row. Backups keep that order. */
export function getRowId(table: SQLiteTable): SQL<number> {
  return sql<number>`${table}.rowid`
}
