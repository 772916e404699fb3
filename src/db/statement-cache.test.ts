import { beforeEach, expect, it, vi } from 'vitest'

import { createCachingConnection } from './statement-cache'

let statement, driver, connection

beforeEach(() => {
  statement = { run: vi.fn(async () => []), finalize: vi.fn(async () => undefined) }
  driver = { compile: vi.fn(async () => statement), close: vi.fn() }
  connection = createCachingConnection(driver)
})

it.each([
  ['select 1', 1],
  ['PRAGMA foreign_keys = ON', 2],
])('run twice, "%s" is compiled %i times', async (text, expectedCount) => {
  await connection.execute(text)
  await connection.execute(text)
  expect(driver.compile).toHaveBeenCalledTimes(expectedCount)
})

it('keeps at most 100 statements', async () => {
  for (let index = 0; index < 103; index++) await connection.execute(`select ${index}`)
  expect(statement.finalize).toHaveBeenCalledTimes(3)
})

it('finalizes cached statements before it closes the driver', async () => {
  await connection.execute('select 1')
  await connection.close()
  expect(statement.finalize).toHaveBeenCalledBefore(driver.close)
})

it('reports the error of a statement when finalizing it fails too', async () => {
  statement.run.mockRejectedValue(new Error('database or disk is full'))
  statement.finalize.mockRejectedValue(new Error('finalize failed'))
  await expect(connection.execute('select 1')).rejects.toThrow('database or disk is full')
})
