import { readMigrationFiles } from 'drizzle-orm/migrator'
import { beforeEach, expect, it } from 'vitest'

import { openMemoryConnection } from '@test/support/memory-connection'

import { getFormatVersion, migrateDatabase } from './migrate'
import bundledMigrations from './migrations.json'
import { queryValue } from './sql-connection'

const CREATE_TABLES = [
  'create table parents (id integer primary key)',
  'create table children (parent_id integer references parents (id) on delete cascade)',
  'insert into parents values (1)',
  'insert into children values (1)',
]

let connection

beforeEach(async () => {
  connection = await openMemoryConnection()
  await migrateDatabase(connection, [CREATE_TABLES])
})

it('applies only pending migrations', async () => {
  await migrateDatabase(connection, [CREATE_TABLES, ['insert into parents values (2)']])
  expect(await getFormatVersion(connection)).toBe(2)
})

it('keeps child rows through a rebuild of their parent table', async () => {
  const rebuild = [
    'create table rebuilt (id integer primary key)',
    'insert into rebuilt select * from parents',
    'drop table parents',
    'alter table rebuilt rename to parents',
  ]
  await migrateDatabase(connection, [CREATE_TABLES, rebuild])
  expect(await queryValue(connection, 'select count(*) from children')).toBe(1)
})

it('rolls back a migration that fails midway', async () => {
  await Promise.allSettled([
    migrateDatabase(connection, [CREATE_TABLES, ['delete from children', 'not sql']]),
  ])
  expect(await queryValue(connection, 'select count(*) from children')).toBe(1)
})

it('rejects a migration that orphans a row', async () => {
  await expect(
    migrateDatabase(connection, [CREATE_TABLES, ['delete from parents']]),
  ).rejects.toThrow('foreign key of table children')
})

it('refuses a newer format', async () => {
  await expect(migrateDatabase(connection, [])).rejects.toMatchObject({ code: 'formatTooNew' })
})

it('bundles exactly the SQL files in drizzle/', () => {
  const files = readMigrationFiles({ migrationsFolder: 'drizzle' })
  expect(bundledMigrations).toEqual(
    files.map((file) => file.sql.map((statement) => statement.trim())),
  )
})
