import { sql } from 'drizzle-orm'

import type { Database } from '@/db/database'

/** Every row of every table, found through the schema itself so that a new table is included. */
export function dumpTables(database: Database): Promise<Record<string, string[]>> {
  return database.read(async (reader) => {
    const tables: Record<string, string[]> = {}
    for (const [name] of await reader.values<[string]>(
      sql`select name from sqlite_master where type = 'table'`,
    )) {
      const rows = await reader.values(sql`select * from ${sql.identifier(name)}`)
      tables[name] = rows.map((row) => JSON.stringify(row)).sort()
    }
    return tables
  })
}
