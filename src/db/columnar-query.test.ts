import { sql } from 'drizzle-orm'
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'
import { beforeEach, expect, it } from 'vitest'

import { openMemoryConnection } from '@test/support/memory-connection'

import { prepareColumnarQuery } from './columnar-query'
import { openDatabase } from './database'

const samples = sqliteTable('samples', {
  label: text('label'),
  amountMinor: integer('amount_minor'),
  isOpen: integer('is_open', { mode: 'boolean' }),
  tags: text('tags', { mode: 'json' }),
})

let database

beforeEach(async () => {
  const connection = await openMemoryConnection()
  await connection.execute(
    'create table samples (label text, amount_minor integer, is_open integer, tags text)',
  )
  database = await openDatabase(connection)
})

function selectColumn(name, clauses = sql`from ${samples}`) {
  return database.read((reader) =>
    prepareColumnarQuery({ [name]: samples[name] }, clauses)(reader, {}),
  )
}

it.each([
  ['label', 'चाय, "special"\n\\'],
  ['label', '["text that resembles JSON"]'],
  ['amountMinor', Number.MAX_SAFE_INTEGER],
  ['isOpen', false],
  ['isOpen', null],
  ['tags', ['a,b', ']']],
  ['tags', null],
])('reads back %s %j', async (name, value) => {
  await database.write((transaction) => transaction.insert(samples).values({ [name]: value }))
  expect(await selectColumn(name)).toEqual([{ [name]: value }])
})

it('returns no rows for an empty table', async () => {
  expect(await selectColumn('tags')).toEqual([])
})

it('keeps the order that the clauses give', async () => {
  await database.write((transaction) =>
    transaction.insert(samples).values([{ label: 'a' }, { label: 'c' }, { label: 'b' }]),
  )
  const rows = await selectColumn('label', sql`from ${samples} order by label desc`)
  expect(rows.map((row) => row.label)).toEqual(['c', 'b', 'a'])
})
