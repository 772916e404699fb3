import { type SQL, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

// A CHECK constraint cannot hold bound parameters, so these inline their constant arguments.

export function isEnumValue(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in ${values}`.inlineParams()
}

export function hasLength(column: SQLiteColumn, minLength: number, maxLength: number): SQL {
  return sql`length(${column}) between ${minLength} and ${maxLength}`.inlineParams()
}

export function isIntegerFrom(column: SQLiteColumn, minValue: number): SQL {
  return sql`typeof(${column}) = 'integer' and ${column} >= ${minValue}`.inlineParams()
}

export function isDate(column: SQLiteColumn): SQL {
  return sql`length(${column}) = 10 and ${column} between '1970-01-01' and '2099-12-31'`
}
