import { useEffect, useRef, useState } from 'react'

import { AppError } from '@/lib/app-error'
import type { ReportProgress } from '@/lib/progress'
import { usePlatform } from '@/platform/use-platform'

const YIELD_INTERVAL_MS = 50

export interface TaskProgress {
  completedFraction: number
  /** Resets the progress and returns the reporter for one run of the task. */
  startTask: () => ReportProgress
  cancelTask: () => void
}

/** Holds the progress of a long task. Unmounting cancels the task. */
export function useTaskProgress(): TaskProgress {
  const { clock } = usePlatform()
  const [completedFraction, setCompletedFraction] = useState(0)
  const isCancelledRef = useRef(false)

  function cancelTask(): void {
    isCancelledRef.current = true
  }

  function startTask(): ReportProgress {
    let lastYieldMs = clock.getMonotonicMs()
    isCancelledRef.current = false
    setCompletedFraction(0)
    return async (fraction) => {
      if (clock.getMonotonicMs() - lastYieldMs >= YIELD_INTERVAL_MS) {
        setCompletedFraction(fraction)
        await new Promise((resolve) => setTimeout(resolve, 0))
        lastYieldMs = clock.getMonotonicMs()
      }
      if (isCancelledRef.current) throw new AppError('cancelled', 'The task was cancelled')
    }
  }

  useEffect(() => cancelTask, [])

  return { completedFraction, startTask, cancelTask }
}
