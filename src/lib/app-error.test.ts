import { expect, it } from 'vitest'

import { getErrorCode, withErrorCode } from './app-error'

it('finds a full disk in the cause of a wrapped error', () => {
  expect(
    getErrorCode(new Error('Failed query', { cause: new Error('database or disk is full') })),
  ).toBe('storageFull')
})

it('ignores user text quoted by a wrapping error', () => {
  expect(
    getErrorCode(new Error('params: disk is full', { cause: new Error('constraint failed') })),
  ).toBe('unexpected')
})

it('keeps a full disk recognizable through withErrorCode', async () => {
  const error = await withErrorCode('printFailed', Promise.reject(new Error('ENOSPC'))).catch(
    (reason) => reason,
  )
  expect(getErrorCode(error)).toBe('storageFull')
})
