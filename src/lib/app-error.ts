import type errorMessages from '@/locales/en/errors.json'

export type ErrorCode = keyof typeof errorMessages

/** An expected failure. Users see the translation of `code`; `message` is for developers. */
export class AppError extends Error {
  readonly code: ErrorCode

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options)
    this.name = 'AppError'
    this.code = code
  }
}

// Native modules report these conditions only in the message text.
const DATABASE_DAMAGED_PATTERN = /disk image is malformed|malformed database schema/
const STORAGE_FULL_PATTERN = /disk is full|no space left|ENOSPC|out of space|enough space/i

/** Maps any thrown value to the code of its user-facing message, following `cause` links. */
export function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof AppError) return error.code
  if (!(error instanceof Error)) return 'unexpected'
  // The innermost message decides: Drizzle's wrapper also quotes the user's text.
  if (error.cause instanceof Error) return getErrorCode(error.cause)
  if (STORAGE_FULL_PATTERN.test(error.message)) return 'storageFull'
  return DATABASE_DAMAGED_PATTERN.test(error.message) ? 'databaseDamaged' : 'unexpected'
}

/** Gives `code` to a rejection of `operation`, unless that is an AppError or a full disk. */
export async function withErrorCode<Result>(
  code: ErrorCode,
  operation: Promise<Result>,
): Promise<Result> {
  try {
    return await operation
  } catch (cause) {
    if (cause instanceof AppError || getErrorCode(cause) === 'storageFull') throw cause
    throw new AppError(code, `Operation failed with code ${code}`, { cause })
  }
}

/** Returns `record`, or throws `notFound` when the lookup by `id` found none. */
export function requireRecord<Value>(record: Value | undefined, id: string): Value {
  if (record === undefined) throw new AppError('notFound', `No record has id ${id}`)
  return record
}
