import { useCallback, useEffect, useMemo } from 'react'

import type { ProState } from '@/db/schema'
import { useDatabaseSession, useWrite } from '@/db/use-database'
import { createRequiredContext } from '@/lib/required-context'
import { useClockValue } from '@/platform/today'
import { usePlatform } from '@/platform/use-platform'

import { type BillingService, createBillingService } from './billing-service'
import { getProStatus, hasProAccess, type ProStatus } from './pro-status'
import { getProState } from './pro-store'

const [ProStateContext, useProState] = createRequiredContext<ProState>('ProStateContext')
export { ProStateContext }

/** The status for display. It follows the clock to within a few seconds. */
export function useProStatus(): ProStatus {
  const proState = useProState()
  return {
    kind: useClockValue((now) => getProStatus(proState, now).kind),
    trialDayCount: useClockValue((now) => getProStatus(proState, now).trialDayCount),
  }
}

export function useHasPro(): boolean {
  return hasProAccess(useProStatus())
}

/** Returns a function that reads the status at this instant, for deciding on an action. */
export function useReadProStatus(): () => Promise<ProStatus> {
  const { database, getNow } = useDatabaseSession()
  return useCallback(
    async () => getProStatus(await database.read(getProState), getNow()),
    [database, getNow],
  )
}

export function useBillingService(): BillingService {
  const { appStore } = usePlatform()
  const write = useWrite()
  const readStatus = useReadProStatus()
  return useMemo(
    () => createBillingService(appStore, write, readStatus),
    [appStore, write, readStatus],
  )
}

/** Asks the store once at launch whether the subscription still runs. */
export function useSubscriptionSync(): void {
  const billing = useBillingService()
  useEffect(() => {
    // On a failure the stored state stands until the next launch.
    billing.getStatus().catch(() => undefined)
  }, [billing])
}
