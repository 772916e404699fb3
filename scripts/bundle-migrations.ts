// Copies the SQL files in drizzle/ into one JSON module, which Metro, Jest and Node all load.
import { writeFileSync } from 'node:fs'

import { readMigrationFiles } from 'drizzle-orm/migrator'

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
)

writeFileSync('src/db/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`)
