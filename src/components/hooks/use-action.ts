import { useRef, useState } from 'react'

import { type ErrorCode, getErrorCode } from '@/lib/app-error'

export interface Action<Arguments extends unknown[]> {
  run: (...actionArguments: Arguments) => Promise<void>
  isPending: boolean
  /** The code of the last run's failure. Cancelling is not a failure. */
  errorCode: ErrorCode | null
}

/** Tracks an asynchronous action. A second `run` while one is pending is ignored. */
export function useAction<Arguments extends unknown[]>(
  perform: (...actionArguments: Arguments) => Promise<unknown> | void,
  onError?: (errorCode: ErrorCode) => void,
): Action<Arguments> {
  const [isPending, setIsPending] = useState(false)
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null)
  // State would not have updated yet between two taps in one frame.
  const isRunningRef = useRef(false)

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setIsPending(true)
    setErrorCode(null)
    try {
      await perform(...actionArguments)
    } catch (error) {
      const code = getErrorCode(error)
      if (code === 'cancelled') return
      setErrorCode(code)
      onError?.(code)
    } finally {
      isRunningRef.current = false
      setIsPending(false)
    }
  }

  return { run, isPending, errorCode }
}
