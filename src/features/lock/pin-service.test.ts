import { createHash } from 'node:crypto'

import { beforeEach, expect, it } from 'vitest'

import { nodeCryptography } from '@dev/node/node-storage'
import { createTestBook, NOW } from '@test/support/test-book'

import { getLockState, updateLockState } from './lock-store'
import { createPinCredentials, verifyPin } from './pin-service'

let book

beforeEach(async () => {
  book = await createTestBook()
  await book.runCommand(updateLockState, await createPinCredentials(nodeCryptography, '4821'))
})

function attemptPin(pin: string, elapsedMs = 0, cryptography = nodeCryptography) {
  const write = (work) =>
    book.database.write((transaction) => work(transaction, new Date(NOW.getTime() + elapsedMs)))
  return verifyPin(write, cryptography, pin)
}

async function failAttempts(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await attemptPin('0000')
}

it('stores 10,000 rounds of SHA-256 over the salt and the PIN', async () => {
  const { pinHash, pinSalt } = await book.runQuery(getLockState)
  let digest = Buffer.from(`${pinSalt}4821`)
  for (let round = 0; round < 10_000; round++) digest = createHash('sha256').update(digest).digest()
  expect(pinHash).toBe(digest.toString('hex'))
})

it('hashes one PIN differently each time', async () => {
  const { pinHash } = await createPinCredentials(nodeCryptography, '4821')
  expect(pinHash).not.toBe((await book.runQuery(getLockState)).pinHash)
})

it.each([
  ['4821', true],
  ['4822', false],
  ['48210', false],
])('verifies %s as %s', async (pin, expected) => {
  expect(await attemptPin(pin)).toBe(expected)
})

it('accepts the correct PIN as the fifth attempt', async () => {
  await failAttempts(4)
  expect(await attemptPin('4821')).toBe(true)
})

it('refuses even the correct PIN until 30 s after five failures', async () => {
  await failAttempts(5)
  await expect(attemptPin('4821', 29_999)).rejects.toMatchObject({ code: 'pinLocked' })
})

it('accepts the correct PIN 30 s after five failures', async () => {
  await failAttempts(5)
  expect(await attemptPin('4821', 30_000)).toBe(true)
})

it('clears the failures after a success', async () => {
  await failAttempts(4)
  await attemptPin('4821')
  expect(await book.runQuery(getLockState)).toMatchObject({ failedTries: 0, lockUntil: null })
})

it('counts an attempt that is interrupted during hashing', async () => {
  await Promise.allSettled([
    attemptPin('4821', 0, { digestSha256: () => Promise.reject(new Error('Killed')) }),
  ])
  expect((await book.runQuery(getLockState)).failedTries).toBe(1)
})
