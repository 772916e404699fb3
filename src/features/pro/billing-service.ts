import type { Write } from '@/db/database'
import { AppError, type ErrorCode } from '@/lib/app-error'
import type { AppStore, SubscriptionResult } from '@/platform/platform'

import type { ProStatus } from './pro-status'
import { getProState, updateProState } from './pro-store'

/** A method that rejects leaves the Pro state as it was. */
export interface BillingService {
  /** Asks the store first. When the store gives no answer, the stored state stands. */
  getStatus: () => Promise<ProStatus>
  startTrial: () => Promise<void>
  purchase: () => Promise<void>
  restore: () => Promise<void>
}

const FAILURE_CODES: Record<Exclude<SubscriptionResult, 'active'>, ErrorCode> = {
  inactive: 'subscriptionNotFound',
  refused: 'purchaseRefused',
  unavailable: 'storeUnavailable',
}

function getStoreResult(request: Promise<SubscriptionResult>): Promise<SubscriptionResult> {
  return request.catch(() => 'unavailable')
}

export function createBillingService(
  appStore: AppStore,
  write: Write,
  readStatus: () => Promise<ProStatus>,
): BillingService {
  function setProActive(proActive: boolean): Promise<void> {
    return write((transaction) => updateProState(transaction, { proActive }))
  }

  async function activateSubscription(request: Promise<SubscriptionResult>): Promise<void> {
    const result = await getStoreResult(request)
    if (result !== 'active') {
      throw new AppError(FAILURE_CODES[result], `The store answered ${result}`)
    }
    await setProActive(true)
  }

  return {
    async getStatus() {
      const result = await getStoreResult(appStore.getSubscription())
      const wasActive = (await readStatus()).kind === 'active'
      if (result === 'active' && !wasActive) await setProActive(true)
      if (result === 'inactive' && wasActive) await setProActive(false)
      return readStatus()
    },

    startTrial: () =>
      write(async (transaction, now) => {
        const { trialStartedAt } = await getProState(transaction)
        if (trialStartedAt !== null) {
          throw new AppError('trialUsed', `trialStartedAt is already ${trialStartedAt}`)
        }
        await updateProState(transaction, { trialStartedAt: now.toISOString() })
      }),

    purchase: () => activateSubscription(appStore.purchase()),
    restore: () => activateSubscription(appStore.restore()),
  }
}
