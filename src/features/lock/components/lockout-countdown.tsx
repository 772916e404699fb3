import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAction } from '@/components/hooks/use-action'
import { Text, type TextProps } from '@/components/ui/text'
import { useCommand } from '@/db/use-database'
import { usePlatform } from '@/platform/use-platform'

import { updateLockState } from '../lock-store'
import { getRemainingLockoutMs } from '../lock-timing'

const TICK_INTERVAL_MS = 250

/** Counts down a lockout and then clears it. Setting the clock back does not slow the count. */
export function LockoutCountdown({
  lockUntil,
  ...textProps
}: TextProps & { lockUntil: string }): ReactNode {
  const { t } = useTranslation()
  const { clock } = usePlatform()
  const [remainingMs, setRemainingMs] = useState(() =>
    getRemainingLockoutMs(lockUntil, clock.getNow()),
  )
  const update = useAction(useCommand(updateLockState))
  const clearLockout = useEffectEvent(() => update.run({ lockUntil: null }))

  useEffect(() => {
    const deadlineMs = clock.getMonotonicMs() + getRemainingLockoutMs(lockUntil, clock.getNow())
    const interval = setInterval(() => {
      const nextRemainingMs = Math.min(
        deadlineMs - clock.getMonotonicMs(),
        getRemainingLockoutMs(lockUntil, clock.getNow()),
      )
      if (nextRemainingMs > 0) setRemainingMs(nextRemainingMs)
      else void clearLockout()
    }, TICK_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [lockUntil, clock])

  return (
    <Text role="timer" {...textProps}>
      {update.errorCode
        ? t(`errors.${update.errorCode}`)
        : t('lock.lockout', { count: Math.ceil(remainingMs / 1000) })}
    </Text>
  )
}
