import { type PropsWithChildren, type ReactNode, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'

import { type LocalDate, toLocalDate } from '@/lib/dates'
import { createRequiredContext } from '@/lib/required-context'

import { usePlatform } from './use-platform'

const POLL_INTERVAL_MS = 10_000

const [TodayContext, useToday] = createRequiredContext<LocalDate>('TodayContext')
export { useToday }

// Polling also notices a changed clock or time zone, which a timer set for midnight would miss.
function subscribeToClock(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS)
  const subscription = AppState.addEventListener('change', onChange)
  return () => {
    clearInterval(interval)
    subscription.remove()
  }
}

/** Derives a value from the current time, and re-renders when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  getValue: (now: Date) => Value,
): Value {
  const { clock } = usePlatform()
  return useSyncExternalStore(subscribeToClock, () => getValue(clock.getNow()))
}

/** Shares one subscription among the many list rows that need today's date. */
export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  return <TodayContext value={useClockValue(toLocalDate)}>{children}</TodayContext>
}
