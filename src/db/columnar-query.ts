import { type InferColumnsDataTypes, type SQL, sql } from 'drizzle-orm'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import { prepareQuery, type RunQuery } from './prepared-query'

function aggregateAsJsonArray({ name, dataType }: SQLiteColumn): SQL<string> {
  const value = sql.identifier(name)
  // The values of a JSON column are JSON already, so joining them parses the whole column at once.
  if (dataType === 'json') return sql`concat('[', group_concat(coalesce(${value}, 'null')), ']')`
  return sql`json_group_array(${value})`
}

function parseColumn(column: SQLiteColumn, jsonArray: string): unknown[] {
  const values: unknown[] = JSON.parse(jsonArray)
  if (column.dataType !== 'boolean') return values
  return values.map((value) => (value === null ? null : column.mapFromDriverValue(value)))
}

/**
 * Prepares `select <columns> <clauses>` for a result of many rows. Each column is fetched as one
 * JSON array, which crosses the native bridge and is decoded faster than its separate values.
 */
export function prepareColumnarQuery<Columns extends Record<string, SQLiteColumn>>(
  columns: Columns,
  clauses: SQL,
): RunQuery<InferColumnsDataTypes<Columns>> {
  const fields = Object.entries(columns)
  const jsonArrays = Object.fromEntries(
    fields.map(([name, column]) => [name, aggregateAsJsonArray(column)]),
  )
  const subquery = sql`(select ${sql.join(Object.values(columns), sql`, `)} ${clauses})`
  const selectJsonArrays = prepareQuery((reader) => reader.select(jsonArrays).from(subquery))

  return async (reader, placeholderValues) => {
    const [jsonByName] = await selectJsonArrays(reader, placeholderValues)
    const rows: Record<string, unknown>[] = []
    for (const [name, column] of fields) {
      parseColumn(column, jsonByName?.[name] ?? '[]').forEach((value, rowIndex) => {
        const row = (rows[rowIndex] ??= {})
        row[name] = value
      })
    }
    return rows as InferColumnsDataTypes<Columns>[]
  }
}
