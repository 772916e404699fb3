import type { Transaction, Write } from '@/db/database'
import type { LockState } from '@/db/schema'
import { AppError } from '@/lib/app-error'
import { encodeHex } from '@/lib/text'
import type { Cryptography } from '@/platform/platform'

import { getLockState, type LockChanges, updateLockState } from './lock-store'
import { getRemainingLockoutMs, LOCKOUT_MS } from './lock-timing'

export const MAX_FAILED_TRIES = 5
const HASH_ROUND_COUNT = 10_000
const SALT_BYTE_COUNT = 16

export const NO_PIN: LockChanges = { pinHash: null, pinSalt: '', biometricUnlock: false }

async function hashPin(
  { digestSha256 }: Cryptography,
  pin: string,
  pinSalt: string,
): Promise<string> {
  let bytes = new TextEncoder().encode(pinSalt + pin)
  for (let round = 0; round < HASH_ROUND_COUNT; round++) {
    bytes = new Uint8Array(await digestSha256(bytes))
  }
  return encodeHex(bytes)
}

/** Returns the salt and hash to store for `pin`. */
export async function createPinCredentials(
  cryptography: Cryptography,
  pin: string,
): Promise<LockChanges> {
  const pinSalt = encodeHex(await cryptography.getRandomBytes(SALT_BYTE_COUNT))
  return { pinSalt, pinHash: await hashPin(cryptography, pin, pinSalt) }
}

async function countAttempt(transaction: Transaction, now: Date): Promise<LockState> {
  const state = await getLockState(transaction)
  if (getRemainingLockoutMs(state.lockUntil, now) > 0) {
    throw new AppError('pinLocked', `PIN input is disabled until ${state.lockUntil}`)
  }
  const failedTries = state.failedTries + 1
  await updateLockState(
    transaction,
    failedTries < MAX_FAILED_TRIES
      ? { failedTries, lockUntil: null }
      : { failedTries: 0, lockUntil: new Date(now.getTime() + LOCKOUT_MS).toISOString() },
  )
  return state
}

/**
 * Rejects with `pinLocked` during a lockout. The attempt is committed as a failure before
 * hashing starts, so killing the app during the hash gains no free attempt.
 */
export async function verifyPin(
  write: Write,
  cryptography: Cryptography,
  pin: string,
): Promise<boolean> {
  const { pinHash, pinSalt } = await write(countAttempt)
  if ((await hashPin(cryptography, pin, pinSalt)) !== pinHash) return false
  await write((transaction) => updateLockState(transaction, { failedTries: 0, lockUntil: null }))
  return true
}
